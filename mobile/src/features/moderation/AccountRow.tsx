import type { Account } from '@hanin/contract/moderation';
import { DAY } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { Tag } from '@/components/Tag';
import { Avatar } from '@/features/members/Avatar';
import { useNameOf } from '@/features/members/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';

const strings = defineStrings({
  age: ['가입 {count}일째', 'Day {count} of the account'],
  suspended: ['정지 중', 'Suspended'],
  banned: ['영구 정지됨', 'Banned'],
  deleted: ['탈퇴함', 'Deleted'],
});

interface Props {
  account: Account;
  /** Follows the account's age. */
  facts?: string;
  onPress?: () => void;
  unlined?: boolean;
}

/** A member as moderators see them, with the age and state of the account. */
export function AccountRow({ account, facts, ...row }: Props): ReactElement {
  const t = useStrings(strings);
  const { accountState } = account;
  const count = Math.max(1, Math.ceil((useNow() - Date.parse(account.createdAt)) / DAY));
  return (
    <HairlineRow
      start={<Avatar member={{ ...account, photoUrl: null }} size={44} />}
      title={useNameOf()(account)}
      detail={[t('age', { count }), facts].filter(Boolean).join(' · ')}
      end={
        accountState !== 'active' && <Tag label={t(accountState)} tint={accountState === 'deleted' ? 'grey' : 'red'} />
      }
      {...row}
    />
  );
}
