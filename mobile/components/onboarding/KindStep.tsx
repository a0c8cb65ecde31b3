import type { OrganizationKind } from '@sro/domain/organizations/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthPage } from '@/components/auth/AuthPage';
import { DeleteAccountDialog } from '@/components/settings/DeleteAccountDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useGetAuthOptionsQuery } from '@/services/api/accounts';
import { serverAddress } from '@/services/serverAddress';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session';

export const kindIcons = {
  outlet: 'storefront-outline',
  agent: 'briefcase-outline',
  supplier: 'business-outline',
} as const;

export function KindStep({ onChoose }: { onChoose: (kind: OrganizationKind) => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isDeleting, setDeleting] = useState(false);
  const { data: options } = useGetAuthOptionsQuery(serverAddress(), { refetchOnMountOrArgChange: true });
  const kinds = (['outlet', 'agent', 'supplier'] as const).filter(
    (kind) => kind !== 'supplier' || options?.supplierSignUp !== false,
  );
  return (
    <AuthPage color={colors.green} icon="compass-outline" title={t('onboarding.title')}>
      <Card rows style={styles.choices}>
        {kinds.map((kind) => (
          <Row
            key={kind}
            icon={kindIcons[kind]}
            title={t(`onboarding.kinds.${kind}.label`)}
            subtitle={t(`onboarding.kinds.${kind}.hint`)}
            onPress={() => onChoose(kind)}
          />
        ))}
      </Card>
      <Text variant="secondary" align="center">
        {t('onboarding.invited')}
      </Text>
      <Button variant="text" label={t('onboarding.signOut')} onPress={() => void dispatch(signOut())} />
      <Button variant="text" danger label={t('settings.deletion.action')} onPress={() => setDeleting(true)} />
      {isDeleting && <DeleteAccountDialog onClose={() => setDeleting(false)} />}
    </AuthPage>
  );
}

const styles = StyleSheet.create({ choices: { borderWidth: 1, borderColor: colors.border } });
