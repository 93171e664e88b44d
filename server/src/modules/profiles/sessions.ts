import type { Activity } from '@hanin/contract/profiles';
import { and, eq, not, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { keyset } from '../../platform/paging';
import { meetups } from '../meetups/tables';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { participations, pastSessions } from '../trust/tables';

export type ActivityRow = z.input<typeof Activity>;

export interface ActivityQuery {
  viewerId: string;
  memberId: string;
  cursor?: string;
  limit: number;
}

const MEMBER = sql.placeholder('memberId');
const hostedOrder = keyset('desc', pastSessions.endedAt, pastSessions.id);
const joinedOrder = keyset('desc', participations.endedAt, participations.sessionId);

const meetupLink = sql<string>`'/meetups/' || ${meetups.id}`;
const columns = {
  id: pastSessions.id,
  type: sql<'meetup'>`'meetup'`,
  title: pastSessions.title,
  regionId: pastSessions.regionId,
  at: pastSessions.endedAt,
};

const hostedQuery = prepared((db) =>
  db
    .select({ ...columns, link: meetupLink })
    .from(pastSessions)
    .innerJoin(meetups, eq(meetups.id, pastSessions.meetupId))
    .innerJoin(users, eq(users.id, pastSessions.hostId))
    .where(and(eq(pastSessions.hostId, MEMBER), visibleTo(VIEWER, meetups.hidden), hostedOrder.after))
    .orderBy(...hostedOrder.orderBy)
    .limit(sql.placeholder('limit')),
);

const joinedQuery = prepared((db) =>
  db
    .select({
      ...columns,
      // A group that still meets would tell where the member will be next.
      link: sql<
        string | null
      >`case when ${meetups.phase} <> 'active' or ${participations.userId} = ${VIEWER} then ${meetupLink} end`,
    })
    .from(participations)
    .innerJoin(pastSessions, eq(pastSessions.id, participations.sessionId))
    .innerJoin(meetups, eq(meetups.id, pastSessions.meetupId))
    .innerJoin(users, eq(users.id, pastSessions.hostId))
    .where(
      and(
        eq(participations.userId, MEMBER),
        not(participations.noShow),
        visibleTo(VIEWER, meetups.hidden),
        joinedOrder.after,
      ),
    )
    .orderBy(...joinedOrder.orderBy)
    .limit(sql.placeholder('limit')),
);

export function hostedSessions(ctx: Context, query: ActivityQuery): Promise<ActivityRow[]> {
  return hostedQuery(ctx).execute({ ...query, ...hostedOrder.values(query) });
}

export function joinedSessions(ctx: Context, query: ActivityQuery): Promise<ActivityRow[]> {
  return joinedQuery(ctx).execute({ ...query, ...joinedOrder.values(query) });
}
