import { notificationEvent, notificationRoutes } from '@hanin/contract/notifications';
import { useEffect } from 'react';
import { currentLanguage } from '@/i18n/language';
import { stringsNow } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { pushService } from '@/services/push';
import { refreshResources } from '@/services/query-client';
import { onServerEvent } from '@/services/socket';
import { openNotification } from './open';
import { kindStrings } from './strings';

function listen(): () => void {
  const stopEvents = onServerEvent(notificationEvent, ({ id, kind, text, link }) => {
    void refreshResources(['notifications']);
    // A phone raises reminders from its own schedule.
    if (kind === 'reminder' && pushService.canSchedule) return;
    void pushService.present({
      title: stringsNow(kindStrings)(kind),
      body: text[currentLanguage()],
      link,
      inboxId: id,
    });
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
