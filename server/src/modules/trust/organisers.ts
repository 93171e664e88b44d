import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { organisers } from './tables';

/** A member's role in running a meetup, as a column. It is null for anyone but the host and the co-hosts. */
export function roleIn(meetupId: SQLWrapper | string, userId: SQLWrapper | string): SQL<'host' | 'cohost' | null> {
  // The nesting keeps table names, which Drizzle drops from the outer level of a select.
  return sql`(${sql`select ${organisers.role} from ${organisers}
    where ${organisers.meetupId} = ${meetupId} and ${organisers.userId} = ${userId}`})`;
}

const organisersQuery = prepared((db) =>
  db
    .select({ userId: organisers.userId })
    .from(organisers)
    .where(eq(organisers.meetupId, sql.placeholder('meetupId'))),
);

/** The ids of a meetup's host and co-hosts. */
export async function organisersOf(ctx: Context, meetupId: string): Promise<string[]> {
  return (await organisersQuery(ctx).execute({ meetupId })).map(({ userId }) => userId);
}
