import { GUIDE_NOTICES, TOPICS, type Guide, type guideRoutes, type Topic } from '@hanin/contract/questions';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, inArray, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { pagedList } from '../../platform/lists';
import { descending } from '../../platform/paging';
import { acceptsChatFrom } from '../chat/reachability';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { lockMember } from '../members/whereabouts';
import { regionOf } from '../regions/catalogue';
import { setHelpfulAnswer } from '../trust/records';
import { tally } from '../trust/scores';
import { helpfulAnswers } from '../trust/tables';
import { NEWS, tell } from './notifications';
import { guides, type Question } from './tables';

const { placeholder } = sql;
const coversTopic = (topic: SQLWrapper | Topic): SQL => sql`${topic} = any(${guides.topics})`;
const hasTopics = sql`cardinality(${guides.topics}) > 0`;
const helpfulCountOf = (userId: string): SQL<number> => tally(helpfulAnswers, eq(helpfulAnswers.userId, userId));

const guideList = pagedList((db, byTopic: boolean) => ({
  select: db
    .select({
      ...memberCard(guides.regionId),
      id: guides.userId,
      topics: guides.topics,
      helpfulCount: guides.helpfulCount,
      acceptsChat: acceptsChatFrom(VIEWER, guides.userId),
    })
    .from(guides)
    .innerJoin(users, eq(users.id, guides.userId)),
  scope: [eq(guides.regionId, placeholder('regionId'))],
  filters: [
    byTopic ? coversTopic(placeholder('topic')) : hasTopics,
    visibleTo(VIEWER, guides.userId, { hidden: users.hidden }),
  ],
  fewPassIn: byTopic && guides,
  order: descending({ id: guides.userId, helpfulCount: guides.helpfulCount }, 'helpfulCount'),
}));

export function listGuides(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof guideRoutes.list>['query'],
): Promise<Page<Guide>> {
  const { regionId = viewer.currentRegionId, topic } = query;
  return guideList(ctx, query, { viewerId: viewer.id, regionId: regionOf(regionId).id, topic }, !!topic);
}

/** Moves a question's helpful mark to a member, or takes it back with null. Scores and the guide list follow. */
export async function creditHelpfulAnswer(ctx: Context, questionId: string, userId: string | null): Promise<void> {
  // In the order in which `tellGuides` locks them.
  for (const id of (await setHelpfulAnswer(ctx, questionId, userId)).sort())
    await ctx.db
      .update(guides)
      .set({ helpfulCount: helpfulCountOf(id) })
      .where(eq(guides.userId, id));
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
      .values({ userId, ...offer, helpfulCount: helpfulCountOf(userId) })
      .onConflictDoUpdate({ target: guides.userId, set: offer });
    ctx.live.refresh([userId], ['guides']);
    return offer.topics;
  });
}

/** A guide offered to answer questions about their old home, so a move ends that offer. */
export async function stopGuidingOldHome(ctx: Context, userId: string, homeRegionId: string): Promise<void> {
  await ctx.db
    .update(guides)
    .set({ topics: [] })
    .where(and(eq(guides.userId, userId), ne(guides.regionId, homeRegionId)));
}

/** A question that fits no topic goes to guides of any. */
export async function tellGuides(
  ctx: Context,
  question: Pick<Question, 'id' | 'authorId' | 'topic' | 'title'>,
  regionIds: string[],
): Promise<void> {
  const now = ctx.clock.now();
  const max = sql.raw(String(GUIDE_NOTICES.max));
  const hasAllowance = sql`coalesce(${guides.notifiedAt}[${max}] <= ${later(now, -GUIDE_NOTICES.withinMs)}, true)`;
  const longestUnasked = ctx.db
    .select({ id: guides.userId })
    .from(guides)
    .where(
      and(
        inArray(guides.regionId, regionIds),
        question.topic === 'other' ? hasTopics : coversTopic(question.topic),
        ne(guides.userId, question.authorId),
        visibleTo(question.authorId, guides.userId),
        hasAllowance,
      ),
    )
    .orderBy(sql`${guides.notifiedAt}[1] nulls first`)
    .limit(GUIDE_NOTICES.guidesEach);
  // Locking in one order makes questions asked at the same moment take turns at each guide's allowance.
  const due = ctx.db
    .select({ id: guides.userId })
    .from(guides)
    .where(and(sql`${guides.userId} = any(array${longestUnasked})`, hasAllowance))
    .orderBy(guides.userId)
    .for('no key update');
  const told = await ctx.db
    .update(guides)
    .set({ notifiedAt: sql`(${now}::timestamptz || ${guides.notifiedAt})[1:${max}]` })
    .where(sql`${guides.userId} = any(array${due})`)
    .returning({ id: guides.userId });
  const to = told.map(({ id }) => id);
  await tell(ctx, question, { to, text: NEWS.asked, actorId: question.authorId, about: `question:${question.id}` });
  ctx.live.refresh(to, ['questions', 'home']);
}
