import { authRoutes, SignIn as Credentials } from '@hanin/contract/auth';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Body, Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { PasswordField } from '@/features/auth/PasswordField';
import { ProviderButtons } from '@/features/auth/ProviderButtons';
import { enter } from '@/features/auth/session';
import { authStrings, EMAIL_INPUT } from '@/features/auth/strings';
import { useStrings } from '@/i18n/strings';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { api } from '@/services/api';

export function SignIn(): ReactElement {
  const t = useStrings(authStrings);
  const form = useSchemaForm(Credentials, { email: '', password: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = form.handleSubmit((body) =>
    api(authRoutes.signIn, { body }).then(enter, (error: unknown) => showFailure(form, error)),
  );

  return (
    <Screen header={<TopBar title={t('signIn')} />}>
      <Body>
        <TextField control={control} name="email" label={t('email')} {...EMAIL_INPUT} />
        <PasswordField control={control} name="password" onSubmitEditing={() => void submit()} />
        <Button label={t('signIn')} busy={isSubmitting} onPress={() => void submit()} />
        <Button kind="quiet" label={t('forgotPassword')} onPress={() => router.push('/forgot-password')} />
        <ProviderButtons />
      </Body>
    </Screen>
  );
}
