import { profileRoutes } from '@hanin/contract/profiles';
import { handle, type Module } from '../../platform/module';
import { readBareProfile } from '../members/bare-profile';
import { requireProfile } from '../members/queries';
import { writtenPosts } from './posts';
import { hostedSessions, joinedSessions } from './sessions';

const SOURCES = { hosted: hostedSessions, joined: joinedSessions, posts: writtenPosts };

export const profilesModule: Module = {
  name: 'profiles',
  routes: [
    handle(profileRoutes.activity, async ({ ctx, viewer, params, query }) => {
      if (await readBareProfile(ctx, viewer.id, params.id)) return { items: [], nextCursor: null };
      const [, page] = await Promise.all([
        requireProfile(ctx, viewer.id, params.id),
        SOURCES[query.kind](ctx, query, { viewerId: viewer.id, memberId: params.id }),
      ]);
      return page;
    }),
  ],
};
