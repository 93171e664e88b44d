import type { MeetupCard } from '@hanin/contract/meetups';
import type { Standing } from '@hanin/contract/members';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type * as z from 'zod';
import { standingIn, trustCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { areaAround } from './area';
import { stateAt } from './state';
import { meetups, type Meetup } from './tables';

export type Card = z.input<typeof MeetupCard>;

export function viewerStanding(regionId: SQLWrapper): SQL<Standing> {
  return sql<Standing>`(select ${standingIn(regionId)} from ${users} where ${users.id} = ${VIEWER})`;
}

/** For a query that joins `users` as the host. */
export const cardColumns = {
  id: meetups.id,
  type: meetups.type,
  category: meetups.category,
  title: meetups.title,
  regionId: meetups.regionId,
  lat: meetups.lat,
  lng: meetups.lng,
  startAt: meetups.startAt,
  durationMin: meetups.durationMin,
  weekday: meetups.weekday,
  localTime: meetups.localTime,
  capacity: meetups.capacity,
  seatsTaken: meetups.seatsTaken,
  autoAccept: meetups.autoAccept,
  audiences: meetups.audiences,
  photoUrls: meetups.photoUrls,
  phase: meetups.phase,
  host: trustCard(meetups.regionId),
};

export type CardRow = Pick<Meetup, Exclude<keyof typeof cardColumns, 'host'>> & Pick<Card, 'host'>;

/** Adds to the row itself: copying each row would halve a list's speed. */
export function toCard<Row extends CardRow>(now: Date, row: Row): Row & Card {
  return Object.assign(row, {
    timeZone: regionOf(row.regionId).timeZone,
    spotsLeft: row.capacity - row.seatsTaken,
    state: stateAt(now, row),
    area: areaAround(row),
  });
}
