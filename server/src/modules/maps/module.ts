import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';
import { mapRoutes, type RegionMap } from '@hanin/contract/maps';
import { metresBetween, type Region } from '@hanin/contract/regions';
import { LRUCache } from 'lru-cache';
import { mapTiles } from '../../platform/map-tiles';
import { handle, type Module } from '../../platform/module';
import { WATER_FILE } from '../../platform/paths';
import { regionOf, REGIONS } from '../regions/catalogue';
import { townsNear } from '../regions/towns';

const LABEL_REACH_KM = 70;
const MOST_LABELS = 400;

/** Large and central places come first, so a small neighbourhood in town outranks a distant suburb. */
async function labelsOf(region: Region): Promise<RegionMap['labels']> {
  const towns = await townsNear(region, LABEL_REACH_KM);
  return (
    towns
      .map((town) => ({ ...town, km: metresBetween(town, region) / 1000 }))
      // The app marks the city's own centre.
      .filter(({ name, km }) => name !== region.city && km > 0.2)
      .map((town) => ({ ...town, weight: (town.population + 1000) / (town.km + 10) ** 2 }))
      .sort((a, b) => b.weight - a.weight)
      .slice(0, MOST_LABELS)
      .map(({ name, nameKo, lat, lng }) => ({ name, nameKo, lat, lng }))
  );
}

let water: Record<string, string> | undefined;

async function waterOf({ id }: Region): Promise<string> {
  water ??= JSON.parse(String(await promisify(brotliDecompress)(await readFile(WATER_FILE)))) as Record<string, string>;
  return water[id] ?? '';
}

const maps = new LRUCache<Region, Omit<RegionMap, 'tiles'>>({
  max: REGIONS.length,
  fetchMethod: async (region) => ({ labels: await labelsOf(region), water: await waterOf(region) }),
});

export const mapsModule: Module = {
  name: 'maps',
  routes: [
    handle(mapRoutes.region, async ({ ctx, query }) => ({
      ...(await maps.forceFetch(regionOf(query.regionId))),
      tiles: mapTiles(ctx.environment),
    })),
  ],
};
