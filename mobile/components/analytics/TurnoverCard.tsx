import type { Analytics } from '@sro/domain/analytics/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Divider } from '@/components/ui/Divider';
import { formatNumber } from '@/utils/format';
import { Figures } from './Figures';
import { SeriesChart } from './SeriesChart';

const measures = ['unitsPer30Days', 'ordersPer30Days'] as const;
const totalled = ['sellIn', ...measures] as const;

export function TurnoverCard({ analytics: { series, totals } }: { analytics: Analytics }): ReactElement {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<(typeof measures)[number]>('unitsPer30Days');
  return (
    <Card title={t('analytics.turnover')}>
      <Figures
        figures={totalled.map((name) => ({ label: t(`analytics.columns.${name}`), value: formatNumber(totals[name]) }))}
      />
      <Divider />
      <SeriesChart series={series} measure={measure} />
      <Chips
        label={t('analytics.chart.measure')}
        options={measures.map((value) => ({ value, label: t(`analytics.chart.measures.${value}`) }))}
        value={measure}
        onChange={setMeasure}
      />
    </Card>
  );
}
