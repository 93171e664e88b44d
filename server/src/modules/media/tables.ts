import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant } from '../../platform/database/columns';
import { users } from '../members/tables';

export const photos = pgTable(
  'photos',
  {
    id: idColumn(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Uploaded, and not yet part of anything. */
    isDraft: boolean().notNull().default(true),
    /** When the sweep removes it. Null while something uses it. */
    discardAt: instant(),
    /** The sweep has begun to remove its files, so nothing may start to use it. */
    isDiscarded: boolean().notNull().default(false),
  },
  (table) => [
    index('photos_by_owner').on(table.ownerId),
    index('photos_to_discard')
      .on(table.discardAt)
      .where(sql`${table.discardAt} is not null`),
  ],
);

export const photoUses = pgTable(
  'photo_uses',
  {
    kind: text().notNull(),
    itemId: text().notNull(),
    photoId: uuid()
      .notNull()
      .references(() => photos.id),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.itemId, table.photoId] }),
    index('photo_uses_by_photo').on(table.photoId),
  ],
);
