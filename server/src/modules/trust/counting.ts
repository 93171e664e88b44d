import { MEETUP_LIMITS } from '@hanin/contract/meetups';
import { DAY, MINUTE } from '@hanin/contract/time';
import { and, between, eq, exists, gt, inArray, lt, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { participations, pastSessions, ratings, type PastSessionRow } from './tables';

// Nobody can be in two places at once, so of one member's overlapping sessions only one counts.
// The caller holds the locks on the members' rows, through `recomputeScores`.

/** Longer than any session can last, so that an index on the end bounds the search for overlaps. */
const LONGEST = 2 * DAY;
const SHORTEST = MEETUP_LIMITS.durationMin.min * MINUTE;

type Span = Pick<PastSessionRow, 'startedAt' | 'endedAt'>;

function overlaps({ startedAt, endedAt }: Span): SQL | undefined {
  return and(
    lt(pastSessions.startedAt, endedAt),
    gt(pastSessions.endedAt, startedAt),
    lt(pastSessions.endedAt, later(endedAt, LONGEST)),
  );
}

function attendedDuring(span: Span, userIds: string[]): SQL | undefined {
  return and(
    inArray(participations.userId, userIds),
    between(participations.endedAt, span.startedAt, later(span.endedAt, LONGEST)),
    not(participations.noShow),
    overlaps(span),
  );
}

const itsSession = eq(pastSessions.id, participations.sessionId);

/** Makes the session count for those of these members for whom no overlapping session counts already. */
export async function countUnlessOverlapping(ctx: Context, session: PastSessionRow, userIds: string[]): Promise<void> {
  if (session.cancelled) return;
  const elsewhere = await ctx.db
    .select({ userId: participations.userId })
    .from(participations)
    .innerJoin(pastSessions, itsSession)
    .where(and(attendedDuring(session, userIds), participations.counts))
    .union(
      ctx.db
        .select({ userId: pastSessions.hostId })
        .from(pastSessions)
        .where(and(inArray(pastSessions.hostId, userIds), pastSessions.counts, overlaps(session))),
    );
  const free = userIds.filter((id) => !elsewhere.some(({ userId }) => userId === id));
  if (free.length === 0) return;
  await ctx.db
    .update(participations)
    .set({ counts: sql`not ${participations.noShow}` })
    .where(and(eq(participations.sessionId, session.id), inArray(participations.userId, free)));
  if (free.includes(session.hostId))
    await ctx.db.update(pastSessions).set({ counts: true }).where(eq(pastSessions.id, session.id));
}

/** After a no-show mark has changed: the session counts again, or else one that the member was at instead. */
export async function recountAround(ctx: Context, session: PastSessionRow, userId: string): Promise<void> {
  const isCandidate = and(ne(pastSessions.id, session.id), not(pastSessions.cancelled));
  const attended = await ctx.db
    .select({ session: pastSessions })
    .from(participations)
    .innerJoin(pastSessions, itsSession)
    .where(and(attendedDuring(session, [userId]), isCandidate))
    .limit(1);
  const hasRecord = exists(ctx.db.select().from(participations).where(itsSession));
  const hosted = await ctx.db
    .select()
    .from(pastSessions)
    .where(and(eq(pastSessions.hostId, userId), overlaps(session), isCandidate, hasRecord))
    .limit(1);
  for (const each of [session, ...attended.map((row) => row.session), ...hosted])
    await countUnlessOverlapping(ctx, each, [userId]);
}

/**
 * Of a member's ratings of one host for overlapping sessions, the first counts. It need not be for the session that
 * counts, or a host could escape bad ratings by holding a second meetup at the same time.
 */
export async function discountRepeatedRating(
  ctx: Context,
  rating: typeof ratings.$inferSelect,
  session: PastSessionRow,
): Promise<void> {
  // Cancelling ends a session early. Two that start this close together would have overlapped without that.
  const wouldHaveOverlapped = and(
    session.cancelled ? undefined : pastSessions.cancelled,
    gt(pastSessions.startedAt, later(session.startedAt, -SHORTEST)),
    lt(pastSessions.startedAt, later(session.startedAt, SHORTEST)),
  );
  const [earlier] = await ctx.db
    .select({ id: ratings.id })
    .from(ratings)
    .innerJoin(pastSessions, eq(pastSessions.id, ratings.sessionId))
    .where(
      and(
        eq(ratings.raterId, rating.raterId),
        eq(pastSessions.hostId, rating.hostId),
        ne(ratings.id, rating.id),
        ratings.counts,
        or(overlaps(session), wouldHaveOverlapped),
      ),
    )
    .limit(1);
  if (earlier) await ctx.db.update(ratings).set({ counts: false }).where(eq(ratings.id, rating.id));
}
