import { meetupErrors } from '@hanin/contract/meetups';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { isWoman } from '../members/gender';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { organisers } from '../trust/tables';
import { attendances, meetups } from './tables';

// The conditions that decide who finds a meetup, who may open it and who may join it. Each is for a query on `meetups`.

/** The `now` placeholder of a prepared query. */
export const NOW = sql`${sql.placeholder('now')}::timestamptz`;

const person = alias(users, 'person');

/** It is written out, and not as a parameter, so that the planner can use the partial indexes. */
export const isActive = sql`${meetups.phase} = 'active'`;

export function admitsGenderOf(viewerId: SQLWrapper | string): SQL<boolean> {
  return sql`(not ${meetups.womenOnly} or ${isWoman(viewerId)})`;
}

/** The one condition for every list, search and count of meetups. */
export function isListedTo(viewerId: SQLWrapper | string): SQL {
  return sql`(${isActive} and not ${meetups.unlisted} and ${admitsGenderOf(viewerId)}
    and ${visibleTo(viewerId, meetups.hostId, { hidden: meetups.hidden })})`;
}

/** For a row of `attendances`: an approved member, or a guest whose visit is not yet over. */
export const isAdmitted = sql<boolean>`(${attendances.state} = 'approved'
  and (${attendances.guestUntil} is null or ${attendances.guestUntil} > ${NOW}))`;

export function viewerHasAttendance(condition: SQL = sql`true`): SQL<boolean> {
  return sql`exists (${sql`select from ${attendances}
    where ${attendances.meetupId} = ${meetups.id} and ${attendances.userId} = ${VIEWER} and ${condition}`})`;
}

const isInside = sql`(${meetups.hostId} = ${VIEWER} or ${viewerHasAttendance(isAdmitted)})`;

/** Those who are in a meetup keep its page, even when others no longer see it. */
export const isPageVisible = sql<boolean>`(${isInside}
  or ${visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden, afterDeletion: 'anonymous' })})`;
export const isPageOpenToGender = sql<boolean>`(${admitsGenderOf(VIEWER)} or ${isInside})`;

/** The member is neither suspended, banned nor deleted. */
export function isInGoodStanding(userId: SQLWrapper): SQL<boolean> {
  return sql`exists (${sql`select from ${users} ${person} where ${person.id} = ${userId}
    and (${person.accountState} = 'active' or (${person.accountState} = 'suspended' and ${person.suspendedUntil} <= ${NOW}))`})`;
}

/** The host or a co-host is able to approve requests. */
export const hasApprover = sql<boolean>`exists (${sql`select from ${organisers}
  where ${organisers.meetupId} = ${meetups.id} and ${isInGoodStanding(organisers.userId)}`})`;

export async function requireWoman(ctx: Context, userId: string): Promise<void> {
  if ((await ctx.db.$count(users, and(eq(users.id, userId), eq(users.gender, 'female')))) === 0)
    throw new Refusal(meetupErrors.women_only, { field: 'womenOnly' });
}
