import { deliveryStatuses, type WebhookDelivery } from '@sro/domain/webhooks/schemas';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/components/ui/Chips';
import { Group } from '@/components/ui/Group';
import { List } from '@/components/ui/List';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { itemsOf } from '@/services/api/pagedList';
import { polled, useWebhookDeliveriesInfiniteQuery } from '@/services/api/webhooks';
import { formatDateTime } from '@/utils/format';
import { DeliverySheet } from './DeliverySheet';
import { eventLabel, statusTones } from './webhookLooks';

export function DeliveryLog({ id, above }: { id: string; above: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<WebhookDelivery['status']>();
  const [opened, setOpened] = useState<WebhookDelivery>();
  const query = useWebhookDeliveriesInfiniteQuery({ id, status }, polled);
  const title = t('backOffice.webhooks.log');
  const options = [
    { value: undefined, label: t('common.all') },
    ...deliveryStatuses.map((value) => ({ value, label: t(`backOffice.webhooks.statuses.${value}`) })),
  ];

  function deliveryRow(delivery: WebhookDelivery): ReactElement {
    const pill = (
      <Pill label={t(`backOffice.webhooks.statuses.${delivery.status}`)} tone={statusTones[delivery.status]} />
    );
    return (
      <Row
        title={eventLabel(delivery.type)}
        subtitle={formatDateTime(delivery.createdAt)}
        right={pill}
        onPress={() => setOpened(delivery)}
      />
    );
  }

  return (
    <>
      <List
        variant="rows"
        // Polling must not turn an empty log into a spinner every few seconds.
        query={{ ...query, isFetching: query.isFetching && (!query.currentData || query.isFetchingNextPage) }}
        items={itemsOf(query.currentData)}
        renderItem={deliveryRow}
        filtered={status !== undefined}
        onClearFilters={() => setStatus(undefined)}
        header={
          <>
            {above}
            <Group title={title}>
              <Chips label={title} options={options} value={status} onChange={setStatus} />
            </Group>
          </>
        }
        empty={{
          icon: 'paper-plane-outline',
          title: t('backOffice.webhooks.logEmpty'),
          message: t('backOffice.webhooks.logEmptyHint'),
        }}
      />
      {opened && <DeliverySheet delivery={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
