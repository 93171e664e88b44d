import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import type { Localized } from '@hanin/contract/language';
import { MEETUP_LIMITS, meetupErrors, type MeetupChanges, type NewMeetup } from '@hanin/contract/meetups';
import { DAY, wallClock } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { Refusal } from '../../platform/refusal';
import { addToGroup, createGroup, renameGroup } from '../chat/groups';
import { postSystemLine } from '../chat/posting';
import { regionOf } from '../regions/catalogue';
import { momentOf } from '../regions/wall-clock';
import { announceMeetupChange } from './seats';
import { requireHost, requireRunning, withMeetupLock } from './state';
import { meetups, sessions } from './tables';

const OPENED: Localized = { ko: '{name} 님이 모임을 열었어요', en: '{name} started the meetup' };

function upcomingStart(ctx: Context, startLocal: string, timeZone: string): Date {
  const now = ctx.clock.now();
  const startAt = momentOf(startLocal, timeZone);
  if (startAt <= now) throw new Refusal(meetupErrors.start_in_past, { field: 'startLocal' });
  if (startAt > later(now, MEETUP_LIMITS.daysAhead * DAY))
    throw new Refusal(meetupErrors.start_too_far, { field: 'startLocal' });
  return startAt;
}

async function alreadyCreated(ctx: Context, hostId: string, id: string): Promise<boolean> {
  const [first] = await ctx.db.select({ hostId: meetups.hostId }).from(meetups).where(eq(meetups.id, id));
  if (first && first.hostId !== hostId) throw new Refusal(commonErrors.id_taken);
  return first !== undefined;
}

/** Returns the meetup's id. */
export async function createMeetup(ctx: Context, hostId: string, input: NewMeetup): Promise<string> {
  const { id = randomUUID(), title, regionId } = input;
  if (input.id && (await alreadyCreated(ctx, hostId, id))) return id;
  const startAt = upcomingStart(ctx, input.startLocal, regionOf(regionId).timeZone);
  try {
    await ctx.transaction(async () => {
      const chatId = await createGroup(ctx, { title, regionId, meetupId: id });
      await ctx.db.insert(meetups).values({ ...input, id, hostId, chatId, startAt, createdAt: ctx.clock.now() });
      await ctx.db.insert(sessions).values({ meetupId: id, startAt });
      await addToGroup(ctx, chatId, hostId);
      await postSystemLine(ctx, chatId, OPENED, hostId);
    });
  } catch (error) {
    // A retry that overlaps the first attempt loses at the primary key, and gets the first result.
    if (!violates(error, 'meetups_pkey') || !(await alreadyCreated(ctx, hostId, id))) throw error;
  }
  return id;
}

export function updateMeetup(
  ctx: Context,
  viewerId: string,
  id: string,
  { startLocal, ...changes }: MeetupChanges,
): Promise<void> {
  return withMeetupLock(ctx, id, async (meetup) => {
    requireHost(viewerId, meetup);
    requireRunning(ctx, meetup);
    if (changes.capacity !== undefined && changes.capacity < meetup.seatsTaken) {
      throw new Refusal(meetupErrors.capacity_below_attendees, {
        field: 'capacity',
        slots: { count: meetup.seatsTaken },
      });
    }
    const { timeZone } = regionOf(meetup.regionId);
    const moved = startLocal !== undefined && startLocal !== wallClock(meetup.startAt, timeZone);
    const startAt = moved ? upcomingStart(ctx, startLocal, timeZone) : meetup.startAt;

    await ctx.db
      .update(meetups)
      .set({ ...changes, startAt })
      .where(eq(meetups.id, id));
    if (moved) await ctx.db.update(sessions).set({ startAt }).where(eq(sessions.meetupId, id));
    if (changes.title) await renameGroup(ctx, meetup.chatId, changes.title);
    await announceMeetupChange(ctx, meetup);
  });
}
