import type { FoundRegion } from '@hanin/contract/regions';
import { LRUCache } from 'lru-cache';
import { AREAS, isIn, type Area } from './areas';
import { matchesAsSpelled, matchesLoosely, regionsNamed } from './matches';
import { placeKey } from './place-key';

/** Words for a kind of place, as in 뉴욕시, 텍사스주 and Quebec City. */
const KIND_OF_PLACE = /(?<=..)(특별시|광역시|시티|입구|[시주도성현섬군구동역市]|[ -](city|state|province|si|shi|do))$/i;
/** Each reading can cost a few passes over the list of towns. */
const MAX_READINGS = 4;

/** One way to understand a search: a name, and the country or state that was named with it. */
interface Reading {
  wanted: string;
  within?: Area;
}

/** `호주 시드니`, `호주시드니` and `Ithaca, NY, USA` name a place together with the areas that it lies in. */
function readingsWithArea(words: string[], within?: Area): Reading[] {
  const whole = words.join('');
  return AREAS.filter((area) => area !== within && isIn(area, within)).flatMap((area) =>
    area.keys.flatMap((key) => {
      // A short name, such as NY, counts only as a word of its own.
      const isLong = key.length > 3;
      let rest: string[] = [];
      if (words.at(-1) === key) rest = words.slice(0, -1);
      else if (words[0] === key) rest = words.slice(1);
      else if (isLong && whole.startsWith(key)) rest = [whole.slice(key.length)];
      else if (isLong && whole.endsWith(key)) rest = [whole.slice(0, -key.length)];
      const wanted = rest.join('');
      return wanted ? [{ wanted, within: area }, ...readingsWithArea(rest, area)] : [];
    }),
  );
}

const withoutKind = (name: string): string => name.replace(KIND_OF_PLACE, '');

/** The keys of a search's words twice: as they were typed, and without their words for a kind of place. */
function wordListsOf(query: string): string[][] {
  const words = query.split(/[\s,]+/);
  return [words, words.map(withoutKind)].map((list) => list.map(placeKey).filter(Boolean));
}

function readingsOf(query: string): Reading[] {
  const readings: Reading[] = [
    { wanted: placeKey(query) },
    { wanted: placeKey(withoutKind(query)) },
    ...wordListsOf(query).flatMap((words) => readingsWithArea(words)),
  ];
  const isFirst = (reading: Reading): boolean =>
    readings.find(({ wanted, within }) => wanted === reading.wanted && within === reading.within) === reading;
  return readings.filter((reading) => reading.wanted && isFirst(reading)).slice(0, MAX_READINGS);
}

/** For a city that is named with words that we do not know, as in 파리 15구 and downtown Toronto. */
function regionsNamedInPart(words: string[]): FoundRegion[] {
  const areas = AREAS.filter(({ keys }) => keys.some((key) => words.includes(key)));
  // A city's name has up to three words.
  const names = words.flatMap((_word, at) => [3, 2, 1].map((length) => words.slice(at, at + length).join('')));
  const named = [...new Set(names.flatMap(regionsNamed))];
  const inAreas = named.filter((region) => areas.some((area) => isIn(region, area)));
  return inAreas.length > 0 ? inAreas : named;
}

async function search(query: string): Promise<FoundRegion[]> {
  const readings = readingsOf(query);
  for (const match of [matchesAsSpelled, matchesLoosely]) {
    for (const { wanted, within } of readings) {
      const best = new Map<string, FoundRegion>();
      for (const region of await match(wanted, within)) if (!best.has(region.id)) best.set(region.id, region);
      if (best.size > 0) return [...best.values()];
    }
  }
  return (
    wordListsOf(query)
      .map(regionsNamedInPart)
      .find((found) => found.length > 0) ?? []
  );
}

const results = new LRUCache<string, FoundRegion[]>({ max: 2000 });

/** Finds regions by city, town, state or country, in Korean, English or the local language. Best first. */
export async function searchRegions(query: string): Promise<FoundRegion[]> {
  const found = results.get(query) ?? (await search(query));
  results.set(query, found);
  return found;
}
