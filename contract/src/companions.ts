import * as z from 'zod';
import { defineErrors } from './errors';
import { Gender, MemberCard } from './members';
import { Days, daysInOrder } from './plans';
import { RegionId } from './regions';
import { Done, Id, IdParams, pageOf, paging, readVersion, retryId, route } from './route';
import { text } from './text';
import { Instant, LocalDate } from './time';

export const COMPANION_LIMITS = { text: { min: 1, max: 200 }, openPosts: 20, daysAhead: 366 } as const;

export const ACTIVITIES = ['meal', 'sightseeing', 'dayTrip', 'show', 'nightOut'] as const;
export type Activity = (typeof ACTIVITIES)[number];

const CompanionFields = Days.extend({
  text: text(COMPANION_LIMITS.text),
  activity: z.enum(ACTIVITIES).nullish(),
  womenOnly: z.boolean().optional(),
  /** These two publish the author's gender and age band on this post alone. */
  showsGender: z.boolean().optional(),
  showsAgeBand: z.boolean().optional(),
});

export const NewCompanion = CompanionFields.extend({ ...retryId, regionId: RegionId }).check(daysInOrder);
export type NewCompanion = z.output<typeof NewCompanion>;

export const CompanionChanges = CompanionFields.partial().extend({ ...readVersion, meetupId: Id.nullish() });
export type CompanionChanges = z.output<typeof CompanionChanges>;

/** A post that looks for company in a city on certain days. */
export const Companion = z.object({
  id: z.string(),
  version: z.number(),
  regionId: z.string(),
  from: z.string(),
  to: z.string(),
  text: z.string(),
  activity: z.enum(ACTIVITIES).nullable(),
  womenOnly: z.boolean(),
  /** Null unless the author shows it. */
  gender: Gender.nullable(),
  /** 20 stands for the twenties. Null unless the author shows it. */
  ageBand: z.number().nullable(),
  /** The one-off meetup that the author made of the post, while it is listed. */
  meetupId: z.string().nullable(),
  /** Only its author ever gets a hidden post. */
  hidden: z.boolean(),
  author: MemberCard,
  /** The author's settings let you message them. */
  acceptsChat: z.boolean(),
  endsAt: Instant,
  createdAt: Instant,
});
export type Companion = z.output<typeof Companion>;

export const companionErrors = defineErrors({
  women_only: {
    status: 403,
    ko: '여성 전용 동행 글은 성별을 여성으로 밝힌 회원만 쓸 수 있어요.',
    en: 'A women-only post is for members who have given their gender as female.',
  },
  days_too_far: { status: 422, ko: '1년 안의 날짜로 정해 주세요.', en: 'Pick days within a year.' },
  too_many_companion_posts: {
    status: 422,
    ko: `동행 글은 ${COMPANION_LIMITS.openPosts}개까지 올려 둘 수 있어요.`,
    en: `You can have ${COMPANION_LIMITS.openPosts} companion posts at a time.`,
  },
});

export const companionRoutes = {
  list: route({
    method: 'GET',
    path: '/companions',
    access: 'read',
    summary: "A region's companion posts that overlap the days given, newest first",
    query: z.object({ ...paging, regionId: RegionId.optional(), from: LocalDate.optional(), to: LocalDate.optional() }),
    response: pageOf(Companion),
  }),
  mine: route({
    method: 'GET',
    path: '/companions/mine',
    access: 'read',
    summary: 'Your companion posts in every region, soonest first',
    response: pageOf(Companion),
  }),
  detail: route({
    method: 'GET',
    path: '/companions/:id',
    access: 'read',
    summary: 'One companion post, until its last day ends',
    params: IdParams,
    response: Companion,
  }),
  create: route({
    method: 'POST',
    path: '/companions',
    access: 'write',
    summary: 'Look for company. The city and days are public, and members with an overlapping trip are told',
    body: NewCompanion,
    publicText: ['text'],
    response: Companion,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/companions/:id',
    access: 'write',
    summary: 'Edit your companion post, or link it to a meetup that you host',
    params: IdParams,
    body: CompanionChanges,
    publicText: ['text'],
    response: Companion,
  }),
  remove: route({
    method: 'DELETE',
    path: '/companions/:id',
    access: 'read',
    summary: 'Delete your companion post',
    params: IdParams,
    response: Done,
  }),
};
