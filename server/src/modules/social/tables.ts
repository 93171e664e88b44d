import { PROVIDERS, RETURN_TARGETS } from '@hanin/contract/social';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';
import { users } from '../members/tables';

const identityColumns = {
  provider: text({ enum: PROVIDERS }).notNull(),
  subject: text().notNull(),
  /** Kept only for a provider that wants it revoked when the account is deleted. */
  refreshToken: text(),
};

export const socialIdentities = pgTable(
  'social_identities',
  {
    ...identityColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The latest sign-in. A notification that the provider issued before it is out of date. */
    signedInAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('social_identities_by_user').on(table.userId),
    check('social_identities_provider', oneOf(table.provider, PROVIDERS)),
  ],
);

/**
 * Sign-ins that are at the provider's page. A cookie could not hold them, because Apple returns by a cross-site POST.
 */
export const socialAttempts = pgTable('social_visits', {
  state: text().primaryKey(),
  provider: text({ enum: PROVIDERS }).notNull(),
  returnTo: text({ enum: RETURN_TARGETS }).notNull(),
  nonce: text().notNull(),
  pkceVerifier: text(),
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Identities that a provider has confirmed, until the app exchanges its one-time code for a sign-in. */
export const socialCodes = pgTable('social_codes', {
  digest: text().primaryKey(),
  ...identityColumns,
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
});

/** Identities of deleted accounts whose provider has yet to be told. */
export const socialUnlinks = pgTable(
  'social_unlinks',
  {
    ...identityColumns,
    tries: integer().notNull().default(0),
    nextTryAt: instant().notNull(),
    giveUpAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index('social_unlinks_due').on(table.nextTryAt),
  ],
);
