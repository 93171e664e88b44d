import { DEAL_TYPES, LISTING_LIMITS, type Board, type NewListing } from '@hanin/contract/listings';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { AmountField } from '@/components/form/AmountField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { PhotosField } from '@/features/media/PhotoFields';
import { photoStrings } from '@/features/media/strings';
import { RegionField } from '@/features/regions/RegionField';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import type { Bound } from '@/lib/forms';
import { listingStrings, useTermsWording } from './strings';

const strings = defineStrings({
  body: ['내용', 'Description'],
  pay: ['급여 (선택)', 'Pay (optional)'],
  payExample: ['예: 시급 14유로, 면접 후 협의', 'For example: €14 an hour'],
  dealType: ['거래 방식', 'Type'],
  price: ['가격', 'Price'],
});

type Props = Pick<Bound<z.input<typeof NewListing>>, 'control'> & { board: Board };

function PriceField({ control, board }: Props): ReactElement | null {
  const t = useStrings(strings);
  const wordTerms = useTermsWording();
  const [regionId, dealType = null] = useWatch({ control, name: ['regionId', 'dealType'] });
  const { field } = useController({ control, name: 'currency' });
  const localCurrency = useRegion(regionId)?.currency;
  const currency = field.value ?? localCurrency;
  useFieldSummary(control, ['price', 'currency'], t('price'), (terms) => `${terms.price} (${terms.currency})`);
  if (!currency) return null;
  return (
    <AmountField
      control={control}
      name="price"
      label={t('price')}
      currency={currency}
      localCurrency={localCurrency}
      onCurrencyChange={field.onChange}
      isRent={board === 'realEstate' && dealType === 'rent'}
      describe={(price) => wordTerms({ board, price, currency, dealType, payText: null })}
    />
  );
}

export function ListingFields({ control, board }: Props): ReactElement {
  const t = useStrings(strings);
  const tListing = useStrings(listingStrings);
  const tCommon = useStrings(commonStrings);
  const tPhoto = useStrings(photoStrings);
  return (
    <>
      <TextField control={control} name="title" label={tCommon('title')} limit={LISTING_LIMITS.title} />
      {board === 'realEstate' && (
        <ChoiceField control={control} name="dealType" label={t('dealType')} values={DEAL_TYPES} labelOf={tListing} />
      )}
      {board === 'jobs' ? (
        <TextField
          control={control}
          name="payText"
          label={t('pay')}
          placeholder={t('payExample')}
          limit={LISTING_LIMITS.payText}
        />
      ) : (
        <PriceField control={control} board={board} />
      )}
      <TextField control={control} name="body" label={t('body')} limit={LISTING_LIMITS.body} />
      <PhotosField control={control} name="photoUrls" label={tPhoto('photo')} max={LISTING_LIMITS.photos} />
      <RegionField control={control} name="regionId" label={tCommon('region')} />
    </>
  );
}
