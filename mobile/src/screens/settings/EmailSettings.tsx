import { EmailConfirmation, emailRoutes, type EmailStatus } from '@hanin/contract/emails';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useSubmit } from '@/components/form/useSubmit';
import { Body, Screen } from '@/components/layout/Screen';
import { Column, Divider, Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { toast } from '@/components/overlays/store';
import { Loaded } from '@/components/state/Loaded';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useServerConfig } from '@/features/auth/config';
import { authStrings, CODE_INPUT } from '@/features/auth/strings';
import { settingsStrings } from '@/features/settings/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { useAction, useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { api } from '@/services/api';
import { refreshResources } from '@/services/query-client';

const strings = defineStrings({
  confirmed: ['인증됨', 'Confirmed'],
  unconfirmed: ['인증 전', 'Not confirmed'],
  private: [
    '로그인할 때 쓰는 주소예요. 다른 회원에게는 보이지 않아요.',
    'You sign in with this address. No other member sees it.',
  ],
  whyConfirm: [
    '오타가 없는지 확인해 주세요. 인증해야 잊은 비밀번호를 메일로 재설정할 수 있어요.',
    'Check it for typos. Once it is confirmed, you can reset a forgotten password by mail.',
  ],
  lost: ['등록된 이메일이 없어요', 'This account has no email'],
  whyLost: [
    '이 계정에 있던 주소를 다른 분이 본인 것으로 인증했어요. 그분은 내 계정을 볼 수 없어요. 새 주소를 등록할 때까지는 예전 주소와 비밀번호로 로그인할 수 있어요.',
    'Someone else proved that its address is theirs. They cannot see your account. Until you add a new address, the old one and your password still sign you in.',
  ],
  sentTo: [
    '{email} 주소로 보냈어요. 보이지 않으면 스팸함도 확인해 주세요.',
    'Sent to {email}. Check your spam folder too.',
  ],
  confirm: ['인증하기', 'Confirm'],
  done: ['이메일을 인증했어요.', 'Your email is confirmed.'],
});

function CodeForm({ sentTo }: { sentTo: string }): ReactElement {
  const t = useStrings(strings);
  const form = useSchemaForm(EmailConfirmation, { code: '' });
  const submit = useSubmit(form, async (body) => {
    // A refusal can also change the screen, as when it used up the code's last try.
    await api(emailRoutes.confirm, { body }).finally(() => void refreshResources(['me']));
    toast(t('done'));
  });
  return (
    <>
      <TextField
        control={form.control}
        name="code"
        label={useStrings(authStrings)('code')}
        hint={t('sentTo', { email: sentTo })}
        onSubmitEditing={submit.onPress}
        {...CODE_INPUT}
      />
      <Button label={t('confirm')} needsServer {...submit} />
    </>
  );
}

function Details({ email, confirmed, codeSentTo }: EmailStatus): ReactElement {
  const t = useStrings(strings);
  const tAuth = useStrings(authStrings);
  const tSettings = useStrings(settingsStrings);
  const canConfirm = !!useServerConfig().data?.sendsMail && !!email && !confirmed;
  const send = useAction(emailRoutes.sendCode, { onDone: () => toast(tAuth('codeSent')) });
  const sending = { needsServer: true, busy: send.isPending, onPress: () => send.mutate({}) };
  return (
    <Body>
      <Column gap="sm">
        <Text as="title" selectable>
          {email ?? t('lost')}
        </Text>
        <Row>
          {confirmed && <Tag tint="green" icon="checkmark-circle-outline" label={t('confirmed')} />}
          {canConfirm && <Tag tint="amber" icon="alert-circle-outline" label={t('unconfirmed')} />}
        </Row>
        <Text tone="muted">{email ? t(canConfirm ? 'whyConfirm' : 'private') : t('whyLost')}</Text>
      </Column>
      <Divider />
      {codeSentTo ? (
        <>
          <CodeForm key={codeSentTo} sentTo={codeSentTo} />
          <Button kind="quiet" label={tAuth('sendCodeAgain')} {...sending} />
        </>
      ) : (
        canConfirm && <Button label={tAuth('sendCode')} {...sending} />
      )}
      <Button
        kind={email || codeSentTo ? 'outline' : 'primary'}
        label={tSettings('changeEmail')}
        onPress={() => push('ChangeEmail')}
      />
    </Body>
  );
}

export function EmailSettings(): ReactElement {
  const status = useApi(emailRoutes.status, {}, { staleTime: 0 });
  return (
    <Screen header={<TitleBar title={useStrings(authStrings)('email')} />}>
      <Loaded query={status}>{(loaded) => <Details {...loaded} />}</Loaded>
    </Screen>
  );
}
