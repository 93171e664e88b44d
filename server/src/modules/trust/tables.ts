import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instant, oneOf } from '../../platform/database/columns';
import { users } from '../members/tables';

const ORGANISER_ROLES = ['host', 'cohost'] as const;

/** Each meetup's host and co-hosts. The meetups module writes it. It is here so that trust and chat can read it. */
export const organisers = pgTable(
  'organisers',
  {
    meetupId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    role: text({ enum: ORGANISER_ROLES }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.meetupId, table.userId] }),
    index('organisers_by_user').on(table.userId, table.meetupId),
    check('organisers_role', oneOf(table.role, ORGANISER_ROLES)),
  ],
);

/** A session that took place, as it stood at its end. Later changes to the meetup do not rewrite it. */
export const pastSessions = pgTable(
  'past_sessions',
  {
    id: uuid().primaryKey(),
    meetupId: uuid().notNull(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    regionId: text().notNull(),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    /** It was cancelled after its start. It can still be rated, but gives no points and has no no-shows. */
    cancelled: boolean().notNull().default(false),
    /** It counts as hosted. See `counting.ts`. */
    counts: boolean().notNull().default(true),
    prompted: boolean().notNull().default(false),
  },
  (table) => [
    index('past_sessions_by_region').on(table.regionId, table.endedAt),
    index('past_sessions_by_host').on(table.hostId, table.endedAt, table.id),
    index('past_sessions_by_meetup').on(table.meetupId, table.endedAt),
    index('past_sessions_to_prompt')
      .on(table.endedAt)
      .where(sql`not ${table.prompted}`),
  ],
);
export type PastSessionRow = typeof pastSessions.$inferSelect;

/** A session's record: those going at its start, and those who joined in its first half. The host has no row. */
export const participations = pgTable(
  'participations',
  {
    sessionId: uuid()
      .notNull()
      .references(() => pastSessions.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The session's, repeated so that one index serves a member's history. */
    endedAt: instant().notNull(),
    noShow: boolean().notNull().default(false),
    /** They were ticked off as arrived on the day. */
    arrived: boolean().notNull().default(false),
    /** It counts as attended, unless it is a no-show. See `counting.ts`. */
    counts: boolean().notNull().default(true),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.userId] }),
    index('participations_by_user').on(table.userId, table.endedAt, table.sessionId),
  ],
);

export const ratings = pgTable(
  'ratings',
  {
    id: idColumn(),
    sessionId: uuid().notNull(),
    raterId: uuid().notNull(),
    hostId: uuid()
      .notNull()
      .references(() => users.id),
    stars: integer().notNull(),
    comment: text(),
    /** Hides the comment. The stars still count, so reports cannot raise a host's average. */
    hidden: boolean().notNull().default(false),
    /** False if the member had already rated this host for an overlapping session. */
    counts: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('ratings_once').on(table.raterId, table.sessionId),
    index('ratings_by_host').on(table.hostId, table.createdAt, table.id),
    foreignKey({
      name: 'ratings_by_attendees_only',
      columns: [table.sessionId, table.raterId],
      foreignColumns: [participations.sessionId, participations.userId],
    }),
    check('ratings_stars', sql`${table.stars} between 1 and 5`),
  ],
);

/** Whose answer a question's asker found helpful. Null once the mark is taken back. */
export const helpfulAnswers = pgTable(
  'helpful_answers',
  {
    questionId: uuid().primaryKey(),
    userId: uuid().references(() => users.id),
  },
  (table) => [index('helpful_answers_by_user').on(table.userId)],
);
