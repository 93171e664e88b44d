import * as z from 'zod';
import type { Localized } from './language';
import { foldText, text, withoutInvisible } from './text';
import { LocalDate } from './time';
import { problem } from './validation';

const ADULT_AGE = 18;
export const NICKNAME_LIMIT = { min: 2, max: 20 } as const;
export const PASSWORD_LIMIT = { min: 8, max: 128 } as const;

const POSES_AS_OFFICIAL =
  /운영자|운영진|운영팀|관리자|모더레이터|고객센터|대사관|영사관|영사콜|외교부|한인커뮤니티|탈퇴한|administrator|moderator|embassy|consulate|deleteduser|^(admin|staff|support|official|system)\d*$/;

export const Nickname = z
  .string()
  .overwrite(withoutInvisible)
  .pipe(text(NICKNAME_LIMIT))
  .refine(
    (name) => !POSES_AS_OFFICIAL.test(foldText(name).replace(/[\p{P}\p{S}]/gu, '')),
    problem({
      ko: '운영팀이나 공공기관으로 오해할 수 있는 닉네임은 쓸 수 없어요.',
      en: 'A nickname cannot pose as staff or a public office.',
    }),
  );

/** Undoes what keyboards and address books add: width, case, spaces beside `@` and dots, and `Name <…>`. */
function cleanEmail(typed: string): string {
  const plain = withoutInvisible(typed).normalize('NFKC').toLowerCase().replaceAll('。', '.').trim();
  const address = /^[^<>@]*<([^<>]*)>$/.exec(plain)?.[1] ?? plain;
  return address
    .replace(/^mailto:/, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?([@.]) ?/g, '$1')
    .replace(/[.,;]$/, '')
    .trim();
}

/** Says what is wrong with an address. We never guess which address the member meant. */
function emailMistake(address: string): Localized {
  if (/[\u1100-\u11ff가-힣]/.test(address)) {
    return {
      ko: '한글이 들어 있어요. 영문 자판으로 써 주세요.',
      en: 'It has Hangul in it. Switch to the Latin keyboard.',
    };
  }
  if (address.includes(',')) {
    return {
      ko: '쉼표(,)가 들어 있어요. 마침표(.)를 쓰려던 건 아닌가요?',
      en: 'It has a comma in it. Did you mean a dot?',
    };
  }
  if (address.includes(' '))
    return { ko: '주소 중간에 띄어쓰기가 있어요.', en: 'There is a space inside the address.' };
  return { ko: 'name@example.com 형식으로 써 주세요.', en: 'Write it like name@example.com.' };
}

export const Email = z
  .string()
  .max(254, { abort: true })
  .overwrite(cleanEmail)
  .superRefine((address, context) => {
    if (!z.regexes.email.test(address)) context.addIssue({ code: 'custom', ...problem(emailMistake(address)) });
  });

export const EMAIL_CODE_DIGITS = 6;

/** The code in a confirmation mail, however it is spaced. */
export const EmailCode = z
  .string()
  .max(40)
  .overwrite((value) => foldText(value).replaceAll('-', ''))
  .refine(
    (value) => value.length === EMAIL_CODE_DIGITS && /^\d+$/.test(value),
    problem(
      { ko: '메일에 적힌 숫자 {digits}자리를 써 주세요.', en: 'Type the {digits} digits from the mail.' },
      { digits: EMAIL_CODE_DIGITS },
    ),
  );

/** A password as typed at sign-in. Keyboards differ in how they compose Hangul. */
export const Password = z.string().min(1).max(PASSWORD_LIMIT.max).normalize('NFC');

export const NewPassword = Password.refine(
  (value) => value.length >= PASSWORD_LIMIT.min,
  problem({ ko: '{min}자 이상으로 만들어 주세요.', en: 'Use at least {min} characters.' }, PASSWORD_LIMIT),
);

export const BirthDate = LocalDate;

/** Both arguments are `YYYY-MM-DD`. Someone born on 29 February comes of age on 1 March. */
export function isAdult(birthDate: string, today: string): boolean {
  return `${Number(birthDate.slice(0, 4)) + ADULT_AGE}${birthDate.slice(4)}` <= today;
}

/** The decade of someone's age: 20 for the twenties. Both arguments are `YYYY-MM-DD`. */
export function ageBandOf(birthDate: string, today: string): number {
  const hasHadBirthday = birthDate.slice(4) <= today.slice(4);
  const age = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (hasHadBirthday ? 0 : 1);
  return Math.floor(age / 10) * 10;
}
