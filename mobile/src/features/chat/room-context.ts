import type { Message, RoomDetail } from '@hanin/contract/chat';
import { createContext } from 'react';

/** What the messages of a room need from the screen around them. */
export interface RoomScope {
  organisers: RoomDetail['organisers'];
  /** False while the member is suspended or the room is closed, when no reply, reaction or vote would be taken. */
  canWrite: boolean;
  reply(message: Message): void;
  followQuote(seq: number): void;
  showResponders(message: Message, kind: 'reactions' | 'votes'): void;
}

export const RoomContext = createContext<RoomScope>({
  organisers: [],
  canWrite: false,
  reply: () => undefined,
  followQuote: () => undefined,
  showResponders: () => undefined,
});

export function roleOf(
  organisers: RoomDetail['organisers'] | undefined,
  userId: string | null,
): 'host' | 'cohost' | undefined {
  return organisers?.find((each) => each.userId === userId)?.role;
}
