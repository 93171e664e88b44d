import type { Language } from '@hanin/contract/language';

/** The first of our languages that an Accept-Language header names; Korean if it names neither. */
export function languageOf(header: unknown): Language {
  return typeof header === 'string' && /(?:^|,)\s*(ko|en)\b/i.exec(header)?.[1]?.toLowerCase() === 'en' ? 'en' : 'ko';
}
