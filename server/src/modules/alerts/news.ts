import { ALERT_LIMITS, type Alerts } from '@hanin/contract/alerts';
import type { Language } from '@hanin/contract/language';
import { MINUTE } from '@hanin/contract/time';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { listLatest } from '../chat/history';
import { listRooms } from '../chat/room-list';
import { listSchedule } from '../meetups/my-schedule';
import { countUnread, listInbox } from '../notifications/inbox';
import { readSettings } from '../notifications/settings';

type Answer = z.input<typeof Alerts>;
type ListedRoom = Awaited<ReturnType<typeof listRooms>>['items'][number];

/** A large region's notification is stored some time after its date, so each check overlaps the one before. */
const OVERLAP = 10 * MINUTE;
const LATEST_ROOMS = 50;

async function withUnreadMessage(
  ctx: Context,
  viewerId: string,
  rooms: ListedRoom[],
  since: Date,
): Promise<Answer['rooms']> {
  const found: Answer['rooms'] = [];
  const withNews = rooms.filter(
    (room) => (room.muted ? room.unreadMentions : room.unread) > 0 && room.lastMessageAt > since,
  );
  for (const room of withNews.slice(0, ALERT_LIMITS.rooms)) {
    const { items } = await listLatest(ctx, viewerId, room.id, {
      kind: room.muted ? 'mentions' : 'received',
      limit: 1,
    });
    const [message] = items;
    if (message && message.seq > room.readSeq && message.createdAt > since) found.push({ ...room, message });
  }
  return found;
}

/** Built from the lists that the app's screens read, so blocks, bans and hidden items apply just as they do there. */
export async function readAlerts(ctx: Context, viewerId: string, language: Language, since: Date): Promise<Answer> {
  const nextSince = later(ctx.clock.now(), -OVERLAP);
  // Nobody waits for this answer, so its queries take one connection at a time.
  const settings = await readSettings(ctx, viewerId);
  const unread = await countUnread(ctx, viewerId);
  const inbox =
    unread.count > 0 ? (await listInbox(ctx, viewerId, language, { limit: ALERT_LIMITS.notifications })).items : [];
  const chats = await listRooms(ctx, viewerId, { limit: LATEST_ROOMS });
  return {
    notifications: inbox.filter((item) => !item.read && item.createdAt > since),
    rooms: settings.message ? await withUnreadMessage(ctx, viewerId, chats.items, since) : [],
    sessions: settings.reminder ? await listSchedule(ctx, viewerId) : [],
    badge: unread.count + chats.totalUnread,
    nextSince,
  };
}
