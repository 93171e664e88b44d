import { chatEvents, type Outgoing } from '@hanin/contract/chat';
import type { Localized } from '@hanin/contract/language';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database/rows';
import { users } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { messageColumns, requireMembership, type MessageRow } from './history';
import { messages, roomMembers, rooms } from './tables';

type Draft = Pick<typeof messages.$inferInsert, 'roomId' | 'senderId' | 'clientId' | 'text' | 'system'>;

/** Holds the room until the transaction ends. Returns its last seq. */
export async function lockRoom(ctx: Context, roomId: string): Promise<number> {
  const [room] = await ctx.db
    .select({ lastSeq: rooms.lastSeq })
    .from(rooms)
    .where(eq(rooms.id, roomId))
    .for('no key update');
  return room?.lastSeq ?? 0;
}

function findMessages(ctx: Context, which: SQL | undefined): Promise<MessageRow[]> {
  return ctx.db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(which);
}

async function append(ctx: Context, draft: Draft): Promise<MessageRow> {
  const createdAt = ctx.clock.now();
  const { seq } = only(
    await ctx.db
      .update(rooms)
      .set({ lastSeq: sql`${rooms.lastSeq} + 1`, lastMessageAt: createdAt })
      .where(eq(rooms.id, draft.roomId))
      .returning({ seq: rooms.lastSeq }),
  );
  const { id } = only(
    await ctx.db
      .insert(messages)
      .values({ ...draft, seq, createdAt })
      .returning({ id: messages.id }),
  );
  const message = only(await findMessages(ctx, eq(messages.id, id)));
  const recipients = await ctx.db
    .select({ userId: roomMembers.userId })
    .from(roomMembers)
    .where(
      and(
        eq(roomMembers.roomId, draft.roomId),
        draft.senderId && !draft.system ? notBlocked(draft.senderId, roomMembers.userId) : undefined,
      ),
    );
  ctx.live.send(
    recipients.map(({ userId }) => userId),
    chatEvents.arrived,
    message,
  );
  return message;
}

export function sendMessage(ctx: Context, senderId: string, outgoing: Outgoing): Promise<MessageRow> {
  return ctx.transaction(async () => {
    // A removal takes the same lock: whichever commits first decides whether this message counts.
    await lockRoom(ctx, outgoing.roomId);
    const [repeat] = await findMessages(
      ctx,
      and(eq(messages.senderId, senderId), eq(messages.clientId, outgoing.clientId)),
    );
    if (repeat) return repeat;
    await requireMembership(ctx, senderId, outgoing.roomId);
    return append(ctx, { ...outgoing, senderId });
  });
}

/** `{name}` in the line stands for `aboutUserId`. It is filled when read, so no nickname is stored. */
export async function postSystemLine(
  ctx: Context,
  roomId: string,
  line: Localized,
  aboutUserId?: string,
): Promise<void> {
  await ctx.transaction(() => append(ctx, { roomId, system: line, senderId: aboutUserId }));
}
