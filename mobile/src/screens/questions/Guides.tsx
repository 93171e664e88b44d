import { guideRoutes, TOPICS } from '@hanin/contract/questions';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { BottomBar, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { useMe } from '@/features/members/me';
import { GuideRow } from '@/features/questions/GuideRow';
import { questionStrings } from '@/features/questions/strings';
import { TopicChips } from '@/features/questions/TopicChips';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  empty: ['아직 질문을 받는 거주민이 없어요', 'No resident has offered yet'],
  noMatch: ['이 주제를 고른 거주민이 없어요', 'No resident has chosen this topic'],
  noMatchHint: ['다른 주제를 살펴보거나 질문을 올려 보세요.', 'Try another topic, or post your question.'],
  emptyHint: ['질문을 올리면 누구나 답할 수 있어요.', 'Post your question, and anyone can answer it.'],
});

export function Guides(): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const me = useMe();
  const params = useParams<'Guides'>();
  const [topic, setTopic] = useState(TOPICS.find((each) => each === params.topic));
  const guides = usePagedApi(guideRoutes.list, { query: { regionId: me.currentRegionId, topic } });
  const footer = me.currentRegionId === me.homeRegionId && (
    <BottomBar>
      <Button kind="outline" label={tQuestion('beGuide')} onPress={() => push('GuideSettings')} />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar title={tQuestion('guides')} />} footer={footer}>
      <TopicChips first value={topic} onChange={setTopic} />
      <PagedList
        flush
        skeleton="avatarRows"
        query={guides}
        empty={
          <Blank
            icon="people-outline"
            title={t(topic ? 'noMatch' : 'empty')}
            hint={t(topic ? 'noMatchHint' : 'emptyHint')}
            action={{ label: tQuestion('ask'), needsServer: true, onPress: () => push('AskQuestion', { topic }) }}
          />
        }
        renderItem={(guide) => <GuideRow guide={guide} />}
      />
    </Screen>
  );
}
