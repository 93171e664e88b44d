import {
  NewQuestion,
  QUESTION_AUDIENCES,
  QUESTION_LIMITS,
  questionRoutes,
  TOPICS,
  type QuestionDetail,
} from '@hanin/contract/questions';
import { suggestTopic } from '@hanin/contract/suggest-topic';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { TYPING_PAUSE_MS } from '@/components/form/SearchBox';
import { ToggleField } from '@/components/form/Toggle';
import { Column } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { PhotoField } from '@/features/media/PhotoFields';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { Form } from '@/lib/forms';
import { keyOf, useApi } from '@/lib/queries';
import { queryClient, refreshResources } from '@/services/query-client';
import { QuestionRow } from './QuestionRow';
import { questionStrings } from './strings';

const strings = defineStrings({
  audience: ['누구에게 물을까요?', 'Who are you asking?'],
  where: [
    '{city} 커뮤니티에 올라가요. 답변은 누구나 할 수 있어요.',
    'It goes to the Q&A of {city}. Anyone may answer.',
  ],
  countryWide: ['{country} 전체에 묻기', 'Ask all of {country}'],
  countryWideHint: [
    '비자나 세금처럼 어느 도시에서나 같은 질문에 좋아요.',
    'For what is the same in every city, such as visas and taxes.',
  ],
  topic: ['주제', 'Topic'],
  body: ['자세한 내용 (선택)', 'Details (optional)'],
  photo: ['사진 (선택)', 'Photo (optional)'],
  similar: ['비슷한 질문이 있어요', 'Similar questions'],
});

function SimilarQuestions({ regionId, title }: { regionId: string; title: string }): ReactElement | null {
  const t = useStrings(strings);
  const [settled] = useDebounce(title, TYPING_PAUSE_MS);
  const enabled = NewQuestion.shape.title.safeParse(settled).success;
  const { data } = useApi(
    questionRoutes.similar,
    { query: { regionId, title: settled } },
    { enabled, placeholderData: keepPreviousData, gcTime: 0, meta: { persist: false } },
  );
  if (!enabled || !data?.items.length) return null;
  return (
    <Column>
      <Text as="kicker" tone="muted" aria-live="polite">
        {t('similar')}
      </Text>
      {data.items.map((question) => (
        <QuestionRow key={question.id} question={question} />
      ))}
    </Column>
  );
}

interface Props {
  title: string;
  submitLabel: string;
  form: Form<z.input<typeof NewQuestion>, NewQuestion>;
  isNew?: boolean;
  submit: (values: NewQuestion) => Promise<QuestionDetail>;
  onDone: (question: QuestionDetail) => void;
}

export function QuestionForm({ form, isNew, onDone, ...screen }: Props): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const { control, getValues, setValue } = form;
  const [title, regionId] = useWatch({ control, name: ['title', 'regionId'] });
  const region = useRegion(regionId);

  // The topic follows the title until the member chooses a different one.
  const suggested = suggestTopic(title);
  const lastSuggested = useRef(suggested);
  useEffect(() => {
    if (isNew && suggested !== lastSuggested.current && getValues('topic') === lastSuggested.current)
      setValue('topic', suggested);
    lastSuggested.current = suggested;
  }, [isNew, suggested, getValues, setValue]);

  function finish(question: QuestionDetail): void {
    queryClient.setQueryData(keyOf(questionRoutes.detail, { params: { id: question.id } }), question);
    void refreshResources(['questions', 'home']);
    onDone(question);
  }

  return (
    <FormScreen {...screen} form={form} onDone={finish}>
      <ChoiceField
        control={control}
        name="audience"
        label={t('audience')}
        hint={region && t('where', { city: region.name })}
        values={QUESTION_AUDIENCES}
        labelOf={tQuestion}
      />
      <TextField
        control={control}
        name="title"
        label={useStrings(commonStrings)('title')}
        limit={QUESTION_LIMITS.title}
      />
      {isNew && <SimilarQuestions regionId={regionId} title={title} />}
      <ChoiceField control={control} name="topic" label={t('topic')} values={TOPICS} labelOf={tQuestion} />
      <ToggleField
        control={control}
        name="countryWide"
        label={t('countryWide', { country: region?.countryName ?? '' })}
        hint={t('countryWideHint')}
      />
      <TextField control={control} name="body" label={t('body')} limit={QUESTION_LIMITS.body} />
      <PhotoField control={control} name="photoUrl" label={t('photo')} />
    </FormScreen>
  );
}
