import type { MeetupDetail } from '@hanin/contract/meetups';
import { and, desc, eq, inArray, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse } from '../../platform/refusal';
import { memberCard, standingOf } from '../members/cards';
import { blocks, users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { cardColumns, toCard } from './cards';
import { needsApproval } from './seats';
import { BLANK_MEETUP } from './state';
import { attendances, meetups, OPEN_STATES, sessions } from './tables';

const MEETUP = sql.placeholder('id');
const SESSIONS_SHOWN = 12;

const meetupQuery = prepared((db) =>
  db
    .select({
      ...cardColumns,
      version: meetups.version,
      description: meetups.description,
      joinQuestion: meetups.joinQuestion,
      underReview: sql<boolean>`${meetups.hidden} and ${meetups.phase} = 'active'`,
      placeName: meetups.placeName,
      chatId: meetups.chatId,
      standing: standingOf(VIEWER, meetups.regionId),
      own: { id: attendances.id, state: attendances.state, skipping: attendances.skipping },
    })
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .leftJoin(attendances, and(eq(attendances.meetupId, meetups.id), eq(attendances.userId, VIEWER)))
    // Its members keep the page of a meetup that others no longer see.
    .where(
      and(
        eq(meetups.id, MEETUP),
        or(
          eq(meetups.hostId, VIEWER),
          eq(attendances.state, 'approved'),
          visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden, afterDeletion: 'anonymous' }),
        ),
      ),
    ),
);

const peopleQuery = prepared((db) =>
  db
    .select({
      ...memberCard(meetups.regionId),
      state: attendances.state,
      skipping: attendances.skipping,
      promoted: attendances.promoted,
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
  db.select().from(sessions).where(eq(sessions.meetupId, MEETUP)).orderBy(desc(sessions.startAt)).limit(SESSIONS_SHOWN),
);

export type Detail = z.input<typeof MeetupDetail>;

type RowOf<Query extends (ctx: Context) => { execute(): Promise<unknown[]> }> = Awaited<
  ReturnType<ReturnType<Query>['execute']>
>[number];

export function toDetail(
  now: Date,
  viewerId: string,
  row: RowOf<typeof meetupQuery>,
  people: RowOf<typeof peopleQuery>[],
  schedule: Detail['sessions'],
): Detail {
  // A deleted host's meetups are blank for readers at once, and their rows follow.
  const meetup = toCard(now, row.host.nickname === null ? { ...row, ...BLANK_MEETUP } : row);
  const isHost = meetup.host.id === viewerId;
  const own = isHost ? null : meetup.own;
  const isIn = isHost || own?.state === 'approved';
  const inState = (state: string): typeof people => people.filter((person) => person.state === state);
  const shown = (state: string): typeof people => inState(state).filter(({ isVisible }) => isVisible);

  return Object.assign(meetup, {
    // A host who closed their account left no place behind.
    place: isIn && meetup.placeName ? { name: meetup.placeName, lat: meetup.lat, lng: meetup.lng } : null,
    chatId: isIn ? meetup.chatId : null,
    attendees: shown('approved').map((person) => Object.assign(person, { skipping: isIn && person.skipping })),
    sessions: schedule,
    viewer: {
      isHost,
      attendance: own?.state ?? null,
      attendanceId: own?.id ?? null,
      pendingCount: isHost ? shown('pending').length : 0,
      waitlistPosition: inState('waitlisted').findIndex((person) => person.id === viewerId) + 1 || null,
      skipping: own?.skipping ?? false,
      needsApproval: needsApproval(meetup, meetup.standing, people.filter(({ promoted }) => promoted).length),
      blockedAttendee: inState('approved').some(({ isBlocked }) => isBlocked),
    },
  });
}

export async function readMeetup(ctx: Context, viewerId: string, id: string): Promise<Detail> {
  const values = { viewerId, id };
  const [meetup, people, schedule] = await ctx.snapshot(() =>
    Promise.all([
      meetupQuery(ctx).execute(values),
      peopleQuery(ctx).execute(values),
      sessionsQuery(ctx).execute(values),
    ]),
  );
  return toDetail(ctx.clock.now(), viewerId, orRefuse(meetup[0]), people, schedule.reverse());
}
