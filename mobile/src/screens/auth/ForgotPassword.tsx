import { emailErrors } from '@hanin/contract/emails';
import { passwordRoutes, ResetRequest } from '@hanin/contract/passwords';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useSubmit } from '@/components/form/useSubmit';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Callout } from '@/components/Callout';
import { Blank } from '@/components/state/Blank';
import { Loaded } from '@/components/state/Loaded';
import { useServerConfig } from '@/features/auth/config';
import { authStrings, EMAIL_INPUT } from '@/features/auth/strings';
import { openPolicy, policyStrings } from '@/features/safety/policies';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { api } from '@/services/api';

const strings = defineStrings({
  hint: [
    '가입할 때 쓴 이메일로 재설정 링크를 보내 드려요.',
    'We will mail a reset link to the address you signed up with.',
  ],
  send: ['링크 받기', 'Send the link'],
  sent: [
    '가입된 이메일이라면 곧 링크가 도착해요. 보이지 않으면 스팸함도 확인해 주세요.',
    'If that address has an account, a link is on its way. Check your spam folder too.',
  ],
});

function RequestForm(): ReactElement {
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
    </Body>
  );
}

export function ForgotPassword(): ReactElement {
  const config = useServerConfig();
  const noMail = emailErrors.mail_unavailable[useLanguage()];
  const support = { label: useStrings(policyStrings)('support'), onPress: () => openPolicy('support') };
  return (
    <Screen header={<TitleBar title={useStrings(authStrings)('resetPassword')} />}>
      <Loaded query={config}>
        {({ sendsMail }) =>
          sendsMail ? <RequestForm /> : <Blank icon="mail-outline" title={noMail} action={support} />
        }
      </Loaded>
    </Screen>
  );
}
