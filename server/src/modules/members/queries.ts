import { GENDER_CHANGE_EVERY, HOME_RULE, type Me, type Profile } from '@hanin/contract/members';
import { and, eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse } from '../../platform/refusal';
import { accountStateAt } from './account-state';
import { publicRegionId, standingIn, trustCard } from './cards';
import { lockedUntil } from './change-intervals';
import { planColumns, toPlans, tripCityNow } from './plans';
import { users, whereabouts } from './tables';
import { VIEWER, visibleTo } from './visibility';

/** Where a profile says that its member is. */
const shownRegionId = sql<string>`coalesce(case when ${users.showsTrip} then ${tripCityNow} end, ${publicRegionId})`;

const profileColumns = {
  ...trustCard(shownRegionId),
  bio: sql<string | null>`case when not ${users.hidden} then ${users.bio} end`,
  homeRegionId: users.homeRegionId,
  currentRegionId: shownRegionId,
  role: users.role,
  badges: users.badges,
  createdAt: users.createdAt,
  homeSince: sql`coalesce(${whereabouts.homeChangedAt}, ${users.createdAt})`.mapWith(users.createdAt),
  newInTown: sql<boolean>`coalesce(${whereabouts.arrivedAt} > ${sql.placeholder('arrivedAfter')}, false)`,
};

const timesAt = (now: Date): Record<string, Date> => ({ now, arrivedAfter: later(now, -HOME_RULE.newInTownFor) });

const isReachable = and(eq(users.id, sql.placeholder('id')), visibleTo(VIEWER, users.id));

const profileQuery = prepared((db) =>
  db.select(profileColumns).from(users).leftJoin(whereabouts, eq(whereabouts.userId, users.id)).where(isReachable),
);

export async function readProfile(ctx: Context, viewerId: string, id: string): Promise<z.input<typeof Profile>> {
  const profile = orRefuse((await profileQuery(ctx).execute({ viewerId, id, ...timesAt(ctx.clock.now()) }))[0]);
  return Object.assign(profile, { status: profile.standing });
}

const reachableQuery = prepared((db) => db.select({ id: users.id }).from(users).where(isReachable));

/** Whether `readProfile` would give the profile. */
export async function isProfileVisible(ctx: Context, viewerId: string, id: string): Promise<boolean> {
  return (await reachableQuery(ctx).execute({ viewerId, id })).length > 0;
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
      ...planColumns,
      currentRegionId: users.currentRegionId,
      standing: standingIn(users.currentRegionId),
      publicRegionId: shownRegionId,
      showsTrip: users.showsTrip,
      gender: users.gender,
      genderChangedAt: users.genderChangedAt,
      recentRegionIds: whereabouts.recentRegionIds,
      homeChangedAt: whereabouts.homeChangedAt,
    })
    .from(users)
    .leftJoin(whereabouts, eq(whereabouts.userId, users.id))
    .where(eq(users.id, VIEWER)),
);

export async function readMe(ctx: Context, viewerId: string): Promise<z.input<typeof Me>> {
  const now = ctx.clock.now();
  const me = orRefuse((await meQuery(ctx).execute({ viewerId, ...timesAt(now) }))[0]);
  const accountState = accountStateAt(now, me);
  const plans = toPlans(now, me);
  const isHere = ({ regionId }: { regionId: string }): boolean => regionId === me.currentRegionId;
  return Object.assign(me, plans, {
    status: me.standing,
    trip: plans.trips.find(isHere) ?? null,
    moveMonth: plans.destinations.find(isHere)?.moveMonth ?? null,
    accountState,
    suspendedUntil: accountState === 'suspended' ? me.suspendedUntil : null,
    recentRegionIds: me.recentRegionIds ?? [],
    homeLockedUntil: lockedUntil(now, me.homeChangedAt, HOME_RULE.changeEvery),
    genderLockedUntil: lockedUntil(now, me.genderChangedAt, GENDER_CHANGE_EVERY),
  });
}
