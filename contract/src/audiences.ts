import * as z from 'zod';
import { defineErrors } from './errors';
import { serverEvent } from './events';
import { Me, standingByPlans } from './members';
import { RegionParams, type Trip } from './plans';
import { RegionId } from './regions';
import { route } from './route';
import { addDays, DAY, Instant } from './time';

export const LOUNGE_RULES = {
  opensDaysBefore: 60,
  /** How far back a newcomer reads: this long, and this many messages at most. */
  history: 3 * DAY,
  historyMessages: 5000,
  /** A member without trip dates leaves after being away from the lounge for this long. */
  lapsesAfter: 14 * DAY,
} as const;

export type LoungeAccess = { state: 'open'; trip?: Trip } | { state: 'notYet'; opensOn: string } | { state: 'closed' };

/** A lounge is for those with a trip to its region, and for travellers who have no dates. `today` is the region's. */
export function loungeAccess(
  plans: Pick<Me, 'homeRegionId' | 'trips' | 'destinations'>,
  regionId: string,
  today: string,
): LoungeAccess {
  const trip = plans.trips.find((each) => each.regionId === regionId);
  if (!trip) return { state: standingByPlans(plans, regionId) === 'traveller' ? 'open' : 'closed' };
  const opensOn = addDays(trip.from, -LOUNGE_RULES.opensDaysBefore);
  return today < opensOn ? { state: 'notYet', opensOn } : { state: 'open', trip };
}

export const Lounge = z.object({
  memberCount: z.number(),
  /** Null unless you are in it. */
  roomId: z.string().nullable(),
  lastMessageAt: Instant.nullable(),
  /** The first day on which you can enter, while that lies ahead. */
  opensOn: z.string().nullable(),
});
export type Lounge = z.output<typeof Lounge>;

/** Goes to a lounge's members when someone enters or leaves. */
export const loungeCountEvent = serverEvent({
  name: 'lounge:count',
  payload: z.object({ roomId: z.string(), memberCount: z.number() }),
});

export const audienceErrors = defineErrors({
  travellers_only: {
    status: 403,
    ko: '이 도시의 여행자만 들어갈 수 있어요.',
    en: 'Only travellers in this city can enter.',
  },
  lounge_not_open: {
    status: 403,
    ko: `라운지는 여행 ${LOUNGE_RULES.opensDaysBefore}일 전인 {day}부터 들어갈 수 있어요.`,
    en: `The lounge opens ${LOUNGE_RULES.opensDaysBefore} days before your trip, on {day}.`,
  },
  no_destination: {
    status: 409,
    ko: '이주를 준비 중인 도시가 없어요. 먼저 이주할 도시를 골라 주세요.',
    en: 'You are not planning a move. Choose your destination first.',
  },
});

export const audienceRoutes = {
  enterLounge: route({
    method: 'POST',
    path: '/lounges',
    access: 'write',
    summary: "Enter a region's travellers' lounge, muted",
    body: z.object({ regionId: RegionId }),
    response: z.object({ roomId: z.string() }),
  }),
  arrive: route({
    method: 'POST',
    path: '/me/arrival',
    access: 'write',
    summary: 'Arrive in your current region, which must be one of your destinations',
    response: Me,
  }),
  arriveIn: route({
    method: 'POST',
    path: '/destinations/:regionId/arrival',
    access: 'write',
    summary: 'Make a destination your home, as a resident who is new in town',
    params: RegionParams,
    response: Me,
  }),
  endTrip: route({
    method: 'POST',
    path: '/me/homecoming',
    access: 'write',
    summary: 'End your trip: go back to your home region and leave its lounge',
    response: Me,
  }),
};
