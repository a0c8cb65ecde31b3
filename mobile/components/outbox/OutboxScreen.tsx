import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useAppSelector } from '@/store/hooks';
import { QueuedItem } from './QueuedItem';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useAppSelector((state) => state.outbox);
  return (
    <Screen section="orders" title={t('outbox.title')} back scroll={false}>
      <List
        items={items}
        renderItem={(item) => <QueuedItem key={item.id} item={item} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('outbox.empty'),
          message: t('outbox.emptyHint'),
          action: { label: t('outbox.toOrders'), onPress: () => router.dismissTo('/orders') },
        }}
      />
    </Screen>
  );
}
