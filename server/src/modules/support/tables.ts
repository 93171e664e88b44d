import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, instant } from '../../platform/database/columns';

/** Messages to the staff that are still open. The sender need not be signed in, so a row belongs to no account. */
export const supportRequests = pgTable(
  'support_requests',
  {
    id: idColumn(),
    contact: text().notNull(),
    /** The email or nickname that the sender says is theirs. Nothing has checked it. */
    account: text().notNull(),
    message: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index('support_requests_by_age').on(table.createdAt, table.id)],
);
