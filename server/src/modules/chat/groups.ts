import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database/rows';
import { lockRoom } from './posting';
import { roomMembers, rooms } from './tables';

interface Group {
  title: string;
  regionId: string;
  meetupId?: string;
}

/** Returns the room's id. */
export async function createGroup(ctx: Context, group: Group): Promise<string> {
  return only(
    await ctx.db
      .insert(rooms)
      .values({ ...group, kind: 'group', lastMessageAt: ctx.clock.now() })
      .returning({ id: rooms.id }),
  ).id;
}

export async function renameGroup(ctx: Context, roomId: string, title: string): Promise<void> {
  await ctx.db.update(rooms).set({ title }).where(eq(rooms.id, roomId));
}

export function addToGroup(ctx: Context, roomId: string, userId: string): Promise<void> {
  return ctx.transaction(async () => {
    const seq = await lockRoom(ctx, roomId);
    await ctx.db.insert(roomMembers).values({ roomId, userId, joinedSeq: seq, readSeq: seq }).onConflictDoNothing();
    ctx.live.refresh([userId], ['rooms']);
  });
}

export function removeFromGroup(ctx: Context, roomId: string, userId: string): Promise<void> {
  return ctx.transaction(async () => {
    await lockRoom(ctx, roomId);
    await ctx.db.delete(roomMembers).where(and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, userId)));
    ctx.live.refresh([userId], ['rooms']);
  });
}
