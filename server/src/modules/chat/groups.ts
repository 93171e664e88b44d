import { loungeCountEvent } from '@hanin/contract/audiences';
import { chatErrors, chatEvents, LOUNGE_CAPACITY } from '@hanin/contract/chat';
import type { Localized } from '@hanin/contract/language';
import { and, eq, inArray, ne, sql, type Placeholder } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context';
import { forEachRow } from '../../platform/database/batches';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { orRefuse, Refusal } from '../../platform/refusal';
import { appendSystemLine } from './append';
import { lockRoom, membershipOf, NEXT_REVISION, ROOM } from './membership';
import { pastStays, roomMembers, rooms } from './tables';

interface Group {
  kind?: 'group' | 'lounge';
  title: string;
  regionId: string;
}

const { placeholder } = sql;

interface GroupValues extends Pick<Group, 'kind'> {
  id?: Placeholder;
  meetupId?: Placeholder;
  title: string | Placeholder;
  regionId: string | Placeholder;
  createdAt: Date | Placeholder;
}

/** The row of a new group or lounge. Its values may be placeholders. */
export function groupRow(group: GroupValues): PgInsertValue<typeof rooms> {
  return { kind: 'group', ...group, lastMessageAt: group.createdAt };
}

/** Returns the room's id. */
export async function createGroup(ctx: Context, group: Group): Promise<string> {
  const row = groupRow({ ...group, createdAt: ctx.clock.now() });
  return singleRow(await ctx.db.insert(rooms).values(row).returning({ id: rooms.id })).id;
}

async function memberIdsOf(ctx: Context, roomId: string): Promise<string[]> {
  const members = await ctx.db
    .select({ id: roomMembers.userId })
    .from(roomMembers)
    .where(eq(roomMembers.roomId, roomId));
  return members.map(({ id }) => id);
}

async function changeGroup(ctx: Context, roomId: string, change: Partial<typeof rooms.$inferInsert>): Promise<void> {
  await ctx.db.update(rooms).set(change).where(eq(rooms.id, roomId));
  ctx.live.refresh(await memberIdsOf(ctx, roomId), ['rooms']);
}

export function renameGroup(ctx: Context, roomId: string, title: string): Promise<void> {
  return changeGroup(ctx, roomId, { title });
}

/** Every member sees the notice, whenever they joined. */
export function setNotice(
  ctx: Context,
  roomId: string,
  text: string | null,
  authorId?: string,
  seq?: number,
): Promise<void> {
  return changeGroup(ctx, roomId, { notice: text || null, noticeAuthorId: authorId ?? null, noticeSeq: seq ?? null });
}

/** Call it once the member has left their rooms. */
export function unpinNoticesBy(ctx: Context, userId: string): Promise<void> {
  const formerRooms = ctx.db.select({ id: pastStays.roomId }).from(pastStays).where(eq(pastStays.userId, userId));
  const pinned = and(inArray(rooms.id, formerRooms), eq(rooms.noticeAuthorId, userId));
  return forEachRow(ctx, { key: rooms.id, where: pinned }, (id) => setNotice(ctx, id, null));
}

/** Locks the room as `lockRoom` does, and adds the member. */
const enterQuery = prepared((db) => {
  const locked = db
    .$with('locked')
    .as(
      db
        .update(rooms)
        .set(NEXT_REVISION)
        .where(eq(rooms.id, ROOM))
        .returning({ kind: rooms.kind, lastSeq: rooms.lastSeq }),
    );
  const entered = db.$with('entered', {}).as(sql`
    insert into ${roomMembers} (room_id, user_id, muted, joined_seq, read_seq, joined_at)
    select ${ROOM}::uuid, ${placeholder('userId')}::uuid, ${placeholder('muted')}::boolean,
      coalesce(${placeholder('historyAfterSeq')}::int, last_seq), last_seq, ${placeholder('now')}::timestamptz
    from locked on conflict do nothing`);
  return db.with(locked, entered).select().from(locked);
});

interface Entry {
  muted?: boolean;
  /** A system line that tells the room of the newcomer. */
  line?: Localized;
  /** Opens the messages after this seq to the newcomer, who otherwise reads nothing from before they came. */
  historyAfterSeq?: number;
}

/** A lounge has no line for each coming and going, so its members are sent the new count. */
async function announceLoungeCount(ctx: Context, roomId: string): Promise<void> {
  const userIds = await memberIdsOf(ctx, roomId);
  ctx.live.send(userIds, loungeCountEvent, { roomId, memberCount: userIds.length });
}

/** The one way into a group or lounge. A member who is in it already stays as they are. A full lounge refuses. */
export function addToGroup(
  ctx: Context,
  roomId: string,
  userId: string,
  { muted = false, line, historyAfterSeq }: Entry = {},
): Promise<void> {
  return ctx.transaction(async () => {
    const [room] = await enterQuery(ctx).execute({ roomId, userId, muted, historyAfterSeq, now: ctx.clock.now() });
    const { kind, lastSeq } = orRefuse(room, chatErrors.not_in_room);
    const others = and(eq(roomMembers.roomId, roomId), ne(roomMembers.userId, userId));
    if (kind === 'lounge' && (await ctx.db.$count(roomMembers, others)) >= LOUNGE_CAPACITY)
      throw new Refusal(chatErrors.room_full);
    // A room's first line says who opened it, and is not one of the joins that the app folds.
    if (line) await appendSystemLine(ctx, roomId, line, userId, lastSeq > 0 ? 'joined' : undefined);
    ctx.live.refresh([userId], ['rooms']);
    if (kind === 'lounge') await announceLoungeCount(ctx, roomId);
  });
}

/** `line` is a system line that tells those who stay. */
export function removeFromGroup(ctx: Context, roomId: string, userId: string, line?: Localized): Promise<void> {
  return ctx.transaction(async () => {
    const { kind, lastSeq } = await lockRoom(ctx, roomId);
    const [membership] = await ctx.db.delete(roomMembers).where(membershipOf(roomId, userId)).returning();
    if (!membership) return;
    await ctx.db.insert(pastStays).values({ roomId, userId, joinedSeq: membership.joinedSeq, leftSeq: lastSeq });
    if (line) await appendSystemLine(ctx, roomId, line, userId, 'left');
    ctx.live.send([userId], chatEvents.closed, { roomId });
    ctx.live.refresh([userId], ['rooms']);
    if (kind === 'lounge') await announceLoungeCount(ctx, roomId);
  });
}
