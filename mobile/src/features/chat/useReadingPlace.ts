import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';
import { toast } from '@/components/overlays/store';
import { commonStrings } from '@/i18n/common';
import { stringsNow } from '@/i18n/strings';
import { useParams, useSetParams } from '@/navigation/params';
import type { ChatClient } from './chat-client';
import { useChatClient } from './ChatProvider';
import { ReadingPlace } from './reading-place';
import { roomRead } from './room-list-patches';
import { listedRoom, patchRooms } from './rooms';
import { chatStrings } from './wording';

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

function placeIn(client: ChatClient, roomId: string): ReadingPlace {
  return new ReadingPlace(client, roomId, listedRoom(({ id }) => id === roomId)?.readSeq ?? 0, {
    onRead: (seq, unread) => patchRooms(roomRead({ roomId, seq, unread })),
    onJumpFailed: (cause) =>
      toast(cause === 'unseen' ? stringsNow(chatStrings)(cause) : stringsNow(commonStrings)(cause)),
  });
}

/** Opens a room: at the message that the address names in `at`, or else at the first unread one. */
export function useReadingPlace(roomId: string | undefined): ReadingPlace | undefined {
  const client = useChatClient();
  const place = useMemo(() => (roomId ? placeIn(client, roomId) : undefined), [client, roomId]);
  const isInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const isOnScreen = useIsFocused() && isInFront;
  const { at } = useParams<'ChatRoom'>();
  const setParams = useEffectEvent(useSetParams<'ChatRoom'>());

  useEffect(() => place?.open(), [place]);

  useEffect(() => {
    if (!place || !at) return;
    if (/^\d{1,9}$/.test(at)) place.jumpTo(Number(at));
    // The same search result can then be chosen again, and a reload goes back to the first unread message.
    setParams({ at: undefined });
  }, [place, at]);

  useEffect(() => {
    if (!place || !isOnScreen) return;
    const unwatch = client.watch(place.roomId);
    place.setOnScreen(true);
    return () => {
      place.setOnScreen(false);
      unwatch();
    };
  }, [client, place, isOnScreen]);

  return place;
}
