import { destinationRoutes, Month, RegionParams } from '@hanin/contract/plans';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Callout } from '@/components/Callout';
import { FormScreen } from '@/components/form/FormScreen';
import { useMe } from '@/features/members/me';
import { MoveMonthField } from '@/features/members/PlanFields';
import { closePlanForm } from '@/features/plans/queries';
import { planStrings } from '@/features/plans/strings';
import { RegionField } from '@/features/regions/RegionField';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const Move = RegionParams.extend({ moveMonth: Month.nullish() });

/** Adds a destination, or changes the month of one that the member has. */
export function DestinationForm(): ReactElement {
  const t = useStrings(planStrings);
  const params = useParams<'DestinationForm'>();
  const { homeRegionId, destinations } = useMe();
  const [stored] = useState(destinations.find(({ regionId }) => regionId === params.regionId));
  const form = useSchemaForm(Move, { regionId: params.regionId ?? '', moveMonth: stored?.moveMonth });
  return (
    <FormScreen
      title={useRegion(stored?.regionId)?.name ?? t('addDestination')}
      form={form}
      submitLabel={useStrings(commonStrings)('save')}
      submit={({ regionId, moveMonth }) => api(destinationRoutes.save, { params: { regionId }, body: { moveMonth } })}
      onDone={closePlanForm}
    >
      {!stored && (
        <RegionField
          control={form.control}
          name="regionId"
          label={t('destinations')}
          barred={{ regionId: homeRegionId, reason: t('isHome') }}
        />
      )}
      <FormProvider {...form}>
        <MoveMonthField />
      </FormProvider>
      <Callout text={t('destinationHint')} />
    </FormScreen>
  );
}
