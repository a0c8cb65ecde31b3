import type { MonitorRow } from '@sro/domain/stock/statusSchemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CoverBar } from '@/components/coverage/CoverBar';
import { daysText } from '@/components/coverage/daysText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layouts } from '@/components/ui/layouts';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { formatDate } from '@/utils/format';
import { CountStatePill } from './CountStatePill';

interface Props {
  row: MonitorRow;
  lowCoverDays: number;
  /** Makes the card a checkbox. */
  ticked?: boolean;
  onPress: () => void;
}

function warningColor({ outOfStock, lowCover }: MonitorRow): string | undefined {
  if (outOfStock > 0) return colors.danger;
  return lowCover > 0 ? colors.amber : undefined;
}

export function MonitorCard({ row, lowCoverDays, ticked, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { lastReportAt, lastCountedAt, lowestCoverageDays, outOfStock, lowCover, waitingReviews, request } = row;
  const warning = warningColor(row);
  const pills = [
    outOfStock > 0 && <Pill key="out" tone="danger" label={t('monitor.out', { total: outOfStock })} />,
    lowCover > 0 && <Pill key="low" tone="warning" label={t('monitor.low', { total: lowCover })} />,
    waitingReviews > 0 && (
      <Pill key="review" icon="camera-outline" label={t('monitor.toReview', { total: waitingReviews })} />
    ),
    request && <Pill key="asked" tone="info" label={t('monitor.asked', { date: formatDate(request.createdAt) })} />,
  ].filter(Boolean);

  return (
    <Card style={[styles.card, { borderColor: warning ?? colors.card }]}>
      <Touchable
        role={ticked === undefined ? 'button' : 'checkbox'}
        aria-checked={ticked}
        onPress={() => onPress()}
        style={styles.body}
      >
        <View style={layouts.line}>
          {ticked !== undefined && (
            <Icon
              name={ticked ? 'checkbox' : 'square-outline'}
              size={24}
              color={ticked ? colors.indigo : colors.outline}
            />
          )}
          <View style={layouts.fill}>
            <Text variant="strong" numberOfLines={2}>
              {row.outletName}
            </Text>
            <Text variant="secondary">
              {lastReportAt ? t('monitor.lastReport', { date: formatDate(lastReportAt) }) : t('monitor.noReport')}
            </Text>
            {/* A report of photos alone is no count, and the state beside it is about counts. */}
            {lastCountedAt && lastCountedAt !== lastReportAt ? (
              <Text variant="secondary">{t('monitor.lastCount', { date: formatDate(lastCountedAt) })}</Text>
            ) : null}
          </View>
          <CountStatePill state={row.countState} />
        </View>
        {lowestCoverageDays !== null && (
          <View style={layouts.line}>
            <Text variant="label" color={warning}>
              {t('monitor.lowest', { days: daysText(lowestCoverageDays) })}
            </Text>
            <CoverBar days={lowestCoverageDays} lowCoverDays={lowCoverDays} color={warning ?? colors.green} />
          </View>
        )}
        {pills.length > 0 && <View style={layouts.wrap}>{pills}</View>}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderLeftWidth: spacing.xs },
  body: { padding: spacing.lg, paddingLeft: spacing.md, gap: spacing.md },
});
