import type { Page } from '@hanin/contract/route';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import type { PagesQuery } from '@/lib/queries';
import { space } from '@/theme/metrics';
import { Button } from '../Button';
import { Loaded } from './Loaded';
import { Skeleton } from './Skeleton';

interface Props<Item> {
  query: PagesQuery<Page<Item>>;
  /** `previous` lets a row draw a heading when its group changes. */
  renderItem: (item: Item, previous: Item | undefined) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the list. */
  header?: ReactElement;
  /** Drops items that the cached copy should no longer show. */
  keep?: (item: Item) => boolean;
  /** Rows with hairlines sit flush; cards keep a gap. */
  flush?: boolean;
}

/** Every feed: paging, pull to refresh, and the loading, empty and failed states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  keep,
  flush,
}: Props<Item>): ReactElement {
  const t = useStrings(commonStrings);
  const [isPulled, setPulled] = useState(false);
  const loadMore = (): void => void (query.hasNextPage && !query.isFetching && query.fetchNextPage());
  const footer = query.isFetchNextPageError ? (
    <Button kind="quiet" label={t('retry')} onPress={loadMore} />
  ) : query.isFetchingNextPage ? (
    <Skeleton cards={1} />
  ) : null;

  return (
    <Loaded query={query}>
      {({ pages }) => {
        const items = pages.flatMap((page) => (keep ? page.items.filter(keep) : page.items));
        return (
          <FlashList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={({ item, index }) => (
              <View style={!flush && styles.spaced}>{renderItem(item, items[index - 1])}</View>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            ListFooterComponent={footer}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={loadMore}
            refreshing={isPulled && !query.isPaused}
            onRefresh={() => {
              setPulled(true);
              void query.refetch().finally(() => setPulled(false));
            }}
          />
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the floating button.
  content: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: 88 },
  spaced: { paddingBottom: space.md },
});
