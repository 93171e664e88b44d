import { commonErrors } from '@hanin/contract/errors';
import { linkTo } from '@hanin/contract/content';
import type { Localized } from '@hanin/contract/language';
import { localDay } from '@hanin/contract/time';
import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { postNotice } from '../chat/group-posts';
import { setNotice } from '../chat/groups';
import { users } from '../members/tables';
import { aboutItem, notify } from '../notifications/notify';
import { closeMeetup, dropMissedSessions } from './catch-up';
import { asHost, asOrganiser } from './lock';
import { NEWS } from './news';
import { attendeesOf, refreshScreens, tell, tellGroup } from './notifications';
import { recordSession } from './record';
import { changeMeetup, changeSession, comingSessions, isScheduled, nextReminder, settleSchedule } from './schedule';
import { settleWaitlist } from './seats';
import { dropSeats } from './session-seats';
import { hasStarted, requireHost, WITHHELD_TITLE } from './state';
import { attendances, isMembership, meetups, sessions, type Meetup } from './tables';

const HOSTS_AGAIN: Localized = {
  ko: '함께했던 {name} 님이 ‘{title}’ 모임을 다시 열었어요',
  en: '{name}, whose meetup you joined, is hosting “{title}”',
};

/** Cancels the whole meetup. Those on the record of a session under way can still rate it. The caller holds the lock. */
export async function callOff(ctx: Context, meetup: Meetup, words?: { text: string; authorId: string }): Promise<void> {
  const reached = (await comingSessions(ctx, meetup)).filter(isScheduled);
  const underWay = meetup.phase === 'active' && reached.find((session) => hasStarted(ctx, session));
  if (underWay) await recordSession(ctx, meetup, underWay, 'cancelled');
  const own = eq(sessions.meetupId, meetup.id);
  await ctx.db
    .update(sessions)
    .set({ state: 'cancelled', remindAt: null })
    .where(and(own, eq(sessions.state, 'scheduled')));
  await dropSeats(ctx, own);
  await closeMeetup(ctx, meetup, 'cancelled');
  // Without its title, only the date tells attendees which meetup is meant.
  const news = meetup.title === WITHHELD_TITLE ? NEWS.cancelledUntitled : NEWS.cancelled;
  await tellGroup(ctx, meetup, news, { by: meetup.hostId, reached, words });
}

export function cancelMeetup(ctx: Context, viewerId: string, id: string): Promise<void> {
  return asHost(ctx, viewerId, id, (meetup) => callOff(ctx, meetup));
}

export function resumeGroup(ctx: Context, viewerId: string, id: string): Promise<void> {
  return asOrganiser(ctx, viewerId, id, async (meetup) => {
    if (meetup.phase !== 'paused') return;
    const now = ctx.clock.now();
    refreshScreens(ctx, await dropMissedSessions(ctx, meetup, lte(sessions.startAt, now)));
    const reached = (await comingSessions(ctx, meetup)).filter(isScheduled);
    for (const session of reached) await changeSession(ctx, session, { remindAt: nextReminder(now, session.startAt) });
    await changeMeetup(ctx, meetup, { phase: 'active', runningSince: now });
    await settleSchedule(ctx, meetup);
    await tellGroup(ctx, meetup, NEWS.resumed, { by: viewerId, reached });
    await settleWaitlist(ctx, meetup);
  });
}

export function pinNotice(
  ctx: Context,
  viewerId: string,
  id: string,
  notice: { text: string | null; version?: number },
): Promise<void> {
  return asOrganiser(ctx, viewerId, id, async (meetup) => {
    if (notice.text && meetup.takenDown) throw new Refusal(commonErrors.forbidden);
    await changeMeetup(ctx, meetup, { version: nextVersion(meetup, notice) });
    if (!notice.text) return setNotice(ctx, meetup.chatId, null);
    await postNotice(ctx, meetup.chatId, notice.text, viewerId);
    const everyone = [meetup.hostId, ...(await attendeesOf(ctx, meetup))];
    await tell(ctx, meetup, everyone, NEWS.noticePinned, {
      actorId: viewerId,
      link: `/rooms/${meetup.chatId}?notice=1`,
    });
  });
}

/** Tells the members of one of the host's earlier meetups about a new one. Each hears at most once a day for each earlier meetup. */
export function tellPastAttendees(ctx: Context, viewerId: string, id: string, pastId: string): Promise<void> {
  return asHost(ctx, viewerId, id, async (meetup) => {
    const [past] = await ctx.db.select().from(meetups).where(eq(meetups.id, pastId));
    requireHost(viewerId, orRefuse(past));
    if (meetup.hidden) throw new Refusal(commonErrors.forbidden);
    const members = await ctx.db
      .select({ id: users.id })
      .from(attendances)
      .innerJoin(users, eq(users.id, attendances.userId))
      .where(
        and(eq(attendances.meetupId, pastId), isMembership, meetup.womenOnly ? eq(users.gender, 'female') : undefined),
      );
    await notify(ctx, {
      to: members.map((member) => member.id),
      kind: 'meetup',
      actorId: viewerId,
      text: HOSTS_AGAIN,
      slots: { title: meetup.title },
      link: linkTo('meetup', id),
      about: aboutItem('meetup', id),
      once: `hosts-again:${pastId}:${localDay(ctx.clock.now(), 'UTC')}`,
    });
  });
}
