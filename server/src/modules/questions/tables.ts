import { STANDINGS } from '@hanin/contract/members';
import { QUESTION_AUDIENCES, TOPICS } from '@hanin/contract/questions';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { idColumn, instant, oneOf, versionColumn } from '../../platform/database/columns';
import { searchColumns, searchIndex } from '../../platform/database/search';
import { users } from '../members/tables';

const writingColumns = {
  id: idColumn(),
  authorId: uuid()
    .notNull()
    .references(() => users.id),
  /** The author's standing in the question's region at the time of writing. */
  standing: text({ enum: STANDINGS }).notNull(),
  body: text().notNull(),
  hidden: boolean().notNull().default(false),
  createdAt: instant().notNull(),
  version: versionColumn(),
  editedAt: instant(),
};

/** A question's row is locked before any of its answers'. */
export const questions = pgTable(
  'questions',
  {
    ...writingColumns,
    regionId: text().notNull(),
    /** The region's country, if the question was put to all of it. */
    country: text(),
    /** How many residents were told of it. Null if it was not put to residents, or was asked under 1.0.0. */
    askedCount: integer(),
    audience: text({ enum: QUESTION_AUDIENCES }).notNull(),
    topic: text({ enum: TOPICS }).notNull(),
    /** Empty once the author has closed the account and erased their words. */
    title: text().notNull(),
    photoUrl: text(),
    helpfulAnswerId: uuid().references((): AnyPgColumn => answers.id, { onDelete: 'set null' }),
    ...searchColumns,
  },
  (table) => [
    index('questions_by_region').on(table.regionId, table.createdAt, table.id),
    index('questions_by_country')
      .on(table.country, table.createdAt, table.id)
      .where(sql`${table.country} is not null`),
    index('questions_helped')
      .on(table.regionId, table.topic, table.createdAt, table.id)
      .where(sql`${table.helpfulAnswerId} is not null`),
    index('questions_by_author').on(table.authorId, table.createdAt),
    index('questions_by_helpful_answer')
      .on(table.helpfulAnswerId)
      .where(sql`${table.helpfulAnswerId} is not null`),
    searchIndex('questions_search', table),
    check('questions_audience', oneOf(table.audience, QUESTION_AUDIENCES)),
    check('questions_topic', oneOf(table.topic, TOPICS)),
    check('questions_standing', oneOf(table.standing, STANDINGS)),
  ],
);
export type Question = typeof questions.$inferSelect;

export const answers = pgTable(
  'answers',
  {
    ...writingColumns,
    questionId: uuid()
      .notNull()
      .references(() => questions.id, { onDelete: 'cascade' }),
    /** Set on a reply. It names an answer, and never another reply. */
    parentId: uuid().references((): AnyPgColumn => answers.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index('answers_by_question').on(table.questionId),
    index('answers_by_parent')
      .on(table.parentId)
      .where(sql`${table.parentId} is not null`),
    index('answers_by_author').on(table.authorId, table.createdAt),
    check('answers_standing', oneOf(table.standing, STANDINGS)),
  ],
);

/** Residents who are open to questions. Opting out empties `topics`, so the day's count of notifications stays. */
export const guides = pgTable(
  'guides',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    regionId: text().notNull(),
    topics: text({ enum: TOPICS }).array().notNull(),
    /** A copy of the member's count of helpful answers, by which the list is ordered. */
    helpfulCount: integer().notNull().default(0),
    /** When the latest few notifications were sent, newest first. */
    notifiedAt: instant().array().notNull().default([]),
  },
  (table) => [
    index('guides_most_helpful').on(table.regionId, table.helpfulCount, table.userId),
    index('guides_longest_unasked').on(table.regionId, sql`(${table.notifiedAt}[1]) nulls first`),
  ],
);
