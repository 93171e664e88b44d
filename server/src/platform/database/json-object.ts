import { is, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgTimestamp } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Selects several columns as one JSON object. Drizzle and the driver take time for each column of each row, so a wide
 * list is read much faster this way. Times come back as dates, and any other value as JSON has it, without its `mapWith`.
 */
export function jsonObject<Columns extends Record<string, SQLWrapper>>(
  columns: Columns,
): SQL<SelectResultFields<Columns>> {
  const named = Object.entries(columns).map(([name, column]) => sql`${column} as ${sql.identifier(name)}`);
  const times = Object.keys(columns).filter((name) => is(columns[name], PgTimestamp));
  // PostgreSQL runs this faster than `json_build_object`.
  const json = sql`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) fields)`;
  return json.mapWith((object: Record<string, unknown>) => {
    for (const name of times) object[name] &&= new Date(object[name] as string);
    return object as SelectResultFields<Columns>;
  });
}
