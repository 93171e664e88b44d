import type { Listing } from '@hanin/contract/listings';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Thumbnail } from '@/features/media/Thumbnail';
import { useNameOf } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { rememberListing } from './cache';
import { ListingTerms } from './ListingTerms';

const BOARD_DRAWINGS = { jobs: 'briefcase', secondhand: 'market', realEstate: 'resident' } as const;

export function ListingTile({ listing }: { listing: Listing }): ReactElement {
  const nameOf = useNameOf();
  const age = useDates().ago(listing.createdAt, useNow());
  const [cover] = listing.photoUrls;

  function open(): void {
    rememberListing(listing);
    push('ListingPage', { id: listing.id });
  }

  return (
    <HairlineRow
      onPress={open}
      start={<Thumbnail url={cover} drawing={BOARD_DRAWINGS[listing.board]} />}
      title={listing.title}
      detail={`${nameOf(listing.author)} · ${age}`}
    >
      <ListingTerms listing={listing} as="label" />
    </HairlineRow>
  );
}
