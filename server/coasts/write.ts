// Writes water.json.br from Natural Earth. Run `npm run coasts` after adding or moving a region.
import { writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { brotliCompressSync } from 'node:zlib';
import { TILE_SIZE, WATER_ZOOM } from '@hanin/contract/maps';
import type { Coordinates } from '@hanin/contract/regions';
import { geoArea, geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import { REGIONS } from '../src/modules/regions/catalogue';
import { WATER_FILE } from '../src/platform/paths';

const REACH_KM = 150;
const EQUATOR_KM = 40_075;
const WORLD_PIXELS = TILE_SIZE * 2 ** WATER_ZOOM;

const topology = createRequire(import.meta.url)('world-atlas/land-10m.json') as Parameters<typeof feature>[0];
const { features } = feature(topology, 'land') as unknown as GeoJSON.FeatureCollection<GeoJSON.MultiPolygon>;
// A few tiny islands are wound the wrong way round, which would make them cover the whole globe.
const polygons = features
  .flatMap(({ geometry }) => geometry.coordinates)
  .filter((coordinates) => geoArea({ type: 'Polygon', coordinates }) < 2 * Math.PI);

/** The land with a shore near the centre. A continent's far shores are thinned out, since projecting them is slow. */
function landNear({ lat, lng }: Coordinates): GeoJSON.MultiPolygon {
  const isNear = (point: number[]): boolean =>
    Math.abs(Number(point[1]) - lat) < 4 && Math.abs(((Number(point[0]) - lng + 540) % 360) - 180) < 10;
  const thinned = (ring: number[][]): number[][] =>
    ring.length < 2000 ? ring : ring.filter((point, index) => index % 20 === 0 || isNear(point));
  const near = polygons.filter((rings) => rings.some((ring) => ring.some(isNear)));
  return { type: 'MultiPolygon', coordinates: near.map((rings) => rings.map(thinned)) };
}

/** A square around the centre, with the land as holes in it. */
function waterAround({ lat, lng }: Coordinates): string {
  const reach = Math.round((WORLD_PIXELS * REACH_KM) / (EQUATOR_KM * Math.cos((lat * Math.PI) / 180)));
  const side = 2 * reach;
  const projection = geoMercator()
    .rotate([-lng, 0])
    .center([0, lat])
    .scale(WORLD_PIXELS / (2 * Math.PI))
    .translate([0, 0])
    .precision(0)
    .clipExtent([
      [-reach, -reach],
      [reach, reach],
    ]);
  const path = geoPath(projection).digits(0);
  const land = landNear({ lat, lng });
  const shores = path(land);
  // An atoll that is too small for the source is better shown on a plain ground than in open sea.
  if (!shores || path.area(land) >= side * side - 1) return '';
  return `M${-reach},${-reach}h${side}v${side}h${-side}Z${shores}`;
}

const water = Object.fromEntries(REGIONS.map((region) => [region.id, waterAround(region)]));
writeFileSync(WATER_FILE, brotliCompressSync(JSON.stringify(water)));
