import { guideRoutes, type Topic } from '@hanin/contract/questions';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { HairlineRow } from '@/components/HairlineRow';
import { BottomBar, Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Tag } from '@/components/Tag';
import { openDirectChat } from '@/features/members/open-direct';
import { useMe } from '@/features/members/me';
import { MemberLine } from '@/features/members/MemberLine';
import { questionStrings } from '@/features/questions/strings';
import { TopicChips } from '@/features/questions/TopicChips';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  helpfulCount: ['도움이 된 답변 {count}개', '{count} helpful answers', '1 helpful answer'],
  empty: ['아직 질문을 받는 거주민이 없어요', 'No resident has offered yet'],
  emptyHint: ['질문을 올리면 누구나 답할 수 있어요.', 'Post your question, and anyone can answer it.'],
});

export function Guides(): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const tCommon = useStrings(commonStrings);
  const me = useMe();
  const [topic, setTopic] = useState<Topic>();
  const guides = usePagedApi(guideRoutes.list, { query: { regionId: me.currentRegionId, topic } });
  const footer = me.standing === 'resident' && (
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
            title={t('empty')}
            hint={t('emptyHint')}
            action={{ label: tQuestion('ask'), needsServer: true, onPress: () => push('AskQuestion') }}
          />
        }
        renderItem={(guide) => (
          <HairlineRow>
            <MemberLine
              member={guide}
              detail={t('helpfulCount', { count: guide.helpfulCount })}
              end={
                guide.id !== me.id && (
                  <Button small kind="outline" label={tCommon('message')} onPress={() => openDirectChat(guide.id)} />
                )
              }
            />
            <Row wrap gap="xs">
              {guide.topics.map((each) => (
                <Tag key={each} label={tQuestion(each)} />
              ))}
            </Row>
          </HairlineRow>
        )}
      />
    </Screen>
  );
}
