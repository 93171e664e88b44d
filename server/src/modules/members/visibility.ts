import { not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { blocks, users } from './tables';

/** The `viewerId` placeholder of a prepared query. */
export const VIEWER = sql`${sql.placeholder('viewerId')}::uuid`;

const account = alias(users, 'account');

/** A subquery for the ids of those whom the member has blocked, and of those who have blocked the member. */
export function inBlockWith(userId: SQLWrapper | string): SQL {
  return sql`(
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${userId}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${userId})`;
}

/** Neither member has blocked the other. */
export function notBlocked(viewerId: SQLWrapper | string, otherId: SQLWrapper): SQL {
  return sql`${otherId} not in ${inBlockWith(viewerId)}`;
}

/** The member is banned or has deleted their account. `condition` narrows that further. */
export function isGone(userId: SQLWrapper | string, condition: SQL = sql`true`): SQL<boolean> {
  const matching = sql`select from ${users} ${account}
    where ${account.id} = ${userId} and ${account.accountState} in ('banned', 'deleted') and ${condition}`;
  return sql`exists (${matching})`;
}

/** For each thing that a deletion can do to an item: which banned or deleted authors' items are left out. */
export const LEFT_OUT = {
  /** The item is deleted with the account. */
  removed: sql`true`,
  /** The item stays without a name. If its text is to be erased, it is left out until that is done. */
  anonymous: sql`(${account.accountState} = 'banned' or ${account.isErasingText})`,
  /** The item keeps its place, and the query blanks its text by itself. */
  blanked: sql`${account.accountState} = 'banned'`,
};

interface Item {
  /** The column that says whether reports or a moderator hid the item. */
  hidden?: SQLWrapper;
  /** What happens to the item when its author deletes their account. The default is `removed`. */
  afterDeletion?: keyof typeof LEFT_OUT;
}

/** The one filter on every list, search and count: no hidden item, no banned or deleted author, no blocked pair. */
export function visibleTo(
  viewerId: SQLWrapper | string,
  authorId: SQLWrapper,
  { hidden, afterDeletion = 'removed' }: Item = {},
): SQL<boolean> {
  const authorIsVisible = sql`${not(isGone(authorId, LEFT_OUT[afterDeletion]))} and ${notBlocked(viewerId, authorId)}`;
  return hidden ? sql`(${not(hidden)} and ${authorIsVisible})` : sql`(${authorIsVisible})`;
}
