import { useEffect, type ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { afterFirstScreen } from '@/lib/after-first-screen';
import { loadDeferredCode } from '@/navigation/deferred-code.web';
import { prepareOfflineStart } from '@/services/offline-start.web';

export function PlatformProviders({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  useEffect(() => void afterFirstScreen().then(loadDeferredCode).then(prepareOfflineStart), []);
  return children;
}
