import { SAFETY_LIMITS, safetyRoutes, type Sanction } from '@hanin/contract/safety';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { TextSheet } from '@/components/form/TextSheet';
import { HairlineRow } from '@/components/HairlineRow';
import { Column, Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useMe } from '@/features/members/me';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, usePagedApi } from '@/lib/queries';
import { openLink } from '@/navigation/navigate';
import { Effects } from './Effects';
import { Excerpt } from './Excerpt';
import { openPolicy, policyStrings } from './policies';
import { safetyStrings, useSafetyNames } from './strings';

const strings = defineStrings({
  rule: ['{item} · 위반한 가이드라인: {reason}', '{item} · Guideline: {reason}'],
  standing: ['적용됨', 'In force'],
  appealed: ['이의 신청 검토 중', 'Appeal under review'],
  upheld: ['이의 신청 기각', 'Appeal declined'],
  reversed: ['조치 취소됨', 'Reversed'],
  message: ['운영팀이 남긴 말', 'From the moderator'],
  open: ['{item} 보기', 'Open: {item}'],
  inherited: [
    '같은 이메일이나 소셜 계정으로 쓰던 이전 계정이 받은 조치예요.',
    'This was decided about an earlier account with the same email or social identity.',
  ],
  appeal: ['이의 신청', 'Appeal'],
  why: ['조치가 잘못됐다고 생각하는 이유', 'Why the decision is wrong'],
  once: ['한 번만 보낼 수 있어요.', 'You can send this only once.'],
  send: ['이의 신청 보내기', 'Send appeal'],
  empty: ['받은 조치가 없어요', 'No decisions about you'],
  emptyHint: [
    '검토 중인 내용은 결과가 나오면 알려 드려요.',
    'If something is under review, we will tell you the result.',
  ],
});

function SanctionTile({ sanction }: { sanction: Sanction }): ReactElement {
  const t = useStrings(strings);
  const tSafety = useStrings(safetyStrings);
  const { reasonName, targetName } = useSafetyNames();
  const dates = useDates();
  const [isAppealing, setAppealing] = useState(false);
  const appeal = useAction(safetyRoutes.appeal);
  const { id, state, suspendedUntil, title, link, message } = sanction;
  const item = targetName(sanction.targetType);
  const mayBrowse = useMe().accountState !== 'banned';
  return (
    <HairlineRow>
      <Column gap="sm">
        <Row wrap>
          <Text as="title">{tSafety(sanction.action)}</Text>
          <Tag label={t(state)} tint={state === 'reversed' ? 'green' : state === 'appealed' ? 'amber' : 'red'} />
        </Row>
        <Column>
          {!!title && <Text as="label">{title}</Text>}
          <Text>{t('rule', { item, reason: reasonName(sanction.reason) })}</Text>
          <Text as="detail" tone="muted">
            {dates.moment(sanction.decidedAt)}
            {suspendedUntil && state !== 'reversed' && ` · ${tSafety('until', { when: dates.moment(suspendedUntil) })}`}
          </Text>
        </Column>
        {!!message && <Excerpt caption={t('message')} text={message} />}
        {state !== 'reversed' && <Effects terms={sanction} more={[sanction.isInherited && t('inherited')]} />}
        <Row wrap>
          {!!link && mayBrowse && (
            <Button small kind="outline" label={t('open', { item })} onPress={() => openLink(link)} />
          )}
          {state === 'standing' && (
            <Button small kind="outline" needsServer label={t('appeal')} onPress={() => setAppealing(true)} />
          )}
        </Row>
      </Column>
      {isAppealing && (
        <TextSheet
          title={t('appeal')}
          label={t('why')}
          hint={t('once')}
          limit={SAFETY_LIMITS.appeal}
          draftKey={`appeal/${id}`}
          submitLabel={t('send')}
          submit={(text) => appeal.mutateAsync({ params: { id }, body: { text } })}
          onClose={() => setAppealing(false)}
        />
      )}
    </HairlineRow>
  );
}

export function SanctionList(): ReactElement {
  const t = useStrings(strings);
  return (
    <PagedList
      flush
      query={usePagedApi(safetyRoutes.mySanctions, { query: {} })}
      header={
        <ListRow
          disc
          icon="document-text-outline"
          label={useStrings(policyStrings)('guidelines')}
          onPress={() => openPolicy('guidelines')}
        />
      }
      renderItem={(sanction) => <SanctionTile sanction={sanction} />}
      empty={<Blank icon="shield-checkmark-outline" title={t('empty')} hint={t('emptyHint')} />}
    />
  );
}
