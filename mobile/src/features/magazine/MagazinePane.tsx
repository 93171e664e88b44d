import { articleRoutes, type ArticleState } from '@hanin/contract/magazine';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipStrip } from '@/components/Chip';
import { FloatingButton } from '@/components/FloatingButton';
import { Column } from '@/components/layout/Stack';
import { EmptyState } from '@/components/state/EmptyState';
import { PagedList } from '@/components/state/PagedList';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useRefetchOnReturn } from '@/lib/useRefetchOnReturn';
import { space } from '@/theme/metrics';
import { ArticleTile } from './ArticleTile';
import { magazineStrings } from './strings';

const strings = defineStrings({
  published: ['아직 이 도시의 기사가 없어요', 'No articles for this city yet'],
  draft: ['임시저장한 기사가 없어요', 'No drafts'],
  readerHint: ['궁금한 것은 질문 탭에서 거주민에게 물어보세요.', 'Meanwhile, ask residents in Q&A.'],
  editorHint: ['+ 버튼을 눌러 새 기사를 써 보세요.', 'Tap + to write one.'],
});

const SHELVES = ['published', 'draft'] as const;

export function MagazinePane(): ReactElement {
  const t = useStrings(strings);
  const tMagazine = useStrings(magazineStrings);
  const { role, currentRegionId } = useMe();
  const isEditor = role === 'editor';
  const [shelf, setShelf] = useState<ArticleState>('published');
  const state = isEditor ? shelf : 'published';
  // An editor may write for any city, so drafts are not narrowed to this one.
  const articles = usePagedApi(articleRoutes.list, {
    query: { state, regionId: state === 'published' ? currentRegionId : undefined },
  });
  useRefetchOnReturn(articles);
  return (
    <>
      {isEditor && (
        <Column style={styles.shelves}>
          <ChipStrip>
            {SHELVES.map((each) => (
              <Chip key={each} label={tMagazine(each)} selected={each === state} onPress={() => setShelf(each)} />
            ))}
          </ChipStrip>
        </Column>
      )}
      <PagedList
        query={articles}
        empty={<EmptyState icon="book-outline" title={t(state)} hint={t(isEditor ? 'editorHint' : 'readerHint')} />}
        renderItem={(article) => <ArticleTile article={article} />}
      />
      {isEditor && <FloatingButton label={tMagazine('write')} onPress={() => router.push('/articles/new')} />}
    </>
  );
}

const styles = StyleSheet.create({ shelves: { paddingTop: space.sm } });
