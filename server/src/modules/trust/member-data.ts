import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { users } from '../members/tables';
import { NO_RECORD, scoresOf } from './scores';
import { helpfulAnswers, participations, pastSessions, ratings } from './tables';

/** The sessions and the stars given stay, without words, because other members' scores rest on them. */
export async function eraseTrust(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(ratings).where(eq(ratings.hostId, userId));
  await ctx.db.update(ratings).set({ comment: null }).where(eq(ratings.raterId, userId));
  await ctx.db.delete(helpfulAnswers).where(eq(helpfulAnswers.userId, userId));
  await ctx.db.update(users).set(scoresOf(NO_RECORD)).where(eq(users.id, userId));
}

export async function exportTrust(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const session = { title: pastSessions.title, regionId: pastSessions.regionId, endedAt: pastSessions.endedAt };
  return {
    sessionsHosted: await ctx.db.select(session).from(pastSessions).where(eq(pastSessions.hostId, userId)),
    sessionsJoined: await ctx.db
      .select({ ...session, noShow: participations.noShow })
      .from(participations)
      .innerJoin(pastSessions, eq(pastSessions.id, participations.sessionId))
      .where(eq(participations.userId, userId)),
    ratingsGiven: await ctx.db
      .select({ ...session, stars: ratings.stars, comment: ratings.comment, createdAt: ratings.createdAt })
      .from(ratings)
      .innerJoin(pastSessions, eq(pastSessions.id, ratings.sessionId))
      .where(eq(ratings.raterId, userId)),
  };
}
