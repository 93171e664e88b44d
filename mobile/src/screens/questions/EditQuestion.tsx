import { QuestionChanges, questionRoutes } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { PendingScreen } from '@/components/state/PendingScreen';
import { QuestionForm } from '@/features/questions/QuestionForm';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({ title: ['질문 수정', 'Edit question'] });

export function EditQuestion(): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const { id } = useParams<'EditQuestion'>();
  const query = useApi(questionRoutes.detail, { params: { id } });
  if (!query.data) return <PendingScreen modal title={t('title')} query={query} />;
  const { regionId, audience, topic, title, body, photoUrl } = query.data;
  return (
    <QuestionForm
      title={t('title')}
      submitLabel={tCommon('save')}
      defaults={{ regionId, audience, topic, title, body, photoUrl }}
      draftKey={`question/${id}`}
      submit={(values) => api(questionRoutes.update, { params: { id }, body: QuestionChanges.parse(values) })}
      onDone={goBack}
    />
  );
}
