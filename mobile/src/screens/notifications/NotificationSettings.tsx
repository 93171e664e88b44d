import { notificationRoutes, OPTIONAL_KINDS, type OptionalKind } from '@hanin/contract/notifications';
import type { ReactElement } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Callout } from '@/components/Callout';
import { Loaded } from '@/components/state/Loaded';
import { PermissionCard } from '@/features/notifications/PermissionCard';
import { kindStrings } from '@/features/notifications/strings';
import { settingsStrings } from '@/features/settings/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { changeCached, useAction, useApi } from '@/lib/queries';
import { useIsOnline } from '@/services/connectivity';
import { pushService } from '@/services/push';

const strings = defineStrings({
  meetup: ['신청, 승인, 변경, 취소, 평가', 'Requests, approvals, changes, cancellations and ratings'],
  reminder: ['하루 전과 2시간 전', 'A day and two hours before'],
  message: ['알림을 끈 채팅방은 제외해요', 'Except in rooms that you muted'],
  question: ['내 질문에 달린 답변과 우리 동네 질문', 'Answers to yours, and questions about where you live'],
  urgent: ['지금 보는 도시에 올라온 급한 소식', 'In your current region'],
  safety: [
    '신고 결과처럼 계정과 안전에 관한 알림은 항상 보내 드려요.',
    'Notices about your account and safety are always sent.',
  ],
  phone: [
    '모임 미리 알림은 앱이 꺼져 있어도 울려요. 다른 알림은 앱이 켜져 있을 때만 울리고, 놓친 소식은 알림함에 남아요.',
    'Meetup reminders fire with the app closed. Other alerts reach only a running app; what you miss waits in the inbox.',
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
            <Callout icon="shield-outline" text={t('safety')} />
            <Callout text={t(pushService.canSchedule ? 'phone' : 'web')} />
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
