import { audienceErrors, LOUNGE_RULES, type Lounge } from '@hanin/contract/audiences';
import { LOUNGE_CAPACITY } from '@hanin/contract/chat';
import { and, desc, eq, gt, inArray, lte, ne, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { forEachRow } from '../../platform/database/batches';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { addToGroup, createGroup, removeFromGroup } from '../chat/groups';
import { lockRoom } from '../chat/membership';
import { messages, roomMembers, rooms } from '../chat/tables';
import { lockPlans, type Plans } from '../members/plans';
import { VIEWER } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { accessTo, endingOf, endStay, latestVisitors } from './lounge-stays';
import { lounges, loungeStays } from './tables';

const loungeQuery = prepared((db) =>
  db
    .select({
      memberCount: sql<number>`count(*)::int`,
      roomId: sql<string | null>`min(${lounges.roomId}::text) filter (where ${roomMembers.userId} = ${VIEWER})`,
      lastMessageAt: sql`max(${rooms.lastMessageAt}) filter (where ${rooms.lastSeq} > 0)`.mapWith(rooms.lastMessageAt),
    })
    .from(lounges)
    .innerJoin(rooms, eq(rooms.id, lounges.roomId))
    .innerJoin(roomMembers, eq(roomMembers.roomId, lounges.roomId))
    .where(eq(lounges.regionId, sql.placeholder('regionId'))),
);

/** Null if the lounge is not for this member. */
export async function readLounge(
  ctx: Context,
  viewerId: string,
  plans: Plans,
  regionId: string,
): Promise<z.input<typeof Lounge> | null> {
  const access = accessTo(ctx.clock.now(), plans, regionId);
  if (access.state === 'closed') return null;
  const lounge = singleRow(await loungeQuery(ctx).execute({ viewerId, regionId }));
  return { ...lounge, opensOn: access.state === 'notYet' ? access.opensOn : null };
}

async function lockLounge(ctx: Context, regionId: string): Promise<{ roomId: string; privateThroughSeq: number }> {
  // The empty update locks the row, so that two first travellers make one room.
  const lounge = singleRow(
    await ctx.db
      .insert(lounges)
      .values({ regionId })
      .onConflictDoUpdate({ target: lounges.regionId, set: { regionId } })
      .returning(),
  );
  if (lounge.roomId) return { ...lounge, roomId: lounge.roomId };
  const roomId = await createGroup(ctx, {
    kind: 'lounge',
    regionId,
    title: `${regionOf(regionId).cityKo} 여행자 라운지`,
  });
  await ctx.db.update(lounges).set({ roomId }).where(eq(lounges.regionId, regionId));
  return { ...lounge, roomId };
}

/** If the lounge is full, whoever has been away from it longest makes way for the newcomer. */
async function makeRoomFor(ctx: Context, newcomerId: string, roomId: string, regionId: string): Promise<void> {
  const isOther = and(eq(roomMembers.roomId, roomId), ne(roomMembers.userId, newcomerId));
  if ((await ctx.db.$count(roomMembers, isOther)) < LOUNGE_CAPACITY) return;
  const longestAway = await ctx.db
    .select({ userId: roomMembers.userId })
    .from(roomMembers)
    .leftJoin(loungeStays, and(eq(loungeStays.userId, roomMembers.userId), eq(loungeStays.roomId, roomId)))
    .where(isOther)
    .orderBy(
      sql`${roomMembers.userId} = any(${sql.param(latestVisitors(ctx, roomId))}::uuid[])`,
      sql`coalesce(${loungeStays.seenAt}, ${roomMembers.joinedAt})`,
    )
    .limit(1);
  await endStay(ctx, { ...singleRow(longestAway), roomId, regionId }, 'full');
}

/** The seq of the last message that is too old for a newcomer, or `floor` if that is later. */
async function lastOldSeq(ctx: Context, roomId: string, floor: number): Promise<number> {
  const isOld = lte(messages.createdAt, later(ctx.clock.now(), -LOUNGE_RULES.history));
  const [last] = await ctx.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(eq(messages.roomId, roomId), gt(messages.seq, floor), isOld))
    .orderBy(desc(messages.seq))
    .limit(1);
  return last?.seq ?? floor;
}

/** Returns the room's id. */
export async function enterLounge(ctx: Context, userId: string, regionId: string): Promise<string> {
  const now = ctx.clock.now();
  const access = accessTo(now, await lockPlans(ctx, userId), regionId);
  if (access.state === 'closed') throw new Refusal(audienceErrors.travellers_only);
  if (access.state === 'notYet') throw new Refusal(audienceErrors.lounge_not_open, { slots: { day: access.opensOn } });

  const { roomId, privateThroughSeq } = await lockLounge(ctx, regionId);
  const { lastSeq } = await lockRoom(ctx, roomId);
  await makeRoomFor(ctx, userId, roomId, regionId);
  const floor = Math.max(privateThroughSeq, lastSeq - LOUNGE_RULES.historyMessages);
  await addToGroup(ctx, roomId, userId, { muted: true, historyAfterSeq: await lastOldSeq(ctx, roomId, floor) });
  const stay = { seenAt: now, ...endingOf(now, access, now) };
  await ctx.db
    .insert(loungeStays)
    .values({ userId, roomId, regionId, ...stay })
    .onConflictDoUpdate({ target: [loungeStays.userId, loungeStays.roomId], set: stay });
  ctx.live.refresh([userId], ['home']);
  return roomId;
}

export async function leaveLounge(ctx: Context, userId: string, regionId: string): Promise<void> {
  const [lounge] = await ctx.db.select().from(lounges).where(eq(lounges.regionId, regionId));
  if (lounge?.roomId) await removeFromGroup(ctx, lounge.roomId, userId);
}

export function leaveEveryLounge(ctx: Context, userId: string): Promise<void> {
  const isLounge = inArray(roomMembers.roomId, ctx.db.select({ id: lounges.roomId }).from(lounges));
  const theirs = { key: roomMembers.roomId, where: and(eq(roomMembers.userId, userId), isLounge) };
  return forEachRow(ctx, theirs, (roomId) => removeFromGroup(ctx, roomId, userId));
}
