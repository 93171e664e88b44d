import { getCalendars, getLocales } from 'expo-localization';

export const deviceLanguage = (): string | null | undefined => getLocales()[0]?.languageCode;
export const deviceZone = (): string => getCalendars()[0]?.timeZone ?? 'UTC';
