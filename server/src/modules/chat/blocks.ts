// How a block applies to what is written in a chat. The blocker sees nothing by the other member. The blocked member
// keeps what they had received before the block, because its vanishing would announce the block.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blocks } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { messages, roomMembers } from './tables';

/** A newcomer to a lounge receives its earlier messages on entering, so a block from before then covers those too. */
function predatesReceipt(writtenAt: SQLWrapper): SQL {
  return sql`${blocks.createdAt} < greatest(${writtenAt}, (select reader.joined_at from ${roomMembers} reader
    where reader.room_id = ${messages.roomId} and reader.user_id = ${blocks.blockedId}))`;
}

/** For a query that has `messages`. What was written is that message, or a response to it. */
export function notHiddenByBlock(viewerId: SQLWrapper, authorId: SQLWrapper, writtenAt: SQLWrapper): SQL {
  // The first test settles nearly every row from one list that the database reads once.
  return sql`(${notBlocked(viewerId, authorId)} or not exists (select from ${blocks}
    where (${blocks.blockerId} = ${viewerId} and ${blocks.blockedId} = ${authorId})
      or (${blocks.blockerId} = ${authorId} and ${blocks.blockedId} = ${viewerId} and ${predatesReceipt(writtenAt)})))`;
}

export function blockersOf(userId: SQLWrapper): SQL<string[]> {
  return sql`array(${sql`select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${userId}`})`;
}

/** The members for whom `notHiddenByBlock` is false. */
export function hiddenByBlockFrom(authorId: SQLWrapper, writtenAt: SQLWrapper): SQL<string[]> {
  return sql`(${blockersOf(authorId)} || array(select ${blocks.blockedId} from ${blocks}
    where ${blocks.blockerId} = ${authorId} and ${predatesReceipt(writtenAt)}))`;
}
