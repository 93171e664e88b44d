import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decimalsOf, formatPrice, readPrice } from './prices';

test.each([
  ['KRW', '500,000', '₩500,000'],
  ['EUR', '12,50', '€12.50'],
  ['USD', '1,299.99', '$1,299.99'],
  ['EUR', '1.200', '€1,200.00'],
  ['EUR', '1.299,9 €', '€1,299.90'],
  ['EUR', '1 200 eur', '€1,200.00'],
  ['KRW', '50만 원', '₩500,000'],
  ['KRW', '1.15억', '₩115,000,000'],
  ['JPY', '￥１２，０００', '¥12,000'],
  ['INR', '12,34,567', '₹1,234,567.00'],
  ['USD', '0', '$0.00'],
])('%s %s reads as %s', (currency, typed, shown) => {
  expect(formatPrice(readPrice(typed, currency), currency)).toBe(shown);
});

test('a dinar has three decimals', () => {
  expect([readPrice('1.200', 'KWD'), readPrice('1,200', 'KWD')]).toEqual([1.2, 1200]);
});

test.each([
  ['EUR', ''],
  ['EUR', '-5'],
  ['EUR', '협의'],
  ['EUR', '1e3'],
  ['EUR', '1.2.3'],
  ['EUR', '0.125'],
  ['EUR', '10~20'],
  ['KRW', '12.5'],
  ['KRW', '1,000,000,000,000'],
  ['USD', 0.1 + 0.2],
])('%s %s is refused, never rounded or guessed', (currency, typed) => {
  expect(readPrice(typed, currency)).toBeNull();
});

test('any amount reads back exactly, in the way that each country writes it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ko-KR');
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 999_999_999_999 }),
      fc.constantFrom('KRW', 'EUR'),
      locales,
      (minor, currency, locale) => {
        const decimals = decimalsOf(currency);
        const amount = Number(`${minor}e-${decimals}`);
        const written = amount.toLocaleString(locale, { minimumFractionDigits: decimals });
        for (const typed of [written, String(amount), formatPrice(amount, currency)])
          expect(readPrice(typed, currency)).toBe(amount);
      },
    ),
    { seed: 7, numRuns: 2000 },
  );
});
