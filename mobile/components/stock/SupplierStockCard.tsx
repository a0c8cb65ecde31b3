import type { StockStatus } from '@sro/domain/stock/statusSchemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatDate } from '@/utils/format';
import { CountButton } from './CountButton';
import { DisplayDuty } from './DisplayDuty';
import { useWaitingCount } from './useQueuedReports';

const tones = { never: 'info', overdue: 'danger', due: 'warning', current: 'success' } as const;

/** What an outlet owes one supplier: a count, and photos of its displays. */
export function SupplierStockCard({ status }: { status: StockStatus }): ReactElement {
  const { t } = useTranslation();
  const { supplierId, supplierName: name, logoUrl, countState, lastCountedAt, dueOn, request, displays } = status;
  const waiting = useWaitingCount(supplierId);
  const isWanted = !waiting && (countState !== 'current' || request !== null);
  const dates = lastCountedAt && [
    t('stock.lastCount', { date: formatDate(lastCountedAt) }),
    dueOn && t(countState === 'overdue' ? 'stock.wasDue' : 'stock.nextDue', { date: formatDate(dueOn) }),
  ];

  function pill(): ReactElement {
    if (waiting) return <Pill icon="time-outline" label={t('stock.countWaiting')} />;
    if (request) return <Pill tone="warning" label={t('stock.asked')} />;
    return <Pill tone={tones[countState]} label={t(`stock.countState.${countState}`)} />;
  }

  return (
    <Card>
      <View style={styles.line}>
        <Avatar name={name} url={logoUrl} />
        <View style={styles.words}>
          <Text variant="title" role="heading" aria-level={2}>
            {name}
          </Text>
          {pill()}
        </View>
      </View>
      <Text variant="secondary">{dates ? dates.filter(Boolean).join('\n') : t('stock.firstCountHint')}</Text>
      {request?.note && !waiting ? <Notice message={request.note} /> : null}
      <View style={styles.buttons}>
        <CountButton status={status} variant={isWanted ? 'filled' : 'outlined'} style={styles.button} />
        {lastCountedAt && (
          <Button
            variant="text"
            label={t('stock.cover.title')}
            accessibilityLabel={t('stock.cover.titleFor', { name })}
            onPress={() => router.push({ pathname: '/suggested-order', params: { supplierId } })}
            style={styles.button}
          />
        )}
      </View>
      {displays.map((display) => (
        <DisplayDuty key={display.programId} supplierId={supplierId} display={display} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
