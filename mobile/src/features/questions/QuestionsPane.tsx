import { QUESTION_AUDIENCES, questionRoutes } from '@hanin/contract/questions';
import type { ParsedInput } from '@hanin/contract/route';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Chip, ChipStrip } from '@/components/Chip';
import { FloatingButton } from '@/components/FloatingButton';
import { SearchBox } from '@/components/form/SearchBox';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { EmptyState } from '@/components/state/EmptyState';
import { PagedList } from '@/components/state/PagedList';
import { useMe } from '@/features/members/me';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { QuestionRow } from './QuestionRow';
import { questionStrings } from './strings';
import { TopicChips } from './TopicChips';

const strings = defineStrings({
  searchHint: ['안멜둥, 비자 연장, 소아과', 'Registration, visa renewal, dentist'],
  unanswered: ['답변 없음', 'Unanswered'],
  byPlanners: ['이주 준비 중인 회원', 'From planners'],
  empty: ['아직 질문이 없어요', 'No questions yet'],
  noMatch: ['조건에 맞는 질문이 없어요', 'No questions match'],
  emptyHint: [
    '궁금한 것을 먼저 물어보세요. 이곳에 사는 분들이 답해 줘요.',
    'Ask your own, and those who live here can answer.',
  ],
});

export type QuestionFilters = Omit<ParsedInput<typeof questionRoutes.list>['query'], 'regionId' | 'cursor' | 'limit'>;

/** The current region's questions with their filters. */
export function QuestionsPane({ initial = {} }: { initial?: QuestionFilters }): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const tCommon = useStrings(commonStrings);
  const [filters, setFilters] = useState(initial);
  const [isSearching, setSearching] = useState(false);
  const questions = usePagedApi(questionRoutes.list, { query: { regionId: useMe().currentRegionId, ...filters } });
  const change = (changes: QuestionFilters): void => setFilters((before) => ({ ...before, ...changes }));
  const isFiltered = Object.values(filters).some(Boolean);
  const chip = <Name extends keyof QuestionFilters>(
    label: string,
    name: Name,
    value: QuestionFilters[Name],
  ): ReactElement => (
    <Chip
      key={label}
      label={label}
      selected={filters[name] === value}
      onPress={() => change({ [name]: filters[name] === value ? undefined : value })}
    />
  );

  return (
    <Column fill>
      {isSearching && <SearchBox placeholder={t('searchHint')} onSearch={(q) => change({ q: q || undefined })} />}
      <ChipStrip>
        <Chip
          icon="search-outline"
          label={tCommon('search')}
          selected={isSearching}
          onPress={() => setSearching(!isSearching)}
        />
        {QUESTION_AUDIENCES.map((audience) => chip(tQuestion(audience), 'audience', audience))}
        {chip(t('unanswered'), 'unanswered', true)}
        {chip(tQuestion('helpful'), 'helpful', true)}
        {chip(t('byPlanners'), 'askedAs', 'planning')}
      </ChipStrip>
      <TopicChips value={filters.topic} onChange={(topic) => change({ topic })} />
      <PagedList
        flush
        query={questions}
        header={
          isFiltered ? undefined : (
            <ListRow icon="people-outline" label={tQuestion('guides')} onPress={() => router.push('/guides')} />
          )
        }
        empty={
          <EmptyState icon="help-circle-outline" title={t(isFiltered ? 'noMatch' : 'empty')} hint={t('emptyHint')} />
        }
        renderItem={(question) => <QuestionRow question={question} />}
      />
      <FloatingButton label={tQuestion('ask')} onPress={() => router.push('/questions/new')} />
    </Column>
  );
}
