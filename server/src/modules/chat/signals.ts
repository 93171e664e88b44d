import { chatEvents } from '@hanin/contract/chat';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { notBlocked, VIEWER } from '../members/visibility';
import { audience, requireMembership, ROOM, type Membership } from './membership';
import { roomMembers, rooms } from './tables';

const SEQ = sql.placeholder('seq');

const advanceQuery = prepared((db) =>
  db
    .update(roomMembers)
    .set({ readSeq: sql`${SEQ}` })
    .where(and(eq(roomMembers.roomId, ROOM), eq(roomMembers.userId, VIEWER), lt(roomMembers.readSeq, SEQ)))
    .returning({ seq: roomMembers.readSeq }),
);

const otherMembersQuery = prepared((db) =>
  db
    .select({ ids: sql<string | null>`${audience(notBlocked(VIEWER, roomMembers.userId))}` })
    .from(rooms)
    .where(eq(rooms.id, ROOM)),
);

/** The others who are told that a member reads or types. A stranger is not, and nor is a whole lounge. */
async function signalRecipients(
  ctx: Context,
  viewerId: string,
  roomId: string,
  membership: Membership,
): Promise<string[]> {
  if (membership.facesStranger || membership.kind === 'lounge') return [];
  const [room] = await otherMembersQuery(ctx).execute({ viewerId, roomId });
  return room?.ids?.split(',').filter((id) => id !== viewerId) ?? [];
}

export async function markRead(ctx: Context, viewerId: string, mark: { roomId: string; seq: number }): Promise<void> {
  const { roomId } = mark;
  const membership = await requireMembership(ctx, viewerId, roomId);
  const [moved] = await advanceQuery(ctx).execute({ viewerId, roomId, seq: Math.min(mark.seq, membership.lastSeq) });
  if (!moved) return;
  const told = [viewerId, ...(await signalRecipients(ctx, viewerId, roomId, membership))];
  ctx.live.send(told, chatEvents.wasRead, { roomId, seq: moved.seq, userId: viewerId });
}

export async function signalTyping(ctx: Context, viewerId: string, roomId: string): Promise<void> {
  const membership = await requireMembership(ctx, viewerId, roomId);
  if (membership.kind === 'direct')
    ctx.live.send(await signalRecipients(ctx, viewerId, roomId, membership), chatEvents.typing, { roomId });
}
