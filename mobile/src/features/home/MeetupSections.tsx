import type { Home } from '@hanin/contract/home';
import type { MeetupCard } from '@hanin/contract/meetups';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { MeetupRow } from '@/features/meetups/MeetupRow';
import { useSessionsToAnswer } from '@/features/meetups/sessions';
import { WeeklyAnswers } from '@/features/meetups/WeeklyAnswers';
import { useMe } from '@/features/members/me';
import { useRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import type { Target } from '@/navigation/types';
import { Preview, without } from './Preview';
import { StayMeetups } from './StayMeetups';
import { homeStrings } from './strings';

/** For a planner, who is still on their home city's clock. */
function TimeAtHome({ meetup }: { meetup: MeetupCard }): ReactElement | null {
  const t = useStrings(homeStrings);
  const dates = useDates();
  const home = useRegion(useMe().homeRegionId);
  const local = home && wallClock(meetup.startAt, home.timeZone);
  if (!local || local === wallClock(meetup.startAt, meetup.timeZone)) return null;
  return (
    <Text as="caption" tone="muted" style={{ textAlign: 'right' }}>
      {t('cityTime', { city: home.name, time: dates.dayTime(local) })}
    </Text>
  );
}

interface Props {
  title: string;
  meetups: MeetupCard[];
  home: Home;
  more?: Target;
}

function MeetupSection({ title, meetups, home, more = ['Meetups'] }: Props): ReactElement {
  return (
    <Preview title={title} more={more}>
      {meetups.map((meetup) => (
        <Column key={meetup.id} gap="xs">
          <MeetupRow meetup={meetup} />
          {home.standing === 'planning' && <TimeAtHome meetup={meetup} />}
        </Column>
      ))}
    </Preview>
  );
}

export function MyMeetups({ home }: { home: Home }): ReactElement {
  const thisWeek = useSessionsToAnswer();
  return (
    <>
      <WeeklyAnswers />
      <MeetupSection
        home={home}
        title={useStrings(homeStrings)('myMeetups')}
        meetups={home.myMeetups.filter(({ id }) => !thisWeek.some(({ meetupId }) => meetupId === id))}
        more={['MyMeetups']}
      />
    </>
  );
}

export function TodayMeetups({ home }: { home: Home }): ReactElement {
  const shown = home.duringTrip ? [...home.myMeetups, ...home.upcomingMeetups] : home.myMeetups;
  return (
    <MeetupSection home={home} title={useStrings(homeStrings)('today')} meetups={without(home.todayMeetups, shown)} />
  );
}

export function UpcomingMeetups({ home }: { home: Home }): ReactElement {
  const t = useStrings(homeStrings);
  const meetups = without(home.upcomingMeetups, home.myMeetups);
  return home.stay ? (
    <StayMeetups meetups={meetups} stay={home.stay} />
  ) : (
    <MeetupSection home={home} title={t('upcoming')} meetups={without(meetups, home.todayMeetups)} />
  );
}
