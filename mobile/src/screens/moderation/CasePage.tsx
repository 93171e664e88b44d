import { isWaiting } from '@hanin/contract/case-rules';
import { moderationRoutes, type CaseFile } from '@hanin/contract/moderation';
import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { IconButton } from '@/components/IconButton';
import { Body, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Loaded, shownData } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { AccountRow } from '@/features/moderation/AccountRow';
import { CaseActions } from '@/features/moderation/CaseActions';
import { CaseLog } from '@/features/moderation/CaseLog';
import { CaseRow, CaseStatus } from '@/features/moderation/CaseRow';
import { Evidence } from '@/features/moderation/Evidence';
import { NOT_SAVED } from '@/features/moderation/queries';
import { moderationStrings } from '@/features/moderation/strings';
import { Excerpt } from '@/features/safety/Excerpt';
import { useSafetyNames } from '@/features/safety/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { openLink, push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  appeal: ['회원의 이의 신청', "The member's appeal"],
  others: ['이 회원의 다른 신고', "This member's other cases"],
  purged: ['보관 기간이 지나 내용이 삭제됐어요.', 'The evidence has been purged.'],
  openItem: ['원래 화면에서 보기', 'See it in place'],
});

/** A chat is closed to moderators, and so is the page of a hidden item. */
function linkThatOpens(item: CaseFile): string | null {
  const isShown = item.current && !item.action && !(item.autoHidden && isWaiting(item));
  const hasAuthor = item.author.accountState === 'active' || item.author.accountState === 'suspended';
  return isShown && hasAuthor && item.targetType !== 'message' ? item.link : null;
}

function CaseBody({ item }: { item: CaseFile }): ReactElement {
  const t = useStrings(strings);
  const tModeration = useStrings(moderationStrings);
  const { reasonName, targetName } = useSafetyNames();
  const { author, pastCases, reports } = item;
  return (
    <Body>
      <Column gap="xs">
        <Text as="title" role="heading" aria-level={2}>
          {reasonName(item.reason)} · {targetName(item.targetType)}
        </Text>
        <CaseStatus item={item} />
        <AccountRow
          unlined
          account={{ ...author, nickname: author.nickname ?? reports[0]?.authorNickname ?? null }}
          facts={tModeration('blockedBy', { count: author.blockedBy })}
          onPress={() => push('MemberFile', { userId: author.id })}
        />
      </Column>
      {!!item.appeal && <Excerpt caption={t('appeal')} text={item.appeal} />}
      {reports.some(({ snapshot }) => snapshot === null) && <Callout text={t('purged')} />}
      <Evidence item={item} />
      {item.log.length > 0 && <CaseLog log={item.log} />}
      {pastCases.length > 0 && (
        <Section flush title={t('others')}>
          {pastCases.map((other) => (
            <CaseRow key={other.id} item={other} />
          ))}
        </Section>
      )}
    </Body>
  );
}

export function CasePage(): ReactElement {
  const t = useStrings(strings);
  const { id } = useParams<'CasePage'>();
  const query = useApi(moderationRoutes.file, { params: { id } }, { ...NOT_SAVED, gcTime: 0 });
  const item = shownData(query);
  const link = item && linkThatOpens(item);
  const actions = !!link && <IconButton icon="open-outline" label={t('openItem')} onPress={() => openLink(link)} />;
  return (
    <Screen
      header={<TitleBar title={useStrings(moderationStrings)('title')} actions={actions} />}
      footer={item && <CaseActions item={item} />}
    >
      <Loaded query={query} skeleton="page">
        {(loaded) => <CaseBody item={loaded} />}
      </Loaded>
    </Screen>
  );
}
