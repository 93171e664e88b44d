import { useEffect, type ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';
import { preloadScreens } from './deferred.web';

export function PlatformProviders({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  useEffect(preloadScreens, []);
  return children;
}
