import { HOME_RULE, type Me, type Profile } from '@hanin/contract/members';
import { and, eq, ne, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { reading, type Reading } from '../../platform/database/reading';
import { found } from '../../platform/refusal';
import { accountStateAt } from './account-state';
import { standingIn, trustCard } from './cards';
import { users, whereabouts } from './tables';
import { VIEWER, visibleTo } from './visibility';
import { homeLockedUntil } from './whereabouts';

const profileColumns = {
  ...trustCard(users.currentRegionId),
  bio: sql<string | null>`case when not ${users.hidden} then ${users.bio} end`,
  homeRegionId: users.homeRegionId,
  currentRegionId: users.currentRegionId,
  status: users.status,
  role: users.role,
  badges: users.badges,
  createdAt: users.createdAt,
  homeSince: sql`coalesce(${whereabouts.homeChangedAt}, ${users.createdAt})`.mapWith(users.createdAt),
  newInTown: sql<boolean>`coalesce(${whereabouts.arrivedAt} > ${sql.placeholder('arrivedAfter')}, false)`,
};

const arrivedAfter = (ctx: Context): Date => later(ctx.clock.now(), -HOME_RULE.newInTownFor);

const isReachable = and(eq(users.id, sql.placeholder('id')), ne(users.accountState, 'deleted'), visibleTo(VIEWER));

const profileQuery = reading((db) =>
  db.select(profileColumns).from(users).leftJoin(whereabouts, eq(whereabouts.userId, users.id)).where(isReachable),
);

export function readProfile(ctx: Context, viewerId: string, id: string): Reading<z.input<typeof Profile>> {
  return profileQuery(ctx, { viewerId, id, arrivedAfter: arrivedAfter(ctx) }).map(([profile]) => found(profile));
}

const reachableQuery = reading((db) => db.select({ id: users.id }).from(users).where(isReachable));

/** Refuses as `readProfile` does, for lists that are part of a profile. */
export function requireProfile(ctx: Context, viewerId: string, id: string): Reading<unknown> {
  return reachableQuery(ctx, { viewerId, id }).map(([member]) => found(member));
}

const meQuery = prepared((db) =>
  db
    .select({
      ...profileColumns,
      photoUrl: users.photoUrl,
      bio: users.bio,
      email: users.email,
      emailConfirmed: users.emailConfirmed,
      birthDate: sql<string>`${users.birthDate}::text`,
      language: users.language,
      hasPassword: sql<boolean>`${users.passwordHash} is not null`,
      accountState: users.accountState,
      suspendedUntil: users.suspendedUntil,
      trip: whereabouts.trip,
      moveMonth: whereabouts.moveMonth,
      recentRegionIds: whereabouts.recentRegionIds,
      homeChangedAt: whereabouts.homeChangedAt,
    })
    .from(users)
    .leftJoin(whereabouts, eq(whereabouts.userId, users.id))
    .where(eq(users.id, VIEWER)),
);

export async function readMe(ctx: Context, viewerId: string): Promise<z.input<typeof Me>> {
  const me = found((await meQuery(ctx).execute({ viewerId, arrivedAfter: arrivedAfter(ctx) }))[0]);
  const accountState = accountStateAt(ctx.clock.now(), me);
  return Object.assign(me, {
    accountState,
    suspendedUntil: accountState === 'suspended' ? me.suspendedUntil : null,
    recentRegionIds: me.recentRegionIds ?? [],
    homeLockedUntil: homeLockedUntil(ctx.clock.now(), me.homeChangedAt),
  });
}

const stayQuery = reading((db) =>
  db
    .select({ standing: standingIn(sql.placeholder('regionId')), trip: whereabouts.trip })
    .from(users)
    .leftJoin(whereabouts, eq(whereabouts.userId, users.id))
    .where(eq(users.id, VIEWER)),
);

/** A member's standing in a region, and their trip if it is to there. */
export async function readStay(
  ctx: Context,
  viewerId: string,
  regionId: string,
): Promise<Pick<Me, 'standing' | 'trip'>> {
  const { standing, trip } = found((await stayQuery(ctx, { viewerId, regionId }))[0]);
  return { standing, trip: trip?.regionId === regionId ? trip : null };
}
