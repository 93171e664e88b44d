import type { SnapshotLine } from '@hanin/contract/content';
import { DAY } from '@hanin/contract/time';
import { and, asc, desc, eq, gt, inArray, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import type { Context } from '../../platform/context';
import { users } from '../members/tables';
import { pairOf } from './direct';
import { notWithheldFrom } from './message-rows';
import { setMessageHidden } from './retraction';
import { messages, pastStays, roomMembers, rooms } from './tables';

const AROUND = 5;
const RECENT_LINES = 20;
const RECENT_MS = 30 * DAY;

/** The message reached the member when it was sent, whatever has happened between them since. */
function reached(userId: string): SQL | undefined {
  return and(
    isNull(messages.system),
    ne(messages.state, 'deleted'),
    notWithheldFrom(userId),
    sql`(exists (select from ${roomMembers} where ${roomMembers.roomId} = ${messages.roomId}
        and ${roomMembers.userId} = ${userId} and ${roomMembers.joinedSeq} < ${messages.seq})
      or exists (select from ${pastStays} where ${pastStays.roomId} = ${messages.roomId}
        and ${pastStays.userId} = ${userId} and ${messages.seq} between ${pastStays.joinedSeq} + 1 and ${pastStays.leftSeq}))`,
  );
}

type Line = SnapshotLine & { roomId: string; seq: number };

async function linesSeenBy(
  ctx: Context,
  userId: string,
  which: (SQL | undefined)[],
  limit: number,
  first = desc,
): Promise<Line[]> {
  const rows = await ctx.db
    .select({
      roomId: messages.roomId,
      seq: messages.seq,
      senderId: users.id,
      nickname: users.nickname,
      text: messages.text,
      photoUrl: messages.photoUrl,
      sentAt: messages.createdAt,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(and(reached(userId), ...which))
    .orderBy(first(messages.seq))
    .limit(limit);
  return rows
    .sort((a, b) => a.seq - b.seq)
    .map((row) => ({ ...row, sentAt: row.sentAt.toISOString(), reported: false }));
}

const withoutPlace = ({ roomId, seq, ...line }: Line): SnapshotLine => line;

export const messageModeration: ContentKind['moderation'] = {
  async snapshot(ctx, reporter, id) {
    const [line] = await linesSeenBy(ctx, reporter.id, [eq(messages.id, id)], 1);
    if (!line) return null;
    const inRoom = eq(messages.roomId, line.roomId);
    const before = await linesSeenBy(ctx, reporter.id, [inRoom, lt(messages.seq, line.seq)], AROUND);
    const after = await linesSeenBy(ctx, reporter.id, [inRoom, gt(messages.seq, line.seq)], AROUND, asc);
    return {
      authorId: line.senderId,
      text: line.text ?? '',
      photoUrls: line.photoUrl ? [line.photoUrl] : [],
      conversation: [...before, { ...line, reported: true }, ...after].map(withoutPlace),
    };
  },
  setHidden: setMessageHidden,
};

/**
 * The latest messages between two members that the reporter could see: in the given room, or else in
 * their direct one. What other members of a group wrote is left out.
 */
export async function recentConversation(
  ctx: Context,
  reporterId: string,
  otherId: string,
  roomId?: string,
): Promise<SnapshotLine[]> {
  const direct = sql`(select ${rooms.id} from ${rooms} where ${rooms.pair} = ${pairOf(reporterId, otherId)})`;
  const which = [eq(messages.roomId, roomId ?? direct), inArray(messages.senderId, [reporterId, otherId])];
  return (await linesSeenBy(ctx, reporterId, which, RECENT_LINES)).map(withoutPlace);
}

/** The members to whom this one delivered a direct message in the last 30 days. */
export async function recentlyMessagedBy(ctx: Context, userId: string): Promise<string[]> {
  const rows = await ctx.db
    .selectDistinct({ id: roomMembers.userId })
    .from(messages)
    .innerJoin(roomMembers, and(eq(roomMembers.roomId, messages.roomId), eq(roomMembers.peerId, userId)))
    .where(
      and(
        eq(messages.senderId, userId),
        gt(messages.createdAt, new Date(ctx.clock.now().getTime() - RECENT_MS)),
        notWithheldFrom(roomMembers.userId),
      ),
    );
  return rows.map(({ id }) => id);
}
