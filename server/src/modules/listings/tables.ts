import { BOARDS, DEAL_TYPES, LISTING_STATES } from '@hanin/contract/listings';
import { sql } from 'drizzle-orm';
import { boolean, check, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant, oneOf, versionColumn } from '../../platform/database/columns';
import { searchColumns, searchIndex } from '../../platform/database/search';
import { users } from '../members/tables';

export const listings = pgTable(
  'listings',
  {
    id: idColumn(),
    version: versionColumn(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    board: text({ enum: BOARDS }).notNull(),
    regionId: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    photoUrls: text().array().notNull(),
    price: numeric({ precision: 15, scale: 3, mode: 'number' }),
    currency: text(),
    payText: text(),
    dealType: text({ enum: DEAL_TYPES }),
    state: text({ enum: LISTING_STATES }).notNull().default('active'),
    hidden: boolean().notNull().default(false),
    ...searchColumns,
    createdAt: instant().notNull(),
  },
  (table) => [
    index('listings_by_board').on(table.regionId, table.board, table.createdAt, table.id),
    index('listings_by_region').on(table.regionId, table.createdAt, table.id),
    index('listings_by_author').on(table.authorId, table.createdAt, table.id),
    searchIndex('listings_search', table),
    check('listings_board', oneOf(table.board, BOARDS)),
    check('listings_state', oneOf(table.state, LISTING_STATES)),
    check('listings_deal_type', oneOf(table.dealType, DEAL_TYPES)),
    check('listings_price', sql`${table.price} >= 0 and (${table.price} is null) = (${table.currency} is null)`),
  ],
);
export type ListingRow = typeof listings.$inferSelect;
