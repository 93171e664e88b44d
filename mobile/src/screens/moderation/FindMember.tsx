import { moderationRoutes } from '@hanin/contract/moderation';
import { useState, type ReactElement } from 'react';
import { SearchBox } from '@/components/form/SearchBox';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { AccountRow } from '@/features/moderation/AccountRow';
import { NOT_SAVED } from '@/features/moderation/queries';
import { moderationStrings } from '@/features/moderation/strings';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  start: ['닉네임으로 찾아보세요', 'Search by nickname'],
  startHint: ['최근에 바꾸기 전의 닉네임으로도 찾을 수 있어요.', 'A nickname that was changed lately works too.'],
  none: ['그런 닉네임의 회원이 없어요', 'No member has that nickname'],
  noneHint: ['닉네임의 일부만 써 보세요.', 'Try just a part of it.'],
});

export function FindMember(): ReactElement {
  const t = useStrings(strings);
  const [q, setQ] = useState('');
  const query = usePagedApi(moderationRoutes.findMembers, { query: { q } }, { ...NOT_SAVED, enabled: q !== '' });
  return (
    <Screen header={<TitleBar title={useStrings(moderationStrings)('findMember')} />}>
      <SearchBox placeholder={useStrings(commonStrings)('nickname')} onSearch={setQ} />
      {q === '' ? (
        <Blank icon="search-outline" title={t('start')} hint={t('startHint')} />
      ) : (
        <PagedList
          flush
          skeleton="avatarRows"
          query={query}
          empty={<Blank icon="search-outline" title={t('none')} hint={t('noneHint')} />}
          renderItem={(account) => (
            <AccountRow account={account} onPress={() => push('MemberFile', { userId: account.id })} />
          )}
        />
      )}
    </Screen>
  );
}
