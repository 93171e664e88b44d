import { excerpt } from '@hanin/contract/text';
import { eq, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { together } from '../../platform/database/reading';
import { isGiven, pagedList } from '../../platform/lists';
import { mapPage, mergePages } from '../../platform/paging';
import { listings } from '../listings/tables';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { quickPosts } from '../posts/tables';
import { questions } from '../questions/tables';
import type { ActivityList, ActivityRow } from './sessions';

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

function listOf({ type, table, title, path, shown }: Source): ActivityList {
  const list = pagedList((db) => ({
    select: db
      .select({ id: table.id, title: sql<string>`${title}`, regionId: table.regionId, at: table.createdAt })
      .from(table)
      .innerJoin(users, eq(users.id, table.authorId)),
    within: [isGiven(table.authorId, 'memberId')],
    where: [shown, visibleTo(VIEWER, table.hidden)],
    order: ['desc', 'at'],
  }));
  return (ctx, paging, people) =>
    list(ctx, paging, { ...people, now: ctx.clock.now() }).map((page) =>
      mapPage(page, (row) =>
        Object.assign(row, { type, title: excerpt(row.title, TITLE_LENGTH), link: `${path}/${row.id}` }),
      ),
    );
}

const LISTS = SOURCES.map(listOf);

/** Questions, listings and live quick posts in one order. */
export const writtenPosts: ActivityList = (ctx, paging, people) =>
  together(ctx, Object.fromEntries(LISTS.map((list, place) => [place, list(ctx, paging, people)]))).map((pages) =>
    mergePages(Object.values(pages), paging.limit, ['desc', 'at']),
  );
