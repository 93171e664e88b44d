import { sessionRoutes, type Session } from '@hanin/contract/sessions';
import { addDays, wallClock } from '@hanin/contract/time';
import { api } from '@/services/api';
import { addToCalendar } from '@/services/calendar';
import { linkTo } from './link';

function repeats(earlier: Session, later: Session): boolean {
  const [day = '', time] = wallClock(earlier.startAt, earlier.timeZone).split('T');
  return (
    wallClock(later.startAt, later.timeZone) === `${addDays(day, 7)}T${time}` &&
    later.durationMin === earlier.durationMin &&
    later.place?.name === earlier.place?.name
  );
}

/** Groups sessions into runs of weeks that follow one another at one time and place. */
export function weeklyRuns(sessions: Session[]): { first: Session; weeks: number }[] {
  const runs: ReturnType<typeof weeklyRuns> = [];
  for (const [index, session] of sessions.entries()) {
    const [run, previous] = [runs.at(-1), sessions[index - 1]];
    if (run && previous && repeats(previous, session)) run.weeks += 1;
    else runs.push({ first: session, weeks: 1 });
  }
  return runs;
}

/** Adds the weeks that the member is going to. The system's sheet takes one event at a time, so it opens for each run. */
export async function addSessionsToCalendar(meetupId: string): Promise<void> {
  const { items } = await api(sessionRoutes.ofMeetup, { params: { id: meetupId } });
  for (const { first, weeks } of weeklyRuns(items.filter(({ viewer }) => viewer.going))) {
    const isSaved = await addToCalendar({
      ...first,
      weeks,
      location: first.place?.name,
      url: linkTo({ id: meetupId }),
    });
    if (!isSaved) return;
  }
}
