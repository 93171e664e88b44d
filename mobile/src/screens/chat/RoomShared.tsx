import { chatRoutes, SHARED_KINDS, type Message } from '@hanin/contract/chat';
import type { ReactElement, ReactNode } from 'react';
import { HairlineRow } from '@/components/HairlineRow';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { LinkedText } from '@/components/LinkedText';
import { Segments } from '@/components/Segments';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Album } from '@/features/chat/Album';
import { FoundRow } from '@/features/chat/FoundRow';
import { NEVER_SAVED, placeOf } from '@/features/chat/rooms';
import { useRoom } from '@/features/chat/useRoom';
import { chatStrings, useSentWhen } from '@/features/chat/wording';
import { useNameOf } from '@/features/members/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { findLinks } from '@/lib/links';
import { usePagedApi } from '@/lib/queries';
import { backTo } from '@/navigation/navigate';
import { useParams, useSetParams } from '@/navigation/params';

const strings = defineStrings({
  title: ['모아 보기', 'Shared in this chat'],
  photos: ['사진', 'Photos'],
  links: ['링크', 'Links'],
  notices: ['공지', 'Notices'],
  polls: ['투표', 'Polls'],
  bills: ['정산', 'Bills'],
  empty: ['아직 올라온 것이 없어요', 'Nothing here yet'],
  emptyHint: ['대화에 올리면 여기에 모여요.', 'Post one in the chat, and it is listed here.'],
});

const linksIn = ({ text }: Message): string[] => findLinks(text ?? '').map(({ url }) => url);

/** For content that is tapped itself, so that the way to its message needs a button. */
function SharedRow({ message, children }: { message: Message; children: ReactNode }): ReactElement {
  const t = useStrings(chatStrings);
  const name = useNameOf()(message.sender);
  const when = useSentWhen()(message.createdAt);
  return (
    <HairlineRow
      detail={`${name} · ${when}`}
      end={
        <IconButton
          icon="chatbubble-outline"
          size={20}
          tone="muted"
          label={t('showInChat')}
          onPress={() => backTo(...placeOf(message))}
        />
      }
    >
      {children}
    </HairlineRow>
  );
}

export function RoomShared(): ReactElement {
  const t = useStrings(strings);
  const { id, kind: asked } = useParams<'RoomShared'>();
  const setParams = useSetParams<'RoomShared'>();
  const kind = SHARED_KINDS.find((each) => each === asked) ?? 'photos';
  const { room } = useRoom(id);
  // As in the room, a stranger's photos are covered and their links are plain text.
  const isGuarded = room?.isRequest ?? true;

  function row(message: Message): ReactElement {
    if (kind === 'photos')
      return (
        <SharedRow message={message}>
          <Album key={message.id} urls={message.photoUrls} isGuarded={isGuarded} />
        </SharedRow>
      );
    if (kind === 'links' && !isGuarded)
      return (
        <SharedRow message={message}>
          <LinkedText tone="accent" text={linksIn(message).join('\n')} />
        </SharedRow>
      );
    return <FoundRow message={message} onPress={() => backTo(...placeOf(message))} />;
  }

  return (
    <Screen header={<TitleBar title={t('title')} />}>
      <Segments
        values={room?.kind === 'group' ? SHARED_KINDS : (['photos', 'links'] as const)}
        value={kind}
        labelOf={t}
        onChange={(chosen) => setParams({ kind: chosen })}
      />
      <PagedList
        key={kind}
        flush
        query={usePagedApi(chatRoutes.shared, { params: { id }, query: { kind } }, NEVER_SAVED)}
        skeleton="textRows"
        keep={(message) => kind !== 'links' || linksIn(message).length > 0}
        renderItem={row}
        empty={<Blank icon="chatbubbles-outline" title={t('empty')} hint={t('emptyHint')} />}
      />
    </Screen>
  );
}
