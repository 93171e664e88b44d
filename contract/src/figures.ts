/** Reads a number as people write it, in digits or in Korean: `1.299,90`, `3만5천`, `오백`. */

/** `1,234,567`, `1.234.567` and India's `12,34,567`, with decimals after the other mark. */
const GROUPED = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const UNGROUPED = /^(\d*)(?:[.,](\d+))?$/;
const THREE_DECIMALS = /^\d+\.\d{3}$/;

const KOREAN_DIGITS = '영일이삼사오육칠팔구';
/** Largest first. Each multiplies the smaller ones before it, as in 5천만. */
const UNITS = [
  ['억', 100_000_000],
  ['만', 10_000],
  ['천', 1000],
  ['백', 100],
  ['십', 10],
] as const;
/** Chinese and Japanese numerals, and in the same order their Korean readings. */
const HAN_NUMERALS = '一二三四五六七八九十百千万萬億亿';
const HAN_READINGS = '일이삼사오육칠팔구십백천만만억억';
/** Arabic, Persian, Devanagari, Bengali, Thai, Lao, Burmese and Khmer. In hex, each digit's code ends with its value. */
const LOCAL_DIGITS = /[\u0660-\u0669\u06f0-\u06f9०-९০-৯๐-๙໐-໙၀-၉០-៩]/g;

export function withPlainDigits(text: string): string {
  return text.replace(LOCAL_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/**
 * In speech the last unit is often left out: 1억 5천 is 1억 5천만, and 3만5 is 3만5천. Both also have a literal reading.
 * So has the full stop of 1.250만, which is a decimal point in Korea and groups thousands in much of Europe.
 */
const TWO_READINGS = /억[^만]+$|[만천백]\d$|[1-9]\d*\.\d{3}[만천백]/;

function readDigits(text: string, dotIsDecimal: boolean): number {
  const grouped = dotIsDecimal && THREE_DECIMALS.test(text) ? null : GROUPED.exec(text);
  if (grouped) return Number(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  const plain = UNGROUPED.exec(text);
  return plain && text !== '' ? Number(`${plain[1]}.${plain[2] ?? 0}`) : NaN;
}

function readUnits(text: string, level: number, dotIsDecimal: boolean): number {
  const [unit, size] = UNITS[level] ?? [];
  if (!unit || !size) return readDigits(text, dotIsDecimal);
  const at = text.indexOf(unit);
  if (at === -1) return readUnits(text, level + 1, dotIsDecimal);
  const count = at === 0 ? 1 : readUnits(text.slice(0, at), level + 1, true);
  const rest = at === text.length - 1 ? 0 : readUnits(text.slice(at + 1), level + 1, dotIsDecimal);
  // Fifteen digits remove the binary error of a product such as 1.15 × 100,000,000.
  return rest < size ? Number((count * size + rest).toPrecision(15)) : NaN;
}

/** Takes text without spaces. `dotIsDecimal` reads `1.200` as 1.2, and not as twelve hundred. */
export function readFigure(typed: string, dotIsDecimal: boolean): number | 'ambiguous' | 'unreadable' {
  const text = Array.from(typed, (character) => HAN_READINGS[HAN_NUMERALS.indexOf(character)] ?? character).join('');
  // 이삼만 means "twenty or thirty thousand", so a Korean digit never joins another digit.
  if (/[영일이삼사오육칠팔구][\d영일이삼사오육칠팔구]|\d[영일이삼사오육칠팔구]/.test(text)) return 'unreadable';
  const figure = Array.from(text, (character) =>
    KOREAN_DIGITS.includes(character) ? KOREAN_DIGITS.indexOf(character) : character,
  ).join('');
  const value = readUnits(figure, 0, dotIsDecimal);
  if (Number.isNaN(value)) return 'unreadable';
  return TWO_READINGS.test(figure) ? 'ambiguous' : value;
}
