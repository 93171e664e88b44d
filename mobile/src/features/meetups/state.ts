import type { MeetupCard, MeetupDetail } from '@hanin/contract/meetups';
import { SESSION_LIMITS, type Arrival } from '@hanin/contract/sessions';
import { MINUTE } from '@hanin/contract/time';

/** What a change to a meetup can make out of date. */
export const MEETUP_RESOURCES = ['meetups', 'sessions', 'attendances', 'rooms', 'home'] as const;

type Times = Pick<MeetupCard, 'startAt' | 'durationMin'>;

/** Neither ended nor cancelled. It may be paused. */
export function isRunning({ state }: Pick<MeetupCard, 'state'>): boolean {
  return state === 'open' || state === 'full';
}

/** The viewer is the host or a co-host. */
export function isOrganiser({ viewer }: MeetupDetail): boolean {
  return viewer.isHost || viewer.role === 'cohost';
}

export function endOf({ startAt, durationMin }: Times): number {
  return Date.parse(startAt) + durationMin * MINUTE;
}

export function hasStarted({ startAt }: Pick<Times, 'startAt'>, now: number): boolean {
  return Date.parse(startAt) <= now;
}

export function isUnderWay(times: Times, now: number): boolean {
  return hasStarted(times, now) && now < endOf(times);
}

/** Whether the session is near enough to say "I'm here" or "I'm late". */
export function isTimeFor(arrival: Arrival, times: Times, now: number): boolean {
  return hasStarted(times, now + SESSION_LIMITS.arrivalFrom[arrival]) && now < endOf(times);
}
