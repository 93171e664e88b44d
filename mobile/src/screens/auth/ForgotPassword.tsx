import { passwordRoutes, ResetRequest } from '@hanin/contract/passwords';
import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useSubmit } from '@/components/form/useSubmit';
import { Body, Screen } from '@/components/layout/Screen';
import { Divider } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Callout } from '@/components/Callout';
import { Blank } from '@/components/state/Blank';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { useServerConfig } from '@/features/auth/config';
import { authStrings, EMAIL_INPUT } from '@/features/auth/strings';
import { settingsStrings } from '@/features/settings/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { push } from '@/navigation/navigate';
import { api } from '@/services/api';

const strings = defineStrings({
  hint: ['인증을 마친 이메일로 재설정 링크를 보내 드려요.', 'We will mail a reset link to your confirmed address.'],
  unconfirmed: [
    '이메일을 인증한 적이 없거나 메일을 받을 수 없다면 운영팀이 도와드려요.',
    'If you never confirmed your address, or cannot read its mail, the staff can help.',
  ],
  noMail: ['이 커뮤니티는 메일을 보내지 않아요', 'This community sends no mail'],
  askStaff: ['운영팀에 재설정 링크를 요청해 주세요.', 'Please ask its staff for a reset link.'],
  send: ['링크 받기', 'Send the link'],
  sent: [
    '인증된 이메일이라면 곧 링크가 도착해요. 보이지 않으면 스팸함도 확인해 주세요.',
    'If that address is confirmed, a link is on its way. Check your spam folder too.',
  ],
});

function RequestForm({ contactStaff }: { contactStaff: ButtonProps }): ReactElement {
  const t = useStrings(strings);
  const tAuth = useStrings(authStrings);
  const [isSent, setSent] = useState(false);
  const form = useSchemaForm(ResetRequest, { email: '' });
  const submit = useSubmit(form, (body) => api(passwordRoutes.forgot, { body }).then(() => setSent(true)));
  return (
    <Body>
      <TextField
        control={form.control}
        name="email"
        label={tAuth('email')}
        hint={t('hint')}
        onSubmitEditing={submit.onPress}
        {...EMAIL_INPUT}
      />
      <Button label={t('send')} needsServer {...submit} />
      {isSent && <Callout tint="green" icon="mail-outline" text={t('sent')} />}
      <Divider />
      <Text as="detail" tone="muted">
        {t('unconfirmed')}
      </Text>
      <Button kind="outline" {...contactStaff} />
    </Body>
  );
}

export function ForgotPassword(): ReactElement {
  const config = useServerConfig();
  const t = useStrings(strings);
  const contactStaff = { label: useStrings(settingsStrings)('contactStaff'), onPress: () => push('ContactStaff') };
  return (
    <Screen header={<TitleBar title={useStrings(authStrings)('resetPassword')} />}>
      <Loaded query={config}>
        {({ sendsMail }) =>
          sendsMail ? (
            <RequestForm contactStaff={contactStaff} />
          ) : (
            <Blank icon="mail-outline" title={t('noMail')} hint={t('askStaff')} action={contactStaff} />
          )
        }
      </Loaded>
    </Screen>
  );
}
