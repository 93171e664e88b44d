import type { Activity } from '@hanin/contract/profiles';
import type { Page } from '@hanin/contract/route';
import { eq, not, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { type Reading } from '../../platform/database/reading';
import { isGiven, pagedList } from '../../platform/lists';
import { type Paging } from '../../platform/paging';
import { meetups } from '../meetups/tables';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { participations, pastSessions } from '../trust/tables';

export type ActivityRow = z.input<typeof Activity>;

export type ActivityList = (
  ctx: Context,
  paging: Paging,
  people: { viewerId: string; memberId: string },
) => Reading<Page<ActivityRow>>;

const meetupLink = sql<string>`'/meetups/' || ${meetups.id}`;
const columns = {
  id: pastSessions.id,
  type: sql<'meetup'>`'meetup'`,
  title: pastSessions.title,
  regionId: pastSessions.regionId,
  at: pastSessions.endedAt,
};

export const hostedSessions: ActivityList = pagedList((db) => ({
  select: db
    .select({ ...columns, link: meetupLink })
    .from(pastSessions)
    .innerJoin(meetups, eq(meetups.id, pastSessions.meetupId))
    .innerJoin(users, eq(users.id, pastSessions.hostId)),
  within: [isGiven(pastSessions.hostId, 'memberId')],
  where: [visibleTo(VIEWER, meetups.hidden)],
  order: ['desc', 'at'],
}));

export const joinedSessions: ActivityList = pagedList((db) => ({
  select: db
    .select({
      ...columns,
      id: participations.sessionId,
      at: participations.endedAt,
      // A group that still meets would tell where the member will be next.
      link: sql<
        string | null
      >`case when ${meetups.phase} <> 'active' or ${participations.userId} = ${VIEWER} then ${meetupLink} end`,
    })
    .from(participations)
    .innerJoin(pastSessions, eq(pastSessions.id, participations.sessionId))
    .innerJoin(meetups, eq(meetups.id, pastSessions.meetupId))
    .innerJoin(users, eq(users.id, pastSessions.hostId)),
  within: [isGiven(participations.userId, 'memberId')],
  where: [not(participations.noShow), visibleTo(VIEWER, meetups.hidden)],
  order: ['desc', 'at'],
}));
