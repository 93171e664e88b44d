import { typesWith, type TypeWith } from '@hanin/contract/content';
import { searchRoutes } from '@hanin/contract/search';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '@/components/form/SearchBox';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { useMe } from '@/features/members/me';
import { useRegion } from '@/features/regions/regions';
import { ItemRow, KindChips } from '@/features/saved/ItemRow';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';

const strings = defineStrings({
  title: ['{city}에서 찾기', 'Search {city}'],
  placeholder: ['등산, 비자 연장, 밥솥', 'Hiking, visa renewal, rice cooker'],
  start: ['무엇을 찾고 있나요?', 'What are you looking for?'],
  startHint: [
    '모임, 질문, 게시글, 동네 소식, 매거진을 한 번에 찾아요.',
    'Search meetups, questions, listings, quick posts and articles at once.',
  ],
  none: ['찾는 글이 없어요', 'Nothing found'],
  noneHint: ['단어를 줄이거나 다른 말로 찾아보세요.', 'Try fewer words, or other ones.'],
});

export function Search(): ReactElement {
  const t = useStrings(strings);
  const regionId = useMe().currentRegionId;
  const [q, setQ] = useState('');
  const [type, setType] = useState<TypeWith<'search'>>();
  const results = usePagedApi(
    searchRoutes.search,
    { query: { regionId, q, type } },
    { enabled: q !== '', meta: { persist: false } },
  );
  return (
    <Screen header={<TitleBar title={t('title', { city: useRegion(regionId)?.name ?? '' })} />}>
      <SearchBox placeholder={t('placeholder')} onSearch={setQ} />
      <KindChips values={typesWith('search')} value={type} onChange={setType} />
      {q === '' ? (
        <Body>
          <Blank icon="search-outline" title={t('start')} hint={t('startHint')} />
        </Body>
      ) : (
        <PagedList
          flush
          skeleton="avatarRows"
          query={results}
          empty={<Blank icon="search-outline" title={t('none')} hint={t('noneHint')} />}
          renderItem={(item) => <ItemRow item={item} />}
        />
      )}
    </Screen>
  );
}
