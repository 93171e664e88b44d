import * as z from 'zod';
import { defineErrors } from './errors';
import { TrustCard } from './members';
import { Id, IdParams, pageOf, paging, retryId, route } from './route';
import { text } from './text';
import { Instant } from './time';
import { problem } from './validation';

/** `closed` is a request that was still open when its meetup or session ended, or a guest's visit that is over. */
export const ATTENDANCE_STATES = [
  'pending',
  'approved',
  'waitlisted',
  'declined',
  'removed',
  'left',
  'closed',
] as const;
export type AttendanceState = (typeof ATTENDANCE_STATES)[number];

export const JOIN_NOTE_LIMIT = { max: 300, multiline: true } as const;
export const DECLINE_MESSAGE_LIMIT = { max: 100 } as const;

export const Attendance = z.object({
  id: z.string(),
  meetupId: z.string(),
  userId: z.string(),
  state: z.enum(ATTENDANCE_STATES),
  /** For a guest, the one session. */
  sessionId: z.string().nullable(),
  /** For a member who starts in a later week, the first session. */
  fromSessionId: z.string().nullable(),
  /** The join question as it read when `note` answered it. */
  question: z.string().nullable(),
  note: z.string().nullable(),
  /** A request that moved up from the waitlist. */
  promoted: z.boolean(),
  joinedAt: Instant,
});
export type Attendance = z.output<typeof Attendance>;

export const Attendee = Attendance.extend({ member: TrustCard, recentNoShows: z.number() });
export type Attendee = z.output<typeof Attendee>;

export const JoinRequest = z
  .object({
    ...retryId,
    meetupId: Id,
    note: text(JOIN_NOTE_LIMIT).optional(),
    waitlist: z.boolean().optional(),
    /** Asks for this one session of a weekly group, as a guest. */
    sessionId: Id.nullish(),
    /** Joins as a member, and skips the weeks before this session. */
    fromSessionId: Id.nullish(),
    inviteToken: z.string().max(100).nullish(),
  })
  .refine(({ sessionId, fromSessionId }) => !(sessionId && fromSessionId), {
    ...problem({
      ko: 'sessionId와 fromSessionId 중 하나만 보내 주세요.',
      en: 'Give either sessionId or fromSessionId.',
    }),
    path: ['sessionId'],
  });

export const attendanceErrors = defineErrors({
  meetup_full: { status: 409, ko: '정원이 모두 찼어요.', en: 'This meetup is full.' },
  not_welcome: {
    status: 403,
    ko: '호스트가 다시 허용해야 참가할 수 있어요.',
    en: 'You can join only if the host lets you back.',
  },
  no_guests: { status: 409, ko: '게스트를 받지 않는 모임이에요.', en: 'This group does not take guests.' },
  requests_paused: {
    status: 409,
    ko: '지금은 신청을 받지 않아요. 며칠 뒤에 다시 확인해 주세요.',
    en: 'Requests are paused for now. Please look again in a few days.',
  },
  attendance_changed: { status: 409, ko: '참가 상태가 이미 바뀌었어요.', en: 'That attendance has already changed.' },
});

const step = { method: 'POST', params: IdParams, response: Attendance } as const;

export const attendanceRoutes = {
  join: route({
    method: 'POST',
    path: '/attendances',
    access: 'write',
    summary: 'Join a meetup or ask to. With `waitlist`, a full meetup puts you in line',
    body: JoinRequest,
    response: Attendance,
    status: 201,
  }),
  list: route({
    method: 'GET',
    path: '/attendances',
    access: 'read',
    summary: 'Requests and attendees, oldest first. Anyone but the hosts gets only their own',
    query: z.object({ ...paging, meetupId: Id, state: z.enum(ATTENDANCE_STATES).optional() }),
    response: pageOf(Attendee).extend({ counts: z.partialRecord(z.enum(ATTENDANCE_STATES), z.number()) }),
  }),
  hosted: route({
    method: 'GET',
    path: '/attendances/hosted',
    access: 'read',
    summary: "A member's seats in the running meetups that you host or co-host",
    query: z.object({ userId: Id }),
    response: pageOf(z.object({ id: z.string(), title: z.string() })),
  }),
  approve: route({ ...step, path: '/attendances/:id/approve', access: 'write', summary: 'Approve a request' }),
  decline: route({
    ...step,
    path: '/attendances/:id/decline',
    access: 'write',
    summary: 'Decline a request',
    body: z.object({ message: text(DECLINE_MESSAGE_LIMIT).nullish() }),
    publicText: ['message'],
  }),
  remove: route({ ...step, path: '/attendances/:id/remove', access: 'write', summary: 'Remove an attendee' }),
  readmit: route({
    ...step,
    path: '/attendances/:id/readmit',
    access: 'write',
    summary: 'Let someone declined or removed join again',
  }),
  leave: route({ ...step, path: '/attendances/:id/leave', access: 'read', summary: 'Leave, or withdraw a request' }),
};
