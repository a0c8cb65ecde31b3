import { extendThread } from '@sro/domain/issues/extendThread';
import type { Message } from '@sro/domain/issues/schemas';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useMarkReadMutation, useMessagesInfiniteQuery } from '@/services/api/issues';
import { itemsOf } from '@/services/api/pagedList';
import type { UnsentMessage } from '@/store/chat/chatSlice';
import { useAppSelector } from '@/store/hooks';

interface LiveThread {
  query: {
    error?: unknown;
    isFetching: boolean;
    hasNextPage: boolean;
    currentData?: unknown;
    refetch: () => unknown;
    fetchNextPage: () => unknown;
  };
  /** Newest first, with those that the server does not have yet before the rest. */
  entries: (Message | UnsentMessage)[];
}

/** An issue's messages, kept current, and marked as read while they are on screen. */
export function useThread(issueId: string): LiveThread {
  const query = useMessagesInfiniteQuery(issueId);
  const { currentData, refetch } = query;
  const { heard, unsent } = useAppSelector((state) => state.chat);
  const { messages, hasGap } = useMemo(
    () =>
      extendThread(
        itemsOf(currentData),
        heard.filter((message) => message.issueId === issueId),
      ),
    [currentData, heard, issueId],
  );
  const timetoken = messages[0]?.timetoken;
  const isShort = hasGap && currentData !== undefined;
  useEffect(() => void (isShort && refetch()), [isShort, timetoken, refetch]);

  const isConnected = useAppSelector((state) => state.socket.isConnected);
  const isForeground = useIsForeground();
  const isReading = useIsFocused() && isForeground && isConnected;
  const [markRead] = useMarkReadMutation();
  useEffect(() => {
    if (isReading && timetoken) void markRead({ id: issueId, timetoken });
  }, [isReading, issueId, timetoken, markRead]);

  // One whose answer was lost is in the history before it is sent again.
  const waiting = unsent.filter(({ body }) => body.issueId === issueId && !messages.some(({ id }) => id === body.id));
  return { query, entries: [...waiting.reverse(), ...messages] };
}
