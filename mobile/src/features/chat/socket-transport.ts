import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { api } from '@/services/api';
import { emit, onServerEvent, socket } from '@/services/socket';
import type { ChatTransport } from './transport';

export const socketTransport: ChatTransport = {
  onConnect(listener) {
    socket.on('connect', listener);
    return () => void socket.off('connect', listener);
  },
  onMessage: (listener) => onServerEvent(chatEvents.arrived, listener),
  send: (outgoing) => emit(chatEvents.send, outgoing),
  fetchMessages: (id, query) => api(chatRoutes.messages, { params: { id }, query }),
};
