import { REGION_SEARCH_LIMIT, regionRoutes, type FoundRegion, type Region } from '@hanin/contract/regions';
import { foldForSearch } from '@hanin/contract/search-words';
import { DAY } from '@hanin/contract/time';
import { useDebounce } from 'use-debounce';
import { TYPING_PAUSE_MS } from '@/components/form/SearchBox';
import { useApi } from '@/lib/queries';

interface RegionSearch {
  found: FoundRegion[];
  /** Until the server has answered, `found` holds only what the list on the device can tell. */
  state: 'answered' | 'waiting' | 'unreachable';
}

/** Asks the server, which also knows towns, states and near spellings. Plain names match at once, and offline too. */
export function useRegionSearch(regions: Region[], typed: string): RegionSearch {
  const wanted = [...typed.trim()].slice(0, REGION_SEARCH_LIMIT.max).join('');
  const [q] = useDebounce(wanted, TYPING_PAUSE_MS);
  const answer = useApi(
    regionRoutes.list,
    { query: { q } },
    { enabled: q !== '', staleTime: DAY, meta: { persist: false } },
  );
  if (wanted === '') return { found: regions, state: 'answered' };
  if (q === wanted && answer.data) return { found: answer.data.items, state: 'answered' };

  const start = foldForSearch(wanted);
  const matching = (namesOf: (region: Region) => string[]): Region[] =>
    regions.filter((region) => namesOf(region).some((name) => foldForSearch(name).startsWith(start)));
  // "LA" means Los Angeles before it means the start of Las Vegas, here as in the server's answer.
  const aliased = regions.filter(({ aliases }) => aliases.some((alias) => foldForSearch(alias) === start));
  const named = regions.filter(({ cityKo, city }) => [cityKo, city].some((name) => foldForSearch(name) === start));
  const cities = [...new Set([...named, ...aliased, ...matching(({ cityKo, city }) => [cityKo, city])])];
  if (!answer.isError && !answer.isPaused) return { found: cities, state: 'waiting' };
  const others = matching(({ aliases, countryNameKo, countryName }) => [...aliases, countryNameKo, countryName]);
  return { found: [...new Set([...cities, ...others])], state: 'unreachable' };
}
