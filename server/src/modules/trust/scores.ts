import { BADGE_RULES, BADGES, POINTS, type Badge, type TrustRecord } from '@hanin/contract/trust';
import { and, eq, inArray, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { users } from '../members/tables';
import { helpfulAnswers, participations, pastSessions, ratings } from './tables';

interface Scores {
  participationScore: number;
  hostingScore: number;
  ratingAvg: number;
  ratingCount: number;
  badges: Badge[];
}

function scoresOf(record: TrustRecord): Scores {
  const { attended, noShows, hosted, ratingCount, starsTotal } = record;
  const ratingAvg = ratingCount > 0 ? starsTotal / ratingCount : 0;
  // (average − 3) × count, in whole numbers.
  const starsAboveNeutral = starsTotal - POINTS.neutralStars * ratingCount;
  return {
    participationScore: POINTS.attended * attended + POINTS.helpful * record.helpfulAnswers - POINTS.noShow * noShows,
    hostingScore: Math.max(0, POINTS.hosted * hosted + POINTS.perStar * starsAboveNeutral),
    ratingAvg,
    ratingCount,
    badges: BADGES.filter((badge) => {
      const rule = BADGE_RULES[badge];
      return record[rule.counts] >= rule.needs && ratingAvg >= (rule.ratingAvg ?? 0);
    }),
  };
}

/** A correlated aggregate. The nesting keeps table names, which Drizzle drops from a select's outer level. */
export function tally(table: SQLWrapper, where: SQL | undefined, aggregate: SQL = sql`count(*)`): SQL<number> {
  return sql<number>`(${sql`select coalesce(${aggregate}, 0)::int from ${table} where ${where}`})`;
}

const recordsQuery = prepared((db) => {
  const took = eq(participations.userId, users.id);
  const received = and(eq(ratings.hostId, users.id), ratings.counts);
  return db
    .select({
      id: users.id,
      attended: tally(participations, sql`${took} and ${participations.counts} and not ${participations.noShow}`),
      noShows: tally(participations, sql`${took} and ${participations.noShow}`),
      helpfulAnswers: tally(helpfulAnswers, eq(helpfulAnswers.userId, users.id)),
      hosted: tally(pastSessions, and(eq(pastSessions.hostId, users.id), pastSessions.counts)),
      ratingCount: tally(ratings, received),
      starsTotal: tally(ratings, received, sql`sum(${ratings.stars})`),
    })
    .from(users)
    .where(sql`${users.id} = any(${sql.placeholder('userIds')}::uuid[])`);
});

export function readRecords(ctx: Context, userIds: string[]): Promise<(TrustRecord & { id: string })[]> {
  return recordsQuery(ctx).execute({ userIds });
}

/**
 * The only writer of scores and badges. Call it in the transaction that changed the history.
 * It locks first and counts in a later statement, so of two changes at once the second counts both.
 * `whileLocked` is for a change that depends on the rest of these members' history.
 */
export async function recomputeScores(
  ctx: Context,
  userIds: string[],
  whileLocked?: () => Promise<void>,
): Promise<void> {
  const locked = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), ne(users.accountState, 'deleted')))
    .orderBy(users.id)
    .for('no key update');
  await whileLocked?.();
  const ids = locked.map(({ id }) => id);
  const changes = (await readRecords(ctx, ids)).map((record) => ({ id: record.id, ...scoresOf(record) }));
  await ctx.db
    .update(users)
    .set({
      participationScore: sql`changed."participationScore"`,
      hostingScore: sql`changed."hostingScore"`,
      ratingAvg: sql`changed."ratingAvg"`,
      ratingCount: sql`changed."ratingCount"`,
      badges: sql`changed.badges`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(changes)}::text::json) as changed(
        id uuid, "participationScore" int, "hostingScore" int, "ratingAvg" float8, "ratingCount" int, badges text[])`,
    )
    .where(and(inArray(users.id, ids), eq(users.id, sql`changed.id`)));
  ctx.live.refresh(ids, ['me', 'users', 'ratings', 'past-sessions']);
}
