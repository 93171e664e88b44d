import { chatErrors, chatEvents, LOUNGE_CAPACITY } from '@hanin/contract/chat';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { lockRoom, seatOf } from './membership';
import { pastStays, roomMembers, rooms } from './tables';

interface Group {
  kind?: 'group' | 'lounge';
  title: string;
  regionId: string;
  meetupId?: string;
}

/** Returns the room's id. */
export async function createGroup(ctx: Context, { kind = 'group', ...group }: Group): Promise<string> {
  const now = ctx.clock.now();
  const values = { ...group, kind, lastMessageAt: now, createdAt: now };
  return only(await ctx.db.insert(rooms).values(values).returning({ id: rooms.id })).id;
}

async function changeGroup(
  ctx: Context,
  roomId: string,
  change: { title: string } | { notice: string | null; noticeAuthorId: string | null },
): Promise<void> {
  await ctx.db.update(rooms).set(change).where(eq(rooms.id, roomId));
  const members = await ctx.db
    .select({ id: roomMembers.userId })
    .from(roomMembers)
    .where(eq(roomMembers.roomId, roomId));
  ctx.live.refresh(
    members.map(({ id }) => id),
    ['rooms'],
  );
}

export function renameGroup(ctx: Context, roomId: string, title: string): Promise<void> {
  return changeGroup(ctx, roomId, { title });
}

/** Every member sees the notice, whenever they joined. */
export function setNotice(ctx: Context, roomId: string, text: string | null, authorId?: string): Promise<void> {
  return changeGroup(ctx, roomId, { notice: text || null, noticeAuthorId: authorId ?? null });
}

/** Call it once the member has left their rooms. */
export async function unpinNoticesBy(ctx: Context, userId: string): Promise<void> {
  const formerRooms = ctx.db.select({ id: pastStays.roomId }).from(pastStays).where(eq(pastStays.userId, userId));
  const pinned = await ctx.db
    .select({ id: rooms.id })
    .from(rooms)
    .where(and(inArray(rooms.id, formerRooms), eq(rooms.noticeAuthorId, userId)))
    .orderBy(rooms.id);
  for (const { id } of pinned) await setNotice(ctx, id, null);
}

/** Does nothing for someone who is in the room already. A full lounge refuses with `room_full`. */
export function addToGroup(ctx: Context, roomId: string, userId: string, { muted = false } = {}): Promise<void> {
  return ctx.transaction(async () => {
    const { kind, lastSeq } = await lockRoom(ctx, roomId);
    const others = and(eq(roomMembers.roomId, roomId), ne(roomMembers.userId, userId));
    if (kind === 'lounge' && (await ctx.db.$count(roomMembers, others)) >= LOUNGE_CAPACITY)
      throw new Refusal(chatErrors.room_full);
    await ctx.db
      .insert(roomMembers)
      .values({ roomId, userId, muted, joinedSeq: lastSeq, readSeq: lastSeq, joinedAt: ctx.clock.now() })
      .onConflictDoNothing();
    ctx.live.refresh([userId], ['rooms']);
  });
}

export function removeFromGroup(ctx: Context, roomId: string, userId: string): Promise<void> {
  return ctx.transaction(async () => {
    const { lastSeq } = await lockRoom(ctx, roomId);
    const [seat] = await ctx.db.delete(roomMembers).where(seatOf(roomId, userId)).returning();
    if (!seat) return;
    await ctx.db.insert(pastStays).values({ roomId, userId, joinedSeq: seat.joinedSeq, leftSeq: lastSeq });
    ctx.live.send([userId], chatEvents.closed, { roomId });
    ctx.live.refresh([userId], ['rooms']);
  });
}
