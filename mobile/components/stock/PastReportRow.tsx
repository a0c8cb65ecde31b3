import type { StockReportSummary } from '@sro/domain/stock/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing, tones } from '@/constants/theme';
import { formatDateTime } from '@/utils/format';
import { reportContents } from './reportContents';
import { VerdictPill } from './VerdictPill';

export function PastReportRow({ report }: { report: StockReportSummary }): ReactElement {
  const { t } = useTranslation();
  const { id, supplierName, programTitle, countedAt, lineCount, photoUrls, displayStatus, reason } = report;
  return (
    <Touchable onPress={() => router.push(`/stock-report/${id}`)} style={styles.row}>
      <IconDisc icon={lineCount > 0 ? 'clipboard-outline' : 'camera-outline'} />
      <View style={styles.words}>
        <Text variant="strong">{programTitle ?? t(lineCount > 0 ? 'stock.countTitle' : 'stock.photosTitle')}</Text>
        <Text variant="secondary">{`${supplierName} · ${reportContents(lineCount, photoUrls.length)}`}</Text>
        <Text variant="caption">{formatDateTime(countedAt)}</Text>
        {photoUrls.length > 0 && <VerdictPill status={displayStatus} />}
        {displayStatus === 'non_compliant' && (
          <Text variant="secondary" color={tones.danger.text} numberOfLines={2}>
            {reason}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1, gap: spacing.xs },
});
