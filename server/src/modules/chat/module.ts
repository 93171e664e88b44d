import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { say } from '@hanin/contract/language';
import type { Context } from '../../platform/context';
import { done, handle, onEvent, type Module } from '../../platform/module';
import { findDirectRoom, readSettings, saveSettings } from './direct';
import { messageModeration } from './evidence';
import { listLatest, readMessages } from './history';
import { eraseChats, exportChats, withdrawFromChats } from './member-data';
import { sendMessage } from './posting';
import { listResponders, react } from './responses';
import { deleteMessage, dropCards, takeDownMessage } from './retraction';
import { hideRoom, leaveLounge, setRoomOption } from './room-actions';
import { listMembers, readRoom } from './room-detail';
import { listRooms } from './room-list';
import { searchMessages } from './search';
import { indexMessages } from './search-index';
import { markRead, signalTyping } from './signals';

function noteRoomSeen(ctx: Context, userId: string, roomId: string | undefined): void {
  if (roomId) for (const module of ctx.modules) module.roomSeen?.(ctx, userId, roomId);
}

export const chatModule: Module = {
  name: 'chat',
  routes: [
    handle(chatRoutes.rooms, ({ ctx, viewer, query }) => listRooms(ctx, viewer.id, query)),
    handle(chatRoutes.room, ({ ctx, viewer, params }) => readRoom(ctx, viewer.id, params.id)),
    handle(chatRoutes.roomWith, async ({ ctx, viewer, params, language }) => {
      const { peer, roomId, obstacle } = await findDirectRoom(ctx, viewer.id, params.userId);
      return { peer, roomId, obstacle: obstacle && say(obstacle, language) };
    }),
    handle(chatRoutes.messages, ({ ctx, viewer, params, query }) => {
      noteRoomSeen(ctx, viewer.id, params.id);
      return readMessages(ctx, viewer.id, params.id, query);
    }),
    handle(chatRoutes.shared, ({ ctx, viewer, params, query }) => listLatest(ctx, viewer.id, params.id, query)),
    handle(chatRoutes.search, ({ ctx, viewer, query }) => searchMessages(ctx, viewer.id, query)),
    handle(chatRoutes.members, ({ ctx, viewer, params, query }) => listMembers(ctx, viewer.id, params.id, query)),
    handle(chatRoutes.mute, ({ ctx, viewer, params, body }) =>
      setRoomOption(ctx, viewer.id, params.id, body).then(done),
    ),
    handle(chatRoutes.pin, ({ ctx, viewer, params, body }) =>
      setRoomOption(ctx, viewer.id, params.id, body).then(done),
    ),
    handle(chatRoutes.hide, ({ ctx, viewer, params }) => hideRoom(ctx, viewer.id, params.id).then(done)),
    handle(chatRoutes.leave, ({ ctx, viewer, params }) => leaveLounge(ctx, viewer.id, params.id).then(done)),
    handle(chatRoutes.deleteMessage, ({ ctx, viewer, params }) => deleteMessage(ctx, viewer.id, params.id)),
    handle(chatRoutes.takeDown, ({ ctx, viewer, params }) => takeDownMessage(ctx, viewer.id, params.id)),
    handle(chatRoutes.react, ({ ctx, viewer, params, body }) => react(ctx, viewer.id, params.id, body.emoji)),
    handle(chatRoutes.reactions, ({ ctx, viewer, params, query }) =>
      listResponders(ctx, viewer.id, { id: params.id, kind: 'reaction' }, query),
    ),
    handle(chatRoutes.settings, ({ ctx, viewer }) => readSettings(ctx, viewer.id)),
    handle(chatRoutes.saveSettings, ({ ctx, viewer, body }) => saveSettings(ctx, viewer.id, body)),
  ],
  events: [
    onEvent(chatEvents.send, async ({ ctx, viewer, payload }) => {
      noteRoomSeen(ctx, viewer.id, payload.roomId);
      return { message: await sendMessage(ctx, viewer, payload) };
    }),
    onEvent(chatEvents.markRead, ({ ctx, viewer, payload }) => {
      noteRoomSeen(ctx, viewer.id, payload.roomId);
      return markRead(ctx, viewer.id, payload).then(done);
    }),
    onEvent(chatEvents.type, ({ ctx, viewer, payload }) => signalTyping(ctx, viewer.id, payload.roomId).then(done)),
    // These two say which room is on screen and grant nothing: recipients come from membership.
    onEvent(chatEvents.enter, ({ ctx, viewer, payload }) => {
      noteRoomSeen(ctx, viewer.id, payload.roomId);
      return done();
    }),
    onEvent(chatEvents.exit, done),
  ],
  sweeps: [indexMessages],
  content: [{ type: 'message', moderation: messageModeration, eraseByAuthor: eraseChats }],
  itemsRemoved: dropCards,
  withdraw: withdrawFromChats,
  exportData: exportChats,
};
