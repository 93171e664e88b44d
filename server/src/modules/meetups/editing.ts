import { meetupErrors, type MeetupChanges } from '@hanin/contract/meetups';
import { localDay, wallClock } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { renameGroup } from '../chat/groups';
import { attachPhotos } from '../media/photos';
import { regionOf } from '../regions/catalogue';
import { requireWoman } from './audience';
import { changedFields, derivedFields, MEETUP_TEXTS, PLACE_FIELDS, writtenBy } from './fields';
import { asHost } from './lock';
import { NEWS } from './news';
import { tellGroup } from './notifications';
import { changeMeetup, changeSession, comingSessions, isScheduled, settleSchedule, updateGuestStays } from './schedule';
import { settleWaitlist } from './seats';
import { clearDefaultSeats, clearSkips, seatMembersByDefault } from './session-seats';
import { hasStarted, requireNotStarted, requireRunning, retimed } from './state';
import { attendances, type Meetup, type Session } from './tables';
import { followsGroup, occurrenceFrom, ruleOf, usualDaysFrom } from './weekly-rule';

/** The new rule and its first day, or nothing if the changes leave the schedule as it is. */
function newRule(
  ctx: Context,
  meetup: Meetup,
  coming: Session[],
  changes: MeetupChanges,
): ReturnType<typeof ruleOf> | undefined {
  const { startLocal, weekday } = changes;
  const { timeZone } = regionOf(meetup.regionId);
  const shown = wallClock(meetup.startAt, timeZone);
  const usual = `${localDay((coming.find(followsGroup) ?? meetup).startAt, timeZone)}T${meetup.localTime}`;
  const isNewWeekday = meetup.weekday !== null && weekday != null && weekday !== meetup.weekday;
  // A client that sends the whole form back repeats the start that it was shown.
  if ([undefined, shown, usual].includes(startLocal) && !isNewWeekday) return undefined;
  requireNotStarted(ctx, meetup);
  return ruleOf(ctx.clock.now(), meetup, startLocal ?? usual, weekday);
}

async function requireAllowed(ctx: Context, meetup: Meetup, coming: Session[], changes: MeetupChanges): Promise<void> {
  const count = Math.max(meetup.seatsTaken, ...coming.map(({ goingCount }) => goingCount));
  if (changes.capacity !== undefined && changes.capacity < count)
    throw new Refusal(meetupErrors.capacity_below_attendees, { field: 'capacity', slots: { count } });
  if (changedFields(['womenOnly'], meetup, changes).length === 0) return;
  if (changes.womenOnly) await requireWoman(ctx, meetup.hostId);
  // Switching it on would mislead those who join later, and switching it off would publish the members' gender.
  if (await ctx.db.$count(attendances, eq(attendances.meetupId, meetup.id)))
    throw new Refusal(meetupErrors.women_only_fixed, { field: 'womenOnly' });
}

/** Gives the group's time and place to the coming sessions that were not edited singly, and tells everyone. */
async function updateSessions(
  ctx: Context,
  meetup: Meetup,
  coming: Session[],
  by: string,
  firstDay?: string,
): Promise<void> {
  const { placeName, lat, lng, regionId } = meetup;
  const { timeZone } = regionOf(regionId);
  const weeks = coming.toSorted((a, b) => a.usualDay.localeCompare(b.usualDay));
  const days = firstDay ? usualDaysFrom(firstDay, weeks) : [];
  const [moved, relocated, onOtherDay]: [Session[], Session[], string[]] = [[], [], []];

  for (const [index, session] of weeks.entries()) {
    const usualDay = days[index] ?? session.usualDay;
    if (session.isEdited) {
      if (usualDay !== session.usualDay) await changeSession(ctx, session, { usualDay });
      continue;
    }
    const times = retimed(
      ctx,
      session,
      firstDay ? occurrenceFrom(usualDay, meetup) : session.startAt,
      meetup.durationMin,
    );
    const isMoved = changedFields(['startAt', 'endAt'], session, times).length > 0;
    const isRelocated = changedFields(PLACE_FIELDS, session, meetup).length > 0;
    if (!isMoved && !isRelocated) continue;
    if (isMoved && isScheduled(session)) moved.push(session);
    if (isRelocated && isScheduled(session)) relocated.push(session);
    if (localDay(times.startAt, timeZone) !== localDay(session.startAt, timeZone)) onOtherDay.push(session.id);
    const authors = { ...session.authors, placeName: meetup.authors?.placeName ?? meetup.hostId };
    await changeSession(ctx, session, { ...times, usualDay, placeName, lat, lng, authors });
  }

  meetup.lastDay = days.toSorted().at(-1) ?? meetup.lastDay;
  await clearSkips(ctx, meetup, onOtherDay);
  await updateGuestStays(ctx, meetup);
  await settleSchedule(ctx, meetup);
  if (moved.length > 0) await tellGroup(ctx, meetup, NEWS.moved, { by, session: moved[0], reached: moved });
  if (relocated.length > 0) await tellGroup(ctx, meetup, NEWS.relocated, { by, reached: relocated });
}

async function switchRsvp(ctx: Context, meetup: Meetup, coming: Session[]): Promise<void> {
  const idsAfter = (moment: Date): string[] => coming.filter(({ startAt }) => startAt > moment).map(({ id }) => id);
  // Members count on their seat at the coming session, so `optIn` starts with the one after it.
  if (meetup.rsvp === 'optIn') await clearDefaultSeats(ctx, idsAfter(meetup.startAt));
  else await seatMembersByDefault(ctx, meetup, idsAfter(ctx.clock.now()));
  await tellGroup(ctx, meetup, NEWS[meetup.rsvp], { by: meetup.hostId });
}

/** The caller holds the lock, and has checked that `editorId` may make these changes. */
export async function applyMeetupChanges(
  ctx: Context,
  meetup: Meetup,
  editorId: string,
  changes: MeetupChanges,
): Promise<void> {
  requireRunning(meetup);
  const before = { ...meetup };
  const version = nextVersion(meetup, changes);
  const { startLocal, weekday, ...plain } = changes;
  const coming = (await comingSessions(ctx, meetup)).filter(
    (session) => isScheduled(session) || !hasStarted(ctx, session),
  );
  await requireAllowed(ctx, meetup, coming, changes);
  const schedule = newRule(ctx, meetup, coming, changes);
  const rewritten = changedFields(MEETUP_TEXTS, meetup, changes);
  const hasNewPhotos = changedFields(['photoUrls'], meetup, changes).length > 0;

  await changeMeetup(ctx, meetup, {
    ...plain,
    ...schedule?.rule,
    ...derivedFields({ ...meetup, ...plain }),
    version,
    authors: { ...meetup.authors, ...writtenBy(editorId, rewritten) },
    writerId: hasNewPhotos || rewritten.some((field) => field !== 'placeName') ? null : meetup.writerId,
  });
  if (hasNewPhotos) await attachPhotos(ctx, editorId, { kind: 'meetup', id: meetup.id }, meetup.photoUrls);
  if (meetup.title !== before.title) await renameGroup(ctx, meetup.chatId, meetup.title);
  await updateSessions(ctx, meetup, coming, editorId, schedule?.firstDay);
  if (meetup.rsvp !== before.rsvp) await switchRsvp(ctx, meetup, coming);
  await settleWaitlist(ctx, meetup);
}

export function updateMeetup(ctx: Context, viewerId: string, id: string, changes: MeetupChanges): Promise<void> {
  return asHost(ctx, viewerId, id, async (meetup) => {
    await applyMeetupChanges(ctx, meetup, viewerId, changes);
    if (!meetup.hasPublicPage) await changeMeetup(ctx, meetup, { hasPublicPage: true });
  });
}
