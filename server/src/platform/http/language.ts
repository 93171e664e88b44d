import { LANGUAGES, type Language } from '@hanin/contract/language';
import Negotiator from 'negotiator';

/** The one of our languages that an Accept-Language header prefers. It is Korean if the header names neither. */
export function languageOf(header: unknown): Language {
  const headers = { 'accept-language': typeof header === 'string' ? header : undefined };
  return new Negotiator({ headers }).language([...LANGUAGES]) === 'en' ? 'en' : 'ko';
}
