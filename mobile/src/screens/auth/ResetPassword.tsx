import { PasswordReset, passwordErrors, passwordRoutes } from '@hanin/contract/passwords';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Body, Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { toast } from '@/components/overlays/store';
import { EmptyState } from '@/components/state/EmptyState';
import { Notice } from '@/components/Tag';
import { PasswordField } from '@/features/auth/PasswordField';
import { enter } from '@/features/auth/session';
import { authStrings } from '@/features/auth/strings';
import { commonStrings } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { api, isRefusal } from '@/services/api';

const strings = defineStrings({ again: ['새 링크 받기', 'Get a new link'] });
const Fields = PasswordReset.pick({ newPassword: true });

/** Where a reset link leads, whether or not someone is signed in. */
export function ResetPassword(): ReactElement {
  const t = useStrings(strings);
  const tAuth = useStrings(authStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const { '#': token = '' } = useLocalSearchParams<{ '#'?: string }>();
  const [expiredToken, setExpiredToken] = useState('');
  const form = useSchemaForm(Fields, { newPassword: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });

  const submit = form.handleSubmit(({ newPassword }) =>
    api(passwordRoutes.reset, { body: { token, newPassword } }).then(
      async (signedIn) => {
        await enter(signedIn);
        toast(tAuth('passwordChanged'));
        router.replace('/');
      },
      (error: unknown) =>
        isRefusal(error, passwordErrors.reset_expired) ? setExpiredToken(token) : showFailure(form, error),
    ),
  );

  return (
    <Screen header={<TopBar title={tAuth('resetPassword')} />}>
      {token === expiredToken ? (
        <EmptyState
          icon="time-outline"
          title={passwordErrors.reset_expired[language]}
          action={{ label: t('again'), onPress: () => router.replace('/forgot-password') }}
        />
      ) : (
        <Body>
          <PasswordField
            control={control}
            name="newPassword"
            label={tAuth('newPassword')}
            isNew
            onSubmitEditing={() => void submit()}
          />
          <Notice text={tAuth('othersSignedOut')} />
          <Button label={tCommon('save')} needsServer busy={isSubmitting} onPress={() => void submit()} />
        </Body>
      )}
    </Screen>
  );
}
