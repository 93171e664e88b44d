import { join } from 'node:path';
import { GEONAMES_DIR } from '../../platform/paths';
import { placeKey } from './place-key';

/**
 * The towns of GeoNames, one a line and largest first, compressed with Brotli. The server searches the bytes
 * directly, which takes milliseconds, and needs neither an index nor 200,000 objects in memory.
 * Each line therefore carries what a search looks for: its square on the map, and its names as `|key|key|`.
 */
export const TOWNS_FILE = join(GEONAMES_DIR, 'towns.tsv.br');

export interface Town {
  name: string;
  nameKo: string | null;
  country: string;
  /** GeoNames' code for the state or province. */
  state: string;
  lat: number;
  lng: number;
  population: number;
}

export interface KeyedTown extends Town {
  /** The `placeKey` of each of its names, the main one first. */
  keys: string[];
}

/** Names the square of one degree by one that holds a point. */
export const squareOf = (lat: number, lng: number): string => `@${Math.floor(lat)},${Math.floor(lng)}@`;

export function townLine({ name, nameKo, country, state, lat, lng, population }: Town, names: string[]): string {
  const keys = [...new Set(names.map(placeKey))].filter(Boolean).join('|');
  const fields = [name, nameKo, country, state, lat.toFixed(3), lng.toFixed(3), population, squareOf(lat, lng)];
  return `${fields.join('\t')}\t|${keys}|\n`;
}

export function readTownLine(line: string): KeyedTown {
  const [name = '', nameKo, country = '', state = '', lat, lng, population, , keys = ''] = line.split('\t');
  return {
    name,
    nameKo: nameKo || null,
    country,
    state,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
    keys: keys.split('|').slice(1, -1),
  };
}
