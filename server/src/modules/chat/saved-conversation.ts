import { commonErrors } from '@hanin/contract/errors';
import { safetyErrors, type SavedPage } from '@hanin/contract/safety';
import { and, eq, gt, inArray, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { repeatInBatches } from '../../platform/database/batches';
import type { Paging } from '../../platform/paging';
import { orRefuse, Refusal } from '../../platform/refusal';
import { holdPhotos, releasePhotos, signPhotoUrl } from '../media/photos';
import { users } from '../members/tables';
import { notWithheldFrom, photosOfMessage, wordsOfMessage } from './message-rows';
import { keptMessages, keptSenders, messages, roomMembers, rooms } from './tables';

// A ban takes a member's messages out of every room. After a ban for a scam or harassment, each person whom they wrote
// to can still read and save that one conversation, to take it to the police. It is read from the messages themselves,
// and copies are made only if the member deletes the account.

const DISCARDS_PER_BATCH = 200;

const savableUntil: SQL<Date | null> =
  sql`(select ${keptSenders.savableUntil} from ${keptSenders} where ${keptSenders.userId} = ${users.id})`.mapWith(
    keptSenders.savableUntil,
  );

/** For a query of rooms that left-joins `users` as the other member. */
export const peerBanColumns = {
  peerBanned: sql<boolean>`coalesce(${users.accountState} = 'banned' or ${savableUntil} is not null, false)`,
  savableUntil,
};

/** With a date, the member's conversations can be saved until then. With null they are only kept, unread. */
export async function keepConversationsOf(ctx: Context, userId: string, until: Date | null): Promise<void> {
  const nickname = sql`(select ${users.nickname} from ${users} where ${users.id} = ${userId})`;
  await ctx.db
    .insert(keptSenders)
    .values({ userId, nickname, savableUntil: until })
    .onConflictDoUpdate({
      target: keptSenders.userId,
      set: { nickname: sql`coalesce(excluded.nickname, ${keptSenders.nickname})`, savableUntil: until ?? undefined },
    });
}

export async function stopSavingConversationsOf(ctx: Context, userId: string): Promise<void> {
  await ctx.db.update(keptSenders).set({ savableUntil: null }).where(eq(keptSenders.userId, userId));
}

/** Call it in the transaction that erases these messages of a deleted account, before it does. */
export async function keepBeforeErasing(ctx: Context, senderId: string, which: SQL | undefined): Promise<void> {
  const kept = await ctx.db.select().from(keptSenders).where(eq(keptSenders.userId, senderId)).for('key share');
  if (kept.length === 0) return;
  const rows = await ctx.db
    .select({ messageId: messages.id, text: wordsOfMessage, photoUrls: photosOfMessage })
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .where(and(which, eq(rooms.kind, 'direct'), isNull(messages.system), ne(messages.state, 'deleted')));
  if (rows.length === 0) return;
  await ctx.db
    .insert(keptMessages)
    .values(rows.map((row) => ({ ...row, senderId })))
    .onConflictDoNothing();
  for (const { messageId, photoUrls } of rows) await holdPhotos(ctx, { kind: 'evidence', id: messageId }, photoUrls);
}

/** Discards what is kept of the senders that match a condition on `keptSenders`. */
export function discardKeptConversations(ctx: Context, isDue: SQL | undefined): Promise<void> {
  return repeatInBatches(ctx, async () => {
    const [sender] = await ctx.db.select().from(keptSenders).where(isDue).limit(1).for('update', { skipLocked: true });
    if (!sender) return false;
    const batch = ctx.db
      .select({ id: keptMessages.messageId })
      .from(keptMessages)
      .where(eq(keptMessages.senderId, sender.userId))
      .limit(DISCARDS_PER_BATCH);
    const ids = (await batch).map(({ id }) => id);
    await ctx.db.delete(keptMessages).where(inArray(keptMessages.messageId, ids));
    await releasePhotos(ctx, 'evidence', ids);
    if (ids.length < DISCARDS_PER_BATCH) await ctx.db.delete(keptSenders).where(eq(keptSenders.userId, sender.userId));
    return true;
  });
}

/** A block does not close it, since a victim has most likely blocked the other member. The cursor is a seq. */
export async function readSavedConversation(
  ctx: Context,
  viewerId: string,
  roomId: string,
  { cursor, limit }: Paging,
): Promise<z.input<typeof SavedPage>> {
  if (cursor && !/^\d{1,9}$/.test(cursor)) throw new Refusal(commonErrors.invalid, { field: 'cursor' });
  const [sender] = await ctx.db
    .select({ id: keptSenders.userId, nickname: keptSenders.nickname, savableUntil: keptSenders.savableUntil })
    .from(roomMembers)
    .innerJoin(keptSenders, eq(keptSenders.userId, roomMembers.peerId))
    .where(
      and(
        eq(roomMembers.roomId, roomId),
        eq(roomMembers.userId, viewerId),
        gt(keptSenders.savableUntil, ctx.clock.now()),
      ),
    );
  const member = orRefuse(sender, safetyErrors.nothing_saved);

  const rows = await ctx.db
    .select({
      id: messages.id,
      seq: messages.seq,
      senderId: messages.senderId,
      text: sql<string | null>`coalesce(${keptMessages.text}, ${wordsOfMessage})`,
      photoUrls: sql<string[]>`coalesce(${keptMessages.photoUrls}, ${photosOfMessage})`,
      sentAt: messages.createdAt,
    })
    .from(messages)
    .leftJoin(keptMessages, eq(keptMessages.messageId, messages.id))
    .where(
      and(
        eq(messages.roomId, roomId),
        gt(messages.seq, Number(cursor ?? 0)),
        isNull(messages.system),
        notWithheldFrom(viewerId),
        or(ne(messages.state, 'deleted'), isNotNull(keptMessages.messageId)),
      ),
    )
    .orderBy(messages.seq)
    .limit(limit + 1);
  return {
    member,
    savableUntil: orRefuse(member.savableUntil),
    items: rows.slice(0, limit).map((row) => ({
      ...row,
      isOwn: row.senderId === viewerId,
      photoUrls: row.photoUrls.map((url) => signPhotoUrl(ctx, url)),
    })),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null,
  };
}
