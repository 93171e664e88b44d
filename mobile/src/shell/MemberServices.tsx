import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTokenRenewal } from '@/features/auth/useTokenRenewal';
import { ChatProvider } from '@/features/chat/ChatProvider';
import { followLoungeCounts } from '@/features/home/lounge-count';
import { dropForgottenPhotos } from '@/features/media/photos';
import { BackgroundAlerts } from '@/features/alerts/BackgroundAlerts';
import { useLiveNotifications } from '@/features/notifications/useLiveNotifications';
import { useReminders } from '@/features/notifications/useReminders';
import { useLanguage } from '@/i18n/language';
import { pushService } from '@/services/push';
import { stayConnected } from '@/services/socket';

/** What runs for as long as a member is signed in. */
export function MemberServices({ children }: { children: ReactNode }): ReactElement {
  const language = useLanguage();
  // The socket names its language when it connects, so a change reconnects it.
  useEffect(stayConnected, [language]);
  useEffect(() => void dropForgottenPhotos(), []);
  useEffect(followLoungeCounts, []);
  useTokenRenewal();
  useLiveNotifications();
  useReminders();
  return (
    <ChatProvider>
      {pushService.canSchedule && <BackgroundAlerts />}
      {children}
    </ChatProvider>
  );
}
