import { listedRoom } from './rooms';
import type { Timelines } from './timelines';

/** Drops or reloads each saved room that holds a banned member's messages, or a card about their item. */
export function forgetMessagesOf(timelines: Timelines, memberIds: string[]): void {
  const isBanned = (id: string | null | undefined): boolean => !!id && memberIds.includes(id);
  for (const [roomId, timeline] of Object.entries(timelines.store.getState())) {
    const hasTheirMessages = timeline?.messages.some(({ senderId }) => isBanned(senderId));
    if (hasTheirMessages || isBanned(listedRoom(({ id }) => id === roomId)?.peer?.id)) timelines.outdate(roomId);
  }
}
