import type { SignUp } from '@hanin/contract/auth';
import { emailRoutes } from '@hanin/contract/emails';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Stack';
import { toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { authStrings, CODE_INPUT } from './strings';

const strings = defineStrings({
  title: ['내 이메일이 맞나요?', 'Is this address yours?'],
  hint: [
    '누군가 잘못 적은 것일 수 있어요. 메일로 받은 인증번호를 입력하면 이 주소로 새 계정을 만들 수 있어요. 예전에 만든 내 계정이라면 새로 가입하지 말고 로그인해 주세요.',
    'Someone may have typed it by mistake. With a code that we mail there, you can use it for a new account. If the account is your own, sign in to it instead.',
  ],
});

/** In the sign-up form, when another account holds the address without having confirmed it. */
export function EmailClaim({ email }: { email: string }): ReactElement {
  const t = useStrings(strings);
  const tAuth = useStrings(authStrings);
  const { control, clearErrors, setValue } = useFormContext<z.input<typeof SignUp>>();
  const isSent = useWatch({ control, name: 'emailCode' }) !== undefined;
  const send = useAction(emailRoutes.claim, {
    onDone() {
      clearErrors(['email', 'emailCode']);
      setValue('emailCode', '');
      toast(tAuth('codeSent'));
    },
  });
  return (
    <Card>
      <Column gap="sm">
        <Text as="label">{t('title')}</Text>
        <Text as="detail" tone="muted">
          {t('hint')}
        </Text>
        {isSent && <TextField control={control} name="emailCode" label={tAuth('code')} {...CODE_INPUT} />}
        <Button
          kind={isSent ? 'quiet' : 'outline'}
          label={tAuth(isSent ? 'sendCodeAgain' : 'sendCode')}
          needsServer
          busy={send.isPending}
          onPress={() => send.mutate({ body: { email } })}
        />
      </Column>
    </Card>
  );
}
