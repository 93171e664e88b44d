import type { ComponentType, ReactElement } from 'react';
import { useHeaderSearch } from '@/components/form/useHeaderSearch';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { Segments } from '@/components/Segments';
import { BoardsPane } from '@/features/listings/BoardsPane';
import { MagazinePane } from '@/features/magazine/MagazinePane';
import { useMe } from '@/features/members/me';
import { QuickPostsPane } from '@/features/posts/QuickPostsPane';
import { QuestionsPane } from '@/features/questions/QuestionsPane';
import { questionStrings } from '@/features/questions/strings';
import { useRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useParams, useSetParams } from '@/navigation/params';

const strings = defineStrings({
  title: ['커뮤니티', 'Community'],
  questions: ['질문', 'Q&A'],
  boardsHint: ['제목이나 내용으로 찾기', 'Search titles and text'],
  posts: ['동네 소식', 'Quick posts'],
  boards: ['게시판', 'Boards'],
  magazine: ['매거진', 'Magazine'],
});

const PANES = {
  questions: QuestionsPane,
  posts: QuickPostsPane,
  boards: BoardsPane,
  magazine: MagazinePane,
} satisfies Record<string, ComponentType<{ q?: string }>>;
const NAMES = Object.keys(PANES) as (keyof typeof PANES)[];

export function Community(): ReactElement {
  const t = useStrings(strings);
  const region = useRegion(useMe().currentRegionId);
  const params = useParams<'Community'>();
  const setParams = useSetParams<'Community'>();
  const name = NAMES.find((each) => each === params.pane) ?? 'questions';
  const Pane = PANES[name];
  const tQuestion = useStrings(questionStrings);
  const search = useHeaderSearch(name === 'boards' ? t('boardsHint') : tQuestion('searchHint'));
  const isSearchable = name === 'questions' || name === 'boards';
  return (
    <Screen header={<PageHeader title={t('title')} beside={region?.name} actions={isSearchable && search.button} />}>
      <Segments values={NAMES} value={name} labelOf={t} onChange={(pane) => setParams({ pane })} />
      {isSearchable && search.box}
      <Pane q={search.q} />
    </Screen>
  );
}
