import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { itemsOf } from '@/services/api/pagedList';
import { useWebhooksInfiniteQuery } from '@/services/api/webhooks';
import { WebhookCard } from './WebhookCard';
import { WebhookFormSheet } from './WebhookFormSheet';

export function WebhooksScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'backOffice.webhooks' });
  const query = useWebhooksInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const [isAdding, setIsAdding] = useState(false);
  const action = { icon: 'add', label: t('add'), onPress: () => setIsAdding(true) } as const;

  return (
    <Screen section="backOffice" title={t('title')} back scroll={false} actions={[action]}>
      <List
        query={query}
        items={itemsOf(query.data)}
        renderItem={(webhook) => (
          <WebhookCard webhook={webhook} onPress={() => router.push(`/webhook/${webhook.id}`)} />
        )}
        empty={{ icon: 'flash-outline', title: t('empty'), message: t('emptyHint'), action }}
      />
      {isAdding && <WebhookFormSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
