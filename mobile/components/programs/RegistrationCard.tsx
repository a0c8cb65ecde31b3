import type { Program, ProgramRegistration } from '@sro/domain/programs/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useDecideRegistrationMutation } from '@/services/api/programs';
import { Progress } from './Progress';
import { RegistrationPill } from './RegistrationPill';

interface Props {
  program: Program;
  registration: ProgramRegistration;
}

/** A supplier may change its mind, so the other verdict stays on offer. */
export function RegistrationCard({ program, registration }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, outletName: name, status, progressQty } = registration;
  const [decide] = useDecideRegistrationMutation();
  const { run, busy } = useAction(decide);
  return (
    <Card>
      <View style={styles.line}>
        <Text variant="strong" style={styles.fill}>
          {name}
        </Text>
        <RegistrationPill status={status} />
      </View>
      {program.type === 'accumulation' && <Progress qty={progressQty} target={program.targetQty} />}
      <View style={styles.line}>
        {(['rejected', 'approved'] as const)
          .filter((verdict) => verdict !== status)
          .map((verdict) => (
            <Button
              key={verdict}
              variant={verdict === 'approved' ? 'filled' : 'outlined'}
              danger={verdict === 'rejected'}
              label={t(`programs.decide.${verdict}`)}
              accessibilityLabel={t(`programs.decideFor.${verdict}`, { name })}
              disabled={busy}
              onPress={() => run({ id, status: verdict })}
              style={styles.fill}
            />
          ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
