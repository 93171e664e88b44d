import { GUIDE_NOTICES, TOPICS, type Guide, type guideRoutes, type Topic } from '@hanin/contract/questions';
import { PAGE_SIZE, type ParsedInput } from '@hanin/contract/route';
import { and, desc, eq, inArray, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { lockMember } from '../members/whereabouts';
import { regionOf } from '../regions/catalogue';
import { helpfulAnswers } from '../trust/tables';
import { NEWS, tell } from './notices';
import { guides, type Question } from './tables';

const { placeholder } = sql;
const coversTopic = (topic: SQLWrapper | Topic): SQL => sql`${topic} = any(${guides.topics})`;
const helpfulCount = sql<number>`(select count(*)::int from ${helpfulAnswers} where ${helpfulAnswers.userId} = ${guides.userId})`;

const guidesQuery = prepared((db, byTopic: boolean) =>
  db
    .select({ ...memberCard(guides.regionId), topics: guides.topics, helpfulCount })
    .from(guides)
    .innerJoin(users, eq(users.id, guides.userId))
    .where(
      and(
        eq(guides.regionId, placeholder('regionId')),
        byTopic ? coversTopic(placeholder('topic')) : sql`cardinality(${guides.topics}) > 0`,
        visibleTo(VIEWER, users.hidden),
      ),
    )
    .orderBy(desc(helpfulCount), users.createdAt)
    .limit(PAGE_SIZE.max),
);

export function listGuides(
  ctx: Context,
  viewer: Viewer,
  { regionId = viewer.currentRegionId, topic }: ParsedInput<typeof guideRoutes.list>['query'],
): Promise<Guide[]> {
  return guidesQuery(ctx, !!topic).execute({ viewerId: viewer.id, regionId: regionOf(regionId).id, topic });
}

export async function readGuideTopics(ctx: Context, userId: string): Promise<Topic[]> {
  const [guide] = await ctx.db.select({ topics: guides.topics }).from(guides).where(eq(guides.userId, userId));
  return guide?.topics ?? [];
}

export function saveGuideTopics(ctx: Context, userId: string, chosen: Topic[]): Promise<Topic[]> {
  return ctx.transaction(async () => {
    const { homeRegionId } = await lockMember(ctx, userId);
    const offer = { regionId: homeRegionId, topics: TOPICS.filter((topic) => chosen.includes(topic)) };
    await ctx.db
      .insert(guides)
      .values({ userId, ...offer })
      .onConflictDoUpdate({ target: guides.userId, set: offer });
    ctx.live.refresh([userId], ['guides']);
    return offer.topics;
  });
}

/** The offer was about the old home, so a move ends it. */
export async function endOfferElsewhere(ctx: Context, userId: string, homeRegionId: string): Promise<void> {
  await ctx.db
    .update(guides)
    .set({ topics: [] })
    .where(and(eq(guides.userId, userId), ne(guides.regionId, homeRegionId)));
}

export async function tellGuides(ctx: Context, question: Question): Promise<void> {
  const now = ctx.clock.now();
  const max = sql.raw(String(GUIDE_NOTICES.max));
  // Locking in one order makes questions asked at the same moment take turns at each guide's allowance.
  const due = ctx.db
    .select({ id: guides.userId })
    .from(guides)
    .innerJoin(users, eq(users.id, guides.userId))
    .where(
      and(
        eq(guides.regionId, question.regionId),
        coversTopic(question.topic),
        ne(guides.userId, question.authorId),
        visibleTo(question.authorId),
        sql`coalesce(${guides.notifiedAt}[${max}] <= ${later(now, -GUIDE_NOTICES.withinMs)}, true)`,
      ),
    )
    .orderBy(guides.userId)
    .for('no key update', { of: guides });
  const told = await ctx.db
    .update(guides)
    .set({ notifiedAt: sql`(${now}::timestamptz || ${guides.notifiedAt})[1:${max}]` })
    .where(inArray(guides.userId, due))
    .returning({ id: guides.userId });
  const to = told.map(({ id }) => id);
  await tell(ctx, question, { to, text: NEWS.asked, actorId: question.authorId, about: `question:${question.id}` });
  ctx.live.refresh(to, ['questions', 'home']);
}
