import type { Localized, Slots } from '@hanin/contract/language';
import { NOTIFICATION_KINDS, OPTIONAL_KINDS } from '@hanin/contract/notifications';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, oneOf } from '../../platform/database/columns';
import { users } from '../members/tables';

export interface Wording {
  text: Localized;
  slots?: Slots;
}

const notificationColumns = {
  /** Shared by all who got the same notification, so that one live event serves them all. */
  id: uuid().notNull(),
  kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
  wording: jsonb().$type<Wording>().notNull(),
  link: text().notNull(),
  actorId: uuid(),
  once: text(),
  about: text(),
  createdAt: instant().notNull(),
};

export const notifications = pgTable(
  'notifications',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    ...notificationColumns,
    read: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.createdAt, table.id] }),
    uniqueIndex('notifications_once')
      .on(table.userId, table.once)
      .where(sql`${table.once} is not null`),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not ${table.read}`),
    index('notifications_about')
      .on(table.about)
      .where(sql`${table.about} is not null`),
    index('notifications_by_age').on(table.createdAt),
    check('notifications_kind', oneOf(table.kind, NOTIFICATION_KINDS)),
  ],
);
export type StoredNotification = Omit<typeof notifications.$inferSelect, 'userId' | 'read'>;

/** Which of a region's members a notification goes to. */
export type Audience = (
  | { type: 'present' } // Those who are looking at the region, and those who are there today.
  | { type: 'residents' }
  | { type: 'travellers'; from: string; to: string } // Those whose trip there shares one of these days.
  | { type: 'followers'; subject: string }
) & {
  womenOnly?: boolean;
  /** A member besides the actor whose words it quotes. Anyone in a block with them is left out. */
  quotedId?: string;
};

/** A notification on its way to a region's members, a batch at a time in the order of their ids. */
export const regionNotifications = pgTable(
  'region_notifications',
  {
    ...notificationColumns,
    regionId: text().notNull(),
    audience: jsonb().$type<Audience>().notNull().default({ type: 'present' }),
    deliveredThrough: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id] })],
);

/** A row switches one kind off. */
export const mutedKinds = pgTable(
  'muted_notification_kinds',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: OPTIONAL_KINDS }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind] }),
    check('muted_notification_kinds_kind', oneOf(table.kind, OPTIONAL_KINDS)),
  ],
);

/** When a member got their latest few notifications of a kind that has a daily limit, newest first. */
export const dailyCounts = pgTable(
  'daily_notification_counts',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    sentAt: instant().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);

/** What a member has asked to hear about, such as a question, or a category of meetups in a region. */
export const follows = pgTable(
  'follows',
  {
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [primaryKey({ columns: [table.subject, table.userId] }), index('follows_by_user').on(table.userId)],
);
