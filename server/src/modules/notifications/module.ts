import { notificationRoutes } from '@hanin/contract/notifications';
import { DONE, PAGE_SIZE } from '@hanin/contract/route';
import { eq } from 'drizzle-orm';
import { forEachBatchWrittenBy } from '../../platform/content';
import type { Context } from '../../platform/context';
import { deleteInBatches, pause } from '../../platform/database/batches';
import { handle, type Module } from '../../platform/module';
import { isBanned } from '../members/account-state';
import { deliverBatches } from './fan-out';
import { countUnread, dropOldNotifications, listInbox, markRead } from './inbox';
import { retractNotificationsAbout } from './notify';
import { blankQuotesFrom } from './quotes';
import { changeSettings, readSettings } from './settings';
import { dailyCounts, mutedKinds, notifications } from './tables';

async function* exportInbox(ctx: Context, userId: string): AsyncGenerator<object[]> {
  let cursor: string | undefined;
  do {
    await pause(ctx);
    const page = await listInbox(ctx, userId, 'ko', { cursor, limit: PAGE_SIZE.max });
    yield page.items.map(({ kind, text, read, createdAt }) => ({ kind, text, read, createdAt }));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

export const notificationsModule: Module = {
  name: 'notifications',
  routes: [
    handle(notificationRoutes.list, ({ ctx, viewer, language, query }) => listInbox(ctx, viewer.id, language, query)),
    handle(notificationRoutes.unread, ({ ctx, viewer }) => countUnread(ctx, viewer.id)),
    handle(notificationRoutes.markRead, async ({ ctx, viewer, body }) => {
      await markRead(ctx, viewer.id, body.ids);
      return DONE;
    }),
    handle(notificationRoutes.settings, ({ ctx, viewer }) => readSettings(ctx, viewer.id)),
    handle(notificationRoutes.changeSettings, async ({ ctx, viewer, body }) => {
      await changeSettings(ctx, viewer.id, body);
      return readSettings(ctx, viewer.id);
    }),
  ],
  sweeps: [deliverBatches, dropOldNotifications],
  itemsRemoved: retractNotificationsAbout,
  async withdraw(ctx, userId) {
    if (await isBanned(ctx, userId)) await forEachBatchWrittenBy(ctx, userId, blankQuotesFrom);
  },
  async erase(ctx, userId, { wasBanned }) {
    if (wasBanned) await forEachBatchWrittenBy(ctx, userId, blankQuotesFrom);
    await deleteInBatches(ctx, notifications, eq(notifications.userId, userId));
    for (const table of [mutedKinds, dailyCounts]) await ctx.db.delete(table).where(eq(table.userId, userId));
  },
  async exportData(ctx, userId) {
    return {
      notifications: exportInbox(ctx, userId),
      notificationSettings: await readSettings(ctx, userId),
    };
  },
};
