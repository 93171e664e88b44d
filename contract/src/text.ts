import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import { problem, REQUIRED } from './validation';

/** This is enough for the longest common emoji, and stops text that piles combining marks on one character. */
const BYTES_PER_CHARACTER = 32;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;
/** Control characters, lone surrogates and direction overrides. */
const UNSTORABLE = /[\0-\x08\x0b-\x1f\x7f\u202a-\u202e\ud800-\udfff]/gu;

export interface TextLimit {
  min?: number;
  max: number;
  multiline?: boolean;
}

export function cleanText(value: string, multiline = true): string {
  const text = value.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').normalize('NFC');
  return (multiline ? text : text.replace(/\s+/g, ' ')).trim();
}

export function withoutInvisible(value: string): string {
  return value.replace(INVISIBLE, '');
}

/** Characters as a reader counts them: a family emoji is one. */
export function countCharacters(value: string): number {
  return countGraphemes(value);
}

/** The start of a text on one line, never cut inside a character. */
export function excerpt(value: string, max: number): string {
  const line = value.replace(/\s+/g, ' ');
  if (line.length <= max) return line;
  const kept: string[] = [];
  for (const character of splitGraphemes(line)) {
    if (kept.length === max) return `${kept.join('')}…`;
    kept.push(character);
  }
  return kept.join('');
}

/** The form in which two texts compare equal whatever their case, width and spacing. */
export function foldText(value: string): string {
  return withoutInvisible(value).normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

function isTooLong(value: string, max: number): boolean {
  if (value.length <= max) return false;
  return new TextEncoder().encode(value).length > max * BYTES_PER_CHARACTER || countCharacters(value) > max;
}

/** Text that a member types: cleaned, stored as NFC and limited in characters. */
export function text({ min = 0, max, multiline = false }: TextLimit): z.ZodString {
  return z
    .string()
    .overwrite((value) => cleanText(value, multiline))
    .superRefine((value, context) => {
      const refuse = (found: ReturnType<typeof problem>): void => context.addIssue({ code: 'custom', ...found });
      if (isTooLong(value, max)) {
        refuse(problem({ ko: '{max}자까지 쓸 수 있어요.', en: 'Use at most {max} characters.' }, { max }));
      } else if (min > 0) {
        const visible = withoutInvisible(value).trim();
        if (visible === '') refuse(problem(REQUIRED));
        else if (min > 1 && countCharacters(visible) < min) {
          refuse(problem({ ko: '{min}자 이상 써 주세요.', en: 'Use at least {min} characters.' }, { min }));
        }
      }
    })
    .meta({ description: `${min} to ${max} characters` });
}
