import { FollowedCategory, followRoutes } from '@hanin/contract/follows';
import { and, eq, inArray, like } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { readInBatches } from '../../platform/database/read-in-batches';
import { done, handle, type Module } from '../../platform/module';
import { wholePage } from '../../platform/paging';
import { aboutItem } from '../notifications/notify';
import { follows } from '../notifications/tables';
import { requireQuestion } from '../questions/lists';
import { regionOf } from '../regions/catalogue';
import { announceNewMeetup, CATEGORY_PREFIX, categorySubject } from './new-meetups';

async function follow(ctx: Context, userId: string, subject: string): Promise<void> {
  await ctx.db.insert(follows).values({ userId, subject }).onConflictDoNothing();
  ctx.live.refresh([userId], ['follows', 'questions']);
}

async function unfollow(ctx: Context, userId: string, subject: string): Promise<void> {
  await ctx.db.delete(follows).where(and(eq(follows.userId, userId), eq(follows.subject, subject)));
  ctx.live.refresh([userId], ['follows', 'questions']);
}

async function listCategories(ctx: Context, userId: string): Promise<FollowedCategory[]> {
  const rows = await ctx.db
    .select()
    .from(follows)
    .where(and(eq(follows.userId, userId), like(follows.subject, `${CATEGORY_PREFIX}%`)))
    .orderBy(follows.subject);
  return rows.map(({ subject }) => {
    const [, regionId, category] = subject.split(':');
    return FollowedCategory.parse({ regionId, category });
  });
}

export const followsModule: Module = {
  name: 'follows',
  routes: [
    handle(followRoutes.categories, ({ ctx, viewer }) => listCategories(ctx, viewer.id).then(wholePage)),
    handle(followRoutes.followCategory, ({ ctx, viewer, params }) => {
      regionOf(params.regionId);
      return follow(ctx, viewer.id, categorySubject(params)).then(done);
    }),
    handle(followRoutes.unfollowCategory, ({ ctx, viewer, params }) =>
      unfollow(ctx, viewer.id, categorySubject(params)).then(done),
    ),
    handle(followRoutes.followQuestion, async ({ ctx, viewer, params }) => {
      await requireQuestion(ctx, viewer.id, params.questionId);
      return follow(ctx, viewer.id, aboutItem('question', params.questionId)).then(done);
    }),
    handle(followRoutes.unfollowQuestion, ({ ctx, viewer, params }) =>
      unfollow(ctx, viewer.id, aboutItem('question', params.questionId)).then(done),
    ),
  ],
  meetupListed: announceNewMeetup,
  async itemsRemoved(ctx, type, ids) {
    if (type !== 'question') return;
    const subjects = ids.map((id) => aboutItem(type, id));
    await ctx.db.delete(follows).where(inArray(follows.subject, subjects));
  },
  erase: (ctx, userId) => deleteInBatches(ctx, follows, eq(follows.userId, userId)),
  exportData: async (ctx, userId) => ({
    following: readInBatches(ctx, {
      select: { subject: follows.subject },
      from: follows,
      where: eq(follows.userId, userId),
      orderBy: [follows.subject],
    }),
  }),
};
