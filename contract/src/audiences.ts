import * as z from 'zod';
import { defineErrors } from './errors';
import { Me } from './members';
import { RegionId } from './regions';
import { route } from './route';

export const Lounge = z.object({
  memberCount: z.number(),
  /** Null unless you are in it. */
  roomId: z.string().nullable(),
});
export type Lounge = z.output<typeof Lounge>;

export const audienceErrors = defineErrors({
  travellers_only: {
    status: 403,
    ko: '이 도시의 여행자만 들어갈 수 있어요.',
    en: 'Only travellers in this city can enter.',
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
    summary: 'Make your destination your home, as a resident who is new in town',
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
