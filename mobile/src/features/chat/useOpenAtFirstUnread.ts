import { useEffect, useState } from 'react';
import { useChatClient } from './ChatProvider';
import type { MessageRowModel, UnreadRange } from './message-rows';
import type { Timeline } from './timeline';

/** A room that is further behind than this opens at its latest message. */
const MOST_UNREAD = 200;

interface Opening {
  /** How many rows, from the latest, reach back to the first unread message. */
  span: number | undefined;
  /** Until this is false, the list holds only those rows, so that its far end is the place to open at. */
  isSeeking: boolean;
  /** The list has got there, or the reader has moved it first. */
  settle(): void;
}

/** Opens a room at its first unread message, loading the history down to it. `rows` are latest first. */
export function useOpenAtFirstUnread(
  timeline: Timeline | undefined,
  unread: UnreadRange | null,
  rows: MessageRowModel[],
): Opening {
  const { timelines } = useChatClient();
  const [settled, setSettled] = useState<Pick<Opening, 'span'>>();
  const isWanted = !settled && !!unread && !!timeline && unread.through - unread.after <= MOST_UNREAD;
  const isCaughtUp = isWanted && timeline.throughSeq >= unread.through;
  const oldest = timeline?.messages[0]?.seq ?? 0;
  const isShort = isCaughtUp && timeline.hasOlder && oldest > unread.after + 1;
  const roomId = timeline?.roomId;

  useEffect(() => {
    if (roomId && isShort) void timelines.loadOlder(roomId);
  }, [timelines, roomId, isShort, oldest]);

  const index = isCaughtUp && !isShort ? rows.findIndex(({ isFirstUnread }) => isFirstUnread) : -1;
  const span = settled ? settled.span : index < 0 ? undefined : index + 1;
  return { span, isSeeking: !settled && span !== undefined, settle: () => setSettled(settled ?? { span }) };
}
