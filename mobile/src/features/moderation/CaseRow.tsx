import { isWaiting } from '@hanin/contract/case-rules';
import { DECISION_AIM, type Case, type CaseSummary } from '@hanin/contract/moderation';
import { MINUTE } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { safetyStrings, useSafetyNames } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  open: ['조치 뒤 새 신고', 'Reported again'],
  dismissed: ['기각됨', 'Dismissed'],
  appealed: ['이의 신청', 'Appeal'],
  upheld: ['조치 유지됨', 'Upheld'],
  reversed: ['되돌림', 'Reversed'],
  autoHidden: ['자동 숨김', 'Auto-hidden'],
  waited: ['{span}째 대기', 'Waiting {span}'],
  late: ['{span}째 대기 (목표 24시간)', 'Waiting {span} (aim: 24 hr)'],
  reportCount: ['신고 {count}건', '{count} reports', '1 report'],
});

type Shown = CaseSummary & Partial<Pick<Case, 'autoHidden' | 'reports'>>;

/** A case's state, its sanction, how many reports it has and how long it has waited. */
export function CaseStatus({ item }: { item: Shown }): ReactElement {
  const t = useStrings(strings);
  const tSafety = useStrings(safetyStrings);
  const dates = useDates();
  const { state, action } = item;
  const waited = Math.max(0, useNow() - Date.parse(item.queuedAt));
  const waits = isWaiting(item);
  const isLate = waits && waited > DECISION_AIM;
  const count = item.reports?.filter(({ isOpening }) => !isOpening).length;
  const when = waits
    ? t(isLate ? 'late' : 'waited', { span: dates.duration(Math.ceil(waited / MINUTE) || 1) })
    : dates.moment(item.queuedAt);
  return (
    <Row wrap>
      {state !== 'actioned' && (state !== 'open' || !!action) && (
        <Tag label={t(state)} tint={waits ? 'amber' : 'grey'} />
      )}
      {action && state !== 'reversed' && <Tag label={tSafety(action)} tint="red" />}
      {waits && item.autoHidden && <Tag label={t('autoHidden')} tint="amber" icon="eye-off-outline" />}
      <Text as="detail" tone={isLate ? 'danger' : 'muted'}>
        {count ? `${t('reportCount', { count })} · ${when}` : when}
      </Text>
    </Row>
  );
}

export function CaseRow({ item }: { item: Shown }): ReactElement {
  const { reasonName, targetName } = useSafetyNames();
  const latestDetail = item.reports?.flatMap(({ detail }) => detail ?? []).at(-1);
  return (
    <HairlineRow
      kicker={`${reasonName(item.reason)} · ${targetName(item.targetType)}`}
      title={[item.reports?.[0]?.authorNickname, item.title].filter(Boolean).join(': ')}
      onPress={() => push('CasePage', { id: item.id })}
    >
      {!!latestDetail && (
        <Text as="detail" numberOfLines={2}>
          {latestDetail}
        </Text>
      )}
      <CaseStatus item={item} />
    </HairlineRow>
  );
}
