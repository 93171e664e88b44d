import { alertRoutes, type Alerts } from '@hanin/contract/alerts';
import { messageAnnouncement } from '@/features/chat/alerts';
import { currentLanguage, restoreLanguage } from '@/i18n/language';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { api } from '@/services/api';
import { memberStorage } from '@/services/member-storage';
import { pushService } from '@/services/push';
import type { Push } from '@/services/push-types';
import { currentSignIn, restoreSignIn } from '@/services/sign-in';
import { inboxAnnouncement, takeUnannounced } from '@/features/notifications/announce';
import { remindersFor } from '@/features/notifications/reminders';

const SINCE_KEY = 'alerts/since';
const MOST_INBOX_ALERTS = 5;

const strings = defineStrings({
  moreTitle: ['새 알림', 'New notifications'],
  more: ['알림 {count}개가 더 있어요.', '{count} more are in your inbox.', 'One more is in your inbox.'],
});

type News = Pick<Alerts, 'badge' | 'sessions'> & { pushes: Push[] };

/** After a night without a check, the latest few notifications get an alert each, and the others share one. */
function shortened(fromInbox: Push[]): Push[] {
  const t = stringsNow(strings);
  const count = fromInbox.length - MOST_INBOX_ALERTS;
  if (count <= 0) return fromInbox;
  const rest = { title: t('moreTitle'), body: t('more', { count }), link: '/notifications' };
  return [...fromInbox.slice(0, MOST_INBOX_ALERTS), rest];
}

/** Fetches what is new, which from then on counts as announced. Null if the member has signed out meanwhile. */
async function takeNews(): Promise<News | null> {
  const userId = currentSignIn()?.userId;
  const { notifications, rooms, badge, sessions, nextSince } = await api(alertRoutes.check, {
    query: { since: memberStorage.get<string>(SINCE_KEY) },
  });
  if (currentSignIn()?.userId !== userId) return null;
  void memberStorage.set(SINCE_KEY, nextSince);
  const fromInbox = takeUnannounced(notifications.flatMap((item) => inboxAnnouncement(item) ?? []));
  const messages = takeUnannounced(rooms.map((room) => messageAnnouncement(room.message, room)));
  // The alert that is raised last shows on top.
  return { pushes: [...shortened(fromInbox), ...messages].reverse(), badge, sessions };
}

/** Call when the app opens. Its bell and tabs show what has come so far, so that needs no alert later. */
export function markNewsSeen(): void {
  takeNews().catch(() => undefined);
}

/** The background check. The phone may start the app's code for it alone, with no screen and nothing loaded. */
export async function checkForNews(): Promise<void> {
  if (!currentSignIn()) await Promise.all([restoreSignIn(), restoreLanguage()]);
  try {
    const news = currentSignIn() && (await takeNews());
    if (!news) return;
    await Promise.all([
      ...news.pushes.map(pushService.present),
      pushService.setBadge(news.badge),
      pushService.schedule(remindersFor(news.sessions, currentLanguage(), Date.now())),
    ]);
  } finally {
    // The sign-in may have been ended from another device, which this request has just found out.
    if (!currentSignIn()) await pushService.clear();
  }
}
