import * as z from 'zod';
import { defineErrors } from './errors';
import { serverEvent } from './events';
import { MemberCard } from './members';
import { Done, Id, pageOf, paging, route } from './route';
import { Instant } from './time';

const Target = z.object({ userId: Id });

export const BlockedMember = MemberCard.extend({ blockedAt: Instant });
export type BlockedMember = z.output<typeof BlockedMember>;

export const blockErrors = defineErrors({
  block_self: { status: 422, ko: '나를 차단할 수는 없어요.', en: 'You cannot block yourself.' },
});

export const blockRoutes = {
  list: route({
    method: 'GET',
    path: '/blocks',
    access: 'read',
    summary: 'The members that you have blocked, latest first',
    query: z.object(paging),
    response: pageOf(BlockedMember),
  }),
  block: route({
    method: 'POST',
    path: '/blocks',
    access: 'read',
    summary: 'Block a member. They are not told',
    body: Target,
    response: Done,
    status: 201,
  }),
  unblock: route({
    method: 'DELETE',
    path: '/blocks/:userId',
    access: 'read',
    summary: 'Lift your block of a member',
    params: Target,
    response: Done,
  }),
};

export const blockEvents = {
  /** Goes to the blocker's own devices only. */
  changed: serverEvent({ name: 'block:changed', payload: Target.extend({ blocked: z.boolean() }) }),
};
