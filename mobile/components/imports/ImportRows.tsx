import type { ImportResult } from '@sro/domain/imports/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { formatNumber } from '@/utils/format';
import { rowLines, type ListedOutcome } from './rowLines';

const PAGE = 25;

/** The file's rows by their numbers, refused ones first. */
export function ImportRows({ result }: { result: ImportResult }): ReactElement | null {
  const { t } = useTranslation();
  const outcomes = (['failed', 'updated', 'created'] as const).filter((one) => result[one] > 0);
  const [view, setView] = useState<{ outcome?: ListedOutcome; length: number }>({ length: PAGE });
  const outcome = view.outcome ?? outcomes[0];
  if (!outcome) return null;
  const rows = outcome === 'failed' ? result.errors : result.rows.filter((row) => row.outcome === outcome);
  const hasMore = rows.length > view.length;

  return (
    <>
      <Chips
        label={t('imports.show')}
        options={outcomes.map((value) => ({ value, label: t(`imports.outcomes.${value}`) }))}
        value={outcome}
        onChange={(chosen) => setView({ outcome: chosen, length: PAGE })}
      />
      <Card rows>
        {rows.slice(0, view.length).map((row) => (
          <View key={row.row} accessible style={styles.row}>
            <Text variant="caption">{t('imports.row', { row: row.row })}</Text>
            {row.label ? <Text variant="strong">{row.label}</Text> : null}
            <Text variant="secondary" color={outcome === 'failed' ? colors.danger : undefined}>
              {rowLines(row).join(outcome === 'created' ? ' · ' : '\n')}
            </Text>
          </View>
        ))}
      </Card>
      {hasMore && (
        <Button
          variant="text"
          label={t('imports.more')}
          onPress={() => setView({ outcome, length: view.length + PAGE })}
        />
      )}
      {!hasMore && result[outcome] > rows.length && (
        <Text variant="secondary" align="center">
          {t('imports.firstOnly', { shown: formatNumber(rows.length), total: formatNumber(result[outcome]) })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
