import { useEffect, type ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { loadDeferredCode } from '@/navigation/deferred-code.web';

export function PlatformProviders({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  useEffect(loadDeferredCode, []);
  return children;
}
