import type { Page } from '@hanin/contract/route';
import { memo, use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import type { PagesQuery } from '@/lib/queries';
import { spacing } from '@/theme/metrics';
import { Button } from '../Button';
import { OpenItemContext, OpenRowContext } from '../layout/pane';
import { shownData, Waiting } from './Loaded';
import { Skeleton, type SkeletonShape } from './Skeleton';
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
  /** The shape of the rows, shown while they load. */
  skeleton?: SkeletonShape;
}

/** Undefined until there is an answer to show. */
export function itemsOf<Item>({ query, keep }: Pick<PagedListProps<Item>, 'query' | 'keep'>): Item[] | undefined {
  return shownData(query)?.pages.flatMap((page) => (keep ? page.items.filter(keep) : page.items));
}

/** A list reports only once that its end is near, so a request for the next page is remembered until any refetch ends. */
async function readNextPage(query: PagesQuery<unknown>): Promise<void> {
  const pages = query.data?.pages.length;
  let latest = query;
  while (latest.hasNextPage && !latest.isFetchNextPageError && latest.data?.pages.length === pages)
    latest = await query.fetchNextPage({ cancelRefetch: false });
}

interface RowProps<Item> extends Pick<PagedListProps<Item>, 'renderItem' | 'flush'> {
  item: Item;
  previous: Item | undefined;
  isOpen: boolean;
}

function PlainRow<Item>({ item, previous, isOpen, renderItem, flush }: RowProps<Item>): ReactElement {
  return (
    <View style={!flush && styles.spaced}>
      <OpenRowContext value={isOpen}>{renderItem(item, previous)}</OpenRowContext>
    </View>
  );
}

/** A new page draws its own rows, and none of those before it. */
const Row = memo(PlainRow) as typeof PlainRow;

/** Every list: paging, pull to refresh, and the loading, empty and failed states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  keep,
  flush,
  skeleton,
}: PagedListProps<Item>): ReactElement {
  const t = useStrings(commonStrings);
  const [isPulled, setPulled] = useState(false);
  const openId = use(OpenItemContext);
  const footer = query.isFetchNextPageError ? (
    <Button kind="quiet" label={t('retry')} onPress={() => void query.fetchNextPage()} />
  ) : query.isFetchingNextPage ? (
    <Skeleton bare cards={1} shape={skeleton} />
  ) : null;

  const items = itemsOf({ query, keep });
  return (
    <VirtualList
      data={items ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <Row
          item={item}
          previous={items?.[index - 1]}
          isOpen={item.id === openId}
          renderItem={renderItem}
          flush={flush}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={items ? empty : <Waiting bare query={query} skeleton={skeleton} />}
      ListFooterComponent={footer}
      contentContainerStyle={[styles.content, flush && styles.flush]}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => void readNextPage(query)}
      onEndReachedThreshold={1}
      refreshing={!query.isPaused && isPulled}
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
