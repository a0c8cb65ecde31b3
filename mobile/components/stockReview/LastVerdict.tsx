import type { StockReport } from '@sro/domain/stock/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openReport } from '@/components/stockMonitor/openReport';
import { Button } from '@/components/ui/Button';
import { layouts } from '@/components/ui/layouts';
import { Text } from '@/components/ui/Text';
import { useStockReportQuery } from '@/services/api/stockReports';

/** The report that was just left, as the way back after a slip. */
export function LastVerdict({ report }: { report: StockReport }): ReactElement {
  const { t } = useTranslation();
  const { id, outletName: name, displayStatus } = useStockReportQuery(report.id).currentData ?? report;
  return (
    <View style={[layouts.line, layouts.fill]}>
      <Text variant="secondary" role="status" numberOfLines={2} style={layouts.fill}>
        {t('review.given', { name, verdict: t(`stock.verdict.${displayStatus}`) })}
      </Text>
      <Button variant="text" label={t('review.reopen')} onPress={() => openReport(id, 'display')} />
    </View>
  );
}
