import type { SnapshotLine } from '@hanin/contract/content';
import { and, asc, desc, eq, gt, inArray, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import type { Context } from '../../platform/context';
import { users } from '../members/tables';
import { pairOf } from './direct';
import { notWithheldFrom, photosOfMessage, wordsOfMessage } from './message-rows';
import { setMessageHidden } from './retraction';
import { messages, pastStays, roomMembers, rooms } from './tables';

const AROUND = 5;
const RECENT_LINES = 20;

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

type Line = Omit<SnapshotLine, 'photoUrl'> & { roomId: string; seq: number; photoUrls: string[] };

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
      text: wordsOfMessage,
      photoUrls: photosOfMessage,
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

/** A line of evidence holds one photo, so an album takes a line for each. */
function toEvidence({ roomId, seq, photoUrls: [first, ...more], ...line }: Line): SnapshotLine[] {
  return [{ ...line, photoUrl: first ?? null }, ...more.map((photoUrl) => ({ ...line, text: null, photoUrl }))];
}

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
      photoUrls: line.photoUrls,
      link: `/rooms/${line.roomId}`,
      conversation: [...before, { ...line, reported: true }, ...after].flatMap(toEvidence),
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
  return (await linesSeenBy(ctx, reporterId, which, RECENT_LINES)).flatMap(toEvidence);
}

/** The latest messages of a meetup's chat that the reporter could see. There are none if the room is another's. */
export async function recentGroupChat(
  ctx: Context,
  reporterId: string,
  meetupId: string,
  roomId: string,
): Promise<SnapshotLine[]> {
  if ((await ctx.db.$count(rooms, and(eq(rooms.id, roomId), eq(rooms.meetupId, meetupId)))) === 0) return [];
  return (await linesSeenBy(ctx, reporterId, [eq(messages.roomId, roomId)], RECENT_LINES)).flatMap(toEvidence);
}

/** The recipients in these direct rooms to whom the sender has delivered a message since a time, and when last. */
export async function messagedSince(
  ctx: Context,
  senderId: string,
  roomIds: string[],
  since: Date,
): Promise<{ userId: string; roomId: string; firstAt: Date; lastAt: Date }[]> {
  // The sender is given as "not the recipient", so that the query reads this room and not all that they ever sent.
  const delivered = and(
    eq(messages.roomId, rooms.id),
    ne(messages.senderId, roomMembers.userId),
    notWithheldFrom(roomMembers.userId),
  );
  const lastAt: SQL<Date | null> =
    sql`(select ${messages.createdAt} from ${messages} where ${delivered} order by ${messages.seq} desc limit 1)`.mapWith(
      messages.createdAt,
    );
  const rows = await ctx.db
    .select({ userId: roomMembers.userId, roomId: rooms.id, firstAt: rooms.createdAt, lastAt })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(eq(roomMembers.peerId, senderId), inArray(roomMembers.roomId, roomIds), gt(rooms.lastMessageAt, since)));
  return rows.flatMap((row) => (row.lastAt && row.lastAt > since ? [{ ...row, lastAt: row.lastAt }] : []));
}
