import { ARTICLE_STATES, articleRoutes, type ArticleState } from '@hanin/contract/magazine';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Segments } from '@/components/Segments';
import { CommunityList } from '@/components/state/CommunityList';
import { ArticleTile } from '@/features/magazine/ArticleTile';
import { magazineStrings } from '@/features/magazine/strings';
import { useMe } from '@/features/members/me';
import { useRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { Redirect } from '@/navigation/Redirect';

const strings = defineStrings({
  draft: ['임시저장', 'Drafts'],
  published: ['{city}에 발행', 'Published in {city}'],
  noDrafts: ['임시저장한 기사가 없어요', 'No drafts'],
  draftHint: ['발행하기 전의 기사가 여기에 모여요.', 'Articles wait here until they are published.'],
});

function Shelves(): ReactElement {
  const t = useStrings(strings);
  const tMagazine = useStrings(magazineStrings);
  const { currentRegionId } = useMe();
  const city = useRegion(currentRegionId)?.name ?? '';
  const [state, setState] = useState<ArticleState>('draft');
  const isDrafts = state === 'draft';
  return (
    <Screen header={<TitleBar title={tMagazine('editor')} />}>
      <Segments values={ARTICLE_STATES} value={state} labelOf={(each) => t(each, { city })} onChange={setState} />
      <CommunityList
        flush
        skeleton="coverRows"
        query={usePagedApi(articleRoutes.list, { query: { state, regionId: isDrafts ? undefined : currentRegionId } })}
        empty={
          isDrafts
            ? { icon: 'create-outline', title: t('noDrafts'), hint: t('draftHint') }
            : { icon: 'book-outline', title: tMagazine('none') }
        }
        create={{ label: tMagazine('write'), onPress: () => push('WriteArticle') }}
        renderItem={(article) => <ArticleTile article={article} />}
      />
    </Screen>
  );
}

/** An editor's desk: the drafts of every city, and what is published in the current one. */
export function MagazineEditor(): ReactElement {
  return useMe().role === 'editor' ? <Shelves /> : <Redirect to={['Community', { pane: 'magazine' }]} />;
}
