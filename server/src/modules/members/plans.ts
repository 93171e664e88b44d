import type { Me } from '@hanin/contract/members';
import type { Destination, Trip } from '@hanin/contract/plans';
import { localDay } from '@hanin/contract/time';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { lockOn } from '../../platform/database/locks';
import { prepared } from '../../platform/database/prepared';
import { orRefuse } from '../../platform/refusal';
import { regionOf } from '../regions/catalogue';
import { destinations, trips, users } from './tables';
import { VIEWER } from './visibility';

export type Plans = Pick<Me, 'homeRegionId' | 'trips' | 'pastTrips' | 'destinations'>;

const NOW = sql`${sql.placeholder('now')}::timestamptz`;

/** The nesting keeps table names, which Drizzle drops from the outer level of a select. */
const subquery = <Value>(select: SQL): SQL<Value> => sql`(${select})`;

/** For a query on `users`: the city of the trip that is under way at the `now` placeholder. Of two, the later wins. */
export const tripCityNow = subquery<string | null>(sql`select ${trips.regionId} from ${trips}
  where ${trips.userId} = ${users.id} and ${trips.startsAt} <= ${NOW} and ${trips.endsAt} > ${NOW}
  order by ${trips.from} desc, ${trips.to} desc, ${trips.createdAt} desc limit 1`);

/** For a query on `users`. Pass the row through `toPlans`. */
export const planColumns = {
  homeRegionId: users.homeRegionId,
  trips: subquery<Trip[] | null>(sql`select json_agg(
      json_build_object('id', ${trips.id}, 'version', ${trips.version}, 'regionId', ${trips.regionId},
        'from', ${trips.from}, 'to', ${trips.to})
      order by ${trips.from}, ${trips.to}, ${trips.createdAt})
    from ${trips} where ${trips.userId} = ${users.id}`),
  destinations: subquery<Destination[] | null>(sql`select json_agg(
      json_build_object('regionId', ${destinations.regionId}, 'moveMonth', ${destinations.moveMonth},
        'doneTopics', ${destinations.doneTopics})
      order by array_position(${users.destinationIds}, ${destinations.regionId}))
    from ${destinations} where ${destinations.userId} = ${users.id}`),
};

export function todayIn(now: Date, regionId: string): string {
  return localDay(now, regionOf(regionId).timeZone);
}

export function isPastMonth(now: Date, regionId: string, month: string): boolean {
  return month < todayIn(now, regionId).slice(0, 7);
}

export function toPlans(
  now: Date,
  row: { homeRegionId: string; trips: Trip[] | null; destinations: Destination[] | null },
): Plans {
  const stored = row.trips ?? [];
  const pastTrips = stored.filter(({ regionId, to }) => to < todayIn(now, regionId));
  return {
    homeRegionId: row.homeRegionId,
    trips: stored.filter((trip) => !pastTrips.includes(trip)),
    pastTrips,
    destinations: (row.destinations ?? []).map((destination) => {
      const { regionId, moveMonth } = destination;
      return moveMonth && isPastMonth(now, regionId, moveMonth) ? { ...destination, moveMonth: null } : destination;
    }),
  };
}

const plansQuery = prepared((db) => db.select(planColumns).from(users).where(eq(users.id, VIEWER)));

export async function readPlans(ctx: Context, viewerId: string): Promise<Plans> {
  return toPlans(ctx.clock.now(), orRefuse((await plansQuery(ctx).execute({ viewerId }))[0]));
}

/** Keeps a member's home, trips and destinations from changing until the transaction ends. Take it before any row. */
export async function lockPlans(ctx: Context, userId: string): Promise<Plans> {
  await lockOn(ctx, `plans ${userId}`);
  return readPlans(ctx, userId);
}

/** Call it in the transaction that changed a member's home, trips or destinations. */
export async function announcePlansChange(ctx: Context, userId: string): Promise<void> {
  for (const module of ctx.modules) await module.plansChanged?.(ctx, userId);
  ctx.live.refresh([userId], ['me', 'home', 'trips', 'destinations']);
}
