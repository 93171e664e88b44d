import { chatEvents } from '@hanin/contract/chat';
import { and, eq, inArray, isNotNull, isNull, ne, not, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { releasePhotos } from '../media/photos';
import { readSettings } from './direct';
import { removeFromGroup } from './groups';
import { WIPED } from './retraction';
import { chatSettings, messages, pastStays, roomMembers, rooms } from './tables';

const writtenBy = (userId: string): ReturnType<typeof and> =>
  and(eq(messages.senderId, userId), isNull(messages.system));

/** A ban or a closure changes all of a member's messages at once, also on screens that are showing them. */
export async function outdateRoomsOf(ctx: Context, userId: string): Promise<void> {
  const written = ctx.db.select({ id: messages.roomId }).from(messages).where(writtenBy(userId));
  const readers = await ctx.db
    .select({ roomId: roomMembers.roomId, userIds: sql<string[]>`array_agg(${roomMembers.userId}::text)` })
    .from(roomMembers)
    .where(and(inArray(roomMembers.roomId, written), ne(roomMembers.userId, userId), not(roomMembers.tucked)))
    .groupBy(roomMembers.roomId);
  for (const { roomId, userIds } of readers) ctx.live.send(userIds, chatEvents.outdated, { roomId });
  ctx.live.refresh([...new Set(readers.flatMap(({ userIds }) => userIds))], ['rooms']);
}

/** Messages stay for those who got them, from a "deleted user", unless the member asked to erase them. */
export async function eraseChats(ctx: Context, userId: string, { eraseText }: { eraseText: boolean }): Promise<void> {
  const seats = await ctx.db
    .select()
    .from(roomMembers)
    .where(eq(roomMembers.userId, userId))
    .orderBy(roomMembers.roomId);
  for (const { roomId } of seats) await removeFromGroup(ctx, roomId, userId);
  await ctx.db.delete(pastStays).where(eq(pastStays.userId, userId));
  await ctx.db.delete(chatSettings).where(eq(chatSettings.userId, userId));

  // Photos go in either case, as they can show who the member was.
  const withPhoto = and(writtenBy(userId), isNotNull(messages.photoUrl));
  for (const { id } of await ctx.db
    .update(messages)
    .set({ photoUrl: null })
    .where(withPhoto)
    .returning({ id: messages.id }))
    await releasePhotos(ctx, { kind: 'message', id });
  await ctx.db
    .update(messages)
    .set(WIPED)
    .where(and(writtenBy(userId), eraseText ? undefined : isNull(messages.text)));
  // Apps that hold these messages replace them at their next catch-up, and so drop the nickname.
  await ctx.db
    .update(messages)
    .set({ changedAtSeq: sql`(select ${rooms.lastSeq} from ${rooms} where ${rooms.id} = ${messages.roomId})` })
    .where(eq(messages.senderId, userId));
  ctx.live.refresh(
    seats.flatMap(({ peerId }) => peerId ?? []),
    ['rooms'],
  );
}

/** What the member wrote. What others wrote to them is those members' data. */
export async function exportChats(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  return {
    chatSettings: await readSettings(ctx, userId),
    rooms: await ctx.db
      .select({
        id: rooms.id,
        kind: rooms.kind,
        title: rooms.title,
        muted: roomMembers.muted,
        joinedAt: roomMembers.joinedAt,
      })
      .from(roomMembers)
      .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
      .where(and(eq(roomMembers.userId, userId), or(not(roomMembers.tucked), ne(rooms.kind, 'direct')))),
    messages: await ctx.db
      .select({
        roomId: messages.roomId,
        text: messages.text,
        photoUrl: messages.photoUrl,
        createdAt: messages.createdAt,
      })
      .from(messages)
      .where(writtenBy(userId))
      .orderBy(messages.createdAt, messages.seq),
  };
}
