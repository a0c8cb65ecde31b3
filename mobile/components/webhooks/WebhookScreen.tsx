import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/hooks/useAction';
import { polled, useSendTestEventMutation, useWebhookQuery } from '@/services/api/webhooks';
import { DeliveryLog } from './DeliveryLog';
import { WebhookCard } from './WebhookCard';
import { WebhookControls } from './WebhookControls';
import { toastLastTry } from './webhookLooks';

export function WebhookScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.webhooks' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWebhookQuery(id, polled);
  const webhook = query.currentData;
  const [managing, setManaging] = useState(false);
  const [sendTestEvent] = useSendTestEventMutation();
  const test = useAction(sendTestEvent, { onDone: toastLastTry });
  const manage = { icon: 'ellipsis-horizontal', label: t('manage'), onPress: () => setManaging(true) } as const;
  const footer = webhook && !webhook.apiKey?.revoked && (
    <Button icon="paper-plane-outline" label={t('test')} busy={test.busy} onPress={() => void test.run(id)} />
  );

  return (
    <Screen section="backOffice" title={t('one')} back scroll={!webhook} actions={webhook && [manage]} footer={footer}>
      <QueryState query={query}>
        {(shown) => <DeliveryLog id={id} above={<WebhookCard webhook={shown} />} />}
      </QueryState>
      {webhook && managing && <WebhookControls webhook={webhook} onClose={() => setManaging(false)} />}
    </Screen>
  );
}
