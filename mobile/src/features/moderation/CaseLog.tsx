import type { CaseFile } from '@hanin/contract/moderation';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/Text';
import { useNameOf } from '@/features/members/strings';
import { useSafetyNames } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { moderationStrings } from './strings';

const strings = defineStrings({
  title: ['처리 기록', 'Log'],
  operator: ['서버 관리자', 'The operator'],
  wasReporter: ['직접 신고한 건을 처리', 'decided a case that they reported'],
  message: ['회원에게: {text}', 'To the member: {text}'],
  note: ['메모: {text}', 'Note: {text}'],
});

export function CaseLog({ log }: { log: CaseFile['log'] }): ReactElement {
  const t = useStrings(strings);
  const tModeration = useStrings(moderationStrings);
  const { reasonName } = useSafetyNames();
  const nameOf = useNameOf();
  const dates = useDates();
  return (
    <Section flush title={t('title')}>
      {log.map((entry) => {
        const who = entry.byOperator ? t('operator') : nameOf({ nickname: entry.moderator });
        return (
          <HairlineRow
            key={entry.id}
            title={`${tModeration(entry.action)} · ${reasonName(entry.reason)}`}
            detail={[dates.moment(entry.createdAt), who, entry.wasReporter && t('wasReporter')]
              .filter(Boolean)
              .join(' · ')}
          >
            {!!entry.message && <Text as="detail">{t('message', { text: entry.message })}</Text>}
            {!!entry.note && <Text as="detail">{t('note', { text: entry.note })}</Text>}
          </HairlineRow>
        );
      })}
    </Section>
  );
}
