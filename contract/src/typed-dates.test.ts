import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, LocalDate, LocalDateTime } from './time';
import { issueWording } from './validation';

const messageOf = (schema, typed) => schema.safeParse(typed, { error: issueWording('en') }).error?.issues[0].message;

test.each([
  '19950325',
  ' 1995. 3. 25. ',
  '１９９５／０３／２５',
  '1995–03–25',
  '1995년 3월 25일생',
  '1995.3.25 (토)',
  '25.03.1995',
  '3/25/1995',
  'MARCH 25th, 1995',
  '25-Mar-1995',
  '1995·3·25',
  '1995ㅡ03ㅡ25',
  '1995 0325',
  '1995.03.25 토요일',
  '1995년 3월 25일 (양력)',
  'Saturday, 25th of March 1995',
])('%s is 25 March 1995', (typed) => {
  expect(LocalDate.parse(typed)).toBe('1995-03-25');
});

test.each([
  ['01/03/1995', 'month from the day'],
  ['1995311', 'month from the day'],
  ['950301', 'all four digits'],
  ['95.3.1', 'all four digits'],
  ['1995-02-30', 'not a real date'],
  ['01031995', 'year, month, day'],
  ['음력 1995.3.25', 'lunar'],
  ['어제', 'year, month, day'],
])('the refusal of the date %s says "%s"', (typed, cause) => {
  expect(messageOf(LocalDate, typed)).toContain(cause);
});

test.each([
  '2027-07-10T19:30',
  '2027-07-10 19:30:00',
  '2027. 7. 10. 오후 7:30',
  '2027년 7월 10일 (토) 오후 7시 반',
  'Jul 10, 2027, 7:30 PM',
  '2027년7월10일19시30',
  '2027.7.10(토)19:30',
  '2027.7.10 토요일 저녁 7시 반',
  '2027-07-10 7:30p.m.',
])('%s is half past seven in the evening', (typed) => {
  expect(LocalDateTime.parse(typed)).toBe('2027-07-10T19:30');
});

test.each([
  ['2027-07-10T19:30:00Z', 'time zone'],
  ['2027-07-10T19:30+09:00', 'time zone'],
  ['2027-07-10', 'both a date and a time'],
  ['T19:30', 'both a date and a time'],
  ['2027-07-10T24:00', 'not a real'],
])('the refusal of the time %s says "%s"', (typed, cause) => {
  expect(messageOf(LocalDateTime, typed)).toContain(cause);
});

test('a date as any country writes it is that date or is refused, and never another date', () => {
  const locales = fc.constantFrom('ko', 'en-US', 'en-GB', 'de', 'fr', 'ja', 'sv');
  fc.assert(
    fc.property(fc.nat(25_000), locales, fc.constantFrom('short', 'medium', 'long'), (days, locale, dateStyle) => {
      const date = new Date(days * DAY);
      const { data } = LocalDate.safeParse(date.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' }));
      expect([undefined, date.toISOString().slice(0, 10)]).toContain(data);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
