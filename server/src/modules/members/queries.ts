import { HOME_RULE, type Me, type Profile } from '@hanin/contract/members';
import { and, eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse } from '../../platform/refusal';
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

const isReachable = and(eq(users.id, sql.placeholder('id')), visibleTo(VIEWER, users.id));

const profileQuery = prepared((db) =>
  db.select(profileColumns).from(users).leftJoin(whereabouts, eq(whereabouts.userId, users.id)).where(isReachable),
);

export async function readProfile(ctx: Context, viewerId: string, id: string): Promise<z.input<typeof Profile>> {
  const [profile] = await profileQuery(ctx).execute({ viewerId, id, arrivedAfter: arrivedAfter(ctx) });
  return orRefuse(profile);
}

const reachableQuery = prepared((db) => db.select({ id: users.id }).from(users).where(isReachable));

/** Refuses as `readProfile` does, for lists that are part of a profile. */
export async function requireProfile(ctx: Context, viewerId: string, id: string): Promise<void> {
  const [member] = await reachableQuery(ctx).execute({ viewerId, id });
  orRefuse(member);
}

const meQuery = prepared((db) =>
  db
    .select({
      ...profileColumns,
      nickname: users.nickname,
      photoUrl: users.photoUrl,
      bio: users.bio,
      email: users.email,
      version: users.version,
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
  const me = orRefuse((await meQuery(ctx).execute({ viewerId, arrivedAfter: arrivedAfter(ctx) }))[0]);
  const accountState = accountStateAt(ctx.clock.now(), me);
  return Object.assign(me, {
    accountState,
    suspendedUntil: accountState === 'suspended' ? me.suspendedUntil : null,
    recentRegionIds: me.recentRegionIds ?? [],
    homeLockedUntil: homeLockedUntil(ctx.clock.now(), me.homeChangedAt),
  });
}

const stayQuery = prepared((db) =>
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
  const { standing, trip } = orRefuse((await stayQuery(ctx).execute({ viewerId, regionId }))[0]);
  return { standing, trip: trip?.regionId === regionId ? trip : null };
}
