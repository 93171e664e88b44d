import { meetupErrors, type MeetupDetail, type MeetupRole } from '@hanin/contract/meetups';
import { localDay } from '@hanin/contract/time';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse, Refusal } from '../../platform/refusal';
import { memberCard, standingOf } from '../members/cards';
import { blocks, users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { roleIn } from '../trust/organisers';
import { hasApprover, isPageOpenToGender, isPageVisible } from './audience';
import { meetupColumns, toCard } from './cards';
import { isScheduled } from './schedule';
import { isSpokenFor, needsApproval } from './seats';
import { isOpen, isOver, isTurnedAway, placeOf } from './state';
import { attendances, meetups, OPEN_STATES, sessions, sessionSeats, type Attendance, type Session } from './tables';
import { followsGroup } from './weekly-rule';

const MEETUP = sql.placeholder('id');
const SESSIONS_SHOWN = 12;
/** Enough for those shown and all that are coming, even if a year of them is cancelled. */
const SESSIONS_READ = 70;

const meetupQuery = prepared((db) =>
  db
    .select({
      ...meetupColumns,
      version: meetups.version,
      description: meetups.description,
      joinQuestion: meetups.joinQuestion,
      rsvp: meetups.rsvp,
      hidden: meetups.hidden,
      placeName: meetups.placeName,
      chatId: meetups.chatId,
      handoverTo: meetups.handoverTo,
      standing: standingOf(VIEWER, meetups.regionId),
      hasApprover,
      isPageOpenToGender,
    })
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .where(and(eq(meetups.id, MEETUP), isPageVisible)),
);

const ownQuery = prepared((db) =>
  db
    .select({
      id: attendances.id,
      state: attendances.state,
      sessionId: attendances.sessionId,
      guestUntil: attendances.guestUntil,
      declineMessage: sql<
        string | null
      >`case when ${visibleTo(VIEWER, attendances.declinedBy)} then ${attendances.declineMessage} end`,
    })
    .from(attendances)
    .where(and(eq(attendances.meetupId, MEETUP), eq(attendances.userId, VIEWER))),
);

const peopleQuery = prepared((db) =>
  db
    .select({
      ...memberCard(meetups.regionId),
      state: attendances.state,
      sessionId: attendances.sessionId,
      promoted: attendances.promoted,
      role: roleIn(meetups.id, attendances.userId),
      isVisible: visibleTo(VIEWER, attendances.userId),
      isBlocked: sql<boolean>`exists (select 1 from ${blocks} where ${blocks.blockerId} = ${VIEWER} and ${blocks.blockedId} = ${users.id})`,
    })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(and(eq(attendances.meetupId, MEETUP), inArray(attendances.state, OPEN_STATES)))
    .orderBy(attendances.joinedAt, attendances.id),
);

const sessionsQuery = prepared((db) =>
  db.select().from(sessions).where(eq(sessions.meetupId, MEETUP)).orderBy(desc(sessions.endAt)).limit(SESSIONS_READ),
);

const goingQuery = prepared((db) =>
  db
    .select({ userId: sessionSeats.userId })
    .from(sessionSeats)
    .where(and(eq(sessionSeats.sessionId, sql.placeholder('id')), sessionSeats.going)),
);

export type Detail = z.input<typeof MeetupDetail>;

type RowOf<Query extends (ctx: Context) => { execute(): Promise<unknown[]> }> = Awaited<
  ReturnType<ReturnType<Query>['execute']>
>[number];

interface Facts {
  meetup: Omit<RowOf<typeof meetupQuery>, 'isPageOpenToGender'>;
  /** The viewer's attendances. */
  own: RowOf<typeof ownQuery>[];
  people: RowOf<typeof peopleQuery>[];
  /** Oldest first. */
  schedule: Session[];
  /** Those going to a weekly group's coming session. */
  goingIds?: string[];
}

const comingOf = (now: Date, schedule: Session[]): Session | undefined =>
  schedule.find((session) => isScheduled(session) && session.endAt > now);

/** The viewer's part in the meetup, and the session that the page shows them. */
function partOf(
  now: Date,
  viewerId: string,
  { meetup, own, people, schedule }: Facts,
): {
  role: MeetupRole | null;
  attendance: Facts['own'][number] | undefined;
  session: Session | undefined;
} {
  const seats = own.filter(({ state, guestUntil }) => state === 'approved' && (!guestUntil || guestUntil > now));
  const visits = schedule.filter(({ id }) => seats.some(({ sessionId }) => sessionId === id));
  const visit = comingOf(now, visits) ?? visits.at(-1);
  if (visit)
    return { role: 'guest', attendance: seats.find(({ sessionId }) => sessionId === visit.id), session: visit };

  const session = comingOf(now, schedule);
  if (meetup.host.id === viewerId) return { role: 'host', attendance: undefined, session };
  const membership = own.find(({ sessionId }) => !sessionId);
  if (membership?.state === 'approved')
    return { role: people.find(({ id }) => id === viewerId)?.role ?? 'member', attendance: membership, session };
  const request = membership && isOpen(membership) ? membership : own.find(({ state }) => state === 'pending');
  return { role: null, attendance: request ?? own.find(isTurnedAway) ?? membership, session };
}

export function toDetail(now: Date, viewerId: string, facts: Facts): Detail {
  const { own, people, schedule, goingIds } = facts;
  const { role, attendance, session } = partOf(now, viewerId, facts);
  const { durationMin } = facts.meetup;
  const meetup = toCard(now, Object.assign({}, facts.meetup), session);
  const isHost = role === 'host';
  const isHostGone = meetup.hostState === 'banned' || meetup.hostState === 'deleted';
  const inState = (state: Attendance['state']): typeof people => people.filter((person) => person.state === state);
  const shown = (state: Attendance['state']): typeof people => inState(state).filter(({ isVisible }) => isVisible);
  const lastShown = (comingOf(now, schedule) ?? facts.meetup).startAt;
  const usualDay = localDay((comingOf(now, schedule.filter(followsGroup)) ?? meetup).startAt, meetup.timeZone);

  return Object.assign(meetup, {
    underReview: meetup.hidden && !isOver(meetup),
    sessionCancelled: session?.state === 'cancelled',
    place: role && !isHostGone ? placeOf(session ?? meetup) : null,
    chatId: role ? meetup.chatId : null,
    usual: isHost ? { startLocal: `${usualDay}T${meetup.localTime}`, durationMin, place: placeOf(meetup) } : null,
    attendees: shown('approved')
      .filter(({ sessionId }) => !sessionId)
      .map((person) => ({
        ...person,
        isCohost: person.role === 'cohost',
        skipping: !!role && role !== 'guest' && !!goingIds && !goingIds.includes(person.id),
      })),
    sessions: schedule.filter(({ startAt }) => startAt <= lastShown).slice(-SESSIONS_SHOWN),
    handoverTo: isHost || meetup.handoverTo === viewerId ? meetup.handoverTo : null,
    viewer: {
      isHost,
      role,
      attendance: attendance?.state ?? null,
      attendanceId: attendance?.id ?? null,
      membership: (!isHost && own.find(({ sessionId }) => !sessionId)) || null,
      wasGuest: own.some(
        ({ state, sessionId, guestUntil }) =>
          !!guestUntil && state !== 'left' && schedule.some((each) => each.id === sessionId && each.state === 'done'),
      ),
      declineMessage: own.find(({ state }) => state === 'declined')?.declineMessage ?? null,
      pendingCount: isHost || role === 'cohost' ? shown('pending').length : 0,
      waitlistPosition: inState('waitlisted').findIndex((person) => person.id === viewerId) + 1 || null,
      skipping: (role === 'member' || role === 'cohost') && !!goingIds && !goingIds.includes(viewerId),
      needsApproval:
        needsApproval(meetup, meetup.standing) || isSpokenFor(meetup, people.filter(({ promoted }) => promoted).length),
      requestsPaused: !meetup.hasApprover && !isOver(meetup),
      blockedAttendee: inState('approved').some(({ isBlocked }) => isBlocked),
    },
  });
}

export function readMeetup(ctx: Context, viewerId: string, id: string): Promise<Detail> {
  const now = ctx.clock.now();
  const values = { viewerId, id, now };
  return ctx.snapshot(async () => {
    const [[found], own, people, latest] = await Promise.all([
      meetupQuery(ctx).execute(values),
      ownQuery(ctx).execute(values),
      peopleQuery(ctx).execute(values),
      sessionsQuery(ctx).execute(values),
    ]);
    const meetup = orRefuse(found);
    if (!meetup.isPageOpenToGender) throw new Refusal(meetupErrors.women_only);
    const schedule = latest.reverse();
    const coming = meetup.type === 'recurring' ? comingOf(now, schedule) : undefined;
    const goingIds = coming && (await goingQuery(ctx).execute(coming)).map(({ userId }) => userId);
    return toDetail(now, viewerId, { meetup, own, people, schedule, goingIds });
  });
}
