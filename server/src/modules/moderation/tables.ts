import { TARGET_TYPES, type Snapshot } from '@hanin/contract/content';
import { CASE_ACTIONS, CASE_STATES } from '@hanin/contract/case-rules';
import { REPORT_REASONS, SANCTIONS } from '@hanin/contract/safety';
import { WORD_KINDS } from '@hanin/contract/word-filter';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { boolean, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    /** The item's title at the first report, and the app path that opens it. */
    title: text(),
    link: text(),
    state: text({ enum: CASE_STATES }).notNull().default('open'),
    version: integer().notNull().default(1),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    action: text({ enum: SANCTIONS }),
    /** The reason that the member was given. A graver report that comes later changes only `reason`. */
    sanctionReason: text({ enum: REPORT_REASONS }),
    message: text(),
    hidesItem: boolean().notNull().default(false),
    /** The nickname that the decision replaced. */
    hiddenNickname: text(),
    /** The case whose decision closed this one too. This one follows it, and sanctions no account by itself. */
    closedWithId: uuid(),
    autoHidden: boolean().notNull().default(false),
    suspendedUntil: instant(),
    appeal: text(),
    /** The present sanction has had its one appeal. */
    wasAppealed: boolean().notNull().default(false),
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
    index('cases_bans')
      .on(table.decidedAt)
      .where(sql`${table.action} = 'ban'`),
    index('cases_to_purge')
      .on(table.purgeAt)
      .where(sql`${table.purgeAt} is not null`),
    check('cases_state', oneOf(table.state, CASE_STATES)),
  ],
);
export type CaseRow = typeof cases.$inferSelect;

/** `isInForce` as a condition. */
export const sanctionIsInForce = sql`(${cases.action} is not null and ${cases.state} <> 'reversed')`;

/** What a report keeps for moderators. */
export interface Evidence extends Snapshot {
  nickname: string | null;
  screenshotUrls?: string[];
  session?: { id: string; title: string; at: string };
}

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
    snapshot: jsonb().$type<Evidence>(),
    /** The item's title, if the reporter could still read it. */
    title: text(),
    /** Tells whether the item was edited between two reports. It outlives the snapshot. */
    fingerprint: text().notNull(),
    /** False when this member's report of the same version was already dismissed. */
    counts: boolean().notNull(),
    /** A moderator opened the case with this row, which only holds the snapshot. */
    isOpening: boolean().notNull().default(false),
    /** A decision has followed it, and the reporter was told. */
    isAnswered: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('reports_by_case').on(table.caseId, table.reporterId),
    index('reports_by_reporter').on(table.reporterId, table.createdAt),
  ],
);

/** An item as it was when a member opened the report form. */
export const reportHolds = pgTable(
  'report_holds',
  {
    id: idColumn(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    targetType: text({ enum: TARGET_TYPES }).notNull(),
    targetId: uuid().notNull(),
    /** The chat that the form was opened from. */
    roomId: uuid(),
    evidence: jsonb().$type<Evidence>().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [uniqueIndex('report_holds_once').on(table.reporterId, table.targetType, table.targetId)],
);

/** Work that a decision still has to finish. The row goes when it is done. */
export const decisionFollowUps = pgTable('decision_follow_ups', {
  id: idColumn(),
  caseId: uuid()
    .notNull()
    .references(() => cases.id),
  moderatorId: uuid().references(() => users.id),
  closesOthers: boolean().notNull(),
  decidedAt: instant().notNull(),
});
export type FollowUp = typeof decisionFollowUps.$inferSelect;

/** Append-only: a trigger refuses any update or delete. */
export const moderationLog = pgTable(
  'moderation_log',
  {
    id: idColumn(),
    caseId: uuid()
      .notNull()
      .references(() => cases.id),
    /** Null for the operator, who decides from the command line. */
    moderatorId: uuid().references(() => users.id),
    wasReporter: boolean().notNull().default(false),
    action: text({ enum: CASE_ACTIONS }).notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
    message: text(),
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
