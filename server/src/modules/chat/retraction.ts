import { chatErrors, chatEvents, DELETE_WITHIN_MS } from '@hanin/contract/chat';
import { hasPage, linkTo, type ContentType } from '@hanin/contract/content';
import { and, eq, inArray, isNotNull, isNull, lt, ne, or, sql } from 'drizzle-orm';
import { announceRemoval } from '../../platform/content';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { isBanned } from '../members/account-state';
import { users } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { isOpenTo, lockRoom } from './membership';
import { findMessage, notWithheldFrom, type MessageRow } from './message-rows';
import { messages, roomMembers, rooms } from './tables';

export const WIPED = { state: 'deleted', text: null, photoUrl: null, about: null } as const;

/** The `changedAtSeq` for an update of messages in several rooms. */
export const ROOMS_LAST_SEQ = sql`(select ${rooms.lastSeq} from ${rooms} where ${rooms.id} = ${messages.roomId})`;

/** Takes the cards that lead to these items' pages off every message, once the items are gone. */
export async function dropCards(ctx: Context, type: ContentType, ids: string[]): Promise<void> {
  if (!hasPage(type)) return;
  const links = ids.map((id) => linkTo(type, id));
  await ctx.db
    .update(messages)
    .set({ about: null, changedAtSeq: ROOMS_LAST_SEQ })
    .where(and(sql`${messages.about} is not null`, inArray(sql`${messages.about} ->> 'link'`, links)));
}

/** Changes a message that is not deleted, and tells those who may see it. Runs in a transaction. */
async function change(
  ctx: Context,
  { id, roomId }: MessageRow,
  values: Partial<typeof messages.$inferInsert>,
): Promise<MessageRow> {
  const { lastSeq } = await lockRoom(ctx, roomId);
  await ctx.db
    .update(messages)
    .set({ ...values, changedAtSeq: lastSeq })
    .where(and(eq(messages.id, id), ne(messages.state, 'deleted')));
  const message = orRefuse(await findMessage(ctx, eq(messages.id, id)));
  if (message.state === 'shown' && message.senderId && (await isBanned(ctx, message.senderId))) return message;

  // A direct room keeps its history for a blocked member, so they hear of changes to it too.
  const isInOpenDirectRoom = and(isNotNull(roomMembers.peerId), isOpenTo(users.id));
  const readers = await ctx.db
    .select({ id: users.id })
    .from(messages)
    .innerJoin(roomMembers, and(eq(roomMembers.roomId, messages.roomId), lt(roomMembers.joinedSeq, messages.seq)))
    .innerJoin(users, and(eq(users.id, roomMembers.userId), ne(users.accountState, 'banned')))
    .where(
      and(
        eq(messages.id, id),
        notWithheldFrom(users.id),
        or(notBlocked(messages.senderId, users.id), isInOpenDirectRoom),
      ),
    );
  ctx.live.send(
    readers.map((reader) => reader.id),
    chatEvents.changed,
    message,
  );
  return message;
}

/** Nothing of the message stays, except in the snapshot of a report made before. */
export function deleteMessage(ctx: Context, senderId: string, id: string): Promise<MessageRow> {
  return ctx.transaction(async () => {
    const message = orRefuse(
      await findMessage(ctx, eq(messages.id, id), eq(messages.senderId, senderId), isNull(messages.system)),
    );
    if (message.state === 'deleted') return message;
    if (ctx.clock.now().getTime() - message.createdAt.getTime() > DELETE_WITHIN_MS)
      throw new Refusal(chatErrors.too_late_to_delete);
    await announceRemoval(ctx, 'message', [id]);
    return change(ctx, message, WIPED);
  });
}

export function setMessageHidden(ctx: Context, id: string, hidden: boolean): Promise<void> {
  return ctx.transaction(async () => {
    const message = await findMessage(ctx, eq(messages.id, id));
    if (message) await change(ctx, message, { state: hidden ? 'hidden' : 'shown' });
  });
}
