import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useChatClient } from './ChatProvider';
import { roomRead } from './room-list-patches';
import { patchRooms } from './rooms';

/** A busy room is marked read at most this often. */
const MARK_EVERY_MS = 300;

const subscribe = (onChange: () => void): (() => void) => focusManager.subscribe(onChange);

/** Loads a room, and marks it read through `seq` for as long as it is on screen with the app in front. */
export function useMarkAsRead(roomId: string | undefined, seq = 0): void {
  const client = useChatClient();
  const isInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const isOnScreen = useIsFocused() && isInFront;
  const latestSeq = useEffectEvent(() => seq);

  useEffect(() => (roomId ? client.timelines.open(roomId) : undefined), [client, roomId]);

  useEffect(() => {
    if (!roomId || !isOnScreen) return;
    let marked = 0;
    const mark = (): void => {
      if (latestSeq() <= marked) return;
      marked = latestSeq();
      client.markRead(roomId, marked);
      patchRooms(roomRead({ roomId, seq: marked }));
    };
    const timer = setInterval(mark, MARK_EVERY_MS);
    const unwatch = client.watch(roomId);
    return () => {
      clearInterval(timer);
      mark();
      unwatch();
    };
  }, [client, roomId, isOnScreen]);
}
