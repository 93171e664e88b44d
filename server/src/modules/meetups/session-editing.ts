import { commonErrors } from '@hanin/contract/errors';
import { fill } from '@hanin/contract/language';
import { sessionErrors, type SessionChanges } from '@hanin/contract/sessions';
import { localDay, wallClock } from '@hanin/contract/time';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { regionOf } from '../regions/catalogue';
import { momentOf } from '../regions/wall-clock';
import { applyMeetupChanges } from './editing';
import { changedFields, PLACE_FIELDS, writtenBy } from './fields';
import { callOff } from './hosting';
import { manageSession } from './lock';
import { NEWS } from './news';
import { refreshScreens, tellGroup, wordedTime } from './notifications';
import { recordSession } from './record';
import { changeSession, comingSessions, isScheduled, settleSchedule, updateGuestStays } from './schedule';
import { closeRequests } from './seats';
import { clearSkips, seatMembersByDefault } from './session-seats';
import { durationOf, hasStarted, requireHost, requireNotStarted, requireScheduled, retimed } from './state';
import type { Meetup, Session } from './tables';
import { requireBookable } from './weekly-rule';

async function requireNoOverlap(ctx: Context, meetup: Meetup, session: Session): Promise<void> {
  const overlaps = (other: Session): boolean =>
    other.id !== session.id && isScheduled(other) && other.startAt < session.endAt && other.endAt > session.startAt;
  if ((await comingSessions(ctx, meetup)).some(overlaps))
    throw new Refusal(sessionErrors.session_overlaps, { field: 'startLocal' });
}

type TimeAndPlace = Omit<SessionChanges, 'note' | 'version'>;

async function editOneWeek(
  ctx: Context,
  meetup: Meetup,
  session: Session,
  by: string,
  changes: TimeAndPlace,
): Promise<void> {
  const { timeZone } = regionOf(meetup.regionId);
  const before = { ...session };
  const { startLocal, durationMin = durationOf(session), ...place } = changes;
  const hasNewStart = startLocal !== undefined && startLocal !== wallClock(session.startAt, timeZone);
  const times = retimed(ctx, session, hasNewStart ? momentOf(startLocal, timeZone) : session.startAt, durationMin);
  if (hasNewStart) requireBookable(ctx.clock.now(), times.startAt);
  const isMoved = changedFields(['startAt', 'endAt'], session, times).length > 0;
  const isRelocated = changedFields(PLACE_FIELDS, session, place).length > 0;
  if (!isMoved && !isRelocated) return;

  const authors = { ...session.authors, ...writtenBy(by, changedFields(['placeName'], session, place)) };
  await changeSession(ctx, session, { ...times, ...place, authors, isEdited: true });
  if (isMoved) {
    await requireNoOverlap(ctx, meetup, session);
    if (localDay(session.startAt, timeZone) !== localDay(before.startAt, timeZone))
      await clearSkips(ctx, meetup, [session.id]);
    await updateGuestStays(ctx, meetup);
    await settleSchedule(ctx, meetup);
    const news = hasNewStart ? fill(NEWS.sessionMoved, { before: wordedTime(before) }) : NEWS.moved;
    await tellGroup(ctx, meetup, news, { by, session });
  }
  if (isRelocated) await tellGroup(ctx, meetup, NEWS.sessionRelocated, { by, session });
}

export function updateSession(ctx: Context, viewerId: string, id: string, changes: SessionChanges): Promise<void> {
  return manageSession(ctx, viewerId, id, async (meetup, session) => {
    requireScheduled(session);
    const { note, version, ...timeAndPlace } = changes;
    nextVersion(session, { version });
    // A note alone does not count as editing the session singly: it still follows the group's time and place.
    if (changedFields(['note'], session, changes).length > 0)
      await changeSession(ctx, session, { note: note || null, authors: { ...session.authors, note: viewerId } });
    if (meetup.type === 'oneOff') await applyMeetupChanges(ctx, meetup, viewerId, timeAndPlace);
    else await editOneWeek(ctx, meetup, session, viewerId, timeAndPlace);
  });
}

export function cancelSession(
  ctx: Context,
  viewer: Viewer,
  id: string,
  reason: string | null | undefined,
): Promise<void> {
  return manageSession(ctx, viewer.id, id, async (meetup, session) => {
    requireScheduled(session);
    // A suspended host may cancel, but may not write to the group.
    if (reason && viewer.accountState === 'suspended') throw new Refusal(commonErrors.suspended, { field: 'reason' });
    const words = reason ? { text: reason, authorId: viewer.id } : undefined;
    if (reason)
      await changeSession(ctx, session, {
        cancelReason: reason,
        authors: { ...session.authors, cancelReason: viewer.id },
      });
    if (meetup.type === 'oneOff') {
      requireHost(viewer.id, meetup);
      return callOff(ctx, meetup, words);
    }

    if (hasStarted(ctx, session)) await recordSession(ctx, meetup, session, 'cancelled');
    else await changeSession(ctx, session, { state: 'cancelled' });
    refreshScreens(ctx, await closeRequests(ctx, meetup, [id]));
    await tellGroup(ctx, meetup, NEWS.sessionCancelled, { by: viewer.id, session, words });
    await settleSchedule(ctx, meetup);
    // Cancelling every week adds a new one each time, which must not go on for ever.
    if (!hasStarted(ctx, meetup)) requireBookable(ctx.clock.now(), meetup.startAt);
  });
}

/** Those who had a seat when it was cancelled still have it. */
export function restoreSession(ctx: Context, viewerId: string, id: string): Promise<void> {
  return manageSession(ctx, viewerId, id, async (meetup, session) => {
    if (isScheduled(session)) return;
    requireNotStarted(ctx, session);
    await requireNoOverlap(ctx, meetup, session);
    await changeSession(ctx, session, { state: 'scheduled', cancelReason: null });
    await seatMembersByDefault(ctx, meetup, [id]);
    await settleSchedule(ctx, meetup);
    await tellGroup(ctx, meetup, NEWS.sessionRestored, { by: viewerId, session });
  });
}
