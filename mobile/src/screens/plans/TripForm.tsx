import { memberRoutes } from '@hanin/contract/members';
import { NewTrip, tripRoutes, type Trip } from '@hanin/contract/plans';
import { addDays, localDay } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { Callout } from '@/components/Callout';
import { FormScreen } from '@/components/form/FormScreen';
import { useMe } from '@/features/members/me';
import { DaysFields } from '@/features/members/PlanFields';
import { closePlanForm } from '@/features/plans/queries';
import { planStrings } from '@/features/plans/strings';
import { RegionField } from '@/features/regions/RegionField';
import { commonStrings } from '@/i18n/common';
import { DEVICE_ZONE } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';
import { useSchemaForm, type Form } from '@/lib/forms';
import { fetchFresh } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({
  edit: ['여행 수정', 'Edit trip'],
  city: ['여행하는 도시', 'Where are you travelling?'],
  privacy: [
    '날짜는 나만 볼 수 있어요. 머무는 동안 열리는 모임과 날짜가 겹치는 동행을 찾아 드려요.',
    'Only you see the dates. They find you meetups during your stay, and companions on the same days.',
  ],
});

const USUAL_NIGHTS = 3;

interface Props {
  title: string;
  form: Form<NewTrip>;
  submit: (values: NewTrip) => Promise<Trip>;
}

function TripScreen({ form, ...screen }: Props): ReactElement {
  const t = useStrings(strings);
  const barred = { regionId: useMe().homeRegionId, reason: useStrings(planStrings)('isHome') };
  return (
    <FormScreen {...screen} form={form} submitLabel={useStrings(commonStrings)('save')} onDone={closePlanForm}>
      <RegionField control={form.control} name="regionId" label={t('city')} barred={barred} />
      <FormProvider {...form}>
        <DaysFields />
      </FormProvider>
      <Callout icon="lock-closed-outline" text={t('privacy')} />
    </FormScreen>
  );
}

function AddTrip({ regionId = '' }: { regionId?: string }): ReactElement {
  const { trips } = useMe();
  // The next city of a journey usually starts on the day that the last one is left.
  const [defaults] = useState(() => {
    const from = trips.at(-1)?.to ?? localDay(Date.now(), DEVICE_ZONE);
    return { id: uuid(), regionId, from, to: addDays(from, USUAL_NIGHTS) };
  });
  const form = useSchemaForm(NewTrip, defaults);
  return (
    <TripScreen
      title={useStrings(planStrings)('addTrip')}
      form={form}
      submit={(body) => createEditable(tripRoutes, body)}
    />
  );
}

function EditTrip({ trip }: { trip: Trip }): ReactElement {
  const { id } = trip;
  const form = useEditForm({
    schema: NewTrip,
    item: trip,
    valuesOf: ({ regionId, from, to }) => ({ regionId, from, to }),
    read: async () => (await fetchFresh(memberRoutes.me, {})).trips.find((each) => each.id === id) ?? trip,
    write: (body) => api(tripRoutes.update, { params: { id }, body }),
  });
  return <TripScreen title={useStrings(strings)('edit')} form={form} submit={form.save} />;
}

/** Edits the trip with the `id` given, or else adds one. */
export function TripForm(): ReactElement {
  const { id, regionId } = useParams<'TripForm'>();
  const trip = useMe().trips.find((each) => each.id === id);
  return trip ? <EditTrip trip={trip} /> : <AddTrip regionId={regionId} />;
}
