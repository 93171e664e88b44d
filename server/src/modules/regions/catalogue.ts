import type { Localized } from '@hanin/contract/language';
import { regionErrors, type Region } from '@hanin/contract/regions';
import { Refusal } from '../../platform/refusal';
import rows from './regions.json' with { type: 'json' };

const countriesInEnglish = new Intl.DisplayNames('en', { type: 'region' });
const countriesInKorean = new Intl.DisplayNames('ko', { type: 'region' });
/** Where the formal Korean name is one that nobody says. */
const EVERYDAY_NAMES: Record<string, string> = { AU: '호주', HK: '홍콩', MO: '마카오' };

/** With the state and population of its main city in GeoNames, which only the city search uses. */
export type CatalogueRegion = Region & { state: string; population: number };

export const REGIONS: readonly CatalogueRegion[] = rows.map((row) => ({
  ...row,
  countryName: countriesInEnglish.of(row.country) ?? row.country,
  countryNameKo: EVERYDAY_NAMES[row.country] ?? countriesInKorean.of(row.country) ?? row.country,
}));

const byId = new Map(REGIONS.map((region) => [region.id, region]));

/** Refuses an id that is not on the list, blaming `field`. */
export function regionOf(id: string, field = 'regionId'): Region {
  const region = byId.get(id);
  if (!region) throw new Refusal(regionErrors.unknown_region, { field });
  return region;
}

export function cityNameOf(id: string): Localized {
  const { cityKo, city } = regionOf(id);
  return { ko: cityKo, en: city };
}
