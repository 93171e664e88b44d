import * as z from 'zod';
import { Lounge } from './audiences';
import { Companion } from './companions';
import { Listing } from './listings';
import { ArticleCard } from './magazine';
import { MeetupCard } from './meetups';
import { Standing } from './members';
import { QuickPost } from './posts';
import { Guide, QuestionCard } from './questions';
import { RegionId } from './regions';
import { Id, route } from './route';

/** How far away another city's meetups still count as nearby. */
export const DAY_TRIP_KM = 150;

export const Home = z.object({
  regionId: z.string(),
  standing: Standing,
  /** What you host or are going to, in any region. */
  myMeetups: z.array(MeetupCard),
  todayMeetups: z.array(MeetupCard),
  /** The region's next meetups; with `duringTrip`, those within your stay. */
  upcomingMeetups: z.array(MeetupCard),
  duringTrip: z.boolean(),
  /** The days that are left of your trip to the region. */
  stay: z.object({ from: z.string(), to: z.string() }).nullable(),
  /** For a traveller, or a planner with a trip: those that overlap the stay, if there is one. */
  companions: z.array(Companion),
  /** Questions for residents that nobody has answered. */
  unansweredQuestions: z.array(QuestionCard),
  /** For a traveller, those put to travellers; for a planner, those of other planners. */
  peerQuestions: z.array(QuestionCard),
  /** For a planner: questions that have a helpful answer. */
  helpfulQuestions: z.array(QuestionCard),
  /** Urgent ones first. */
  quickPosts: z.array(QuickPost),
  articles: z.array(ArticleCard),
  /** For a planner. */
  housing: z.array(Listing),
  jobs: z.array(Listing),
  guides: z.array(Guide),
  /** For a traveller, or a planner with a trip. */
  lounge: Lounge.nullable(),
  /** This and the rest are filled when `upcomingMeetups` is empty. */
  quiet: z.object({ neighbourCount: z.number(), hasMetBefore: z.boolean() }).nullable(),
  nearbyRegions: z.array(z.object({ regionId: z.string(), count: z.number(), distanceKm: z.number() })),
  nearbyMeetups: z.array(MeetupCard.extend({ distanceKm: z.number() })),
  countryQuestions: z.array(QuestionCard),
});
export type Home = z.output<typeof Home>;

export const homeRoutes = {
  read: route({
    method: 'GET',
    path: '/home',
    access: 'read',
    summary: 'All of Home for a region (your current one unless given), by your standing there',
    query: z.object({
      regionId: RegionId.optional(),
      /** Which of your trips to the region `stay` is for. The default is the next one. */
      tripId: Id.optional(),
    }),
    response: Home,
  }),
};
