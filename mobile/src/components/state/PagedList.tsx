import type { Page } from '@hanin/contract/route';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import type { PagesQuery } from '@/lib/queries';
import { spacing } from '@/theme/metrics';
import { Button } from '../Button';
import { shownData, Waiting } from './Loaded';
import { Skeleton } from './Skeleton';
import { VirtualList } from './VirtualList';

export interface PagedListProps<Item> {
  query: PagesQuery<Page<Item>>;
  /** `previous` lets a row draw a heading when its group changes. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the list, and shows while the list is loading or has failed. */
  header?: ReactElement;
  /** Drops items that the cached copy should no longer show. */
  keep?: (item: Item) => boolean;
  /** Rows with hairlines sit flush; cards keep a gap. */
  flush?: boolean;
}

/** Undefined until there is an answer to show. */
export function itemsOf<Item>({ query, keep }: Pick<PagedListProps<Item>, 'query' | 'keep'>): Item[] | undefined {
  return shownData(query)?.pages.flatMap((page) => (keep ? page.items.filter(keep) : page.items));
}

/** A list says only once that its end is near. If a refetch is under way then, the next page follows it. */
function useNextPage(query: PagesQuery<unknown>): () => void {
  const { data, hasNextPage, isFetchNextPageError, fetchNextPage } = query;
  const pages = data?.pages.length;
  const [pagesAtEnd, setPagesAtEnd] = useState<number>();
  // Reading `isFetching` subscribes to it, and every refetch would then draw all the rows again, twice.
  const isDue =
    pages !== undefined && pagesAtEnd === pages && hasNextPage && !query.isFetching && !isFetchNextPageError;
  useEffect(() => void (isDue && fetchNextPage()), [isDue, fetchNextPage]);
  return () => setPagesAtEnd(pages);
}

/** Every list: paging, pull to refresh, and the loading, empty and failed states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  keep,
  flush,
}: PagedListProps<Item>): ReactElement {
  const t = useStrings(commonStrings);
  const [isPulled, setPulled] = useState(false);
  const onEndReached = useNextPage(query);
  const footer = query.isFetchNextPageError ? (
    <Button kind="quiet" label={t('retry')} onPress={() => void query.fetchNextPage()} />
  ) : query.isFetchingNextPage ? (
    <Skeleton bare cards={1} />
  ) : null;

  const items = itemsOf({ query, keep });
  return (
    <VirtualList
      data={items ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={!flush && styles.spaced}>{renderItem(item, items?.[index - 1])}</View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? empty : <Waiting bare query={query} />}
      ListFooterComponent={footer}
      contentContainerStyle={[styles.content, flush && styles.flush]}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshing={isPulled && !query.isPaused}
      onRefresh={() => {
        setPulled(true);
        void query.refetch().finally(() => setPulled(false));
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the floating button.
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: 88 },
  flush: { paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.md },
});
