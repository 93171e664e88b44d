import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { users } from '../members/tables';

export const passwordResets = pgTable(
  'password_resets',
  {
    digest: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index('password_resets_by_user').on(table.userId)],
);
