// Polls, bills and notices. Each is posted inside the transaction of its request, and so bypasses the send queue.
import { randomUUID } from 'node:crypto';
import { chatErrors, chatEvents } from '@hanin/contract/chat';
import { commonErrors } from '@hanin/contract/errors';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { append, store, type Draft } from './append';
import { setNotice } from './groups';
import { lockRoom, requireMembership } from './membership';
import { findMessage } from './message-rows';
import { billShares, messages } from './tables';
import { readAdditions, toView, viewFor, viewsByGroup, type MessageView } from './views';

interface Content extends Pick<Draft, 'text' | 'poll' | 'bill' | 'mentions'> {
  shares?: Omit<typeof billShares.$inferInsert, 'messageId'>[];
}

/** Posts what `compose` gives, which may refuse. Repeating a client-made `id` returns the first result. */
export async function postInGroup(
  ctx: Context,
  senderId: string,
  { id = randomUUID(), roomId, kind }: { id?: string; roomId: string; kind: 'poll' | 'bill' },
  compose: (meetupId: string | null) => Promise<Content>,
): Promise<MessageView> {
  const room = await requireMembership(ctx, senderId, roomId);
  if (room.kind !== 'group') throw new Refusal(chatErrors.groups_only);
  await lockRoom(ctx, roomId);
  const earlier = await findMessage(ctx, eq(messages.id, id));
  if (earlier?.senderId === senderId && earlier.kind === kind && earlier.roomId === roomId)
    return viewFor(ctx, senderId, earlier);
  if (earlier) throw new Refusal(commonErrors.id_taken);

  const { shares, ...content } = await compose(room.meetupId);
  const [stored] = await store(ctx, roomId, [{ ...content, id, clientId: randomUUID(), senderId, kind }]);
  const { row, recipients } = orRefuse(stored, chatErrors.not_in_room);
  if (shares) await ctx.db.insert(billShares).values(shares.map((share) => ({ ...share, messageId: id })));

  const additions = await readAdditions(ctx, [row]);
  // A position in the room's stream can be used once. If another group's event overtakes one, its apps catch up.
  for (const [index, { userIds, view }] of viewsByGroup(ctx, row, additions, recipients).entries())
    ctx.live.send(userIds, chatEvents.arrived, view, index === 0 ? { stream: roomId, seq: row.seq } : undefined);
  return toView(ctx, row, additions, senderId);
}

/** Pins a notice, and posts it as its author's message, which is where the room's list of notices finds it. */
export async function postNotice(ctx: Context, roomId: string, text: string, senderId: string): Promise<void> {
  await lockRoom(ctx, roomId);
  const draft = { id: randomUUID(), clientId: randomUUID(), senderId, kind: 'notice', text } as const;
  const [message] = await append(ctx, roomId, [draft]);
  await setNotice(ctx, roomId, text, senderId, message?.seq);
}
