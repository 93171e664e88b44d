import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { HairlineRow } from '@/components/HairlineRow';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useServerConfig } from './config';

const strings = defineStrings({
  withMail: ['가입하면 이 주소로 인증번호를 보내요.', 'When you sign up, we mail a code to this address.'],
  withoutMail: [
    '이 주소로 로그인하게 돼요. 확인 메일을 보내지 않으니 오타가 없는지 한 번 더 봐 주세요.',
    'You will sign in with this address. No mail is sent to check it, so please read it once more.',
  ],
  fix: ['주소 고치기', 'Correct it'],
});

/** Shows the address as it will be saved, so that a typo is seen before the account exists. */
export function EmailReadBack({ email, onFix }: { email: string; onFix: () => void }): ReactElement {
  const t = useStrings(strings);
  const sendsMail = useServerConfig().data?.sendsMail;
  return (
    <HairlineRow
      title={email}
      detail={t(sendsMail ? 'withMail' : 'withoutMail')}
      end={<Button small kind="outline" label={t('fix')} onPress={onFix} />}
    />
  );
}
