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
    /** The address that the link was mailed to. Null for a link that the operator printed. */
    sentTo: text(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('password_resets_by_user').on(table.userId)],
);
