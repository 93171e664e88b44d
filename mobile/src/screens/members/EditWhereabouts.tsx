import { memberRoutes, Whereabouts } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '@/components/form/FormScreen';
import { Callout } from '@/components/Callout';
import { WhereaboutsFields } from '@/features/auth/WhereaboutsFields';
import { adoptMe } from '@/features/members/adopt-me';
import { useMe } from '@/features/members/me';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({
  title: ['내 상태와 도시', 'Your status and cities'],
  locked: ['사는 도시는 {time}부터 다시 바꿀 수 있어요.', 'You can change your home city again from {time}.'],
});

/** `?as=traveller` starts the form as a trip to the current region. */
export function EditWhereabouts(): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const { as } = useParams<'EditWhereabouts'>();
  const { status, homeRegionId, currentRegionId, trip, moveMonth, homeLockedUntil } = useMe();
  const form = useSchemaForm(Whereabouts, {
    status: as === 'traveller' ? as : status,
    homeRegionId,
    currentRegionId,
    // A trip to some other region is not on this form, and stays as it is.
    trip: trip?.regionId === currentRegionId ? { from: trip.from, to: trip.to } : undefined,
    moveMonth,
  });
  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={useStrings(commonStrings)('save')}
      submit={(body) => api(memberRoutes.update, { body }).then(adoptMe)}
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
