import { EmailChange, emailRoutes } from '@hanin/contract/emails';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { toast } from '@/components/overlays/store';
import { useServerConfig } from '@/features/auth/config';
import { PasswordField } from '@/features/auth/PasswordField';
import { authStrings, EMAIL_INPUT } from '@/features/auth/strings';
import { settingsStrings } from '@/features/settings/strings';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { backTo } from '@/navigation/navigate';
import { api } from '@/services/api';
import { refreshResources } from '@/services/query-client';

const strings = defineStrings({
  newEmail: ['새 이메일', 'New email'],
  withMail: [
    '새 주소로 받은 인증번호를 입력하면 바뀌어요. 그때까지는 지금 주소로 로그인해요.',
    'It changes once you type the code that we mail there. Until then, sign in with your present address.',
  ],
  withoutMail: ['저장하면 바로 이 주소로 로그인하게 돼요.', 'Once you save, you sign in with this address.'],
  saved: ['이제 {email} 주소로 로그인해요.', 'You now sign in with {email}.'],
});

export function ChangeEmail(): ReactElement {
  const t = useStrings(strings);
  const tAuth = useStrings(authStrings);
  const tCommon = useStrings(commonStrings);
  const sendsMail = useServerConfig().data?.sendsMail;
  const form = useSchemaForm(EmailChange, { email: '', password: '' });
  return (
    <FormScreen
      title={useStrings(settingsStrings)('changeEmail')}
      form={form}
      submitLabel={sendsMail ? tAuth('sendCode') : tCommon('save')}
      submit={(body) => api(emailRoutes.change, { body }).finally(() => void refreshResources(['me']))}
      onDone={({ email, codeSentTo }) => {
        toast(codeSentTo ? tAuth('codeSent') : t('saved', { email: email ?? '' }));
        backTo('EmailSettings');
      }}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('newEmail')}
        hint={t(sendsMail ? 'withMail' : 'withoutMail')}
        {...EMAIL_INPUT}
      />
      <PasswordField control={form.control} name="password" />
    </FormScreen>
  );
}
