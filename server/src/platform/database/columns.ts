import { sql, type HasDefault, type IsPrimaryKey, type NotNull, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  integer,
  timestamp,
  uuid,
  type PgIntegerBuilderInitial,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

export function idColumn(): HasDefault<IsPrimaryKey<NotNull<PgUUIDBuilderInitial<''>>>> {
  return uuid().primaryKey().defaultRandom();
}

/** A time in whole milliseconds, like JavaScript's. A finer one would not fit exactly in a paging cursor. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Counts an item's edits. `nextVersion` checks and raises it. */
export function versionColumn(): HasDefault<NotNull<PgIntegerBuilderInitial<''>>> {
  return integer().notNull().default(1);
}

/** A check that keeps a text column to the values of its enum. */
export function oneOf(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(', '))})`;
}
