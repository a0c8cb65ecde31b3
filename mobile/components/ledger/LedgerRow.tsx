import { effectOf } from '@sro/domain/ledger/effectOf';
import type { LedgerLine } from '@sro/domain/ledger/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatDate, formatMoney } from '@/utils/format';

function Settlement({ line }: { line: LedgerLine }): ReactElement {
  const { t } = useTranslation();
  const { owed, dueDate, isOverdue, allocations, credit, reversedById } = line;
  const money = (amount: string): string => formatMoney(amount, line.currency);
  if (reversedById) return <Pill label={t('ledger.reversed')} />;
  if (owed === null) {
    const notes = allocations.map(({ amount, ref }) => t('ledger.wentTo', { amount: money(amount), ref }));
    if (credit && Number(credit) > 0) notes.push(t('ledger.leftAsCredit', { amount: money(credit) }));
    return <Text variant="secondary">{notes.join('\n')}</Text>;
  }
  if (Number(owed) === 0) return <Pill label={t('ledger.paid')} tone="success" />;
  return (
    <>
      {isOverdue && <Pill label={t('ledger.overdue')} tone="danger" />}
      <View>
        <Text variant="label">{t('ledger.owes', { amount: money(owed) })}</Text>
        <Text variant="secondary">
          {dueDate ? t('ledger.due', { date: formatDate(dueDate) }) : t('ledger.noDueDate')}
        </Text>
      </View>
    </>
  );
}

export function LedgerRow({
  line,
  onReverse,
}: {
  line: LedgerLine;
  onReverse?: (line: LedgerLine) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { ref, reversesId, reversedById } = line;
  const effect = effectOf(line);
  const isVoid = Boolean(reversesId ?? reversedById);
  const standingColor = effect < 0n ? colors.green : colors.text;

  return (
    <View style={styles.row}>
      <View style={styles.head}>
        <View style={styles.fill}>
          <Text variant="strong">{ref}</Text>
          <Text variant="secondary">
            {`${t(`ledger.kinds.${reversesId ? 'reversal' : line.kind}`)} · ${formatDate(line.postedOn)}`}
          </Text>
        </View>
        <Text variant="strong" tabular color={isVoid ? colors.secondary : standingColor}>
          {formatMoney(effect, line.currency)}
        </Text>
      </View>
      {!reversesId && (
        <View style={styles.foot}>
          <View style={[styles.fill, styles.settlement]}>
            <Settlement line={line} />
          </View>
          {onReverse && !isVoid && (
            <IconButton
              icon="arrow-undo-outline"
              label={t('ledger.reverse.named', { ref })}
              onPress={() => onReverse(line)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: spacing.lg, gap: spacing.sm },
  head: { flexDirection: 'row', gap: spacing.md },
  foot: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  settlement: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
