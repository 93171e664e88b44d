import { ATTENDANCE_STATES } from '@hanin/contract/attendances';
import { CATEGORIES, MEETUP_TYPES, SESSION_STATES } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { boolean, check, doublePrecision, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant, oneOf, versionColumn } from '../../platform/database/columns';
import { searchColumns, searchIndex } from '../../platform/database/search';
import { rooms } from '../chat/tables';
import { users } from '../members/tables';

/** "Full" is not stored: it follows from the seats. */
const PHASES = ['active', 'cancelled', 'ended'] as const;

/** The Sunday that starts the week in which `inModelWeek` places every weekly group. */
export const MODEL_SUNDAY = '1970-01-04';

/** A weekly group's day and hour as one value, which orders groups as they meet in any week. */
export function inModelWeek({ weekday, localTime }: Record<'weekday' | 'localTime', SQLWrapper>): SQL {
  const [hour, minute] = [sql`left(${localTime}, 2)::int`, sql`right(${localTime}, 2)::int`];
  return sql`timezone('UTC', '${sql.raw(MODEL_SUNDAY)}'::date + ${weekday} + make_time(${hour}, ${minute}, 0))`;
}

export const meetups = pgTable(
  'meetups',
  {
    id: idColumn(),
    version: versionColumn(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    /** The former host who wrote its text, from a handover until the next edit. */
    writerId: uuid(),
    chatId: uuid()
      .notNull()
      .references(() => rooms.id),
    type: text({ enum: MEETUP_TYPES }).notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    regionId: text().notNull(),
    placeName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** Of the coming session, or of the last one once the meetup is over. */
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    durationMin: integer().notNull(),
    /** With `localTime`, the weekly rule on the region's wall clock. */
    weekday: integer(),
    localTime: text().notNull(),
    audiences: text({ enum: STANDINGS }).array().notNull(),
    joinQuestion: text(),
    photoUrls: text().array().notNull(),
    ...searchColumns,
    capacity: integer().notNull(),
    /** The host and the approved attendees. Only `seats.ts` changes it. */
    seatsTaken: integer().notNull().default(1),
    autoAccept: boolean().notNull(),
    phase: text({ enum: PHASES }).notNull().default('active'),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('meetups_upcoming')
      .on(table.regionId, table.startAt, table.id)
      .where(sql`${table.phase} = 'active'`),
    index('meetups_weekly')
      .on(table.regionId, inModelWeek(table), table.id)
      .where(sql`${table.phase} = 'active' and ${table.weekday} is not null`),
    index('meetups_due')
      .on(table.endAt)
      .where(sql`${table.phase} = 'active'`),
    searchIndex('meetups_search', table).where(sql`${table.phase} = 'active'`),
    check('meetups_weekday', sql`(${table.type} = 'recurring') = (${table.weekday} is not null)`),
    index('meetups_by_host').on(table.hostId, table.startAt, table.id),
    check('meetups_seats', sql`${table.seatsTaken} between 1 and ${table.capacity}`),
    check('meetups_type', oneOf(table.type, MEETUP_TYPES)),
    check('meetups_category', oneOf(table.category, CATEGORIES)),
    check('meetups_phase', oneOf(table.phase, PHASES)),
  ],
);
export type Meetup = typeof meetups.$inferSelect;

export const sessions = pgTable(
  'sessions',
  {
    id: idColumn(),
    meetupId: uuid()
      .notNull()
      .references(() => meetups.id),
    startAt: instant().notNull(),
    state: text({ enum: SESSION_STATES }).notNull().default('scheduled'),
    /** When the next reminder is due. */
    remindAt: instant(),
  },
  (table) => [
    uniqueIndex('sessions_once').on(table.meetupId, table.startAt),
    uniqueIndex('sessions_one_coming')
      .on(table.meetupId)
      .where(sql`${table.state} = 'scheduled'`),
    index('sessions_to_remind')
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    check('sessions_state', oneOf(table.state, SESSION_STATES)),
  ],
);

/** The states in which a member still has a stake in the meetup. */
export const OPEN_STATES = ['pending', 'approved', 'waitlisted'] as const;

/** One row per member and meetup. The host has none. */
export const attendances = pgTable(
  'attendances',
  {
    id: idColumn(),
    meetupId: uuid()
      .notNull()
      .references(() => meetups.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    state: text({ enum: ATTENDANCE_STATES }).notNull(),
    note: text(),
    /** Moved up from the waitlist, and waiting for approval with a seat in view. */
    promoted: boolean().notNull().default(false),
    /** Not going to the coming session. */
    skipping: boolean().notNull().default(false),
    joinedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('attendances_once').on(table.meetupId, table.userId),
    index('attendances_by_user').on(table.userId, table.state),
    check('attendances_state', oneOf(table.state, ATTENDANCE_STATES)),
  ],
);
export type Attendance = typeof attendances.$inferSelect;
