import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../platform/database/columns';
import { rooms } from '../chat/tables';
import { users } from '../members/tables';

/** A region's lounge is made when its first traveller enters. */
export const lounges = pgTable('lounges', {
  regionId: text().primaryKey(),
  roomId: uuid()
    .unique()
    .references(() => rooms.id),
});

/** When a traveller's stay in a region ends, and with it their place in its lounge. */
export const departures = pgTable(
  'departures',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    regionId: text().notNull(),
    leaveAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.regionId] }), index('departures_due').on(table.leaveAt)],
);
