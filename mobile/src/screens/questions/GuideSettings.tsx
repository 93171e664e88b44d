import { GUIDE_NOTICES, guideRoutes, GuideTopics, TOPICS, type Topic } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { PendingScreen } from '@/components/state/PendingScreen';
import { Text } from '@/components/Text';
import { useMe } from '@/features/members/me';
import { questionStrings } from '@/features/questions/strings';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { keyOf, useApi } from '@/lib/queries';
import { goBack } from '@/navigation/navigate';
import { api } from '@/services/api';
import { queryClient, refreshResources } from '@/services/query-client';

const strings = defineStrings({
  about: [
    '주제를 고르면 {city}에서 질문을 받는 거주민으로 소개돼요. 그 주제의 새 질문은 하루 {max}번까지 알려 드려요.',
    'You are listed among the residents of {city} who take questions, and hear of new ones on your topics up to {max} times a day.',
  ],
  topics: ['답할 수 있는 주제', 'Topics you can help with'],
  optOut: ['모두 끄면 목록에서 빠지고 알림도 멈춰요.', 'Choose none to leave the list and stop the notices.'],
});

function TopicsForm({ topics }: { topics: Topic[] }): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const home = useRegion(useMe().homeRegionId);
  const form = useSchemaForm(GuideTopics, { topics });
  return (
    <FormScreen
      title={tQuestion('beGuide')}
      form={form}
      submitLabel={useStrings(commonStrings)('save')}
      submit={(body) => api(guideRoutes.save, { body })}
      onDone={(saved) => {
        queryClient.setQueryData(keyOf(guideRoutes.mine, {}), saved);
        void refreshResources(['guides']);
        goBack();
      }}
    >
      {home && <Text>{t('about', { city: home.name, max: GUIDE_NOTICES.max })}</Text>}
      <ChoiceField
        multiple
        control={form.control}
        name="topics"
        label={t('topics')}
        hint={t('optOut')}
        values={TOPICS}
        labelOf={tQuestion}
      />
    </FormScreen>
  );
}

export function GuideSettings(): ReactElement {
  const query = useApi(guideRoutes.mine, {}, { gcTime: 0, meta: { persist: false } });
  const title = useStrings(questionStrings)('beGuide');
  return query.data ? <TopicsForm topics={query.data.topics} /> : <PendingScreen modal title={title} query={query} />;
}
