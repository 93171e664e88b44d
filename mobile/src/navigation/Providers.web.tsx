import { useEffect, type ReactNode } from 'react';
import { useLanguage } from '@/i18n/language';

export function PlatformProviders({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  useEffect(() => document.documentElement.setAttribute('lang', language), [language]);
  return children;
}
