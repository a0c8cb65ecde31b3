import { Seen } from '@sro/domain/notifications/schemas';
import { useEffect } from 'react';
import { sections } from '@/constants/sections';
import { topicScreens } from '@/constants/topicScreens';
import { useBadges } from '@/hooks/useBadges';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useSession } from '@/hooks/useSession';
import { useMarkSeenMutation } from '@/services/api/badges';
import { useAppSelector } from '@/store/hooks';

/** Clears a topic's news while its list is on screen, and one record's while that record is. */
export function useMarkSeen(topic: Seen['topic'], pathname: string): void {
  const { [topic]: count, upTo } = useBadges();
  const { side } = useSession();
  const isForeground = useIsForeground();
  const isConnected = useAppSelector((state) => state.socket.isConnected);
  const [markSeen] = useMarkSeenMutation();
  const mayClear = count > 0 && isForeground && isConnected;

  useEffect(() => {
    const { section, [side]: record } = topicScreens[topic];
    const recordId = pathname.startsWith(record) ? pathname.slice(record.length) : undefined;
    if (!mayClear || !(recordId ?? pathname === sections[section].route)) return;
    const seen = Seen.safeParse({ topic, recordId, upTo }).data;
    if (seen) void markSeen(seen);
  }, [topic, side, pathname, upTo, mayClear, markSeen]);
}
