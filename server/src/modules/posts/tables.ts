import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant, versionColumn } from '../../platform/database/columns';
import { searchColumns, searchIndex } from '../../platform/database/search';
import { users } from '../members/tables';

export const quickPosts = pgTable(
  'quick_posts',
  {
    id: idColumn(),
    version: versionColumn(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    regionId: text().notNull(),
    text: text().notNull(),
    photoUrl: text(),
    urgent: boolean().notNull(),
    hidden: boolean().notNull().default(false),
    /**
     * The feed is sorted by this. It is `createdAt`, or `expiresAt` for an urgent post, which keeps that post on top.
     */
    rankAt: instant().notNull(),
    expiresAt: instant().notNull(),
    ...searchColumns,
    createdAt: instant().notNull(),
  },
  (table) => [
    index('quick_posts_feed').on(table.regionId, table.rankAt, table.id),
    index('quick_posts_newest').on(table.regionId, table.createdAt, table.id),
    searchIndex('quick_posts_search', table),
    index('quick_posts_by_author').on(table.authorId),
    index('quick_posts_by_expiry').on(table.expiresAt),
  ],
);

/** Counts urgent posts for the daily limit. It is a table of its own, so that a deleted post still counts. */
export const urgentUses = pgTable(
  'urgent_uses',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    countsUntil: instant().notNull(),
  },
  (table) => [index('urgent_uses_by_user').on(table.userId), index('urgent_uses_by_expiry').on(table.countsUntil)],
);
