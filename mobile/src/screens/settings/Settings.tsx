import type { ReactElement, ReactNode } from 'react';
import type { IconName } from '@/components/Icon';
import { Body, Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { ListRow } from '@/components/ListRow';
import { openMenu, toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { signOut, signOutEverywhere } from '@/features/auth/sign-in';
import { confirmSignOut } from '@/features/auth/unsent';
import { useMe } from '@/features/members/me';
import { memberStrings } from '@/features/members/strings';
import { questionStrings } from '@/features/questions/strings';
import { openPolicy, policyStrings } from '@/features/safety/policies';
import { safetyStrings } from '@/features/safety/strings';
import { DownloadRow } from '@/features/settings/DownloadRow';
import { settingsStrings } from '@/features/settings/strings';
import { useLanguageState } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import type { Target } from '@/navigation/types';
import { messageOf } from '@/services/api';

const strings = defineStrings({
  general: ['일반', 'General'],
  guideHint: ['사는 도시에 관한 질문에 답해요', 'Answer questions about where you live'],
  safety: ['안전', 'Safety'],
  messages: ['메시지 받기', 'Who may message me'],
  blocked: ['차단한 회원', 'Blocked members'],
  reports: ['내 신고', 'My reports'],
  advice: ['사기나 위협을 당했다면', 'If you were scammed or threatened'],
  account: ['계정', 'Account'],
  email: ['이메일', 'Email'],
  noEmail: ['새 주소를 등록해 주세요', 'Please add a new address'],
  here: ['이 기기에서 로그아웃', 'Sign out on this device'],
  everywhere: ['모든 기기에서 로그아웃', 'Sign out everywhere'],
  help: ['도움말과 정책', 'Help and policies'],
});

const POLICIES = ['support', 'guidelines', 'terms', 'privacy', 'child-safety'] as const;

function Group({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column>
      <Text as="kicker" tone="accent" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

function LinkRow({ to, ...row }: { to: Target; icon: IconName; label: string; detail?: string }): ReactElement {
  return <ListRow disc {...row} onPress={() => push(...to)} />;
}

async function leaveBy(way: () => Promise<void>): Promise<void> {
  if (await confirmSignOut()) await way().catch((error: unknown) => toast(messageOf(error)));
}

export function Settings(): ReactElement {
  const t = useStrings(strings);
  const tSettings = useStrings(settingsStrings);
  const tPolicy = useStrings(policyStrings);
  const { email, hasPassword, role } = useMe();
  const language = tSettings(useLanguageState((state) => state.choice));

  function offerSignOut(): void {
    openMenu(
      [
        { label: t('here'), icon: 'phone-portrait-outline', onPress: () => void leaveBy(signOut) },
        { label: t('everywhere'), icon: 'globe-outline', onPress: () => void leaveBy(signOutEverywhere) },
      ],
      tSettings('signOut'),
    );
  }

  return (
    <Screen header={<TitleBar title={tSettings('settings')} />}>
      <Body>
        <Group title={t('general')}>
          <LinkRow to={['LanguageSettings']} icon="language-outline" label={tSettings('language')} detail={language} />
          <LinkRow to={['NotificationSettings']} icon="notifications-outline" label={tSettings('notifications')} />
          <LinkRow
            to={['GuideSettings']}
            icon="help-circle-outline"
            label={useStrings(questionStrings)('beGuide')}
            detail={t('guideHint')}
          />
        </Group>
        <Group title={t('safety')}>
          <LinkRow to={['MessageSettings']} icon="chatbubble-outline" label={t('messages')} />
          <LinkRow to={['GenderSettings']} icon="person-outline" label={useStrings(memberStrings)('gender')} />
          <LinkRow to={['BlockedMembers']} icon="ban-outline" label={t('blocked')} />
          <LinkRow to={['MyReports']} icon="flag-outline" label={t('reports')} />
          <LinkRow to={['Decisions']} icon="shield-outline" label={useStrings(safetyStrings)('decisions')} />
          <LinkRow to={['SafetyAdvice']} icon="medkit-outline" label={t('advice')} />
        </Group>
        <Group title={t('account')}>
          {hasPassword && (
            <LinkRow to={['EmailSettings']} icon="mail-outline" label={t('email')} detail={email ?? t('noEmail')} />
          )}
          {hasPassword && <LinkRow to={['ChangePassword']} icon="key-outline" label={tSettings('changePassword')} />}
          <DownloadRow format="json" />
          <DownloadRow format="zip" />
          <ListRow disc icon="log-out-outline" label={tSettings('signOut')} end={null} onPress={offerSignOut} />
          <ListRow
            disc
            icon="trash-outline"
            tone="danger"
            label={tSettings('deleteAccount')}
            onPress={() => push('DeleteAccount')}
          />
        </Group>
        <Group title={t('help')}>
          {role === 'moderator' && (
            <ListRow label={tSettings('supportRequests')} onPress={() => push('SupportRequests')} />
          )}
          <ListRow label={tSettings('contactStaff')} onPress={() => push('ContactStaff')} />
          {POLICIES.map((name) => (
            <ListRow key={name} label={tPolicy(name)} onPress={() => openPolicy(name)} />
          ))}
        </Group>
      </Body>
    </Screen>
  );
}
