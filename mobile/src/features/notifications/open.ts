import { notificationRoutes } from '@hanin/contract/notifications';
import { openLink } from '@/navigation/navigate';
import { api } from '@/services/api';
import type { Push } from '@/services/push-types';

/** Opens a notification's screen. Offline it stays unread; otherwise the server refreshes every device's count. */
export function openNotification({ link, inboxId }: Pick<Push, 'link' | 'inboxId'>): void {
  if (inboxId) api(notificationRoutes.markRead, { body: { ids: [inboxId] } }).catch(() => undefined);
  openLink(link);
}
