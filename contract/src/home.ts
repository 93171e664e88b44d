import * as z from 'zod';
import { Lounge } from './audiences';
import { Listing } from './listings';
import { ArticleCard } from './magazine';
import { MeetupCard } from './meetups';
import { Standing } from './members';
import { QuickPost } from './posts';
import { QuestionCard } from './questions';
import { RegionId } from './regions';
import { route } from './route';

export const Home = z.object({
  regionId: z.string(),
  standing: Standing,
  /** What you host or are going to, in any region. */
  myMeetups: z.array(MeetupCard),
  todayMeetups: z.array(MeetupCard),
  /** The region's next meetups; with `duringTrip`, those within your stay. */
  upcomingMeetups: z.array(MeetupCard),
  duringTrip: z.boolean(),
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
  /** For a traveller. */
  lounge: Lounge.nullable(),
  /** The nearest regions with meetups, when this one shows none. */
  nearbyRegions: z.array(z.object({ regionId: z.string(), count: z.number() })),
});
export type Home = z.output<typeof Home>;

export const homeRoutes = {
  read: route({
    method: 'GET',
    path: '/home',
    access: 'read',
    summary: 'All of Home for a region (your current one unless given), by your standing there',
    query: z.object({ regionId: RegionId.optional() }),
    response: Home,
  }),
};
