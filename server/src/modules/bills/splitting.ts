import { billErrors, splitAmount, type BillableSession, type NewBill } from '@hanin/contract/bills';
import { commonErrors } from '@hanin/contract/errors';
import type { Share } from '@hanin/contract/messages';
import { and, eq, inArray } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { blockersOf } from '../chat/blocks';
import { changeMessage, lockMessage } from '../chat/changes';
import { postInGroup } from '../chat/group-posts';
import { requireMembership } from '../chat/membership';
import { cardInRoom } from '../chat/message-rows';
import { billShares, roomMembers, rooms } from '../chat/tables';
import type { MessageView } from '../chat/views';
import { requireAmount } from '../listings/terms';
import { startedSessions } from '../meetups/record';
import { users } from '../members/tables';

/** The collector must be on the record too, so a bill can only pass between people who were due to meet. */
async function sessionsWith(ctx: Context, userId: string, meetupId: string | null): ReturnType<typeof startedSessions> {
  const started = meetupId ? await startedSessions(ctx, meetupId) : [];
  return started.filter(({ people }) => people.some((person) => person.userId === userId));
}

export async function listBillableSessions(
  ctx: Context,
  viewerId: string,
  roomId: string,
): Promise<z.input<typeof BillableSession>[]> {
  const { meetupId } = await requireMembership(ctx, viewerId, roomId);
  const sessions = await sessionsWith(ctx, viewerId, meetupId);
  const userIds = sessions.flatMap(({ people }) => people.map(({ userId }) => userId));
  const rows = await ctx.db
    .select({ card: cardInRoom, blockers: blockersOf(users.id), joinedAt: roomMembers.joinedAt })
    .from(users)
    .innerJoin(rooms, eq(rooms.id, roomId))
    .leftJoin(roomMembers, and(eq(roomMembers.roomId, rooms.id), eq(roomMembers.userId, users.id)))
    .where(inArray(users.id, userIds));
  const byId = new Map(rows.map((row) => [row.card.id, row]));
  return sessions.map((session) => ({
    ...session,
    people: session.people.map((person) => {
      const { card, blockers, joinedAt } = orRefuse(byId.get(person.userId));
      return { ...person, member: card.nickname && !blockers.includes(viewerId) ? card : null, inRoom: !!joinedAt };
    }),
  }));
}

export function createBill(ctx: Context, collectorId: string, fields: NewBill): Promise<MessageView> {
  const { sessionId, currency, note } = fields;
  return postInGroup(ctx, collectorId, { ...fields, kind: 'bill' }, async (meetupId) => {
    const sessions = await sessionsWith(ctx, collectorId, meetupId);
    const session = sessionId ? sessions.find(({ id }) => id === sessionId) : sessions[0];
    const { people } = orRefuse(session, billErrors.no_started_session);
    const chosen = [...new Set(fields.userIds ?? people.filter(({ came }) => came).map(({ userId }) => userId))];
    if (!chosen.every((id) => people.some(({ userId }) => userId === id)))
      throw new Refusal(billErrors.not_on_record, { field: 'userIds' });
    const payers = chosen.filter((id) => id !== collectorId);
    if (payers.length === 0) throw new Refusal(billErrors.nobody_to_bill, { field: 'userIds' });

    const amount = requireAmount('amount', fields.amount, currency);
    const amounts = splitAmount(amount, currency, chosen.length);
    if (amounts.includes(0)) throw new Refusal(billErrors.amount_too_small, { field: 'amount' });
    // The collector comes first, and so is the first to take a leftover unit.
    const inOrder = chosen.includes(collectorId) ? [collectorId, ...payers] : payers;
    return {
      text: note || null,
      bill: { amount, currency },
      mentions: payers,
      shares: inOrder.map((userId, position) => ({
        userId,
        position,
        amount: orRefuse(amounts[position]),
        state: userId === collectorId ? ('confirmed' as const) : ('owed' as const),
      })),
    };
  });
}

/** A member moves their own share between owed and sent. The collector moves the others' between owed and confirmed. */
export async function markShare(
  ctx: Context,
  viewerId: string,
  { id, userId }: { id: string; userId: string },
  state: Share['state'],
): Promise<MessageView> {
  const message = await lockMessage(ctx, viewerId, id);
  const isTheShare = and(eq(billShares.messageId, id), eq(billShares.userId, userId));
  const share = orRefuse((await ctx.db.select().from(billShares).where(isTheShare))[0]);
  const isCollector = message.senderId === viewerId;
  const isAllowed = isCollector
    ? userId !== viewerId && state !== 'sent'
    : userId === viewerId && state !== 'confirmed';
  if (!isAllowed) throw new Refusal(commonErrors.forbidden);
  if (!isCollector && share.state === 'confirmed') throw new Refusal(billErrors.share_confirmed);
  await ctx.db.update(billShares).set({ state }).where(isTheShare);
  return changeMessage(ctx, message, { viewerId });
}
