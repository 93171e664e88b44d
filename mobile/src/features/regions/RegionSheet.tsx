import { byDistance, type FoundRegion, type Region } from '@hanin/contract/regions';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { Input } from '@/components/form/Input';
import { ListRow } from '@/components/ListRow';
import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/overlays/Sheet';
import { Blank } from '@/components/state/Blank';
import { Loaded } from '@/components/state/Loaded';
import { Skeleton } from '@/components/state/Skeleton';
import { defineStrings, useStrings } from '@/i18n/strings';
import { roughPosition } from '@/services/location';
import { useLocalizeRegion, useRegions } from './regions';
import { useRegionSearch } from './useRegionSearch';

const strings = defineStrings({
  search: ['도시 검색', 'Search cities'],
  placeholder: ['도시, 동네, 주, 나라 이름', 'City, town, state or country'],
  fromTown: ['{town}에서 {km}km', '{km} km from {town}'],
  unreachable: ['연결되면 작은 도시도 찾을 수 있어요', 'Finding smaller towns needs a connection'],
  locate: ['내 위치로 찾기', 'Use my location'],
  noPosition: [
    '위치를 확인할 수 없어요. 목록에서 직접 골라 주세요.',
    'Your location is unavailable. Please pick from the list.',
  ],
  none: ['찾는 도시가 없어요', 'No such city on the list'],
  noneHint: ['가까운 큰 도시나 나라 이름으로 찾아보세요.', 'Try the nearest large city, or the country.'],
});

export interface RegionSheetProps {
  title: string;
  value?: string;
  /** Region ids to list before the rest. */
  first?: string[];
  /** A region that cannot be chosen here, with the reason shown beside it. */
  barred?: { regionId: string; reason: string };
  onPick: (regionId: string) => void;
  onClose: () => void;
}

export function RegionSheet({ title, value, first = [], barred, onPick, onClose }: RegionSheetProps): ReactElement {
  const t = useStrings(strings);
  const regions = useRegions();
  const named = useLocalizeRegion();
  const [query, setQuery] = useState('');
  const [locating, setLocating] = useState<'idle' | 'busy' | 'failed'>('idle');
  const all = regions.data?.items ?? [];
  const ordered = [...new Set([...first.flatMap((id) => all.filter((region) => region.id === id)), ...all])];
  const { found, state } = useRegionSearch(ordered, query);

  function pick({ id }: Region): void {
    onClose();
    onPick(id);
  }

  async function pickNearest(): Promise<void> {
    setLocating('busy');
    const position = await roughPosition();
    const nearest = position && byDistance(all, position)[0];
    if (nearest && nearest.id !== barred?.regionId) pick(nearest);
    else setLocating('failed');
  }

  function detailOf(region: FoundRegion): string {
    if (region.id === barred?.regionId) return barred.reason;
    const { countryName } = named(region);
    if (!region.town) return countryName;
    const { name, nameKo, distanceKm } = region.town;
    // The town is named in the script in which it was typed.
    const town = (/[가-힣]/.test(query) && nameKo) || name;
    return `${countryName} · ${t('fromTown', { town, km: distanceKm })}`;
  }

  const whenEmpty = {
    waiting: <Skeleton bare cards={1} />,
    answered: <Blank icon="search-outline" title={t('none')} hint={t('noneHint')} />,
    unreachable: <Blank icon="cloud-offline-outline" title={t('unreachable')} hint={t('noneHint')} />,
  };

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Input
        aria-label={t('search')}
        placeholder={t('placeholder')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <Loaded query={regions}>
        {() => (
          <>
            {locating === 'failed' ? (
              <Callout text={t('noPosition')} />
            ) : (
              <Button
                kind="quiet"
                icon="locate-outline"
                label={t('locate')}
                busy={locating === 'busy'}
                onPress={() => void pickNearest()}
              />
            )}
            <FlatList
              data={found}
              initialNumToRender={14}
              windowSize={5}
              keyboardShouldPersistTaps="handled"
              ListEmptyComponent={whenEmpty[state]}
              renderItem={({ item }) => (
                <ListRow
                  label={named(item).name}
                  detail={detailOf(item)}
                  disabled={item.id === barred?.regionId}
                  chosen={item.id === value}
                  onPress={() => pick(item)}
                />
              )}
            />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
