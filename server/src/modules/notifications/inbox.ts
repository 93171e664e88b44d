import type { Language } from '@hanin/contract/language';
import { NOTIFICATION_LIMITS, type InboxItem } from '@hanin/contract/notifications';
import type { Page } from '@hanin/contract/route';
import { and, count, eq, inArray, isNull, lt, not, or } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { pagedList } from '../../platform/lists';
import { descending, mapPage, type Paging } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { notifications } from './tables';
import { notificationText } from './wording';

const byActor = eq(users.id, notifications.actorId);
/** A notification is hidden if the member who caused it has since been blocked or banned. */
const shown = or(
  isNull(notifications.actorId),
  visibleTo(VIEWER, notifications.actorId, { afterDeletion: 'anonymous' }),
);
const isOwn = eq(notifications.userId, VIEWER);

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
  scope: [isOwn],
  filters: [shown],
  order: descending(notifications, 'createdAt'),
}));

export async function listInbox(
  ctx: Context,
  viewerId: string,
  language: Language,
  paging: Paging,
): Promise<Page<z.input<typeof InboxItem>>> {
  const page = await inbox(ctx, paging, { viewerId });
  return mapPage(page, (row) => Object.assign(row, { text: notificationText(row.wording, row.actorName)[language] }));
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
  return singleRow(await unreadQuery(ctx).execute({ viewerId }));
}

export async function markRead(ctx: Context, viewerId: string, ids: string[] | undefined): Promise<void> {
  await ctx.db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, viewerId), not(notifications.read), ids && inArray(notifications.id, ids)));
  ctx.live.refresh([viewerId], ['notifications']);
}

export function dropOldNotifications(ctx: Context): Promise<void> {
  const isOld = lt(notifications.createdAt, later(ctx.clock.now(), -NOTIFICATION_LIMITS.keptFor));
  return deleteInBatches(ctx, notifications, isOld);
}
