import { memberRoutes, Whereabouts } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { FormScreen } from '@/components/form/FormScreen';
import { showChangedAccount } from '@/features/members/changed-account';
import { useMe } from '@/features/members/me';
import { closePlanForm } from '@/features/plans/queries';
import { planStrings } from '@/features/plans/strings';
import { RegionField } from '@/features/regions/RegionField';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { fetchFresh } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { api } from '@/services/api';

const strings = defineStrings({
  title: ['사는 도시 바꾸기', 'Change your home city'],
  hint: [
    '가입 첫날이 지나면 30일에 한 번만 바꿀 수 있어요. 그 도시로 가는 여행과 이주 계획은 지워져요.',
    'After your first day it can change once in 30 days. A trip or move that you planned to the new city is removed.',
  ],
});

const HomeCity = Whereabouts.pick({ homeRegionId: true });

export function ChangeHome(): ReactElement {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const dates = useDates();
  const me = useMe();
  const form = useEditForm({
    schema: HomeCity,
    item: me,
    valuesOf: ({ homeRegionId }) => ({ homeRegionId }),
    read: () => fetchFresh(memberRoutes.me, {}),
    write: (changes) => api(memberRoutes.update, { body: { ...changes, currentRegionId: changes.homeRegionId } }),
  });
  return (
    <FormScreen
      title={t('title')}
      form={form}
      disabled={!!me.homeLockedUntil}
      submitLabel={useStrings(commonStrings)('save')}
      submit={(values) => form.save(values).then(showChangedAccount)}
      onDone={closePlanForm}
    >
      <RegionField control={form.control} name="homeRegionId" label={tPlan('home')} hint={t('hint')} />
      {!!me.homeLockedUntil && (
        <Callout icon="lock-closed-outline" text={tPlan('homeLocked', { time: dates.moment(me.homeLockedUntil) })} />
      )}
    </FormScreen>
  );
}
