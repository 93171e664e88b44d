import type { Language } from '@hanin/contract/language';
import { NOTIFICATION_LIMITS, type InboxItem } from '@hanin/contract/notifications';
import type { Page } from '@hanin/contract/route';
import { and, count, eq, inArray, isNull, lt, not, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { keyset, toPage } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { notifications } from './tables';
import { worded } from './wording';

const newestFirst = keyset('desc', notifications.createdAt, notifications.id);
const byActor = eq(users.id, notifications.actorId);
/** A later block or ban also takes back what was already delivered. */
const shown = and(eq(notifications.userId, VIEWER), or(isNull(notifications.actorId), visibleTo(VIEWER)));

const inboxQuery = prepared((db) =>
  db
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
    .leftJoin(users, byActor)
    .where(and(shown, newestFirst.after))
    .orderBy(...newestFirst.orderBy)
    .limit(sql.placeholder('limit')),
);

export async function listInbox(
  ctx: Context,
  viewerId: string,
  language: Language,
  query: { cursor?: string; limit: number },
): Promise<Page<z.input<typeof InboxItem>>> {
  const rows = await inboxQuery(ctx).execute({ viewerId, ...newestFirst.values(query) });
  const items = rows.map((row) => Object.assign(row, { text: worded(row.wording, row.actorName)[language] }));
  return toPage(items, query.limit, (item) => item.createdAt);
}

const unreadQuery = prepared((db) =>
  db.select({ count: count() }).from(
    db
      .select({ id: notifications.id })
      .from(notifications)
      .leftJoin(users, byActor)
      .where(and(shown, not(notifications.read)))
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
