import { and, eq, lte } from 'drizzle-orm';
import { type Context } from '../../platform/context';
import { forEachRow } from '../../platform/database/batches';
import { lockRow, withMeetupLock } from './lock';
import { attendeesOf, NEWS, tell } from './notifications';
import { catchUp, nextReminder } from './schedule';
import { meetups, sessions } from './tables';

export function endDueSessions(ctx: Context): Promise<void> {
  const due = and(eq(meetups.phase, 'active'), lte(meetups.endAt, ctx.clock.now()));
  return forEachRow(ctx, { key: meetups.id, where: due }, async (id) => catchUp(ctx, await lockRow(ctx, id)));
}

export function sendReminders(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const isDue = lte(sessions.remindAt, now);
  return forEachRow(ctx, { key: sessions.meetupId, where: isDue }, (meetupId) =>
    withMeetupLock(ctx, meetupId, async (meetup) => {
      // Of several processes, only the one whose update finds it still due sends it.
      const claimed = await ctx.db
        .update(sessions)
        .set({ remindAt: nextReminder(now, meetup.startAt) })
        .where(and(eq(sessions.meetupId, meetupId), isDue))
        .returning();
      if (claimed.length === 0 || meetup.startAt <= now) return;
      const going = [meetup.hostId, ...(await attendeesOf(ctx, meetup, { goingOnly: true }))];
      await tell(ctx, meetup, going, NEWS.reminder, { kind: 'reminder' });
    }),
  );
}
