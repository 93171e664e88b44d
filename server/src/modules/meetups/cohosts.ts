import { randomUUID } from 'node:crypto';
import { hostingErrors } from '@hanin/contract/hosting';
import { MEETUP_LIMITS, meetupErrors } from '@hanin/contract/meetups';
import { and, eq, isNull, not, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { postSystemLine } from '../chat/posting';
import { holdAccountState } from '../members/account-locks';
import { accountStateAt } from '../members/account-state';
import { users } from '../members/tables';
import { isGone, visibleTo } from '../members/visibility';
import { organisersOf } from '../trust/organisers';
import { organisers } from '../trust/tables';
import { requireWoman } from './audience';
import { MEETUP_TEXTS, writtenBy } from './fields';
import { endBlockedRequests } from './lapses';
import { asHost, asOrganiser, withMeetupLock } from './lock';
import { NEWS } from './news';
import { announceMeetupChange, attendeesOf, tell } from './notifications';
import { changeMeetup } from './schedule';
import { attendancesOf, NEW_ATTENDANCE, saveAttendance } from './seats';
import { releaseSeats, takeFreeSeats } from './session-seats';
import { requireHost, requireNotStarted } from './state';
import { attendances, isMembership, meetups, type Attendance, type Meetup } from './tables';

/** The membership of someone who can be given a host's duties. */
async function candidate(ctx: Context, meetup: Meetup, userId: string): Promise<Attendance> {
  const [member] = await ctx.db
    .select({ attendance: attendances, accountState: users.accountState, suspendedUntil: users.suspendedUntil })
    .from(attendances)
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(and(attendancesOf(meetup.id, userId), isMembership, visibleTo(meetup.hostId, attendances.userId)));
  const { attendance, ...account } = orRefuse(member, meetupErrors.not_an_attendee);
  if (accountStateAt(ctx.clock.now(), account) !== 'active') throw new Refusal(hostingErrors.cannot_host);
  return attendance;
}

const roleOf = (meetupId: string, userId: string): SQL | undefined =>
  and(eq(organisers.meetupId, meetupId), eq(organisers.userId, userId));

export function addCohost(ctx: Context, viewerId: string, id: string, userId: string): Promise<void> {
  return asHost(ctx, viewerId, id, async (meetup) => {
    const attendance = await candidate(ctx, meetup, userId);
    const cohosts = (await organisersOf(ctx, id)).filter((each) => each !== meetup.hostId);
    if (cohosts.includes(userId)) return;
    if (cohosts.length >= MEETUP_LIMITS.cohosts) throw new Refusal(hostingErrors.too_many_cohosts);
    await ctx.db.insert(organisers).values({ meetupId: id, userId, role: 'cohost' });
    await saveAttendance(ctx, { ...attendance, hasOrganised: true });
    await postSystemLine(ctx, meetup.chatId, NEWS.cohostAdded, userId);
    await tell(ctx, meetup, [userId], NEWS.madeCohost);
  });
}

/** The host takes the role away, or a co-host steps down. */
export function removeCohost(ctx: Context, viewerId: string, id: string, userId: string): Promise<void> {
  return asOrganiser(ctx, viewerId, id, async (meetup) => {
    if (userId !== viewerId) requireHost(viewerId, meetup);
    const removed = await ctx.db
      .delete(organisers)
      .where(and(roleOf(id, userId), eq(organisers.role, 'cohost')))
      .returning();
    if (removed.length > 0 && userId !== viewerId) await tell(ctx, meetup, [userId], NEWS.noLongerCohost);
  });
}

/** Nothing changes until the member accepts. A new offer replaces the last. */
export function offerHandover(ctx: Context, viewerId: string, id: string, userId: string): Promise<void> {
  return asHost(ctx, viewerId, id, async (meetup) => {
    await candidate(ctx, meetup, userId);
    if (meetup.handoverTo === userId) return;
    await changeMeetup(ctx, meetup, { handoverTo: userId });
    await tell(ctx, meetup, [userId], NEWS.handoverOffered, { actorId: viewerId });
  });
}

export function dropHandover(ctx: Context, viewerId: string, id: string): Promise<void> {
  return withMeetupLock(ctx, id, async (meetup) => {
    if (viewerId !== meetup.hostId && viewerId !== meetup.handoverTo) throw new Refusal(hostingErrors.no_handover);
    await changeMeetup(ctx, meetup, { handoverTo: null });
    await tell(ctx, meetup, [meetup.hostId], NEWS.handoverDeclined, { actorId: viewerId });
    await announceMeetupChange(ctx, meetup);
  });
}

/** The host and a member trade places. The former host keeps a seat at each session that has one free. */
async function swapHost(ctx: Context, meetup: Meetup, successor: Attendance): Promise<void> {
  const { id: meetupId, hostId: formerId } = meetup;
  const { userId } = successor;
  const [earlier] = await ctx.db
    .select()
    .from(attendances)
    .where(and(attendancesOf(meetupId, formerId), isNull(attendances.sessionId)));
  await saveAttendance(ctx, { ...successor, state: 'left', hasOrganised: true });
  await saveAttendance(ctx, {
    ...NEW_ATTENDANCE,
    id: earlier?.id ?? randomUUID(),
    meetupId,
    userId: formerId,
    state: 'approved',
    hasOrganised: true,
    joinedAt: ctx.clock.now(),
  });
  await releaseSeats(ctx, meetup, userId);
  await takeFreeSeats(ctx, meetup, { userId: formerId, answered: meetup.rsvp === 'optIn' });
  await ctx.db.delete(organisers).where(roleOf(meetupId, userId));
  await ctx.db.update(organisers).set({ userId }).where(roleOf(meetupId, formerId));
  await changeMeetup(ctx, meetup, {
    hostId: userId,
    handoverTo: null,
    writerId: meetup.writerId ?? formerId,
    authors: { ...writtenBy(formerId, MEETUP_TEXTS), ...meetup.authors },
  });
}

export async function acceptHandover(ctx: Context, viewerId: string, id: string): Promise<void> {
  const offered = and(eq(meetups.id, id), eq(meetups.handoverTo, viewerId));
  const [offer] = await ctx.db.select({ hostId: meetups.hostId }).from(meetups).where(offered);
  const { hostId } = orRefuse(offer, hostingErrors.no_handover);
  // This gives the former host a membership, which must not appear after their deletion or ban has been cleaned up.
  await holdAccountState(ctx, hostId);
  await withMeetupLock(ctx, id, async (meetup) => {
    if (!(await ctx.db.$count(meetups, and(offered, eq(meetups.hostId, hostId), not(isGone(hostId))))))
      throw new Refusal(hostingErrors.no_handover);
    // Whoever hosts a session at its start is the one who is rated for it.
    if (meetup.phase === 'active') requireNotStarted(ctx, meetup);
    if (meetup.womenOnly) await requireWoman(ctx, viewerId);
    await swapHost(ctx, meetup, await candidate(ctx, meetup, viewerId));
    await postSystemLine(ctx, meetup.chatId, NEWS.handedOver, viewerId);
    await tell(ctx, meetup, await attendeesOf(ctx, meetup), NEWS.handedOver, { actorId: viewerId });
    await endBlockedRequests(ctx, eq(attendances.meetupId, id));
    await announceMeetupChange(ctx, meetup);
  });
}
