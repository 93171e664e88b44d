import { ROOM_KINDS } from '@hanin/contract/chat';
import type { Localized } from '@hanin/contract/language';
import { check, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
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
    /** Where the standing of its members is taken. */
    regionId: text().notNull(),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
  },
  (table) => [check('rooms_kind', oneOf(table.kind, ROOM_KINDS))],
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
    /** The room's last seq at joining. History up to here stays closed to the member. */
    joinedSeq: integer().notNull(),
    readSeq: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.roomId, table.userId] }), index('room_members_by_user').on(table.userId)],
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
    text: text(),
    system: jsonb().$type<Localized>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('messages_in_order').on(table.roomId, table.seq),
    uniqueIndex('messages_once').on(table.senderId, table.clientId),
  ],
);
