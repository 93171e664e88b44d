import { companionRoutes } from '@hanin/contract/companions';
import { listingRoutes } from '@hanin/contract/listings';
import { articleRoutes } from '@hanin/contract/magazine';
import { meetupRoutes } from '@hanin/contract/meetups';
import { moderationRoutes } from '@hanin/contract/moderation';
import { notificationRoutes } from '@hanin/contract/notifications';
import { postRoutes } from '@hanin/contract/posts';
import { questionRoutes } from '@hanin/contract/questions';
import type { ScreenEntry } from '../../../mobile/src/navigation/screens';
import type { Caller } from '../../../server/src/api-client';

export type Member = 'resident' | 'traveller' | 'planner' | 'newcomer' | 'editor' | 'moderator';

export interface Items {
  /** An item for each route with an `[id]`, under the route's whole name or its first segment. */
  ids: Record<string, string>;
  /** A member with whom the resident has no direct room. */
  stranger: string;
}

export interface Stop {
  /** The screen's path, such as `meetups/[id]/edit`. */
  name: string;
  href: string;
  /** The name of the screen that the address must open. */
  screen: string;
  /** Who opens it, or null when signed out. */
  as: Member | null;
  /** It has nothing to show until the server answers. */
  loads: boolean;
}

const WHO: [RegExp, Member][] = [
  [/^(moderation|support-requests)/, 'moderator'],
  [/^articles($|.*(new|edit)$)/, 'editor'],
  [/^questions.*edit$|^whereabouts|^plans\/(checklist|compare|destination)/, 'planner'],
  [/rate$|^rooms.*saved$|^users|^plans|^companions/, 'traveller'],
];

const NEEDS_NO_ANSWER =
  /new$|^rooms.*search$|^(not-found|contact|welcome|sign-|social|reset-password|report|safety|moderation\/members$|profile\/edit|whereabouts|search|plans($|\/(trip|destination))|settings($|\/(gender|language|email\/edit|password|delete)))/;

export async function findItems(resident: Caller, moderator: Caller, traveller: Caller): Promise<Items> {
  const first = ({ items }: { items: { id: string }[] }): string => items[0].id;
  const id = first(await resident(meetupRoutes.mine, { query: { role: 'hosting' } }));
  const group = await resident(meetupRoutes.detail, { params: { id } });
  const ids = {
    meetups: id,
    sessions: group.sessions[0].id,
    comingSession: group.sessionId ?? '',
    users: group.host.id,
    rooms: group.chatId ?? '',
    questions: first(await resident(questionRoutes.list, { query: { helpful: true } })),
    listings: first(await resident(listingRoutes.list, { query: { board: 'secondhand' } })),
    articles: first(await resident(articleRoutes.list, { query: {} })),
    'quick-posts': first(await resident(postRoutes.list, { query: {} })),
    companions: first(await resident(companionRoutes.list, { query: {} })),
    moderation: first(await moderator(moderationRoutes.queue, { query: {} })),
  };
  const inbox = await traveller(notificationRoutes.list, { query: { limit: 100 } });
  const [, , kept] = inbox.items.find(({ link }) => /^\/rooms\/.*\/saved$/.test(link))?.link.split('/') ?? [];
  return { ids: { ...ids, ...(kept && { 'rooms/[id]/saved': kept }) }, stranger: group.attendees[0].id };
}

/** A stop for every screen of the app, and for the other faces of some. */
export function stopsFor(screens: Record<string, ScreenEntry>, { ids, stranger }: Items): Stop[] {
  const routes = Object.entries(screens).map(([screen, entry]): Omit<Stop, 'loads'> => {
    const name = entry.path.slice(1).replace(/:(\w+)/g, '[$1]');
    const needsSignIn = entry.openTo !== 'visitors' && entry.openTo !== 'anyone';
    const path = name.replace('[id]', () => ids[name] ?? ids[name.split('/')[0]]).replace('[userId]', stranger);
    if (path.includes('undefined')) throw new Error(`The tour has no item for ${entry.path}`);
    return {
      name: name || 'home',
      screen,
      as: needsSignIn ? (WHO.find(([pattern]) => pattern.test(name))?.[1] ?? 'resident') : null,
      href: `/${path}${name === 'report' ? `?targetType=user&targetId=${stranger}` : ''}`,
    };
  });
  const variants: Omit<Stop, 'loads'>[] = [
    { name: 'home-traveller', screen: 'Home', href: '/', as: 'traveller' },
    { name: 'home-planner', screen: 'Home', href: '/', as: 'planner' },
    { name: 'home-quiet', screen: 'Home', href: '/', as: 'newcomer' },
    { name: 'saved-answers', screen: 'Saved', href: '/saved', as: 'planner' },
    { name: 'meetup-pending', screen: 'MeetupPage', href: `/meetups/${ids.meetups}`, as: 'planner' },
    { name: 'meetup-member', screen: 'MeetupPage', href: `/meetups/${ids.meetups}`, as: 'traveller' },
    { name: 'meetup-again', screen: 'CreateMeetup', href: `/meetups/new?again=${ids.meetups}`, as: 'resident' },
    { name: 'session-coming', screen: 'SessionPage', href: `/sessions/${ids.comingSession}`, as: 'traveller' },
    { name: 'session-coming-edit', screen: 'EditSession', href: `/sessions/${ids.comingSession}/edit`, as: 'resident' },
    { name: 'community-posts', screen: 'Community', href: '/community?pane=posts', as: 'resident' },
    { name: 'community-boards', screen: 'Community', href: '/community?pane=boards&board=realEstate', as: 'resident' },
    { name: 'community-magazine', screen: 'Community', href: '/community?pane=magazine', as: 'resident' },
  ];
  return [...routes, ...variants].map((stop) => ({ ...stop, loads: !NEEDS_NO_ANSWER.test(stop.name) }));
}

/** The stops on a server with the sample content. */
export async function tourOf(
  screens: Record<string, ScreenEntry>,
  callAs: (member: Member) => Promise<Caller>,
): Promise<Stop[]> {
  return stopsFor(
    screens,
    await findItems(await callAs('resident'), await callAs('moderator'), await callAs('traveller')),
  );
}
