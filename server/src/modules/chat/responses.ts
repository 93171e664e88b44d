// A response is a member's reaction to a message, or their vote in its poll.
import type { MemberCard } from '@hanin/contract/members';
import type { Page } from '@hanin/contract/route';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { ascending, type Paging } from '../../platform/paging';
import { users } from '../members/tables';
import { isGone, notBlocked, VIEWER } from '../members/visibility';
import { notHiddenByBlock } from './blocks';
import { changeMessage, lockMessage, requireReadable } from './changes';
import { ROOM } from './membership';
import { cardInRoom, type MessageRow } from './message-rows';
import { messages, responses, roomMembers, rooms } from './tables';
import type { MessageView } from './views';

type Response = Pick<typeof responses.$inferInsert, 'kind' | 'emoji' | 'choices'>;

const acrossBlockQuery = prepared((db) =>
  db
    .select({ id: roomMembers.userId })
    .from(roomMembers)
    .where(and(eq(roomMembers.roomId, ROOM), not(notBlocked(VIEWER, roomMembers.userId)))),
);

/** Replaces a member's response to a message that `lockMessage` gave. Without an emoji or choices, it removes it. */
export async function setResponse(
  ctx: Context,
  userId: string,
  message: MessageRow,
  response: Response,
): Promise<MessageView> {
  const acrossBlock = await acrossBlockQuery(ctx).execute({ viewerId: userId, roomId: message.roomId });
  const withheldFrom = acrossBlock.map(({ id }) => id);
  await ctx.db
    .delete(responses)
    .where(and(eq(responses.messageId, message.id), eq(responses.kind, response.kind), eq(responses.userId, userId)));
  if (response.emoji || response.choices?.length)
    await ctx.db
      .insert(responses)
      .values({ ...response, messageId: message.id, userId, withheldFrom, createdAt: ctx.clock.now() });
  return changeMessage(ctx, message, { viewerId: userId, unaffected: withheldFrom });
}

/** Keyboards differ on whether they add the selector that asks for colour, and both spellings must count as one. */
function inOneSpelling(emoji: string): string {
  const bare = emoji.replace(/[\ufe0e\ufe0f]$/, '');
  if ([...bare].length > 1) return emoji;
  return /\p{Emoji_Presentation}/u.test(bare) ? bare : `${bare}\ufe0f`;
}

export async function react(ctx: Context, userId: string, id: string, emoji: string | null): Promise<MessageView> {
  const message = await lockMessage(ctx, userId, id);
  return setResponse(ctx, userId, message, { kind: 'reaction', emoji: emoji && inOneSpelling(emoji) });
}

const responders = pagedList((db) => ({
  select: db
    .select({
      ...cardInRoom,
      id: responses.userId,
      emoji: sql<string>`coalesce(${responses.emoji}, '')`,
      choices: sql<number[]>`coalesce(${responses.choices}, '{}')`,
      createdAt: responses.createdAt,
    })
    .from(responses)
    .innerJoin(users, eq(users.id, responses.userId))
    .innerJoin(messages, eq(messages.id, responses.messageId))
    .innerJoin(rooms, eq(rooms.id, messages.roomId)),
  scope: [eq(responses.messageId, sql.placeholder('id')), eq(responses.kind, sql.placeholder('kind'))],
  filters: [
    sql`${VIEWER} <> all(${responses.withheldFrom})`,
    not(isGone(responses.userId)),
    notHiddenByBlock(VIEWER, responses.userId, responses.createdAt),
  ],
  order: ascending({ id: responses.userId, createdAt: responses.createdAt }, 'createdAt'),
}));

export async function listResponders(
  ctx: Context,
  viewerId: string,
  { id, kind }: { id: string; kind: Response['kind'] },
  paging: Paging,
): Promise<Page<MemberCard & { emoji: string; choices: number[] }>> {
  const { state } = await requireReadable(ctx, viewerId, id);
  return state === 'shown' ? responders(ctx, paging, { viewerId, id, kind }) : { items: [], nextCursor: null };
}
