import { CHAT_POLICIES, ROOM_KINDS, type SubjectCard } from '@hanin/contract/chat';
import type { Localized } from '@hanin/contract/language';
import { MESSAGE_KINDS, MESSAGE_STATES, SHARE_STATES } from '@hanin/contract/messages';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  numeric,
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
    /** The message that posted the notice. */
    noticeSeq: integer(),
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
    pinned: boolean().notNull().default(false),
    /** Orders the member's list in place of `lastMessageAt`, while the last message is deleted or withheld from them. */
    lastShownAt: instant(),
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

export interface StoredPoll {
  choices: string[];
  multiple: boolean;
  /** ISO 8601. */
  closesAt: string | null;
}

export interface StoredBill {
  amount: number;
  currency: string;
}

/** A rough test that lets every link through. The app decides what is really one. */
export const mayHoldLink = (words: SQLWrapper): SQL => sql`${words} ~ '[.．][A-Za-zＡ-ｚ]{2}|://'`;

export const awaitsIndexing = (table: Record<'text' | 'searchKeys', SQLWrapper>): SQL =>
  sql`${table.searchKeys} is null and ${table.text} is not null`;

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
    /** A host or co-host hid it. This is apart from `state`, so that dismissing a report does not bring it back. */
    takenDown: boolean().notNull().default(false),
    kind: text({ enum: MESSAGE_KINDS }),
    text: text(),
    searchText: text(),
    /** See `search-index.ts`. */
    searchKeys: integer().array(),
    photoUrl: text(),
    /** The photos of an album after its first. */
    morePhotoUrls: text().array(),
    /** Null unless the message mentions someone, or everyone. */
    mentions: uuid().array(),
    mentionsEveryone: boolean().notNull().default(false),
    poll: jsonb().$type<StoredPoll>(),
    bill: jsonb().$type<StoredBill>(),
    replyToSeq: integer(),
    about: jsonb().$type<SubjectCard>(),
    system: jsonb().$type<Localized>(),
    /** Members on the other side of a block when it was sent. They never get it. */
    withheldFrom: uuid().array().notNull().default([]),
    /** The room's last seq when the message last changed, which lets a catch-up find the change. */
    changedAtSeq: integer(),
    /** The room's revision when the message last changed. */
    revision: integer().notNull().default(0),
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
    index('messages_by_revision')
      .on(table.roomId, table.revision)
      .where(sql`${table.revision} > 0`),
    index('messages_by_kind')
      .on(table.roomId, table.kind, table.seq)
      .where(sql`${table.kind} is not null`),
    index('messages_with_mentions')
      .on(table.roomId, table.seq)
      .where(sql`${table.mentions} is not null`),
    index('messages_with_photos')
      .on(table.roomId, table.seq)
      .where(sql`${table.photoUrl} is not null`),
    index('messages_with_links').on(table.roomId, table.seq).where(mayHoldLink(table.text)),
    index('messages_withheld')
      .on(table.roomId, table.seq)
      .where(sql`${table.withheldFrom} <> '{}'`),
    index('messages_to_index').on(table.roomId, table.seq).where(awaitsIndexing(table)),
    index('messages_search')
      .using('gin', table.searchKeys)
      .with({ fastupdate: false })
      .where(sql`${table.searchKeys} is not null`),
    check('messages_state', oneOf(table.state, MESSAGE_STATES)),
  ],
);

/** A member's one reaction to a message, or their one vote in its poll. */
export const responses = pgTable(
  'message_responses',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id),
    kind: text({ enum: ['reaction', 'vote'] }).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    emoji: text(),
    /** Positions among the poll's choices. */
    choices: integer().array(),
    /** As on a message. */
    withheldFrom: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.kind, table.userId] }),
    index('message_responses_by_user').on(table.userId, table.messageId, table.kind),
  ],
);

/** A deleted member's share stays, without a name, so that the bill still adds up. */
export const billShares = pgTable(
  'bill_shares',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    position: integer().notNull(),
    amount: numeric({ mode: 'number' }).notNull(),
    state: text({ enum: SHARE_STATES }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    index('bill_shares_by_user').on(table.userId, table.messageId),
    check('bill_shares_state', oneOf(table.state, SHARE_STATES)),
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
