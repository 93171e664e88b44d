import * as z from 'zod';
import { defineErrors } from './errors';
import { pageOf, route } from './route';
import { text } from './text';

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

export const FoundRegion = Region.extend({
  /** When a search found a town that is not a region: that town, and how far it is from this region's centre. */
  town: z.object({ name: z.string(), nameKo: z.string().nullable(), distanceKm: z.number() }).optional(),
});
export type FoundRegion = z.output<typeof FoundRegion>;

export const regionErrors = defineErrors({
  unknown_region: { status: 422, ko: '목록에 없는 지역이에요.', en: 'That region is not on the list.' },
});

export const REGION_SEARCH_LIMIT = { max: 60 } as const;

export const regionRoutes = {
  list: route({
    method: 'GET',
    path: '/regions',
    access: 'public',
    summary: 'Every region, or those that match `q`, best first',
    query: z.object({ q: text(REGION_SEARCH_LIMIT).optional() }),
    response: pageOf(FoundRegion),
  }),
};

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
