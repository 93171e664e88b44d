import { DECISION_AIM, type Case } from '@hanin/contract/moderation';
import { MINUTE } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useSafetyNames } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { moderationStrings } from './strings';

export function CaseHeading({ item }: { item: Case }): ReactElement {
  const t = useStrings(moderationStrings);
  const { reasonName, targetName } = useSafetyNames();
  const dates = useDates();
  const waited = Math.max(0, useNow() - Date.parse(item.queuedAt));
  const isWaiting = item.state === 'open' || item.state === 'appealed';
  return (
    <Column gap="xs">
      <Row wrap>
        <Text as="label">
          {reasonName(item.reason)} · {targetName(item.targetType)}
        </Text>
        {item.state !== 'open' && <Tag label={t(item.state)} tint={isWaiting ? 'amber' : 'grey'} />}
        {item.action && <Tag label={t(item.action)} tint="red" />}
        {item.state === 'open' && item.autoHidden && (
          <Tag label={t('autoHidden')} tint="amber" icon="eye-off-outline" />
        )}
      </Row>
      <Text as="detail" tone={isWaiting && waited > DECISION_AIM ? 'danger' : 'muted'}>
        {t('reportCount', { count: item.reports.length })}
        {isWaiting && ` · ${t('waited', { span: dates.duration(Math.ceil(waited / MINUTE) || 1) })}`}
      </Text>
    </Column>
  );
}
