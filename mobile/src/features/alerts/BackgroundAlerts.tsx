import { notificationRoutes } from '@hanin/contract/notifications';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useRooms } from '@/features/chat/rooms';
import { useApi } from '@/lib/queries';
import { pushService } from '@/services/push';
import { markNewsSeen } from './news';
import { usePushPermission } from '@/features/notifications/permission';

/** Turns the background check on, and keeps the icon's badge right while the app is open. It draws nothing. */
export function BackgroundAlerts(): null {
  const permission = usePushPermission();
  const inbox = useApi(notificationRoutes.unread, {});
  const rooms = useRooms();
  const badge = (inbox.data?.count ?? 0) + (rooms.data?.pages[0]?.totalUnread ?? 0);
  // The stored counts are older than the badge that the last background check set.
  const isCurrent = [inbox, rooms].every((query) => query.isSuccess && query.fetchStatus === 'idle');

  useEffect(() => {
    if (permission) void pushService.setBackgroundChecks(permission === 'granted');
  }, [permission]);

  useEffect(() => {
    if (isCurrent && permission === 'granted') void pushService.setBadge(badge);
  }, [badge, isCurrent, permission]);

  useEffect(() => {
    // iOS may build the screens of an app that it starts in the background, where nobody sees them.
    if (AppState.currentState !== 'background') markNewsSeen();
    return focusManager.subscribe((isInFront) => isInFront && markNewsSeen());
  }, []);

  return null;
}
