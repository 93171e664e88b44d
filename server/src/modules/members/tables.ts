import { LANGUAGES } from '@hanin/contract/language';
import { ACCOUNT_STATES, GENDERS, ROLES } from '@hanin/contract/members';
import { CHECKLIST_TOPICS } from '@hanin/contract/plans';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ErasureChoices } from '../../platform/content';
import { idColumn, instant, oneOf, versionColumn } from '../../platform/database/columns';

/** A deleted member keeps a row with nothing personal in it, so that their messages keep a sender. */
export const users = pgTable(
  'users',
  {
    id: idColumn(),
    version: versionColumn(),
    email: text(),
    /** The member typed a code that was mailed to `email`. */
    emailConfirmed: boolean().notNull().default(false),
    /** An unconfirmed address that its true owner took. It still signs this account in, until it has a new one. */
    formerEmail: text(),
    passwordHash: text(),
    birthDate: date(),
    /** Optional, self-declared and private. */
    gender: text({ enum: GENDERS }),
    genderChangedAt: instant(),
    nickname: text(),
    /** The nickname without case, width, spaces or invisible characters. */
    nicknameKey: text(),
    photoUrl: text(),
    bio: text(),
    /** Reports hid the photo and bio. */
    hidden: boolean().notNull().default(false),
    language: text({ enum: LANGUAGES }).notNull(),
    homeRegionId: text().notNull(),
    /** The regions of the member's `destinations`, in order. They are here so that a card's standing needs no join. */
    destinationIds: text().array().notNull().default([]),
    /** The region whose feeds the member is looking at. It is private, and plays no part in their standing. */
    currentRegionId: text().notNull(),
    /** The profile names the city of a trip that is under way. */
    showsTrip: boolean().notNull().default(false),
    role: text({ enum: ROLES }).notNull().default('member'),
    accountState: text({ enum: ACCOUNT_STATES }).notNull().default('active'),
    suspendedUntil: instant(),
    /** The account is deleted, and the member's text is still being erased. Readers treat it as erased already. */
    isErasingText: boolean().notNull().default(false),
    participationScore: integer().notNull().default(0),
    hostingScore: integer().notNull().default(0),
    ratingAvg: doublePrecision().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    badges: text().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    // The unique indexes are partial on purpose. PostgreSQL treats a fully unique column as a key, and changing one
    // would wait for every transaction that has stored a reference to the member, which ends in deadlocks.
    uniqueIndex('users_email')
      .on(table.email)
      .where(sql`${table.email} is not null`),
    index('users_by_former_email')
      .on(table.formerEmail)
      .where(sql`${table.formerEmail} is not null`),
    uniqueIndex('users_nickname')
      .on(table.nicknameKey)
      .where(sql`${table.nicknameKey} is not null`),
    index('users_by_current_region').on(table.currentRegionId, table.id),
    index('users_by_home_region').on(table.homeRegionId, table.id),
    index('users_suspended')
      .on(table.suspendedUntil)
      .where(sql`${table.accountState} = 'suspended'`),
    index('users_gone')
      .on(table.id)
      .where(sql`${table.accountState} in ('banned', 'deleted')`),
    index('users_staff')
      .on(table.role)
      .where(sql`${table.role} <> 'member'`),
    check('users_role', oneOf(table.role, ROLES)),
    check('users_account_state', oneOf(table.accountState, ACCOUNT_STATES)),
  ],
);

/** The history of a member's home and current region. Without a row there is none. */
export const whereabouts = pgTable('whereabouts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  /** The last move of home. Corrections on the account's first day do not count. */
  homeChangedAt: instant(),
  /** When a planner arrived in the present home region. */
  arrivedAt: instant(),
  recentRegionIds: text().array().notNull().default([]),
});

export const trips = pgTable(
  'trips',
  {
    id: idColumn(),
    version: versionColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    regionId: text().notNull(),
    from: date('first_day').notNull(),
    to: date('last_day').notNull(),
    /** When the first day begins and the last day ends in the region. */
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('trips_by_user').on(table.userId),
    index('trips_by_region').on(table.regionId, table.userId),
    index('trips_by_end').on(table.endsAt),
    check('trips_days', sql`${table.from} <= ${table.to}`),
  ],
);

/** The private details of a planned move. */
export const destinations = pgTable(
  'destinations',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    regionId: text().notNull(),
    moveMonth: text(),
    doneTopics: text({ enum: CHECKLIST_TOPICS }).array().notNull().default([]),
  },
  (table) => [primaryKey({ columns: [table.userId, table.regionId] })],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id),
    blockedId: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_latest').on(table.blockerId, table.createdAt, table.blockedId),
    index('blocks_by_blocked').on(table.blockedId, table.blockerId),
    check('blocks_not_self', sql`${table.blockerId} <> ${table.blockedId}`),
  ],
);

/** Work that a suspension, ban or deletion still has to finish. The row goes when it is done. */
export const accountCleanups = pgTable('account_cleanups', {
  id: idColumn(),
  userId: uuid()
    .notNull()
    .references(() => users.id),
  /** The state that the account entered. */
  accountState: text({ enum: ACCOUNT_STATES }).notNull(),
  /** Present for a deletion. */
  erasure: jsonb().$type<ErasureChoices>(),
});

/** Nicknames that members gave up lately, so that a scam warning can give the one that a victim knew. */
export const formerNicknames = pgTable(
  'former_nicknames',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    nickname: text().notNull(),
    nicknameKey: text().notNull(),
    usedUntil: instant().notNull(),
  },
  (table) => [
    index('former_nicknames_by_user').on(table.userId, table.usedUntil),
    index('former_nicknames_by_age').on(table.usedUntil),
  ],
);

/** Nicknames that a moderation case keeps from being taken. */
export const reservedNicknames = pgTable(
  'reserved_nicknames',
  {
    /** The keyed hash of the folded nickname. */
    hash: text().notNull(),
    caseId: uuid().notNull(),
    /** The one member who may still use it. */
    allowedUserId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.hash, table.caseId] }),
    index('reserved_nicknames_by_case').on(table.caseId),
  ],
);
