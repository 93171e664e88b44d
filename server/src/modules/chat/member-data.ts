import { chatEvents } from '@hanin/contract/chat';
import { and, eq, inArray, isNotNull, isNull, ne, not, or, SQL, sql } from 'drizzle-orm';
import { forEachBatchWrittenBy, type ErasureChoices } from '../../platform/content';
import type { Context } from '../../platform/context';
import { deleteInBatches, forEachBatch, forEachRow } from '../../platform/database/batches';
import { readInBatches } from '../../platform/database/read-in-batches';
import { releasePhotos } from '../media/photos';
import { isBanned } from '../members/account-state';
import { MARKED_AS_CHANGED } from './changes';
import { readSettings } from './direct';
import { removeFromGroup } from './groups';
import { goesWithAccount, notWithheldFrom, photosOfMessage } from './message-rows';
import { dropCards, wipeMessages } from './retraction';
import { keepBeforeErasing } from './saved-conversation';
import { billShares, chatSettings, messages, pastStays, responses, roomMembers, rooms } from './tables';

const writtenBy = (userId: string): ReturnType<typeof and> =>
  and(eq(messages.senderId, userId), isNull(messages.system));

/** A ban or a deletion changes all of a member's messages at once, so screens that show their rooms must reload. */
function outdateRoomsOf(ctx: Context, userId: string): Promise<void> {
  const present = ctx.db.select({ id: roomMembers.roomId }).from(roomMembers).where(eq(roomMembers.userId, userId));
  const former = ctx.db.select({ id: pastStays.roomId }).from(pastStays).where(eq(pastStays.userId, userId));
  const theirRooms = { key: rooms.id, where: inArray(rooms.id, present.union(former)), size: 50 };
  return forEachBatch(ctx, theirRooms, async (roomIds) => {
    const readers = await ctx.db
      .select({ roomId: roomMembers.roomId, userIds: sql<string[]>`array_agg(${roomMembers.userId}::text)` })
      .from(roomMembers)
      .where(and(inArray(roomMembers.roomId, roomIds), ne(roomMembers.userId, userId), not(roomMembers.hiddenFromList)))
      .groupBy(roomMembers.roomId);
    for (const { roomId, userIds } of readers) ctx.live.send(userIds, chatEvents.outdated, { roomId });
    ctx.live.refresh([...new Set(readers.flatMap(({ userIds }) => userIds))], ['rooms']);
  });
}

/** A card on someone else's message quotes its item's title, which goes when the item's author is banned. */
export async function withdrawFromChats(ctx: Context, userId: string): Promise<void> {
  if (await isBanned(ctx, userId)) await forEachBatchWrittenBy(ctx, userId, dropCards);
  await outdateRoomsOf(ctx, userId);
}

async function anonymiseMessages(ctx: Context, which: SQL | undefined, eraseText: boolean): Promise<void> {
  const written = and(which, isNull(messages.system));
  // Photos go even where the text stays, since they can show who the member was.
  const withPhoto = await ctx.db
    .update(messages)
    .set({ photoUrl: null, morePhotoUrls: null })
    .where(and(written, isNotNull(messages.photoUrl)))
    .returning({ id: messages.id });
  await releasePhotos(
    ctx,
    'message',
    withPhoto.map(({ id }) => id),
  );
  const toWipe = await ctx.db
    .select({ id: messages.id })
    .from(messages)
    .where(and(written, eraseText ? undefined : goesWithAccount));
  await wipeMessages(
    ctx,
    toWipe.map(({ id }) => id),
  );
  // Apps that hold these messages replace them at their next catch-up, and so drop the nickname.
  await ctx.db.update(messages).set(MARKED_AS_CHANGED).where(which);
}

/** Messages stay for those who got them, from a "deleted user", unless the member asked to erase them. */
export async function eraseChats(
  ctx: Context,
  userId: string,
  { eraseText, wasBanned }: ErasureChoices,
): Promise<void> {
  // Leaving comes first: it waits for a message that is being stored, and no later one can be.
  await forEachRow(ctx, { key: roomMembers.roomId, where: eq(roomMembers.userId, userId) }, (roomId) =>
    removeFromGroup(ctx, roomId, userId),
  );
  await deleteInBatches(ctx, pastStays, eq(pastStays.userId, userId));
  await deleteInBatches(ctx, responses, eq(responses.userId, userId));
  await ctx.db.delete(chatSettings).where(eq(chatSettings.userId, userId));

  // The deletion may have cut the ban's own clean-up short.
  if (wasBanned) await forEachBatchWrittenBy(ctx, userId, dropCards);

  const sent = eq(messages.senderId, userId);
  await forEachBatch(ctx, { key: messages.clientId, where: sent }, async (clientIds) => {
    const batch = and(sent, inArray(messages.clientId, clientIds));
    await keepBeforeErasing(ctx, userId, batch);
    await anonymiseMessages(ctx, batch, eraseText);
  });
}

/** What the member wrote. What others wrote to them is those members' data. */
export async function exportChats(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  return {
    chatSettings: await readSettings(ctx, userId),
    rooms: readInBatches(ctx, {
      select: {
        id: rooms.id,
        kind: rooms.kind,
        title: rooms.title,
        muted: roomMembers.muted,
        pinned: roomMembers.pinned,
        joinedAt: roomMembers.joinedAt,
      },
      from: roomMembers,
      innerJoin: [rooms, eq(rooms.id, roomMembers.roomId)],
      where: and(eq(roomMembers.userId, userId), or(not(roomMembers.hiddenFromList), ne(rooms.kind, 'direct'))),
      orderBy: [roomMembers.roomId],
    }),
    messages: readInBatches(ctx, {
      select: {
        id: messages.id,
        roomId: messages.roomId,
        text: messages.text,
        photoUrl: messages.photoUrl,
        photoUrls: photosOfMessage,
        poll: messages.poll,
        bill: messages.bill,
        createdAt: messages.createdAt,
      },
      from: messages,
      where: writtenBy(userId),
      orderBy: [messages.createdAt, messages.seq, messages.roomId],
    }),
    reactionsAndVotes: readInBatches(ctx, {
      select: {
        messageId: responses.messageId,
        emoji: responses.emoji,
        choices: responses.choices,
        createdAt: responses.createdAt,
      },
      from: responses,
      where: eq(responses.userId, userId),
      orderBy: [responses.messageId, responses.kind],
    }),
    billShares: readInBatches(ctx, {
      select: {
        messageId: billShares.messageId,
        amount: billShares.amount,
        currency: sql<string>`${messages.bill} ->> 'currency'`,
        state: billShares.state,
      },
      from: billShares,
      innerJoin: [messages, eq(messages.id, billShares.messageId)],
      where: and(eq(billShares.userId, userId), notWithheldFrom(userId)),
      orderBy: [billShares.messageId],
    }),
  };
}
