import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

/** The emails and social identities of deleted accounts, as keyed hashes, so that deletion escapes no sanction. */
export const formerIdentities = pgTable(
  'former_identities',
  {
    id: idColumn(),
    hash: text().notNull(),
    /** The deleted account. Null for an identity that version 1.0.0 barred. */
    userId: uuid().references(() => users.id),
    /** The account that has taken the identity since. */
    successorId: uuid().references(() => users.id),
    isBarred: boolean().notNull(),
    suspendedUntil: instant(),
    closedAt: instant().notNull(),
  },
  (table) => [
    index('former_identities_by_hash').on(table.hash),
    index('former_identities_by_user').on(table.userId),
    index('former_identities_by_successor').on(table.successorId),
    index('former_identities_by_age')
      .on(table.closedAt)
      .where(sql`not ${table.isBarred}`),
  ],
);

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
