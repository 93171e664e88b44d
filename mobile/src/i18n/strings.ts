import { say, type Language } from '@hanin/contract/language';
import { currentLanguage, useLanguage } from './language';

/** Korean, English, and the English for a `count` of one where that differs. `{name}` marks a slot. */
type Entry = readonly [ko: string, en: string, enForOne?: string];

type Translate<Key extends string> = (key: Key, slots?: Record<string, string | number>) => string;
type Strings<Key extends string> = Record<Language, Translate<Key>>;

/** A screen's or feature's wording, with both languages side by side so that neither can be missed. */
export function defineStrings<Key extends string>(table: Record<Key, Entry>): Strings<Key> {
  const translator =
    (language: Language): Translate<Key> =>
    (key, slots) => {
      // A newer server may send a value that this app has no words for.
      const [ko, en, enForOne = en]: Entry = table[key] ?? [key, key];
      return say({ ko, en: slots?.count === 1 ? enForOne : en }, language, slots);
    };
  return { ko: translator('ko'), en: translator('en') };
}

export function useStrings<Key extends string>(strings: Strings<Key>): Translate<Key> {
  return strings[useLanguage()];
}

/** For code outside components. */
export function stringsNow<Key extends string>(strings: Strings<Key>): Translate<Key> {
  return strings[currentLanguage()];
}
