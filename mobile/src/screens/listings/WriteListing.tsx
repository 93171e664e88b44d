import { listingRoutes, NewListing, type Listing } from '@hanin/contract/listings';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { FormScreen } from '@/components/form/FormScreen';
import { useBoard } from '@/features/listings/board';
import { showSavedListing } from '@/features/listings/cache';
import { ListingFields } from '@/features/listings/ListingFields';
import { listingStrings } from '@/features/listings/strings';
import { useMe } from '@/features/members/me';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';
import { useSchemaForm } from '@/lib/forms';
import { replace } from '@/navigation/navigate';

const strings = defineStrings({ title: ['{board} 글쓰기', 'Post in {board}'] });

const BLANK = { title: '', body: '', payText: '', price: '', currency: null, dealType: 'rent' } as const;

function open(listing: Listing): void {
  showSavedListing(listing);
  replace('ListingPage', { id: listing.id });
}

export function WriteListing(): ReactElement {
  const t = useStrings(strings);
  const board = useBoard();
  const regionId = useMe().currentRegionId;
  const [id] = useState(() => uuid());
  const form = useSchemaForm(NewListing, { ...BLANK, id, board, regionId, photoUrls: [] }, `listing/${board}`);
  return (
    <FormScreen
      title={t('title', { board: useStrings(listingStrings)(board) })}
      form={form}
      submitLabel={useStrings(commonStrings)('post')}
      submit={(body) => createEditable(listingRoutes, body)}
      onDone={open}
    >
      <ListingFields control={form.control} board={board} />
    </FormScreen>
  );
}
