import { commonErrors } from '@hanin/contract/errors';
import { Id, type Page } from '@hanin/contract/route';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { Refusal } from './refusal';

const LAST_MOMENT = Date.parse('9999-01-01T00:00Z');

export interface Keyset {
  /** Add to the query's conditions. */
  after: SQL;
  orderBy: SQL[];
  /** The values of the query's `cursorAt`, `cursorId` and `limit` placeholders. */
  values(query: { cursor?: string; limit: number }): { cursorAt: Date; cursorId: string; limit: number };
}

/** Keyset paging of a prepared query over a time and an id. */
export function keyset(direction: 'asc' | 'desc', time: SQLWrapper, id: SQLWrapper): Keyset {
  const ascending = direction === 'asc';
  const order = ascending ? asc : desc;
  return {
    after: sql`(${time}, ${id}) ${sql.raw(ascending ? '>' : '<')} (${sql.placeholder('cursorAt')}::timestamptz, ${sql.placeholder('cursorId')}::uuid)`,
    orderBy: [order(time), order(id)],
    values({ cursor, limit }) {
      const start = `${ascending ? 0 : LAST_MOMENT}_00000000-0000-0000-0000-000000000000`;
      const [at = '', cursorId = ''] = (cursor || start).split('_');
      if (!/^\d+$/.test(at) || Number(at) > LAST_MOMENT || !Id.safeParse(cursorId).success) {
        throw new Refusal(commonErrors.invalid, { field: 'cursor' });
      }
      // The extra row tells whether another page follows.
      return { cursorAt: new Date(Number(at)), cursorId, limit: limit + 1 };
    },
  };
}

export function toPage<Row extends { id: string }>(rows: Row[], limit: number, timeOf: (row: Row) => Date): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? `${timeOf(last).getTime()}_${last.id}` : null };
}
