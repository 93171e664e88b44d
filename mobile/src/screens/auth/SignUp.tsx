import { authErrors, authRoutes, SignUp as SignUpBody } from '@hanin/contract/auth';
import { ApiError } from '@hanin/contract/client';
import { BirthDate, isAdult, NICKNAME_LIMIT, PASSWORD_LIMIT } from '@hanin/contract/identity';
import { localDay } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { enter } from '@/features/auth/session';
import { authStrings, EMAIL_INPUT } from '@/features/auth/strings';
import { WhereaboutsFields } from '@/features/auth/WhereaboutsFields';
import { commonStrings } from '@/i18n/common';
import { currentLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { showFailure, useSchemaForm } from '@/lib/forms';
import { goBack } from '@/navigation/go-back';
import { api } from '@/services/api';

const strings = defineStrings({
  birthDate: ['생년월일', 'Date of birth'],
  birthHint: [
    '나이 확인에만 쓰고, 다른 회원에게는 보이지 않아요.',
    'Year, month, day. Used only to check your age; no one else sees it.',
  ],
  terms: ['이용약관과 개인정보 처리방침에 동의해요', 'I accept the terms and the privacy policy'],
  nickname: ['닉네임', 'Nickname'],
});

const ACCOUNT_FIELDS = ['email', 'password', 'birthDate', 'acceptTerms'] as const;
/** The first zone to reach each day. Whoever is under age there is under age in any home region. */
const EARLIEST_ZONE = 'Pacific/Kiritimati';

export function SignUp(): ReactElement {
  const t = useStrings(strings);
  const tAuth = useStrings(authStrings);
  const tCommon = useStrings(commonStrings);
  const [step, setStep] = useState<'account' | 'profile'>('account');
  const form = useSchemaForm(SignUpBody, {
    email: '',
    password: '',
    birthDate: '',
    acceptTerms: false,
    nickname: '',
    status: 'resident',
  });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });

  async function checkAccount(): Promise<void> {
    if (!(await form.trigger(ACCOUNT_FIELDS, { shouldFocus: true }))) return;
    if (isAdult(BirthDate.parse(form.getValues('birthDate')), localDay(Date.now(), EARLIEST_ZONE))) setStep('profile');
    else form.setError('birthDate', { message: authErrors.underage[currentLanguage()] });
  }

  const submit = form.handleSubmit((body) =>
    api(authRoutes.signUp, { body }).then(enter, (error: unknown) => {
      if (error instanceof ApiError && ACCOUNT_FIELDS.some((name) => name in error.fields)) setStep('account');
      showFailure(form, error);
    }),
  );

  const isFirst = step === 'account';
  const footer = (
    <BottomBar>
      <Button
        label={isFirst ? tCommon('next') : tAuth('signUp')}
        busy={isSubmitting}
        onPress={() => void (isFirst ? checkAccount() : submit())}
      />
    </BottomBar>
  );
  return (
    <Screen
      header={
        <TopBar
          title={`${tAuth('signUp')} ${isFirst ? 1 : 2}/2`}
          onBack={isFirst ? goBack : () => setStep('account')}
        />
      }
      footer={footer}
    >
      {isFirst ? (
        <Body key="account">
          <TextField control={control} name="email" label={tAuth('email')} {...EMAIL_INPUT} />
          <TextField
            control={control}
            name="password"
            label={tAuth('password')}
            hint={tAuth('passwordHint', PASSWORD_LIMIT)}
            secureTextEntry
            autoComplete="new-password"
          />
          <TextField
            control={control}
            name="birthDate"
            label={t('birthDate')}
            hint={t('birthHint')}
            placeholder="19950301"
            inputMode="numeric"
          />
          <ToggleField control={control} name="acceptTerms" label={t('terms')} />
        </Body>
      ) : (
        <Body key="profile">
          <FormProvider {...form}>
            <WhereaboutsFields />
          </FormProvider>
          <TextField control={control} name="nickname" label={t('nickname')} limit={NICKNAME_LIMIT} />
        </Body>
      )}
    </Screen>
  );
}
