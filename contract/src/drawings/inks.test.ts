import { expect, test } from 'vitest';
import { hueOf, HUES } from './inks';

test('Korean names that end in the same sound still spread over every hue', () => {
  const names = [...'서지수하예채도태시주'].flatMap((first) => [...'윤민은현준'].map((last) => first + last));
  expect(new Set(names.map(hueOf)).size).toBe(HUES.length);
});
