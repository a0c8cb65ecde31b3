import type { Working, WorkingQuery } from '@sro/domain/analytics/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from '@/components/ui/Divider';
import { layouts } from '@/components/ui/layouts';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useWorkingQuery } from '@/services/api/analytics';
import { formatDate, formatDateTime, formatNumber } from '@/utils/format';
import { daysText } from './daysText';

/** How a coverage figure came about, or why there is none. */
export function WorkingSheet({
  title,
  of,
  onClose,
}: {
  title: string;
  of: WorkingQuery;
  onClose: () => void;
}): ReactElement {
  const query = useWorkingQuery(of);
  return (
    <Sheet visible title={title} onClose={onClose}>
      <QueryState query={query}>
        {(working) => (
          <View role="list" style={layouts.stack}>
            <Counts working={working} />
            <Sums working={working} />
          </View>
        )}
      </QueryState>
    </Sheet>
  );
}

function Counts({
  working: { previousCount, latestCount, deliveredBetween, deliveries },
}: {
  working: Working;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {previousCount && (
        <Step
          label={t('coverage.previous')}
          detail={formatDate(previousCount.countedOn)}
          value={formatNumber(previousCount.qty)}
        />
      )}
      {deliveredBetween !== null && (
        <Step
          label={t('coverage.delivered')}
          detail={deliveries.length === 0 ? t('coverage.noDeliveries') : undefined}
          value={formatNumber(deliveredBetween)}
        />
      )}
      {deliveries.map(({ id, source, reference, deliveredAt, qty }) => (
        <Step
          key={id}
          minor
          label={t(`coverage.${qty < 0 ? 'return' : source}`, { reference: reference ?? '' })}
          detail={formatDateTime(deliveredAt)}
          value={formatNumber(qty)}
        />
      ))}
      {latestCount && (
        <Step
          label={t('coverage.latest')}
          detail={formatDate(latestCount.countedOn)}
          value={formatNumber(latestCount.qty)}
        />
      )}
    </>
  );
}

function Sums({ working }: { working: Working }): ReactElement {
  const { t } = useTranslation();
  const {
    previousCount,
    deliveredBetween: delivered,
    latestStock: latest,
    consumption,
    dailyConsumption: daily,
    noCoverageReason,
  } = working;
  return (
    <>
      {consumption !== null && (
        <>
          <Divider />
          <Step
            label={t('coverage.consumption')}
            detail={t('coverage.consumptionSum', { previous: previousCount?.qty, delivered, latest })}
            value={formatNumber(consumption)}
          />
        </>
      )}
      {noCoverageReason && <Notice message={t(`stock.noCoverage.${noCoverageReason}`)} />}
      {!noCoverageReason && daily !== null && (
        <>
          <Step
            label={t('coverage.daily')}
            detail={t('coverage.dailySum', { consumption, days: daysText(working.daysBetween) })}
            value={formatNumber(daily)}
          />
          <Step
            label={t('coverage.title')}
            detail={t('coverage.coverageSum', { latest, daily })}
            value={daysText(working.coverageDays)}
          />
        </>
      )}
    </>
  );
}

function Step({
  label,
  detail,
  value,
  minor,
}: {
  label: string;
  detail?: string;
  value: string;
  minor?: boolean;
}): ReactElement {
  return (
    <View role="listitem" style={[layouts.line, minor && styles.minor]}>
      <View style={layouts.fill}>
        <Text variant={minor ? 'label' : 'strong'}>{label}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      <Text variant={minor ? 'secondary' : 'title'} tabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  minor: { paddingLeft: spacing.md, borderLeftWidth: 2, borderColor: colors.border },
});
