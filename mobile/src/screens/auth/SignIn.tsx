import { authRoutes, SignIn as Credentials } from '@hanin/contract/auth';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useSubmit } from '@/components/form/useSubmit';
import { Body, Screen } from '@/components/layout/Screen';
import { Divider } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { PasswordDoubtCallout } from '@/features/auth/PasswordDoubtCallout';
import { PasswordField } from '@/features/auth/PasswordField';
import { ProviderButtons } from '@/features/auth/ProviderButtons';
import { finishSignIn } from '@/features/auth/sign-in';
import { authStrings, EMAIL_INPUT } from '@/features/auth/strings';
import { useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { push, replace } from '@/navigation/navigate';
import { api } from '@/services/api';

export function SignIn(): ReactElement {
  const t = useStrings(authStrings);
  const form = useSchemaForm(Credentials, { email: '', password: '' });
  const { control } = form;
  const submit = useSubmit(form, (body) => api(authRoutes.signIn, { body }).then(finishSignIn));

  return (
    <Screen header={<TitleBar title={t('signIn')} />}>
      <Body>
        <PasswordDoubtCallout />
        <TextField
          control={control}
          name="email"
          label={t('email')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
          {...EMAIL_INPUT}
        />
        <PasswordField control={control} name="password" onSubmitEditing={submit.onPress} />
        <Button label={t('signIn')} {...submit} />
        <Button kind="quiet" label={t('forgotPassword')} onPress={() => push('ForgotPassword')} />
        <ProviderButtons />
        <Divider />
        <Button kind="outline" label={t('newHere')} onPress={() => replace('SignUp')} />
      </Body>
    </Screen>
  );
}
