import { chatRoutes, type FoundMessage } from '@hanin/contract/chat';
import type { ReactElement } from 'react';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { backTo, push } from '@/navigation/navigate';
import { FoundRow } from './FoundRow';
import { NEVER_SAVED, placeOf } from './rooms';
import { useRoomTitle } from './wording';

const strings = defineStrings({
  empty: ['찾는 메시지가 없어요', 'No messages found'],
  emptyHint: ['더 짧은 말이나 다른 말로 찾아보세요.', 'Try fewer or different words.'],
});

function FoundInAnyRoom({ message, q }: { message: FoundMessage; q: string }): ReactElement {
  return (
    <FoundRow message={message} kicker={useRoomTitle(message.room)} q={q} onPress={() => push(...placeOf(message))} />
  );
}

/** Without a room, all of the member's rooms are searched. */
export function SearchResults({ q, roomId }: { q: string; roomId?: string }): ReactElement {
  const t = useStrings(strings);
  return (
    <PagedList
      flush
      query={usePagedApi(chatRoutes.search, { query: { q, roomId } }, NEVER_SAVED)}
      skeleton="avatarRows"
      empty={<Blank icon="search-outline" title={t('empty')} hint={t('emptyHint')} />}
      renderItem={(message) =>
        roomId ? (
          <FoundRow message={message} q={q} onPress={() => backTo(...placeOf(message))} />
        ) : (
          <FoundInAnyRoom message={message} q={q} />
        )
      }
    />
  );
}
