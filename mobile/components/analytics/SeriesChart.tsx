import type { SeriesPoint } from '@sro/domain/analytics/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '@/components/chart/LineChart';
import { formatDate, formatDay } from '@/utils/format';

interface Props {
  series: SeriesPoint[];
  measure: 'unitsPer30Days' | 'ordersPer30Days' | 'sellIn';
}

export function SeriesChart({ series, measure }: Props): ReactElement {
  const { t } = useTranslation();
  const points = series.map(({ from, to, sellIn, [measure]: value }) => {
    const period = from === to ? formatDate(to) : t('analytics.span', { from: formatDay(from), to: formatDate(to) });
    return {
      value,
      tick: formatDay(from),
      year: from.slice(0, 4),
      reading: t(measure === 'sellIn' ? 'analytics.chart.units' : 'analytics.chart.rate', { value }),
      period: measure === 'sellIn' ? period : t('analytics.chart.delivered', { period, total: sellIn }),
    };
  });
  const isDaily = series.every(({ from, to }) => from === to);
  return (
    <LineChart
      points={points}
      yLabel={t(`analytics.chart.axis.${measure}`)}
      xLabel={t(isDaily ? 'analytics.chart.day' : 'analytics.chart.period')}
    />
  );
}
