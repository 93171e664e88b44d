import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import { MEETUP_LIMITS, meetupErrors, type MeetupChanges, type NewMeetup } from '@hanin/contract/meetups';
import { DAY, wallClock, weekdayOf } from '@hanin/contract/time';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { prepared } from '../../platform/database/prepared';
import { searchFields } from '../../platform/database/search';
import { Refusal } from '../../platform/refusal';
import { addToGroup, createGroup, renameGroup } from '../chat/groups';
import { postSystemLine } from '../chat/posting';
import { attachPhotos } from '../media/photos';
import { regionOf } from '../regions/catalogue';
import { asHost } from './lock';
import { NEWS, tellGroup } from './notices';
import { catchUp, comingSessionOf, nextReminder, occurrenceFrom } from './schedule';
import { fillSeats } from './seats';
import { endOf, requireNotStarted } from './state';
import { meetups, sessions, type Meetup } from './tables';

type Timing = Pick<Meetup, 'startAt' | 'weekday' | 'localTime'>;

function timingOf(
  ctx: Context,
  meetup: Pick<Meetup, 'type' | 'regionId'>,
  startLocal: string,
  chosenWeekday?: number | null,
): Timing {
  const weekday = meetup.type === 'recurring' ? (chosenWeekday ?? weekdayOf(startLocal)) : null;
  const localTime = startLocal.slice(11);
  const startAt = occurrenceFrom(startLocal.slice(0, 10), { weekday, localTime, regionId: meetup.regionId });
  const now = ctx.clock.now();
  if (startAt <= now) throw new Refusal(meetupErrors.start_in_past, { field: 'startLocal' });
  if (startAt > later(now, MEETUP_LIMITS.daysAhead * DAY))
    throw new Refusal(meetupErrors.start_too_far, { field: 'startLocal' });
  return { startAt, weekday, localTime };
}

async function alreadyCreated(ctx: Context, hostId: string, id: string): Promise<boolean> {
  const [first] = await ctx.db.select({ hostId: meetups.hostId }).from(meetups).where(eq(meetups.id, id));
  if (first && first.hostId !== hostId) throw new Refusal(commonErrors.id_taken);
  return first !== undefined;
}

const insertQuery = prepared((db) => {
  const everyColumn = Object.fromEntries(
    Object.keys(getTableColumns(meetups)).map((name) => [name, sql`${sql.placeholder(name)}`]),
  );
  const created = db.$with('created').as(
    db
      .insert(meetups)
      .values(everyColumn as unknown as Meetup)
      .returning({ id: meetups.id }),
  );
  return db
    .with(created)
    .insert(sessions)
    .values({
      meetupId: sql`(select id from ${created})`,
      startAt: sql`${sql.placeholder('startAt')}`,
      remindAt: sql`${sql.placeholder('remindAt')}`,
    });
});

/** Returns the meetup's id. */
export async function createMeetup(ctx: Context, hostId: string, input: NewMeetup): Promise<string> {
  const { id = randomUUID(), title, regionId, photoUrls } = input;
  if (input.id && (await alreadyCreated(ctx, hostId, id))) return id;
  const createdAt = ctx.clock.now();
  const timing = timingOf(ctx, input, input.startLocal, input.weekday);
  try {
    await ctx.transaction(async () => {
      const chatId = await createGroup(ctx, { title, regionId, meetupId: id });
      const meetup: Meetup = {
        ...input,
        ...timing,
        ...searchFields(title, input.description),
        id,
        hostId,
        chatId,
        createdAt,
        endAt: endOf({ startAt: timing.startAt, durationMin: input.durationMin }),
        joinQuestion: input.joinQuestion || null,
        seatsTaken: 1,
        phase: 'active',
        hidden: false,
      };
      await insertQuery(ctx).execute({ ...meetup, remindAt: nextReminder(createdAt, timing.startAt) });
      if (photoUrls.length > 0) await attachPhotos(ctx, hostId, { kind: 'meetup', id }, photoUrls);
      await addToGroup(ctx, chatId, hostId);
      await postSystemLine(ctx, chatId, NEWS.opened, hostId);
      ctx.live.refresh([hostId], ['meetups', 'home']);
    });
  } catch (error) {
    // A retry that overlaps the first attempt loses at a unique key, and gets the first result.
    if (!violates(error, 'meetups_pkey') || !(await alreadyCreated(ctx, hostId, id))) throw error;
  }
  return id;
}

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
    const { startLocal, weekday, ...plain } = changes;
    if (plain.capacity !== undefined && plain.capacity < meetup.seatsTaken) {
      throw new Refusal(meetupErrors.capacity_below_attendees, {
        field: 'capacity',
        slots: { count: meetup.seatsTaken },
      });
    }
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
