import { eq, isNotNull, or, sql } from 'drizzle-orm';
import { jsonObject } from '../../platform/database/json-object';
import { pagedList } from '../../platform/lists';
import { descending } from '../../platform/paging';
import { meetups } from '../meetups/tables';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { pastSessions, ratings } from '../trust/tables';

/** A review names its author, and who came to a women-only meetup is not public. */
const isPublic = sql`(select ${meetups.womenOnly} from ${meetups} where ${meetups.id} = ${pastSessions.meetupId}) is not true`;

export const receivedReviews = pagedList((db) => ({
  select: db
    .select({
      id: ratings.id,
      stars: ratings.stars,
      comment: ratings.comment,
      createdAt: ratings.createdAt,
      author: jsonObject(memberCard(pastSessions.regionId)),
    })
    .from(ratings)
    .innerJoin(pastSessions, eq(pastSessions.id, ratings.sessionId))
    .innerJoin(users, eq(users.id, ratings.raterId)),
  scope: [eq(ratings.hostId, sql.placeholder('memberId'))],
  filters: [
    isNotNull(ratings.comment),
    eq(ratings.counts, true),
    visibleTo(VIEWER, ratings.raterId, { hidden: ratings.hidden }),
    or(eq(ratings.hostId, VIEWER), eq(ratings.raterId, VIEWER), isPublic),
  ],
  order: descending(ratings, 'createdAt'),
}));
