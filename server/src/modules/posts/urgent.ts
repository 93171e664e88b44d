import { linkTo } from '@hanin/contract/content';
import type { Localized } from '@hanin/contract/language';
import { POST_LIMITS, postErrors } from '@hanin/contract/posts';
import { excerpt } from '@hanin/contract/text';
import { and, eq, gt, lte } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { Refusal } from '../../platform/refusal';
import { lockMember } from '../members/whereabouts';
import { aboutItem, notifyRegion } from '../notifications/notify';
import { urgentUses, type quickPosts } from './tables';

const ALERT: Localized = { ko: '긴급 소식: {text}', en: 'Urgent: {text}' };

/** Call in the post's transaction. The lock on the member's row makes simultaneous posts count one another. */
export async function spendUrgentUse(ctx: Context, userId: string): Promise<void> {
  const { count, within } = POST_LIMITS.urgent;
  await lockMember(ctx, userId);
  const now = ctx.clock.now();
  const used = await ctx.db.$count(urgentUses, and(eq(urgentUses.userId, userId), gt(urgentUses.countsUntil, now)));
  if (used >= count) throw new Refusal(postErrors.urgent_limit, { field: 'urgent', slots: { count } });
  await ctx.db.insert(urgentUses).values({ userId, countsUntil: later(now, within) });
}

export async function forgetOldUrgentUses(ctx: Context): Promise<void> {
  await deleteInBatches(ctx, urgentUses, lte(urgentUses.countsUntil, ctx.clock.now()));
}

export function alertRegion(
  ctx: Context,
  post: Pick<typeof quickPosts.$inferSelect, 'id' | 'authorId' | 'regionId' | 'text'>,
): Promise<void> {
  return notifyRegion(ctx, post.regionId, {
    kind: 'urgent',
    text: ALERT,
    slots: { text: excerpt(post.text, 80) },
    link: linkTo('post', post.id),
    actorId: post.authorId,
    about: aboutItem('post', post.id),
  });
}
