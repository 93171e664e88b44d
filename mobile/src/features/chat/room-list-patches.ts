import { UNREAD_CAP, type Message, type Room, type RoomPage } from '@hanin/contract/chat';

/**
 * Applies a live event to the loaded pages of the Chats list. It gives null when only the server can
 * tell the result. Applying one that the pages already reflect changes nothing.
 */
export type ListPatch = (pages: RoomPage[]) => RoomPage[] | null;

export function roomIn(pages: RoomPage[] | undefined, isWanted: (room: Room) => boolean): Room | undefined {
  return pages?.flatMap(({ items }) => items).find(isWanted);
}

function replaced(pages: RoomPage[], old: Room, room: Room): RoomPage[] {
  const movesUp = room.lastSeq > old.lastSeq;
  return pages.map((page, index) => ({
    ...page,
    items: movesUp
      ? [...(index === 0 ? [room] : []), ...page.items.filter(({ id }) => id !== room.id)]
      : page.items.map((each) => (each.id === room.id ? room : each)),
    totalUnread: page.totalUnread + (room.muted ? 0 : room.unread - old.unread),
  }));
}

export function messageArrived(message: Message, readerId: string): ListPatch {
  return (pages) => {
    const room = roomIn(pages, ({ id }) => id === message.roomId);
    if (!room || message.seq > room.lastSeq + 1) return null;
    if (message.seq <= room.lastSeq) return pages;
    const isUnread = !message.system && message.senderId !== readerId;
    return replaced(pages, room, {
      ...room,
      unread: Math.min(room.unread + Number(isUnread), UNREAD_CAP),
      lastSeq: message.seq,
      lastMessage: message,
      lastMessageAt: message.createdAt,
    });
  };
}

export function messageChanged(message: Message): ListPatch {
  return (pages) => {
    const room = roomIn(pages, ({ lastMessage }) => lastMessage?.id === message.id);
    return room ? replaced(pages, room, { ...room, lastMessage: message }) : pages;
  };
}

export function roomRead({ roomId, seq }: { roomId: string; seq: number }): ListPatch {
  return (pages) => {
    const room = roomIn(pages, ({ id }) => id === roomId);
    if (room && seq <= room.readSeq) return pages;
    if (!room || seq > room.lastSeq || (seq < room.lastSeq && room.unread > 0)) return null;
    return replaced(pages, room, { ...room, readSeq: seq, unread: 0 });
  };
}
