import { randomUUID } from 'node:crypto';
import {
  COMPANION_LIMITS,
  companionErrors,
  type CompanionChanges,
  type NewCompanion,
} from '@hanin/contract/companions';
import { linkTo } from '@hanin/contract/content';
import { commonErrors } from '@hanin/contract/errors';
import { ageBandOf } from '@hanin/contract/identity';
import type { Days } from '@hanin/contract/plans';
import { addDays } from '@hanin/contract/time';
import { and, eq, gt } from 'drizzle-orm';
import { removeItems } from '../../platform/content';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { orRefuse, Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { meetups } from '../meetups/tables';
import { todayIn } from '../members/plans';
import { spanOf } from '../members/trips';
import { lockMember } from '../members/whereabouts';
import { aboutItem, notifyRegion, retractNotificationsAbout } from '../notifications/notify';
import { cityNameOf } from '../regions/catalogue';
import { readCompanion } from './lists';
import { companions } from './tables';

type Row = typeof companions.$inferSelect;

const NEW_POST = {
  ko: '{name} 님이 {city}에서 동행을 찾아요. 내 여행과 날짜가 겹쳐요.',
  en: '{name} is looking for company in {city} during your trip.',
};

export function refreshCompanionScreens(ctx: Context, authorId: string): void {
  ctx.live.refresh([authorId], ['companions', 'home']);
}

function endOf(now: Date, days: Days & { regionId: string }): Date {
  if (days.to > addDays(todayIn(now, days.regionId), COMPANION_LIMITS.daysAhead))
    throw new Refusal(companionErrors.days_too_far, { field: 'to' });
  return spanOf(now, days).endsAt;
}

/** What the post will say of its author. A choice that was not made leaves its column undefined. It locks the author. */
async function disclosures(
  ctx: Context,
  authorId: string,
  { womenOnly, showsGender, showsAgeBand }: CompanionChanges,
): Promise<Partial<Pick<Row, 'womenOnly' | 'gender' | 'ageBand'>>> {
  const { gender, birthDate, homeRegionId } = await lockMember(ctx, authorId);
  if (womenOnly && gender !== 'female') throw new Refusal(companionErrors.women_only, { field: 'womenOnly' });
  const ageBand = ageBandOf(orRefuse(birthDate), todayIn(ctx.clock.now(), homeRegionId));
  return {
    womenOnly,
    ...(showsGender !== undefined && { gender: showsGender ? gender : null }),
    ...(showsAgeBand !== undefined && { ageBand: showsAgeBand ? ageBand : null }),
  };
}

/** Returns the post's id. */
export async function createCompanion(ctx: Context, authorId: string, input: NewCompanion): Promise<string> {
  const { id = randomUUID(), regionId, from, to, text, activity, womenOnly = false } = input;
  const now = ctx.clock.now();
  const post = { id, authorId, regionId, from, to, text, activity, endsAt: endOf(now, input), createdAt: now };
  if (!(await insertOnce(ctx, companions, { ...post, ...(await disclosures(ctx, authorId, input)) }))) return id;
  const open = await ctx.db.$count(companions, and(eq(companions.authorId, authorId), gt(companions.endsAt, now)));
  if (open > COMPANION_LIMITS.openPosts) throw new Refusal(companionErrors.too_many_companion_posts);

  await notifyRegion(
    ctx,
    regionId,
    {
      kind: 'companion',
      text: NEW_POST,
      slots: { city: cityNameOf(regionId) },
      link: linkTo('companion', id),
      actorId: authorId,
      about: aboutItem('companion', id),
    },
    { type: 'travellers', from, to, womenOnly },
  );
  refreshCompanionScreens(ctx, authorId);
  return id;
}

async function lockOwnPost(ctx: Context, viewerId: string, id: string): Promise<Row> {
  const { author } = await readCompanion(ctx, viewerId, id);
  if (author.id !== viewerId) throw new Refusal(commonErrors.forbidden);
  return orRefuse((await ctx.db.select().from(companions).where(eq(companions.id, id)).for('update'))[0]);
}

export async function editCompanion(
  ctx: Context,
  viewerId: string,
  id: string,
  changes: CompanionChanges,
): Promise<void> {
  const stored = await lockOwnPost(ctx, viewerId, id);
  const { from = stored.from, to = stored.to, text, activity, meetupId } = changes;
  if (meetupId && !(await ctx.db.$count(meetups, and(eq(meetups.id, meetupId), eq(meetups.hostId, viewerId)))))
    throw new Refusal(commonErrors.not_found, { field: 'meetupId' });
  const version = nextVersion(stored, changes);
  const endsAt = endOf(ctx.clock.now(), { regionId: stored.regionId, from, to });
  await ctx.db
    .update(companions)
    .set({ version, from, to, endsAt, text, activity, meetupId, ...(await disclosures(ctx, viewerId, changes)) })
    .where(eq(companions.id, id));
  // Some of those who were told may no longer share a day with the post, or be able to open it.
  if (from > stored.from || to < stored.to || (changes.womenOnly && !stored.womenOnly))
    await retractNotificationsAbout(ctx, 'companion', [id]);
  refreshCompanionScreens(ctx, viewerId);
}

export async function deleteCompanion(ctx: Context, viewerId: string, id: string): Promise<void> {
  await lockOwnPost(ctx, viewerId, id);
  await removeItems(ctx, 'companion', companions, [id]);
  refreshCompanionScreens(ctx, viewerId);
}
