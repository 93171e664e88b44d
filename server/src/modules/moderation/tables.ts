import { TARGET_TYPES, type Snapshot } from '@hanin/contract/content';
import { CASE_ACTIONS, CASE_STATES } from '@hanin/contract/moderation';
import { REPORT_REASONS, SANCTIONS } from '@hanin/contract/safety';
import { WORD_KINDS } from '@hanin/contract/word-filter';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant, oneOf } from '../../platform/database/columns';
import { users } from '../members/tables';

export const waits = (state: SQLWrapper): SQL => sql`${state} in ('open', 'appealed')`;

/** One reported item. Whether it is hidden, and its author's account state, both follow from these rows. */
export const cases = pgTable(
  'cases',
  {
    id: idColumn(),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    state: text({ enum: CASE_STATES }).notNull().default('open'),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    action: text({ enum: SANCTIONS }),
    autoHidden: boolean().notNull().default(false),
    suspendedUntil: instant(),
    appeal: text(),
    queuedAt: instant().notNull(),
    /** The queue's order; see `rankOf`. */
    rank: instant().notNull(),
    decidedAt: instant(),
    /** Null while the case waits, and again once its evidence is gone. */
    purgeAt: instant(),
  },
  (table) => [
    uniqueIndex('cases_one_open')
      .on(table.targetType, table.targetId, table.authorId)
      .where(sql`${table.state} = 'open'`),
    index('cases_by_target').on(table.targetId),
    index('cases_by_author').on(table.authorId, table.queuedAt),
    index('cases_waiting').on(table.rank, table.id).where(waits(table.state)),
    index('cases_waiting_by_type').on(table.targetType, table.rank, table.id).where(waits(table.state)),
    index('cases_waiting_by_reason').on(table.reason, table.rank, table.id).where(waits(table.state)),
    index('cases_appealed')
      .on(table.rank, table.id)
      .where(sql`${table.state} = 'appealed'`),
    index('cases_by_time').on(table.queuedAt, table.id),
    index('cases_to_purge')
      .on(table.purgeAt)
      .where(sql`${table.purgeAt} is not null`),
    check('cases_state', oneOf(table.state, CASE_STATES)),
  ],
);
export type CaseRow = typeof cases.$inferSelect;

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    detail: text(),
    snapshot: jsonb().$type<Snapshot & { nickname: string | null }>(),
    /** Tells whether the item was edited between two reports. It outlives the snapshot. */
    fingerprint: text().notNull(),
    /** False when this member's report of the same version was already dismissed. */
    counts: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('reports_once').on(table.caseId, table.reporterId),
    index('reports_by_reporter').on(table.reporterId, table.createdAt),
  ],
);

/** Append-only: a trigger refuses any update or delete. */
export const moderationLog = pgTable(
  'moderation_log',
  {
    id: idColumn(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    moderatorId: uuid()
      .notNull()
      .references(() => users.id),
    action: text({ enum: CASE_ACTIONS }).notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index('moderation_log_by_case').on(table.caseId)],
);

export const filterWords = pgTable('filter_words', {
  id: idColumn(),
  word: text().notNull().unique(),
  kind: text({ enum: WORD_KINDS }).notNull(),
  /** A removed word keeps its row, so that the starter list does not bring it back. */
  removed: boolean().notNull().default(false),
});
