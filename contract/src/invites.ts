import * as z from 'zod';
import { defineErrors } from './errors';
import { MeetupCard } from './meetups';
import { Done, IdParams, pageOf, retryId, route } from './route';
import { Instant } from './time';

/** How many invitations one member can have open for one meetup. */
export const INVITES_PER_MEMBER = 20;

export const Invite = z.object({
  id: z.string(),
  token: z.string(),
  url: z.string(),
  /** Whoever uses it needs no approval. Only a host's or a co-host's invitation can have this. */
  approves: z.boolean(),
  authorId: z.string(),
  createdAt: Instant,
});
export type Invite = z.output<typeof Invite>;

const PublicMeetup = MeetupCard.pick({
  id: true,
  type: true,
  category: true,
  title: true,
  startAt: true,
  timeZone: true,
  weekday: true,
  capacity: true,
  spotsLeft: true,
  feeText: true,
  photoUrls: true,
}).extend({ city: z.object({ ko: z.string(), en: z.string() }), localTime: z.string(), description: z.string() });

/** What anyone who has a meetup's link may see. It never holds the place or the attendees. */
export const MeetupPreview = z.object({
  status: z.enum(['shown', 'womenOnly', 'unavailable']),
  meetup: PublicMeetup.nullable(),
  /** Null without a token, and once the invitation has been revoked. */
  invite: z.object({ from: z.string().nullable(), approves: z.boolean() }).nullable(),
});
export type MeetupPreview = z.output<typeof MeetupPreview>;

export const inviteErrors = defineErrors({
  invite_ended: {
    status: 404,
    ko: '더는 쓸 수 없는 초대 링크예요. 새 링크를 받거나 초대 없이 신청해 주세요.',
    en: 'That invitation no longer works. Ask for a new one, or ask to join without it.',
  },
  too_many_invites: {
    status: 409,
    ko: `초대 링크는 ${INVITES_PER_MEMBER}개까지 만들 수 있어요. 쓰지 않는 링크를 먼저 삭제해 주세요.`,
    en: `You can have ${INVITES_PER_MEMBER} invitations for a meetup. Revoke one first.`,
  },
});

export const inviteRoutes = {
  create: route({
    method: 'POST',
    path: '/meetups/:id/invites',
    access: 'write',
    summary: 'Make an invitation to a meetup that you host or are a member of',
    params: IdParams,
    body: z.object({ ...retryId, approves: z.boolean().default(false) }),
    response: Invite,
    status: 201,
  }),
  list: route({
    method: 'GET',
    path: '/meetups/:id/invites',
    access: 'read',
    summary: "Your invitations to a meetup, newest first. Its hosts get everyone's",
    params: IdParams,
    response: pageOf(Invite),
  }),
  revoke: route({
    method: 'DELETE',
    path: '/invites/:id',
    access: 'read',
    summary: "Revoke your invitation, or as a host anyone's",
    params: IdParams,
    response: Done,
  }),
  preview: route({
    method: 'GET',
    path: '/meetups/:id/preview',
    access: 'public',
    summary: 'What a shared link or an invitation shows before signing in',
    params: IdParams,
    query: z.object({ invite: z.string().max(100).optional() }),
    response: MeetupPreview,
  }),
};
