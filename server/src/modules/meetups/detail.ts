import type { MeetupDetail } from '@hanin/contract/meetups';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { found } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { cardColumns, toCard } from './cards';
import { attendances, meetups, sessions } from './tables';

const MEETUP = sql.placeholder('id');

const meetupQuery = prepared((db) =>
  db
    .select({
      ...cardColumns,
      description: meetups.description,
      placeName: meetups.placeName,
      chatId: meetups.chatId,
      own: { id: attendances.id, state: attendances.state },
    })
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .leftJoin(attendances, and(eq(attendances.meetupId, meetups.id), eq(attendances.userId, VIEWER)))
    // Its members keep the page of a meetup that others no longer see.
    .where(
      and(
        eq(meetups.id, MEETUP),
        or(eq(meetups.hostId, VIEWER), eq(attendances.state, 'approved'), visibleTo(VIEWER, meetups.hidden)),
      ),
    ),
);

const peopleQuery = prepared((db) =>
  db
    .select({ ...memberCard(meetups.regionId), state: attendances.state })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(
      and(eq(attendances.meetupId, MEETUP), inArray(attendances.state, ['pending', 'approved']), visibleTo(VIEWER)),
    )
    .orderBy(attendances.joinedAt),
);

const sessionsQuery = prepared((db) =>
  db.select().from(sessions).where(eq(sessions.meetupId, MEETUP)).orderBy(sessions.startAt),
);

export async function readMeetup(ctx: Context, viewerId: string, id: string): Promise<z.input<typeof MeetupDetail>> {
  const [[row], people, schedule] = await Promise.all([
    meetupQuery(ctx).execute({ viewerId, id }),
    peopleQuery(ctx).execute({ viewerId, id }),
    sessionsQuery(ctx).execute({ id }),
  ]);
  const meetup = found(row);
  const isHost = meetup.host.id === viewerId;
  const isIn = isHost || meetup.own?.state === 'approved';
  return {
    ...toCard(ctx.clock.now(), meetup),
    description: meetup.description,
    place: isIn ? { name: meetup.placeName, lat: meetup.lat, lng: meetup.lng } : null,
    chatId: isIn ? meetup.chatId : null,
    attendees: people.filter(({ state }) => state === 'approved'),
    sessions: schedule,
    viewer: {
      isHost,
      attendance: meetup.own?.state ?? null,
      attendanceId: meetup.own?.id ?? null,
      pendingCount: isHost ? people.filter(({ state }) => state === 'pending').length : 0,
    },
  };
}
