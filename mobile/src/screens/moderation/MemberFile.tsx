import { hasAbility } from '@hanin/contract/content';
import { moderationRoutes } from '@hanin/contract/moderation';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { HairlineRow } from '@/components/HairlineRow';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Loaded, shownData } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { AccountRow } from '@/features/moderation/AccountRow';
import { CaseRow } from '@/features/moderation/CaseRow';
import { NOT_SAVED } from '@/features/moderation/queries';
import { moderationStrings } from '@/features/moderation/strings';
import { openCase } from '@/features/safety/report';
import { useSafetyNames } from '@/features/safety/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { openLink } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  title: ['회원 기록', "Member's record"],
  sanctions: ['받은 조치 {count}건', '{count} sanctions', '1 sanction'],
  suspended: ['{when}까지 정지 중이에요.', 'Suspended until {when}.'],
  formerly: ['최근에 쓰던 닉네임: {names}', 'Recent nicknames: {names}'],
  cases: ['신고와 조치', 'Cases and sanctions'],
  noCases: ['신고된 적이 없어요.', 'This member has never been reported.'],
  content: ['최근 공개한 글', 'Recent public content'],
  noContent: ['지금 공개된 글이 없어요.', 'Nothing of theirs is public now.'],
  review: ['검토', 'Review'],
  reviewMember: ['이 회원 검토하기', 'Review this member'],
});

export function MemberFile(): ReactElement {
  const t = useStrings(strings);
  const tModeration = useStrings(moderationStrings);
  const { targetName } = useSafetyNames();
  const dates = useDates();
  const { userId } = useParams<'MemberFile'>();
  const query = useApi(moderationRoutes.member, { params: { id: userId } }, NOT_SAVED);
  const footer = !!shownData(query)?.nickname && (
    <BottomBar>
      <Button
        needsServer
        label={t('reviewMember')}
        onPress={() => openCase({ targetType: 'user', targetId: userId })}
      />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar title={t('title')} />} footer={footer}>
      <Loaded query={query} skeleton="page">
        {(file) => (
          <Body>
            <Column gap="sm">
              <AccountRow
                account={file}
                facts={`${tModeration('blockedBy', { count: file.blockedBy })} · ${t('sanctions', { count: file.sanctionCount })}`}
              />
              {file.formerNicknames.length > 0 && (
                <Text as="detail" tone="muted">
                  {t('formerly', { names: file.formerNicknames.join(', ') })}
                </Text>
              )}
              {file.accountState === 'suspended' && !!file.suspendedUntil && (
                <Callout
                  tint="red"
                  icon="time-outline"
                  text={t('suspended', { when: dates.moment(file.suspendedUntil) })}
                />
              )}
            </Column>
            <Section flush title={t('cases')} count={file.caseCount}>
              {file.cases.length === 0 && <Text tone="muted">{t('noCases')}</Text>}
              {file.cases.map((item) => (
                <CaseRow key={item.id} item={item} />
              ))}
            </Section>
            <Section flush title={t('content')}>
              {file.content.length === 0 && <Text tone="muted">{t('noContent')}</Text>}
              {file.content.map(({ type, id, title, link, at }) => (
                <HairlineRow
                  key={id}
                  kicker={targetName(type)}
                  title={title}
                  detail={dates.moment(at)}
                  onPress={() => openLink(link)}
                  end={
                    hasAbility(type, 'report') && (
                      <Button
                        small
                        needsServer
                        kind="outline"
                        label={t('review')}
                        spokenLabel={`${title} ${t('review')}`}
                        onPress={() => openCase({ targetType: type, targetId: id })}
                      />
                    )
                  }
                />
              ))}
            </Section>
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
