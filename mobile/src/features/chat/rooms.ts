import { chatRoutes, type Message, type Room, type RoomFilter, type RoomPage } from '@hanin/contract/chat';
import { hashKey, type InfiniteData } from '@tanstack/react-query';
import { keyOf, usePagedApi, type PagesQuery } from '@/lib/queries';
import type { Target } from '@/navigation/types';
import { queryClient } from '@/services/query-client';
import { roomIn, type ListPatch } from './room-list-patches';

const INPUT = { query: {} };
const queryKey = [...keyOf(chatRoutes.rooms, INPUT), 'pages'];

/** For queries that hold messages outside a timeline. No deletion would reach a saved copy of them. */
export const NEVER_SAVED = { gcTime: 0, meta: { persist: false } };

/** A message's room, opened at that message. */
export function placeOf({ roomId, seq }: Message): Target {
  return ['ChatRoom', { id: roomId, at: String(seq) }];
}

export function useRooms(filter?: RoomFilter): PagesQuery<RoomPage> {
  return usePagedApi(chatRoutes.rooms, filter ? { query: { filter } } : INPUT);
}

export function useListedRoom(roomId: string): Room | undefined {
  return roomIn(useRooms().data?.pages, ({ id }) => id === roomId);
}

export function useTotalUnread(): number {
  return useRooms().data?.pages[0]?.totalUnread ?? 0;
}

const cachedList = (): InfiniteData<RoomPage> | undefined => queryClient.getQueryData(queryKey);

/** A room as the Chats list has it now. */
export function listedRoom(isWanted: (room: Room) => boolean): Room | undefined {
  return roomIn(cachedList()?.pages, isWanted);
}

let backlog: ListPatch[] = [];

/** A fetch under way may predate the events, so they wait for its result. */
function applyBacklog(): void {
  if (backlog.length === 0 || queryClient.getQueryState(queryKey)?.fetchStatus === 'fetching') return;
  const list = cachedList();
  const pages = backlog.reduce<RoomPage[] | null>((patched, patch) => patched && patch(patched), list?.pages ?? null);
  backlog = [];
  if (!list || !pages) void queryClient.invalidateQueries({ queryKey });
  else if (pages !== list.pages) {
    queryClient.setQueryData(queryKey, { ...list, pages });
    // Only the whole list is patched. A filtered one is fetched again.
    void queryClient.invalidateQueries({ queryKey, predicate: ({ queryHash }) => queryHash !== hashKey(queryKey) });
  }
}

export function patchRooms(patch: ListPatch): void {
  backlog.push(patch);
  applyBacklog();
}

/** Applies waiting patches after each fetch, until the returned function is called. */
export function keepRoomsPatched(): () => void {
  const hash = hashKey(queryKey);
  const unsubscribe = queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryHash === hash && backlog.length > 0) setTimeout(applyBacklog);
  });
  return () => {
    backlog = [];
    unsubscribe();
  };
}
