import type { questionRoutes } from '@hanin/contract/questions';
import type { ParsedInput } from '@hanin/contract/route';
import { searchWords } from '@hanin/contract/search-words';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { pairsOf, searchKeys } from '../../platform/database/search';
import { users } from '../members/tables';
import { regionOf } from '../regions/catalogue';
import { cardColumns, inRegion, isListed, type Card } from './lists';
import { questions } from './tables';

/** Words that nearly every question has, and that say nothing of its subject. */
const FILLER =
  /어떻게|어디\S*|\S?(나요|까요|가요|세요|어요|해요|니다)|[?!.,]|\b(how|what|where|which|is|are|there|can|do|does|an?|the|to|in|for|of|any)\b/gi;
const SIMILAR = { count: 3, share: 0.3 };
/** How many questions are weighed: of the newest, and for each probe of the search index. */
const CANDIDATES = { newest: 200, perProbe: 40 };

const { placeholder } = sql;
const PAIRS = sql`${placeholder('pairs')}::text[]`;

/**
 * A probe is one pair of the title, or two that follow each other. A rare one gives all its questions, however old.
 * `materialized` keeps the planner on the index, where the limit alone would tempt it to read the table.
 */
const candidates = sql`array(
  (select ${questions.id} from ${questions} where ${inRegion} order by ${questions.createdAt} desc limit ${CANDIDATES.newest})
  union all
  select probed.id from generate_series(1, cardinality(${PAIRS})) first, (values (0), (1)) more(count), lateral (
    with matching as materialized (select ${questions.id} from ${questions}
      where ${searchKeys(questions)} @> ((${PAIRS})[first : first + more.count] || ${placeholder('regionId')}::text))
    select id from matching limit ${CANDIDATES.perProbe}) probed)`;

/** The first line of the search text is the title. */
const sharedPairs = sql`(select count(*) from unnest(${PAIRS}) as pair where strpos(split_part(${questions.searchText}, chr(10), 1), pair) > 0)`;

const similarQuery = prepared((db) =>
  db
    .select(cardColumns)
    .from(questions)
    .innerJoin(users, eq(users.id, questions.authorId))
    .where(and(sql`${questions.id} = any(${candidates})`, sql`${sharedPairs} >= ${placeholder('enough')}`, isListed))
    .orderBy(desc(sharedPairs), desc(questions.createdAt))
    .limit(SIMILAR.count),
);

export function listSimilar(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof questionRoutes.similar>['query'],
): Promise<Card[]> {
  const words = searchWords(query.title.replace(FILLER, ' '));
  const pairs = [...new Set(words.flatMap(pairsOf))];
  return similarQuery(ctx).execute({
    viewerId: viewer.id,
    regionId: regionOf(query.regionId ?? viewer.currentRegionId).id,
    pairs,
    enough: Math.ceil(pairs.length * SIMILAR.share) || 1,
  });
}
