import { moderationRoutes } from '@hanin/contract/moderation';
import type { ReactElement } from 'react';
import { Body, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TitleBar } from '@/components/layout/TitleBar';
import { ListRow } from '@/components/ListRow';
import { Callout } from '@/components/Callout';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { useNameOf } from '@/features/members/strings';
import { CaseActions } from '@/features/moderation/CaseActions';
import { CaseHeading } from '@/features/moderation/CaseHeading';
import { Evidence } from '@/features/moderation/Evidence';
import { moderationStrings } from '@/features/moderation/strings';
import { useSafetyNames } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  author: ['작성자', 'Author'],
  background: ['{count}명이 차단함 · 지난 신고 {past}건', 'Blocked by {count} · earlier cases: {past}'],
  log: ['처리 기록', 'Log'],
  own: ['내가 신고한 건이라 다른 운영진이 처리해야 해요.', 'You reported this, so another moderator must decide it.'],
});

export function CasePage(): ReactElement {
  const t = useStrings(strings);
  const tModeration = useStrings(moderationStrings);
  const { reasonName, targetName } = useSafetyNames();
  const nameOf = useNameOf();
  const dates = useDates();
  const { id } = useParams<'CasePage'>();
  const query = useApi(moderationRoutes.file, { params: { id } }, { meta: { persist: false } });
  return (
    <Screen header={<TitleBar title={tModeration('title')} />} footer={query.data && <CaseActions item={query.data} />}>
      <Loaded query={query}>
        {(item) => (
          <Body>
            <CaseHeading item={item} />
            {item.isOwn && <Callout text={t('own')} />}
            {!!item.appeal && <Callout tint="amber" icon="chatbox-ellipses-outline" text={item.appeal} />}
            {item.reports.map((report) => (
              <Evidence key={report.id} report={report} />
            ))}
            <Section title={t('author')}>
              <ListRow
                icon="person-outline"
                label={item.author.nickname ?? item.reports[0]?.authorNickname ?? nameOf(null)}
                detail={t('background', { count: item.author.blockedBy, past: item.pastCases.length })}
                onPress={() => push('MemberProfile', { id: item.author.id })}
              />
              {item.pastCases.map((past) => (
                <ListRow
                  key={past.id}
                  label={`${reasonName(past.reason)} · ${targetName(past.targetType)}`}
                  detail={[
                    tModeration(past.state),
                    past.action && tModeration(past.action),
                    dates.moment(past.queuedAt),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                  onPress={() => push('CasePage', { id: past.id })}
                />
              ))}
            </Section>
            {item.log.length > 0 && (
              <Section title={t('log')}>
                {item.log.map((entry) => (
                  <Text key={entry.id} as="detail">
                    {[
                      dates.moment(entry.createdAt),
                      nameOf({ nickname: entry.moderator }),
                      tModeration(entry.action),
                      reasonName(entry.reason),
                      entry.note,
                    ]
                      .filter(Boolean)
                      .join(' · ')}
                  </Text>
                ))}
              </Section>
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
