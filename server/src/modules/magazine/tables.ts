import { ARTICLE_STATES } from '@hanin/contract/magazine';
import { sql } from 'drizzle-orm';
import { check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant, oneOf, versionColumn } from '../../platform/database/columns';
import { searchColumns, searchIndex } from '../../platform/database/search';
import { users } from '../members/tables';

export const articles = pgTable(
  'articles',
  {
    id: idColumn(),
    version: versionColumn(),
    /** The editor who started it. */
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    regionId: text().notNull(),
    title: text().notNull(),
    coverUrl: text(),
    bodyMarkdown: text().notNull(),
    state: text({ enum: ARTICLE_STATES }).notNull(),
    publishedAt: instant(),
    updatedAt: instant().notNull(),
    ...searchColumns,
  },
  (table) => [
    index('articles_published')
      .on(table.regionId, table.publishedAt, table.id)
      .where(sql`${table.state} = 'published'`),
    index('articles_drafts')
      .on(table.updatedAt, table.id)
      .where(sql`${table.state} = 'draft'`),
    searchIndex('articles_search', table).where(sql`${table.state} = 'published'`),
    index('articles_by_author').on(table.authorId),
    check('articles_state', oneOf(table.state, ARTICLE_STATES)),
    check('articles_dated', sql`${table.state} = 'draft' or ${table.publishedAt} is not null`),
  ],
);
