import { authErrors, authRoutes, SignUp as SignUpBody } from '@hanin/contract/auth';
import { ServerRefusal } from '@hanin/contract/client';
import { BirthDate, Email, isAdult } from '@hanin/contract/identity';
import { localDay } from '@hanin/contract/time';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { useSubmit } from '@/components/form/useSubmit';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { EmailClaim } from '@/features/auth/EmailClaim';
import { EmailReadBack } from '@/features/auth/EmailReadBack';
import { BLANK_ENROLMENT, ConsentFields, FirstProfileFields } from '@/features/auth/EnrolmentFields';
import { PasswordField } from '@/features/auth/PasswordField';
import { finishSignIn } from '@/features/auth/sign-in';
import { authStrings, EMAIL_INPUT } from '@/features/auth/strings';
import { commonStrings } from '@/i18n/common';
import { currentLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { goBack } from '@/navigation/navigate';
import { api } from '@/services/api';

const ACCOUNT_FIELDS = ['email', 'emailCode', 'password', 'birthDate', 'acceptTerms'] as const;
/** The first zone to reach each day. Whoever is under age there is under age in any home region. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

export function SignUp(): ReactElement {
  const tAuth = useStrings(authStrings);
  const tCommon = useStrings(commonStrings);
  const [step, setStep] = useState<'account' | 'profile'>('account');
  const form = useSchemaForm(SignUpBody, { ...BLANK_ENROLMENT, email: '', password: '' });
  const { control } = form;
  const email = Email.safeParse(useWatch({ control, name: 'email' })).data ?? '';
  const [claimableEmail, setClaimableEmail] = useState<string>();

  // Android's back button and the swipe on iOS return to the first step, like the arrow.
  usePreventRemove(step === 'profile', () => setStep('account'));

  async function checkAccount(): Promise<void> {
    // A code belongs to the address that it was mailed to.
    if (email !== claimableEmail) form.setValue('emailCode', undefined);
    if (!(await form.trigger(ACCOUNT_FIELDS, { shouldFocus: true }))) return;
    if (isAdult(BirthDate.parse(form.getValues('birthDate')), localDay(Date.now(), EARLIEST_ZONE))) setStep('profile');
    else form.setError('birthDate', { message: authErrors.underage[currentLanguage()] });
  }

  const submit = useSubmit(form, (body) =>
    api(authRoutes.signUp, { body }).then(finishSignIn, (error: unknown) => {
      if (error instanceof ServerRefusal && ACCOUNT_FIELDS.some((name) => name in error.fields)) setStep('account');
      if (error instanceof ServerRefusal && 'emailCode' in error.fields) setClaimableEmail(body.email);
      throw error;
    }),
  );

  const isFirst = step === 'account';
  const footer = (
    <BottomBar>
      {isFirst ? (
        <Button label={tCommon('next')} onPress={() => void checkAccount()} />
      ) : (
        <Button label={tAuth('signUp')} {...submit} />
      )}
    </BottomBar>
  );
  return (
    <Screen
      header={
        <TitleBar
          title={`${tAuth('signUp')} ${isFirst ? 1 : 2}/2`}
          onBack={isFirst ? goBack : () => setStep('account')}
        />
      }
      footer={footer}
    >
      <FormProvider {...form}>
        {isFirst ? (
          <Body key="account">
            <TextField control={control} name="email" label={tAuth('email')} {...EMAIL_INPUT} />
            {email === claimableEmail && <EmailClaim email={email} />}
            <PasswordField control={control} name="password" isNew />
            <ConsentFields />
          </Body>
        ) : (
          <Body key="profile">
            <EmailReadBack email={email} onFix={() => setStep('account')} />
            <FirstProfileFields />
          </Body>
        )}
      </FormProvider>
    </Screen>
  );
}
