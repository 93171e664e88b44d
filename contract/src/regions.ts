import * as z from 'zod';
import { defineErrors } from './errors';
import { pageOf, route } from './route';
import { foldText, text } from './text';

export const RegionId = z
  .string()
  .min(1)
  .max(60)
  .regex(/^[a-z0-9-]+$/);

export const Coordinates = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Coordinates = z.output<typeof Coordinates>;

export const Region = z.object({
  id: z.string(),
  /** ISO 3166-1 alpha-2. */
  country: z.string(),
  countryName: z.string(),
  countryNameKo: z.string(),
  city: z.string(),
  cityKo: z.string(),
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  /** ISO 4217. */
  currency: z.string(),
  /** Other spellings, and towns that belong to this metropolitan area. */
  aliases: z.array(z.string()),
});
export type Region = z.output<typeof Region>;

export const regionErrors = defineErrors({
  unknown_region: { status: 422, ko: '목록에 없는 지역이에요.', en: 'That region is not on the list.' },
});

export const regionRoutes = {
  list: route({
    method: 'GET',
    path: '/regions',
    access: 'public',
    summary: 'Every region, or those that match `q`, best first',
    query: z.object({ q: text({ max: 60 }).optional() }),
    response: pageOf(Region),
  }),
};

function searchKey(name: string): string {
  // Decomposed Hangul also lets a half-typed syllable (베ㄹ, 벨) match the start of a name.
  return foldText(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f.,'’-]/g, '');
}

/** What is left of decomposed Hangul is its initial consonants: ㅂㄹㄹ for 베를린. */
const ALL_BUT_INITIALS = /[^\u1100-\u1112]/g;

const keysByRegion = new WeakMap<Region, string[][]>();

/** Names in falling order of weight: the city, its aliases, its country. */
function keysOf(region: Region): string[][] {
  let keys = keysByRegion.get(region);
  if (!keys) {
    const tiers = [[region.cityKo, region.city], region.aliases, [region.countryNameKo, region.countryName]];
    keys = tiers.map((names) =>
      names
        .map(searchKey)
        .flatMap((key) => [key, key.replace(ALL_BUT_INITIALS, '')])
        .filter(Boolean),
    );
    keysByRegion.set(region, keys);
  }
  return keys;
}

/** Finds regions by Korean or English name, alias, country or initial consonants. */
export function searchRegions(regions: readonly Region[], query: string): Region[] {
  const wanted = searchKey(query);
  if (wanted === '') return [...regions];
  const tests = [
    (key: string): boolean => key === wanted,
    (key: string): boolean => key.startsWith(wanted),
    (key: string): boolean => key.includes(wanted),
  ];
  const found = new Set<Region>();
  for (const test of tests) {
    for (const tier of [0, 1, 2]) {
      for (const region of regions) if (keysOf(region)[tier]?.some(test)) found.add(region);
    }
  }
  // "독일 베를린" and "Paris France" name a city together with its country.
  for (const region of regions) {
    const [cities = [], , countries = []] = keysOf(region);
    if (cities.some((city) => countries.some((country) => wanted === city + country || wanted === country + city)))
      found.add(region);
  }
  return [...found];
}

const EARTH_RADIUS_M = 6_371_000;

export function metresBetween(a: Coordinates, b: Coordinates): number {
  const radians = Math.PI / 180;
  const haversine = (degrees: number): number => Math.sin((degrees * radians) / 2) ** 2;
  const h = haversine(a.lat - b.lat) + Math.cos(a.lat * radians) * Math.cos(b.lat * radians) * haversine(a.lng - b.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, h)));
}

export function byDistance(regions: readonly Region[], from: Coordinates): Region[] {
  return regions
    .map((region) => ({ region, metres: metresBetween(region, from) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ region }) => region);
}
