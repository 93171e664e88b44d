import { chatRoutes } from '@hanin/contract/chat';
import { pollRoutes } from '@hanin/contract/polls';
import { uploadPhoto } from '@/features/media/photos';
import { api } from '@/services/api';
import { emit, onServerEvent, socket } from '@/services/socket';
import { fetchHistory } from './fetch-history';
import type { ChatTransport } from './transport';

export const socketTransport: ChatTransport = {
  isConnected: () => socket.connected,
  onConnect(listener) {
    socket.on('connect', listener);
    return () => void socket.off('connect', listener);
  },
  on: onServerEvent,
  emit,
  fetchMessages: (id, range) => fetchHistory((query) => api(chatRoutes.messages, { params: { id }, query }), range),
  upload: (localUri, signal) => uploadPhoto(localUri, undefined, signal),
  respond: (id, body) =>
    'emoji' in body ? api(chatRoutes.react, { params: { id }, body }) : api(pollRoutes.vote, { params: { id }, body }),
};
