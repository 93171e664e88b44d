import * as z from 'zod';
import { ATTENDANCE_STATES } from './attendances';
import { defineErrors } from './errors';
import type { Localized } from './language';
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
const MEETUP_STATES = ['open', 'full', 'cancelled', 'ended'] as const;
export type MeetupState = (typeof MEETUP_STATES)[number];
export const SESSION_STATES = ['scheduled', 'cancelled', 'done'] as const;
/** With `optOut`, members are going unless they skip a week. With `optIn`, they are going only once they say so. */
export const RSVP_MODES = ['optOut', 'optIn'] as const;
/** A guest has a seat at one session of a weekly group, without being a member. */
export const MEETUP_ROLES = ['host', 'cohost', 'member', 'guest'] as const;
export type MeetupRole = (typeof MEETUP_ROLES)[number];

/** A search for one of these finds the category's meetups. Rows store them, so a change here needs a migration. */
export const CATEGORY_NAMES: Record<Category, Localized> = {
  culture: { ko: '문화', en: 'Culture' },
  sports: { ko: '운동', en: 'Sports' },
  food: { ko: '맛집', en: 'Food' },
  selfDev: { ko: '자기계발', en: 'Self-development' },
  social: { ko: '친목', en: 'Social' },
  study: { ko: '스터디', en: 'Study' },
  travel: { ko: '여행', en: 'Travel' },
};

export const MEETUP_LIMITS = {
  title: { min: 5, max: 60 },
  description: { max: 2000, multiline: true },
  placeName: { min: 1, max: 100 },
  areaName: { max: 40 },
  feeText: { max: 60 },
  capacity: { min: 2, max: 50 },
  durationMin: { min: 15, max: 24 * 60 },
  joinQuestion: { max: 100 },
  notice: { max: 500, multiline: true },
  cancelReason: { max: 100 },
  photos: 5,
  cohosts: 5,
  daysAhead: 366,
  weeksAhead: 12,
} as const;

const within = ({ min, max }: { min: number; max: number }): z.ZodNumber => z.number().int().min(min).max(max);

const MeetupFields = Coordinates.extend({
  category: z.enum(CATEGORIES),
  title: text(MEETUP_LIMITS.title),
  description: text(MEETUP_LIMITS.description),
  placeName: text(MEETUP_LIMITS.placeName),
  /** A neighbourhood, which everyone can see. */
  areaName: text(MEETUP_LIMITS.areaName).nullish(),
  feeText: text(MEETUP_LIMITS.feeText).nullish(),
  startLocal: LocalDateTime,
  durationMin: within(MEETUP_LIMITS.durationMin),
  capacity: within(MEETUP_LIMITS.capacity),
  autoAccept: z.boolean(),
  /** For a weekly group. 0 is Sunday; left out, it is the weekday of `startLocal`. */
  weekday: within({ min: 0, max: 6 }).nullish(),
  rsvp: z.enum(RSVP_MODES),
  allowGuests: z.boolean(),
  unlisted: z.boolean(),
  womenOnly: z.boolean(),
  audiences: z.array(Standing).min(1).max(STANDINGS.length),
  joinQuestion: text(MEETUP_LIMITS.joinQuestion).nullish(),
  photoUrls: z.array(PhotoUrl).max(MEETUP_LIMITS.photos),
});

export const NewMeetup = MeetupFields.extend({
  ...retryId,
  type: z.enum(MEETUP_TYPES),
  regionId: RegionId,
  description: MeetupFields.shape.description.default(''),
  audiences: MeetupFields.shape.audiences.default([...STANDINGS]),
  photoUrls: MeetupFields.shape.photoUrls.default([]),
  rsvp: MeetupFields.shape.rsvp.default('optOut'),
  allowGuests: z.boolean().default(true),
  unlisted: z.boolean().default(false),
  womenOnly: z.boolean().default(false),
});
export type NewMeetup = z.output<typeof NewMeetup>;

export const MeetupChanges = MeetupFields.partial().extend(readVersion);
export type MeetupChanges = z.output<typeof MeetupChanges>;

/** What anyone may know of where a meetup is. */
export const Area = z.object({ lat: z.number(), lng: z.number(), radiusM: z.number() });
export type Area = z.output<typeof Area>;

export const Place = z.object({ name: z.string(), lat: z.number(), lng: z.number() });
export type Place = z.output<typeof Place>;

/** A meetup, with the time and area of the one session that the card stands for. */
export const MeetupCard = z.object({
  id: z.string(),
  /** Null once the meetup is over or paused, and for a week that cannot be booked yet. */
  sessionId: z.string().nullable(),
  /** Set for a week that is more than twelve weeks away. */
  bookingOpensAt: Instant.nullable(),
  type: z.enum(MEETUP_TYPES),
  category: z.enum(CATEGORIES),
  title: z.string(),
  regionId: z.string(),
  startAt: Instant,
  timeZone: z.string(),
  durationMin: z.number(),
  capacity: z.number(),
  /** How many more members can join. */
  spotsLeft: z.number(),
  /** The free seats of the card's session. */
  sessionSpotsLeft: z.number(),
  autoAccept: z.boolean(),
  allowGuests: z.boolean(),
  unlisted: z.boolean(),
  womenOnly: z.boolean(),
  state: z.enum(MEETUP_STATES),
  /** A dormant weekly group. It is off the lists and does not meet until a host resumes it. */
  paused: z.boolean(),
  weekday: z.number().nullable(),
  audiences: z.array(Standing),
  photoUrls: z.array(z.string()),
  area: Area,
  areaName: z.string().nullable(),
  feeText: z.string().nullable(),
  host: TrustCard,
  /** Up to two members besides the host, whether or not they go to this session. */
  faces: z.array(MemberCard.pick({ id: true, nickname: true, photoUrl: true })),
});
export type MeetupCard = z.output<typeof MeetupCard>;

export const OwnAttendance = z.object({ id: z.string(), state: z.enum(ATTENDANCE_STATES) });

/** The card's fields are those of the coming session, or for a guest those of their own. */
export const MeetupDetail = MeetupCard.extend({
  version: z.number(),
  description: z.string(),
  joinQuestion: z.string().nullable(),
  rsvp: z.enum(RSVP_MODES),
  /** The usual start on the region's wall clock, as `19:00`. */
  localTime: z.string(),
  /** Reports or a moderator have taken it off the lists. */
  underReview: z.boolean(),
  /** You are a guest, and your session is cancelled. */
  sessionCancelled: z.boolean(),
  /** Null unless you are the host or approved. */
  place: Place.nullable(),
  chatId: z.string().nullable(),
  /** For the host: the time and place of the sessions that were not edited singly. */
  usual: z.object({ startLocal: z.string(), durationMin: z.number(), place: Place.nullable() }).nullable(),
  /** The members, without guests. Only members learn who is not going to the coming session. */
  attendees: z.array(MemberCard.extend({ skipping: z.boolean(), isCohost: z.boolean() })),
  /** The latest twelve up to the coming one, oldest first. */
  sessions: z.array(z.object({ id: z.string(), startAt: Instant, state: z.enum(SESSION_STATES) })),
  /** Who has been asked to take over. Only the host and that member see it. */
  handoverTo: z.string().nullable(),
  viewer: z.object({
    isHost: z.boolean(),
    role: z.enum(MEETUP_ROLES).nullable(),
    /** Your seat if you have one, and otherwise your request, as a member or as a guest. */
    attendance: z.enum(ATTENDANCE_STATES).nullable(),
    attendanceId: z.string().nullable(),
    /** Your membership or your request for it, whatever you do as a guest. */
    membership: OwnAttendance.nullable(),
    /** You came as a guest, and that session is over. */
    wasGuest: z.boolean(),
    /** What a host wrote when declining your request. */
    declineMessage: z.string().nullable(),
    /** Requests that wait for you, as the host or a co-host. */
    pendingCount: z.number(),
    /** Your place in line, from 1. */
    waitlistPosition: z.number().nullable(),
    skipping: z.boolean(),
    /** Auto-accept applies only to the audiences that the meetup is for. */
    needsApproval: z.boolean(),
    /** Nobody can approve a request at the moment, so none is taken. */
    requestsPaused: z.boolean(),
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
  meetup_paused: { status: 409, ko: '잠시 쉬고 있는 모임이에요.', en: 'This group is paused.' },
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
  host_only: { status: 403, ko: '호스트만 할 수 있어요.', en: 'Only the host can do that.' },
  women_only: {
    status: 403,
    ko: '여성 전용 모임은 성별을 여성으로 밝힌 회원만 이용할 수 있어요.',
    en: 'A women-only meetup is for members who have given their gender as female.',
  },
  women_only_fixed: {
    status: 409,
    ko: '누군가 신청한 뒤에는 여성 전용 여부를 바꿀 수 없어요.',
    en: 'Women-only cannot be switched once someone has asked to join.',
  },
});

const publicText = ['title', 'description', 'placeName', 'areaName', 'feeText', 'joinQuestion'];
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
      MeetupCard.pick({ id: true, type: true, title: true, startAt: true, timeZone: true }).extend({
        meetupId: z.string(),
      }),
    ),
  }),
  cancel: route({
    ...change,
    access: 'read',
    path: '/meetups/:id/cancel',
    summary: 'Cancel a meetup or a whole group',
  }),
  handOver: route({
    ...change,
    path: '/meetups/:id/handover',
    summary: 'Ask a member to take over as the host',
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
  cancelSession: route({
    ...change,
    access: 'read',
    path: '/sessions/:id/cancel',
    summary: 'Cancel one session',
    body: z.object({ reason: text(MEETUP_LIMITS.cancelReason).nullish() }),
    publicText: ['reason'],
  }),
  skipSession: route({
    ...change,
    method: 'PUT',
    access: 'read',
    path: '/sessions/:id/skip',
    summary: 'Say whether you are going to a session of a weekly group. `skipping: false` means going',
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
    summary: 'Change a meetup that you host, with its coming sessions that were not edited singly',
    params: IdParams,
    body: MeetupChanges,
    publicText,
    response: MeetupDetail,
  }),
};
