import { loungeCountEvent } from '@hanin/contract/audiences';
import { chatRoutes } from '@hanin/contract/chat';
import { homeRoutes } from '@hanin/contract/home';
import { showOptimistically } from '@/lib/optimistic';
import { changeCached } from '@/lib/queries';
import { onServerEvent } from '@/services/socket';

/** Keeps each lounge's count current on Home and in Chats, without fetching. Returns the function that stops it. */
export function followLoungeCounts(): () => void {
  return onServerEvent(loungeCountEvent, ({ roomId, memberCount }) => {
    const finish = showOptimistically([
      changeCached(chatRoutes.room, { params: { id: roomId } }, (room) => ({ ...room, memberCount })),
      changeCached(chatRoutes.rooms, {}, (page) => ({
        ...page,
        items: page.items.map((room) => (room.id === roomId ? { ...room, memberCount } : room)),
      })),
      changeCached(homeRoutes.read, {}, (home) =>
        home.lounge?.roomId === roomId ? { ...home, lounge: { ...home.lounge, memberCount } } : home,
      ),
    ]);
    finish(true);
  });
}
