import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { searchFields } from '../../platform/database/search';
import { removeFromGroup, setNotice } from '../chat/groups';
import { takeStep } from './attendance';
import { callOff } from './hosting';
import { withMeetupLock } from './lock';
import { attendances, meetups } from './tables';

/** Frees the member's seats and cancels what they host. */
export async function withdrawMember(ctx: Context, userId: string): Promise<void> {
  const seats = await ctx.db
    .select({ id: attendances.id })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .where(and(eq(attendances.userId, userId), inArray(attendances.state, ['pending', 'approved', 'waitlisted'])))
    .orderBy(meetups.id)
    .for('no key update', { of: meetups });
  for (const { id } of seats) await takeStep(ctx, userId, id, 'leave');

  const hosted = await ctx.db
    .select({ id: meetups.id })
    .from(meetups)
    .where(eq(meetups.hostId, userId))
    .orderBy(meetups.id);
  for (const { id } of hosted) {
    await withMeetupLock(ctx, id, async (meetup) => {
      if (meetup.phase === 'active') await callOff(ctx, meetup);
      await removeFromGroup(ctx, meetup.chatId, userId);
    });
  }
}

/** A hosted meetup keeps only its title, for its attendees' history. */
export async function eraseMember(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(attendances).where(eq(attendances.userId, userId));
  const blank = {
    description: '',
    placeName: '',
    lat: 0,
    lng: 0,
    joinQuestion: null,
    photoUrls: [],
    ...searchFields(),
  };
  const hosted = await ctx.db
    .update(meetups)
    .set(blank)
    .where(eq(meetups.hostId, userId))
    .returning({ chatId: meetups.chatId });
  for (const { chatId } of hosted) await setNotice(ctx, chatId, null);
}

export async function exportMember(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const hosted = await ctx.db.select().from(meetups).where(eq(meetups.hostId, userId));
  return {
    hostedMeetups: hosted.map(({ searchText, searchPairs, ...meetup }) => meetup),
    attendances: await ctx.db.select().from(attendances).where(eq(attendances.userId, userId)),
  };
}
