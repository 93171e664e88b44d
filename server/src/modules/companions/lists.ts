import type { Companion, companionRoutes } from '@hanin/contract/companions';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, getTableColumns, gt, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { jsonObject } from '../../platform/database/json-object';
import { prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { descending } from '../../platform/paging';
import { orRefuse } from '../../platform/refusal';
import { acceptsChatFrom } from '../chat/reachability';
import { isListedTo, NOW } from '../meetups/audience';
import { meetups } from '../meetups/tables';
import { memberCard } from '../members/cards';
import { isWoman } from '../members/gender';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { companions } from './tables';

type Post = z.input<typeof Companion>;

const { placeholder } = sql;
const { authorId, ...ownColumns } = getTableColumns(companions);

const columns = {
  ...ownColumns,
  meetupId: sql<string | null>`(select ${meetups.id} from ${meetups}
    where ${meetups.id} = ${companions.meetupId} and ${isListedTo(VIEWER)})`,
  author: jsonObject(memberCard(companions.regionId)),
  acceptsChat: acceptsChatFrom(VIEWER, authorId),
};

const isOwn = eq(authorId, VIEWER);
const isAuthor = eq(users.id, authorId);
const isVisible = visibleTo(VIEWER, authorId, { hidden: companions.hidden });

/** The post has not ended, and is not for women alone unless both the viewer and its author are women. */
export const isOpenToViewer = and(
  gt(companions.endsAt, NOW),
  sql`(not ${companions.womenOnly} or ${isOwn} or (${isWoman(VIEWER)} and ${isWoman(authorId)}))`,
);
export const isListed = and(isOpenToViewer, isVisible);

const overlapping = pagedList((db) => ({
  select: db.select(columns).from(companions).innerJoin(users, isAuthor),
  scope: [eq(companions.regionId, placeholder('regionId'))],
  filters: [
    sql`${companions.to} >= coalesce(${placeholder('from')}::date, '-infinity')`,
    sql`${companions.from} <= coalesce(${placeholder('to')}::date, 'infinity')`,
    isListed,
  ],
  fewPassIn: companions,
  order: descending(companions, 'createdAt'),
}));

export function listCompanions(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof companionRoutes.list>['query'],
): Promise<Page<Post>> {
  const { from = null, to = null } = query;
  const regionId = regionOf(query.regionId ?? viewer.currentRegionId).id;
  return overlapping(ctx, query, { viewerId: viewer.id, regionId, from, to, now: ctx.clock.now() });
}

const ownQuery = prepared((db) =>
  db
    .select(columns)
    .from(companions)
    .innerJoin(users, isAuthor)
    .where(and(isOwn, isOpenToViewer))
    .orderBy(companions.from, companions.createdAt),
);

export function listOwnCompanions(ctx: Context, viewerId: string): Promise<Post[]> {
  return ownQuery(ctx).execute({ viewerId, now: ctx.clock.now() });
}

const postQuery = prepared((db) =>
  db
    .select(columns)
    .from(companions)
    .innerJoin(users, isAuthor)
    .where(and(eq(companions.id, placeholder('id')), isOpenToViewer, or(isOwn, isVisible))),
);

export async function readCompanion(ctx: Context, viewerId: string, id: string): Promise<Post> {
  return orRefuse((await postQuery(ctx).execute({ viewerId, id, now: ctx.clock.now() }))[0]);
}
