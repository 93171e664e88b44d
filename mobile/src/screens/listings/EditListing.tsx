import { listingRoutes, NewListing, type Listing } from '@hanin/contract/listings';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { PendingScreen } from '@/components/state/PendingScreen';
import { showSavedListing } from '@/features/listings/cache';
import { ListingFields } from '@/features/listings/ListingFields';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { fetchFresh, useApi } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({ title: ['글 수정', 'Edit listing'] });

function finish(listing: Listing): void {
  showSavedListing(listing);
  goBack();
}

function valuesOf(listing: Listing): NewListing {
  const { board, regionId, title, body, photoUrls, payText, price, currency, dealType } = listing;
  return { board, regionId, title, body, photoUrls, payText, price: String(price ?? ''), currency, dealType };
}

function EditForm({ listing }: { listing: Listing }): ReactElement {
  const { id, board } = listing;
  const form = useEditForm({
    schema: NewListing,
    item: listing,
    valuesOf,
    draftKey: `listing/${id}`,
    read: () => fetchFresh(listingRoutes.detail, { params: { id } }),
    write: (body) => api(listingRoutes.update, { params: { id }, body }),
  });
  return (
    <FormScreen
      title={useStrings(strings)('title')}
      form={form}
      submitLabel={useStrings(commonStrings)('save')}
      submit={form.save}
      onDone={finish}
    >
      <ListingFields control={form.control} board={board} />
    </FormScreen>
  );
}

export function EditListing(): ReactElement {
  const { id } = useParams<'EditListing'>();
  const query = useApi(listingRoutes.detail, { params: { id } });
  const title = useStrings(strings)('title');
  return query.data ? <EditForm listing={query.data} /> : <PendingScreen modal title={title} query={query} />;
}
