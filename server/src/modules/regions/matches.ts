import { byDistance, metresBetween, type FoundRegion } from '@hanin/contract/regions';
import { getChoseong } from 'es-hangul';
import { distance } from 'fastest-levenshtein';
import { AREAS, isIn, type Area } from './areas';
import { REGIONS } from './catalogue';
import { placeKey } from './place-key';
import type { Town } from './town-file';
import { largestTownsOf, townsNamed, townsStartingWith } from './towns';

const MAX_TOWNS = 8;
/** How many of the largest towns with the same first letters are checked for a near spelling. */
const NEAR_SPELLING_CANDIDATES = 400;
/** Within this distance a town belongs to a region of its own country, even if one across the border is nearer. */
const SAME_REGION_METRES = 50_000;

const NAMED_REGIONS = REGIONS.map((region) => ({
  region,
  keys: [region.cityKo, region.city].map(placeKey),
  aliasKeys: region.aliases.map(placeKey),
  initials: [region.cityKo, ...region.aliases, region.countryNameKo].map((name) => placeKey(getChoseong(name))),
}));

function regionsWith(
  names: 'keys' | 'aliasKeys' | 'initials',
  test: (key: string) => boolean,
  within?: Area,
): FoundRegion[] {
  return NAMED_REGIONS.filter((entry) => isIn(entry.region, within) && entry[names].some(test)).map(
    ({ region }) => region,
  );
}

/** The regions that have exactly this name or alias. */
export function regionsNamed(wanted: string): FoundRegion[] {
  return (['keys', 'aliasKeys'] as const).flatMap((names) => regionsWith(names, (key) => key === wanted));
}

function regionsOfTowns(towns: Town[], within?: Area): FoundRegion[] {
  return towns
    .filter((town) => isIn(town, within))
    .slice(0, MAX_TOWNS)
    .flatMap((town) => {
      const nearest = byDistance(REGIONS, town);
      const domestic = nearest.find(({ country }) => country === town.country);
      const region = domestic && metresBetween(domestic, town) <= SAME_REGION_METRES ? domestic : nearest[0];
      if (!region) return [];
      const distanceKm = Math.round(metresBetween(region, town) / 1000);
      // At no distance the town is the region's own city under another name, as Köln is Cologne.
      return distanceKm === 0 ? region : { ...region, town: { name: town.name, nameKo: town.nameKo, distanceKm } };
    });
}

/** Largest first. A state that has no region gives those that are nearest to its largest towns. */
async function regionsOfAreas(areas: Area[]): Promise<FoundRegion[]> {
  const found: FoundRegion[] = [];
  for (const area of areas) {
    const inside = REGIONS.filter((region) => isIn(region, area)).sort((a, b) => b.population - a.population);
    if (inside.length > 0) found.push(...inside);
    else if (areas.length === 1) found.push(...regionsOfTowns(await largestTownsOf(area, 3)));
  }
  return found;
}

function areasWith(test: (key: string) => boolean, within?: Area): Area[] {
  return AREAS.filter((area) => isIn(area, within) && area.keys.some(test));
}

/** The regions for a name that is spelled as we know it, or is the start of such a name. Best first. */
export async function matchesAsSpelled(wanted: string, within?: Area): Promise<FoundRegion[]> {
  const equals = (key: string): boolean => key === wanted;
  const starts = (key: string): boolean => key.startsWith(wanted);
  if (/^[ㄱ-ㅎ]+$/.test(wanted)) {
    const byCity = NAMED_REGIONS.filter(({ region, initials }) => isIn(region, within) && starts(initials[0] ?? ''));
    const whole = byCity.filter(({ initials }) => initials[0] === wanted);
    return [...[...whole, ...byCity].map(({ region }) => region), ...regionsWith('initials', starts, within)];
  }

  const cities = regionsWith('keys', equals, within);
  const aliased = regionsWith('aliasKeys', equals, within);
  const begun = regionsWith('keys', starts, within);
  // "Washington" and "LA" mean the city before the state, but "Ontario" means the province before the suburb.
  const areas = areasWith(equals, within);
  const shortNames = wanted.length <= 3 ? aliased : areas[0]?.state ? begun : [];
  const inAreas = await regionsOfAreas(areas);
  // Somewhere there is a village called Usa, Canada or Paris, which nobody who types that name is looking for.
  const wantsTowns = inAreas.length + cities.length === 0;
  return [
    ...cities,
    ...shortNames,
    ...inAreas,
    ...aliased,
    ...begun,
    ...(wantsTowns ? regionsOfTowns(await townsNamed(wanted, 100), within) : []),
    ...regionsWith('aliasKeys', starts, within),
    ...(inAreas.length > 0 ? [] : await regionsOfAreas(areasWith(starts, within))),
  ];
}

/** The regions for a name that is a letter or two off, is the start of a town's name, or is part of a city's. */
export async function matchesLoosely(wanted: string, within?: Area): Promise<FoundRegion[]> {
  if (wanted.length < 4) return [];
  const tolerance = wanted.length < 8 ? 1 : wanted.length < 13 ? 2 : 3;
  const candidates = await townsStartingWith(wanted.slice(0, 2), NEAR_SPELLING_CANDIDATES);
  const found = regionsWith('keys', (key) => key.includes(wanted), within);
  const nearTowns: Town[] = [];
  for (let edits = 1; edits <= tolerance && found.length + nearTowns.length === 0; edits += 1) {
    const isNear = (key: string): boolean =>
      key.length > 3 && Math.abs(key.length - wanted.length) <= edits && distance(key, wanted) === edits;
    found.push(
      ...regionsWith('keys', isNear, within),
      ...(await regionsOfAreas(areasWith(isNear, within))),
      ...regionsWith('aliasKeys', isNear, within),
    );
    nearTowns.push(...candidates.filter((town) => isIn(town, within) && town.keys.some(isNear)));
  }
  return [...found, ...regionsOfTowns([...(await townsStartingWith(wanted, 100)), ...nearTowns], within)];
}
