import { topics } from '@sro/domain/notifications/schemas';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useBadges } from '@/hooks/useBadges';
import { useSession } from '@/hooks/useSession';
import { pushGateway } from '@/services/push/localPush';
import { useAppSelector } from '@/store/hooks';
import { toast } from '@/utils/toast';
import { useMarkSeen } from './useMarkSeen';

/** Raises a toast for each notification and keeps the icon's badge, for the topics that are switched on. */
export function Notifier(): null {
  const { t } = useTranslation();
  const orgId = useSession().organization?.id;
  const settings = useAppSelector((state) => state.notificationSettings);
  const pathname = usePathname();
  const badges = useBadges();
  const total = topics.reduce((sum, topic) => (settings[topic] ? sum + badges[topic] : sum), 0);

  useMarkSeen('orders', pathname);
  useMarkSeen('reviews', pathname);
  useEffect(() => void (orgId && pushGateway.register(orgId)), [orgId]);
  useEffect(() => void pushGateway.setBadge(total), [total]);
  useEffect(
    () =>
      pushGateway.onNotification(({ topic, text, route }) => {
        // What is on screen already shows the change.
        if (!settings[topic] || route === pathname) return;
        toast.info(text, { label: t('notifications.open'), onPress: () => router.push(route) });
      }),
    [settings, pathname, t],
  );
  return null;
}
