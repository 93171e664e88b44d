import { ATTENDANCE_STATES } from '@hanin/contract/attendances';
import { CATEGORIES, MEETUP_TYPES, RSVP_MODES, SESSION_STATES } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import { ARRIVALS } from '@hanin/contract/sessions';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instant, oneOf, versionColumn } from '../../platform/database/columns';
import { searchColumns, searchIndex } from '../../platform/database/search';
import { rooms } from '../chat/tables';
import { users } from '../members/tables';

/** "Full" is not stored: it follows from the seats. */
const PHASES = ['active', 'paused', 'cancelled', 'ended'] as const;

/** The Sunday that starts the week in which `startInReferenceWeek` places every weekly group. */
export const REFERENCE_SUNDAY = '1970-01-04';

/** A weekly group's day and hour as one value, which orders groups as they meet in any week. */
export function startInReferenceWeek({ weekday, localTime }: Record<'weekday' | 'localTime', SQLWrapper>): SQL {
  const [hour, minute] = [sql`left(${localTime}, 2)::int`, sql`right(${localTime}, 2)::int`];
  return sql`timezone('UTC', '${sql.raw(REFERENCE_SUNDAY)}'::date + ${weekday} + make_time(${hour}, ${minute}, 0))`;
}

/** For each text field of a row, the id of the member who last wrote it. */
export type Authors = Partial<Record<string, string>>;

export const meetups = pgTable(
  'meetups',
  {
    id: idColumn(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    /** The former host who answers to reports of its text, from a handover until the text is next edited. */
    writerId: uuid(),
    /** The host wrote the fields that are missing here. */
    authors: jsonb().$type<Authors>(),
    /** The member who has been asked to take over as the host. */
    handoverTo: uuid(),
    chatId: uuid()
      .notNull()
      .references(() => rooms.id),
    type: text({ enum: MEETUP_TYPES }).notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    title: text().notNull(),
    description: text().notNull(),
    regionId: text().notNull(),
    areaName: text(),
    feeText: text(),
    /** The usual place and duration, which each new session starts with. */
    placeName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    durationMin: integer().notNull(),
    /** Of the coming session, or of the last one once the meetup is over. */
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    /** With `localTime`, the weekly rule on the region's wall clock. */
    weekday: integer(),
    localTime: text().notNull(),
    /** The `usualDay` of the last session that has been made. */
    lastDay: date().notNull(),
    /** When the sweep must look at the group before `endAt`: a cancelled week passes, or the group may be dormant. */
    checkAt: instant(),
    /** Dormancy is counted from here: the group's creation, its last resumption, or the end of the last downtime. */
    runningSince: instant().notNull(),
    audiences: text({ enum: STANDINGS }).array().notNull(),
    joinQuestion: text(),
    photoUrls: text().array().notNull(),
    ...searchColumns,
    capacity: integer().notNull(),
    /** The host and the approved members, without guests. Only `seats.ts` changes it. */
    seatsTaken: integer().notNull().default(1),
    autoAccept: boolean().notNull(),
    rsvp: text({ enum: RSVP_MODES }).notNull().default('optOut'),
    allowGuests: boolean().notNull().default(true),
    unlisted: boolean().notNull().default(false),
    womenOnly: boolean().notNull().default(false),
    /** Its link shows the description and photo without a sign-in. False for a meetup from 1.0.0 until it is edited. */
    hasPublicPage: boolean().notNull().default(false),
    phase: text({ enum: PHASES }).notNull().default('active'),
    hidden: boolean().notNull().default(false),
    /** A moderator hid it, so that its members no longer see its text and photos either. */
    takenDown: boolean().notNull().default(false),
    version: versionColumn(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('meetups_upcoming')
      .on(table.regionId, table.startAt, table.id)
      .where(sql`${table.phase} = 'active'`),
    index('meetups_newest')
      .on(table.regionId, table.createdAt, table.id)
      .where(sql`${table.phase} = 'active'`),
    index('meetups_weekly')
      .on(table.regionId, startInReferenceWeek(table), table.id)
      .where(sql`${table.phase} = 'active' and ${table.weekday} is not null`),
    index('meetups_due')
      .on(table.endAt)
      .where(sql`${table.phase} = 'active'`),
    index('meetups_to_check')
      .on(table.checkAt)
      .where(sql`${table.checkAt} is not null`),
    searchIndex('meetups_search', table).where(sql`${table.phase} = 'active'`),
    check('meetups_weekday', sql`(${table.type} = 'recurring') = (${table.weekday} is not null)`),
    index('meetups_by_host').on(table.hostId, table.startAt, table.id),
    check('meetups_seats', sql`${table.seatsTaken} between 1 and ${table.capacity}`),
    check('meetups_type', oneOf(table.type, MEETUP_TYPES)),
    check('meetups_category', oneOf(table.category, CATEGORIES)),
    check('meetups_phase', oneOf(table.phase, PHASES)),
    check('meetups_rsvp', oneOf(table.rsvp, RSVP_MODES)),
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
    /** The meetup's, repeated so that one index serves a region's list by date. */
    regionId: text().notNull(),
    /** The day that the weekly rule gives this session, even if it was moved to another. */
    usualDay: date().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    /** The end as it stood at the start. It limits lengthening, and says where the first half ends. */
    plannedEndAt: instant().notNull(),
    placeName: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    note: text(),
    cancelReason: text(),
    authors: jsonb().$type<Authors>(),
    /** Its time or place was edited singly, so edits of the group leave it alone. */
    isEdited: boolean().notNull().default(false),
    state: text({ enum: SESSION_STATES }).notNull().default('scheduled'),
    /** The host and those going. Only `session-seats.ts` changes it. */
    goingCount: integer().notNull().default(1),
    hostArrival: text({ enum: ARRIVALS }),
    /** When the next reminder is due. */
    remindAt: instant(),
    /** A host has reminded those who had not answered. */
    reminded: boolean().notNull().default(false),
    version: versionColumn(),
  },
  (table) => [
    index('sessions_by_meetup').on(table.meetupId, table.endAt),
    index('sessions_upcoming')
      .on(table.regionId, table.startAt, table.meetupId)
      .where(sql`${table.state} = 'scheduled'`),
    index('sessions_to_remind')
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    check('sessions_state', oneOf(table.state, SESSION_STATES)),
  ],
);
export type Session = typeof sessions.$inferSelect;

/**
 * Who is going to a coming session, and who has said no. A member without a row has no seat and has not answered.
 * The host always has a seat, and no row. When the session ends, its record moves to `participations`.
 */
export const sessionSeats = pgTable(
  'session_seats',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    userId: uuid().notNull(),
    going: boolean().notNull(),
    /** The member chose this. Otherwise it is the group's default. */
    answered: boolean().notNull(),
    /** The same as `going` until the start. Then a leaver stays on the record, and a latecomer is not put on it. */
    onRecord: boolean().notNull(),
    arrival: text({ enum: ARRIVALS }),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.userId] }),
    index('session_seats_by_user').on(table.userId),
  ],
);

/** The states in which a member still has a stake in the meetup. */
export const OPEN_STATES = ['pending', 'approved', 'waitlisted'] as const;

/** A member has at most one row for their membership of a meetup, and one for each session that they ask for as a guest. */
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
    /** A guest's session. It has no foreign key, because a removal must outlast a week that downtime deleted. */
    sessionId: uuid(),
    /** When an approved guest leaves the chat. */
    guestUntil: instant(),
    /** The member skips the weeks before this session. */
    fromSessionId: uuid(),
    /** The join question as it read when `note` answered it. */
    question: text(),
    questionBy: uuid(),
    note: text(),
    declineMessage: text(),
    declinedBy: uuid(),
    /** Moved up from the waitlist, and waiting for approval with a seat in view. */
    promoted: boolean().notNull().default(false),
    /** The member is or was a host or co-host, so the meetup may hold their text. */
    hasOrganised: boolean().notNull().default(false),
    joinedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('attendances_once').on(
      table.meetupId,
      table.userId,
      sql`coalesce(${table.sessionId}, ${table.meetupId})`,
    ),
    index('attendances_by_user').on(table.userId, table.state),
    index('attendances_of_guests')
      .on(table.guestUntil)
      .where(sql`${table.state} = 'approved' and ${table.guestUntil} is not null`),
    check('attendances_state', oneOf(table.state, ATTENDANCE_STATES)),
  ],
);
export type Attendance = typeof attendances.$inferSelect;

/** An attendance is that of an approved member, and not of a guest. */
export const isMembership = sql`(${attendances.state} = 'approved' and ${attendances.sessionId} is null)`;

export const invites = pgTable(
  'invites',
  {
    id: idColumn(),
    meetupId: uuid()
      .notNull()
      .references(() => meetups.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    token: text().notNull(),
    approves: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('invites_by_token').on(table.meetupId, table.token),
    index('invites_by_author').on(table.authorId),
  ],
);

/** When a host or co-host last had the app open, to the hour. */
export const organiserVisits = pgTable('organiser_visits', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  seenAt: instant().notNull(),
});

/** What a ban took out of a meetup or a session. It goes back if the ban is lifted. */
export const withheldTexts = pgTable(
  'withheld_meetup_texts',
  {
    id: idColumn(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    meetupId: uuid()
      .notNull()
      .references(() => meetups.id),
    /** By the id of the meetup or session: its fields before and after. */
    changes: jsonb().$type<Record<string, Record<'before' | 'after', Record<string, unknown>>>>().notNull(),
  },
  (table) => [index('withheld_meetup_texts_by_author').on(table.authorId)],
);
