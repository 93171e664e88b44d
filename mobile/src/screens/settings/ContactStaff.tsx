import { NewSupportRequest, SUPPORT_LIMITS, supportRoutes } from '@hanin/contract/support';
import { useState, type ReactElement } from 'react';
import { v4 as uuid, v5 as uuidFrom } from 'uuid';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Callout } from '@/components/Callout';
import { toast } from '@/components/overlays/store';
import { settingsStrings } from '@/features/settings/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useSchemaForm } from '@/lib/forms';
import { goBack } from '@/navigation/navigate';
import { api } from '@/services/api';

const strings = defineStrings({
  contact: ['답장 받을 연락처', 'Where we can answer you'],
  contactHint: [
    '이메일, 전화번호, 카카오톡 ID 중 편한 것을 적어 주세요.',
    'An email address, a phone number or a KakaoTalk ID.',
  ],
  account: ['계정의 이메일이나 닉네임 (선택)', "Your account's email or nickname (optional)"],
  message: ['문의 내용', 'Message'],
  messageHint: [
    '비밀번호를 잊었다면 본인임을 확인해 줄 수 있는 회원이나 다른 방법을 적어 주세요. 비밀번호는 적지 마세요.',
    'If you forgot your password, say how we can check that the account is yours, such as a member who knows you. Never write a password.',
  ],
  privacy: [
    '운영팀만 볼 수 있고, 처리가 끝나면 지워져요.',
    'Only the staff read this, and it is erased when they close it.',
  ],
  send: ['보내기', 'Send'],
  sent: [
    '문의를 접수했어요. 답장은 적어 주신 연락처로 가요.',
    'We have your message. Any answer goes to the contact that you gave.',
  ],
});

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Open to anyone, because those who need it most cannot sign in. */
export function ContactStaff(): ReactElement {
  const t = useStrings(strings);
  const [formId] = useState(() => uuid());
  const form = useSchemaForm(NewSupportRequest, { contact: '', account: '', message: '' });
  const { control } = form;
  return (
    <FormScreen
      title={useStrings(settingsStrings)('contactStaff')}
      form={form}
      submitLabel={t('send')}
      // After a lost reply, the same words are stored once, and corrected ones still arrive.
      submit={(values) =>
        api(supportRoutes.send, { body: { ...values, id: uuidFrom(JSON.stringify(values), formId) } })
      }
      onDone={() => {
        toast(t('sent'));
        goBack();
      }}
    >
      <TextField control={control} name="contact" label={t('contact')} hint={t('contactHint')} {...VERBATIM} />
      <TextField control={control} name="account" label={t('account')} {...VERBATIM} />
      <TextField
        control={control}
        name="message"
        label={t('message')}
        hint={t('messageHint')}
        limit={SUPPORT_LIMITS.message}
      />
      <Callout icon="lock-closed-outline" text={t('privacy')} />
    </FormScreen>
  );
}
