import type { FoundMessage } from '@hanin/contract/chat';
import type { Page } from '@hanin/contract/route';
import { searchWords } from '@hanin/contract/search-words';
import { and, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { asTypical, prepared } from '../../platform/database/prepared';
import { pairsOf, searchValues } from '../../platform/database/search';
import { searchInPasses, type SearchPass } from '../../platform/lists';
import { descending, toPage, type Paging } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { isOpenTo, requireMembership, ROOM } from './membership';
import { cardInRoom, messageColumns, messageIsVisible, shownState } from './message-rows';
import { keyOf, keysInRoom } from './search-index';
import { awaitsIndexing, messages, roomMembers, rooms } from './tables';
import { viewsFor } from './views';

const { placeholder } = sql;

/** The first pass reads this many of the latest rooms, and this many of the latest messages in each. */
const NEARBY = { rooms: sql.raw('20'), messages: sql.raw('100') };

const LATEST_FIRST = [desc(messages.createdAt), desc(messages.seq), desc(messages.id)];

/** Messages that were stored together share their time, so the seq of the cursor's message counts too. */
const followsCursor = sql`(${messages.createdAt}, ${messages.seq}, ${messages.id}) < (
  ${placeholder('cursorAt')}::timestamptz,
  (select seq from ${messages} at_cursor where at_cursor.id = ${placeholder('cursorId')}::uuid),
  ${placeholder('cursorId')}::uuid)`;

const isMatch = and(
  // A message from 1.0.0 has no search text until the sweep reaches it.
  sql`coalesce(${messages.searchText}, lower(replace(${messages.text}, ' ', ''))) like all (${placeholder('searchPatterns')}::text[])`,
  eq(messages.roomId, rooms.id),
  gt(messages.seq, roomMembers.joinedSeq),
  sql`${shownState} = 'shown'`,
  messageIsVisible,
  followsCursor,
);

interface Pass {
  /** The messages to check in one room. */
  candidates: SQL;
  condition?: SQL;
}

/** Reads the latest messages, back to the first moment from which it could have missed one. */
function nearbyPass(searchedRooms: SQL): Pass {
  const latestRooms = sql`select ${rooms.id}, ${rooms.lastSeq}, ${rooms.lastMessageAt}
    from ${searchedRooms} order by ${rooms.lastMessageAt} desc, ${rooms.id}`;
  const latestSkipped = sql`greatest('-infinity',
    (select last_message_at from (${latestRooms} offset ${NEARBY.rooms} limit 1) skipped),
    (select max((select created_at from ${messages} where room_id = latest.id and seq = latest.last_seq - ${NEARBY.messages}))
      from (${latestRooms} limit ${NEARBY.rooms}) latest))`;
  return {
    candidates: sql`select * from ${messages} where ${messages.roomId} = ${rooms.id}
      and ${messages.seq} > ${rooms.lastSeq} - ${NEARBY.messages} and ${messages.seq} <= ${rooms.lastSeq}
      and ${messages.createdAt} > ${latestSkipped}`,
    condition: sql`${rooms.id} = any(array(select id from (${latestRooms} limit ${NEARBY.rooms}) latest))`,
  };
}

const INDEXED_PASS: Pass = {
  candidates: sql`select * from ${messages}
    where ${messages.searchKeys} @> ${keysInRoom(rooms.id, placeholder('characters'))}
      and ${messages.searchKeys} @> ${keysInRoom(rooms.id, placeholder('pairs'))}
    union all select * from ${messages} where ${messages.roomId} = ${rooms.id} and ${awaitsIndexing(messages)}`,
};

const searchQuery = prepared((db, { pass, inOneRoom }: { pass?: SearchPass; inOneRoom: boolean }) => {
  const isSearched = and(
    eq(rooms.id, roomMembers.roomId),
    isOpenTo(asTypical(VIEWER)),
    inOneRoom ? eq(rooms.id, ROOM) : undefined,
  );
  const searchedRooms = sql`${roomMembers} join ${rooms} on ${isSearched}`;
  const { candidates, condition } = pass === 'nearby' ? nearbyPass(searchedRooms) : INDEXED_PASS;
  // `offset 0` makes the database look the candidates up for one room at a time, and never for all rooms at once.
  const foundIds = sql`select ${messages.id} from ${searchedRooms}
    cross join lateral (${candidates} offset 0) ${messages}
    left join ${users} on ${users.id} = ${messages.senderId}
    where ${and(condition, isMatch)} order by ${sql.join(LATEST_FIRST, sql`, `)} limit ${placeholder('limit')}`;
  return db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(sql`${messages.id} = any(array(${foundIds}))`)
    .orderBy(...LATEST_FIRST);
});

const roomNamesQuery = prepared((db) =>
  db
    .select({ id: rooms.id, kind: rooms.kind, title: rooms.title, regionId: rooms.regionId, peer: cardInRoom })
    .from(rooms)
    .innerJoin(roomMembers, and(eq(roomMembers.roomId, rooms.id), eq(roomMembers.userId, VIEWER)))
    .leftJoin(users, eq(users.id, roomMembers.peerId))
    .where(sql`${rooms.id} = any(${placeholder('ids')}::uuid[])`),
);

/** Finds only what the member could read by scrolling. */
export async function searchMessages(
  ctx: Context,
  viewerId: string,
  { q = '', roomId, ...paging }: Paging & { q?: string; roomId?: string },
): Promise<Page<z.input<typeof FoundMessage>>> {
  if (roomId) await requireMembership(ctx, viewerId, roomId);
  const words = searchWords(q);
  if (words.length === 0) return { items: [], nextCursor: null };
  const characters = [...words.join('')].map(keyOf);
  const pairs = words.flatMap(pairsOf).map(keyOf);
  const values = {
    viewerId,
    roomId,
    characters,
    pairs: pairs.length > 0 ? pairs : characters,
    ...searchValues(q),
    ...descending(messages, 'createdAt').values(paging),
  };
  const { items, nextCursor } = await searchInPasses(q, async (pass) =>
    toPage(await searchQuery(ctx, { pass, inOneRoom: !!roomId }).execute(values), paging.limit, 'createdAt'),
  );
  const [views, names] = await Promise.all([
    viewsFor(ctx, viewerId, items),
    roomNamesQuery(ctx).execute({ viewerId, ids: items.map((item) => item.roomId) }),
  ]);
  return {
    items: views.flatMap((view) => names.filter(({ id }) => id === view.roomId).map((room) => ({ ...view, room }))),
    nextCursor,
  };
}
