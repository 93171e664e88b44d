import type { Message, Reader } from '@hanin/contract/chat';
import { wallClock } from '@hanin/contract/time';
import { scamsIn, type Scam } from '@/features/safety/scam-cues';

/** A message and how it sits among its neighbours. Most values are primitives, so an unchanged row is not drawn again. */
export interface MessageRowModel {
  message: Message;
  /** A run of joins and leaves shares one row. This is the whole run, which `message` begins. */
  folded: Message[] | undefined;
  lastSeq: number;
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

interface RowSetting {
  readerId: string;
  timeZone: string;
  readers: Reader[];
  dividerSeq: number | undefined;
  warnsOfScams: boolean;
}

const facts = new WeakMap<Message, { local: string; scams: Scam[] }>();

function factsOf(message: Message, timeZone: string): { local: string; scams: Scam[] } {
  const known = facts.get(message) ?? {
    local: wallClock(message.createdAt, timeZone),
    scams: scamsIn([message, ...(message.poll?.choices ?? [])].map(({ text }) => text ?? '').join('\n')),
  };
  facts.set(message, known);
  return known;
}

const isJoinOrLeave = (message?: Message): boolean => message?.kind === 'joined' || message?.kind === 'left';

const hasRead = ({ readSeq, skippedSeqs }: Reader, seq: number): boolean =>
  readSeq >= seq && !skippedSeqs?.includes(seq);

export function toRows(messages: Message[], setting: RowSetting): MessageRowModel[] {
  const { readerId, timeZone, readers, dividerSeq, warnsOfScams } = setting;
  const localOf = (message?: Message): string => (message ? factsOf(message, timeZone).local : '');
  const continues = (earlier?: Message, later?: Message): boolean =>
    !!earlier &&
    !!later &&
    !earlier.system &&
    !later.system &&
    earlier.senderId === later.senderId &&
    later.seq !== dividerSeq;
  const warned = new Set<Scam>();
  const rows: MessageRowModel[] = [];

  for (const [index, message] of messages.entries()) {
    const [previous, next, lastRow] = [messages[index - 1], messages[index + 1], rows.at(-1)];
    const { seq, senderId } = message;
    const { local, scams } = factsOf(message, timeZone);
    if (lastRow && isJoinOrLeave(previous) && isJoinOrLeave(message)) {
      lastRow.folded = [...(lastRow.folded ?? [lastRow.message]), message];
      lastRow.lastSeq = seq;
      continue;
    }
    const startsDay = local.slice(0, 10) !== lastRow?.local.slice(0, 10);
    // Each kind of scam is pointed out once a day.
    if (startsDay) warned.clear();
    const scam = warnsOfScams && senderId !== readerId ? scams.find((each) => !warned.has(each)) : undefined;
    if (scam) warned.add(scam);
    rows.push({
      message,
      folded: undefined,
      lastSeq: seq,
      local,
      startsDay,
      isFirstUnread: seq === dividerSeq,
      startsRun: startsDay || !continues(previous, message),
      showsTime: !continues(message, next) || localOf(next) !== local,
      unreadBy: readers.filter((each) => each.userId !== readerId && each.userId !== senderId && !hasRead(each, seq))
        .length,
      scam,
    });
  }
  return rows;
}
