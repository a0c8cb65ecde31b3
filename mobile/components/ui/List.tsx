import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LastUpdated } from '@/components/outbox/LastUpdated';
import { SavedAt } from '@/components/outbox/SavedAt';
import { isNetworkError } from '@/services/api/ApiError';
import { colors, radius, spacing } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { keyMarks } from '@/services/keyboard';
import { Divider } from './Divider';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadError } from './LoadError';
import { Loading } from './Loading';

/** The result of an RTK Query hook, paged or not. */
export interface ListQuery {
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  refetch: () => unknown;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** The item's `id` unless given. */
  keyOf?: (item: Item) => string;
  query?: ListQuery;
  /** For when there is nothing yet. */
  empty: EmptyStateProps;
  /** True while a search or a filter is on, so that an empty list says that nothing matches. */
  filtered?: boolean;
  onClearFilters?: () => void;
  /** `cards` spaces the items apart; `rows` joins them into one card. */
  variant?: 'cards' | 'rows';
  /** Always says when the data was last updated. Other lists say so only once they cannot be refreshed. */
  dated?: boolean;
  /** A few words before that time, such as a count. */
  caption?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  /** Room at the end for something that floats over the list. */
  bottomInset?: number;
  ref?: Ref<FlashListRef<Item>>;
}

/** How far past each end of the screen rows are ready, in points. */
const DRAW_DISTANCE = 120;

function idOf(item: unknown): string {
  return (item as { id: string }).id;
}

/** A long list with all its states. Put it in a `<Screen scroll={false}>`. */
export function List<Item>({
  items,
  renderItem,
  keyOf = idOf,
  query,
  empty,
  filtered,
  onClearFilters,
  variant = 'cards',
  dated,
  caption,
  header,
  footer,
  bottomInset = 0,
  ref,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(query?.refetch);
  const showsSavedData = query?.fulfilledTimeStamp !== undefined && isNetworkError(query.error);
  const failure =
    query?.error && !query.isFetching && !showsSavedData ? (
      <LoadError error={query.error} onRetry={query.refetch} />
    ) : null;

  function placeholder(): ReactElement {
    // An empty answer stays while it is refreshed, as a full one does.
    if (query?.isFetching && query.fulfilledTimeStamp === undefined) return <Loading />;
    if (failure) return failure;
    if (!filtered) return <EmptyState {...empty} />;
    const action = onClearFilters && { label: t('common.clearFilters'), onPress: onClearFilters };
    return (
      <EmptyState icon="search-outline" title={t('common.noMatch')} message={t('common.noMatchHint')} action={action} />
    );
  }

  function cell({ item, index }: { item: Item; index: number }): ReactElement {
    if (variant === 'cards')
      return (
        <View {...keyMarks.listRow} style={styles.card}>
          {renderItem(item, index)}
        </View>
      );
    return (
      <View
        {...keyMarks.listRow}
        style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}
      >
        {index > 0 && <Divider inset />}
        {renderItem(item, index)}
      </View>
    );
  }

  function loadMore(): void {
    if (query?.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage?.();
  }

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={cell}
      keyExtractor={keyOf}
      ListHeaderComponent={
        <>
          {dated ? (
            <View style={styles.captions}>
              {caption}
              <LastUpdated at={query?.fulfilledTimeStamp} />
            </View>
          ) : (
            <SavedAt query={query} />
          )}
          <View style={header ? [styles.header, dated && styles.underCaptions] : !dated && styles.top}>{header}</View>
        </>
      }
      ListEmptyComponent={placeholder()}
      ListFooterComponent={
        <View {...keyMarks.listEnd} style={[styles.footer, { paddingBottom: spacing.lg + bottomInset }]}>
          {query?.isFetchingNextPage && <Loading />}
          {items.length > 0 && failure}
          {footer}
        </View>
      }
      // Spare rows are drawn again with every change of the data, though nobody sees them.
      maxItemsInRecyclePool={0}
      drawDistance={DRAW_DISTANCE}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      // New records arrive at the top, where holding the scroll position would hide them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A list with nothing to press must still scroll by keyboard.
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({
  top: { height: spacing.lg },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  underCaptions: { paddingTop: 0 },
  header: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.md },
  card: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  row: {
    marginHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
