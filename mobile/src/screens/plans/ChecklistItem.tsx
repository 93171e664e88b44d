import { listingRoutes, type Board } from '@hanin/contract/listings';
import { memberRoutes } from '@hanin/contract/members';
import { ChecklistTopic, destinationRoutes, type Destination } from '@hanin/contract/plans';
import { guideRoutes, questionRoutes } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Toggle } from '@/components/form/Toggle';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { Loaded } from '@/components/state/Loaded';
import { Preview } from '@/features/home/Preview';
import { homeStrings } from '@/features/home/strings';
import { ListingTile } from '@/features/listings/ListingTile';
import { useMe } from '@/features/members/me';
import { GuideRow } from '@/features/questions/GuideRow';
import { HelpfulAnswerRow } from '@/features/questions/HelpfulAnswerRow';
import { questionStrings } from '@/features/questions/strings';
import { useRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { changeCached, useAction, useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { useIsOnline } from '@/services/connectivity';

const strings = defineStrings({
  done: ['준비를 마쳤어요', 'I have this sorted'],
  doneHint: ['나만 보는 표시예요.', 'Only you see this.'],
  none: ['아직 도움이 된 답변이 없어요', 'No helpful answers yet'],
  noneHint: ['먼저 정착한 분들께 직접 물어보세요.', 'Ask those who already live there.'],
  notAdvice: [
    '회원들의 경험담이고 법률·세무·의료 조언이 아니에요. 결정하기 전에 공식 기관에서 꼭 확인해 주세요.',
    "These are members' experiences, not legal, tax or medical advice. Check with the authorities before you decide.",
  ],
});

const BOARD_FOR: Partial<Record<ChecklistTopic, Board>> = { housing: 'realEstate', work: 'jobs' };

function DoneToggle({ destination, topic }: { destination: Destination; topic: ChecklistTopic }): ReactElement {
  const t = useStrings(strings);
  const { regionId } = destination;
  const ticked = (each: Destination, isDone?: boolean): Destination =>
    each.regionId === regionId
      ? { ...each, doneTopics: each.doneTopics.filter((done) => done !== topic).concat(isDone ? topic : []) }
      : each;
  const save = useAction(destinationRoutes.save, {
    refresh: ['me'],
    optimistic: ({ body }) => [
      changeCached(memberRoutes.me, {}, (me) => ({
        ...me,
        destinations: me.destinations.map((each) => ticked(each, body?.checklist?.[topic])),
      })),
    ],
  });
  return (
    <Toggle
      label={t('done')}
      hint={t('doneHint')}
      value={destination.doneTopics.includes(topic)}
      disabled={!useIsOnline()}
      onChange={(isDone) => save.mutate({ params: { regionId }, body: { checklist: { [topic]: isDone } } })}
    />
  );
}

/** What the current region's members know and offer on one topic of a planner's checklist. */
export function ChecklistItem(): ReactElement {
  const t = useStrings(strings);
  const tHome = useStrings(homeStrings);
  const tQuestion = useStrings(questionStrings);
  const topic = ChecklistTopic.safeParse(useParams<'ChecklistItem'>().topic).data ?? 'visa';
  const { currentRegionId: regionId, destinations } = useMe();
  const destination = destinations.find((each) => each.regionId === regionId);
  const board = BOARD_FOR[topic];
  const questions = useApi(questionRoutes.list, { query: { regionId, topic, helpful: true, limit: 5 } });
  const guides = useApi(guideRoutes.list, { query: { regionId, topic, limit: 3 } });
  const listings = useApi(
    listingRoutes.list,
    { query: { regionId, board, state: 'active', limit: 3 } },
    { enabled: !!board },
  );
  const footer = (
    <BottomBar>
      <Button needsServer label={tQuestion('ask')} onPress={() => push('AskQuestion', { topic })} />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar title={`${tQuestion(topic)} · ${useRegion(regionId)?.name ?? ''}`} />} footer={footer}>
      <Loaded query={questions} skeleton="textRows">
        {({ items }) => (
          <Body>
            {destination && <DoneToggle destination={destination} topic={topic} />}
            {items.length === 0 && <Blank icon="help-circle-outline" title={t('none')} hint={t('noneHint')} />}
            <Preview title={tQuestion('helpful')} more={['QuestionList', { helpful: 'true', topic }]}>
              {items.map((question) => (
                <HelpfulAnswerRow key={question.id} question={question} />
              ))}
            </Preview>
            <Preview title={tHome('guides')} more={['Guides', { topic }]}>
              {(guides.data?.items ?? []).map((guide) => (
                <GuideRow key={guide.id} guide={guide} />
              ))}
            </Preview>
            <Preview
              title={tHome(board === 'jobs' ? 'jobs' : 'housing')}
              more={['Community', { pane: 'boards', board }]}
            >
              {(listings.data?.items ?? []).map((listing) => (
                <ListingTile key={listing.id} listing={listing} />
              ))}
            </Preview>
            <Callout text={t('notAdvice')} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
