import type { ChangeEvent } from '@sro/domain/changes';
import { topics, type Topic } from '@sro/domain/notifications/schemas';
import type { OrderStatus } from '@sro/domain/orders/statuses';
import type { Side } from '@sro/domain/organizations/schemas';
import { sections } from '@/constants/sections';
import { topicScreens } from '@/constants/topicScreens';
import { i18n } from '@/constants/translations/i18n';
import type { PushNotification } from './PushGateway';

function describe({ kind, action, id, notice }: ChangeEvent, side: Side): PushNotification | undefined {
  if (!notice) return undefined;
  const words = { replace: notice };
  const about = (topic: Topic, recordId: string, text: string): PushNotification => ({
    topic,
    text,
    route: topicScreens[topic][side] + recordId,
  });
  switch (kind) {
    case 'order':
      return about('orders', id, i18n.t(`notifications.order.${notice.status as OrderStatus}`, words));
    case 'stockReport': {
      const verdict = notice.displayStatus as 'compliant' | 'non_compliant' | undefined;
      return about('reviews', id, i18n.t(`notifications.stock.${verdict ?? 'reported'}`, words));
    }
    case 'countRequest':
      return { topic: 'reviews', route: sections.stock.route, text: i18n.t('notifications.stock.requested', words) };
    case 'issue':
      return about('chat', id, i18n.t(`notifications.issue.${action === 'created' ? 'opened' : 'closed'}`, words));
    case 'message':
      return about('chat', notice.issueId ?? id, i18n.t('notifications.message', words));
    default:
      return undefined;
  }
}

/** One notification a topic at most. News of several records that arrives together opens their list. */
export function notificationsOf(events: ChangeEvent[], side: Side): PushNotification[] {
  const all = events.flatMap((event) => describe(event, side) ?? []);
  return topics.flatMap((topic) => {
    const own = all.filter((notification) => notification.topic === topic);
    const count = new Set(own.map(({ route }) => route)).size;
    if (count < 2) return own.slice(-1);
    const { route } = sections[topicScreens[topic].section];
    return { topic, route, text: i18n.t(`notifications.several.${topic}`, { count }) };
  });
}
