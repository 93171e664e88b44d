import { profileRoutes } from '@hanin/contract/profiles';
import type { Page } from '@hanin/contract/route';
import { trustRoutes } from '@hanin/contract/trust';
import type { Context } from '../../platform/context';
import { handle, type Module } from '../../platform/module';
import { wholePage, type Paging } from '../../platform/paging';
import { orRefuse } from '../../platform/refusal';
import { readBareProfile } from '../members/bare-profile';
import { isProfileVisible } from '../members/queries';
import { writtenPosts } from './posts';
import { receivedReviews } from './reviews';
import { hostedSessions, joinedSessions } from './sessions';

const SOURCES = { hosted: hostedSessions, joined: joinedSessions, posts: writtenPosts };

type People = Record<'viewerId' | 'memberId', string>;

/** A list is refused whenever its profile is. On a bare profile it is empty, since a refusal would announce the block. */
async function readProfileList<Item>(
  ctx: Context,
  list: (ctx: Context, paging: Paging, people: People) => Promise<Page<Item>>,
  paging: Paging,
  people: People,
): Promise<Page<Item>> {
  const { viewerId, memberId } = people;
  const [isVisible, page] = await Promise.all([isProfileVisible(ctx, viewerId, memberId), list(ctx, paging, people)]);
  if (isVisible) return page;
  orRefuse(await readBareProfile(ctx, viewerId, memberId));
  return wholePage([]);
}

export const profilesModule: Module = {
  name: 'profiles',
  routes: [
    handle(profileRoutes.activity, ({ ctx, viewer, params, query }) =>
      readProfileList(ctx, SOURCES[query.kind], query, { viewerId: viewer.id, memberId: params.id }),
    ),
    handle(trustRoutes.reviews, ({ ctx, viewer, query }) =>
      readProfileList(ctx, receivedReviews, query, { viewerId: viewer.id, memberId: query.hostId ?? viewer.id }),
    ),
  ],
};
