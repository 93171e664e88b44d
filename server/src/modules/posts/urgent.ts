import { linkTo } from '@hanin/contract/content';
import { POST_LIMITS, postErrors } from '@hanin/contract/posts';
import { excerpt } from '@hanin/contract/text';
import { and, eq, gt, lte } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { Refusal } from '../../platform/refusal';
import { lockMember } from '../members/whereabouts';
import { aboutItem, notifyRegion, retractNotifications, rewordNotifications } from '../notifications/notify';
import type { Wording } from '../notifications/tables';
import { urgentUses, type quickPosts } from './tables';

const alertFor = (text: string): Wording => ({
  text: { ko: '긴급 소식: {text}', en: 'Urgent: {text}' },
  slots: { text: excerpt(text, 80) },
});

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
    ...alertFor(post.text),
    link: linkTo('post', post.id),
    actorId: post.authorId,
    about: aboutItem('post', post.id),
  });
}

/** Brings the alerts that members already have in line with the corrected post, without alerting them again. */
export function correctAlert(ctx: Context, post: typeof quickPosts.$inferSelect): Promise<void> {
  const about = aboutItem('post', post.id);
  return post.urgent ? rewordNotifications(ctx, about, alertFor(post.text)) : retractNotifications(ctx, about);
}
