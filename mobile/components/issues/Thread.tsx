import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadError } from '@/components/ui/LoadError';
import { Loading } from '@/components/ui/Loading';
import { spacing } from '@/constants/theme';
import { SentBubble, UnsentBubble } from './Bubbles';
import { useThread } from './useThread';

/** The list is upside down, so that it opens at the newest message and older pages load above. */
export function Thread({ issueId }: { issueId: string }): ReactElement {
  const { t } = useTranslation();
  const { query, entries } = useThread(issueId);
  const list = useRef<FlatList>(null);
  const [newest] = entries;
  const justWritten = newest && 'body' in newest ? newest.body.id : undefined;
  useEffect(() => void (justWritten && list.current?.scrollToOffset({ offset: 0 })), [justWritten]);

  const failure = query.error && !query.isFetching ? <LoadError error={query.error} onRetry={query.refetch} /> : null;
  const notLoaded = query.currentData === undefined ? (failure ?? <Loading />) : null;
  if (entries.length === 0) {
    return notLoaded ?? <EmptyState icon="chatbubble-outline" title={t('issues.noMessages')} />;
  }
  // The list says only once that its end is near, and that may fall while the history is being refreshed.
  const earlier = (
    <Button variant="text" label={t('issues.earlier')} busy={query.isFetching} onPress={query.fetchNextPage} />
  );
  return (
    <FlatList
      ref={list}
      inverted
      data={entries}
      keyExtractor={(entry) => ('body' in entry ? entry.body.id : entry.id)}
      renderItem={({ item }) => ('body' in item ? <UnsentBubble message={item} /> : <SentBubble message={item} />)}
      ListFooterComponent={query.hasNextPage ? (failure ?? earlier) : notLoaded}
      onEndReachedThreshold={1}
      onEndReached={() => query.hasNextPage && !query.isFetching && !query.error && query.fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
