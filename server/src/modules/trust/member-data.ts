import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { readInBatches } from '../../platform/database/read-in-batches';
import { helpfulAnswers, participations, pastSessions, ratings } from './tables';

/** The sessions and the stars that the member gave stay, because other members' scores rest on them. */
export async function eraseTrust(ctx: Context, userId: string): Promise<void> {
  await deleteInBatches(ctx, ratings, eq(ratings.hostId, userId));
  await deleteInBatches(ctx, helpfulAnswers, eq(helpfulAnswers.userId, userId));
}

export async function exportTrust(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const session = { title: pastSessions.title, regionId: pastSessions.regionId, endedAt: pastSessions.endedAt };
  return {
    sessionsHosted: readInBatches(ctx, {
      select: session,
      from: pastSessions,
      where: eq(pastSessions.hostId, userId),
      orderBy: [pastSessions.endedAt, pastSessions.id],
    }),
    sessionsJoined: readInBatches(ctx, {
      select: { ...session, noShow: participations.noShow },
      from: participations,
      innerJoin: [pastSessions, eq(pastSessions.id, participations.sessionId)],
      where: eq(participations.userId, userId),
      orderBy: [participations.endedAt, participations.sessionId],
    }),
    ratingsGiven: readInBatches(ctx, {
      select: { ...session, stars: ratings.stars, comment: ratings.comment, createdAt: ratings.createdAt },
      from: ratings,
      innerJoin: [pastSessions, eq(pastSessions.id, ratings.sessionId)],
      where: eq(ratings.raterId, userId),
      orderBy: [ratings.sessionId],
    }),
  };
}
