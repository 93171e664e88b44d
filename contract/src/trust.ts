import * as z from 'zod';
import { defineErrors } from './errors';
import { MemberCard } from './members';
import { Id, IdParams, pageOf, paging, retryId, route } from './route';
import { text } from './text';
import { DAY, HOUR, Instant } from './time';
import { problem } from './validation';

/** Counted from a session's end, except `recentNoShows`, which looks back from now. */
export const TRUST_WINDOWS = {
  ratingPrompt: 2 * HOUR,
  rating: 7 * DAY,
  noShow: 24 * HOUR,
  recentNoShows: 90 * DAY,
} as const;

export const POINTS = { attended: 10, helpful: 2, noShow: 5, hosted: 15, perStar: 5, neutralStars: 3 } as const;

export const BADGES = ['firstMeetup', 'regular', 'trustedHost', 'localGuide'] as const;
export type Badge = (typeof BADGES)[number];

/** All that the scores and badges follow from. */
export const TrustRecord = z.object({
  attended: z.number(),
  noShows: z.number(),
  helpfulAnswers: z.number(),
  hosted: z.number(),
  ratingCount: z.number(),
  starsTotal: z.number(),
});
export type TrustRecord = z.output<typeof TrustRecord>;

export const BADGE_RULES: Record<Badge, { counts: keyof TrustRecord; needs: number; ratingAvg?: number }> = {
  firstMeetup: { counts: 'attended', needs: 1 },
  regular: { counts: 'attended', needs: 10 },
  trustedHost: { counts: 'hosted', needs: 5, ratingAvg: 4.5 },
  localGuide: { counts: 'helpfulAnswers', needs: 10 },
};

export const STARS = [1, 2, 3, 4, 5] as const;
export const RATING_COMMENT_LIMIT = { max: 300, multiline: true } as const;

export const NewRating = z.object({
  ...retryId,
  sessionId: Id,
  stars: z
    .number()
    .refine(
      (value) => STARS.some((stars) => stars === value),
      problem({ ko: '별을 1개에서 5개 사이로 골라 주세요.', en: 'Choose from 1 to 5 stars.' }),
    )
    .meta({ description: 'A whole number from 1 to 5' }),
  comment: text(RATING_COMMENT_LIMIT).nullish(),
});
export type NewRating = z.output<typeof NewRating>;

const Rating = z.object({
  id: z.string(),
  sessionId: z.string(),
  raterId: z.string(),
  hostId: z.string(),
  stars: z.number(),
  comment: z.string().nullable(),
  createdAt: Instant,
});

/** A rating that came with a comment, as shown on the host's profile. */
export const Review = Rating.pick({ id: true, stars: true, comment: true, createdAt: true }).extend({
  author: MemberCard,
});
export type Review = z.output<typeof Review>;

const SessionSummary = z.object({
  id: z.string(),
  meetupId: z.string(),
  title: z.string(),
  endedAt: Instant,
  timeZone: z.string(),
});

export const SessionPrompt = SessionSummary.extend({ task: z.enum(['rate', 'noShows']), closesAt: Instant });
export type SessionPrompt = z.output<typeof SessionPrompt>;

export const PastSession = SessionSummary.extend({
  /** False once the host has deleted their account. */
  hasHost: z.boolean(),
  /** What the viewer may do now. */
  canRate: z.boolean(),
  canMarkNoShows: z.boolean(),
  /** The viewer's own rating, once given. */
  stars: z.number().nullable(),
  comment: z.string().nullable(),
  /** It was cancelled after its start, so it gives no points and has no no-shows. */
  cancelled: z.boolean(),
  /** For the host and co-hosts; empty for others. `arrived` means that they were ticked off on the day. */
  attendees: z.array(z.object({ member: MemberCard, noShow: z.boolean(), arrived: z.boolean() })),
});
export type PastSession = z.output<typeof PastSession>;

export const trustErrors = defineErrors({
  not_ratable: {
    status: 403,
    ko: '모임이 끝난 뒤에, 참가한 회원만 평가할 수 있어요.',
    en: 'Only its attendees can rate a session, and only once it has ended.',
  },
  already_rated: { status: 409, ko: '이미 평가한 모임이에요.', en: 'You have already rated this session.' },
  host_gone: { status: 409, ko: '호스트가 탈퇴해서 평가할 수 없어요.', en: 'The host has deleted their account.' },
  rating_closed: {
    status: 422,
    ko: '평가는 모임이 끝나고 7일 동안만 할 수 있어요.',
    en: 'A session can be rated for 7 days after it ends.',
  },
  no_shows_closed: {
    status: 422,
    ko: '불참 표시는 모임이 끝나고 24시간 동안만 바꿀 수 있어요.',
    en: 'No-shows can be changed for 24 hours after a session ends.',
  },
});

export const trustRoutes = {
  rate: route({
    method: 'POST',
    path: '/ratings',
    access: 'write',
    summary: 'Rate the host of a session that you attended',
    body: NewRating,
    publicText: ['comment'],
    response: Rating,
    status: 201,
  }),
  reviews: route({
    method: 'GET',
    path: '/ratings',
    access: 'read',
    summary: "A host's ratings that have a comment, newest first. Your own without `hostId`",
    query: z.object({ hostId: Id.optional(), ...paging }),
    response: pageOf(Review),
  }),
  prompts: route({
    method: 'GET',
    path: '/past-sessions/prompts',
    access: 'read',
    summary: 'Ended sessions that you can still rate or mark no-shows for',
    query: z.object({ meetupId: Id.optional() }),
    response: pageOf(SessionPrompt),
  }),
  session: route({
    method: 'GET',
    path: '/past-sessions/:id',
    access: 'read',
    summary: 'An ended session that you hosted or attended',
    params: IdParams,
    response: PastSession,
  }),
  markNoShow: route({
    method: 'PUT',
    path: '/past-sessions/:id/attendees/:userId',
    access: 'write',
    summary: 'As the host or a co-host, mark or unmark a no-show',
    params: IdParams.extend({ userId: Id }),
    body: z.object({ noShow: z.boolean() }),
    response: PastSession,
  }),
  record: route({
    method: 'GET',
    path: '/me/record',
    access: 'read',
    summary: 'The counts behind your scores and badges',
    response: TrustRecord,
  }),
};
