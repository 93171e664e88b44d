import { chatRoutes, type Room, type RoomPage } from '@hanin/contract/chat';
import { hashKey, type InfiniteData } from '@tanstack/react-query';
import { keyOf, usePagedApi, type PagesQuery } from '@/lib/queries';
import { queryClient } from '@/services/query-client';
import { roomIn, type ListPatch } from './room-list-patches';

const INPUT = { query: {} };
const queryKey = [...keyOf(chatRoutes.rooms, INPUT), 'pages'];

export function useRooms(): PagesQuery<RoomPage> {
  return usePagedApi(chatRoutes.rooms, INPUT);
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
  else if (pages !== list.pages) queryClient.setQueryData(queryKey, { ...list, pages });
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
