import { chatErrors } from '@hanin/contract/chat';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { removeFromGroup } from './groups';
import { lockRoom, membershipOf, requireMembership } from './membership';
import { roomMembers } from './tables';

export async function setRoomOption(
  ctx: Context,
  userId: string,
  roomId: string,
  option: { muted: boolean } | { pinned: boolean },
): Promise<void> {
  await requireMembership(ctx, userId, roomId);
  await ctx.db.update(roomMembers).set(option).where(membershipOf(roomId, userId));
  ctx.live.refresh([userId], ['rooms']);
}

export function hideRoom(ctx: Context, userId: string, roomId: string): Promise<void> {
  return ctx.transaction(async () => {
    await requireMembership(ctx, userId, roomId);
    const { lastSeq } = await lockRoom(ctx, roomId);
    await ctx.db
      .update(roomMembers)
      .set({ hiddenFromList: true, readSeq: lastSeq })
      .where(membershipOf(roomId, userId));
    ctx.live.refresh([userId], ['rooms']);
  });
}

export async function leaveLounge(ctx: Context, userId: string, roomId: string): Promise<void> {
  if ((await requireMembership(ctx, userId, roomId)).kind !== 'lounge') throw new Refusal(chatErrors.not_a_lounge);
  await removeFromGroup(ctx, roomId, userId);
}
