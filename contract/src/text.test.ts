import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BirthDate, Email, Nickname } from './identity';
import { say } from './language';
import { countCharacters, excerpt, text } from './text';

const FAMILY = '👨‍👩‍👧‍👦';

test('a family emoji counts as one character and is never split', () => {
  const value = '가'.repeat(499) + FAMILY;
  expect(countCharacters(value)).toBe(500);
  expect(text({ max: 500 }).parse(value)).toBe(value);
  expect(text({ max: 500 }).safeParse(`${value}가`).success).toBe(false);
  expect(excerpt(`가${FAMILY}나`, 2)).toBe(`가${FAMILY}…`);
});

test('text is stored composed, and bare consonants stay as typed', () => {
  expect(text({ max: 9 }).parse(' 김민수 ㅋㅋ\0'.normalize('NFD'))).toBe('김민수 ㅋㅋ');
});

test('one letter under a pile of marks hits the byte cap', () => {
  expect(text({ max: 5 }).safeParse(`a${'\u0301'.repeat(500)}`).success).toBe(false);
});

test('accepted text is storable and unchanged by a second pass', () => {
  const schema = text({ max: 200, multiline: true });
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      const stored = schema.parse(typed);
      expect(stored).not.toContain('\0');
      expect(schema.parse(stored)).toBe(stored);
    }),
    { seed: 1 },
  );
});

test.each(['\u3164\u3164', '운영자', '주독일 대사관', 'ＡＤＭＩＮ', '관.리.자'])(
  'the nickname %j is refused',
  (name) => {
    expect(Nickname.safeParse(name).success).toBe(false);
  },
);

test('an email is read as typed', () => {
  expect(Email.parse(' Minsu@Example.com ')).toBe('minsu@example.com');
});

test.each(['19650301', '1965.3.1', '1965. 3. 1.', '1965-03-01', '1965년 3월 1일', '１９６５/3/1'])(
  '%s is 1965-03-01',
  (typed) => {
    expect(BirthDate.parse(typed)).toBe('1965-03-01');
  },
);

test.each(['650301', '01/03/1965', '1965311', '19650230'])('the birth date %s is refused', (typed) => {
  expect(BirthDate.safeParse(typed).success).toBe(false);
});

test('a value that looks like a slot stays text', () => {
  expect(say({ ko: '{a} {b}', en: '' }, 'ko', { a: '{b}', b: '$&' })).toBe('{b} $&');
});
