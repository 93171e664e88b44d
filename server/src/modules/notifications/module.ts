import { notificationRoutes } from '@hanin/contract/notifications';
import { DONE } from '@hanin/contract/route';
import { eq } from 'drizzle-orm';
import { deleteInBatches } from '../../platform/database/batches';
import { handle, type Module } from '../../platform/module';
import { deliverBatches } from './fan-out';
import { countUnread, dropOldNotifications, listInbox, markRead } from './inbox';
import { retractNotificationsAbout } from './notify';
import { changeSettings, readSettings } from './settings';
import { mutedKinds, notifications } from './tables';

/** More than an inbox gathers in the time that it is kept. */
const EXPORTED = 100_000;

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
  async erase(ctx, userId) {
    await deleteInBatches(ctx, notifications, eq(notifications.userId, userId));
    await ctx.db.delete(mutedKinds).where(eq(mutedKinds.userId, userId));
  },
  async exportData(ctx, userId) {
    const { items } = await listInbox(ctx, userId, 'ko', { limit: EXPORTED });
    return {
      notifications: items.map(({ kind, text, read, createdAt }) => ({ kind, text, read, createdAt })),
      notificationSettings: await readSettings(ctx, userId),
    };
  },
};
