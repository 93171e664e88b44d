import { ACTIVITIES } from '@hanin/contract/companions';
import { GENDERS } from '@hanin/contract/members';
import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant, versionColumn } from '../../platform/database/columns';
import { users } from '../members/tables';

export const companions = pgTable(
  'companions',
  {
    id: idColumn(),
    version: versionColumn(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    regionId: text().notNull(),
    from: date('first_day').notNull(),
    to: date('last_day').notNull(),
    /** When the last day ends in the region, and the post with it. */
    endsAt: instant().notNull(),
    text: text().notNull(),
    activity: text({ enum: ACTIVITIES }),
    womenOnly: boolean().notNull().default(false),
    /** Copies of what the author chose to show. A band that followed the birth date would give away a birthday. */
    gender: text({ enum: GENDERS }),
    ageBand: integer(),
    meetupId: uuid(),
    hidden: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('companions_by_region').on(table.regionId, table.createdAt, table.id),
    index('companions_by_author').on(table.authorId),
    index('companions_due').on(table.endsAt),
    check('companions_days', sql`${table.from} <= ${table.to}`),
  ],
);
