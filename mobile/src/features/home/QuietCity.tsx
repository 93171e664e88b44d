import type { Home } from '@hanin/contract/home';
import { addDays, localDay, weekdayOf } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { HairlineRow } from '@/components/HairlineRow';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Cover } from '@/features/media/Cover';
import { MeetupRow } from '@/features/meetups/MeetupRow';
import { dotted } from '@/features/meetups/strings';
import { questionStrings } from '@/features/questions/strings';
import { useRegion, useRegionFinder } from '@/features/regions/regions';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { SERVER_URL } from '@/services/server-url';
import { shareLink } from '@/services/share';
import { Preview, without } from './Preview';

const strings = defineStrings({
  first: ['{city}의 첫 모임을 열어 볼까요?', 'Host the first meetup in {city}?'],
  next: ['{city}의 다음 모임을 열어 볼까요?', 'Host the next meetup in {city}?'],
  noneDuringStay: ['머무는 동안 열리는 모임이 아직 없어요', 'No meetups during your stay yet'],
  neighbours: [
    '이웃 {count}명이 있어요. 모임을 열면 이웃에게 알려 드려요.',
    '{count} neighbours are here. Open one, and we let them know.',
    '1 neighbour is here. Open one, and we let them know.',
  ],
  start: [
    '밥 한 끼로 가볍게 시작해요. 친구도 불러 보세요.',
    'One meal together is enough to begin. Bring a friend, too.',
  ],
  lunch: ['같이 점심', 'Lunch'],
  lunchTitle: ['같이 점심 먹어요', 'Lunch together'],
  walk: ['주말 산책', 'Weekend walk'],
  walkTitle: ['주말에 같이 산책해요', 'A weekend walk'],
  coffee: ['커피 한 잔', 'Coffee'],
  coffeeTitle: ['커피 한 잔 하며 인사해요', 'Say hello over coffee'],
  invite: ['친구 초대', 'Invite friends'],
  invitation: ['{city}의 한인 이웃을 여기서 만나요', 'Meet Korean neighbours in {city}'],
  host: ['모임 열기', 'Host a meetup'],
  nearby: ['가까운 도시의 모임', 'Meetups in nearby cities'],
  country: ['{country} 전체의 질문', 'Questions from across {country}'],
});

const SATURDAY = 6;
/** A suggested day leaves the neighbours at least this long to see the meetup. */
const DAYS_OF_NOTICE = 2;

const IDEAS = [
  { name: 'lunch', category: 'food', time: '12:00' },
  { name: 'walk', category: 'sports', time: '10:00' },
  { name: 'coffee', category: 'social', time: '15:00' },
] as const;

export function FirstMeetup({ home: { regionId, quiet, stay } }: { home: Home }): ReactElement | null {
  const t = useStrings(strings);
  const region = useRegion(regionId);
  const soonest = addDays(localDay(useNow(), region?.timeZone ?? DEVICE_ZONE), DAYS_OF_NOTICE);
  if (!quiet) return null;
  const city = region?.name ?? '';
  const count = quiet.neighbourCount;
  const day = stay?.from ?? addDays(soonest, SATURDAY - weekdayOf(soonest));
  // A stay may hold no weekend.
  const ideas = IDEAS.filter(({ name }) => !stay || name !== 'walk');
  return (
    <Card picture={!stay && <Cover meetup={{ category: 'social' }} shape="banner" />}>
      <Column>
        <Text as="title" role="heading" aria-level={2}>
          {stay ? t('noneDuringStay') : t(quiet.hasMetBefore ? 'next' : 'first', { city })}
        </Text>
        <Text as="detail" tone="muted">
          {count > 0 && !stay ? t('neighbours', { count }) : t('start')}
        </Text>
      </Column>
      <ChipGroup>
        {ideas.map(({ name, category, time }) => (
          <Chip
            key={name}
            label={t(name)}
            onPress={() => push('CreateMeetup', { title: t(`${name}Title`), category, regionId, day, time })}
          />
        ))}
      </ChipGroup>
      <Row>
        <Button
          fill
          kind="outline"
          label={t('invite')}
          onPress={() => void shareLink(t('invitation', { city }), SERVER_URL)}
        />
        <Button fill needsServer label={t('host')} onPress={() => push('CreateMeetup', { day: stay?.from })} />
      </Row>
    </Card>
  );
}

export function NearbyMeetups({ home }: { home: Home }): ReactElement {
  const findRegion = useRegionFinder();
  const nearby = home.nearbyMeetups.filter(({ id }) => !home.myMeetups.some((own) => own.id === id));
  return (
    <Preview title={useStrings(strings)('nearby')} more={['Meetups', { regionId: nearby[0]?.regionId }]}>
      {nearby.map((meetup) => (
        <MeetupRow
          key={meetup.id}
          meetup={meetup}
          kicker={dotted(findRegion(meetup.regionId)?.name, `${meetup.distanceKm} km`)}
        />
      ))}
    </Preview>
  );
}

export function CountryQuestions({ home }: { home: Home }): ReactElement {
  const tQuestion = useStrings(questionStrings);
  const findRegion = useRegionFinder();
  const dates = useDates();
  const now = useNow();
  const country = findRegion(home.regionId)?.countryName ?? '';
  const shown = [...home.helpfulQuestions, ...home.peerQuestions, ...home.unansweredQuestions];
  return (
    <Preview title={useStrings(strings)('country', { country })} more={['QuestionList', { countryWide: 'true' }]}>
      {without(home.countryQuestions, shown).map(({ id, title, topic, regionId, answerCount, createdAt }) => (
        <HairlineRow
          key={id}
          kicker={dotted(tQuestion(topic), findRegion(regionId)?.name)}
          title={title}
          detail={dotted(tQuestion('answers', { count: answerCount }), dates.ago(createdAt, now))}
          onPress={() => push('QuestionPage', { id })}
        />
      ))}
    </Preview>
  );
}
