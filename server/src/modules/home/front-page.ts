import type { Home } from '@hanin/contract/home';
import { standingByPlans, type Standing } from '@hanin/contract/members';
import type { Region } from '@hanin/contract/regions';
import type { Page } from '@hanin/contract/route';
import { DAY, localDay } from '@hanin/contract/time';
import pProps from 'p-props';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { readLounge } from '../audiences/lounges';
import { listCompanions } from '../companions/lists';
import { listListings } from '../listings/lists';
import { listArticles } from '../magazine/lists';
import { listMyUpcoming } from '../meetups/lists';
import { listUpcoming } from '../meetups/upcoming';
import { listQuickPosts } from '../posts/lists';
import { listGuides } from '../questions/guides';
import { listQuestions, listQuestionsIn, type Card, type QuestionQuery } from '../questions/lists';
import { NOT_QUIET, readQuietSections } from './quiet-city';
import { findReader, readSection } from './shared-sections';

type Sections = z.input<typeof Home>;

/** Items in most sections. */
const limit = 3;
/** An older question has stopped waiting. */
const WAITING_FOR = 30 * DAY;

const PEERS: Record<Standing, Partial<QuestionQuery> | null> = {
  resident: null,
  traveller: { audience: 'travellers' },
  planning: { askedAs: 'planning', byOthers: true },
};

function listRegionQuestions(ctx: Context, viewer: Viewer, query: QuestionQuery): Promise<Page<Card>> {
  return listQuestionsIn('region', ctx, viewer, query);
}

/** The member's standing decides the sections, which are then read at the same time. */
export async function readHome(ctx: Context, viewer: Viewer, region: Region, tripId?: string): Promise<Sections> {
  const regionId = region.id;
  const now = ctx.clock.now();
  const today = localDay(now, region.timeZone);
  const { plans, forPosts, forMeetups } = await findReader(ctx, viewer);
  const standing = standingByPlans(plans, regionId);
  const isPlanner = standing === 'planning';
  const tripsHere = plans.trips.filter((each) => each.regionId === regionId);
  const trip = tripsHere.find(({ id }) => id === tripId) ?? tripsHere[0];
  const stay = trip ? { from: trip.from > today ? trip.from : today, to: trip.to } : null;
  const peers = PEERS[standing];
  const unanswered = { audience: 'residents', unanswered: true, askedWithin: WAITING_FOR } as const;
  const listings = (board: 'realEstate' | 'jobs'): Promise<Sections['jobs']> | [] =>
    isPlanner ? readSection(ctx, listListings, viewer, { regionId, board, state: 'active', limit: 2 }) : [];

  const sections = await pProps({
    regionId,
    standing,
    myMeetups: listMyUpcoming(ctx, viewer.id, limit),
    todayMeetups: readSection(ctx, listUpcoming, forMeetups, { regionId, limit, type: 'oneOff', to: today }),
    upcomingMeetups: readSection(ctx, listUpcoming, forMeetups, { regionId, limit, ...stay }),
    duringTrip: stay !== null,
    stay,
    companions:
      stay || standing === 'traveller' ? readSection(ctx, listCompanions, viewer, { regionId, limit, ...stay }) : [],
    unansweredQuestions: readSection(ctx, listRegionQuestions, forPosts, { regionId, limit, ...unanswered }),
    peerQuestions: peers
      ? readSection(ctx, listRegionQuestions, peers.byOthers ? viewer : forPosts, { regionId, limit, ...peers })
      : [],
    helpfulQuestions: isPlanner ? readSection(ctx, listQuestions, forPosts, { regionId, limit, helpful: true }) : [],
    quickPosts: readSection(ctx, listQuickPosts, forPosts, { regionId, limit: 4 }),
    articles: readSection(ctx, listArticles, forPosts, { regionId, limit: 2 }),
    housing: listings('realEstate'),
    jobs: listings('jobs'),
    guides: isPlanner ? readSection(ctx, listGuides, viewer, { regionId, limit: 2 }) : [],
    lounge: readLounge(ctx, viewer.id, plans, regionId),
  });
  const isQuiet = sections.upcomingMeetups.length === 0;
  return Object.assign(sections, isQuiet ? await readQuietSections(ctx, viewer, region) : NOT_QUIET);
}
