import type { Language } from '@hanin/contract/language';
import { NOTIFICATION_LIMITS, type InboxItem } from '@hanin/contract/notifications';
import type { Page } from '@hanin/contract/route';
import { and, count, eq, inArray, isNull, lt, not, or } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { type Reading } from '../../platform/database/reading';
import { only } from '../../platform/database/rows';
import { isGiven, pagedList } from '../../platform/lists';
import { mapPage, type Paging } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { notifications } from './tables';
import { worded } from './wording';

const byActor = eq(users.id, notifications.actorId);
/** A later block or ban also takes back what was already delivered. */
const shown = or(isNull(notifications.actorId), visibleTo(VIEWER));
const isOwn = isGiven(notifications.userId, 'viewerId');

const inbox = pagedList((db) => ({
  select: db
    .select({
      id: notifications.id,
      kind: notifications.kind,
      wording: notifications.wording,
      link: notifications.link,
      read: notifications.read,
      createdAt: notifications.createdAt,
      actorName: users.nickname,
    })
    .from(notifications)
    .leftJoin(users, byActor),
  within: [isOwn],
  where: [shown],
  order: ['desc', 'createdAt'],
}));

export function listInbox(
  ctx: Context,
  viewerId: string,
  language: Language,
  paging: Paging,
): Reading<Page<z.input<typeof InboxItem>>> {
  return inbox(ctx, paging, { viewerId }).map((page) =>
    mapPage(page, (row) => Object.assign(row, { text: worded(row.wording, row.actorName)[language] })),
  );
}

const unreadQuery = prepared((db) =>
  db.select({ count: count() }).from(
    db
      .select({ id: notifications.id })
      .from(notifications)
      .leftJoin(users, byActor)
      .where(and(isOwn, shown, not(notifications.read)))
      .limit(NOTIFICATION_LIMITS.unreadCounted)
      .as('unread'),
  ),
);

export async function countUnread(ctx: Context, viewerId: string): Promise<{ count: number }> {
  return only(await unreadQuery(ctx).execute({ viewerId }));
}

export async function markRead(ctx: Context, viewerId: string, ids: string[] | undefined): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, viewerId), not(notifications.read), ids && inArray(notifications.id, ids)));
  ctx.live.refresh([viewerId], ['notifications']);
}

export async function dropOldNotifications(ctx: Context): Promise<void> {
  await ctx.db
    .delete(notifications)
    .where(lt(notifications.createdAt, later(ctx.clock.now(), -NOTIFICATION_LIMITS.keptFor)));
}
