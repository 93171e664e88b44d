import { CHAT_POLICIES, MESSAGE_STATES, ROOM_KINDS, type SubjectCard } from '@hanin/contract/chat';
import type { Localized } from '@hanin/contract/language';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instant, oneOf } from '../../platform/database/columns';
import { users } from '../members/tables';

/** Locking a room's row orders its messages and its changes of membership. */
export const rooms = pgTable(
  'rooms',
  {
    id: idColumn(),
    kind: text({ enum: ROOM_KINDS }).notNull(),
    title: text().notNull(),
    meetupId: uuid(),
    /** Where the standing of its members is taken. A direct room has none. */
    regionId: text(),
    notice: text(),
    /** A block hides the notice like its author's messages. */
    noticeAuthorId: uuid(),
    /** A direct room's two member ids, sorted. */
    pair: text(),
    starterId: uuid().references(() => users.id),
    /** The member who did not start this direct room has written in it. */
    answered: boolean().notNull().default(false),
    /** Rises whenever the row is locked or written to, so that a statement can tell that it read old members. */
    revision: integer().notNull().default(0),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('rooms_one_per_pair').on(table.pair),
    index('rooms_by_starter').on(table.starterId, table.createdAt),
    check('rooms_kind', oneOf(table.kind, ROOM_KINDS)),
  ],
);

export const roomMembers = pgTable(
  'room_members',
  {
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** The other member of a direct room. */
    peerId: uuid().references(() => users.id),
    /** The room's last seq at joining. History up to here stays closed to the member. */
    joinedSeq: integer().notNull(),
    readSeq: integer().notNull(),
    muted: boolean().notNull().default(false),
    /** The room stays off the member's list until a message is delivered to them. */
    hiddenFromList: boolean().notNull().default(false),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.roomId, table.userId] }),
    index('room_members_by_user').on(table.userId),
    index('room_members_by_peer')
      .on(table.peerId, table.roomId)
      .where(sql`${table.peerId} is not null`),
  ],
);

/** What a former member could see, which they may still report. */
export const pastStays = pgTable(
  'past_stays',
  {
    id: idColumn(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    joinedSeq: integer().notNull(),
    leftSeq: integer().notNull(),
  },
  (table) => [index('past_stays_by_user').on(table.userId, table.roomId)],
);

export const messages = pgTable(
  'messages',
  {
    id: idColumn(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id),
    seq: integer().notNull(),
    clientId: uuid().notNull().defaultRandom(),
    senderId: uuid().references(() => users.id),
    state: text({ enum: MESSAGE_STATES }).notNull().default('shown'),
    text: text(),
    photoUrl: text(),
    replyToSeq: integer(),
    about: jsonb().$type<SubjectCard>(),
    system: jsonb().$type<Localized>(),
    /** Members on the other side of a block when it was sent. They never get it. */
    withheldFrom: uuid().array().notNull().default([]),
    /** The room's last seq when the message last changed, which lets a catch-up find the change. */
    changedAtSeq: integer(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('messages_in_order').on(table.roomId, table.seq),
    uniqueIndex('messages_once').on(table.senderId, table.clientId),
    index('messages_by_sender').on(table.senderId, table.createdAt, table.seq, table.roomId),
    index('messages_changed')
      .on(table.roomId, table.changedAtSeq)
      .where(sql`${table.changedAtSeq} is not null`),
    index('messages_by_card')
      .on(sql`(${table.about} ->> 'link')`)
      .where(sql`${table.about} is not null`),
    check('messages_state', oneOf(table.state, MESSAGE_STATES)),
  ],
);

/** A member without a row accepts chats from everyone. */
export const chatSettings = pgTable(
  'chat_settings',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    acceptFrom: text({ enum: CHAT_POLICIES }).notNull(),
  },
  (table) => [check('chat_settings_accept_from', oneOf(table.acceptFrom, CHAT_POLICIES))],
);

/** Members whose one-to-one conversations are kept for the other side, even if they delete their account. */
export const keptSenders = pgTable('kept_senders', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  nickname: text(),
  /** Set by a ban. While it is null, a case about the member waits, and nobody can read what is kept. */
  savableUntil: instant(),
});

/** A kept sender's one-to-one messages, as they were before the deletion of the account erased them. */
export const keptMessages = pgTable(
  'kept_messages',
  {
    messageId: uuid()
      .primaryKey()
      .references(() => messages.id),
    senderId: uuid()
      .notNull()
      .references(() => keptSenders.userId),
    text: text(),
    photoUrls: text().array().notNull(),
  },
  (table) => [index('kept_messages_by_sender').on(table.senderId)],
);
