import {
  notificationRoutes,
  type InboxItem,
  type NotificationSettings,
  type OptionalKind,
} from '@hanin/contract/notifications';
import { stringsNow } from '@/i18n/strings';
import { keyOf } from '@/lib/queries';
import { memberStorage } from '@/services/member-storage';
import { pushService } from '@/services/push';
import type { Push } from '@/services/push-types';
import { queryClient } from '@/services/query-client';
import { kindStrings } from './strings';

const SETTINGS_KEY = keyOf(notificationRoutes.settings, {});
const ANNOUNCED_KEY = 'alerts/announced';
const MOST_REMEMBERED = 300;

export interface Announcement extends Push {
  /** The id of the notification or message that it is about. */
  id: string;
}

/** Keeps those not announced yet, and remembers them. The socket and the background check can bring the same news. */
export function takeUnannounced(announcements: Announcement[]): Announcement[] {
  const known = memberStorage.get<string[]>(ANNOUNCED_KEY) ?? [];
  const fresh = announcements.filter(({ id }) => !known.includes(id));
  if (fresh.length > 0)
    void memberStorage.set(ANNOUNCED_KEY, [...known, ...fresh.map(({ id }) => id)].slice(-MOST_REMEMBERED));
  return fresh;
}

/** Undefined for a reminder on a phone, which raises those from its own schedule. */
export function inboxAnnouncement(item: Pick<InboxItem, 'id' | 'kind' | 'text' | 'link'>): Announcement | undefined {
  const { id, kind, text, link } = item;
  if (kind === 'reminder' && pushService.canSchedule) return undefined;
  return { id, inboxId: id, title: stringsNow(kindStrings)(kind), body: text, link };
}

export async function announceOnce(announcement: Announcement): Promise<void> {
  // A browser has no background check, so it has nothing to remember.
  if (!pushService.canSchedule || takeUnannounced([announcement]).length > 0) await pushService.present(announcement);
}

/** Raises an alert that does not come through the inbox, unless the member has switched its kind off. */
export async function announce(kind: OptionalKind, announcement: Announcement): Promise<void> {
  if (queryClient.getQueryData<NotificationSettings>(SETTINGS_KEY)?.[kind] !== false) await announceOnce(announcement);
}
