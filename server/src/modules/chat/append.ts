import { randomUUID } from 'node:crypto';
import { chatEvents } from '@hanin/contract/chat';
import type { Localized } from '@hanin/contract/language';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { users } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { audience, isOpenTo, ROOM } from './membership';
import { messageColumns, signed, type MessageRow } from './message-rows';
import { messages, roomMembers, rooms } from './tables';

export type Draft = Pick<MessageRow, 'id' | 'clientId'> &
  Partial<Pick<MessageRow, 'senderId' | 'text' | 'photoUrl' | 'replyToSeq' | 'about' | 'system'>>;

const SENDER = sql`draft."senderId"`;
const NOW = sql`${sql.placeholder('now')}::timestamptz`;

// The drafts that may be stored: not repeats, and from a sender who is in the room and has someone to write to.
const admitted = sql`
  select draft.*, row_number() over (order by draft.place) as rank,
    array(
      select ${roomMembers.userId} from ${roomMembers}
      where ${roomMembers.roomId} = ${ROOM} and draft.system is null and not ${notBlocked(SENDER, roomMembers.userId)}
    ) as withheld_from
  from rows from (
    json_to_recordset(${sql.placeholder('drafts')}::text::json)
    as (id uuid, "clientId" uuid, "senderId" uuid, text text, "photoUrl" text, "replyToSeq" int, about jsonb, system jsonb)
  ) with ordinality as draft(id, "clientId", "senderId", text, "photoUrl", "replyToSeq", about, system, place)
  where (draft.system is not null or (
    select ${roomMembers.peerId} is null
      or exists (select from ${users} where ${users.id} = ${roomMembers.peerId} and ${users.accountState} not in ('banned', 'deleted'))
    from ${roomMembers} where ${roomMembers.roomId} = ${ROOM} and ${isOpenTo(SENDER)}
  )) and (
    select ${messages.id} from ${messages} where ${messages.senderId} = ${SENDER} and ${messages.clientId} = draft."clientId"
  ) is null`;

// The subquery gives the revision that this statement read its members at. If a removal commits while
// the update waits for the row, the update sees a later revision, and so nothing is stored.
const advanced = sql`
  update ${rooms} set
    revision = revision + 1,
    last_seq = last_seq + (select count(*) from admitted),
    last_message_at = ${NOW},
    answered = answered or exists (select from admitted where "senderId" <> starter_id)
  where id = ${ROOM} and revision = (select revision from ${rooms} where id = ${ROOM}) and exists (select from admitted)
  returning answered, last_seq - (select count(*) from admitted) as previous_seq`;

// A delivered message brings the room back to the lists of those who had hidden it.
const relisted = sql`
  update ${roomMembers} set hidden_from_list = false
  where room_id = ${ROOM} and hidden_from_list and exists (select from advanced)
    and exists (select from admitted where user_id <> all(withheld_from))`;

const stored = sql`
  insert into ${messages} (id, room_id, seq, client_id, sender_id, text, photo_url, reply_to_seq, about, system, withheld_from, created_at)
  select id, ${ROOM}::uuid, previous_seq + rank, "clientId", "senderId", text, "photoUrl", "replyToSeq", about, system, withheld_from, ${NOW}
  from admitted, advanced
  returning *`;

// The last step takes the name of the table, so the select reads just the new rows.
const appendQuery = prepared((db) =>
  db
    .with(
      ...Object.entries({ admitted, advanced, relisted, messages: stored }).map(([name, step]) =>
        db.$with(name, {}).as(step),
      ),
    )
    .select({
      ...messageColumns,
      withheldFrom: messages.withheldFrom,
      audience: sql<
        string | null
      >`case when ${messages.seq} = (select previous_seq + 1 from advanced) then ${audience()} end`,
      isFirstAnswer: sql<boolean>`not ${rooms.answered} and (select answered from advanced)`,
    })
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .orderBy(messages.seq),
);

/**
 * Numbers and stores drafts in one statement, then sends them on in order. It leaves out repeats and drafts
 * whose sender may not write there. It stores none if the room changed meanwhile, which `lockRoom` rules out.
 */
export async function append(ctx: Context, roomId: string, drafts: Draft[]): Promise<MessageRow[]> {
  const rows = await appendQuery(ctx).execute({ roomId, drafts: JSON.stringify(drafts), now: ctx.clock.now() });
  const members = rows[0]?.audience?.split(',') ?? [];
  for (const row of rows) {
    const recipients = members.filter((userId) => !row.withheldFrom.includes(userId));
    ctx.live.send(recipients, chatEvents.arrived, signed(ctx, row), { stream: roomId, seq: row.seq });
    // The stranger card goes, and the read mark is no longer kept back.
    if (row.isFirstAnswer) ctx.live.refresh(recipients, ['rooms']);
  }
  return rows;
}

/** As `postSystemLine`, for a caller that holds the room's lock. */
export async function appendSystemLine(
  ctx: Context,
  roomId: string,
  line: Localized,
  aboutUserId?: string,
): Promise<void> {
  await append(ctx, roomId, [{ id: randomUUID(), clientId: randomUUID(), senderId: aboutUserId, system: line }]);
}
