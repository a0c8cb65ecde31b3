import { mayManage, roles, type Role } from '@sro/domain/members/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { colors, radius } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';

/** Offers only the roles that the signed-in person may give. */
export function RoleChoice({ value, onChange }: { value: Role; onChange: (role: Role) => void }): ReactElement {
  const { t } = useTranslation();
  const { role: own } = useSession();
  return (
    <Field label={t('staff.role')}>
      <View role="radiogroup" aria-label={t('staff.role')} style={styles.frame}>
        {roles
          .filter((role) => mayManage(own, role))
          .map((role) => (
            <Row
              key={role}
              title={t(`staff.roles.${role}`)}
              subtitle={t(`staff.roleHints.${role}`)}
              selected={role === value}
              onPress={() => onChange(role)}
            />
          ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.control, overflow: 'hidden' },
});
