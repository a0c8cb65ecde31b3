import type { OutletStatus } from '@sro/domain/analytics/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '@/components/analytics/SeriesChart';
import { RecordCard } from '@/components/compliance/RecordCard';
import { CountStatePill } from '@/components/stockMonitor/CountStatePill';
import { openReport } from '@/components/stockMonitor/openReport';
import { OutletReportsRow } from '@/components/stockMonitor/OutletReportsRow';
import { useLastCount } from '@/components/stockMonitor/useLastCount';
import { Card } from '@/components/ui/Card';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sections } from '@/constants/sections';
import { formatDate, formatMoney } from '@/utils/format';

export function StatusSummary({ status }: { status: OutletStatus }): ReactElement {
  const { t } = useTranslation();
  const { outletId, lastOrder, lastCountedAt, request, displays } = status;
  const lastCount = useLastCount(outletId);
  const orderFacts = lastOrder && [
    formatDate(lastOrder.createdAt),
    formatMoney(lastOrder.total, lastOrder.currency),
    t(`orders.status.${lastOrder.status}`),
  ];

  return (
    <>
      {!status.active && <Notice message={t('monitor.status.ended')} />}
      {request && <Notice message={t('monitor.asked', { date: formatDate(request.createdAt) })} />}
      <Card rows>
        <Row
          icon={sections.orders.icon}
          title={t('monitor.status.lastOrder')}
          subtitle={orderFacts?.join(' · ') ?? t('monitor.status.noOrder')}
          onPress={lastOrder ? () => router.push(`/order/${lastOrder.id}`) : undefined}
        />
        <Row
          icon={sections.stock.icon}
          title={t('monitor.status.lastCount')}
          subtitle={lastCountedAt && formatDate(lastCountedAt)}
          onPress={lastCount && (() => openReport(lastCount.id, 'quantities'))}
          right={status.active && <CountStatePill state={status.countState} />}
        />
        <OutletReportsRow outletId={outletId} onOpen={openReport} />
      </Card>
      <Card title={t('monitor.status.sellIn')}>
        <SeriesChart series={status.series} measure="sellIn" />
      </Card>
      <Group title={t('monitor.status.displays')}>
        {displays.length === 0 && (
          <Card>
            <Text variant="secondary">{t('monitor.status.noDisplays')}</Text>
          </Card>
        )}
        {displays.map((display) => (
          <RecordCard
            key={display.programId}
            title={display.title}
            record={display}
            onPress={() =>
              display.lastReportId
                ? openReport(display.lastReportId, 'display')
                : router.push(`/program/${display.programId}`)
            }
          />
        ))}
      </Group>
    </>
  );
}
