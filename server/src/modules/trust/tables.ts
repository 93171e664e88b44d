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
import { idColumn, instant } from '../../platform/database/columns';
import { users } from '../members/tables';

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
    endedAt: instant().notNull(),
    prompted: boolean().notNull().default(false),
  },
  (table) => [
    index('past_sessions_by_host').on(table.hostId, table.endedAt, table.id),
    index('past_sessions_to_prompt')
      .on(table.endedAt)
      .where(sql`not ${table.prompted}`),
  ],
);
export type PastSessionRow = typeof pastSessions.$inferSelect;

/** Those who were approved at a session's end and had not skipped it. The host has no row. */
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
