import { memberRoutes } from '@hanin/contract/members';
import { PLAN_LIMITS, tripRoutes } from '@hanin/contract/plans';
import type { ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { HairlineRow } from '@/components/HairlineRow';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { deleteItem, editItem } from '@/components/overlays/menu-items';
import { MenuButton } from '@/components/overlays/MenuButton';
import { DateTile } from '@/components/Tiles';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { changeCached, useAction } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { useIsOnline } from '@/services/connectivity';
import { PLAN_RESOURCES, useTrips } from './queries';
import { planStrings } from './strings';
import { useDaysLabel } from './wording';

const strings = defineStrings({
  trips: ['여행', 'Trips'],
  underWay: ['여행 중', 'Under way'],
  menu: ['{city} 여행 메뉴', 'Menu for the trip to {city}'],
  deleteTitle: ['{city} 여행을 삭제할까요?', 'Delete your trip to {city}?'],
  deleteEffect: ['참가한 모임과 올린 동행 글은 그대로 남아요.', 'Your meetups and companion posts there stay.'],
  showsTrip: ['여행 중인 도시를 프로필에 보이기', 'Show the city that I am visiting on my profile'],
  showsTripHint: [
    '여행하는 동안에만 보여요. 날짜와 앞으로의 여행은 나만 봐요.',
    'Only while you are there. Your dates and later trips stay private.',
  ],
});

export function TripList(): ReactElement {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const daysLabel = useDaysLabel();
  const isOnline = useIsOnline();
  const { showsTrip } = useMe();
  const trips = useTrips().filter(({ phase }) => phase !== 'past');
  const remove = useAction(tripRoutes.remove, { refresh: PLAN_RESOURCES });
  const change = useAction(memberRoutes.update, {
    optimistic: ({ body }) => [changeCached(memberRoutes.me, {}, (me) => ({ ...me, showsTrip: !!body.showsTrip }))],
  });
  return (
    <Section title={t('trips')} count={trips.length || undefined}>
      <Column>
        {trips.map((trip) => {
          const { id, city } = trip;
          const edit = (): void => push('TripForm', { id });
          const question = { title: t('deleteTitle', { city }), message: t('deleteEffect') };
          const items = [editItem(edit), deleteItem(() => remove.mutate({ params: { id } }), question)];
          return (
            <HairlineRow
              key={id}
              start={<DateTile local={trip.from} />}
              kicker={trip.phase === 'underWay' ? t('underWay') : undefined}
              title={city}
              detail={daysLabel(trip)}
              end={<MenuButton quiet label={t('menu', { city })} items={items} />}
              onPress={edit}
            />
          );
        })}
        {trips.length < PLAN_LIMITS.trips && (
          <ListRow icon="add" tone="accent" label={tPlan('addTrip')} end={null} onPress={() => push('TripForm')} />
        )}
      </Column>
      <Toggle
        label={t('showsTrip')}
        hint={t('showsTripHint')}
        value={showsTrip}
        disabled={!isOnline}
        onChange={(value) => change.mutate({ body: { showsTrip: value } })}
      />
    </Section>
  );
}
