import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { blocks, users } from './tables';

/** The `viewerId` placeholder. Hidden from the planner, which would otherwise plan again for each member. */
export const VIEWER = sql`(select ${sql.placeholder('viewerId')}::uuid)`;

/** Neither member has blocked the other. */
export function notBlocked(viewerId: SQLWrapper | string, otherId: SQLWrapper): SQL {
  return sql`${otherId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId})`;
}

/**
 * The one filter on every list, search and count: no hidden item, no banned author, no blocked
 * pair. The query joins `users` as the item's author.
 */
export function visibleTo(viewerId: SQLWrapper | string, hidden?: SQLWrapper): SQL {
  const author = sql`${users.accountState} <> 'banned' and ${notBlocked(viewerId, users.id)}`;
  return hidden ? sql`(not ${hidden} and ${author})` : sql`(${author})`;
}
