import * as z from 'zod';
import { RegionId } from './regions';
import { route } from './route';

/** Maps use the Web Mercator projection, in which the world is this many pixels wide at zoom 0, and doubles with each level. */
export const TILE_SIZE = 256;
/** The zoom level whose pixels `water` is measured in. */
export const WATER_ZOOM = 12;

export const RegionMap = z.object({
  /** Neighbourhoods and towns. Where names would overlap, the earlier one should win. */
  labels: z.array(z.object({ name: z.string(), nameKo: z.string().nullable(), lat: z.number(), lng: z.number() })),
  /** The sea as an SVG path with the even-odd fill rule, measured from the region's centre. Empty far inland. */
  water: z.string(),
  /** The operator's tile server. `url` holds `{z}`, `{x}` and `{y}`. */
  tiles: z.object({ url: z.string(), credit: z.string() }).nullable(),
});
export type RegionMap = z.output<typeof RegionMap>;

export const mapRoutes = {
  region: route({
    method: 'GET',
    path: '/maps',
    access: 'read',
    summary: "What is needed to draw a region's map",
    query: z.object({ regionId: RegionId }),
    response: RegionMap,
  }),
};
