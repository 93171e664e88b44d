import { memberRoutes, Whereabouts, type Me } from '@hanin/contract/members';
import { useEffect, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { Callout } from '@/components/Callout';
import { WhereaboutsFields } from '@/features/auth/WhereaboutsFields';
import { showChangedAccount } from '@/features/members/changed-account';
import { useMe } from '@/features/members/me';
import { memberStrings } from '@/features/members/strings';
import { useRegionFinder } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import { fetchFresh } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({
  title: ['내 상태와 도시', 'Your status and cities'],
  locked: ['사는 도시는 {time}부터 다시 바꿀 수 있어요.', 'You can change your home city again from {time}.'],
});

function valuesOf({ status, homeRegionId, currentRegionId, trip, moveMonth }: Me): Whereabouts {
  // A trip to some other region is not on this form, and stays as it is.
  const days = trip?.regionId === currentRegionId ? { from: trip.from, to: trip.to } : undefined;
  return { status, homeRegionId, currentRegionId, trip: days, moveMonth };
}

/** `?as=traveller` starts the form as a trip to the current region. */
export function EditWhereabouts(): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const { as } = useParams<'EditWhereabouts'>();
  const tMember = useStrings(memberStrings);
  const findRegion = useRegionFinder();
  const me = useMe();
  const { homeLockedUntil } = me;
  const form = useEditForm({
    schema: Whereabouts,
    item: me,
    valuesOf,
    read: () => fetchFresh(memberRoutes.me, {}),
    write: (body) => api(memberRoutes.update, { body }),
  });
  const { control, setValue } = form;
  useEffect(() => {
    if (as === 'traveller') setValue('status', as);
  }, [as, setValue]);
  useFieldSummary(control, Object.keys(Whereabouts.shape), t('title'), (plan) =>
    [
      `${findRegion(plan.homeRegionId)?.name} → ${findRegion(plan.currentRegionId)?.name}`,
      tMember(plan.status),
      plan.trip && `${plan.trip.from} – ${plan.trip.to}`,
      plan.moveMonth,
    ]
      .filter(Boolean)
      .join(' · '),
  );
  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={useStrings(commonStrings)('save')}
      submit={(values) => form.save(values).then(showChangedAccount)}
      onDone={goBack}
    >
      <FormProvider {...form}>
        <WhereaboutsFields />
      </FormProvider>
      {!!homeLockedUntil && (
        <Callout icon="lock-closed-outline" text={t('locked', { time: dates.moment(homeLockedUntil) })} />
      )}
    </FormScreen>
  );
}
