import { randomUUID } from 'node:crypto';
import type { ContentType } from '@hanin/contract/content';
import type { Localized, Slots } from '@hanin/contract/language';
import type { NotificationKind } from '@hanin/contract/notifications';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { repeatInBatches } from '../../platform/database/batches';
import { deliver, deliverWithinDailyLimit } from './delivery';
import { deliverToRegion } from './fan-out';
import { notifications, regionNotifications, type Audience, type StoredNotification, type Wording } from './tables';

const RETRACTIONS_PER_BATCH = 500;

export interface NewNotification {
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
  /** A member gets at most one notification with this key. */
  once?: string;
  /** The key under which `retractNotifications` finds it. For an item of content, use `aboutItem`. */
  about?: string;
}

function toStored(ctx: Context, notification: Omit<NewNotification, 'to'>): StoredNotification {
  const { kind, text, slots, link, actorId = null, once = null, about = null } = notification;
  return { id: randomUUID(), kind, wording: { text, slots }, link, actorId, once, about, createdAt: ctx.clock.now() };
}

/** Joins the caller's transaction: nothing is stored or sent unless that commits. */
export function notify(ctx: Context, notification: NewNotification): Promise<void> {
  return deliver(ctx, toStored(ctx, notification), notification.to);
}

/** As `notify`, to those who have had fewer than `max` of its kind this way in 24 hours. Returns their ids. */
export function notifyWithinDailyLimit(ctx: Context, notification: NewNotification, max: number): Promise<string[]> {
  return deliverWithinDailyLimit(ctx, toStored(ctx, notification), notification.to, max);
}

/** As `notify`, to an audience of any size. A kind's `DAILY_LIMITS` apply. */
export function notifyRegion(
  ctx: Context,
  regionId: string,
  notification: Omit<NewNotification, 'to'>,
  audience: Audience = { type: 'present' },
): Promise<void> {
  return deliverToRegion(ctx, toStored(ctx, notification), regionId, audience);
}

async function removeFromInboxes(ctx: Context, which: SQL | undefined): Promise<void> {
  const removed = await ctx.db.delete(notifications).where(which).returning({ userId: notifications.userId });
  ctx.live.refresh([...new Set(removed.map(({ userId }) => userId))], ['notifications']);
}

/** Removes every notification whose `about` is one of these keys, delivered or not. */
export async function retractNotifications(ctx: Context, ...keys: string[]): Promise<void> {
  // This waits for a batch that is being delivered, whose rows the next statement then sees.
  await ctx.db.delete(regionNotifications).where(inArray(regionNotifications.about, keys));
  await removeFromInboxes(ctx, inArray(notifications.about, keys));
}

/** Removes a notification that a whole region received, in short transactions. Call it outside any transaction. */
export function retractInBatches(ctx: Context, about: string): Promise<void> {
  const isAbout = eq(notifications.about, about);
  return repeatInBatches(ctx, async () => {
    const recipients = ctx.db
      .select({ id: notifications.userId })
      .from(notifications)
      .where(isAbout)
      .limit(RETRACTIONS_PER_BATCH);
    const userIds = (await recipients).map(({ id }) => id);
    if (userIds.length === 0) return false;
    await removeFromInboxes(ctx, and(isAbout, inArray(notifications.userId, userIds)));
    return true;
  });
}

/** Changes the words of every notification with this `about`, delivered or not. */
export async function rewordNotifications(ctx: Context, about: string, wording: Wording): Promise<void> {
  await ctx.db.update(regionNotifications).set({ wording }).where(eq(regionNotifications.about, about));
  const changed = await ctx.db
    .update(notifications)
    .set({ wording })
    .where(eq(notifications.about, about))
    .returning({ userId: notifications.userId });
  ctx.live.refresh(
    changed.map(({ userId }) => userId),
    ['notifications'],
  );
}

export const aboutItem = (type: ContentType, id: string): string => `${type}:${id}`;

/** For items that were hidden or deleted. */
export function retractNotificationsAbout(ctx: Context, type: ContentType, ids: string[]): Promise<void> {
  return retractNotifications(ctx, ...ids.map((id) => aboutItem(type, id)));
}
