import { readFile } from 'node:fs/promises';
import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { brotliDecompress } from 'node:zlib';
import { metresBetween, type Coordinates } from '@hanin/contract/regions';
import pLimit from 'p-limit';
import { readTownLine, squareOf, TOWNS_FILE, type KeyedTown, type Town } from './town-file';

const KM_PER_DEGREE = 111;

let loading: Promise<Buffer> | undefined;

/** Read on first use, and unpacked off the main thread. A failed read is tried again by the next caller. */
function loadTowns(): Promise<Buffer> {
  return (loading ??= readFile(TOWNS_FILE)
    .then((packed) => promisify(brotliDecompress)(packed, { chunkSize: 1 << 20 }))
    .catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}

function scan(bytes: Buffer, text: string, limit: number): KeyedTown[] {
  const wanted = Buffer.from(text);
  const towns: KeyedTown[] = [];
  let at = bytes.indexOf(wanted);
  while (at !== -1 && towns.length < limit) {
    const end = bytes.indexOf('\n', at);
    towns.push(readTownLine(bytes.toString('utf8', bytes.lastIndexOf('\n', at) + 1, end)));
    at = bytes.indexOf(wanted, end);
  }
  return towns;
}

const oneAtATime = pLimit(1);

/** Scans take turns with the server's other work, so that many searches at once never hold it for longer than one scan. */
function townsWhoseLineHas(text: string, limit: number): Promise<KeyedTown[]> {
  return oneAtATime(async () => {
    const bytes = await loadTowns();
    await setImmediate();
    return scan(bytes, text, limit);
  });
}

export function largestTownsOf(
  { country, state }: { country: string; state?: string },
  limit: number,
): Promise<Town[]> {
  return townsWhoseLineHas(`\t${country}\t${state}\t`, limit);
}

/** The largest towns that have a name with exactly this `placeKey`. */
export function townsNamed(key: string, limit: number): Promise<KeyedTown[]> {
  return townsWhoseLineHas(`|${key}|`, limit);
}

/** The largest towns that have a name whose `placeKey` starts like this. */
export function townsStartingWith(key: string, limit: number): Promise<KeyedTown[]> {
  return townsWhoseLineHas(`|${key}`, limit);
}

/** The towns within some kilometres of a point, largest first. */
export async function townsNear(centre: Coordinates, km: number): Promise<Town[]> {
  const latReach = km / KM_PER_DEGREE;
  const lngReach = latReach / Math.max(0.1, Math.cos((centre.lat * Math.PI) / 180));
  const towns: Town[] = [];
  for (let lat = Math.floor(centre.lat - latReach); lat <= centre.lat + latReach; lat += 1) {
    for (let lng = Math.floor(centre.lng - lngReach); lng <= centre.lng + lngReach; lng += 1) {
      towns.push(...(await townsWhoseLineHas(squareOf(lat, ((lng + 540) % 360) - 180), Infinity)));
    }
  }
  return towns.filter((town) => metresBetween(town, centre) <= km * 1000).sort((a, b) => b.population - a.population);
}
