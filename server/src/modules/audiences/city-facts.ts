import { CHECKLIST_TOPICS, FACT_CAPS, type CityFacts } from '@hanin/contract/plans';
import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { asTypical, prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { listingIsVisible } from '../listings/lists';
import { listings } from '../listings/tables';
import { isListedTo } from '../meetups/audience';
import { meetups } from '../meetups/tables';
import { hasComingSession } from '../meetups/upcoming';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { hasHelpfulAnswer, isAnswered, isListed, QUESTION_SCOPES } from '../questions/lists';
import { questions } from '../questions/tables';
import { regionOf } from '../regions/catalogue';

const { placeholder } = sql;
const REGION = asTypical(sql`${placeholder('regionId')}::text`);
/** If PostgreSQL saw that a typical city has fewer rows than the cap, it would plan to read all of any city's. */
const capAt = (count: number): SQL => asTypical(sql`${count}::int`);
const ITEM_CAP = capAt(FACT_CAPS.items);

/** `order` is that of an index, which keeps PostgreSQL from hunting for the first rows in the whole table. */
function countUpTo(cap: SQL, table: SQLWrapper, order: SQLWrapper, ...conditions: (SQL | undefined)[]): SQL<number> {
  return sql`(select count(*)::int from (${sql`select from ${table} where ${and(...conditions)} order by ${order} desc limit ${cap}`}) counted)`;
}

const countResidents = (condition?: SQL): SQL<number> =>
  countUpTo(
    capAt(FACT_CAPS.residents),
    users,
    users.id,
    eq(users.homeRegionId, REGION),
    visibleTo(VIEWER, users.id),
    condition,
  );

/** The residents of the `regionId` placeholder, besides the viewer. */
export const neighbourCount = countResidents(ne(users.id, VIEWER));

const isAskedThere = eq(questions.regionId, REGION);

const countQuestions = (...conditions: (SQL | undefined)[]): SQL<number> =>
  countUpTo(ITEM_CAP, questions, questions.createdAt, isListed, ...conditions);

const helpedOnTopic = (scope: SQL | undefined): SQL =>
  countQuestions(scope, sql`${questions.topic} = checklist.topic`, hasHelpfulAnswer);

const isOpenOn = (board: 'jobs' | 'realEstate'): SQL | undefined =>
  and(eq(listings.regionId, REGION), eq(listings.board, board), eq(listings.state, 'active'), listingIsVisible);

const latestRents = sql`select ${listings.price} from ${listings}
  where ${and(isOpenOn('realEstate'), eq(listings.dealType, 'rent'), eq(listings.currency, placeholder('currency')))}
    and ${listings.price} > 0
  order by ${listings.createdAt} desc limit ${ITEM_CAP}`;

const factsQuery = prepared((db) =>
  db
    .select({
      residents: countResidents(),
      meetups: countUpTo(
        ITEM_CAP,
        meetups,
        meetups.startAt,
        eq(meetups.regionId, REGION),
        hasComingSession,
        isListedTo(VIEWER),
      ),
      answeredQuestions: countQuestions(isAskedThere, isAnswered),
      openJobs: countUpTo(ITEM_CAP, listings, listings.createdAt, isOpenOn('jobs')),
      rents: sql<CityFacts['rents']>`(select json_build_object(
        'count', count(*), 'min', min(price), 'max', max(price), 'currency', ${placeholder('currency')}::text)
        from (${latestRents}) rents having count(*) > 0)`,
      helpfulAnswers: sql<CityFacts['helpfulAnswers']>`(select json_object_agg(checklist.topic,
          least(${ITEM_CAP}, ${helpedOnTopic(isAskedThere)} + ${helpedOnTopic(QUESTION_SCOPES.restOfCountry)}))
        from unnest(${placeholder('topics')}::text[]) checklist(topic))`,
    })
    .from(sql`(select) facts`),
);

export async function readCityFacts(ctx: Context, viewerId: string, regionId: string): Promise<CityFacts> {
  const { country, currency } = regionOf(regionId);
  const values = { viewerId, regionId, country, currency, topics: CHECKLIST_TOPICS, now: ctx.clock.now() };
  return { regionId, ...singleRow(await factsQuery(ctx).execute(values)) };
}
