export const deviceLanguage = (): string | undefined => navigator.language.split('-')[0];
export const deviceZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;
