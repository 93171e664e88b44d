import { listingErrors, type Board, type Terms } from '@hanin/contract/listings';
import { readPrice } from '@hanin/contract/typed-prices';
import type { Region } from '@hanin/contract/regions';
import { Refusal } from '../../platform/refusal';
import { REGIONS } from '../regions/catalogue';
import type { ListingRow } from './tables';

const CURRENCIES = new Set([...Intl.supportedValuesOf('currency'), ...REGIONS.map(({ currency }) => currency)]);

/** Reads an amount as `readPrice` does, or refuses it beside the given field. */
export function requireAmount(field: string, ...[given, currency, options]: Parameters<typeof readPrice>): number {
  if (!CURRENCIES.has(currency)) throw new Refusal(listingErrors.unknown_currency, { field: 'currency' });
  const reading = readPrice(given, currency, options);
  if (reading.amount !== null) return reading.amount;
  const kind = reading.namedCurrencies.length > 0 ? listingErrors.currency_mismatch : listingErrors.price_unreadable;
  throw new Refusal(kind, { field, slots: { reason: reading.reason } });
}

/** Checks the fields that belong to this board, such as a price, and sets the other boards' fields to null. */
export function termsFor(board: Board, region: Region, given: Terms): Pick<ListingRow, keyof Terms> {
  if (board === 'jobs') return { payText: given.payText || null, price: null, currency: null, dealType: null };

  const dealType = board === 'realEstate' ? given.dealType : null;
  if (board === 'realEstate' && !dealType) throw new Refusal(listingErrors.deal_type_required, { field: 'dealType' });
  const currency = given.currency ?? region.currency;
  if (given.price == null || given.price === '') throw new Refusal(listingErrors.price_required, { field: 'price' });
  const price = requireAmount('price', given.price, currency, { isRent: dealType === 'rent' });
  return { payText: null, price, currency, dealType: dealType ?? null };
}
