import { isDeepStrictEqual } from 'node:util';
import type { Server } from 'socket.io';

export const memberChannel = (userId: string): string => `member:${userId}`;

/** Events of one name that follow one another, for the same members. */
interface Run {
  userIds: readonly string[];
  name: string;
  payloads: unknown[];
}

interface Emitter {
  emit(userIds: readonly string[], name: string, payload: unknown): void;
  /** Sends what is waiting. Without this call, it goes as soon as the code that is running has ended. */
  flush(): void;
}

/**
 * Sends events to the sockets of this process. A client that connected with `batches: true` gets a run of events as one,
 * with their payloads in an array. In a busy room, that saves most of the writes to each socket.
 */
export function createEmitter(io: Server): Emitter {
  const { adapter, sockets } = io.of('/');
  let waiting: Run | undefined;

  function emitTo(channels: string[], name: string, payload: unknown): void {
    // socket.io reads an empty list of channels as "everyone".
    if (channels.length > 0) io.local.to(channels).emit(name, payload);
  }

  function flush(): void {
    if (!waiting) return;
    const { userIds, name, payloads } = waiting;
    waiting = undefined;
    const batched: string[] = [];
    const others: string[] = [];
    for (const userId of userIds)
      for (const id of adapter.rooms.get(memberChannel(userId)) ?? [])
        (payloads.length > 1 && sockets.get(id)?.handshake.auth.batches === true ? batched : others).push(id);
    emitTo(batched, name, payloads);
    for (const payload of payloads) emitTo(others, name, payload);
  }

  return {
    flush,
    emit(userIds, name, payload) {
      if (waiting?.name !== name || !isDeepStrictEqual(waiting.userIds, userIds)) {
        flush();
        waiting = { userIds, name, payloads: [] };
        queueMicrotask(flush);
      }
      waiting.payloads.push(payload);
    },
  };
}
