import * as z from 'zod';
import { linkTo } from './content';
import { defineErrors } from './errors';
import { Area, MEETUP_ROLES, MeetupChanges, OwnAttendance, Place, SESSION_STATES, type MeetupType } from './meetups';
import { MemberCard } from './members';
import { Done, Id, IdParams, pageOf, route } from './route';
import { text } from './text';
import { HOUR, Instant } from './time';

export const ARRIVALS = ['here', 'late'] as const;
export type Arrival = (typeof ARRIVALS)[number];

export const SESSION_LIMITS = {
  note: { max: 500, multiline: true },
  /** How much longer a session can be made once it has started. */
  lengthenBy: 3 * HOUR,
  /** How long before the start one can say "I'm here" and "I'm late". */
  arrivalFrom: { here: 3 * HOUR, late: 12 * HOUR },
} as const;

export const Session = z.object({
  id: z.string(),
  meetupId: z.string(),
  title: z.string(),
  version: z.number(),
  startAt: Instant,
  timeZone: z.string(),
  durationMin: z.number(),
  state: z.enum(SESSION_STATES),
  /** Its time or place was edited singly, so edits of the group leave it alone. */
  isEdited: z.boolean(),
  area: Area,
  /** The place, the note and the reason go only to the group's members and to this session's guests. */
  place: Place.nullable(),
  note: z.string().nullable(),
  cancelReason: z.string().nullable(),
  /** The ids of those who wrote the note and the reason, so that a report can name the right member. */
  noteBy: z.string().nullable(),
  cancelReasonBy: z.string().nullable(),
  /** Includes the host. */
  goingCount: z.number(),
  spotsLeft: z.number(),
  viewer: z.object({
    going: z.boolean(),
    /** False while `going` is only the group's default. */
    answered: z.boolean(),
    /** You are a member of the weekly group, and not its host. */
    canAnswer: z.boolean(),
    /** The session counts for you, as attended or as a no-show. */
    onRecord: z.boolean(),
    arrival: z.enum(ARRIVALS).nullable(),
    /** Your seat or request as a guest of this session. */
    guest: OwnAttendance.nullable(),
  }),
});
export type Session = z.output<typeof Session>;

export const SessionChanges = MeetupChanges.pick({
  version: true,
  startLocal: true,
  durationMin: true,
  placeName: true,
  lat: true,
  lng: true,
}).extend({ note: text(SESSION_LIMITS.note).nullish() });
export type SessionChanges = z.output<typeof SessionChanges>;

export const SessionAttendee = z.object({
  member: MemberCard,
  /** Null for the host. */
  attendanceId: z.string().nullable(),
  role: z.enum(MEETUP_ROLES),
  answer: z.enum(['going', 'notGoing', 'none']),
  arrival: z.enum(ARRIVALS).nullable(),
  /** How many of this meetup's sessions they have attended. */
  attended: z.number(),
});
export type SessionAttendee = z.output<typeof SessionAttendee>;

/** The app path that opens a meetup at one of its sessions. */
export function linkToSession(meetup: { id: string; type: MeetupType }, sessionId: string): string {
  return linkTo('meetup', meetup.id) + (meetup.type === 'recurring' ? `?session=${sessionId}` : '');
}

export const sessionErrors = defineErrors({
  session_cancelled: { status: 409, ko: '취소된 회차예요.', en: 'That session is cancelled.' },
  session_overlaps: {
    status: 409,
    ko: '이 모임의 다른 회차와 시간이 겹쳐요.',
    en: 'That overlaps another session of this group.',
  },
  lengthened_too_much: {
    status: 409,
    ko: '시작한 회차는 3시간까지만 늘릴 수 있어요.',
    en: 'A session that has started can be made at most three hours longer.',
  },
  weekly_only: {
    status: 409,
    ko: '참석 여부는 정기 모임에서만 답해요. 번개에 못 가게 되면 모임에서 나가 주세요.',
    en: 'Only weekly groups take answers. If you cannot come to a one-off, leave it.',
  },
  not_going: { status: 404, ko: '참석하기로 한 일정이 없어요.', en: 'You are not going to any coming session.' },
  already_reminded: {
    status: 409,
    ko: '알림은 회차마다 한 번만 보낼 수 있어요.',
    en: 'Members can be reminded once for each session.',
  },
  too_early_to_arrive: {
    status: 409,
    ko: '모임 시간이 가까워지면 알릴 수 있어요.',
    en: 'You can say that once the session is near.',
  },
});

const read = { method: 'GET', access: 'read', params: IdParams } as const;
const change = { access: 'write', params: IdParams, response: Done } as const;

export const sessionRoutes = {
  ofMeetup: route({
    ...read,
    path: '/meetups/:id/sessions',
    summary: "A meetup's coming sessions, cancelled ones included, soonest first",
    response: pageOf(Session),
  }),
  calendar: route({
    ...read,
    path: '/meetups/:id/calendar',
    summary: 'An iCalendar file of the sessions that you are going to',
    response: z.object({ ics: z.string() }),
  }),
  toAnswer: route({
    method: 'GET',
    access: 'read',
    path: '/sessions/to-answer',
    summary: "The next seven days' sessions of the weekly groups that you are a member of",
    response: pageOf(Session),
  }),
  detail: route({ ...read, path: '/sessions/:id', summary: 'One session', response: Session }),
  attendees: route({
    ...read,
    path: '/sessions/:id/attendees',
    summary: "Each member's answer, and the guests. A guest gets only those who go to their session",
    response: pageOf(SessionAttendee).extend({ reminded: z.boolean() }),
  }),
  update: route({
    ...change,
    method: 'PATCH',
    path: '/sessions/:id',
    summary: 'Change one session',
    body: SessionChanges,
    publicText: ['placeName', 'note'],
    response: Session,
  }),
  restore: route({ ...change, method: 'POST', path: '/sessions/:id/restore', summary: 'Undo a cancellation' }),
  remind: route({
    ...change,
    method: 'POST',
    path: '/sessions/:id/remind',
    summary: 'Remind the members who have not answered, once for each session',
    response: z.object({ count: z.number() }),
  }),
  arrive: route({
    ...change,
    method: 'PUT',
    path: '/sessions/:id/arrival',
    summary: 'Tell the group that you are here, or late',
    body: z.object({ arrival: z.enum(ARRIVALS).default('here') }),
  }),
  checkIn: route({
    ...change,
    method: 'PUT',
    path: '/sessions/:id/attendees/:userId',
    summary: 'As a host, tick someone off as arrived, or take that back',
    params: IdParams.extend({ userId: Id }),
    body: z.object({ arrived: z.boolean().default(true) }),
  }),
};
