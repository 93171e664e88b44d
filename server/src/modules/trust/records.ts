import { TRUST_WINDOWS } from '@hanin/contract/trust';
import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { countUnlessOverlapping } from './counting';
import { recomputeScores, tally } from './scores';
import { helpfulAnswers, participations, pastSessions } from './tables';

export interface SessionEnd {
  sessionId: string;
  meetupId: string;
  hostId: string;
  title: string;
  regionId: string;
  startedAt: Date;
  endedAt: Date;
  /** It was cancelled after its start. */
  cancelled?: boolean;
  /** Those on its record. */
  attendeeIds: readonly string[];
  /** Those of them who were ticked off as arrived. */
  arrivedIds?: readonly string[];
}

/** Records a session that took place, and updates the scores. A repeat changes nothing. */
export function recordSessionEnd(ctx: Context, end: SessionEnd): Promise<void> {
  const { sessionId, attendeeIds, arrivedIds = [], ...session } = end;
  return ctx.transaction(async () => {
    const [created] = await ctx.db
      .insert(pastSessions)
      .values({ ...session, id: sessionId, counts: false })
      .onConflictDoNothing()
      .returning();
    const others = [...new Set(attendeeIds)].filter((userId) => userId !== session.hostId);
    // A session is hosted only if someone besides the host is on its record.
    if (!created || others.length === 0) return;
    const { endedAt } = session;
    await ctx.db
      .insert(participations)
      .values(
        others.map((userId) => ({ sessionId, userId, endedAt, counts: false, arrived: arrivedIds.includes(userId) })),
      );
    const everyone = [session.hostId, ...others];
    await recomputeScores(ctx, everyone, () => countUnlessOverlapping(ctx, created, everyone));
  });
}

/** Moves a question's one helpful mark to a member, or takes it back with null. Returns whose counts changed. */
export function setHelpfulAnswer(ctx: Context, questionId: string, userId: string | null): Promise<string[]> {
  return ctx.transaction(async () => {
    // The empty update locks the row and tells who had the mark.
    const before = singleRow(
      await ctx.db
        .insert(helpfulAnswers)
        .values({ questionId })
        .onConflictDoUpdate({ target: helpfulAnswers.questionId, set: { questionId } })
        .returning(),
    );
    if (before.userId === userId) return [];
    await ctx.db.update(helpfulAnswers).set({ userId }).where(eq(helpfulAnswers.questionId, questionId));
    const changed = [before.userId, userId].filter((id) => id !== null);
    await recomputeScores(ctx, changed);
    return changed;
  });
}

/** A member's no-shows of the last 90 days, as a column. `now` is a time or a placeholder for one. */
export function recentNoShows(userId: SQLWrapper, now: Date | SQLWrapper): SQL<number> {
  const since = sql`${now}::timestamptz - ${sql.raw(`interval '${TRUST_WINDOWS.recentNoShows} milliseconds'`)}`;
  return tally(
    participations,
    sql`${participations.userId} = ${userId} and ${participations.noShow} and ${participations.endedAt} > ${since}`,
  );
}
