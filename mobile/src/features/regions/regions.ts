import { regionRoutes, type Region } from '@hanin/contract/regions';
import { DAY } from '@hanin/contract/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLanguage } from '@/i18n/language';
import { prefetch, useApi } from '@/lib/queries';

const RARELY_CHANGES = { staleTime: DAY, meta: { constant: true } };

/** The whole list is kept on the device, so that "use my location" never sends a position anywhere. */
export function useRegions(): UseQueryResult<{ items: Region[] }> {
  return useApi(regionRoutes.list, { query: {} }, RARELY_CHANGES);
}

export function prefetchRegions(): void {
  prefetch(regionRoutes.list, { query: {} }, RARELY_CHANGES);
}

export interface NamedRegion extends Region {
  /** The city in the reader's language. */
  name: string;
}

export function useLocalizeRegion(): (region: Region) => NamedRegion {
  const isKorean = useLanguage() === 'ko';
  return (region) => ({
    ...region,
    name: isKorean ? region.cityKo : region.city,
    countryName: isKorean ? region.countryNameKo : region.countryName,
  });
}

/** Gives a function that finds a region by its id, once the list has loaded. */
export function useRegionFinder(): (id: string | undefined) => NamedRegion | undefined {
  const named = useLocalizeRegion();
  const regions = useRegions().data?.items;
  return (id) => {
    const region = regions?.find((each) => each.id === id);
    return region && named(region);
  };
}

export function useRegion(id: string | undefined): NamedRegion | undefined {
  return useRegionFinder()(id);
}
