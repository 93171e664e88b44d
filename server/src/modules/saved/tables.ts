import type { TypeWith } from '@hanin/contract/content';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../members/tables';

export const savedItems = pgTable(
  'saved_items',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<TypeWith<'save'>>().notNull(),
    itemId: uuid().notNull(),
    savedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.itemId] }),
    index('saved_items_by_item').on(table.itemId),
  ],
);
