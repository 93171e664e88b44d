// How a block applies to what is written in a chat. The blocker sees nothing by the other member. The blocked member
// keeps what was written before the block, because its vanishing would announce the block.
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blocks } from '../members/tables';
import { notBlocked } from '../members/visibility';

export function notHiddenByBlock(viewerId: SQLWrapper, authorId: SQLWrapper, writtenAt: SQLWrapper): SQL {
  // The first test settles nearly every row from one list that the database reads once.
  return sql`(${notBlocked(viewerId, authorId)} or not exists (select from ${blocks}
    where (${blocks.blockerId} = ${viewerId} and ${blocks.blockedId} = ${authorId})
      or (${blocks.blockerId} = ${authorId} and ${blocks.blockedId} = ${viewerId} and ${blocks.createdAt} < ${writtenAt})))`;
}

export function blockersOf(userId: SQLWrapper): SQL<string[]> {
  return sql`array(${sql`select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${userId}`})`;
}

/** The members for whom `notHiddenByBlock` is false. */
export function hiddenByBlockFrom(authorId: SQLWrapper, writtenAt: SQLWrapper): SQL<string[]> {
  return sql`(${blockersOf(authorId)} || array(select ${blocks.blockedId} from ${blocks}
    where ${blocks.blockerId} = ${authorId} and ${blocks.createdAt} < ${writtenAt}))`;
}
