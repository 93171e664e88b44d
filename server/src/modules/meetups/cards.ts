import { MEETUP_LIMITS, type MeetupCard, type MeetupState } from '@hanin/contract/meetups';
import type { AccountState } from '@hanin/contract/members';
import { addDays } from '@hanin/contract/time';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type * as z from 'zod';
import { jsonObject } from '../../platform/database/json-object';
import { memberCard, trustCard } from '../members/cards';
import { users } from '../members/tables';
import { notBlocked, VIEWER } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { areaAround } from './area';
import { NOW } from './audience';
import { BLANK_MEETUP, durationOf, endOf, isOver, WITHHELD_TITLE } from './state';
import { attendances, isMembership, meetups, sessions, type Meetup, type Session } from './tables';
import { nextUsualDay, occurrenceFrom } from './weekly-rule';

export type Card = z.input<typeof MeetupCard>;

const { id, nickname, photoUrl } = memberCard(meetups.regionId);

/** Members of the group, whether or not they go to the session, so that a card never tells who goes in which week. */
const faces = sql<Card['faces'] | null>`case when ${meetups.seatsTaken} > 1 then (select json_agg(face) from (
  select ${id}, ${nickname} as nickname, ${photoUrl} as "photoUrl"
  from ${attendances} join ${users} on ${users.id} = ${attendances.userId}
  where ${attendances.meetupId} = ${meetups.id} and ${isMembership}
    and ${users.accountState} not in ('banned', 'deleted') and ${notBlocked(VIEWER, attendances.userId)}
  order by ${attendances.userId} limit 2) face) end`;

/** For a query that joins `users` as the host. */
export const meetupColumns = {
  id: meetups.id,
  type: meetups.type,
  category: meetups.category,
  title: meetups.title,
  regionId: meetups.regionId,
  areaName: meetups.areaName,
  feeText: meetups.feeText,
  lat: meetups.lat,
  lng: meetups.lng,
  startAt: meetups.startAt,
  durationMin: meetups.durationMin,
  weekday: meetups.weekday,
  localTime: meetups.localTime,
  capacity: meetups.capacity,
  seatsTaken: meetups.seatsTaken,
  autoAccept: meetups.autoAccept,
  allowGuests: meetups.allowGuests,
  unlisted: meetups.unlisted,
  womenOnly: meetups.womenOnly,
  audiences: meetups.audiences,
  photoUrls: meetups.photoUrls,
  phase: meetups.phase,
  takenDown: meetups.takenDown,
  host: jsonObject(trustCard(meetups.regionId)),
  hostState: users.accountState,
  faces,
};

export const sessionColumns = {
  id: sessions.id,
  startAt: sessions.startAt,
  endAt: sessions.endAt,
  goingCount: sessions.goingCount,
  lat: sessions.lat,
  lng: sessions.lng,
};

/** For a query that also joins `sessions` as the session that the card stands for. `toListedCard` takes its rows. */
export const cardColumns = {
  id: meetups.id,
  startAt: meetups.startAt,
  meetup: jsonObject(meetupColumns),
  session: jsonObject(sessionColumns),
};

/** Joins a meetup to its first session that has not ended. `condition` may narrow that, under the name `own`. */
export function isComingSession(condition: SQL = sql`true`): SQL {
  return eq(
    sessions.id,
    sql`(select own.id from ${sessions} own
      where own.meetup_id = ${meetups.id} and own.end_at > ${NOW} and own.state = 'scheduled' and ${condition}
      order by own.end_at limit 1)`,
  );
}

export type MeetupRow = Pick<Meetup, Exclude<keyof typeof meetupColumns, 'host' | 'hostState' | 'faces'>> & {
  host: Card['host'];
  hostState: AccountState;
  faces: Card['faces'] | null;
};
type CardSession = Pick<Session, keyof typeof sessionColumns>;

/** A ban or a deletion takes effect for readers at once. The meetup's row follows afterwards. */
function withholdRemovedText(row: MeetupRow): void {
  const isHostGone = row.hostState === 'banned' || row.hostState === 'deleted';
  if (isHostGone) Object.assign(row, BLANK_MEETUP, !isOver(row) && { phase: 'cancelled' });
  if (row.hostState === 'banned') row.title = WITHHELD_TITLE;
  if (row.takenDown)
    Object.assign(row, { description: '', areaName: null, feeText: null, joinQuestion: null, photoUrls: [] });
}

function stateAt(now: Date, row: MeetupRow): MeetupState {
  if (row.phase === 'ended' || row.phase === 'cancelled') return row.phase;
  if (row.type === 'oneOff' && endOf(row) <= now) return 'ended';
  return row.seatsTaken < row.capacity ? 'open' : 'full';
}

/** Adds to the row itself, because copying each row would halve a list's speed. */
export function toCard<Row extends MeetupRow>(now: Date, row: Row, session?: CardSession | null): Row & Card {
  withholdRemovedText(row);
  const own = row.phase === 'active' ? session : null;
  if (own) {
    row.startAt = own.startAt;
    row.durationMin = durationOf(own);
  } else if (row.phase === 'active' && row.type === 'recurring' && row.startAt <= now) {
    // The server was off for longer than the sessions that had been made, and the sweep has not yet made new ones.
    row.startAt = occurrenceFrom(nextUsualDay(now, row), row);
  }
  return Object.assign(row, {
    sessionId: own?.id ?? null,
    bookingOpensAt: null,
    timeZone: regionOf(row.regionId).timeZone,
    spotsLeft: row.capacity - row.seatsTaken,
    sessionSpotsLeft: row.capacity - (own?.goingCount ?? row.seatsTaken),
    state: stateAt(now, row),
    paused: row.phase === 'paused',
    area: areaAround(own ?? row),
    faces: row.faces ?? [],
  });
}

export function toListedCard(now: Date, { meetup, session }: SelectResultFields<typeof cardColumns>): Card {
  // If the query found no session, all of its fields are null.
  return toCard(now, meetup, session.id ? session : null);
}

/** A weekly group's card for its first week on or after a day that has no session yet. */
export function toUnbookedCard(now: Date, row: MeetupRow, day: string): Card {
  const madeAfter = occurrenceFrom(addDays(day, -7 * MEETUP_LIMITS.weeksAhead), row);
  return {
    ...toCard(now, row),
    startAt: occurrenceFrom(day, row),
    bookingOpensAt: endOf({ startAt: madeAfter, durationMin: row.durationMin }),
  };
}
