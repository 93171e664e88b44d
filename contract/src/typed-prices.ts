import { splitCurrencyMarks } from './currency-marks';
import { readFigure, withPlainDigits } from './figures';
import { fill, type Localized } from './language';
import { decimalsOf, MAX_PRICE_LENGTH } from './prices';
import { withoutInvisible } from './text';

/** Twelve whole digits and three decimals are the most that a JSON number holds exactly. */
const MAX_PRICE = 999_999_999_999;
/** K is the symbol of these currencies, so `500k` cannot be taken for 500,000 there. */
const WRITTEN_WITH_K = ['MMK', 'PGK', 'ZMW', 'MWK'];

const FREE = /^((무료|공짜)로?(나눔)?|나눔|무나|free)$/;
/** Words around an amount that add nothing to it, as in "가격: 5만원에 팝니다^^". */
const POLITE_WORDS =
  /^(가격|판매가|price)[:은는]?|정?(에?(팝니다|팔아요|드립니다|드려요)|[입합]니다|[이에예해]?요|이에요)?[.!^]*$/g;
/** A rent is taken to be monthly, so saying so adds nothing. */
const PER_MONTH = /^(월세|月|매?월|한달에?)[:은는]?|(\/|per|a)(월|달|month|mo|monat)$|pcm$|monthly$|\(월세?\)$/;
/** Words that change what an amount means. Readers would see the amount without them. */
const CONDITION =
  /월|주[당세\d]|^[주연년약]|\/[주일박년]|하루|박당|[개인]당|보증금|전세|네고|협의|흥정|포함|별도|정도|부터|이[상하]|~$|week|month|night|each|(pw|pcm|obo|ono|vb|warm|kalt)$/;
/** Units of other languages after an amount, each with the Korean unit of the same size. */
const LOCAL_UNITS: [written: RegExp, korean: string][] = [
  [/(\d) ?(nghìn|ngàn|ribu|rb)(?![a-z]|.*\d)/, '천'],
  [/(\d) ?lakhs?(?![a-z]|.*\d)/, '십만'],
  [/(\d) ?(million|m|triệu|trieu|tr|juta|jt)(?![a-z]|.*\d)/, '백만'],
];

const PROBLEMS = {
  unreadable: {
    ko: '금액으로 읽을 수 없어요. 1,200이나 3만 5천처럼 금액만 적어 주세요.',
    en: 'That is not an amount. Write only the amount, such as 1,200.',
  },
  ambiguous: {
    ko: '두 가지 금액으로 읽혀요. 1억 5천만, 3만 5천처럼 단위를 끝까지 적어 주세요.',
    en: 'That can be read as two different amounts. Write every unit, as in 1억 5천만, or use digits alone.',
  },
  range: { ko: '범위가 아닌 금액 하나만 적어 주세요.', en: 'Write one amount, not a range or a list.' },
  condition: {
    ko: '가격에는 금액만 표시돼요. 기간이나 조건(주당, 개당, 네고 등)은 내용에 적어 주세요.',
    en: 'Only the amount is shown. Put a period or a condition, such as "per week" or "negotiable", in the description.',
  },
  misplacedSeparator: {
    ko: '쉼표나 마침표의 자리를 확인해 주세요. 100,000처럼 세 자리마다 찍어요.',
    en: 'Check where the comma or full stop is. Digits are grouped in threes, as in 100,000.',
  },
  negative: { ko: '금액은 0보다 작을 수 없어요.', en: 'An amount cannot be below zero.' },
  tooLarge: { ko: '금액이 너무 커요. 1조 미만으로 적어 주세요.', en: 'That is too large. Stay below one trillion.' },
  noDecimals: { ko: '{currency} 금액에는 소수점을 쓸 수 없어요.', en: 'An amount in {currency} has no decimals.' },
  tooManyDecimals: {
    ko: '{currency} 금액은 소수점 아래 {decimals}자리까지 쓸 수 있어요.',
    en: 'An amount in {currency} has at most {decimals} decimals.',
  },
  twoCurrencies: {
    ko: '서로 다른 통화가 함께 적혀 있어요. 하나만 남겨 주세요.',
    en: 'That names two currencies. Keep one.',
  },
  otherCurrency: {
    ko: '금액에 적은 통화({named})와 고른 통화({currency})가 달라요. 통화를 바꾸거나 금액을 고쳐 주세요.',
    en: 'The amount is written in {named}, but the currency is {currency}. Change one of them.',
  },
} satisfies Record<string, Localized>;

type PriceReading =
  | { amount: number }
  | {
      amount: null;
      /** Why the text was not read, as a sentence for the member. */
      reason: Localized;
      /** When the text names another currency: the one that it means, or those that it could mean. */
      namedCurrencies: string[];
    };

/** Whether zeros that were meant as thousands would vanish as decimals, as in 10,0000 and 1000,000. */
function hasMisplacedSeparator(figure: string, decimals: number): boolean {
  if (/[.,]\d{3,}0(?!\d)/.test(figure)) return true;
  if (decimals < 3 && /\d{4}[.,]\d\d0(?!\d)/.test(figure)) return true;
  return decimals === 0 && /^[1-9]\d{0,2}[.,]00?$/.test(figure);
}

/**
 * Reads a number, or a price as people type it: `500,000`, `12,50 €`, `3만5천원`, `무료`.
 * It never rounds, and never drops a mark that names another currency.
 */
export function readPrice(given: string | number, currency: string, { isRent = false } = {}): PriceReading {
  const decimals = decimalsOf(currency);

  function refuse(problem: keyof typeof PROBLEMS, namedCurrencies: string[] = []): PriceReading {
    const reason = fill(PROBLEMS[problem], { currency, decimals, named: namedCurrencies.join('/') });
    return { amount: null, reason, namedCurrencies };
  }

  function check(amount: number): PriceReading {
    if (amount < 0) return refuse('negative');
    if (amount > MAX_PRICE) return refuse('tooLarge');
    if (Number(amount.toFixed(decimals)) === amount) return { amount };
    return refuse(decimals === 0 ? 'noDecimals' : 'tooManyDecimals');
  }

  if (typeof given === 'number') return check(given);
  if (given.length > MAX_PRICE_LENGTH) return refuse('unreadable');
  // Korean and Japanese Windows keyboards type a backslash for their currency's sign.
  const typed = withPlainDigits(withoutInvisible(given).normalize('NFKC').toLowerCase()).replace(
    '\\',
    currency === 'JPY' ? '¥' : '₩',
  );
  // A space between digits may only group thousands: "10 20" and "100, 200" are two amounts.
  if (/\d\s+(?!\d{3}(?!\d))\d|\d{4}\s+\d|\d,\s+[1-9]|\d\D*[-~–〜/]\D*\d/.test(typed)) return refuse('range');
  const compact = LOCAL_UNITS.reduce((text, [written, korean]) => text.replace(written, `$1${korean}`), typed)
    .replace(/[\s'’]/g, '')
    .replace(POLITE_WORDS, '')
    // Cents may follow the currency, as in 12유로 50센트 and 12€50.
    .replace(/^(\d+)(유로|달러|불|€)(\d\d)(센트)?$/, '$1.$3$2');
  if (FREE.test(compact)) return { amount: 0 };
  if (/^\D*[-−]\D*\d/.test(compact)) return refuse('negative');

  const { figure, currencies } = splitCurrencyMarks(isRent ? compact.replace(PER_MONTH, '') : compact, currency);
  // German, Swiss and Swedish prices end in a dash when they have no cents: 12,-
  const whole = figure.replace(/[.,:][-–]+$/, '');
  const amount = readFigure(
    WRITTEN_WITH_K.includes(currency) ? whole : whole.replace(/(\d)k$/, '$1천'),
    decimals === 3,
  );
  if (amount === 'unreadable' && CONDITION.test(compact)) return refuse('condition');
  if (typeof amount === 'string') return refuse(amount);
  if (currencies.length === 0) return refuse('twoCurrencies');
  if (!currencies.includes(currency)) return refuse('otherCurrency', currencies);
  return hasMisplacedSeparator(whole, decimals) ? refuse('misplacedSeparator') : check(amount);
}
