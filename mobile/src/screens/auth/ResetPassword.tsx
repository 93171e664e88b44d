import { PasswordReset, passwordErrors, passwordRoutes } from '@hanin/contract/passwords';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useSubmit } from '@/components/form/useSubmit';
import { Body, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Callout } from '@/components/Callout';
import { toast } from '@/components/overlays/store';
import { Blank } from '@/components/state/Blank';
import { PasswordDoubtCallout } from '@/features/auth/PasswordDoubtCallout';
import { PasswordField } from '@/features/auth/PasswordField';
import { finishSignIn } from '@/features/auth/sign-in';
import { authStrings } from '@/features/auth/strings';
import { explainLostReply } from '@/features/auth/unanswered-password';
import { commonStrings } from '@/i18n/common';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { hideLinkFragment, useLinkFragment } from '@/navigation/incoming-links';
import { backTo, replace } from '@/navigation/navigate';
import { api, isRefusal } from '@/services/api';

const strings = defineStrings({ again: ['새 링크 받기', 'Get a new link'] });
const Fields = PasswordReset.pick({ newPassword: true });

/** Where a reset link leads, whether or not someone is signed in. */
export function ResetPassword(): ReactElement {
  const t = useStrings(strings);
  const tAuth = useStrings(authStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const token = useLinkFragment();
  const [expiredToken, setExpiredToken] = useState('');
  const form = useSchemaForm(Fields, { newPassword: '' });
  const { control } = form;

  const submit = useSubmit(form, async ({ newPassword }) => {
    try {
      const signedIn = await api(passwordRoutes.reset, { body: { token, newPassword } }).catch(explainLostReply);
      hideLinkFragment();
      await finishSignIn(signedIn);
    } catch (error) {
      if (isRefusal(error, passwordErrors.reset_expired)) return setExpiredToken(token);
      throw error;
    }
    toast(tAuth('passwordChanged'));
    backTo('Home');
  });

  return (
    <Screen header={<TitleBar title={tAuth('resetPassword')} />}>
      {token === expiredToken ? (
        <Blank
          icon="time-outline"
          title={passwordErrors.reset_expired[language]}
          action={{ label: t('again'), onPress: () => replace('ForgotPassword') }}
        />
      ) : (
        <Body>
          <PasswordField
            control={control}
            name="newPassword"
            label={tAuth('newPassword')}
            isNew
            onSubmitEditing={submit.onPress}
          />
          <Callout text={tAuth('othersSignedOut')} />
          <PasswordDoubtCallout />
          <Button label={tCommon('save')} needsServer {...submit} />
        </Body>
      )}
    </Screen>
  );
}
