import { MINUTE } from '@hanin/contract/time';
import { and, eq, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import { perServer, type Context } from '../../platform/context';
import { withMeetupLock } from './lock';
import { attendeesOf, NEWS, tell } from './notices';
import { nextReminder } from './schedule';
import { meetups, sessions } from './tables';

async function endDue(ctx: Context, which?: SQL): Promise<void> {
  const due = await ctx.db
    .select({ id: meetups.id })
    .from(meetups)
    .where(and(sql`${meetups.phase} = 'active'`, lte(meetups.endAt, ctx.clock.now()), which));
  // Taking the lock is what ends them.
  for (const { id } of due) await withMeetupLock(ctx, id, async () => undefined);
}

export function endDueSessions(ctx: Context): Promise<void> {
  return endDue(ctx);
}

const lastRoll = perServer(() => ({ minute: NaN, done: Promise.resolve() }));

/**
 * Reads call this first, so that a weekly group shows its next session however late the sweep is.
 * Sessions end on whole minutes, so one look a minute is enough. Never call it in a transaction.
 */
export function rollWeeklyGroups(ctx: Context): Promise<void> {
  const roll = lastRoll(ctx);
  const minute = Math.floor(ctx.clock.now().getTime() / MINUTE);
  if (roll.minute !== minute) {
    roll.minute = minute;
    roll.done = endDue(ctx, isNotNull(meetups.weekday)).catch((error: unknown) => {
      roll.minute = NaN;
      throw error;
    });
  }
  return roll.done;
}

export async function sendReminders(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const isDue = lte(sessions.remindAt, now);
  for (const { id, meetupId } of await ctx.db.select().from(sessions).where(isDue)) {
    await withMeetupLock(ctx, meetupId, async (meetup) => {
      // Of several processes, only the one whose update finds it still due sends it.
      const claimed = await ctx.db
        .update(sessions)
        .set({ remindAt: nextReminder(now, meetup.startAt) })
        .where(and(eq(sessions.id, id), isDue))
        .returning();
      if (claimed.length === 0 || meetup.startAt <= now) return;
      await tell(
        ctx,
        meetup,
        [meetup.hostId, ...(await attendeesOf(ctx, meetup, { goingOnly: true }))],
        NEWS.reminder,
        { kind: 'reminder' },
      );
    });
  }
}
