import { meetupErrors } from '@hanin/contract/meetups';
import { PAGE_SIZE } from '@hanin/contract/route';
import type { Session } from '@hanin/contract/sessions';
import { and, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse, Refusal } from '../../platform/refusal';
import { isGone, notBlocked, VIEWER } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { areaAround } from './area';
import { isActive, isPageOpenToGender, isPageVisible, NOW, viewerHasAttendance } from './audience';
import { isAmongOwn } from './my-schedule';
import { durationOf, placeOf } from './state';
import { attendances, isMembership, meetups, sessions, sessionSeats } from './tables';

type SessionItem = z.input<typeof Session>;

const ID = sql.placeholder('id');
const visit = alias(attendances, 'visit');
const isMember = viewerHasAttendance(isMembership);
const isComing = and(isActive, gt(sessions.endAt, NOW), sql`${sessions.state} <> 'done'`);

const LISTS = {
  one: and(eq(sessions.id, ID), isPageVisible, isPageOpenToGender),
  ofMeetup: and(eq(sessions.meetupId, ID), isComing),
  toAnswer: and(
    isAmongOwn,
    eq(meetups.type, 'recurring'),
    isMember,
    isComing,
    eq(sessions.state, 'scheduled'),
    sql`${sessions.startAt} < ${NOW} + interval '168 hours'`,
  ),
};

/** A block hides a host's note as it hides their messages. */
const unlessBlocked = (field: 'note' | 'cancelReason'): SQL<string | null> =>
  sql`case when ${notBlocked(VIEWER, sql`(${sessions.authors} ->> ${field}::text)::uuid`)} then ${sessions[field]} end`;

const sessionsQuery = prepared((db, list: keyof typeof LISTS) =>
  db
    .select({
      session: sessions,
      note: unlessBlocked('note'),
      cancelReason: unlessBlocked('cancelReason'),
      meetup: {
        hostId: meetups.hostId,
        type: meetups.type,
        title: meetups.title,
        capacity: meetups.capacity,
        takenDown: meetups.takenDown,
      },
      seat: sessionSeats,
      guest: { id: visit.id, state: visit.state, until: visit.guestUntil },
      isMember,
    })
    .from(sessions)
    .innerJoin(meetups, eq(meetups.id, sessions.meetupId))
    .leftJoin(sessionSeats, and(eq(sessionSeats.sessionId, sessions.id), eq(sessionSeats.userId, VIEWER)))
    .leftJoin(visit, and(eq(visit.meetupId, meetups.id), eq(visit.userId, VIEWER), eq(visit.sessionId, sessions.id)))
    .where(and(LISTS[list], not(isGone(meetups.hostId))))
    .orderBy(sessions.startAt, sessions.id)
    .limit(PAGE_SIZE.max),
);

async function read(ctx: Context, list: keyof typeof LISTS, viewerId: string, id?: string): Promise<SessionItem[]> {
  const now = ctx.clock.now();
  const rows = await sessionsQuery(ctx, list).execute({ viewerId, id, now });
  return rows.map(({ session, meetup, seat, guest, ...row }) => {
    const isHost = meetup.hostId === viewerId;
    const isInside = isHost || row.isMember || (guest?.state === 'approved' && !!guest.until && guest.until > now);
    const showsText = isInside && !meetup.takenDown;
    const isHeld = session.state !== 'cancelled';
    const note = showsText ? row.note : null;
    const cancelReason = showsText ? row.cancelReason : null;
    return {
      ...session,
      title: meetup.title,
      timeZone: regionOf(session.regionId).timeZone,
      durationMin: durationOf(session),
      area: areaAround(session),
      place: isInside ? placeOf(session) : null,
      note,
      noteBy: note && (session.authors?.note ?? null),
      cancelReason,
      cancelReasonBy: cancelReason && (session.authors?.cancelReason ?? null),
      spotsLeft: Math.max(0, meetup.capacity - session.goingCount),
      viewer: {
        going: isHeld && (isHost || !!seat?.going),
        answered: isHost || !!seat?.answered,
        canAnswer: row.isMember && meetup.type === 'recurring',
        onRecord: isHeld && (isHost || !!seat?.onRecord),
        arrival: isHost ? session.hostArrival : (seat?.arrival ?? null),
        guest,
      },
    };
  });
}

const pageQuery = prepared((db) =>
  db
    .select({ isPageOpenToGender })
    .from(meetups)
    .where(and(eq(meetups.id, ID), isPageVisible)),
);

/** Refuses as the meetup's own page does. A group that is paused or over has no coming sessions. */
export async function listSessions(ctx: Context, viewerId: string, meetupId: string): Promise<SessionItem[]> {
  const [[page], items] = await Promise.all([
    pageQuery(ctx).execute({ viewerId, id: meetupId, now: ctx.clock.now() }),
    read(ctx, 'ofMeetup', viewerId, meetupId),
  ]);
  if (!orRefuse(page).isPageOpenToGender) throw new Refusal(meetupErrors.women_only);
  return items;
}

export async function readSession(ctx: Context, viewerId: string, id: string): Promise<SessionItem> {
  return orRefuse((await read(ctx, 'one', viewerId, id))[0]);
}

export function listSessionsToAnswer(ctx: Context, viewerId: string): Promise<SessionItem[]> {
  return read(ctx, 'toAnswer', viewerId);
}
