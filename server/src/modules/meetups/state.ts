import { meetupErrors, type MeetupState } from '@hanin/contract/meetups';
import { MINUTE } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { found, Refusal } from '../../platform/refusal';
import { meetups, type Meetup } from './tables';

type Facts = Pick<Meetup, 'phase' | 'startAt' | 'durationMin' | 'seatsTaken' | 'capacity'>;

export function stateAt(now: Date, meetup: Facts): MeetupState {
  if (meetup.phase !== 'active') return meetup.phase;
  if (later(meetup.startAt, meetup.durationMin * MINUTE) <= now) return 'ended';
  return meetup.seatsTaken < meetup.capacity ? 'open' : 'full';
}

export function requireRunning(ctx: Context, meetup: Facts): void {
  const state = stateAt(ctx.clock.now(), meetup);
  if (state === 'cancelled' || state === 'ended') throw new Refusal(meetupErrors.meetup_closed);
}

export function requireHost(viewerId: string, meetup: Meetup): void {
  if (meetup.hostId !== viewerId) throw new Refusal(meetupErrors.host_only);
}

/** Every change to a meetup or its attendances runs under this lock, taken before the room's. */
export function withMeetupLock<Result>(
  ctx: Context,
  id: string,
  work: (meetup: Meetup) => Promise<Result>,
): Promise<Result> {
  return ctx.transaction(async () => {
    const [meetup] = await ctx.db.select().from(meetups).where(eq(meetups.id, id)).for('no key update');
    return work(found(meetup));
  });
}
