import * as z from 'zod';
import { defineErrors } from './errors';
import { RegionId } from './regions';
import { Done, IdParams, pageOf, readVersion, retryId, route } from './route';
import { DAY, isCalendarDate, LocalDate } from './time';
import { problem } from './validation';

export const PLAN_LIMITS = { trips: 20, destinations: 3, pastTripKeptFor: 14 * DAY } as const;

/** The question topics that make up a planner's checklist. */
export const CHECKLIST_TOPICS = ['visa', 'housing', 'work', 'school', 'money', 'health'] as const;
export const ChecklistTopic = z.enum(CHECKLIST_TOPICS);
export type ChecklistTopic = z.output<typeof ChecklistTopic>;

/** Days on a region's calendar, both included. */
export const Days = z.object({ from: LocalDate, to: LocalDate });
export type Days = z.output<typeof Days>;

export const planErrors = defineErrors({
  days_reversed: { status: 422, ko: '떠나는 날이 도착하는 날보다 빨라요.', en: 'The last day is before the first.' },
  days_in_past: { status: 422, ko: '현지에서는 이미 지난 날짜예요.', en: 'Those days have already passed there.' },
  month_in_past: { status: 422, ko: '이미 지난 달이에요.', en: 'That month has already passed.' },
  plan_at_home: {
    status: 422,
    ko: '지금 사는 도시예요. 다른 도시를 골라 주세요.',
    en: 'That is where you live. Choose another city.',
  },
  too_many_trips: {
    status: 422,
    ko: `여행은 ${PLAN_LIMITS.trips}개까지 적어 둘 수 있어요.`,
    en: `You can have ${PLAN_LIMITS.trips} trips ahead.`,
  },
  too_many_destinations: {
    status: 422,
    ko: `이주할 도시는 ${PLAN_LIMITS.destinations}곳까지 고를 수 있어요. 내 계획에서 하나를 빼 주세요.`,
    en: `You can have ${PLAN_LIMITS.destinations} destinations. Remove one in My plans first.`,
  },
});

/** A check for any schema that extends `Days`. */
export const daysInOrder = z.refine<Days>(({ from, to }) => from <= to, {
  path: ['to'],
  ...problem(planErrors.days_reversed),
});

/** How many days two spans have in common. */
export function sharedDayCount(one: Days, other: Days): number {
  const first = Math.max(Date.parse(one.from), Date.parse(other.from));
  const last = Math.min(Date.parse(one.to), Date.parse(other.to));
  return Math.max(0, (last - first) / DAY + 1);
}

/** `2027-03` */
export const Month = z
  .string()
  .refine(
    (value) => isCalendarDate(`${value}-01`),
    problem({ ko: '2027-03처럼 연도와 달을 적어 주세요.', en: 'Give a year and month, such as 2027-03.' }),
  );

const TripFields = Days.extend({ regionId: RegionId });
export const NewTrip = TripFields.extend(retryId).check(daysInOrder);
export type NewTrip = z.output<typeof NewTrip>;

export const TripChanges = TripFields.partial().extend(readVersion);
export type TripChanges = z.output<typeof TripChanges>;

export const Trip = z.object({
  id: z.string(),
  version: z.number(),
  regionId: z.string(),
  from: z.string(),
  to: z.string(),
});
export type Trip = z.output<typeof Trip>;

export const DestinationChanges = z.object({
  moveMonth: Month.nullish(),
  /** Ticks or unticks these items of the checklist, and leaves the others as they are. */
  checklist: z.partialRecord(ChecklistTopic, z.boolean()).optional(),
});
export type DestinationChanges = z.output<typeof DestinationChanges>;

export const Destination = z.object({
  regionId: z.string(),
  /** Null if it is undecided or has passed. */
  moveMonth: z.string().nullable(),
  doneTopics: z.array(ChecklistTopic),
});
export type Destination = z.output<typeof Destination>;

/** Counting stops here, so that a large city costs no more to describe than a middling one. */
export const FACT_CAPS = { residents: 999, items: 99 } as const;

/** What this community knows of a city first-hand. */
export const CityFacts = z.object({
  regionId: z.string(),
  residents: z.number(),
  meetups: z.number(),
  answeredQuestions: z.number(),
  openJobs: z.number(),
  /** Of the latest homes for rent that are priced in the region's currency. */
  rents: z.object({ count: z.number(), min: z.number(), max: z.number(), currency: z.string() }).nullable(),
  /** How many questions on each topic have a helpful answer. */
  helpfulAnswers: z.record(ChecklistTopic, z.number()),
});
export type CityFacts = z.output<typeof CityFacts>;

export const tripRoutes = {
  list: route({
    method: 'GET',
    path: '/trips',
    access: 'read',
    summary: 'Your trips that have not ended, soonest first',
    response: pageOf(Trip),
  }),
  create: route({
    method: 'POST',
    path: '/trips',
    access: 'write',
    summary: 'Add a trip. Only you see it',
    body: NewTrip,
    response: Trip,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/trips/:id',
    access: 'write',
    summary: "Change a trip's city or days",
    params: IdParams,
    body: TripChanges,
    response: Trip,
  }),
  remove: route({
    method: 'DELETE',
    path: '/trips/:id',
    access: 'read',
    summary: 'Delete a trip',
    params: IdParams,
    response: Done,
  }),
};

export const RegionParams = z.object({ regionId: RegionId });

export const destinationRoutes = {
  list: route({
    method: 'GET',
    path: '/destinations',
    access: 'read',
    summary: 'The cities that you plan to move to, in the order in which you added them',
    response: pageOf(Destination),
  }),
  facts: route({
    method: 'GET',
    path: '/destinations/facts',
    access: 'read',
    summary: 'Counts and rents for each of your destinations',
    response: pageOf(CityFacts),
  }),
  save: route({
    method: 'PUT',
    path: '/destinations/:regionId',
    access: 'write',
    summary: 'Add a destination, or change its month or checklist',
    params: RegionParams,
    body: DestinationChanges.default({}),
    response: Destination,
  }),
  remove: route({
    method: 'DELETE',
    path: '/destinations/:regionId',
    access: 'read',
    summary: 'Give up a destination',
    params: RegionParams,
    response: Done,
  }),
};
