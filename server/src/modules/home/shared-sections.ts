// Several sections of a city's Home are the same for every member who is in no block, so requests that arrive together
// share one read of each. Nothing is kept afterwards.
import { setImmediate } from 'node:timers/promises';
import type { Page } from '@hanin/contract/route';
import { eq, sql } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import { perServer, type Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse } from '../../platform/refusal';
import { isWoman } from '../members/gender';
import { planColumns, toPlans, type Plans } from '../members/plans';
import { users } from '../members/tables';
import { inBlockWith, VIEWER } from '../members/visibility';

const readerQuery = prepared((db) =>
  db
    .select({ ...planColumns, isInBlock: sql<boolean>`exists ${inBlockWith(VIEWER)}`, isWoman: isWoman(VIEWER) })
    .from(users)
    .where(eq(users.id, VIEWER)),
);

interface Reader {
  plans: Plans;
  /** The viewer for a list that only blocks make different from one member to the next. */
  forPosts: Viewer;
  /** The viewer for a list of meetups, of which some are for women only. */
  forMeetups: Viewer;
}

/** A shared read is made under this id, which no member has, so it cannot hold anything that only one of them may see. */
export const ANYONE = '00000000-0000-0000-0000-000000000001';

export async function findReader(ctx: Context, viewer: Viewer): Promise<Reader> {
  const member = orRefuse((await readerQuery(ctx).execute({ viewerId: viewer.id }))[0]);
  const forPosts = member.isInBlock ? viewer : { ...viewer, id: ANYONE, role: 'member' as const };
  return { plans: toPlans(ctx.clock.now(), member), forPosts, forMeetups: member.isWoman ? viewer : forPosts };
}

/** For each list, the reads that have not started yet. */
const waitingReads = perServer(() => new Map<object, Map<string, Promise<unknown[]>>>());

/** The first items of a list. The read starts after the last request that shares it, and so is fresh for them all. */
export function readSection<Query, Item>(
  ctx: Context,
  list: (ctx: Context, viewer: Viewer, query: Query) => Promise<Page<Item>>,
  viewer: Viewer,
  query: NoInfer<Query>,
): Promise<Item[]> {
  const waiting = waitingReads(ctx).get(list) ?? new Map<string, Promise<unknown[]>>();
  waitingReads(ctx).set(list, waiting);
  const key = `${viewer.id} ${JSON.stringify(query)}`;
  async function read(): Promise<Item[]> {
    await setImmediate();
    waiting.delete(key);
    return (await list(ctx, viewer, { ...query, isPreview: true })).items;
  }
  if (!waiting.has(key)) waiting.set(key, read());
  return waiting.get(key) as Promise<Item[]>;
}
