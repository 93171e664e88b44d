import { meetupErrors, type MeetupState } from '@hanin/contract/meetups';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import type { Meetup } from './tables';

type Facts = Pick<Meetup, 'phase' | 'startAt' | 'durationMin' | 'seatsTaken' | 'capacity'>;

export function endOf({ startAt, durationMin }: Pick<Meetup, 'startAt' | 'durationMin'>): Date {
  return new Date(startAt.getTime() + durationMin * 60_000);
}

export function stateAt(now: Date, meetup: Facts): MeetupState {
  if (meetup.phase !== 'active') return meetup.phase;
  if (endOf(meetup) <= now) return 'ended';
  return meetup.seatsTaken < meetup.capacity ? 'open' : 'full';
}

export function requireRunning(meetup: Meetup): void {
  if (meetup.phase !== 'active') throw new Refusal(meetupErrors.meetup_closed);
}

/** Once a session is under way, moving or cancelling it would take away its attendees' ratings. */
export function requireNotStarted(ctx: Context, meetup: Meetup): void {
  if (meetup.startAt <= ctx.clock.now()) throw new Refusal(meetupErrors.session_started);
}

export function requireHost(viewerId: string, meetup: Meetup): void {
  if (meetup.hostId !== viewerId) throw new Refusal(meetupErrors.host_only);
}

/** When its host deletes their account, a meetup keeps only its title, for its attendees' history. */
export const BLANK_MEETUP = {
  description: '',
  placeName: '',
  lat: 0,
  lng: 0,
  joinQuestion: null,
  photoUrls: [],
} satisfies Partial<Meetup>;
