import { linkTo, type TypeWithPage } from '@hanin/contract/content';
import { excerpt } from '@hanin/contract/text';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { ContentKind, DatedCard } from './content';
import { idList, prepared } from './database/prepared';
import { searchValues, type Searchable } from './database/search';
import { pagedList, searchInPasses, type SearchPass } from './lists';
import { descending, mapPage } from './paging';

// Builds the `cards`, `search` and `byAuthor` of a kind of content whose items are the rows of one table.

const TITLE_LENGTH = 80;
const { placeholder } = sql;

type ContentTable = PgTable &
  Record<'id' | 'regionId', PgColumn> &
  ({ createdAt: PgColumn } | { publishedAt: PgColumn });
type Row = Omit<DatedCard, 'type' | 'link'>;

export interface ContentSource<Table extends ContentTable = ContentTable> {
  type: TypeWithPage;
  table: Table;
  title: PgColumn;
  /** Whether the viewer may see a row. It can use the `viewerId` and `now` placeholders. */
  isVisible: SQL | undefined;
}

function columnsOf({ table, title }: ContentSource): { [Field in keyof Row]: SQL<Row[Field]> } {
  return {
    id: sql`${table.id}`,
    title: sql`${title}`,
    regionId: sql`${table.regionId}`,
    at: sql`${'createdAt' in table ? table.createdAt : table.publishedAt}`.mapWith((value: string) => new Date(value)),
  };
}

function toCard({ type }: ContentSource, row: Row): DatedCard {
  return { ...row, type, title: excerpt(row.title, TITLE_LENGTH), link: linkTo(type, row.id) };
}

export function cardsFrom(source: ContentSource): Required<ContentKind>['cards'] {
  const query = prepared((db) =>
    db
      .select(columnsOf(source))
      .from(source.table)
      .where(and(sql`${source.table.id} = any(${idList('ids')})`, source.isVisible)),
  );
  return async (ctx, viewerId, ids) =>
    (await query(ctx).execute({ viewerId, ids, now: ctx.clock.now() })).map((row) => toCard(source, row));
}

/** `indexedIf` is the condition of the table's search index, if that is partial. Only such rows are searched. */
export function searchIn(source: ContentSource<ContentTable & Searchable>, indexedIf?: SQL): ContentKind['search'] {
  const columns = columnsOf(source);
  const list = pagedList((db, pass: SearchPass | undefined) => ({
    select: db.select(columns).from(source.table),
    scope: [eq(source.table.regionId, placeholder('regionId')), indexedIf],
    filters: [source.isVisible],
    order: descending(columns, 'at'),
    search: { table: source.table, pass, indexedIf },
  }));
  return async (ctx, viewerId, query) => {
    const { q, regionId } = query;
    const values = { viewerId, regionId, now: ctx.clock.now(), ...searchValues(q, regionId) };
    return mapPage(await searchInPasses(q, (pass) => list(ctx, query, values, pass)), (row) => toCard(source, row));
  };
}

export function byAuthorIn(source: ContentSource<ContentTable & { authorId: PgColumn }>): ContentKind['byAuthor'] {
  const columns = columnsOf(source);
  const list = pagedList((db) => ({
    select: db.select(columns).from(source.table),
    scope: [eq(source.table.authorId, placeholder('authorId'))],
    filters: [source.isVisible],
    order: descending(columns, 'at'),
  }));
  return async (ctx, viewerId, query) => {
    const page = await list(ctx, query, { viewerId, authorId: query.authorId, now: ctx.clock.now() });
    return mapPage(page, (row) => toCard(source, row));
  };
}
