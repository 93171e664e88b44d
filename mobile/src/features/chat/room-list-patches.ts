import { UNREAD_CAP, type Message, type Room, type RoomPage } from '@hanin/contract/chat';
import { countsAsUnread, mentionsMember } from '@hanin/contract/messages';

/**
 * Applies a live event to the loaded pages of the Chats list. It gives null when only the server can
 * tell the result. Applying one that the pages already reflect changes nothing.
 */
export type ListPatch = (pages: RoomPage[]) => RoomPage[] | null;

export function roomIn(pages: RoomPage[] | undefined, isWanted: (room: Room) => boolean): Room | undefined {
  return pages?.flatMap(({ items }) => items).find(isWanted);
}

/** What a room adds to the tab's badge. */
export function badgeOf({ muted, unread = 0, unreadMentions = 0 }: Partial<Room>): number {
  return muted ? unreadMentions : unread;
}

function replaced(pages: RoomPage[], old: Room, room: Room): RoomPage[] {
  function movedUp(items: Room[], isFirstPage: boolean): Room[] {
    const others = items.filter(({ id }) => id !== room.id);
    return isFirstPage ? [room, ...others].sort((a, b) => Number(b.pinned) - Number(a.pinned)) : others;
  }
  return pages.map((page, index) => ({
    ...page,
    items:
      room.lastSeq > old.lastSeq
        ? movedUp(page.items, index === 0)
        : page.items.map((each) => (each.id === room.id ? room : each)),
    totalUnread: page.totalUnread + badgeOf(room) - badgeOf(old),
  }));
}

export function messageArrived(message: Message, readerId: string): ListPatch {
  return (pages) => {
    const room = roomIn(pages, ({ id }) => id === message.roomId);
    if (!room || message.seq > room.lastSeq + 1) return null;
    if (message.seq <= room.lastSeq) return pages;
    const isUnread = countsAsUnread(message, readerId);
    const isMention = isUnread && mentionsMember(message, readerId);
    return replaced(pages, room, {
      ...room,
      unread: Math.min(room.unread + Number(isUnread), UNREAD_CAP),
      unreadMentions: room.unreadMentions + Number(isMention),
      mentionSeq: room.mentionSeq ?? (isMention ? message.seq : null),
      lastSeq: message.seq,
      lastMessage: message,
      lastMessageAt: message.createdAt,
    });
  };
}

/** A message that goes or comes back changes the counts and the order, which the server works out. */
export function messageChanged(message: Message): ListPatch {
  return (pages) => {
    const room = roomIn(pages, ({ lastMessage }) => lastMessage?.id === message.id);
    if (message.state !== 'shown' || (room && room.lastMessage?.state !== 'shown')) return null;
    return room ? replaced(pages, room, { ...room, lastMessage: message }) : pages;
  };
}

/** `unread` is how many messages remain after the mark, if the device knows. */
export function roomRead({ roomId, seq, unread }: { roomId: string; seq: number; unread?: number }): ListPatch {
  return (pages) => {
    const room = roomIn(pages, ({ id }) => id === roomId);
    if (room && seq <= room.readSeq) return pages;
    if (!room || seq > room.lastSeq) return null;
    const remaining = seq === room.lastSeq || room.unread === 0 ? 0 : unread;
    const passesMention = room.mentionSeq !== null && seq >= room.mentionSeq;
    if (remaining === undefined || (passesMention && remaining > 0 && room.unreadMentions > 1)) return null;
    const mentions = passesMention && { unreadMentions: 0, mentionSeq: null };
    return replaced(pages, room, { ...room, ...mentions, readSeq: seq, unread: Math.min(remaining, UNREAD_CAP) });
  };
}
