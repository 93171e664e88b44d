import { useState, type ReactElement } from 'react';
import { SearchBox } from '@/components/form/SearchBox';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { SearchResults } from '@/features/chat/SearchResults';
import { chatStrings } from '@/features/chat/wording';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  example: ['예: 주소, 계좌', 'For example: address'],
  prompt: ['검색어를 입력해 주세요', 'Type the words to find'],
});

export function RoomSearch(): ReactElement {
  const { id } = useParams<'RoomSearch'>();
  const t = useStrings(strings);
  const [q, setQ] = useState('');
  return (
    <Screen header={<TitleBar title={useStrings(chatStrings)('search')} />}>
      <SearchBox placeholder={t('example')} onSearch={setQ} />
      {q ? <SearchResults q={q} roomId={id} /> : <Blank icon="search-outline" title={t('prompt')} />}
    </Screen>
  );
}
