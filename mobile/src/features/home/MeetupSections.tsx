import type { Home } from '@hanin/contract/home';
import type { MeetupCard } from '@hanin/contract/meetups';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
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

/** A planner is still on their home city's clock, so their row gives that time too. */
function RowWithTimeAtHome({ meetup }: { meetup: MeetupCard }): ReactElement {
  const t = useStrings(homeStrings);
  const dates = useDates();
  const home = useRegion(useMe().homeRegionId);
  const local = home && wallClock(meetup.startAt, home.timeZone);
  if (!local || local === wallClock(meetup.startAt, meetup.timeZone)) return <MeetupRow meetup={meetup} />;
  return <MeetupRow meetup={meetup} note={t('cityTime', { city: home.name, time: dates.dayTime(local) })} />;
}

interface Props {
  title: string;
  meetups: MeetupCard[];
  home: Home;
  more?: Target;
}

function MeetupSection({ title, meetups, home, more = ['Meetups'] }: Props): ReactElement {
  const ShownRow = home.standing === 'planning' ? RowWithTimeAtHome : MeetupRow;
  return (
    <Preview title={title} more={more}>
      {meetups.map((meetup) => (
        <ShownRow key={meetup.id} meetup={meetup} />
      ))}
    </Preview>
  );
}

/** Leaves out the groups that Home already shows with this week's answer. */
function useWithoutThisWeek(meetups: MeetupCard[]): MeetupCard[] {
  const thisWeek = useSessionsToAnswer();
  return meetups.filter(({ id }) => !thisWeek.some(({ meetupId }) => meetupId === id));
}

export function MyMeetups({ home }: { home: Home }): ReactElement {
  const meetups = useWithoutThisWeek(home.myMeetups);
  return (
    <>
      <WeeklyAnswers />
      <MeetupSection home={home} title={useStrings(homeStrings)('myMeetups')} meetups={meetups} more={['MyMeetups']} />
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
  const meetups = useWithoutThisWeek(without(home.upcomingMeetups, home.myMeetups));
  return home.stay ? (
    <StayMeetups meetups={meetups} stay={home.stay} />
  ) : (
    <MeetupSection home={home} title={t('upcoming')} meetups={without(meetups, home.todayMeetups)} />
  );
}
