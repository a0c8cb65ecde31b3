import type { Webhook } from '@sro/domain/webhooks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { stateOf, stateTones } from './webhookLooks';

export function WebhookCard({ webhook, onPress }: { webhook: Webhook; onPress?: () => void }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.webhooks' });
  const { url, eventTypes, apiKey } = webhook;
  const state = stateOf(webhook);
  const facts = [t('eventCount', { count: eventTypes.length }), apiKey && t('madeBy', { name: apiKey.name })];
  return (
    <Card onPress={onPress}>
      <Pill label={t(`states.${state}`)} tone={stateTones[state]} />
      <Text variant="strong" numberOfLines={3}>
        {url}
      </Text>
      <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
      {state !== 'active' && <Text variant="secondary">{t(`stateHints.${state}`)}</Text>}
    </Card>
  );
}
