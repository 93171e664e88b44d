import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { useMe } from '@/features/members/me';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { useServerConfig } from './config';

const strings = defineStrings({
  confirm: ['이메일을 인증해 주세요', 'Confirm your email'],
  confirmHint: [
    '{email} 주소를 인증해야 잊은 비밀번호를 메일로 재설정할 수 있어요.',
    'Once {email} is confirmed, you can reset a forgotten password by mail.',
  ],
  replace: ['새 이메일을 등록해 주세요', 'Add a new email'],
  replaceHint: [
    '이 계정에 있던 주소를 다른 분이 본인 것으로 인증했어요.',
    'Someone else proved that the address on this account is theirs.',
  ],
});

/** Asks a member whose address is unconfirmed, or was taken by its true owner, to put that right. */
export function EmailPrompt(): ReactElement | null {
  const t = useStrings(strings);
  const { email, emailConfirmed, hasPassword } = useMe();
  const sendsMail = useServerConfig().data?.sendsMail;
  if (!hasPassword || emailConfirmed || (email && !sendsMail)) return null;
  return (
    <ListRow
      disc
      icon="mail-unread-outline"
      label={t(email ? 'confirm' : 'replace')}
      detail={email ? t('confirmHint', { email }) : t('replaceHint')}
      onPress={() => push('EmailSettings')}
    />
  );
}
