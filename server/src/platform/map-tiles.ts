import type { RegionMap } from '@hanin/contract/maps';
import * as z from 'zod';
import { readEnvironment, type Environment } from './settings';

const MapTileSettings = z.object({
  MAP_TILE_URL: z
    .url()
    .regex(
      /^https?:\/\/[^/{}]+\/(?=.*\{z\})(?=.*\{x\})(?=.*\{y\})/,
      'Expected an address like https://tiles.example.org/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_TILE_CREDIT: z.string().default(''),
});

/** The operator's own tile server, if they have named one. */
export function mapTiles(environment: Environment): RegionMap['tiles'] {
  const { MAP_TILE_URL: url, MAP_TILE_CREDIT: credit } = readEnvironment(MapTileSettings, environment);
  return url ? { url, credit } : null;
}

/** What the web app's content security policy must admit for that. */
export function mapTileOrigins(environment: Environment): string[] {
  const tiles = mapTiles(environment);
  return tiles ? [new URL(tiles.url).origin] : [];
}
