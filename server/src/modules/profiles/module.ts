import { profileRoutes } from '@hanin/contract/profiles';
import { handle, type Module } from '../../platform/module';
import { toPage } from '../../platform/paging';
import { readProfile } from '../members/queries';
import { writtenPosts } from './posts';
import { hostedSessions, joinedSessions } from './sessions';

const SOURCES = { hosted: hostedSessions, joined: joinedSessions, posts: writtenPosts };

export const profilesModule: Module = {
  name: 'profiles',
  routes: [
    handle(profileRoutes.activity, async ({ ctx, viewer, params, query: { kind, ...paging } }) => {
      // Whoever may not see the profile gets the same answer here.
      await readProfile(ctx, viewer.id, params.id);
      const rows = await SOURCES[kind](ctx, { viewerId: viewer.id, memberId: params.id, ...paging });
      return toPage(rows, paging.limit, (row) => row.at);
    }),
  ],
};
