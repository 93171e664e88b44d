import { audienceErrors, type Lounge } from '@hanin/contract/audiences';
import { and, eq, inArray, lte, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { forEachRow, repeatInBatches } from '../../platform/database/batches';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { addToGroup, createGroup, removeFromGroup } from '../chat/groups';
import { roomMembers } from '../chat/tables';
import { standingOf } from '../members/cards';
import { readStay } from '../members/queries';
import { VIEWER } from '../members/visibility';
import { lockMember } from '../members/whereabouts';
import { regionOf } from '../regions/catalogue';
import { endOfDay } from '../regions/wall-clock';
import { departures, lounges } from './tables';

const loungeQuery = prepared((db) =>
  db
    .select({
      memberCount: sql<number>`count(*)::int`,
      roomId: sql<string | null>`min(${lounges.roomId}::text) filter (where ${roomMembers.userId} = ${VIEWER})`,
    })
    .from(lounges)
    .innerJoin(roomMembers, eq(roomMembers.roomId, lounges.roomId))
    .where(eq(lounges.regionId, sql.placeholder('regionId'))),
);

export async function readLounge(ctx: Context, viewerId: string, regionId: string): Promise<Lounge> {
  return singleRow(await loungeQuery(ctx).execute({ viewerId, regionId }));
}

async function roomOf(ctx: Context, regionId: string): Promise<string> {
  // The empty update locks the row, so that two first travellers make one room.
  const lounge = singleRow(
    await ctx.db
      .insert(lounges)
      .values({ regionId })
      .onConflictDoUpdate({ target: lounges.regionId, set: { regionId } })
      .returning(),
  );
  if (lounge.roomId) return lounge.roomId;
  const roomId = await createGroup(ctx, {
    kind: 'lounge',
    regionId,
    title: `${regionOf(regionId).cityKo} 여행자 라운지`,
  });
  await ctx.db.update(lounges).set({ roomId }).where(eq(lounges.regionId, regionId));
  return roomId;
}

const departureOf = (userId: string, regionId: string): SQL | undefined =>
  and(eq(departures.userId, userId), eq(departures.regionId, regionId));

/** Sets when the member leaves this region's lounge: after the last day of their trip there, or never without one. */
export async function planDeparture(ctx: Context, userId: string, regionId: string): Promise<void> {
  const { trip } = await readStay(ctx, userId, regionId);
  await ctx.db.delete(departures).where(departureOf(userId, regionId));
  if (trip)
    await ctx.db
      .insert(departures)
      .values({ userId, regionId, leaveAt: endOfDay(trip.to, regionOf(regionId).timeZone) });
}

/** Returns the room's id. */
export function enterLounge(ctx: Context, userId: string, regionId: string): Promise<string> {
  const { timeZone } = regionOf(regionId);
  return ctx.transaction(async () => {
    await lockMember(ctx, userId);
    const { standing, trip } = await readStay(ctx, userId, regionId);
    if (standing !== 'traveller') throw new Refusal(audienceErrors.travellers_only);
    // Coming back after the trip is a new visit, which the old dates must not end.
    if (trip && endOfDay(trip.to, timeZone) <= ctx.clock.now())
      await ctx.db.delete(departures).where(departureOf(userId, regionId));
    else await planDeparture(ctx, userId, regionId);
    const roomId = await roomOf(ctx, regionId);
    await addToGroup(ctx, roomId, userId, { muted: true });
    ctx.live.refresh([userId], ['home']);
    return roomId;
  });
}

async function leaveWhere(ctx: Context, userId: string, which: SQL): Promise<void> {
  const memberships = await ctx.db
    .select({ roomId: roomMembers.roomId })
    .from(roomMembers)
    .innerJoin(lounges, eq(lounges.roomId, roomMembers.roomId))
    .where(and(eq(roomMembers.userId, userId), which))
    .orderBy(roomMembers.roomId);
  for (const { roomId } of memberships) await removeFromGroup(ctx, roomId, userId);
  if (memberships.length > 0) ctx.live.refresh([userId], ['home']);
}

export function leaveLounges(ctx: Context, userId: string, regionIds: string[]): Promise<void> {
  return leaveWhere(ctx, userId, inArray(lounges.regionId, regionIds));
}

export function leaveWhereNoTraveller(ctx: Context, userId: string): Promise<void> {
  return leaveWhere(ctx, userId, ne(standingOf(userId, lounges.regionId), 'traveller'));
}

export function leaveEveryLounge(ctx: Context, userId: string): Promise<void> {
  const isLounge = inArray(roomMembers.roomId, ctx.db.select({ id: lounges.roomId }).from(lounges));
  const theirs = { key: roomMembers.roomId, where: and(eq(roomMembers.userId, userId), isLounge) };
  return forEachRow(ctx, theirs, (roomId) => removeFromGroup(ctx, roomId, userId));
}

/** Takes travellers out of a region's lounge once their trip there is over. */
export function endLoungeStays(ctx: Context): Promise<void> {
  return repeatInBatches(ctx, async () => {
    const [due] = await ctx.db
      .select()
      .from(departures)
      .where(lte(departures.leaveAt, ctx.clock.now()))
      .limit(1)
      .for('update', { skipLocked: true });
    if (!due) return false;
    await ctx.db.delete(departures).where(departureOf(due.userId, due.regionId));
    await leaveLounges(ctx, due.userId, [due.regionId]);
    return true;
  });
}
