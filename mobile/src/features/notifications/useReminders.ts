import { meetupRoutes } from '@hanin/contract/meetups';
import { notificationRoutes } from '@hanin/contract/notifications';
import { useEffect } from 'react';
import { useLanguage } from '@/i18n/language';
import { useApi } from '@/lib/queries';
import { pushService } from '@/services/push';
import { askForPushPermission, usePushPermission } from './permission';
import { remindersFor } from './reminders';

/** Keeps the device's reminders equal to the member's schedule, so a cancellation or a leave withdraws them. */
export function useReminders(): void {
  const language = useLanguage();
  const permission = usePushPermission();
  const isOn = useApi(notificationRoutes.settings, {}).data?.reminder;
  const sessions = useApi(meetupRoutes.schedule, {}, { enabled: pushService.canSchedule }).data?.items;

  useEffect(() => {
    // Until all is known, what was scheduled last time stays.
    if (!sessions || !permission || isOn === undefined) return;
    // The first meetup is the moment at which the system's question makes sense.
    if (isOn && sessions.length > 0 && permission === 'unasked') void askForPushPermission();
    else void pushService.schedule(isOn ? remindersFor(sessions, language, Date.now()) : []);
  }, [sessions, permission, isOn, language]);
}
