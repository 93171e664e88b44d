import { and, eq, inArray, sql, getTableColumns } from 'drizzle-orm';
import type { ErasureChoices } from '../../platform/content';
import type { Context } from '../../platform/context';
import { forEachBatch, forEachRow, ITEMS_PER_BATCH } from '../../platform/database/batches';
import { searchFields } from '../../platform/database/search';
import { readInBatches } from '../../platform/database/read-in-batches';
import { removeFromGroup, setNotice, unpinNoticesBy } from '../chat/groups';
import { photos } from '../media/tables';
import { isGone } from '../members/visibility';
import { callOff } from './hosting';
import { leaveAll } from './lapses';
import { lockedInOrder, withMeetupLock } from './lock';
import { BLANK_MEETUP } from './state';
import { attendances, meetups, OPEN_STATES } from './tables';

/** Frees the member's seats and cancels what they host. It stops if their ban is lifted meanwhile. */
export async function withdrawMember(ctx: Context, userId: string): Promise<void> {
  // Seats come first. A meetup that is being handed to the member is then among those that they host.
  await leaveAll(ctx, userId, and(inArray(attendances.state, OPEN_STATES), isGone(userId)));
  await forEachRow(ctx, { key: meetups.id, where: and(eq(meetups.hostId, userId), isGone(userId)) }, (id) =>
    withMeetupLock(ctx, id, async (meetup) => {
      if (meetup.phase === 'active') await callOff(ctx, meetup);
      await setNotice(ctx, meetup.chatId, null);
      await removeFromGroup(ctx, meetup.chatId, userId);
    }),
  );
  // These are the notices in meetups that the member handed over.
  await unpinNoticesBy(ctx, userId);
}

export async function eraseMember(ctx: Context, userId: string, { wasBanned }: ErasureChoices): Promise<void> {
  // A meetup that the member handed over may still show their photos.
  const othersPhotos = sql`array(select url from unnest(${meetups.photoUrls}) as url where not exists (
    select from ${photos} where ${photos.ownerId} = ${userId} and strpos(url, ${photos.id}::text) > 0))`;
  const attended = eq(attendances.userId, userId);
  await forEachBatch(ctx, { key: attendances.meetupId, where: attended, size: ITEMS_PER_BATCH }, async (ids) => {
    await ctx.db
      .update(meetups)
      .set({ photoUrls: othersPhotos })
      .where(inArray(meetups.id, lockedInOrder(ctx, ids)));
    await ctx.db.delete(attendances).where(and(attended, inArray(attendances.meetupId, ids)));
  });

  // What a ban hid stays hidden.
  const blank = { ...BLANK_MEETUP, ...searchFields(), ...(wasBanned && { hidden: true }) };
  await forEachBatch(ctx, { key: meetups.id, where: eq(meetups.hostId, userId), size: ITEMS_PER_BATCH }, (ids) =>
    ctx.db
      .update(meetups)
      .set(blank)
      .where(inArray(meetups.id, lockedInOrder(ctx, ids))),
  );
}

export async function exportMember(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const { searchText, searchPairs, ...meetupColumns } = getTableColumns(meetups);
  return {
    hostedMeetups: readInBatches(ctx, {
      select: meetupColumns,
      from: meetups,
      where: eq(meetups.hostId, userId),
      orderBy: [meetups.id],
    }),
    attendances: readInBatches(ctx, {
      select: getTableColumns(attendances),
      from: attendances,
      where: eq(attendances.userId, userId),
      orderBy: [attendances.id],
    }),
  };
}
