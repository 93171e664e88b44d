import { NewQuestion, questionRoutes, TOPICS } from '@hanin/contract/questions';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { useMe } from '@/features/members/me';
import { QuestionForm } from '@/features/questions/QuestionForm';
import { questionStrings } from '@/features/questions/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';
import { useSchemaForm } from '@/lib/forms';
import { replace } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({ submit: ['질문 올리기', 'Post question'] });

export function AskQuestion(): ReactElement {
  const regionId = useMe().currentRegionId;
  const { audience, topic } = useParams<'AskQuestion'>();
  const [id] = useState(() => uuid());
  const form = useSchemaForm(
    NewQuestion,
    {
      id,
      regionId,
      audience: audience === 'travellers' ? audience : 'residents',
      topic: TOPICS.find((each) => each === topic) ?? 'other',
      countryWide: false,
      title: '',
      body: '',
      photoUrl: null,
    },
    `question/${regionId}`,
  );
  return (
    <QuestionForm
      isNew
      title={useStrings(questionStrings)('ask')}
      submitLabel={useStrings(strings)('submit')}
      form={form}
      submit={(body) => createEditable(questionRoutes, body)}
      onDone={(question) => replace('QuestionPage', { id: question.id })}
    />
  );
}
