import { readdirSync } from 'node:fs';
import { chatRoutes } from '@hanin/contract/chat';
import { listingRoutes } from '@hanin/contract/listings';
import { articleRoutes } from '@hanin/contract/magazine';
import { meetupRoutes } from '@hanin/contract/meetups';
import { moderationRoutes } from '@hanin/contract/moderation';
import { postRoutes } from '@hanin/contract/posts';
import { questionRoutes } from '@hanin/contract/questions';

export interface Stop {
  /** The route file's path, such as `meetups/[id]/edit`. */
  name: string;
  href: string;
  /** The sample member who opens it, or null when signed out. */
  as: string | null;
}

const WHO: [RegExp, string][] = [
  [/^moderation/, 'moderator'],
  [/^articles.*(new|edit)$/, 'editor'],
  [/^questions.*edit$|^whereabouts/, 'planner'],
  [/rate$/, 'traveller'],
];

/** A stop for every route file of the app, on a server with the sample content. */
export async function tourOf(appDir: string, callAs): Promise<Stop[]> {
  const [resident, moderator] = [await callAs('resident'), await callAs('moderator')];
  const first = async (route, query = {}, call = resident) => (await call(route, { query })).items[0];
  const group = await resident(meetupRoutes.detail, {
    params: { id: (await first(meetupRoutes.mine, { role: 'hosting' })).id },
  });
  const other = group.attendees[0].id;
  const ids = {
    meetups: group.id,
    sessions: group.sessions[0].id,
    rooms: (await first(chatRoutes.rooms)).id,
    users: group.host.id,
    questions: (await first(questionRoutes.list, { helpful: true })).id,
    listings: (await first(listingRoutes.list, { board: 'secondhand' })).id,
    articles: (await first(articleRoutes.list)).id,
    'quick-posts': (await first(postRoutes.list)).id,
    moderation: (await first(moderationRoutes.queue, {}, moderator)).id,
  };

  const files = readdirSync(appDir, { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'),
  );
  const stops = files.sort().map((file) => {
    const name = file.replace(/\([a-z]+\)\/|\.tsx$/g, '').replace(/\/?index$/, '');
    const path = name.replace('[id]', () => ids[name.split('/')[0]]).replace('[userId]', other);
    if (path.includes('undefined')) throw new Error(`The tour has no sample item for ${file}`);
    const as = file.startsWith('(member)') ? (WHO.find(([pattern]) => pattern.test(name))?.[1] ?? 'resident') : null;
    return {
      name: name || 'home',
      as,
      href: `/${path}${name === 'report' ? `?targetType=user&targetId=${other}` : ''}`,
    };
  });
  return [
    ...stops,
    ...['traveller', 'planner'].map((as) => ({ name: `home-${as}`, href: '/', as })),
    ...['posts', 'boards', 'magazine'].map((pane) => ({
      name: `community-${pane}`,
      href: `/community?pane=${pane}`,
      as: 'resident',
    })),
  ];
}
