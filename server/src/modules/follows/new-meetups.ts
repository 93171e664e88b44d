import { linkTo } from '@hanin/contract/content';
import type { FollowedCategory } from '@hanin/contract/follows';
import { CATEGORY_NAMES } from '@hanin/contract/meetups';
import { and, eq, min, ne, not, sql } from 'drizzle-orm';
import { asTypical, prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import type { Module } from '../../platform/module';
import { isActive } from '../meetups/audience';
import { meetups } from '../meetups/tables';
import { hasComingSession } from '../meetups/upcoming';
import { aboutItem, notifyRegion } from '../notifications/notify';
import { follows } from '../notifications/tables';
import { cityNameOf } from '../regions/catalogue';

const IN_QUIET_CITY = { ko: '{city}에 새 모임이 열렸어요: {title}', en: 'There is a new meetup in {city}: {title}' };
const IN_CATEGORY = {
  ko: '{city}에 새 {category} 모임이 열렸어요: {title}',
  en: 'New in {category} in {city}: {title}',
};

export const CATEGORY_PREFIX = 'category:';

/** The `subject` under which a category's followers are stored. */
export function categorySubject({ regionId, category }: FollowedCategory): string {
  return `${CATEGORY_PREFIX}${regionId}:${category}`;
}

const hasFollowers = sql<boolean>`exists (${sql`select from ${follows} where ${follows.subject} = ${sql.placeholder('subject')}`})`;

/** A city whose meetups are all for women is still quiet for everyone else. */
const cityQuery = prepared((db, womenOnly: boolean) =>
  db
    .select({ soonestOther: min(meetups.startAt), hasFollowers })
    .from(meetups)
    .where(
      and(
        eq(meetups.regionId, asTypical(sql`${sql.placeholder('regionId')}::text`)),
        ne(meetups.id, sql.placeholder('id')),
        isActive,
        hasComingSession,
        not(meetups.unlisted),
        not(meetups.hidden),
        womenOnly ? undefined : not(meetups.womenOnly),
      ),
    ),
);

/** Tells the category's followers and, if nothing else is coming, the residents. One who is both hears of it once. */
export const announceNewMeetup: Module['meetupListed'] = async (ctx, meetup) => {
  const { id, regionId, title, womenOnly } = meetup;
  const news = {
    slots: { title, city: cityNameOf(regionId), category: CATEGORY_NAMES[meetup.category] },
    link: linkTo('meetup', id),
    actorId: meetup.hostId,
    about: aboutItem('meetup', id),
    once: `listed:${id}`,
  };
  const subject = categorySubject(meetup);
  const city = singleRow(await cityQuery(ctx, womenOnly).execute({ id, regionId, subject, now: ctx.clock.now() }));
  if (!city.soonestOther) {
    const residents = { type: 'residents', womenOnly } as const;
    await notifyRegion(ctx, regionId, { ...news, kind: 'firstMeetup', text: IN_QUIET_CITY }, residents);
  }
  if (!city.hasFollowers) return;
  const followers = { type: 'followers', subject, womenOnly } as const;
  await notifyRegion(ctx, regionId, { ...news, kind: 'category', text: IN_CATEGORY }, followers);
};
