import { notificationRoutes, OPTIONAL_KINDS, type OptionalKind } from '@hanin/contract/notifications';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Toggle } from '@/components/form/Toggle';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Callout } from '@/components/Callout';
import { Loaded } from '@/components/state/Loaded';
import { FollowedCategories } from '@/features/meetups/FollowCategory';
import { PermissionCard } from '@/features/notifications/PermissionCard';
import { kindStrings } from '@/features/notifications/strings';
import { settingsStrings } from '@/features/settings/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { changeCached, useAction, useApi } from '@/lib/queries';
import { useIsOnline } from '@/services/connectivity';

const strings = defineStrings({
  meetup: ['신청, 승인, 변경, 취소, 평가', 'Requests, approvals, changes, cancellations and ratings'],
  reminder: ['하루 전과 2시간 전', 'A day and two hours before'],
  message: ['알림을 끈 채팅방은 제외해요', 'Except in rooms that you muted'],
  question: ['내 질문에 달린 답변과 우리 동네 질문', 'Answers to yours, and questions about where you live'],
  urgent: ['지금 있는 도시와 보고 있는 도시의 급한 소식', 'Where you are, and in the city that you are looking at'],
  companion: ['내 여행과 날짜가 겹치는 동행 글, 하루 3번까지', 'Posts that overlap your trips, up to three a day'],
  firstMeetup: [
    '모임이 없던 우리 도시에 모임이 열리면, 하루 한 번까지',
    'When your city has none coming and gets one, once a day at most',
  ],
  safety: [
    '신고 결과처럼 계정과 안전에 관한 알림은 항상 보내 드려요.',
    'Notices about your account and safety are always sent.',
  ],
  ios: [
    '앱을 닫아 두면 알림이 몇 시간씩 늦거나 다음 날 올 수 있어요. 앱이 완전히 종료됐거나 저전력 모드일 때는 오지 않으니, 기다리는 소식이 있으면 앱을 열어 보세요. 모임 미리 알림은 제시간에 울려요.',
    'While the app is closed, alerts can be hours late or come the next day. None come once the app has been quit, or in Low Power Mode, so open it when you expect news. Meetup reminders come on time.',
  ],
  android: [
    '앱을 닫아 두면 빨라야 15분마다 새 소식을 확인해요. 절전 중에는 알림이 몇 시간씩 늦고 모임 미리 알림도 늦을 수 있으니, 기다리는 소식이 있으면 앱을 열어 보세요.',
    'While the app is closed, it checks for news every 15 minutes at best. When the phone saves power, alerts can be hours late and reminders can be late too, so open the app when you expect news.',
  ],
  web: [
    '알림은 이 페이지가 열려 있을 때만 울려요. 놓친 소식은 알림함에 남아요.',
    'Alerts come only while this page is open. What you miss waits in the inbox.',
  ],
});

function KindToggle({ kind, isOn }: { kind: OptionalKind; isOn: boolean }): ReactElement {
  const change = useAction(notificationRoutes.changeSettings, {
    optimistic: ({ body }) => [changeCached(notificationRoutes.settings, {}, (saved) => ({ ...saved, ...body }))],
  });
  return (
    <Toggle
      label={useStrings(kindStrings)(kind)}
      hint={useStrings(strings)(kind)}
      value={isOn}
      disabled={!useIsOnline()}
      onChange={(value) => change.mutate({ body: { [kind]: value } })}
    />
  );
}

export function NotificationSettings(): ReactElement {
  const t = useStrings(strings);
  const query = useApi(notificationRoutes.settings, {});
  return (
    <Screen header={<TitleBar title={useStrings(settingsStrings)('notifications')} />}>
      <Loaded query={query}>
        {(settings) => (
          <Body>
            <PermissionCard />
            {OPTIONAL_KINDS.map((kind) => (
              <KindToggle key={kind} kind={kind} isOn={settings[kind]} />
            ))}
            <FollowedCategories />
            <Callout icon="shield-outline" text={t('safety')} />
            <Callout text={t(Platform.select({ ios: 'ios', android: 'android', default: 'web' }))} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
