export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One sentence in each language. `{name}` marks a slot. */
export type Localized = Readonly<Record<Language, string>>;
export type Slots = Readonly<Record<string, string | number | Localized>>;

/** Fills slots in one pass, so a value that looks like a slot stays text. Unknown slots stay open. */
export function say(text: Localized, language: Language, slots: Slots = {}): string {
  return text[language].replace(/\{(\w+)\}/g, (slot, name: string) => {
    const value = Object.hasOwn(slots, name) ? slots[name] : undefined;
    if (value === undefined) return slot;
    return typeof value === 'object' ? value[language] : String(value);
  });
}

export function fill(text: Localized, slots: Slots): Localized {
  return { ko: say(text, 'ko', slots), en: say(text, 'en', slots) };
}
