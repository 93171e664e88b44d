import { bigint, bigserial, customType, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  value: text().notNull(),
});

/** The columns, and their order, are those that rate-limiter-flexible writes. */
export const rateCounts = pgTable('rate_counts', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Events that are too large for a PostgreSQL notification. The socket.io adapter writes, reads and clears it. */
export const relayedEvents = pgTable('relayed_events', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  payload: bytea().notNull(),
});
