import * as z from 'zod';
import { defineErrors } from './errors';
import { Email, Nickname } from './identity';
import { LANGUAGES } from './language';
import { Days, daysInOrder, Destination, Month, Trip } from './plans';
import { RegionId } from './regions';
import { IdParams, readVersion, route } from './route';
import { text } from './text';
import { DAY, Instant } from './time';

/** Who a member is in a region. It follows from their plans, and never from the region that they are looking at. */
export const STANDINGS = ['resident', 'traveller', 'planning'] as const;
export const Standing = z.enum(STANDINGS);
export type Standing = z.output<typeof Standing>;

export function standingByPlans(plans: Pick<Me, 'homeRegionId' | 'destinations'>, regionId: string): Standing {
  if (regionId === plans.homeRegionId) return 'resident';
  return plans.destinations.some((each) => each.regionId === regionId) ? 'planning' : 'traveller';
}

export const GENDERS = ['female', 'male'] as const;
export const Gender = z.enum(GENDERS);
export const GENDER_CHANGE_EVERY = 30 * DAY;

export const ROLES = ['member', 'editor', 'moderator'] as const;
export type Role = (typeof ROLES)[number];

export const ACCOUNT_STATES = ['active', 'suspended', 'banned', 'deleted'] as const;
export type AccountState = (typeof ACCOUNT_STATES)[number];

export const BIO_LIMIT = { max: 300, multiline: true } as const;

export const HOME_RULE = { freeFor: DAY, changeEvery: 30 * DAY, newInTownFor: 90 * DAY } as const;

/** A member as shown beside their content. `standing` is for the content's region. */
export const MemberCard = z.object({
  id: z.string(),
  /** Null once the account is deleted. */
  nickname: z.string().nullable(),
  photoUrl: z.string().nullable(),
  standing: Standing,
});
export type MemberCard = z.output<typeof MemberCard>;

export const TrustCard = MemberCard.extend({
  participationScore: z.number(),
  hostingScore: z.number(),
  ratingAvg: z.number(),
  ratingCount: z.number(),
});
export type TrustCard = z.output<typeof TrustCard>;

export const Profile = TrustCard.extend({
  bio: z.string().nullable(),
  homeRegionId: z.string(),
  /** To others: the city of a trip under way if the member shows it, else the first destination, else home. */
  currentRegionId: z.string(),
  /** The standing in `currentRegionId`. */
  status: Standing,
  role: z.enum(ROLES),
  badges: z.array(z.string()),
  createdAt: Instant,
  /** Since when the member has declared this home region. */
  homeSince: Instant,
  newInTown: z.boolean(),
});
export type Profile = z.output<typeof Profile>;

/** The profile with the fields that only its owner gets. Here `currentRegionId` is the region that they are looking at. */
export const Me = Profile.extend({
  version: z.number(),
  email: z.string().nullable(),
  emailConfirmed: z.boolean(),
  birthDate: z.string(),
  language: z.enum(LANGUAGES),
  hasPassword: z.boolean(),
  accountState: z.enum(ACCOUNT_STATES),
  suspendedUntil: Instant.nullable(),
  gender: Gender.nullable(),
  /** Null while the gender can be changed. */
  genderLockedUntil: Instant.nullable(),
  /** Those that have not ended, soonest first. */
  trips: z.array(Trip),
  /** Those that ended in the last two weeks. */
  pastTrips: z.array(Trip),
  destinations: z.array(Destination),
  /** The profile names the city of a trip that is under way. */
  showsTrip: z.boolean(),
  /** What others get as this member's `currentRegionId`. */
  publicRegionId: z.string(),
  /** The next trip to the current region, and the month of a move there. */
  trip: z.object({ regionId: z.string(), from: z.string(), to: z.string() }).nullable(),
  moveMonth: z.string().nullable(),
  /** Earlier current regions, latest first. */
  recentRegionIds: z.array(z.string()),
  /** Null while the home region can be changed. */
  homeLockedUntil: Instant.nullable(),
});
export type Me = z.output<typeof Me>;

/** A member's home and current region. `status`, `trip` and `moveMonth` are their plan for the current region. */
export const Whereabouts = z.object({
  status: Standing,
  homeRegionId: RegionId,
  currentRegionId: RegionId,
  trip: Days.check(daysInOrder).nullish(),
  moveMonth: Month.nullish(),
});
export type Whereabouts = z.output<typeof Whereabouts>;

export const ProfileChanges = Whereabouts.extend({
  nickname: Nickname,
  bio: text(BIO_LIMIT).nullable(),
  photoUrl: z.string().max(200).nullable(),
  language: z.enum(LANGUAGES),
  gender: Gender.nullable(),
  showsTrip: z.boolean(),
  ...readVersion,
}).partial();

export const memberErrors = defineErrors({
  nickname_taken: { status: 409, ko: '이미 사용 중인 닉네임이에요.', en: 'That nickname is taken.' },
  email_needs_password: {
    status: 422,
    ko: '이메일은 설정에서 비밀번호를 확인한 뒤에 바꿀 수 있어요. (PUT /me/email)',
    en: 'An email is changed in Settings, with your password (PUT /me/email).',
  },
  gender_locked: {
    status: 422,
    ko: '성별은 30일에 한 번만 바꿀 수 있어요. {days}일 뒤에 다시 바꿀 수 있어요.',
    en: 'Your gender can change once in 30 days. Days until you can change it again: {days}.',
  },
  home_locked: {
    status: 422,
    ko: '사는 도시는 30일에 한 번만 바꿀 수 있어요. {days}일 뒤에 다시 바꿀 수 있어요.',
    en: 'Your home city can change once in 30 days. Days until you can change it again: {days}.',
  },
});

export const memberRoutes = {
  me: route({ method: 'GET', path: '/me', access: 'account', summary: 'Your own profile', response: Me }),
  update: route({
    method: 'PATCH',
    path: '/me',
    access: 'read',
    summary: 'Change your profile. While suspended, only the current region and language',
    // `email` is read only to refuse a different one, which would otherwise be dropped without a word.
    body: ProfileChanges.extend({ email: Email.nullish() }),
    publicText: ['nickname', 'bio'],
    response: Me,
  }),
  profile: route({
    method: 'GET',
    path: '/users/:id',
    access: 'read',
    summary: "A member's profile",
    params: IdParams,
    response: Profile,
  }),
};
