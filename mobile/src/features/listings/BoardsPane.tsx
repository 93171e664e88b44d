import { BOARDS, listingRoutes } from '@hanin/contract/listings';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipStrip } from '@/components/Chip';
import { Column } from '@/components/layout/Stack';
import { Callout } from '@/components/Callout';
import { CommunityList } from '@/components/state/CommunityList';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { useSetParams } from '@/navigation/params';
import { spacing } from '@/theme/metrics';
import { useBoard } from './board';
import { ListingTile } from './ListingTile';
import { listingStrings } from './strings';

const strings = defineStrings({
  empty: ['아직 올라온 글이 없어요', 'No listings yet'],
  emptyHint: ['첫 글을 올려 이웃에게 알려 보세요.', 'Post the first one for your neighbours.'],
  noMatch: ['찾는 글이 없어요', 'No listings match'],
  noMatchHint: ['다른 검색어나 다른 게시판으로 찾아보세요.', 'Try another word, or another board.'],
});

export function BoardsPane({ q }: { q?: string }): ReactElement {
  const t = useStrings(strings);
  const tListing = useStrings(listingStrings);
  const board = useBoard();
  const setParams = useSetParams<'Community'>();
  const listings = usePagedApi(
    listingRoutes.list,
    { query: { regionId: useMe().currentRegionId, board, q } },
    { meta: { persist: !q } },
  );

  const warning = (
    <Column style={styles.warning}>
      <Callout tint="amber" icon="shield-outline" text={tListing('viewFirst')} />
    </Column>
  );
  return (
    <>
      <ChipStrip first>
        {BOARDS.map((each) => (
          <Chip
            key={each}
            label={tListing(each)}
            selected={each === board}
            onPress={() => setParams({ board: each })}
          />
        ))}
      </ChipStrip>
      <CommunityList
        key={board}
        flush
        skeleton="coverRows"
        query={listings}
        header={board === 'realEstate' ? warning : undefined}
        empty={{
          icon: 'pricetags-outline',
          title: t(q ? 'noMatch' : 'empty'),
          hint: t(q ? 'noMatchHint' : 'emptyHint'),
        }}
        create={{ label: tListing('write'), onPress: () => push('WriteListing', { board }) }}
        renderItem={(listing) => <ListingTile listing={listing} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ warning: { paddingVertical: spacing.xs } });
