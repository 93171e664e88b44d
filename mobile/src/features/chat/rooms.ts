import { chatRoutes, type Message } from '@hanin/contract/chat';
import { say } from '@hanin/contract/language';
import type { RouteOutput } from '@hanin/contract/route';
import { useNameOf } from '@/features/members/strings';
import { useLanguage } from '@/i18n/language';
import { usePagedApi, type PagesQuery } from '@/lib/queries';

export function useRooms(): PagesQuery<RouteOutput<typeof chatRoutes.rooms>> {
  return usePagedApi(chatRoutes.rooms, { query: {} });
}

export function useTotalUnread(): number {
  return useRooms().data?.pages[0]?.totalUnread ?? 0;
}

/** Gives what a message says, with a system line in the reader's language. */
export function useWordsOf(): (message: Message) => string {
  const language = useLanguage();
  const nameOf = useNameOf();
  return ({ system, sender, text }) => (system ? say(system, language, { name: nameOf(sender) }) : (text ?? ''));
}
