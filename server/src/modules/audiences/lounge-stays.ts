import { LOUNGE_RULES, loungeAccess, type LoungeAccess } from '@hanin/contract/audiences';
import type { Localized } from '@hanin/contract/language';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { later } from '../../platform/clock';
import { perServer, type Context } from '../../platform/context';
import { pause, repeatInBatches } from '../../platform/database/batches';
import { runInBackground } from '../../platform/sweeps';
import { removeFromGroup } from '../chat/groups';
import { lockPlans, readPlans, todayIn, type Plans } from '../members/plans';
import { notify } from '../notifications/notify';
import { cityNameOf, regionOf } from '../regions/catalogue';
import { endOfDay } from '../regions/wall-clock';
import { loungeStays, type LoungeStay } from './tables';

type Membership = Pick<LoungeStay, 'userId' | 'roomId' | 'regionId'>;
type Ending = Pick<LoungeStay, 'endsAt' | 'endReason'>;

const VISITS_PER_WRITE = 200;

const FAREWELLS = {
  tripEnded: {
    ko: '{city} 여행이 끝나서 여행자 라운지에서 나왔어요.',
    en: "Your trip to {city} is over, so you have left its travellers' lounge.",
  },
  away: {
    ko: '{city} 여행자 라운지에 2주 동안 들르지 않아서 나오게 됐어요. 홈에서 다시 들어갈 수 있어요.',
    en: "You have left the {city} travellers' lounge after two weeks away. You can enter again from Home.",
  },
  plansChanged: {
    ko: '계획이 바뀌어서 {city} 여행자 라운지에서 나왔어요.',
    en: "Your plans changed, so you have left the {city} travellers' lounge.",
  },
  full: {
    ko: '{city} 여행자 라운지가 가득 차서, 오래 들르지 않은 순서에 따라 나오게 됐어요. 홈에서 다시 들어갈 수 있어요.',
    en: "The {city} travellers' lounge was full, and you had been away longest. You can enter again from Home.",
  },
} satisfies Record<LoungeStay['endReason'] | 'full', Localized>;

const stayOf = ({ userId, roomId }: Membership): SQL | undefined =>
  and(eq(loungeStays.userId, userId), eq(loungeStays.roomId, roomId));

export function accessTo(now: Date, plans: Plans, regionId: string): LoungeAccess {
  return loungeAccess(plans, regionId, todayIn(now, regionId));
}

export function endingOf(now: Date, access: LoungeAccess, seenAt: Date): Ending {
  if (access.state !== 'open') return { endsAt: now, endReason: 'plansChanged' };
  const { trip } = access;
  return trip
    ? { endsAt: endOfDay(trip.to, regionOf(trip.regionId).timeZone), endReason: 'tripEnded' }
    : { endsAt: later(seenAt, LOUNGE_RULES.lapsesAfter), endReason: 'away' };
}

/** Takes a member out of a lounge, and tells them why. */
export async function endStay(ctx: Context, stay: Membership, reason: keyof typeof FAREWELLS): Promise<void> {
  await removeFromGroup(ctx, stay.roomId, stay.userId);
  const slots = { city: cityNameOf(stay.regionId) };
  await notify(ctx, { to: [stay.userId], kind: 'lounge', text: FAREWELLS[reason], slots, link: '/plans' });
  ctx.live.refresh([stay.userId], ['home']);
}

function endDueStays(ctx: Context, whose?: SQL): Promise<void> {
  return repeatInBatches(ctx, async () => {
    const now = ctx.clock.now();
    const isDue = lte(loungeStays.endsAt, now);
    const [next] = await ctx.db.select().from(loungeStays).where(and(isDue, whose)).limit(1);
    if (!next) return false;
    const access = accessTo(now, await lockPlans(ctx, next.userId), next.regionId);
    // The stay may have been ended or prolonged during the wait for the lock.
    const [stay] = await ctx.db
      .select()
      .from(loungeStays)
      .where(and(isDue, stayOf(next)));
    if (!stay) return true;
    const hasAnotherTrip = access.state === 'open' && access.trip;
    if (hasAnotherTrip)
      await ctx.db
        .update(loungeStays)
        .set(endingOf(now, access, now))
        .where(stayOf(stay));
    else await endStay(ctx, stay, stay.endReason);
    return true;
  });
}

/** Brings the end of each of a member's stays in line with their plans. */
export async function reviewStays(ctx: Context, userId: string): Promise<void> {
  const now = ctx.clock.now();
  const isTheirs = eq(loungeStays.userId, userId);
  const stays = await ctx.db
    .select()
    .from(loungeStays)
    .where(and(isTheirs, sql`(${gt(loungeStays.endsAt, now)} or ${loungeStays.endReason} = 'plansChanged')`));
  if (stays.length === 0) return;
  const plans = await readPlans(ctx, userId);
  for (const stay of stays) {
    const ending = endingOf(now, accessTo(now, plans, stay.regionId), stay.seenAt);
    await ctx.db.update(loungeStays).set(ending).where(stayOf(stay));
  }
  // The member's row may be locked by now, and a room comes before it in the lock order.
  ctx.afterCommit(() => runInBackground(ctx, endDueStays.name, () => endDueStays(ctx, isTheirs)));
}

/** Who has been in which room since the last sweep. It is kept in memory, because a read must not write. */
const unsavedVisits = perServer(() => new Map<string, { userId: string; roomId: string; at: Date }>());

export function noteVisit(ctx: Context, userId: string, roomId: string): void {
  unsavedVisits(ctx).set(userId + roomId, { userId, roomId, at: ctx.clock.now() });
}

/** Those who have been in a room so lately that their stays do not show it yet. */
export function latestVisitors(ctx: Context, roomId: string): string[] {
  return [...unsavedVisits(ctx).values()].flatMap((visit) => (visit.roomId === roomId ? visit.userId : []));
}

async function saveVisits(ctx: Context): Promise<void> {
  const unsaved = unsavedVisits(ctx);
  const visits = [...unsaved];
  while (visits.length > 0) {
    const batch = visits.splice(0, VISITS_PER_WRITE);
    const rows = batch.map(([, visit]) => ({ ...visit, lapsesAt: later(visit.at, LOUNGE_RULES.lapsesAfter) }));
    await ctx.db.execute(sql`update ${loungeStays}
      set seen_at = visit.at, ends_at = case end_reason when 'away' then visit."lapsesAt" else ends_at end
      from json_to_recordset(${JSON.stringify(rows)}::text::json)
        as visit("userId" uuid, "roomId" uuid, at timestamptz, "lapsesAt" timestamptz)
      where user_id = visit."userId" and room_id = visit."roomId" and seen_at < visit.at and ends_at > visit.at`);
    for (const [key, visit] of batch) if (unsaved.get(key) === visit) unsaved.delete(key);
    await pause(ctx);
  }
}

export async function sweepLounges(ctx: Context): Promise<void> {
  await saveVisits(ctx);
  await endDueStays(ctx);
}
