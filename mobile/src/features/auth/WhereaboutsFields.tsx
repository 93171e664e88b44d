import { STANDINGS, type Whereabouts } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type * as z from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { memberStrings } from '@/features/members/strings';
import { RegionField } from '@/features/regions/RegionField';
import { defineStrings, useStrings } from '@/i18n/strings';

const strings = defineStrings({
  status: ['지금 나는', 'Right now I am'],
  home: ['사는 도시', 'Where you live'],
  current: ['지금 보는 도시', 'Where you are or are heading'],
});

/** Status and regions, inside a `FormProvider`. */
export function WhereaboutsFields(): ReactElement {
  const t = useStrings(strings);
  const { control, getValues, setValue } = useFormContext<z.input<typeof Whereabouts>>();
  return (
    <>
      <ChoiceField
        control={control}
        name="status"
        label={t('status')}
        values={STANDINGS}
        labelOf={useStrings(memberStrings)}
      />
      <RegionField
        control={control}
        name="homeRegionId"
        label={t('home')}
        onPick={(id) => getValues('currentRegionId') || setValue('currentRegionId', id)}
      />
      <RegionField control={control} name="currentRegionId" label={t('current')} />
    </>
  );
}
