import { and, eq, gt, isNull, not, or, sql } from 'drizzle-orm';
import { isGone, notBlocked, VIEWER } from '../members/visibility';
import { messageIsVisible } from './message-rows';
import { messages, roomMembers, rooms } from './tables';

const mayReadItsMessage = and(
  gt(rooms.noticeSeq, roomMembers.joinedSeq),
  sql`exists (select from ${messages}
    where ${and(eq(messages.roomId, rooms.id), eq(messages.seq, rooms.noticeSeq), messageIsVisible)} offset 0)`,
);

/** A member whom the author has since blocked keeps a notice that they had received, as they keep its message. */
const isShown = or(
  isNull(rooms.noticeAuthorId),
  and(not(isGone(rooms.noticeAuthorId)), or(notBlocked(VIEWER, rooms.noticeAuthorId), mayReadItsMessage)),
);

/** For a query over `rooms` and the viewer's row of `roomMembers`. */
export const noticeColumns = {
  notice: sql<string | null>`case when ${isShown} then ${rooms.notice} end`,
  noticeSeq: sql<number | null>`case when ${mayReadItsMessage} then ${rooms.noticeSeq} end`,
};
