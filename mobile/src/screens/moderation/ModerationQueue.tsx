import { moderationRoutes, QUEUES } from '@hanin/contract/moderation';
import { REPORT_REASONS, type ReportReason } from '@hanin/contract/safety';
import { TARGET_TYPES, type TargetType } from '@hanin/contract/content';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ChipStrip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Segments } from '@/components/Segments';
import { SelectChip } from '@/components/SelectChip';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { CaseRow } from '@/features/moderation/CaseRow';
import { NOT_SAVED } from '@/features/moderation/queries';
import { moderationStrings } from '@/features/moderation/strings';
import { useSafetyNames } from '@/features/safety/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  waiting: ['대기 중', 'Waiting'],
  appeals: ['이의 신청', 'Appeals'],
  closed: ['처리됨', 'Closed'],
  reason: ['신고 사유', 'Reason'],
  anyReason: ['모든 사유', 'Any reason'],
  kind: ['신고 대상', 'What was reported'],
  anyKind: ['모든 대상', 'Any item'],
  empty: ['해당하는 신고가 없어요', 'No cases here'],
  emptyHint: ['새 신고가 오면 바로 나타나요.', 'New reports appear as they arrive.'],
});

export function ModerationQueue(): ReactElement {
  const t = useStrings(strings);
  const tModeration = useStrings(moderationStrings);
  const { reasonName, targetName } = useSafetyNames();
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>('waiting');
  const [reason, setReason] = useState<ReportReason>();
  const [targetType, setTargetType] = useState<TargetType>();
  const cases = usePagedApi(moderationRoutes.queue, { query: { queue, reason, targetType } }, NOT_SAVED);

  const actions = (
    <>
      <IconButton icon="search-outline" label={tModeration('findMember')} onPress={() => push('FindMember')} />
      <Button kind="quiet" label={tModeration('words')} onPress={() => push('WordFilter')} />
    </>
  );
  return (
    <Screen header={<TitleBar title={tModeration('title')} actions={actions} />}>
      <Segments values={QUEUES} value={queue} onChange={setQueue} labelOf={t} />
      <ChipStrip first>
        <SelectChip
          title={t('reason')}
          noneLabel={t('anyReason')}
          values={REPORT_REASONS}
          value={reason}
          labelOf={reasonName}
          onChange={setReason}
        />
        <SelectChip
          title={t('kind')}
          noneLabel={t('anyKind')}
          values={TARGET_TYPES}
          value={targetType}
          labelOf={targetName}
          onChange={setTargetType}
        />
      </ChipStrip>
      <PagedList
        flush
        skeleton="textRows"
        query={cases}
        empty={<Blank icon="shield-checkmark-outline" title={t('empty')} hint={t('emptyHint')} />}
        renderItem={(item) => <CaseRow item={item} />}
      />
    </Screen>
  );
}
