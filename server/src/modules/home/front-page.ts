import type { Home } from '@hanin/contract/home';
import { standingByPlans, type Standing } from '@hanin/contract/members';
import type { Region } from '@hanin/contract/regions';
import type { Page } from '@hanin/contract/route';
import { DAY, localDay } from '@hanin/contract/time';
import pProps from 'p-props';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { readLounge } from '../audiences/lounges';
import { listCompanions } from '../companions/lists';
import { listListings } from '../listings/lists';
import { listArticles } from '../magazine/lists';
import { listMyUpcoming } from '../meetups/lists';
import { listUpcoming } from '../meetups/upcoming';
import { readPlans } from '../members/plans';
import { listQuickPosts } from '../posts/lists';
import { listGuides } from '../questions/guides';
import { listQuestions, listQuestionsIn, type QuestionQuery } from '../questions/lists';
import { NOT_QUIET, readQuietSections } from './quiet-city';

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

const itemsOf = async <Item>(page: Promise<Page<Item>>): Promise<Item[]> => (await page).items;

/** The member's standing decides the sections, which are then read at the same time. */
export async function readHome(ctx: Context, viewer: Viewer, region: Region, tripId?: string): Promise<Sections> {
  const regionId = region.id;
  const now = ctx.clock.now();
  const today = localDay(now, region.timeZone);
  const plans = await readPlans(ctx, viewer.id);
  const standing = standingByPlans(plans, regionId);
  const isPlanner = standing === 'planning';
  const tripsHere = plans.trips.filter((each) => each.regionId === regionId);
  const trip = tripsHere.find(({ id }) => id === tripId) ?? tripsHere[0];
  const stay = trip ? { from: trip.from > today ? trip.from : today, to: trip.to } : null;
  const peers = PEERS[standing];
  const questions = (filters: Partial<QuestionQuery>): Promise<Sections['peerQuestions']> =>
    itemsOf(listQuestionsIn('region', ctx, viewer, { regionId, limit, ...filters }));

  const listings = (board: 'realEstate' | 'jobs'): Promise<Sections['jobs']> | [] =>
    isPlanner ? itemsOf(listListings(ctx, viewer, { regionId, board, state: 'active', limit: 2 })) : [];

  const sections = await pProps({
    regionId,
    standing,
    myMeetups: listMyUpcoming(ctx, viewer.id, limit),
    todayMeetups: itemsOf(listUpcoming(ctx, viewer, { regionId, limit, type: 'oneOff', to: today })),
    upcomingMeetups: itemsOf(listUpcoming(ctx, viewer, { regionId, limit, ...stay })),
    duringTrip: stay !== null,
    stay,
    companions:
      stay || standing === 'traveller' ? itemsOf(listCompanions(ctx, viewer, { regionId, limit, ...stay })) : [],
    unansweredQuestions: questions({ audience: 'residents', unanswered: true, since: later(now, -WAITING_FOR) }),
    peerQuestions: peers ? questions(peers) : [],
    helpfulQuestions: isPlanner ? itemsOf(listQuestions(ctx, viewer, { regionId, limit, helpful: true })) : [],
    quickPosts: itemsOf(listQuickPosts(ctx, viewer, { regionId, limit: 4 })),
    articles: itemsOf(listArticles(ctx, viewer, { regionId, limit: 2 })),
    housing: listings('realEstate'),
    jobs: listings('jobs'),
    guides: isPlanner ? itemsOf(listGuides(ctx, viewer, { regionId, limit: 2 })) : [],
    lounge: readLounge(ctx, viewer.id, plans, regionId),
  });
  const isQuiet = sections.upcomingMeetups.length === 0;
  return Object.assign(sections, isQuiet ? await readQuietSections(ctx, viewer, region) : NOT_QUIET);
}
