/** Twelve whole digits and three decimals are the most that a JSON number holds exactly. */
export const MAX_PRICE = 999_999_999_999;

// ISO 4217. Engines disagree on some of these, and the app must read a price as the server does.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** Korean units, as powers of ten. */
const UNITS: Record<string, number> = { 천: 3, 만: 4, 백만: 6, 천만: 7, 억: 8 };
const TYPED = /^(?:[A-Z]{0,2}\p{Sc})?([\d.,]+)(천만|백만|천|만|억)?(?:\p{Sc}|원|유로|달러|불|엔|위안|파운드)?$/u;
/** `1,234,567`, `1.234.567` and India's `12,34,567`, with decimals after the other mark. */
const GROUPED = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const UNGROUPED = /^(\d+)(?:[.,](\d+))?$/;

export function decimalsOf(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

function amountOf(typed: string, currency: string): number {
  const bare = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(/[\s'’]/g, '');
  const [, digits = '', unit = ''] = TYPED.exec(bare) ?? [];
  // 1.200 is twelve hundred euros, but one and a fifth dinars.
  const isDecimal = decimalsOf(currency) === 3 && /^\d+\.\d{3}$/.test(digits);
  const grouped = isDecimal ? null : GROUPED.exec(digits);
  const [whole, fraction = '0'] = grouped
    ? [grouped[1]?.replace(/\D/g, ''), grouped[3]]
    : (UNGROUPED.exec(digits)?.slice(1) ?? []);
  return Number(`${whole}.${fraction}e${UNITS[unit] ?? 0}`);
}

/** A number, or a price as people type it: `500,000`, `12,50`, `1.200`, `50만 원`. Null unless the currency can hold it exactly. */
export function readPrice(given: string | number, currency: string): number | null {
  const amount = typeof given === 'number' ? given : amountOf(given, currency);
  return amount >= 0 && amount <= MAX_PRICE && Number(amount.toFixed(decimalsOf(currency))) === amount ? amount : null;
}

const formats = new Map<string, Intl.NumberFormat>();

/** `₩500,000`, `€12.50`. Korean and English write amounts alike. */
export function formatPrice(amount: number, currency: string): string {
  let format = formats.get(currency);
  if (!format) {
    const decimals = decimalsOf(currency);
    format = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    formats.set(currency, format);
  }
  return format.format(amount);
}
