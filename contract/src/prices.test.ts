import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decimalsOf, formatPrice } from './prices';
import { readPrice } from './typed-prices';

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
  expect(formatPrice(readPrice(typed, currency).amount, currency)).toBe(shown);
});

test('a dinar has three decimals', () => {
  expect([readPrice('1.200', 'KWD').amount, readPrice('1,200', 'KWD').amount]).toEqual([1.2, 1200]);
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
  expect(readPrice(typed, currency).amount).toBeNull();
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
          expect(readPrice(typed, currency).amount).toBe(amount);
      },
    ),
    { seed: 7, numRuns: 2000 },
  );
});

test.each([
  ['KRW', '3만5천', 35_000],
  ['KRW', '만원', 10_000],
  ['KRW', '3억 5천만', 350_000_000],
  ['KRW', '1억 2,500만 원', 125_000_000],
  ['KRW', '오만원', 50_000],
  ['KRW', '십이만 삼천 오백 원', 123_500],
  ['KRW', '만오천원'.normalize('NFD'), 15_000],
  ['KRW', '3만 500', 30_500],
  ['KRW', '1.125억', 112_500_000],
  ['KRW', '\\5,000', 5000],
  ['EUR', '무료 나눔', 0],
  ['EUR', 'Free', 0],
  ['EUR', '12,- €', 12],
  ['THB', '500바트', 500],
  ['KRW', '5만 원입니다.', 50_000],
  ['SEK', '500:-', 500],
  ['THB', '500 บาท', 500],
  ['JPY', '3万5千円', 35_000],
  ['VND', '500k', 500_000],
  ['VND', '500.000đ', 500_000],
  ['CAD', '100불', 100],
  ['AUD', '$100', 100],
  ['MXN', '$100', 100],
  ['TWD', '5만 대만 달러', 50_000],
  ['USD', 'US $ 100', 100],
  ['USD', '$.50', 0.5],
  ['INR', 'Rs. 500', 500],
  ['DKK', '500 kr.', 500],
  ['EGP', '500파운드', 500],
  ['PLN', '1 200 ZŁ', 1200],
  ['KRW', '가격: 5만원에 팝니다^^', 50_000],
  ['EUR', '무료로 드려요', 0],
  ['EUR', '12유로 50센트', 12.5],
  ['USD', '$1.2M', 1_200_000],
  ['VND', '5,5 triệu đồng', 5_500_000],
  ['IDR', 'Rp 500rb', 500_000],
  ['INR', '5 lakh', 500_000],
  ['THB', '๕๐๐ บาท', 500],
  ['AED', '٥٠٠ درهم', 500],
  ['JPY', '五千円', 5000],
  ['JPY', '\\5000', 5000],
  ['KRW', '50000.00', 50_000],
  ['KWD', '1200.500 KD', 1200.5],
])('%s %s is %d', (currency, typed, amount) => {
  expect(readPrice(typed, currency)).toEqual({ amount });
});

test.each([
  ['EUR', '5만원', ['KRW']],
  ['EUR', '₩50,000', ['KRW']],
  ['EUR', '￦５００', ['KRW']],
  ['CAD', 'US$100', ['USD']],
  ['USD', '호주 달러 100', ['AUD']],
  ['KRW', '12.50 euros', ['EUR']],
  ['EUR', '¥500', ['JPY', 'CNY']],
  ['EUR', '$100', ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'TWD']],
])('with %s chosen, %s names %j', (currency, typed, namedCurrencies) => {
  expect(readPrice(typed, currency)).toMatchObject({ amount: null, namedCurrencies });
});

test.each([
  ['1억 5천', 'two different amounts'],
  ['3만5', 'two different amounts'],
  ['10 20', 'one amount'],
  ['50유로 (네고 가능)', 'a condition'],
  ['개당 5유로', 'a condition'],
  ['5tr500', 'not an amount'],
  ['3만~5만', 'one amount'],
  ['1000/50', 'one amount'],
  ['-€5', 'below zero'],
  ['$5 유로', 'two currencies'],
  ['12.3456', 'at most 2 decimals'],
  ['99999억', 'too large'],
  ['이삼만', 'not an amount'],
  ['3만 5만', 'not an amount'],
  ['5 비트코인', 'not an amount'],
  ['50¢', 'not an amount'],
])('the refusal of %s says "%s"', (typed, cause) => {
  expect(readPrice(typed, 'EUR')).toMatchObject({ reason: { en: expect.stringContaining(cause) } });
});

test.each(['10,0000', '1000,000원', '1,0000만', '50,00', '500.00'])('the zeros of %s are never dropped', (typed) => {
  expect(readPrice(typed, 'KRW')).toMatchObject({ reason: { en: expect.stringContaining('grouped in threes') } });
});

test.each(['월 800유로', '월세: 800', '한 달에 800유로예요', '800€/월', '€800 per month', '800 pcm'])(
  '%s is a rent, and no other price',
  (typed) => {
    expect(readPrice(typed, 'EUR', { isRent: true })).toEqual({ amount: 800 });
    expect(readPrice(typed, 'EUR').amount).toBeNull();
  },
);

test.each(['주 350불', '$350pw', '$350/week', '보증금 1000'])('%s is not taken for a monthly rent', (typed) => {
  expect(readPrice(typed, 'AUD', { isRent: true })).toMatchObject({
    reason: { en: expect.stringContaining('a period') },
  });
});

const anyCurrency = fc.constantFrom(...Intl.supportedValuesOf('currency'));

test('any amount that we display reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999_999_999 }), anyCurrency, (minor, currency) => {
      const amount = Number(`${minor}e-${decimalsOf(currency)}`);
      for (const shown of [formatPrice(amount, currency), String(amount)])
        expect(readPrice(shown, currency)).toEqual({ amount });
    }),
    { seed: 7, numRuns: 3000 },
  );
});

test('text with the mark of another currency is never read in this one', () => {
  const display = fc.constantFrom('symbol', 'code', 'name');
  const chosen = fc.constantFrom('EUR', 'THB', 'VND', 'PLN', 'BRL', 'MYR');
  fc.assert(
    fc.property(
      fc.nat(),
      anyCurrency,
      chosen,
      display,
      fc.constantFrom('ko', 'en', 'de', 'ja', 'th'),
      (amount, currency, ours, currencyDisplay, locale) => {
        fc.pre(currency !== ours);
        const typed = amount.toLocaleString(locale, { style: 'currency', currency, currencyDisplay });
        expect(readPrice(typed, ours).amount).toBeNull();
      },
    ),
    { seed: 7, numRuns: 3000 },
  );
});
