import { DAY_TRIP_KM, type Home } from '@hanin/contract/home';
import { metresBetween, type Region } from '@hanin/contract/regions';
import { and, eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { neighbourCount } from '../audiences/city-facts';
import { isListedTo } from '../meetups/audience';
import { cardColumns, isComingSession, toListedCard } from '../meetups/cards';
import { activeRegionCounts } from '../meetups/lists';
import { meetups, sessions } from '../meetups/tables';
import { hasComingSession } from '../meetups/upcoming';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { listQuestionsIn } from '../questions/lists';
import { regionOf, REGIONS } from '../regions/catalogue';
import { pastSessions } from '../trust/tables';

type Sections = Pick<z.input<typeof Home>, 'quiet' | 'nearbyRegions' | 'nearbyMeetups' | 'countryQuestions'>;

const { placeholder } = sql;
const limit = 3;
const REGION_IDS = sql`${placeholder('regionIds')}::text[]`;

export const NOT_QUIET: Sections = { quiet: null, nearbyRegions: [], nearbyMeetups: [], countryQuestions: [] };

const soonestOfEachRegion = sql`array(select soonest.id from unnest(${REGION_IDS}) nearby(id), lateral (
  select ${meetups.id} from ${meetups}
  where ${and(sql`${meetups.regionId} = nearby.id`, hasComingSession, isListedTo(VIEWER))}
  order by ${meetups.startAt} limit ${limit}) soonest)`;

const nearbyMeetupsQuery = prepared((db) =>
  db
    .select(cardColumns)
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .leftJoin(sessions, isComingSession())
    .where(sql`${meetups.id} = any(${soonestOfEachRegion})`)
    .orderBy(sql`array_position(${REGION_IDS}, ${meetups.regionId})`, meetups.startAt)
    .limit(limit),
);

const lastSessionEnd = sql`select max(${pastSessions.endedAt}) from ${pastSessions}
  where ${pastSessions.regionId} = ${placeholder('regionId')}`;

const cityQuery = prepared((db) =>
  db.select({ neighbourCount, hasMetBefore: sql<boolean>`(${lastSessionEnd}) is not null` }).from(sql`(select) city`),
);

/** What Home adds when it has no meetup to show. */
export async function readQuietSections(ctx: Context, viewer: Viewer, region: Region): Promise<Sections> {
  const now = ctx.clock.now();
  const kmTo = (regionId: string): number => Math.round(metresBetween(region, regionOf(regionId)) / 1000);
  const regionIds = REGIONS.map(({ id }) => id)
    .filter((id) => id !== region.id && kmTo(id) <= DAY_TRIP_KM)
    .sort((one, other) => kmTo(one) - kmTo(other));
  const values = { viewerId: viewer.id, regionId: region.id, regionIds, now };
  const [city, counts, nearby, questions] = await Promise.all([
    cityQuery(ctx).execute(values),
    activeRegionCounts(ctx, viewer.id, regionIds),
    nearbyMeetupsQuery(ctx).execute(values),
    listQuestionsIn('country', ctx, viewer, { regionId: region.id, limit }),
  ]);
  return {
    quiet: singleRow(city),
    nearbyRegions: counts.slice(0, limit).map((each) => ({ ...each, distanceKm: kmTo(each.regionId) })),
    nearbyMeetups: nearby.map((row) => ({ ...toListedCard(now, row), distanceKm: kmTo(row.meetup.regionId) })),
    countryQuestions: questions.items,
  };
}
