import { foreignKey, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { roomMembers, rooms } from '../chat/tables';

/** A region's lounge is made when its first traveller enters. */
export const lounges = pgTable('lounges', {
  regionId: text().primaryKey(),
  roomId: uuid()
    .unique()
    .references(() => rooms.id),
  /** Messages up to here were written under 1.0.0, which promised that later arrivals would not read them. */
  privateThroughSeq: integer().notNull().default(0),
});

/** When and why each membership of a lounge will end. The row goes with the membership. */
export const loungeStays = pgTable(
  'lounge_stays',
  {
    userId: uuid().notNull(),
    roomId: uuid().notNull(),
    regionId: text().notNull(),
    /** When the member last opened the lounge, read it or wrote in it. */
    seenAt: instant().notNull(),
    endsAt: instant().notNull(),
    endReason: text({ enum: ['tripEnded', 'away', 'plansChanged'] }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.roomId] }),
    foreignKey({
      name: 'lounge_stays_membership',
      columns: [table.roomId, table.userId],
      foreignColumns: [roomMembers.roomId, roomMembers.userId],
    }).onDelete('cascade'),
    index('lounge_stays_due').on(table.endsAt),
  ],
);
export type LoungeStay = typeof loungeStays.$inferSelect;
