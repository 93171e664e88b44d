import { randomUUID } from 'node:crypto';
import { meetupErrors } from '@hanin/contract/meetups';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { setNotice } from '../chat/groups';
import { postSystemLine } from '../chat/posting';
import { accountStateAt } from '../members/account-state';
import { users } from '../members/tables';
import { visibleTo } from '../members/visibility';
import { meetupOfSession, requireComing } from './attendance';
import { endBlockedRequests } from './lapses';
import { asHost } from './lock';
import { attendeesOf, NEWS, tell, tellGroup } from './notifications';
import { closeMeetup, closeSession, scheduleNextWeek } from './schedule';
import { swapHost } from './seats';
import { requireNotStarted } from './state';
import { attendances, meetups, type Meetup } from './tables';

/** A session that is under way counts as held, so its attendees can still rate it. The caller holds the lock. */
export async function callOff(ctx: Context, meetup: Meetup): Promise<void> {
  await closeSession(ctx, meetup, meetup.startAt <= ctx.clock.now() ? 'done' : 'cancelled');
  await closeMeetup(ctx, meetup, 'cancelled');
  await tellGroup(ctx, meetup, NEWS.cancelled);
}

export function cancelMeetup(ctx: Context, viewerId: string, id: string): Promise<void> {
  return asHost(ctx, viewerId, id, (meetup) => callOff(ctx, meetup));
}

export async function cancelSession(ctx: Context, viewerId: string, sessionId: string): Promise<void> {
  await asHost(ctx, viewerId, await meetupOfSession(ctx, sessionId), async (meetup) => {
    await requireComing(ctx, sessionId);
    requireNotStarted(ctx, meetup);
    if (meetup.weekday === null) return callOff(ctx, meetup);
    await closeSession(ctx, meetup, 'cancelled');
    await tellGroup(ctx, meetup, NEWS.sessionCancelled);
    await scheduleNextWeek(ctx, meetup);
  });
}

export function handOver(ctx: Context, viewerId: string, id: string, userId: string): Promise<void> {
  return asHost(ctx, viewerId, id, async (meetup) => {
    // Whoever hosts a session is the one who is rated for it.
    requireNotStarted(ctx, meetup);
    const [successor] = await ctx.db
      .select({ attendance: attendances, accountState: users.accountState, suspendedUntil: users.suspendedUntil })
      .from(attendances)
      .innerJoin(users, eq(users.id, attendances.userId))
      .where(
        and(
          eq(attendances.meetupId, id),
          eq(attendances.userId, userId),
          eq(attendances.state, 'approved'),
          visibleTo(viewerId, attendances.userId),
        ),
      );
    const { attendance, ...account } = orRefuse(successor, meetupErrors.not_an_attendee);
    if (accountStateAt(ctx.clock.now(), account) !== 'active') throw new Refusal(meetupErrors.cannot_host);
    await swapHost(ctx, meetup, attendance, randomUUID());
    await postSystemLine(ctx, meetup.chatId, NEWS.handedOver, userId);
    const others = (await attendeesOf(ctx, meetup)).filter((each) => each !== viewerId);
    await tell(ctx, meetup, others, NEWS.handedOver, { actorId: userId });
    await tell(ctx, meetup, [userId], NEWS.madeHost);
    await endBlockedRequests(ctx, eq(attendances.meetupId, id));
  });
}

export function pinNotice(
  ctx: Context,
  viewerId: string,
  id: string,
  { text, version }: { text: string | null; version?: number },
): Promise<void> {
  return asHost(ctx, viewerId, id, async (meetup) => {
    await ctx.db
      .update(meetups)
      .set({ version: nextVersion(meetup, { version }) })
      .where(eq(meetups.id, id));
    await setNotice(ctx, meetup.chatId, text || null, viewerId);
    if (!text) return;
    await postSystemLine(ctx, meetup.chatId, NEWS.noticePinned);
    await tell(ctx, meetup, await attendeesOf(ctx, meetup), NEWS.noticePinned, { actorId: viewerId });
  });
}
