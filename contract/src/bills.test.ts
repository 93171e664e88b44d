import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitAmount } from './bills';
import { decimalsOf } from './prices';

test('shares add up to the last unit, and differ by one unit at most', () => {
  const amounts = fc.integer({ min: 50, max: 999_999_999_999 });
  const people = fc.integer({ min: 1, max: 50 });
  fc.assert(
    fc.property(amounts, fc.constantFrom('KRW', 'EUR', 'KWD'), people, (units, currency, count) => {
      const scale = 10 ** decimalsOf(currency);
      const shares = splitAmount(units / scale, currency, count).map((share) => Math.round(share * scale));
      expect(shares.reduce((sum, share) => sum + share)).toBe(units);
      expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
    }),
    { seed: 19 },
  );
});
