import { expect, test } from 'vitest';
import { languageOf } from './language';

test.each([
  ['en-GB', 'en'],
  ['en,ko', 'en'],
  ['ko-KR,ko;q=0.9,en-US;q=0.8', 'ko'],
  ['de-DE,de;q=0.9,EN;q=0.8', 'en'],
  ['ko;q=0.2,en;q=0.9', 'en'],
  ['en;q=0', 'ko'],
  ['fr', 'ko'],
  ['*', 'ko'],
  [';;,=', 'ko'],
  [undefined, 'ko'],
  [{ en: true }, 'ko'],
])('Accept-Language %j gives %s', (header, language) => {
  expect(languageOf(header)).toBe(language);
});
