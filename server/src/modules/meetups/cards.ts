import type { MeetupCard } from '@hanin/contract/meetups';
import { sql } from 'drizzle-orm';
import type * as z from 'zod';
import { trustCard } from '../members/cards';
import { users } from '../members/tables';
import { regionOf } from '../regions/catalogue';
import { areaAround } from './area';
import { endOf, stateAt } from './state';
import { meetups, type Meetup } from './tables';
import { nextSessionStart } from './weekly-rule';

export type Card = z.input<typeof MeetupCard>;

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
  // A ban or a deletion cancels the host's meetups for readers at once, and their rows afterwards.
  phase: sql<Meetup['phase']>`case
    when ${meetups.phase} = 'active' and ${users.accountState} in ('banned', 'deleted') then 'cancelled'
    else ${meetups.phase} end`,
  host: trustCard(meetups.regionId),
};

export type CardRow = Pick<Meetup, Exclude<keyof typeof cardColumns, 'host'>> & Pick<Card, 'host'>;

/** Adds to the row itself: copying each row would halve a list's speed. */
export function toCard<Row extends CardRow>(now: Date, row: Row): Row & Card {
  // Until the sweep moves a weekly group on, its row still holds the session that has just ended.
  if (row.weekday !== null && row.phase === 'active' && endOf(row) <= now) row.startAt = nextSessionStart(now, row);
  return Object.assign(row, {
    timeZone: regionOf(row.regionId).timeZone,
    spotsLeft: row.capacity - row.seatsTaken,
    state: stateAt(now, row),
    area: areaAround(row),
  });
}
