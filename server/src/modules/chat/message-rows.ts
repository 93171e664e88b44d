import type { Message, SubjectCard } from '@hanin/contract/chat';
import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Context } from '../../platform/context';
import { memberCard, publicRegionId } from '../members/cards';
import { users } from '../members/tables';
import { isGone, LEFT_OUT, VIEWER } from '../members/visibility';
import { notHiddenByBlock } from './blocks';
import { messages, rooms, type StoredBill, type StoredPoll } from './tables';

/** A deleted account's message goes whole if nothing of it would be left, or if it may hold a bank account or a place. */
export const goesWithAccount = sql`(${messages.text} is null or ${messages.kind} in ('bill', 'notice'))`;

/** The state that readers see. A deletion changes all of a member's messages for them at once, and the rows afterwards. */
export const shownState = sql<Message['state']>`case
  when ${users.accountState} = 'deleted' and ${messages.system} is null
    and (${users.isErasingText} or ${goesWithAccount}) then 'deleted'
  when ${messages.takenDown} and ${messages.state} = 'shown' then 'hidden'
  else ${messages.state} end`;

const whileShown = <Value>(column: SQLWrapper): SQL<Value | null> =>
  sql`case when ${shownState} = 'shown' then ${column} end`;

export const photosOfMessage = sql<string[]>`array_remove(${messages.photoUrl} || ${messages.morePhotoUrls}, null)`;

/** All that a message says, with a bill's amount and a poll's choices, for places that can show only text. */
export const wordsOfMessage = sql<string | null>`nullif(concat_ws(chr(10),
  (${messages.bill} ->> 'currency') || ' ' || (${messages.bill} ->> 'amount'),
  ${messages.text},
  (select string_agg('- ' || choice, chr(10)) from jsonb_array_elements_text(${messages.poll} -> 'choices') choice)), '')`;

/** For a query that joins `rooms` and `users`. */
export const cardInRoom = memberCard(sql`coalesce(${rooms.regionId}, ${publicRegionId})`);

/** For a query that joins `rooms` and left-joins `users` as the sender. `viewsFor` turns the rows into messages. */
export const messageColumns = {
  id: messages.id,
  roomId: messages.roomId,
  seq: messages.seq,
  revision: messages.revision,
  clientId: messages.clientId,
  senderId: messages.senderId,
  sender: cardInRoom,
  kind: messages.kind,
  state: shownState,
  takenDown: messages.takenDown,
  text: whileShown<string>(messages.text),
  photoUrls: whileShown<string[]>(
    sql`case when ${messages.photoUrl} is not null and ${users.accountState} <> 'deleted' then ${photosOfMessage} end`,
  ),
  mentions: messages.mentions,
  mentionsEveryone: messages.mentionsEveryone,
  replyToSeq: whileShown<number>(messages.replyToSeq),
  about: whileShown<SubjectCard>(messages.about),
  poll: whileShown<StoredPoll>(messages.poll),
  bill: whileShown<StoredBill>(messages.bill),
  system: messages.system,
  createdAt: messages.createdAt,
};

export type MessageRow = Omit<SelectResultFields<typeof messageColumns>, 'sender'> & Pick<Message, 'sender'>;

export function notWithheldFrom(userId: SQLWrapper | string): SQL {
  return sql`${userId} <> all(${messages.withheldFrom})`;
}

/** Whether a member of the room may see a message. A system line reaches every member, whoever it is about. */
function messageIsVisibleTo(userId: SQLWrapper): SQL {
  const senderIsVisible = and(
    not(isGone(messages.senderId, LEFT_OUT.blanked)),
    notHiddenByBlock(userId, messages.senderId, messages.createdAt),
  );
  return sql`(${notWithheldFrom(userId)} and (${messages.system} is not null or ${senderIsVisible}))`;
}

export const messageIsVisible = messageIsVisibleTo(VIEWER);

/** One message, whoever may see it. */
export async function findMessage(ctx: Context, ...conditions: SQL[]): Promise<MessageRow | undefined> {
  const [row] = await ctx.db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(...conditions));
  return row;
}
