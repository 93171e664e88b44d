import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Email } from './identity';
import { issueWording } from './validation';

const fullWidth = (text) => text.replace(/[!-~]/g, (each) => String.fromCharCode(each.charCodeAt(0) + 0xfee0));
const HABITS = [
  (text) => text.replace('@', ' @ '),
  (text) => text.replaceAll('.', '. '),
  (text) => text.replaceAll('.', '。'),
  (text) => `mailto:${text}`,
  (text) => `김민수 <${text}>`,
  (text) => text.toUpperCase(),
  fullWidth,
  (text) => `\u3000\u200b${text}\u00a0\n`,
];

test('an address reads the same whatever its case, width and spacing', () => {
  const addresses = fc.stringMatching(/^[a-z0-9]{1,8}([._+-][a-z0-9]{1,8})?@[a-z]{1,8}\.(com|co\.kr|de)$/);
  fc.assert(
    fc.property(addresses, fc.subarray(HABITS), (address, habits) => {
      expect(Email.parse(habits.reduce((typed, habit) => habit(typed), address))).toBe(address);
    }),
    { seed: 1 },
  );
});

test.each([
  ['min su@example.com', 'space'],
  ['minsu@example,com', 'comma'],
  ['minsu@example.채ㅡ', 'Hangul'],
  ['ㅡㅑㅜ@example.com', 'Hangul'],
  ['minsu@example', 'name@example.com'],
  ['a@example.com <b@example.com>', 'space'],
])('%s is refused with its cause', (typed, cause) => {
  expect(Email.safeParse(typed, { error: issueWording('en') }).error.issues[0].message).toContain(cause);
});
