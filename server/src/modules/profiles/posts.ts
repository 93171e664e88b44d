import { excerpt } from '@hanin/contract/text';
import { and, eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { keyset } from '../../platform/paging';
import { listings } from '../listings/tables';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { quickPosts } from '../posts/tables';
import { questions } from '../questions/tables';
import type { ActivityQuery, ActivityRow } from './sessions';

const TITLE_LENGTH = 80;
const { placeholder } = sql;

interface Source {
  type: ActivityRow['type'];
  table: typeof questions | typeof quickPosts | typeof listings;
  title: PgColumn;
  path: string;
  shown?: SQL;
}

const SOURCES: Source[] = [
  { type: 'question', table: questions, title: questions.title, path: '/questions', shown: ne(questions.title, '') },
  { type: 'listing', table: listings, title: listings.title, path: '/listings' },
  {
    type: 'post',
    table: quickPosts,
    title: quickPosts.text,
    path: '/quick-posts',
    shown: gt(quickPosts.expiresAt, placeholder('now')),
  },
];

function readerOf({
  type,
  table,
  title,
  path,
  shown,
}: Source): (ctx: Context, query: ActivityQuery) => Promise<ActivityRow[]> {
  const order = keyset('desc', table.createdAt, table.id);
  const statement = prepared((db) =>
    db
      .select({ id: table.id, title: sql<string>`${title}`, regionId: table.regionId, at: table.createdAt })
      .from(table)
      .innerJoin(users, eq(users.id, table.authorId))
      .where(and(eq(table.authorId, placeholder('memberId')), shown, visibleTo(VIEWER, table.hidden), order.after))
      .orderBy(...order.orderBy)
      .limit(placeholder('limit')),
  );
  return async (ctx, query) => {
    const rows = await statement(ctx).execute({ ...query, now: ctx.clock.now(), ...order.values(query) });
    return rows.map((row) =>
      Object.assign(row, { type, title: excerpt(row.title, TITLE_LENGTH), link: `${path}/${row.id}` }),
    );
  };
}

const READERS = SOURCES.map(readerOf);

/** Questions, listings and live quick posts in one order. Each source gives a page from the same cursor. */
export async function writtenPosts(ctx: Context, query: ActivityQuery): Promise<ActivityRow[]> {
  const pages = await Promise.all(READERS.map((read) => read(ctx, query)));
  return pages.flat().sort((a, b) => b.at.getTime() - a.at.getTime() || (a.id < b.id ? 1 : -1));
}
