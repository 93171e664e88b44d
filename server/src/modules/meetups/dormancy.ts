import { DAY } from '@hanin/contract/time';
import { and, desc, eq, exists, gt, not, sql } from 'drizzle-orm';
import { later } from '../../platform/clock';
import { perServer, type Context } from '../../platform/context';
import { pause } from '../../platform/database/batches';
import { users } from '../members/tables';
import { organisers, participations, pastSessions } from '../trust/tables';
import { NEWS } from './news';
import { tellGroup } from './notifications';
import { changeMeetup, comingSessions } from './schedule';
import { organiserVisits, sessions, type Meetup } from './tables';

const DORMANT_WEEKS = 4;
const VISITS_PER_WRITE = 200;

/** Who has used the app since the last sweep. It is kept in memory, because a read must not write. */
const unsavedVisits = perServer(() => new Map<string, Date>());

export function noteVisit(ctx: Context, userId: string): void {
  unsavedVisits(ctx).set(userId, ctx.clock.now());
}

/** A sweep that stores the visits of hosts and co-hosts, and forgets everyone else's. */
export async function saveVisits(ctx: Context): Promise<void> {
  const unsaved = unsavedVisits(ctx);
  const visits = [...unsaved].map(([id, at]) => ({ id, at }));
  while (visits.length > 0) {
    const batch = visits.splice(0, VISITS_PER_WRITE);
    // Locking each member's row makes this wait for a deletion that is under way, and then leave that member out.
    await ctx.db
      .insert(organiserVisits)
      .select(
        sql`select ${users.id}, visit.at
        from json_to_recordset(${JSON.stringify(batch)}::text::json) as visit(id uuid, at timestamptz)
        join ${users} on ${users.id} = visit.id and ${users.accountState} <> 'deleted'
        where exists (select from ${organisers} where ${organisers.userId} = ${users.id})
        order by ${users.id} for key share of ${users}`,
      )
      .onConflictDoUpdate({
        target: organiserVisits.userId,
        set: { seenAt: sql`excluded.seen_at` },
        setWhere: sql`${organiserVisits.seenAt} < excluded.seen_at - interval '1 hour'`,
      });
    for (const { id, at } of batch) if (unsaved.get(id) === at) unsaved.delete(id);
    await pause(ctx);
  }
}

/**
 * When the group counts as dormant, or null if it is in use. Besides four weeks, four sessions must have passed,
 * so that a break or a start far ahead does not count.
 */
async function dormantFrom(ctx: Context, meetup: Meetup): Promise<Date | null> {
  const hadCompany = exists(ctx.db.select().from(participations).where(eq(participations.sessionId, pastSessions.id)));
  const held = and(
    eq(pastSessions.meetupId, meetup.id),
    gt(pastSessions.endedAt, meetup.runningSince),
    not(pastSessions.cancelled),
  );
  const latestEnds = async (condition: typeof held, limit: number): Promise<Date[]> =>
    (
      await ctx.db
        .select({ at: pastSessions.endedAt })
        .from(pastSessions)
        .where(condition)
        .orderBy(desc(pastSessions.endedAt))
        .limit(limit)
    ).map(({ at }) => at);
  const fourthLatest = (await latestEnds(held, DORMANT_WEEKS))[DORMANT_WEEKS - 1];
  if (!fourthLatest) return null;

  const hosts = await ctx.db
    .select({ id: organisers.userId, seenAt: organiserVisits.seenAt })
    .from(organisers)
    .leftJoin(organiserVisits, eq(organiserVisits.userId, organisers.userId))
    .where(eq(organisers.meetupId, meetup.id));
  const visits = hosts.flatMap(({ id, seenAt }) => unsavedVisits(ctx).get(id) ?? seenAt ?? []);
  const latest = (times: Date[]): number => Math.max(Number(meetup.runningSince), ...times.map(Number));
  const quietSince = new Date(Math.min(latest(visits), latest(await latestEnds(and(held, hadCompany), 1))));
  return quietSince < fourthLatest ? later(quietSince, DORMANT_WEEKS * 7 * DAY) : null;
}

/** Pauses a group after four weeks in which no host opened the app, or nobody else came. The caller holds its lock. */
export async function pauseIfDormant(ctx: Context, meetup: Meetup): Promise<void> {
  const now = ctx.clock.now();
  const from = await dormantFrom(ctx, meetup);
  // A session that is under way is left to finish. The group is looked at again when it ends.
  if (!from || meetup.startAt <= now) return;
  if (from > now) {
    if (!meetup.checkAt || from < meetup.checkAt) await changeMeetup(ctx, meetup, { checkAt: from });
    return;
  }
  await changeMeetup(ctx, meetup, { phase: 'paused', checkAt: null });
  await ctx.db
    .update(sessions)
    .set({ remindAt: null })
    .where(and(eq(sessions.meetupId, meetup.id), gt(sessions.endAt, now)));
  await tellGroup(ctx, meetup, NEWS.paused, { reached: await comingSessions(ctx, meetup) });
}
