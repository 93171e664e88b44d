import { chatErrors, chatEvents } from '@hanin/contract/chat';
import { and, eq, exists, isNull, lt, ne, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse, Refusal } from '../../platform/refusal';
import { users } from '../members/tables';
import { isGone, LEFT_OUT, VIEWER } from '../members/visibility';
import { hiddenByBlockFrom } from './blocks';
import { isOpenTo, lockRoom } from './membership';
import { messageColumns, messageIsVisible, type MessageRow } from './message-rows';
import { messages, roomMembers, rooms } from './tables';
import { readAdditions, toView, viewsByGroup, type MessageView } from './views';

const isTheMessage = eq(messages.id, sql.placeholder('id'));
const joinedBeforeIt = and(eq(roomMembers.roomId, messages.roomId), lt(roomMembers.joinedSeq, messages.seq));

/** The values that let a catch-up find a changed message. They work for an update of messages in several rooms. */
export const MARKED_AS_CHANGED = {
  changedAtSeq: sql`(select ${rooms.lastSeq} from ${rooms} where ${rooms.id} = ${messages.roomId})`,
  revision: sql`(select ${rooms.revision} + 1 from ${rooms} where ${rooms.id} = ${messages.roomId})`,
};

const readableQuery = prepared((db) =>
  db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        isTheMessage,
        isNull(messages.system),
        messageIsVisible,
        exists(
          db
            .select()
            .from(roomMembers)
            .where(and(joinedBeforeIt, isOpenTo(VIEWER))),
        ),
      ),
    ),
);

/** A member's message that the viewer could reach by scrolling. Any other is "not found". */
export async function requireReadable(ctx: Context, viewerId: string, id: string): Promise<MessageRow> {
  return orRefuse((await readableQuery(ctx).execute({ viewerId, id }))[0]);
}

/** As `requireReadable`, for a write: it locks the room, and refuses a message that is deleted or hidden. */
export async function lockMessage(ctx: Context, viewerId: string, id: string): Promise<MessageRow> {
  await lockRoom(ctx, (await requireReadable(ctx, viewerId, id)).roomId);
  const message = await requireReadable(ctx, viewerId, id);
  if (message.state !== 'shown') throw new Refusal(chatErrors.message_gone);
  return message;
}

const withReadersQuery = prepared((db) =>
  db
    .select({
      ...messageColumns,
      memberIds: sql<string[]>`array(select ${roomMembers.userId} from ${roomMembers}
        where ${joinedBeforeIt} and not ${isGone(roomMembers.userId)} and not ${isGone(messages.senderId, LEFT_OUT.blanked)})`,
      hiddenFrom: sql<
        string[]
      >`${messages.withheldFrom} || ${hiddenByBlockFrom(messages.senderId, messages.createdAt)}`,
    })
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(isTheMessage),
);

interface Change {
  values?: Partial<typeof messages.$inferInsert>;
  /** The member for whom the result is made. */
  viewerId?: string;
  /** Members who are not told, because nothing has changed for them. */
  unaffected?: string[];
}

/** Marks a message as changed, unless it is deleted, and sends it to those who may see it. Call it in a transaction. */
export async function changeMessage(
  ctx: Context,
  { id, roomId }: MessageRow,
  { values, viewerId, unaffected = [] }: Change,
): Promise<MessageView> {
  const { lastSeq, revision } = await lockRoom(ctx, roomId);
  await ctx.db
    .update(messages)
    .set({ ...values, changedAtSeq: lastSeq, revision })
    .where(and(eq(messages.id, id), ne(messages.state, 'deleted')));
  const { memberIds, hiddenFrom, ...row } = orRefuse((await withReadersQuery(ctx).execute({ id }))[0]);
  const additions = await readAdditions(ctx, [row]);
  const readers = memberIds.filter((userId) => !hiddenFrom.includes(userId) && !unaffected.includes(userId));
  for (const { userIds, view } of viewsByGroup(ctx, row, additions, readers))
    ctx.live.send(userIds, chatEvents.changed, view);
  return toView(ctx, row, additions, viewerId);
}
