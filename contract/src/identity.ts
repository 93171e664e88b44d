import * as z from 'zod';
import { cleanText, foldText, text, withoutInvisible } from './text';
import { isCalendarDate } from './time';
import { problem } from './validation';

export const ADULT_AGE = 18;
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
      ko: '운영진이나 공공기관으로 오해할 수 있는 닉네임은 쓸 수 없어요.',
      en: 'A nickname cannot pose as staff or a public office.',
    }),
  );

export const Email = z
  .string()
  .max(254)
  .overwrite((value) => withoutInvisible(value).normalize('NFKC').trim().toLowerCase())
  .refine(
    (value) => z.regexes.email.test(value),
    problem({ ko: 'name@example.com 형식으로 써 주세요.', en: 'Write it like name@example.com.' }),
  );

/** A password as typed at sign-in. Keyboards differ in how they compose Hangul. */
export const Password = z.string().min(1).max(PASSWORD_LIMIT.max).normalize('NFC');

export const NewPassword = Password.refine(
  (value) => value.length >= PASSWORD_LIMIT.min,
  problem({ ko: '{min}자 이상으로 만들어 주세요.', en: 'Use at least {min} characters.' }, PASSWORD_LIMIT),
);

const YEAR_FIRST = /^(\d{4})(?:(\d\d)(\d\d)|\s*[-./년 ]\s*(\d\d?)\s*[-./월 ]\s*(\d\d?)\s*[.일]?)$/;

/** Reads 19650301, 1965.3.1, 1965-03-01 and 1965년 3월 1일 alike. Other orders are ambiguous. */
export const BirthDate = z
  .string()
  .max(40)
  .overwrite((value) => {
    const [, year, ...rest] = YEAR_FIRST.exec(cleanText(value).normalize('NFKC')) ?? [];
    return year ? [year, ...rest.filter(Boolean).map((part) => part.padStart(2, '0'))].join('-') : value;
  })
  .refine(
    isCalendarDate,
    problem({
      ko: '네 자리 연도, 월, 일 순서로 실제 날짜를 써 주세요. 예: 19950301',
      en: 'Write a real date as four-digit year, month, day, like 19950301.',
    }),
  );

/** Both arguments are `YYYY-MM-DD`. Someone born on 29 February comes of age on 1 March. */
export function isAdult(birthDate: string, today: string): boolean {
  return `${Number(birthDate.slice(0, 4)) + ADULT_AGE}${birthDate.slice(4)}` <= today;
}
