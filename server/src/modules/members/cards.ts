import type { Standing } from '@hanin/contract/members';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from './tables';

type RegionRef = SQLWrapper | string;

/** The region for a card that belongs to none, as in a direct chat: the member's first destination, or else home. */
export const publicRegionId = sql<string>`coalesce(${users.destinationIds}[1], ${users.homeRegionId})`;

/** A member's standing in a region: the contract's `standingByPlans`, for a query on `users`. */
export function standingIn(regionId: RegionRef): SQL<Standing> {
  return sql<Standing>`case
    when ${users.homeRegionId} = ${regionId} then 'resident'
    when ${regionId} = any(${users.destinationIds}) then 'planning'
    else 'traveller' end`;
}

const shownPhotoUrl = sql<
  string | null
>`case when not ${users.hidden} and ${users.accountState} <> 'banned' then ${users.photoUrl} end`;

/** A nickname is text that its member wrote, so a ban takes it away like the rest. */
export const shownNickname = sql<string | null>`case when ${users.accountState} <> 'banned' then ${users.nickname} end`;

const identity = { id: users.id, nickname: shownNickname, photoUrl: shownPhotoUrl };
const scores = {
  participationScore: users.participationScore,
  hostingScore: users.hostingScore,
  ratingAvg: users.ratingAvg,
  ratingCount: users.ratingCount,
};

type MemberColumns = typeof identity & { standing: SQL<Standing> };

/** The columns of a `MemberCard`, for a query that joins `users`. */
export function memberCard(regionId: RegionRef): MemberColumns {
  return { ...identity, standing: standingIn(regionId) };
}

/** The columns of a `TrustCard`. */
export function trustCard(regionId: RegionRef): MemberColumns & typeof scores {
  return { ...memberCard(regionId), ...scores };
}

/** One member's standing in a region, as a value. */
export function standingOf(userId: SQLWrapper | string, regionId: RegionRef): SQL<Standing> {
  return sql<Standing>`(select ${standingIn(regionId)} from ${users} where ${users.id} = ${userId})`;
}
