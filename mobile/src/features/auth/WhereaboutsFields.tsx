import { type Standing, type Whereabouts } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Labelled } from '@/components/form/Labelled';
import { MoveMonthField, TripField } from '@/features/members/PlanFields';
import { RegionField } from '@/features/regions/RegionField';
import { defineStrings, useStrings } from '@/i18n/strings';
import { StandingPicker } from './StandingPicker';

const strings = defineStrings({
  status: ['어디에 해당하나요?', 'Right now I am'],
  resident: ['살고 있는 도시에서 이웃을 만나요.', 'Meet your neighbours in the city where you live.'],
  traveller: ['여행하는 동안 함께할 사람과 현지 정보를 찾아요.', 'Find company and local advice for your trip.'],
  planning: ['이주할 도시에 먼저 정착한 사람들에게 물어봐요.', 'Ask those who already live where you are moving.'],
  home: ['사는 도시', 'Where do you live?'],
  homeHint: [
    '여기서 거주민으로 표시돼요. 본인이 직접 밝히는 정보이고, 가입 첫날이 지나면 30일에 한 번만 바꿀 수 있어요.',
    'You show as a resident here. It is self-declared, and after your first day it can change once in 30 days.',
  ],
  homeNow: ['지금 사는 도시', 'Where do you live today?'],
  visiting: ['여행하는 도시', 'Where are you travelling?'],
  destination: ['이주할 도시', 'Where are you moving?'],
  isAway: [
    '위에서 고른 도시예요. 지금 살고 있는 곳을 골라 주세요.',
    'You chose this above. Pick where you live today.',
  ],
});

/** Status first, then the regions in that audience's words. It belongs inside a `FormProvider`. */
export function WhereaboutsFields(): ReactElement {
  const t = useStrings(strings);
  const { control, getValues, setValue } = useFormContext<Whereabouts>();
  const [status, currentRegionId] = useWatch({ control, name: ['status', 'currentRegionId'] });

  function startAs(chosen: Standing): void {
    const home = getValues('homeRegionId');
    setValue('status', chosen, { shouldDirty: true });
    if (chosen === 'resident') setValue('currentRegionId', home);
    else if (getValues('currentRegionId') === home) setValue('currentRegionId', '');
    if (chosen !== 'traveller') setValue('trip', null);
  }

  return (
    <>
      <Labelled label={t('status')} hint={t(status)}>
        <StandingPicker value={status} onChange={startAs} />
      </Labelled>
      {status === 'resident' ? (
        <RegionField
          control={control}
          name="homeRegionId"
          label={t('home')}
          hint={t('homeHint')}
          onPick={(id) => setValue('currentRegionId', id)}
        />
      ) : (
        <>
          <RegionField
            control={control}
            name="currentRegionId"
            label={t(status === 'traveller' ? 'visiting' : 'destination')}
            onPick={(id) => id === getValues('homeRegionId') && setValue('homeRegionId', '')}
          />
          {status === 'traveller' ? <TripField /> : <MoveMonthField />}
          <RegionField
            control={control}
            name="homeRegionId"
            label={t('homeNow')}
            hint={t('homeHint')}
            barred={{ regionId: currentRegionId, reason: t('isAway') }}
          />
        </>
      )}
    </>
  );
}
