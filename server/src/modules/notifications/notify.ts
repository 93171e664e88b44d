import { randomUUID } from 'node:crypto';
import type { Localized, Slots } from '@hanin/contract/language';
import type { NotificationKind } from '@hanin/contract/notifications';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Reading } from '../../platform/database/reading';
import { deliver } from './delivery';
import { deliverToRegion } from './fan-out';
import { notifications, regionNotices, type StoredNotice } from './tables';

export interface Notice {
  to: readonly string[];
  kind: NotificationKind;
  /** `{name}` is the actor's nickname at the time of reading. Never put a nickname or a place in it. */
  text: Localized;
  /** Values for the text's other slots. What members wrote goes here, so that braces in it stay text. */
  slots?: Slots;
  /** The app path that a tap opens. */
  link: string;
  /** Who caused it. The actor and anyone in a block with them get nothing, and nobody does if they are banned. */
  actorId?: string;
  /** A member gets at most one notice with this key. */
  once?: string;
  /** The key under which `retractNotifications` finds it. */
  about?: string;
}

function toStored(ctx: Context, notice: Omit<Notice, 'to'>): StoredNotice {
  const { kind, text, slots, link, actorId = null, once = null, about = null } = notice;
  return { id: randomUUID(), kind, wording: { text, slots }, link, actorId, once, about, createdAt: ctx.clock.now() };
}

/** Joins the caller's transaction: nothing is stored or sent unless that commits. */
export function notify(ctx: Context, notice: Notice): Reading<unknown> {
  return deliver(ctx, toStored(ctx, notice), notice.to);
}

/** As `notify`, to everyone whose current region this is. */
export function notifyRegion(ctx: Context, regionId: string, notice: Omit<Notice, 'to'>): Promise<void> {
  return deliverToRegion(ctx, toStored(ctx, notice), regionId);
}

/** Removes every notice about an item that was hidden or deleted, delivered or not. */
export async function retractNotifications(ctx: Context, about: string): Promise<void> {
  // This waits for a batch that is being delivered, whose rows the next statement then sees.
  await ctx.db.delete(regionNotices).where(eq(regionNotices.about, about));
  const removed = await ctx.db
    .delete(notifications)
    .where(eq(notifications.about, about))
    .returning({ userId: notifications.userId });
  ctx.live.refresh([...new Set(removed.map(({ userId }) => userId))], ['notifications']);
}
