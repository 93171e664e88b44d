import { chatRoutes, type Room, type RoomDetail } from '@hanin/contract/chat';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/lib/queries';
import { isWithheld } from '@/services/query-client';
import { listedRoom } from './rooms';

/** The Chats list has all of a room but its detail, which lets the room open at once, and offline. */
export type ShownRoom = Room & Partial<RoomDetail>;

export function useRoom(id: string | undefined): { room: ShownRoom | undefined; query: UseQueryResult<RoomDetail> } {
  const query = useApi(chatRoutes.room, { params: { id: id ?? '' } }, { enabled: !!id });
  const room = isWithheld(query.error) ? undefined : (query.data ?? listedRoom((each) => each.id === id));
  return { room, query };
}
