import { meetupErrors, type MeetupChanges } from '@hanin/contract/meetups';
import { wallClock } from '@hanin/contract/time';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { searchFields } from '../../platform/database/search';
import { Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { renameGroup } from '../chat/groups';
import { attachPhotos } from '../media/photos';
import { regionOf } from '../regions/catalogue';
import { asHost } from './lock';
import { NEWS, tellGroup } from './notifications';
import { catchUp, comingSessionOf, nextReminder, timingOf, type Timing } from './schedule';
import { fillSeats } from './seats';
import { endOf, requireNotStarted } from './state';
import { meetups, sessions, type Meetup } from './tables';

/** The new timing, or nothing if the changes leave the schedule as it is. */
function retiming(ctx: Context, meetup: Meetup, { startLocal, weekday }: MeetupChanges): Timing | undefined {
  const current = wallClock(meetup.startAt, regionOf(meetup.regionId).timeZone);
  const newWeekday = meetup.weekday !== null && weekday != null && weekday !== meetup.weekday;
  if ((startLocal ?? current) === current && !newWeekday) return undefined;
  requireNotStarted(ctx, meetup);
  return timingOf(ctx, meetup, startLocal ?? `${current.slice(0, 10)}T${meetup.localTime}`, weekday);
}

export function updateMeetup(ctx: Context, viewerId: string, id: string, changes: MeetupChanges): Promise<void> {
  return asHost(ctx, viewerId, id, async (meetup) => {
    const version = nextVersion(meetup, changes);
    const { startLocal, weekday, ...plain } = changes;
    if (plain.capacity !== undefined && plain.capacity < meetup.seatsTaken) {
      throw new Refusal(meetupErrors.capacity_below_attendees, {
        field: 'capacity',
        slots: { count: meetup.seatsTaken },
      });
    }
    // Ending a session early would let its host choose who attended it.
    if (plain.durationMin !== undefined && plain.durationMin < meetup.durationMin) requireNotStarted(ctx, meetup);
    const timing = retiming(ctx, meetup, changes);
    const differs = (...fields: (keyof typeof plain)[]): boolean =>
      fields.some((field) => plain[field] !== undefined && plain[field] !== meetup[field]);
    const [isMoved, isRelocated, isRenamed] = [
      timing || differs('durationMin'),
      differs('placeName', 'lat', 'lng'),
      differs('title'),
    ];

    Object.assign(meetup, plain, timing);
    Object.assign(meetup, searchFields(meetup.title, meetup.description), {
      version,
      writerId: null,
      endAt: endOf(meetup),
      joinQuestion: meetup.joinQuestion || null,
    });
    await ctx.db.update(meetups).set(meetup).where(eq(meetups.id, id));
    if (timing) {
      const { startAt } = timing;
      // Moving back onto a cancelled date brings that date back.
      await ctx.db
        .delete(sessions)
        .where(and(eq(sessions.meetupId, id), eq(sessions.startAt, startAt), eq(sessions.state, 'cancelled')));
      await ctx.db
        .update(sessions)
        .set({ startAt, remindAt: nextReminder(ctx.clock.now(), startAt) })
        .where(comingSessionOf(meetup));
    }
    if (plain.photoUrls) await attachPhotos(ctx, viewerId, { kind: 'meetup', id }, plain.photoUrls);
    if (isRenamed) await renameGroup(ctx, meetup.chatId, meetup.title);
    if (isMoved) await tellGroup(ctx, meetup, NEWS.moved);
    if (isRelocated) await tellGroup(ctx, meetup, NEWS.relocated);
    await catchUp(ctx, meetup);
    await fillSeats(ctx, meetup);
  });
}
