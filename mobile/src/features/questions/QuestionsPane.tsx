import { QUESTION_AUDIENCES, questionRoutes } from '@hanin/contract/questions';
import type { ParsedInput } from '@hanin/contract/route';
import { useState, type ReactElement } from 'react';
import { Chip, ChipStrip } from '@/components/Chip';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { CommunityList } from '@/components/state/CommunityList';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { QuestionRow } from './QuestionRow';
import { questionStrings } from './strings';
import { TopicChips } from './TopicChips';

const strings = defineStrings({
  unanswered: ['답변 없음', 'Unanswered'],
  byPlanners: ['이주 준비 질문', 'From planners'],
  countryWide: ['나라 전체 질문', 'Country-wide'],
  empty: ['아직 질문이 없어요', 'No questions yet'],
  noMatch: ['조건에 맞는 질문이 없어요', 'No questions match'],
  emptyHint: ['궁금한 것을 이곳에 사는 분들에게 물어보세요.', 'Ask your own, and those who live here can answer.'],
});

type QuestionFilters = Omit<ParsedInput<typeof questionRoutes.list>['query'], 'regionId' | 'q' | 'cursor' | 'limit'>;

/** The current region's questions with their filters. */
export function QuestionsPane({ q, initial = {} }: { q?: string; initial?: QuestionFilters }): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const [filters, setFilters] = useState(initial);
  const questions = usePagedApi(
    questionRoutes.list,
    { query: { regionId: useMe().currentRegionId, ...filters, q } },
    { meta: { persist: !q } },
  );
  const change = (changes: QuestionFilters): void => setFilters((before) => ({ ...before, ...changes }));
  const isFiltered = !!q || Object.values(filters).some(Boolean);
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
      <ChipStrip first>
        {QUESTION_AUDIENCES.map((audience) => chip(tQuestion(audience), 'audience', audience))}
        {chip(t('unanswered'), 'unanswered', true)}
        {chip(tQuestion('helpful'), 'helpful', true)}
        {chip(t('byPlanners'), 'askedAs', 'planning')}
        {chip(t('countryWide'), 'countryWide', true)}
      </ChipStrip>
      <TopicChips value={filters.topic} onChange={(topic) => change({ topic })} />
      <CommunityList
        flush
        query={questions}
        header={
          isFiltered ? undefined : (
            <ListRow disc icon="people-outline" label={tQuestion('guides')} onPress={() => push('Guides')} />
          )
        }
        empty={{ icon: 'help-circle-outline', title: t(isFiltered ? 'noMatch' : 'empty'), hint: t('emptyHint') }}
        create={{
          label: tQuestion('ask'),
          onPress: () => push('AskQuestion', { audience: filters.audience, topic: filters.topic }),
        }}
        renderItem={(question) => <QuestionRow question={question} />}
      />
    </Column>
  );
}
