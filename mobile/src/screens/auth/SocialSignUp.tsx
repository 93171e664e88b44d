import { Enrolment } from '@hanin/contract/auth';
import { socialRoutes, type SocialProof } from '@hanin/contract/social';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Button } from '@/components/Button';
import { useSubmit } from '@/components/form/useSubmit';
import { Body, BottomBar, Screen } from '@/components/layout/Screen';
import { Divider } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { BLANK_ENROLMENT, ConsentFields, FirstProfileFields } from '@/features/auth/EnrolmentFields';
import { finishSocialSignIn } from '@/features/auth/social';
import { authStrings } from '@/features/auth/strings';
import { useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { api } from '@/services/api';

/** For someone whom a provider has vouched for, and who has no account here yet. */
export function SocialSignUp({ proof, onBack }: { proof: SocialProof; onBack: () => void }): ReactElement {
  const t = useStrings(authStrings);
  const form = useSchemaForm(Enrolment, BLANK_ENROLMENT);
  const submit = useSubmit(form, (enrolment) =>
    api(socialRoutes.signUp, { body: { ...enrolment, ...proof } }).then(finishSocialSignIn),
  );

  const footer = (
    <BottomBar>
      <Button label={t('signUp')} needsServer {...submit} />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar title={t('signUp')} onBack={onBack} />} footer={footer}>
      <Body>
        <FormProvider {...form}>
          <ConsentFields />
          <Divider />
          <FirstProfileFields />
        </FormProvider>
      </Body>
    </Screen>
  );
}
