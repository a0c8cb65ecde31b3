import type { Program } from '@sro/domain/programs/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useSession } from '@/hooks/useSession';
import { formatDate, formatNumber } from '@/utils/format';
import { programPhase } from './programPhase';
import { RegistrationPill } from './RegistrationPill';

const typeIcons = {
  promotion: 'pricetag-outline',
  reward: 'gift-outline',
  accumulation: 'trending-up-outline',
  display: 'easel-outline',
} as const;
const phaseTones = { draft: 'neutral', upcoming: 'info', running: 'success', ended: 'neutral' } as const;

export function ProgramCard({ program, onPress }: { program: Program; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const { type, discountPct, registration } = program;
  const phase = programPhase(program);
  const typeName = t(`programs.types.${type}`);
  return (
    <Card onPress={onPress}>
      <View style={styles.line}>
        <IconDisc icon={typeIcons[type]} size={48} />
        <View style={styles.words}>
          <Text variant="title">{program.title}</Text>
          <Text variant="secondary">{side === 'outlet' ? `${typeName} · ${program.supplierName}` : typeName}</Text>
        </View>
      </View>
      <Text variant="secondary">
        {t('programs.dates', { start: formatDate(program.start), end: formatDate(program.end) })}
      </Text>
      <View style={styles.pills}>
        <Pill label={t(`programs.phases.${phase}`)} tone={phaseTones[phase]} />
        {discountPct !== null && (
          <Pill label={t('programs.off', { percent: formatNumber(discountPct) })} tone="warning" />
        )}
        {registration && <RegistrationPill status={registration.status} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
