import type { Badges } from '@sro/domain/notifications/schemas';
import { useBadgesQuery } from '@/services/api/badges';
import { useSession } from './useSession';

const none: Badges = { orders: 0, reviews: 0, chat: 0, upTo: 0 };

/** The server keeps the counts, so they are right after any time offline and on every device. */
export function useBadges(): Badges {
  const { status } = useSession();
  return useBadgesQuery(undefined, { skip: status !== 'ready' }).currentData ?? none;
}
