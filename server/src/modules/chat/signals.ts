import { chatEvents } from '@hanin/contract/chat';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { notBlocked, VIEWER } from '../members/visibility';
import { audience, requireMembership, ROOM, type Membership } from './membership';
import { messages, roomMembers, rooms } from './tables';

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

const skippedSendersQuery = prepared((db) =>
  db
    .selectDistinct({ id: messages.senderId })
    .from(messages)
    .where(
      and(
        eq(messages.roomId, ROOM),
        gt(messages.seq, sql.placeholder('after')),
        lte(messages.seq, SEQ),
        sql`${messages.withheldFrom} <> '{}' and ${VIEWER} = any(${messages.withheldFrom})`,
      ),
    ),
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
  const others = await signalRecipients(ctx, viewerId, roomId, membership);
  // The bare mark would show a message that a block withheld as read, so its sender fetches the room's readers instead.
  // The range includes the old mark, which the room's readers show pulled back if it is on such a message.
  const range = { viewerId, roomId, after: membership.readSeq - 1, seq: moved.seq };
  const skipped = others.length > 0 ? await skippedSendersQuery(ctx).execute(range) : [];
  const wasSkipped = (userId: string): boolean => skipped.some(({ id }) => id === userId);
  ctx.live.refresh(others.filter(wasSkipped), ['rooms']);
  const told = [viewerId, ...others.filter((userId) => !wasSkipped(userId))];
  ctx.live.send(told, chatEvents.wasRead, { roomId, seq: moved.seq, userId: viewerId });
}

export async function signalTyping(ctx: Context, viewerId: string, roomId: string): Promise<void> {
  const membership = await requireMembership(ctx, viewerId, roomId);
  if (membership.kind === 'direct')
    ctx.live.send(await signalRecipients(ctx, viewerId, roomId, membership), chatEvents.typing, { roomId });
}
