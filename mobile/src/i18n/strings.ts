import type { Language } from '@hanin/contract/language';
import { currentLanguage, i18n, useLanguage } from './language';

/** Korean, English, and the English for a `count` of one where that differs. `{name}` marks a slot. */
type Entry = readonly [ko: string, en: string, enForOne?: string];

type Translate<Key extends string> = (key: Key, slots?: Record<string, string | number>) => string;
type Strings<Key extends string> = Record<Language, Translate<Key>>;

let tables = 0;

/** A screen's or feature's wording, with both languages side by side so that neither can be missed. */
export function defineStrings<Key extends string>(table: Record<Key, Entry>): Strings<Key> {
  const ns = `table${(tables += 1)}`;
  for (const [key, [ko, en, enForOne]] of Object.entries<Entry>(table)) {
    i18n.addResource('ko', ns, key, ko);
    i18n.addResource('en', ns, key, en);
    if (enForOne) i18n.addResource('en', ns, `${key}_one`, enForOne);
  }
  const translator =
    (lng: Language): Translate<Key> =>
    (key, slots) =>
      i18n.t(key as string, {
        lng,
        ns,
        replace: slots,
        count: typeof slots?.count === 'number' ? slots.count : undefined,
      });
  return { ko: translator('ko'), en: translator('en') };
}

export function useStrings<Key extends string>(strings: Strings<Key>): Translate<Key> {
  return strings[useLanguage()];
}

/** For code outside components. */
export function stringsNow<Key extends string>(strings: Strings<Key>): Translate<Key> {
  return strings[currentLanguage()];
}
