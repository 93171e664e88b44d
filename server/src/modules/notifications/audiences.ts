import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { asTypical, prepared } from '../../platform/database/prepared';
import { isWoman } from '../members/gender';
import { tripCityNow } from '../members/plans';
import { trips, users } from '../members/tables';
import { notBlocked } from '../members/visibility';
import { follows, type Audience } from './tables';

const { placeholder } = sql;
const REGION = asTypical(sql`${placeholder('regionId')}::text`);
const NOW = sql`${placeholder('now')}::timestamptz`;

/** The next ids in a column that pass the condition and the audience's own limits. */
function nextIds(userId: SQLWrapper, from: SQLWrapper, condition: SQL | undefined): SQL {
  const isWithinLimits = sql`(not ${placeholder('womenOnly')}::boolean or ${isWoman(userId)})
    and ${notBlocked(sql`${placeholder('quotedId')}::uuid`, userId)}`;
  return sql`(select distinct ${userId} as id from ${from}
    where ${and(condition, gt(userId, placeholder('after')), isWithinLimits)} order by 1 limit ${placeholder('limit')})`;
}

const livesThere = eq(users.homeRegionId, REGION);
const isThereNow = sql`coalesce(${tripCityNow}, ${users.homeRegionId}) = ${REGION}`;
const isTripThere = eq(trips.regionId, REGION);

/** Each type of audience is the union of these lists. */
const LISTS: Record<Audience['type'], SQL[]> = {
  present: [
    nextIds(users.id, users, eq(users.currentRegionId, REGION)),
    nextIds(users.id, users, and(livesThere, isThereNow)),
    nextIds(
      trips.userId,
      sql`${trips} join ${users} on ${users.id} = ${trips.userId}`,
      and(isTripThere, sql`${trips.startsAt} <= ${NOW} and ${trips.endsAt} > ${NOW}`, isThereNow),
    ),
  ],
  residents: [nextIds(users.id, users, livesThere)],
  travellers: [
    nextIds(
      trips.userId,
      trips,
      sql`${isTripThere} and ${trips.endsAt} > ${NOW}
        and ${trips.from} <= ${placeholder('to')}::date and ${trips.to} >= ${placeholder('from')}::date`,
    ),
  ],
  followers: [nextIds(follows.userId, follows, eq(follows.subject, placeholder('subject')))],
};

const audienceQuery = prepared((db, type: Audience['type']) =>
  db
    .select({ id: sql<string>`id` })
    .from(sql`(${sql.join(LISTS[type], sql` union `)}) audience`)
    .orderBy(sql`id`)
    .limit(placeholder('limit')),
);

/** The ids of an audience's members that come after `after`, in order. */
export async function membersOf(
  ctx: Context,
  regionId: string,
  audience: Audience,
  page: { after: string; limit: number },
): Promise<string[]> {
  const values = { womenOnly: false, quotedId: null, ...audience, ...page, regionId, now: ctx.clock.now() };
  return (await audienceQuery(ctx, audience.type).execute(values)).map(({ id }) => id);
}
