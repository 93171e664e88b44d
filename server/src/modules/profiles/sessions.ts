import { linkTo } from '@hanin/contract/content';
import type { Activity } from '@hanin/contract/profiles';
import type { Page } from '@hanin/contract/route';
import { and, eq, not, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { pagedList } from '../../platform/lists';
import { descending, type Paging } from '../../platform/paging';
import { meetups } from '../meetups/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { participations, pastSessions } from '../trust/tables';

export type ActivityList = (
  ctx: Context,
  paging: Paging,
  people: { viewerId: string; memberId: string },
) => Promise<Page<z.input<typeof Activity>>>;

const MEMBER = sql`${sql.placeholder('memberId')}::uuid`;
const isOwnProfile = eq(MEMBER, VIEWER);

/** The title of a group that still meets would lead a stranger, through search, to where the member will be next. */
const isNamed = sql`(${isOwnProfile} or (${meetups.phase} in ('ended', 'cancelled') and not ${meetups.unlisted}))`;

const columns = {
  id: pastSessions.id,
  type: sql<'meetup'>`'meetup'`,
  title: sql<string>`case when ${isNamed} then ${pastSessions.title} else '' end`,
  link: sql`case when ${isNamed} then ${meetups.id} end`.mapWith((id: string) => linkTo('meetup', id)),
  regionId: pastSessions.regionId,
  at: pastSessions.endedAt,
};

const isVisible = and(
  visibleTo(VIEWER, pastSessions.hostId, { hidden: meetups.hidden, afterDeletion: 'anonymous' }),
  or(isOwnProfile, not(meetups.womenOnly)),
);

export const hostedSessions: ActivityList = pagedList((db) => ({
  select: db.select(columns).from(pastSessions).innerJoin(meetups, eq(meetups.id, pastSessions.meetupId)),
  scope: [eq(pastSessions.hostId, MEMBER)],
  filters: [and(pastSessions.counts, isVisible)],
  order: descending(columns, 'at'),
}));

export const joinedSessions: ActivityList = pagedList((db) => ({
  select: db
    .select({ ...columns, id: participations.sessionId, at: participations.endedAt })
    .from(participations)
    .innerJoin(pastSessions, eq(pastSessions.id, participations.sessionId))
    .innerJoin(meetups, eq(meetups.id, pastSessions.meetupId)),
  scope: [eq(participations.userId, MEMBER)],
  filters: [and(participations.counts, not(participations.noShow), isVisible)],
  order: descending({ id: participations.sessionId, at: participations.endedAt }, 'at'),
}));
