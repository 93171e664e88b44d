import type { Message, Reader } from '@hanin/contract/chat';
import { wallClock } from '@hanin/contract/time';
import { scamsIn, type Scam } from '@/features/safety/scam-cues';

/** A message and how it sits among its neighbours. All else is a primitive, so that an unchanged row is not drawn again. */
export interface MessageRowModel {
  message: Message;
  /** The reader's wall clock at sending. */
  local: string;
  startsDay: boolean;
  isFirstUnread: boolean;
  /** The first of a run from one sender carries the name. */
  startsRun: boolean;
  showsTime: boolean;
  unreadBy: number;
  scam: Scam | undefined;
}

/** The seqs that were unread when the room was opened. */
export interface UnreadRange {
  after: number;
  through: number;
}

interface RowSetting {
  readerId: string;
  timeZone: string;
  readers: Reader[];
  unread: UnreadRange | null;
  warnsOfScams: boolean;
}

const facts = new WeakMap<Message, { local: string; scams: Scam[] }>();

function factsOf(message: Message, timeZone: string): { local: string; scams: Scam[] } {
  const known = facts.get(message) ?? {
    local: wallClock(message.createdAt, timeZone),
    scams: scamsIn(message.text ?? ''),
  };
  facts.set(message, known);
  return known;
}

export function toRows(messages: Message[], setting: RowSetting): MessageRowModel[] {
  const { readerId, timeZone, readers, unread, warnsOfScams } = setting;
  const localOf = (message?: Message): string => (message ? factsOf(message, timeZone).local : '');
  const isFromOther = ({ senderId, system }: Message): boolean => !system && senderId !== readerId;
  const firstUnread =
    unread && messages.find((each) => each.seq > unread.after && each.seq <= unread.through && isFromOther(each));
  const continues = (earlier?: Message, later?: Message): boolean =>
    !!earlier &&
    !!later &&
    !earlier.system &&
    !later.system &&
    earlier.senderId === later.senderId &&
    later !== firstUnread;
  const warned = new Set<Scam>();

  return messages.map((message, index) => {
    const [previous, next] = [messages[index - 1], messages[index + 1]];
    const { local, scams } = factsOf(message, timeZone);
    const startsDay = local.slice(0, 10) !== localOf(previous).slice(0, 10);
    // Each kind of scam is pointed out once a day.
    if (startsDay) warned.clear();
    const scam = warnsOfScams && isFromOther(message) ? scams.find((each) => !warned.has(each)) : undefined;
    if (scam) warned.add(scam);
    return {
      message,
      local,
      startsDay,
      isFirstUnread: message === firstUnread,
      startsRun: startsDay || !continues(previous, message),
      showsTime: !continues(message, next) || localOf(next) !== local,
      unreadBy: readers.filter(
        ({ userId, readSeq }) => userId !== readerId && userId !== message.senderId && readSeq < message.seq,
      ).length,
      scam,
    };
  });
}
