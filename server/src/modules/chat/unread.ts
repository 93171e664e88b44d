// The one calculation behind a room's count, the tab's badge and the place at which a room opens.
// Each part is for a query over `rooms`. Those about mentions also need the viewer's row of `roomMembers`.
import { UNREAD_CAP } from '@hanin/contract/chat';
import { and, eq, gt, isNull, lte, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { messageIsVisible, shownState } from './message-rows';
import { messages, roomMembers, rooms } from './tables';

/** No count reads more messages than this, so that blocking a room's senders does not cause a walk through it all. */
const REACH = 2 * UNREAD_CAP;

/** The same for a page of history, in each direction. */
export const HISTORY_REACH = 2000;

/** The message counts as unread until the viewer's mark passes it. */
export const isUnread = and(isNull(messages.system), ne(messages.senderId, VIEWER), sql`${shownState} = 'shown'`);

/** The `from` and `where` of a subquery over the room's messages after a seq that the viewer may see. */
export function visibleAfter(seq: SQLWrapper, ...conditions: (SQL | undefined)[]): SQL {
  const inRange = and(eq(messages.roomId, rooms.id), gt(messages.seq, seq), lte(messages.seq, rooms.lastSeq));
  return sql`from ${messages} left join ${users} on ${users.id} = ${messages.senderId}
    where ${and(inRange, ...conditions, messageIsVisible)}`;
}

const countUpToCap = (rows: SQL): SQL<number> =>
  sql`(select count(*)::int from (select ${rows} order by ${messages.seq} limit ${UNREAD_CAP}) as unread)`;

export function countUnreadAfter(seq: SQLWrapper): SQL<number> {
  return countUpToCap(visibleAfter(sql`greatest(${seq}, ${rooms.lastSeq} - ${REACH})`, isUnread));
}

/** It looks among the messages that follow the seq, and if the viewer may see none of them, among the room's last. */
export function firstUnreadAfter(seq: SQLWrapper): SQL<number | null> {
  const firstAfter = (start: SQLWrapper): SQL => {
    const isInReach = lte(messages.seq, sql`${start}::bigint + ${HISTORY_REACH}`);
    return sql`(select ${messages.seq} ${visibleAfter(start, isUnread, isInReach)} order by ${messages.seq} limit 1)`;
  };
  return sql`coalesce(${firstAfter(seq)}, ${firstAfter(sql`greatest(${seq}, ${rooms.lastSeq} - ${HISTORY_REACH})`)})`;
}

export const mentionsViewer = sql`${messages.mentions} is not null
  and (${messages.mentionsEveryone} or ${VIEWER} = any(${messages.mentions}))`;

const unreadMentions = visibleAfter(roomMembers.readSeq, isUnread, mentionsViewer);

export const countUnreadMentions = countUpToCap(unreadMentions);

export const firstUnreadMention = sql<
  number | null
>`(select ${messages.seq} ${unreadMentions} order by ${messages.seq} limit 1)`;
