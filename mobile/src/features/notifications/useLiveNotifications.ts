import { notificationEvent, notificationRoutes } from '@hanin/contract/notifications';
import { useEffect } from 'react';
import { currentLanguage } from '@/i18n/language';
import { useApi } from '@/lib/queries';
import { pushService } from '@/services/push';
import { refreshResources } from '@/services/query-client';
import { onServerEvent } from '@/services/socket';
import { announceOnce, inboxAnnouncement } from './announce';
import { openNotification } from './open';

function listen(): () => void {
  const stopEvents = onServerEvent(notificationEvent, (item) => {
    void refreshResources(['notifications']);
    const announcement = inboxAnnouncement({ ...item, text: item.text[currentLanguage()] });
    if (announcement) void announceOnce(announcement);
  });
  const stopTaps = pushService.onReceive(openNotification);
  return () => {
    stopEvents();
    stopTaps();
  };
}

/** Raises the server's notifications on the device, and follows taps on them. */
export function useLiveNotifications(): void {
  // Keeps the settings loaded for `announce`.
  useApi(notificationRoutes.settings, {});
  useEffect(listen, []);
}
