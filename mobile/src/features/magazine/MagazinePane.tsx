import { articleRoutes } from '@hanin/contract/magazine';
import { type ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { CommunityList } from '@/components/state/CommunityList';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { ArticleTile } from './ArticleTile';
import { magazineStrings } from './strings';

const strings = defineStrings({
  readerHint: ['궁금한 것은 질문 탭에서 거주민에게 물어보세요.', 'Meanwhile, ask residents in Q&A.'],
  editorHint: ['임시저장한 기사 이어 쓰기', 'Carry on with your drafts'],
});

export function MagazinePane(): ReactElement {
  const t = useStrings(strings);
  const tMagazine = useStrings(magazineStrings);
  const { role, currentRegionId } = useMe();
  const isEditor = role === 'editor';
  const desk = (
    <ListRow
      disc
      icon="create-outline"
      label={tMagazine('editor')}
      detail={t('editorHint')}
      onPress={() => push('MagazineEditor')}
    />
  );
  return (
    <CommunityList
      flush
      skeleton="coverRows"
      query={usePagedApi(articleRoutes.list, { query: { state: 'published', regionId: currentRegionId } })}
      header={isEditor ? desk : undefined}
      empty={{ icon: 'book-outline', title: tMagazine('none'), hint: isEditor ? undefined : t('readerHint') }}
      create={isEditor ? { label: tMagazine('write'), onPress: () => push('WriteArticle') } : undefined}
      renderItem={(article) => <ArticleTile article={article} />}
    />
  );
}
