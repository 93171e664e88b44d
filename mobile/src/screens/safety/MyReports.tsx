import { hasVictim } from '@hanin/contract/case-rules';
import { safetyRoutes, type Report } from '@hanin/contract/safety';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { HairlineRow } from '@/components/HairlineRow';
import { Screen } from '@/components/layout/Screen';
import { Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { openReport } from '@/features/safety/report';
import { safetyStrings, useSafetyNames } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  title: ['내 신고', 'My reports'],
  open: ['검토 중', 'Under review'],
  dismissed: ['위반 아님', 'No breach found'],
  actioned: ['조치 완료', 'Action taken'],
  gone: ['지금은 없는 회원의 {item}', '{item} · a member who is no longer here'],
  wrote: ['내가 쓴 내용: {detail}', 'You wrote: {detail}'],
  add: ['내용 추가', 'Add to it'],
  empty: ['보낸 신고가 없어요', 'You have sent no reports'],
  emptyHint: [
    '불편한 일이 있으면 어느 화면에서든 메뉴에서 신고해 주세요.',
    "If something is wrong, choose Report in that screen's menu.",
  ],
});

const TINTS = { open: 'amber', dismissed: 'grey', actioned: 'green' } as const;

function ReportRow({ report }: { report: Report }): ReactElement {
  const t = useStrings(strings);
  const tSafety = useStrings(safetyStrings);
  const dates = useDates();
  const { reasonName, targetName } = useSafetyNames();
  const { targetType, targetId, nickname, reason, detail, state, action, savedRoomId } = report;
  const item = targetName(targetType);
  return (
    <HairlineRow
      kicker={`${item} · ${reasonName(reason)}`}
      title={nickname ? tSafety('whose', { name: nickname, item }) : t('gone', { item })}
    >
      {!!report.title && <Text>{report.title}</Text>}
      {!!detail && (
        <Text as="detail" tone="muted" numberOfLines={3}>
          {t('wrote', { detail })}
        </Text>
      )}
      <Row wrap>
        <Tag label={action ? `${t(state)} · ${tSafety(action)}` : t(state)} tint={TINTS[state]} />
        <Text as="detail" tone="muted">
          {dates.moment(report.createdAt)}
        </Text>
      </Row>
      <Row wrap>
        {/* After a block, this is the only way left to the report form. */}
        {state === 'open' && (
          <Button small kind="outline" label={t('add')} onPress={() => openReport({ targetType, targetId })} />
        )}
        {!!savedRoomId && (
          <Button
            small
            kind="outline"
            label={tSafety('saveConversation')}
            onPress={() => push('SavedConversation', { id: savedRoomId })}
          />
        )}
        {hasVictim(reason) && (
          <Button
            small
            kind="outline"
            label={tSafety('nextSteps')}
            onPress={() => push('SafetyAdvice', { about: reason })}
          />
        )}
      </Row>
    </HairlineRow>
  );
}

export function MyReports(): ReactElement {
  const t = useStrings(strings);
  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <PagedList
        flush
        skeleton="textRows"
        // It quotes what others wrote, which a ban must be able to take back.
        query={usePagedApi(safetyRoutes.myReports, { query: {} }, { meta: { persist: false } })}
        empty={<Blank icon="flag-outline" title={t('empty')} hint={t('emptyHint')} />}
        renderItem={(report) => <ReportRow report={report} />}
      />
    </Screen>
  );
}
