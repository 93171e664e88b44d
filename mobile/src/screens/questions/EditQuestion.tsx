import { NewQuestion, questionRoutes, type QuestionDetail } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/state/PendingScreen';
import { QuestionForm } from '@/features/questions/QuestionForm';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { fetchFresh, useApi } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({ title: ['질문 수정', 'Edit question'] });

function EditForm({ question }: { question: QuestionDetail }): ReactElement {
  const { id } = question;
  const form = useEditForm({
    schema: NewQuestion,
    item: question,
    valuesOf: ({ regionId, countryWide, audience, topic, title, body, photoUrl }) => ({
      regionId,
      countryWide,
      audience,
      topic,
      title,
      body,
      photoUrl,
    }),
    draftKey: `question/${id}`,
    read: () => fetchFresh(questionRoutes.detail, { params: { id } }),
    write: (body) => api(questionRoutes.update, { params: { id }, body }),
  });
  return (
    <QuestionForm
      title={useStrings(strings)('title')}
      submitLabel={useStrings(commonStrings)('save')}
      form={form}
      submit={form.save}
      onDone={goBack}
    />
  );
}

export function EditQuestion(): ReactElement {
  const { id } = useParams<'EditQuestion'>();
  const query = useApi(questionRoutes.detail, { params: { id } });
  const title = useStrings(strings)('title');
  return query.data ? <EditForm question={query.data} /> : <PendingScreen modal title={title} query={query} />;
}
