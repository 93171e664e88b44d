import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { DONE } from '@hanin/contract/route';
import { handle, onEvent, type Module } from '../../platform/module';
import { readMessages } from './history';
import { sendMessage } from './posting';
import { listRooms, markRead, readRoom } from './room-list';

export const chatModule: Module = {
  name: 'chat',
  routes: [
    handle(chatRoutes.rooms, ({ ctx, viewer, query }) => listRooms(ctx, viewer.id, query)),
    handle(chatRoutes.room, ({ ctx, viewer, params }) => readRoom(ctx, viewer.id, params.id)),
    handle(chatRoutes.messages, ({ ctx, viewer, params, query }) => readMessages(ctx, viewer.id, params.id, query)),
  ],
  events: [
    onEvent(chatEvents.send, async ({ ctx, viewer, payload }) => ({
      message: await sendMessage(ctx, viewer.id, payload),
    })),
    onEvent(chatEvents.markRead, async ({ ctx, viewer, payload }) => {
      await markRead(ctx, viewer.id, payload);
      return DONE;
    }),
    // These two say which room is on screen and grant nothing: recipients come from membership.
    onEvent(chatEvents.enter, () => DONE),
    onEvent(chatEvents.exit, () => DONE),
  ],
};
