import { GUIDE_NOTICES } from '@hanin/contract/questions';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { lockOn } from '../../platform/database/locks';
import { prepared } from '../../platform/database/prepared';
import { signIns } from '../auth/tables';
import { users } from '../members/tables';
import { aboutItem, notifyWithinDailyLimit } from '../notifications/notify';
import { notifications } from '../notifications/tables';
import { regionOf, REGIONS } from '../regions/catalogue';
import { tellGuides } from './guides';
import { NEWS, newsOf } from './notifications';
import { guides, type Question } from './tables';

type Asked = Pick<Question, 'id' | 'authorId' | 'regionId' | 'country' | 'topic' | 'title'>;

const { placeholder } = sql;
/** Some candidates will have had their share for the day, or have switched such notifications off. */
const CANDIDATES = 5 * GUIDE_NOTICES.residentsEach;

const livesThere = eq(users.homeRegionId, placeholder('regionId'));

/** Where to look, in order. Starting at the question's random id spreads questions over a city's residents. */
const PLACES_TO_LOOK = [
  sql`${livesThere} and ${users.id} >= ${placeholder('id')} order by ${users.id}`,
  sql`${livesThere} and ${users.id} < ${placeholder('id')} order by ${users.id}`,
  sql`${users.homeRegionId} = any(${placeholder('otherRegionIds')}::text[])`,
];

/** A sign-in lasts 30 days from its last renewal. Those who chose their own topics, or none, are left to that choice. */
const isActiveAndUndecided = and(
  eq(users.accountState, 'active'),
  sql`exists (select from ${signIns} where ${signIns.userId} = ${users.id} and ${signIns.expiresAt} > ${placeholder('now')} offset 0)`,
  sql`not exists (select from ${guides} where ${guides.userId} = ${users.id} and ${guides.regionId} = ${users.homeRegionId} offset 0)`,
);

const candidatesQuery = prepared((db) => {
  const lists = PLACES_TO_LOOK.map(
    (place, turn) => sql`(select ${users.id}, ${turn}::int as turn from ${users}
      where ${isActiveAndUndecided} and ${place} limit ${sql.raw(String(CANDIDATES))})`,
  );
  return db
    .select({ id: sql<string>`id` })
    .from(sql`(${sql.join(lists, sql` union all `)}) candidates`)
    .orderBy(sql`turn, id`);
});

async function tellActiveResidents(ctx: Context, question: Asked, otherRegionIds: string[]): Promise<number> {
  const rows = await candidatesQuery(ctx).execute({ ...question, otherRegionIds, now: ctx.clock.now() });
  const candidates = rows.map(({ id }) => id);
  while (candidates.length > 0) {
    const news = newsOf(question, {
      text: NEWS.asked,
      actorId: question.authorId,
      about: aboutItem('question', question.id),
    });
    const to = candidates.splice(0, GUIDE_NOTICES.residentsEach);
    const told = await notifyWithinDailyLimit(ctx, { ...news, to }, GUIDE_NOTICES.max);
    ctx.live.refresh(told, ['questions', 'home']);
    if (told.length > 0) return told.length;
  }
  return 0;
}

/** Tells guides of a new question or, if that reaches nobody, active residents. Returns how many were told. */
export async function askResidents(ctx: Context, question: Asked): Promise<number> {
  const otherRegionIds = REGIONS.flatMap(({ id, country }) =>
    country === question.country && id !== question.regionId ? id : [],
  );
  // Each question goes through residents in its own order and locks their daily counts, so two at once could deadlock.
  await lockOn(ctx, `ask residents of ${regionOf(question.regionId).country}`);
  await tellGuides(ctx, question, [question.regionId, ...otherRegionIds]);
  const guidesTold = await ctx.db.$count(notifications, eq(notifications.about, aboutItem('question', question.id)));
  return guidesTold || tellActiveResidents(ctx, question, otherRegionIds);
}
