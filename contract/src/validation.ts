import type * as z from 'zod';
import { fill, say, type Language, type Localized, type Slots } from './language';

/** Options for `refine` or `addIssue` that word the problem in both languages. */
export function problem(text: Localized, slots: Slots = {}): { params: { text: Localized } } {
  return { params: { text: fill(text, slots) } };
}

export const REQUIRED: Localized = { ko: '입력해 주세요.', en: 'Please fill this in.' };
const UNCHOSEN: Localized = { ko: '목록에서 골라 주세요.', en: 'Please choose one of the options.' };
const MALFORMED: Localized = { ko: '형식이 맞지 않아요.', en: 'This is not in the expected format.' };
const AT_LEAST: Localized = { ko: '{n} 이상이어야 해요.', en: 'Must be at least {n}.' };
const AT_MOST: Localized = { ko: '{n} 이하여야 해요.', en: 'Must be at most {n}.' };
const TOO_FEW: Localized = { ko: '{n}개 이상 골라 주세요.', en: 'Choose at least {n}.' };
const TOO_MANY: Localized = { ko: '{n}개까지 넣을 수 있어요.', en: 'You can add up to {n}.' };
const TOO_LONG: Localized = { ko: '너무 길어요.', en: 'This is too long.' };

function describe(issue: z.core.$ZodRawIssue): Localized {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.text as Localized | undefined) ?? MALFORMED;
    case 'invalid_type':
      return issue.input == null ? REQUIRED : MALFORMED;
    case 'invalid_value':
      return UNCHOSEN;
    case 'too_small':
      if (issue.origin === 'string') return REQUIRED;
      return fill(issue.origin === 'array' ? TOO_FEW : AT_LEAST, { n: Number(issue.minimum) });
    case 'too_big':
      if (issue.origin === 'string') return TOO_LONG;
      return fill(issue.origin === 'array' ? TOO_MANY : AT_MOST, { n: Number(issue.maximum) });
    default:
      return MALFORMED;
  }
}

/** The error map that both the server and the app's forms parse with. */
export function issueWording(language: Language): z.core.$ZodErrorMap {
  return (issue) => say(describe(issue), language);
}
