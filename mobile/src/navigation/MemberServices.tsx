import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTokenRenewal } from '@/features/auth/useTokenRenewal';
import { ChatProvider } from '@/features/chat/ChatProvider';
import { useLanguage } from '@/i18n/language';
import { stayConnected } from '@/services/socket';

/** What runs for as long as a member is signed in. */
export function MemberServices({ children }: { children: ReactNode }): ReactElement {
  const language = useLanguage();
  // The socket names its language when it connects, so a change reconnects it.
  useEffect(stayConnected, [language]);
  useTokenRenewal();
  return <ChatProvider>{children}</ChatProvider>;
}
