import type { Home } from '@hanin/contract/home';
import type { Standing } from '@hanin/contract/members';
import { byDistance, type Region } from '@hanin/contract/regions';
import type { Page } from '@hanin/contract/route';
import { DAY, localDay } from '@hanin/contract/time';
import pProps from 'p-props';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { readLounge } from '../audiences/lounges';
import { listListings } from '../listings/lists';
import { listArticles } from '../magazine/lists';
import { activeRegionCounts, listMyUpcoming } from '../meetups/lists';
import { listUpcoming } from '../meetups/upcoming';
import { readStay } from '../members/queries';
import { listQuickPosts } from '../posts/lists';
import { listQuestions, type QuestionQuery } from '../questions/lists';
import { REGIONS } from '../regions/catalogue';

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

async function nearbyRegions(ctx: Context, viewerId: string, region: Region): Promise<Home['nearbyRegions']> {
  const others = byDistance(REGIONS, region).flatMap(({ id }) => (id === region.id ? [] : id));
  return (await activeRegionCounts(ctx, viewerId, others)).slice(0, limit);
}

/** The member's standing decides the sections, which are then read at the same time. */
export async function readHome(ctx: Context, viewer: Viewer, region: Region): Promise<Sections> {
  const regionId = region.id;
  const now = ctx.clock.now();
  const today = localDay(now, region.timeZone);
  const { standing, trip } = await readStay(ctx, viewer.id, regionId);
  const stay =
    standing === 'traveller' && trip && trip.to >= today
      ? { from: trip.from > today ? trip.from : today, to: trip.to }
      : null;
  const peers = PEERS[standing];
  const questions = (filters: Partial<QuestionQuery>): Promise<Sections['peerQuestions']> =>
    itemsOf(listQuestions(ctx, viewer, { regionId, limit, ...filters }));

  const listings = (board: 'realEstate' | 'jobs'): Promise<Sections['jobs']> | [] =>
    standing === 'planning' ? itemsOf(listListings(ctx, viewer, { regionId, board, state: 'active', limit: 2 })) : [];

  const sections = await pProps({
    regionId,
    standing,
    myMeetups: listMyUpcoming(ctx, viewer.id, limit),
    todayMeetups: itemsOf(listUpcoming(ctx, viewer, { regionId, limit, type: 'oneOff', to: today })),
    upcomingMeetups: itemsOf(listUpcoming(ctx, viewer, { regionId, limit, ...stay })),
    duringTrip: stay !== null,
    unansweredQuestions: questions({ audience: 'residents', unanswered: true, since: later(now, -WAITING_FOR) }),
    peerQuestions: peers ? questions(peers) : [],
    helpfulQuestions: standing === 'planning' ? questions({ helpful: true }) : [],
    quickPosts: itemsOf(listQuickPosts(ctx, viewer, { regionId, limit: 4 })),
    articles: itemsOf(listArticles(ctx, viewer, { regionId, limit: 2 })),
    housing: listings('realEstate'),
    jobs: listings('jobs'),
    lounge: standing === 'traveller' ? readLounge(ctx, viewer.id, regionId) : null,
  });
  const isQuiet = sections.upcomingMeetups.length === 0;
  return Object.assign(sections, { nearbyRegions: isQuiet ? await nearbyRegions(ctx, viewer.id, region) : [] });
}
