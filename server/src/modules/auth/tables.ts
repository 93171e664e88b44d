import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant } from '../../platform/database/columns';
import { users } from '../members/tables';

/** One device's sign-in. A token works only while its row exists. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index('sign_ins_by_user').on(table.userId), index('sign_ins_by_expiry').on(table.expiresAt)],
);

/** Keyed hashes of the emails and social identities of banned members who then deleted their account. */
export const barredIdentities = pgTable('barred_identities', { hash: text().primaryKey() });

/** The latest code mailed for each requester. */
export const emailCodes = pgTable(
  'email_codes',
  {
    /** A member's id, or the address itself for someone who has no account yet. */
    requester: text().primaryKey(),
    email: text().notNull(),
    digest: text().notNull(),
    tries: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index('email_codes_by_expiry').on(table.expiresAt)],
);
