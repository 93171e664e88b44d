import { supportRoutes, type SupportRequest } from '@hanin/contract/support';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { Column, Divider, Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Callout } from '@/components/Callout';
import { confirm, toast } from '@/components/overlays/store';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { settingsStrings } from '@/features/settings/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, usePagedApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';

const strings = defineStrings({
  warning: [
    '누구나 남의 이름으로 보낼 수 있어요. 비밀번호 재설정 링크는 본인임을 따로 확인한 뒤에 서버 운영자에게 요청해 주세요.',
    "Anyone can write in another's name. Make sure who it is before you ask the server's operator for a reset link.",
  ],
  account: ['본인이 밝힌 계정: {account}', 'Says their account is: {account}'],
  copy: ['연락처 복사', 'Copy contact'],
  copied: ['연락처를 복사했어요.', 'The contact is copied.'],
  close: ['처리 완료', 'Close request'],
  sure: ['문의를 닫을까요?', 'Close this request?'],
  erased: [
    '내용과 연락처가 지워져요. 보낸 분에게 따로 알림은 가지 않아요.',
    'Its text and contact are erased. The sender is not notified.',
  ],
  empty: ['답변할 문의가 없어요', 'No requests are waiting'],
  emptyHint: ['새 문의가 오면 알려 드려요.', 'You are notified when one arrives.'],
});

function RequestRow({ id, contact, account, message, createdAt }: SupportRequest): ReactElement {
  const t = useStrings(strings);
  const age = useDates().ago(createdAt, useNow());
  const close = useAction(supportRoutes.close);

  async function askToClose(): Promise<void> {
    if (await confirm({ title: t('sure'), message: t('erased'), confirmLabel: t('close') }))
      close.mutate({ params: { id } });
  }

  return (
    <Column gap="md">
      <Column>
        <Text as="label" selectable>
          {contact}
        </Text>
        <Text as="detail" tone="muted" selectable>
          {account ? `${age} · ${t('account', { account })}` : age}
        </Text>
      </Column>
      <Text selectable>{message}</Text>
      <Row>
        <Button
          fill
          kind="outline"
          label={t('copy')}
          onPress={() => void setStringAsync(contact).then(() => toast(t('copied')))}
        />
        <Button
          fill
          kind="outline"
          label={t('close')}
          needsServer
          busy={close.isPending}
          onPress={() => void askToClose()}
        />
      </Row>
    </Column>
  );
}

/** Where moderators read and close what was sent through the contact form. */
export function SupportRequests(): ReactElement {
  const t = useStrings(strings);
  // Other people's contact details stay off the device's disk.
  const requests = usePagedApi(supportRoutes.list, { query: {} }, { meta: { persist: false } });
  return (
    <Screen header={<TitleBar title={useStrings(settingsStrings)('supportRequests')} />}>
      <PagedList
        query={requests}
        empty={<Blank icon="mail-open-outline" title={t('empty')} hint={t('emptyHint')} />}
        renderItem={(request, previous) => (
          <Column gap="lg">
            {previous ? <Divider /> : <Callout tint="amber" icon="warning-outline" text={t('warning')} />}
            <RequestRow {...request} />
          </Column>
        )}
      />
    </Screen>
  );
}
