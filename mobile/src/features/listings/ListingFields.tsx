import { DEAL_TYPES, LISTING_LIMITS, type Board, type NewListing } from '@hanin/contract/listings';
import { formatPrice, readPrice } from '@hanin/contract/prices';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { Chip, ChipGroup } from '@/components/Chip';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { PhotosField } from '@/features/media/PhotoFields';
import { photoStrings } from '@/features/media/strings';
import { RegionField } from '@/features/regions/RegionField';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { Bound } from '@/lib/forms';
import { listingStrings } from './strings';

const strings = defineStrings({
  body: ['내용', 'Description'],
  pay: ['급여 (선택)', 'Pay (optional)'],
  payExample: ['예: 시급 14유로, 면접 후 협의', 'For example: €14 an hour'],
  dealType: ['거래 방식', 'Type'],
  price: ['가격', 'Price'],
  priceHint: ['숫자로 적으면 어떻게 보일지 알려 드려요.', 'Type a number to see how it will show.'],
  reading: ['이렇게 올라가요: {price}', 'Shows as {price}'],
  currency: ['통화', 'Currency'],
});

/** Offered beside the region's own. */
const COMMON_CURRENCIES = ['KRW', 'USD', 'EUR'];

type Props = Pick<Bound<z.input<typeof NewListing>>, 'control'>;

function PriceFields({ control }: Props): ReactElement {
  const t = useStrings(strings);
  const [typed, regionId] = useWatch({ control, name: ['price', 'regionId'] });
  const { field, fieldState } = useController({ control, name: 'currency' });
  const local = useRegion(regionId)?.currency;
  const currency = field.value ?? local;
  const amount = currency ? readPrice(typed ?? '', currency) : null;
  const offered = [...new Set([local, ...COMMON_CURRENCIES, currency])].filter((code) => code !== undefined);
  return (
    <>
      <TextField
        control={control}
        name="price"
        label={t('price')}
        inputMode="decimal"
        hint={currency && amount !== null ? t('reading', { price: formatPrice(amount, currency) }) : t('priceHint')}
      />
      <Labelled label={t('currency')} error={fieldState.error?.message}>
        <ChipGroup>
          {offered.map((code) => (
            <Chip key={code} label={code} selected={code === currency} onPress={() => field.onChange(code)} />
          ))}
        </ChipGroup>
      </Labelled>
    </>
  );
}

export function ListingFields({ control, board }: Props & { board: Board }): ReactElement {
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
        <PriceFields control={control} />
      )}
      <TextField control={control} name="body" label={t('body')} limit={LISTING_LIMITS.body} />
      <PhotosField control={control} name="photoUrls" label={tPhoto('photo')} max={LISTING_LIMITS.photos} />
      <RegionField control={control} name="regionId" label={tCommon('region')} />
    </>
  );
}
