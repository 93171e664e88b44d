import { eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { searchFields } from '../../platform/database/search';
import { removeFromGroup, setNotice, unpinNoticesBy } from '../chat/groups';
import { photos } from '../media/tables';
import { isBanned } from '../members/account-state';
import { callOff } from './hosting';
import { leaveAll } from './lapses';
import { withMeetupLock } from './lock';
import { attendances, meetups, OPEN_STATES } from './tables';

/** Frees the member's seats and cancels what they host. */
export async function withdrawMember(ctx: Context, userId: string): Promise<void> {
  await leaveAll(ctx, userId, inArray(attendances.state, OPEN_STATES));

  const hosted = await ctx.db
    .select({ id: meetups.id })
    .from(meetups)
    .where(eq(meetups.hostId, userId))
    .orderBy(meetups.id);
  for (const { id } of hosted) {
    await withMeetupLock(ctx, id, async (meetup) => {
      if (meetup.phase === 'active') await callOff(ctx, meetup);
      await setNotice(ctx, meetup.chatId, null);
      await removeFromGroup(ctx, meetup.chatId, userId);
    });
  }
  // Those in meetups that the member handed over.
  await unpinNoticesBy(ctx, userId);
}

/** A hosted meetup keeps only its title, for its attendees' history. */
export async function eraseMember(ctx: Context, userId: string): Promise<void> {
  // A meetup that the member handed over may still show their photos.
  const attended = ctx.db.select({ id: attendances.meetupId }).from(attendances).where(eq(attendances.userId, userId));
  const othersPhotos = sql`array(select url from unnest(${meetups.photoUrls}) as url where not exists (
    select from ${photos} where ${photos.ownerId} = ${userId} and strpos(url, ${photos.id}::text) > 0))`;
  await ctx.db.update(meetups).set({ photoUrls: othersPhotos }).where(inArray(meetups.id, attended));
  await ctx.db.delete(attendances).where(eq(attendances.userId, userId));
  const blank = {
    // What the ban hid stays hidden.
    ...((await isBanned(ctx, userId)) && { hidden: true }),
    description: '',
    placeName: '',
    lat: 0,
    lng: 0,
    joinQuestion: null,
    photoUrls: [],
    ...searchFields(),
  };
  await ctx.db.update(meetups).set(blank).where(eq(meetups.hostId, userId));
}

export async function exportMember(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const hosted = await ctx.db.select().from(meetups).where(eq(meetups.hostId, userId));
  return {
    hostedMeetups: hosted.map(({ searchText, searchPairs, ...meetup }) => meetup),
    attendances: await ctx.db.select().from(attendances).where(eq(attendances.userId, userId)),
  };
}
