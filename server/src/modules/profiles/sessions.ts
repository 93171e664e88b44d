import { linkTo } from '@hanin/contract/content';
import type { Activity } from '@hanin/contract/profiles';
import type { Page } from '@hanin/contract/route';
import { eq, not, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { pagedList } from '../../platform/lists';
import { descending, type Paging } from '../../platform/paging';
import { meetups } from '../meetups/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { participations, pastSessions } from '../trust/tables';

export type ActivityRow = z.input<typeof Activity>;

export type ActivityList = (
  ctx: Context,
  paging: Paging,
  people: { viewerId: string; memberId: string },
) => Promise<Page<ActivityRow>>;

const meetupLink = (id: string): string => linkTo('meetup', id);
const columns = {
  id: pastSessions.id,
  type: sql<'meetup'>`'meetup'`,
  title: pastSessions.title,
  regionId: pastSessions.regionId,
  at: pastSessions.endedAt,
};

const isVisible = visibleTo(VIEWER, pastSessions.hostId, { hidden: meetups.hidden, afterDeletion: 'anonymous' });

export const hostedSessions: ActivityList = pagedList((db) => ({
  select: db
    .select({ ...columns, link: sql`${meetups.id}`.mapWith(meetupLink) })
    .from(pastSessions)
    .innerJoin(meetups, eq(meetups.id, pastSessions.meetupId)),
  scope: [eq(pastSessions.hostId, sql.placeholder('memberId'))],
  filters: [isVisible],
  order: descending(columns, 'at'),
}));

export const joinedSessions: ActivityList = pagedList((db) => ({
  select: db
    .select({
      ...columns,
      id: participations.sessionId,
      at: participations.endedAt,
      // A group that still meets would tell where the member will be next.
      link: sql`case when ${meetups.phase} <> 'active' or ${participations.userId} = ${VIEWER} then ${meetups.id} end`.mapWith(
        meetupLink,
      ),
    })
    .from(participations)
    .innerJoin(pastSessions, eq(pastSessions.id, participations.sessionId))
    .innerJoin(meetups, eq(meetups.id, pastSessions.meetupId)),
  scope: [eq(participations.userId, sql.placeholder('memberId'))],
  filters: [not(participations.noShow), isVisible],
  order: descending({ id: participations.sessionId, at: participations.endedAt }, 'at'),
}));
