import { BOARDS, listingRoutes } from '@hanin/contract/listings';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipStrip } from '@/components/Chip';
import { FloatingButton } from '@/components/FloatingButton';
import { SearchBox } from '@/components/form/SearchBox';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout/Stack';
import { EmptyState } from '@/components/state/EmptyState';
import { PagedList } from '@/components/state/PagedList';
import { Notice } from '@/components/Tag';
import { useMe } from '@/features/members/me';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useRefetchOnReturn } from '@/lib/useRefetchOnReturn';
import { space } from '@/theme/metrics';
import { useBoard } from './board';
import { ListingTile } from './ListingTile';
import { listingStrings } from './strings';

const strings = defineStrings({
  searchHint: ['제목이나 내용으로 찾기', 'Search titles and text'],
  empty: ['아직 올라온 글이 없어요', 'No listings yet'],
  emptyHint: ['+ 버튼을 눌러 첫 글을 올려 보세요.', 'Tap + to post the first one.'],
  noMatch: ['찾는 글이 없어요', 'No listings match'],
  noMatchHint: ['다른 낱말이나 다른 게시판에서 찾아보세요.', 'Try another word, or another board.'],
});

export function BoardsPane(): ReactElement {
  const t = useStrings(strings);
  const tListing = useStrings(listingStrings);
  const tCommon = useStrings(commonStrings);
  const board = useBoard();
  const [isSearching, setSearching] = useState(false);
  const [q, setQ] = useState('');
  const listings = usePagedApi(
    listingRoutes.list,
    { query: { regionId: useMe().currentRegionId, board, q } },
    { meta: { persist: q === '' } },
  );
  useRefetchOnReturn(listings);

  const warning = (
    <Column style={styles.warning}>
      <Notice tint="amber" icon="shield-outline" text={tListing('viewFirst')} />
    </Column>
  );
  return (
    <>
      <Row style={styles.boards}>
        <Column fill>
          <ChipStrip>
            {BOARDS.map((each) => (
              <Chip
                key={each}
                label={tListing(each)}
                selected={each === board}
                onPress={() => router.setParams({ board: each })}
              />
            ))}
          </ChipStrip>
        </Column>
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          label={tCommon(isSearching ? 'close' : 'search')}
          onPress={() => setSearching(!isSearching)}
        />
      </Row>
      {isSearching && <SearchBox placeholder={t('searchHint')} onSearch={setQ} />}
      <PagedList
        key={board}
        query={listings}
        header={board === 'realEstate' ? warning : undefined}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t(q ? 'noMatch' : 'empty')}
            hint={t(q ? 'noMatchHint' : 'emptyHint')}
          />
        }
        renderItem={(listing) => <ListingTile listing={listing} />}
      />
      <FloatingButton label={tListing('write')} onPress={() => router.push(`/listings/new?board=${board}`)} />
    </>
  );
}

const styles = StyleSheet.create({
  boards: { paddingTop: space.sm, paddingRight: space.sm },
  warning: { paddingBottom: space.md },
});
