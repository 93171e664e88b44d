import { chatErrors, DELETE_WITHIN_MS } from '@hanin/contract/chat';
import { hasPage, linkTo, type ContentType } from '@hanin/contract/content';
import { and, desc, eq, inArray, isNull, not, sql } from 'drizzle-orm';
import { announceRemoval } from '../../platform/content';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { changeMessage, MARKED_AS_CHANGED, requireReadable } from './changes';
import { setNotice } from './groups';
import { roleInRoom } from './membership';
import { findMessage, notWithheldFrom, type MessageRow } from './message-rows';
import { PREVIEW_REACH } from './room-list';
import { messages, responses, roomMembers, rooms, billShares } from './tables';
import { toView, type MessageView } from './views';

const WIPED = {
  state: 'deleted',
  text: null,
  searchText: null,
  searchKeys: null,
  photoUrl: null,
  morePhotoUrls: null,
  mentions: null,
  about: null,
  poll: null,
  bill: null,
} as const;

/** Empties messages for good, along with what members added to them. */
export async function wipeMessages(ctx: Context, ids: string[]): Promise<void> {
  await ctx.db.update(messages).set(WIPED).where(inArray(messages.id, ids));
  await ctx.db.delete(responses).where(inArray(responses.messageId, ids));
  await ctx.db.delete(billShares).where(inArray(billShares.messageId, ids));
}

/** Takes the cards that lead to these items' pages off every message, once the items are gone. */
export async function dropCards(ctx: Context, type: ContentType, ids: string[]): Promise<void> {
  if (!hasPage(type)) return;
  const links = ids.map((id) => linkTo(type, id));
  await ctx.db
    .update(messages)
    .set({ about: null, ...MARKED_AS_CHANGED })
    .where(and(sql`${messages.about} is not null`, inArray(sql`${messages.about} ->> 'link'`, links)));
}

/** Moves the room, in each member's list, to the time of the last message that still shows for them. */
async function reorderLists(ctx: Context, roomId: string): Promise<void> {
  const lastShownAt = sql`select ${messages.createdAt} from ${messages}
    where ${messages.roomId} = ${rooms.id} and ${messages.seq} > ${rooms.lastSeq} - ${PREVIEW_REACH}
      and ${messages.state} = 'shown' and not ${messages.takenDown} and ${notWithheldFrom(roomMembers.userId)}
    order by ${messages.seq} desc limit 1`;
  const lastShownAtIfEarlier = sql`(select nullif(coalesce((${lastShownAt}), ${roomMembers.joinedAt}), ${rooms.lastMessageAt})
    from ${rooms} where ${rooms.id} = ${roomId})`;
  await ctx.db
    .update(roomMembers)
    .set({ lastShownAt: lastShownAtIfEarlier })
    .where(
      and(eq(roomMembers.roomId, roomId), sql`${roomMembers.lastShownAt} is distinct from ${lastShownAtIfEarlier}`),
    );
}

async function changeState(
  ctx: Context,
  message: MessageRow,
  values: Partial<typeof messages.$inferInsert>,
): Promise<MessageView> {
  const { roomId, seq } = message;
  const changed = await changeMessage(ctx, message, { values });
  await reorderLists(ctx, roomId);
  const isPinned = and(eq(rooms.id, roomId), eq(rooms.noticeSeq, seq));
  if (changed.state !== 'shown' && message.kind === 'notice' && (await ctx.db.$count(rooms, isPinned)) > 0)
    await setNotice(ctx, roomId, null);
  return changed;
}

/** Nothing of the message stays, except in the snapshot of a report made before. */
export function deleteMessage(ctx: Context, senderId: string, id: string): Promise<MessageView> {
  return ctx.transaction(async () => {
    const message = orRefuse(
      await findMessage(ctx, eq(messages.id, id), eq(messages.senderId, senderId), isNull(messages.system)),
    );
    // One that a host took down is already gone for everyone, and must stay for a report.
    if (message.state === 'deleted' || message.takenDown) return toView(ctx, message);
    if (ctx.clock.now().getTime() - message.createdAt.getTime() > DELETE_WITHIN_MS)
      throw new Refusal(chatErrors.too_late_to_delete);
    await announceRemoval(ctx, 'message', [id]);
    const deleted = await changeState(ctx, message, { state: 'deleted' });
    await wipeMessages(ctx, [id]);
    return deleted;
  });
}

/** Hides a message from its whole group. The row stays as it is, so a later report still has it as evidence. */
export async function takeDownMessage(ctx: Context, viewerId: string, id: string): Promise<MessageView> {
  const message = await requireReadable(ctx, viewerId, id);
  const role = await roleInRoom(ctx, message.roomId, viewerId);
  if (!role) throw new Refusal(chatErrors.hosts_only);
  if (role === 'cohost' && (await roleInRoom(ctx, message.roomId, orRefuse(message.senderId))) === 'host')
    throw new Refusal(chatErrors.hosts_message);
  return message.state === 'deleted' ? toView(ctx, message) : changeState(ctx, message, { takenDown: true });
}

/** Hides every notice of a room for good. The rows stay as they are, as evidence for a later report. */
export async function takeDownNotices(ctx: Context, roomId: string): Promise<void> {
  await setNotice(ctx, roomId, null);
  const isNotice = and(eq(messages.roomId, roomId), eq(messages.kind, 'notice'), not(messages.takenDown));
  const latestId = ctx.db.select({ id: messages.id }).from(messages).where(isNotice).orderBy(desc(messages.seq));
  const latest = await findMessage(ctx, inArray(messages.id, latestId.limit(1)));
  // The latest may be on screen or be the room's preview. Apps learn of the others when they next catch up.
  if (latest) await changeState(ctx, latest, { takenDown: true });
  await ctx.db
    .update(messages)
    .set({ takenDown: true, ...MARKED_AS_CHANGED })
    .where(isNotice);
}

export function setMessageHidden(ctx: Context, id: string, hidden: boolean): Promise<void> {
  return ctx.transaction(async () => {
    const message = await findMessage(ctx, eq(messages.id, id));
    if (message) await changeState(ctx, message, { state: hidden ? 'hidden' : 'shown' });
  });
}
