import * as z from 'zod';
import { ATTENDANCE_STATES } from './attendances';
import { defineErrors } from './errors';
import { PhotoUrl } from './media';
import { MemberCard, Standing, STANDINGS, TrustCard } from './members';
import { Coordinates, RegionId } from './regions';
import { Done, Id, IdParams, pageOf, paging, QueryFlag, readVersion, retryId, route } from './route';
import { text } from './text';
import { Instant, LocalDate, LocalDateTime } from './time';

export const MEETUP_TYPES = ['oneOff', 'recurring'] as const;
export type MeetupType = (typeof MEETUP_TYPES)[number];
export const CATEGORIES = ['culture', 'sports', 'food', 'selfDev', 'social', 'study', 'travel'] as const;
export type Category = (typeof CATEGORIES)[number];
export const MEETUP_STATES = ['open', 'full', 'cancelled', 'ended'] as const;
export type MeetupState = (typeof MEETUP_STATES)[number];
export const SESSION_STATES = ['scheduled', 'cancelled', 'done'] as const;

export const MEETUP_LIMITS = {
  title: { min: 5, max: 60 },
  description: { max: 2000, multiline: true },
  placeName: { min: 1, max: 100 },
  capacity: { min: 2, max: 50 },
  durationMin: { min: 15, max: 24 * 60 },
  joinQuestion: { max: 100 },
  notice: { max: 500, multiline: true },
  photos: 5,
  daysAhead: 366,
} as const;

const within = ({ min, max }: { min: number; max: number }): z.ZodNumber => z.number().int().min(min).max(max);

const MeetupFields = Coordinates.extend({
  category: z.enum(CATEGORIES),
  title: text(MEETUP_LIMITS.title),
  description: text(MEETUP_LIMITS.description),
  placeName: text(MEETUP_LIMITS.placeName),
  startLocal: LocalDateTime,
  durationMin: within(MEETUP_LIMITS.durationMin),
  capacity: within(MEETUP_LIMITS.capacity),
  autoAccept: z.boolean(),
  /** For a weekly group. 0 is Sunday; left out, it is the weekday of `startLocal`. */
  weekday: within({ min: 0, max: 6 }).nullish(),
  audiences: z.array(Standing).min(1).max(STANDINGS.length),
  joinQuestion: text(MEETUP_LIMITS.joinQuestion).nullish(),
  photoUrls: z.array(PhotoUrl).max(MEETUP_LIMITS.photos),
});

export const NewMeetup = MeetupFields.extend({
  ...retryId,
  type: z.enum(MEETUP_TYPES),
  audiences: MeetupFields.shape.audiences.default([...STANDINGS]),
  photoUrls: MeetupFields.shape.photoUrls.default([]),
  regionId: RegionId,
  description: MeetupFields.shape.description.default(''),
});
export type NewMeetup = z.output<typeof NewMeetup>;

export const MeetupChanges = MeetupFields.partial().extend(readVersion);
export type MeetupChanges = z.output<typeof MeetupChanges>;

/** What anyone may know of where a meetup is. */
export const Area = z.object({ lat: z.number(), lng: z.number(), radiusM: z.number() });
export type Area = z.output<typeof Area>;

export const MeetupCard = z.object({
  id: z.string(),
  type: z.enum(MEETUP_TYPES),
  category: z.enum(CATEGORIES),
  title: z.string(),
  regionId: z.string(),
  startAt: Instant,
  timeZone: z.string(),
  durationMin: z.number(),
  capacity: z.number(),
  spotsLeft: z.number(),
  autoAccept: z.boolean(),
  state: z.enum(MEETUP_STATES),
  weekday: z.number().nullable(),
  audiences: z.array(Standing),
  photoUrls: z.array(z.string()),
  area: Area,
  host: TrustCard,
});
export type MeetupCard = z.output<typeof MeetupCard>;

export const MeetupDetail = MeetupCard.extend({
  version: z.number(),
  description: z.string(),
  joinQuestion: z.string().nullable(),
  /** Reports have taken it off the lists until a moderator decides. */
  underReview: z.boolean(),
  /** Null unless you are the host or approved. */
  place: z.object({ name: z.string(), lat: z.number(), lng: z.number() }).nullable(),
  chatId: z.string().nullable(),
  /** Only the group learns who skips the coming session. */
  attendees: z.array(MemberCard.extend({ skipping: z.boolean() })),
  /** The latest twelve, oldest first. */
  sessions: z.array(z.object({ id: z.string(), startAt: Instant, state: z.enum(SESSION_STATES) })),
  viewer: z.object({
    isHost: z.boolean(),
    attendance: z.enum(ATTENDANCE_STATES).nullable(),
    attendanceId: z.string().nullable(),
    /** Requests that wait for you, as the host. */
    pendingCount: z.number(),
    /** Your place in line, from 1. */
    waitlistPosition: z.number().nullable(),
    skipping: z.boolean(),
    /** Auto-accept applies only to the audiences that the meetup is for. */
    needsApproval: z.boolean(),
    /** Someone whom you blocked attends. */
    blockedAttendee: z.boolean(),
  }),
});
export type MeetupDetail = z.output<typeof MeetupDetail>;

export const MY_MEETUP_ROLES = ['hosting', 'joined', 'pending'] as const;
export type MyMeetupRole = (typeof MY_MEETUP_ROLES)[number];

export const meetupErrors = defineErrors({
  start_in_past: { status: 422, ko: '현지 시간으로 이미 지난 시간이에요.', en: 'That time has already passed there.' },
  start_too_far: { status: 422, ko: '1년 안의 날짜로 정해 주세요.', en: 'Pick a date within a year.' },
  capacity_below_attendees: {
    status: 409,
    ko: '이미 {count}명이 참가해서 정원을 그보다 줄일 수 없어요.',
    en: '{count} people are already in, so capacity cannot be lower.',
  },
  meetup_closed: { status: 409, ko: '끝났거나 취소된 모임이에요.', en: 'This meetup has ended or was cancelled.' },
  session_started: {
    status: 409,
    ko: '이미 시작했거나 끝난 회차예요.',
    en: 'That session has already started or is over.',
  },
  not_an_attendee: {
    status: 409,
    ko: '참가 중인 회원만 할 수 있어요.',
    en: 'That is only for members who are attending.',
  },
  cannot_host: {
    status: 409,
    ko: '지금은 이 회원에게 모임을 넘길 수 없어요.',
    en: 'That member cannot take over at the moment.',
  },
  host_only: { status: 403, ko: '호스트만 할 수 있어요.', en: 'Only the host can do that.' },
});

const publicText = ['title', 'description', 'placeName', 'joinQuestion'];
const change = { method: 'POST', access: 'write', params: IdParams, response: Done } as const;

export const meetupRoutes = {
  list: route({
    method: 'GET',
    path: '/meetups',
    access: 'read',
    summary: 'Upcoming meetups of a region (your current one unless given), soonest first',
    query: z.object({
      ...paging,
      regionId: RegionId.optional(),
      type: z.enum(MEETUP_TYPES).optional(),
      category: z.enum(CATEGORIES).optional(),
      date: LocalDate.optional(),
      from: LocalDate.optional(),
      to: LocalDate.optional(),
      q: text({ max: 60 }).optional(),
      hasSpots: QueryFlag.optional(),
      forMe: QueryFlag.optional(),
    }),
    response: pageOf(MeetupCard),
  }),
  mine: route({
    method: 'GET',
    path: '/meetups/mine',
    access: 'read',
    summary: 'Meetups that you host, joined or asked to join, latest first',
    query: z.object({ ...paging, role: z.enum(MY_MEETUP_ROLES) }),
    response: pageOf(MeetupCard),
  }),
  schedule: route({
    method: 'GET',
    path: '/meetups/schedule',
    access: 'read',
    summary: 'The coming sessions that you host or are going to, soonest first',
    response: pageOf(
      z.object({ id: z.string(), meetupId: z.string(), title: z.string(), startAt: Instant, timeZone: z.string() }),
    ),
  }),
  cancel: route({ ...change, path: '/meetups/:id/cancel', summary: 'Cancel a meetup or a whole weekly group' }),
  handOver: route({
    ...change,
    path: '/meetups/:id/handover',
    summary: 'Make an attendee the host',
    body: z.object({ userId: Id }),
  }),
  pinNotice: route({
    ...change,
    method: 'PUT',
    path: '/meetups/:id/notice',
    summary: "Pin a notice in the meetup's chat. An empty text removes it",
    body: z.object({ text: text(MEETUP_LIMITS.notice).nullable(), ...readVersion }),
    publicText: ['text'],
  }),
  cancelSession: route({ ...change, path: '/sessions/:id/cancel', summary: 'Cancel one session' }),
  skipSession: route({
    ...change,
    method: 'PUT',
    access: 'read',
    path: '/sessions/:id/skip',
    summary: 'Skip a session without penalty, or go after all',
    body: z.object({ skipping: z.boolean() }),
  }),
  detail: route({
    method: 'GET',
    path: '/meetups/:id',
    access: 'read',
    summary: 'One meetup',
    params: IdParams,
    response: MeetupDetail,
  }),
  create: route({
    method: 'POST',
    path: '/meetups',
    access: 'write',
    summary: 'Create a meetup and its group chat',
    body: NewMeetup,
    publicText,
    response: MeetupDetail,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/meetups/:id',
    access: 'write',
    summary: 'Change a meetup that you host',
    params: IdParams,
    body: MeetupChanges,
    publicText,
    response: MeetupDetail,
  }),
};
