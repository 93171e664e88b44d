import type { SnapshotLine } from '@hanin/contract/content';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { rooms } from '../chat/tables';
import { nicknameOf } from '../members/nicknames';
import { listSessions } from './session-lists';

/**
 * The notes and reasons of the coming sessions, as far as the reporter can read them. Each names the host or co-host
 * who wrote it, and is dated with its session's start.
 */
export async function sessionTexts(ctx: Context, reporterId: string, meetupId: string): Promise<SnapshotLine[]> {
  const coming = await listSessions(ctx, reporterId, meetupId).catch((error: unknown) => {
    if (error instanceof Refusal) return [];
    throw error;
  });
  const written = coming.flatMap(({ startAt, note, noteBy, cancelReason, cancelReasonBy }) => [
    { startAt, text: note, senderId: noteBy },
    { startAt, text: cancelReason, senderId: cancelReasonBy },
  ]);
  const lines: SnapshotLine[] = [];
  for (const { startAt, text, senderId } of written) {
    if (!text || !senderId) continue;
    const nickname = await nicknameOf(ctx, senderId);
    lines.push({ senderId, nickname, text, photoUrl: null, sentAt: startAt.toISOString(), reported: false });
  }
  return lines;
}

/** As `sessionTexts`, for the meetup that a chat belongs to. Any other chat has none. */
export async function sessionTextsOfRoom(ctx: Context, reporterId: string, roomId: string): Promise<SnapshotLine[]> {
  const [room] = await ctx.db.select({ meetupId: rooms.meetupId }).from(rooms).where(eq(rooms.id, roomId));
  return room?.meetupId ? sessionTexts(ctx, reporterId, room.meetupId) : [];
}
