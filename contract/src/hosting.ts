import * as z from 'zod';
import { defineErrors } from './errors';
import { MEETUP_LIMITS } from './meetups';
import { Done, Id, IdParams, PAGE_SIZE, route } from './route';

export const hostingErrors = defineErrors({
  cannot_host: {
    status: 409,
    ko: '지금은 이 회원에게 모임을 맡길 수 없어요.',
    en: 'That member cannot take that on at the moment.',
  },
  too_many_cohosts: {
    status: 409,
    ko: `운영진은 ${MEETUP_LIMITS.cohosts}명까지 둘 수 있어요.`,
    en: `A meetup can have ${MEETUP_LIMITS.cohosts} co-hosts.`,
  },
  no_handover: {
    status: 409,
    ko: '호스트를 맡아 달라는 요청이 없거나 취소됐어요.',
    en: 'You have not been asked to take over, or the offer was withdrawn.',
  },
});

const change = { method: 'POST', access: 'write', params: IdParams, response: Done } as const;
const cohost = { ...change, path: '/meetups/:id/cohosts/:userId', params: IdParams.extend({ userId: Id }) } as const;

export const hostingRoutes = {
  addCohost: route({ ...cohost, method: 'PUT', summary: 'Make a member a co-host' }),
  removeCohost: route({ ...cohost, method: 'DELETE', summary: 'Make a co-host an ordinary member again' }),
  acceptHandover: route({ ...change, path: '/meetups/:id/handover/accept', summary: 'Agree to become the host' }),
  dropHandover: route({
    ...change,
    method: 'DELETE',
    access: 'read',
    path: '/meetups/:id/handover',
    summary: 'Withdraw your offer to hand over, or turn one down',
  }),
  resume: route({ ...change, path: '/meetups/:id/resume', summary: 'Resume a paused group' }),
  tellPastAttendees: route({
    ...change,
    path: '/meetups/:id/announcements',
    summary: 'Tell the members of one of your earlier meetups about this one',
    body: z.object({ pastMeetupId: Id }),
  }),
  approveAll: route({
    ...change,
    path: '/meetups/:id/approvals',
    summary: 'Approve these requests, or all without `ids`, in their order and while seats remain',
    body: z.object({ ids: z.array(Id).max(PAGE_SIZE.max).optional() }),
    response: z.object({ approved: z.number(), notApproved: z.number() }),
  }),
};
