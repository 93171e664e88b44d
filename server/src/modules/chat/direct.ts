import { chatErrors, NEW_CHATS, type ChatSettings } from '@hanin/contract/chat';
import type { ErrorKind } from '@hanin/contract/errors';
import type { MemberCard } from '@hanin/contract/members';
import { and, desc, eq, gt, inArray, isNotNull, notInArray } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { holdAccountState } from '../members/account-locks';
import { memberCard, publicRegionId } from '../members/cards';
import { blocks, users } from '../members/tables';
import { lockMember } from '../members/whereabouts';
import { chatSettings, roomMembers, rooms } from './tables';

export const pairOf = (oneId: string, otherId: string): string => [oneId, otherId].sort().join(' ');

export async function hasBlocked(ctx: Context, blockerId: string, blockedId: string): Promise<boolean> {
  return (await ctx.db.$count(blocks, and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))) > 0;
}

export async function readSettings(ctx: Context, userId: string): Promise<ChatSettings> {
  const [row] = await ctx.db.select().from(chatSettings).where(eq(chatSettings.userId, userId));
  return { acceptFrom: row?.acceptFrom ?? 'everyone' };
}

export async function saveSettings(ctx: Context, userId: string, settings: ChatSettings): Promise<ChatSettings> {
  await ctx.db
    .insert(chatSettings)
    .values({ userId, ...settings })
    .onConflictDoUpdate({ target: chatSettings.userId, set: settings });
  ctx.live.refresh([userId], ['chat-settings']);
  return settings;
}

/** The titles of the meetups that both members are in, past ones included, latest first. */
export async function sharedMeetups(ctx: Context, oneId: string, otherId: string): Promise<string[]> {
  const [one, other] = [oneId, otherId].map((userId) =>
    inArray(
      rooms.id,
      ctx.db.select({ id: roomMembers.roomId }).from(roomMembers).where(eq(roomMembers.userId, userId)),
    ),
  );
  const shared = await ctx.db
    .select({ title: rooms.title })
    .from(rooms)
    .where(and(isNotNull(rooms.meetupId), one, other))
    .orderBy(desc(rooms.createdAt));
  return shared.map(({ title }) => title);
}

/** Why a first message would be refused. A block by the recipient is never a reason, as that would announce it. */
async function obstacleTo(ctx: Context, senderId: string, peerId: string): Promise<ErrorKind | null> {
  if ((await ctx.db.$count(users, and(eq(users.id, senderId), eq(users.hidden, true)))) > 0)
    return chatErrors.chat_under_review;
  const { acceptFrom } = await readSettings(ctx, peerId);
  if (
    acceptFrom === 'nobody' ||
    (acceptFrom === 'meetups' && (await sharedMeetups(ctx, senderId, peerId)).length === 0)
  )
    return chatErrors.chat_not_accepted;
  const since = new Date(ctx.clock.now().getTime() - NEW_CHATS.withinMs);
  const started = await ctx.db.$count(rooms, and(eq(rooms.starterId, senderId), gt(rooms.createdAt, since)));
  return started >= NEW_CHATS.max ? chatErrors.too_many_new_chats : null;
}

async function findRoomId(ctx: Context, pair: string): Promise<string | null> {
  return (await ctx.db.select({ id: rooms.id }).from(rooms).where(eq(rooms.pair, pair)))[0]?.id ?? null;
}

export async function findDirectRoom(
  ctx: Context,
  viewerId: string,
  peerId: string,
): Promise<{ peer: MemberCard; roomId: string | null; obstacle: ErrorKind | null }> {
  if (viewerId === peerId) throw new Refusal(chatErrors.chat_with_self);
  const [peer] = await ctx.db
    .select(memberCard(publicRegionId))
    .from(users)
    .where(and(eq(users.id, peerId), notInArray(users.accountState, ['banned', 'deleted'])));
  if (!peer) throw new Refusal(chatErrors.recipient_gone);
  if (await hasBlocked(ctx, viewerId, peerId)) throw new Refusal(chatErrors.blocked_by_you);
  const roomId = await findRoomId(ctx, pairOf(viewerId, peerId));
  return { peer, roomId, obstacle: roomId ? null : await obstacleTo(ctx, viewerId, peerId) };
}

/** The pair's room, made if need be. Call it in the transaction that stores the message. */
export async function openDirectRoom(ctx: Context, senderId: string, peerId: string): Promise<string> {
  await holdAccountState(ctx, peerId);
  // One start at a time for each sender, so that the daily limit holds against parallel sends.
  await lockMember(ctx, senderId);
  const { roomId, obstacle } = await findDirectRoom(ctx, senderId, peerId);
  if (roomId) return roomId;
  if (obstacle) throw new Refusal(obstacle);

  const now = ctx.clock.now();
  const pair = pairOf(senderId, peerId);
  const [made] = await ctx.db
    .insert(rooms)
    .values({ kind: 'direct', title: '', pair, starterId: senderId, lastMessageAt: now, createdAt: now })
    .onConflictDoNothing({ target: rooms.pair })
    .returning({ id: rooms.id });
  // Both wrote first at once. The room that committed first wins, and this message answers in it.
  if (!made) return orRefuse(await findRoomId(ctx, pair));
  const membership = { roomId: made.id, joinedSeq: 0, readSeq: 0, hiddenFromList: true, joinedAt: now };
  await ctx.db.insert(roomMembers).values([
    { ...membership, userId: senderId, peerId },
    { ...membership, userId: peerId, peerId: senderId },
  ]);
  return made.id;
}
