import { randomUUID } from 'node:crypto';
import { chatEvents } from '@hanin/contract/chat';
import type { Localized } from '@hanin/contract/language';
import { foldForSearch } from '@hanin/contract/search-words';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared, unlikely } from '../../platform/database/prepared';
import { users } from '../members/tables';
import { inBlockWith } from '../members/visibility';
import { audience, isOpenTo, ROOM } from './membership';
import { messageColumns, type MessageRow } from './message-rows';
import { messages, roomMembers, rooms } from './tables';
import { toView, type MessageView } from './views';

export type Draft = Pick<MessageRow, 'id' | 'clientId'> &
  Partial<Omit<MessageRow, 'roomId' | 'seq' | 'revision' | 'sender' | 'state' | 'takenDown' | 'createdAt'>>;

const SENDER = sql`draft."senderId"`;
const NOW = sql`${sql.placeholder('now')}::timestamptz`;

/** The draft is a system line, or its sender is in the room and has someone to write to. */
const mayBeStored = sql`(draft.system is not null or (
    select ${roomMembers.peerId} is null
      or exists (select from ${users} where ${users.id} = ${roomMembers.peerId} and ${users.accountState} not in ('banned', 'deleted'))
    from ${roomMembers} where ${roomMembers.roomId} = ${ROOM} and ${isOpenTo(SENDER)}
  ))`;

// The offset keeps PostgreSQL from reading all the room's members for a sender who is in no block.
const admitted = sql`
  select draft.*, row_number() over (order by draft.ordinality) as rank,
    array(
      select other.id from ${inBlockWith(SENDER)} other(id)
      where draft.system is null
        and exists (select from ${roomMembers} where room_id = ${ROOM} and user_id = other.id offset 0)
    ) as withheld_from
  from rows from (
    json_to_recordset(${sql.placeholder('drafts')}::text::json)
    as (id uuid, "clientId" uuid, "senderId" uuid, kind text, text text, "searchText" text, "photoUrls" text[],
      mentions uuid[], "mentionsEveryone" boolean, "replyToSeq" int, about jsonb, poll jsonb, bill jsonb, system jsonb)
  ) with ordinality as draft
  where ${unlikely(mayBeStored)}`;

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

const isDelivered = sql`exists (select from admitted where user_id <> all(withheld_from))`;

// A delivered message brings the room to the top of a member's list, even if they had hidden it. A withheld one leaves
// the room where it was. Most sends change no row here.
const relisted = sql`
  update ${roomMembers} set
    hidden_from_list = hidden_from_list and not ${isDelivered},
    last_shown_at = case when not ${isDelivered}
      then coalesce(last_shown_at, (select last_message_at from ${rooms} where id = ${ROOM})) end
  where room_id = ${ROOM} and exists (select from advanced)
    and (hidden_from_list or last_shown_at is not null or user_id = any(array(select unnest(withheld_from) from admitted)))`;

// Nobody is mentioned in a direct room, where a mention would only serve to get past a mute.
const mentionedMembers = sql`case when "mentionsEveryone" or cardinality(mentions) > 0 then array(
  select user_id from ${roomMembers} where room_id = ${ROOM} and peer_id is null and user_id = any(mentions)
  order by array_position(mentions, user_id)) end`;

const stored = sql`
  insert into ${messages} (id, room_id, seq, client_id, sender_id, kind, text, search_text, photo_url, more_photo_urls,
    mentions, mentions_everyone, reply_to_seq, about, poll, bill, system, withheld_from, created_at)
  select id, ${ROOM}::uuid, previous_seq + rank, "clientId", "senderId", kind, text, "searchText", "photoUrls"[1], "photoUrls"[2:],
    ${mentionedMembers}, "mentionsEveryone" is true, "replyToSeq", about, poll, bill, system, withheld_from, ${NOW}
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

function withSearchText(draft: Draft): Draft & { searchText?: string } {
  const { text, poll } = draft;
  return text ? { searchText: [text, ...(poll?.choices ?? [])].map(foldForSearch).join('\n'), ...draft } : draft;
}

interface Stored {
  row: MessageRow & { isFirstAnswer: boolean };
  recipients: string[];
}

/**
 * Numbers and stores drafts in one statement. It leaves out drafts whose sender may not write there.
 * It stores none if the room changed meanwhile, which `lockRoom` rules out. A repeat violates `messages_once`.
 */
export async function store(ctx: Context, roomId: string, drafts: Draft[]): Promise<Stored[]> {
  const json = JSON.stringify(drafts.map(withSearchText));
  const rows = await appendQuery(ctx).execute({ roomId, drafts: json, now: ctx.clock.now() });
  const members = rows[0]?.audience?.split(',') ?? [];
  return rows.map((row) => {
    const { withheldFrom } = row;
    return { row, recipients: withheldFrom.length > 0 ? members.filter((id) => !withheldFrom.includes(id)) : members };
  });
}

/** Stores drafts, and sends them on in order. */
export async function append(ctx: Context, roomId: string, drafts: Draft[]): Promise<MessageView[]> {
  return (await store(ctx, roomId, drafts)).map(({ row, recipients }) => {
    const message = toView(ctx, row);
    ctx.live.send(recipients, chatEvents.arrived, message, { stream: roomId, seq: row.seq });
    // The stranger card goes, and the read mark is no longer kept back.
    if (row.isFirstAnswer) ctx.live.refresh(recipients, ['rooms']);
    return message;
  });
}

/** As `postSystemLine`, for a caller that holds the room's lock. */
export async function appendSystemLine(
  ctx: Context,
  roomId: string,
  line: Localized,
  aboutUserId?: string,
  kind?: 'joined' | 'left',
): Promise<void> {
  await append(ctx, roomId, [{ id: randomUUID(), clientId: randomUUID(), senderId: aboutUserId, kind, system: line }]);
}
