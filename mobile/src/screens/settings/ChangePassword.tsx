import { PasswordChange } from '@hanin/contract/passwords';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { Callout } from '@/components/Callout';
import { toast } from '@/components/overlays/store';
import { PasswordDoubtCallout } from '@/features/auth/PasswordDoubtCallout';
import { PasswordField } from '@/features/auth/PasswordField';
import { changePassword } from '@/features/auth/sign-in';
import { authStrings } from '@/features/auth/strings';
import { settingsStrings } from '@/features/settings/strings';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { goBack } from '@/navigation/navigate';

const strings = defineStrings({ current: ['현재 비밀번호', 'Current password'] });

export function ChangePassword(): ReactElement {
  const t = useStrings(strings);
  const tAuth = useStrings(authStrings);
  const form = useSchemaForm(PasswordChange, { password: '', newPassword: '' });
  return (
    <FormScreen
      title={useStrings(settingsStrings)('changePassword')}
      form={form}
      submitLabel={useStrings(commonStrings)('save')}
      submit={changePassword}
      onDone={() => {
        toast(tAuth('passwordChanged'));
        goBack();
      }}
    >
      <PasswordField control={form.control} name="password" label={t('current')} />
      <PasswordField control={form.control} name="newPassword" label={tAuth('newPassword')} isNew />
      <Callout text={tAuth('othersSignedOut')} />
      <PasswordDoubtCallout />
    </FormScreen>
  );
}
