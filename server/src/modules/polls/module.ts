import { pollRoutes } from '@hanin/contract/polls';
import { handle, type Module } from '../../platform/module';
import { listResponders } from '../chat/responses';
import { closePoll, createPoll, vote } from './voting';

/** A poll is a chat message, so the chat module stores, reports, exports and erases it. */
export const pollsModule: Module = {
  name: 'polls',
  routes: [
    handle(pollRoutes.create, ({ ctx, viewer, body }) => createPoll(ctx, viewer.id, body)),
    handle(pollRoutes.vote, ({ ctx, viewer, params, body }) => vote(ctx, viewer.id, params.id, body.choices)),
    handle(pollRoutes.close, ({ ctx, viewer, params }) => closePoll(ctx, viewer.id, params.id)),
    handle(pollRoutes.voters, ({ ctx, viewer, params, query }) =>
      listResponders(ctx, viewer.id, { id: params.id, kind: 'vote' }, query),
    ),
  ],
};
