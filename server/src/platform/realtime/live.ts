import { EventEmitter } from 'node:events';
import { staleEvent, type ServerEvent } from '@hanin/contract/events';
import type { Server } from 'socket.io';
import type * as z from 'zod';
import type { Database } from '../database/database';

export const memberChannel = (userId: string): string => `member:${userId}`;
export const signInChannel = (signInId: string): string => `sign-in:${signInId}`;

/** What the server tells connected apps. Inside a transaction, each call waits for the commit. */
export interface Live {
  /** Sends an event to every device of these members. */
  send<E extends ServerEvent>(userIds: readonly string[], event: E, payload: z.input<E['payload']>): void;
  /** Makes these members' apps refetch what they hold under the topics. */
  refresh(userIds: readonly string[], topics: string[]): void;
  disconnect(signInIds: readonly string[]): void;
  /** Tells every process, this one included, that something it may have cached has changed. */
  signal(name: string, key: string): void;
  /** A null key means that signals may have been missed, so everything is suspect. */
  onSignal(name: string, listener: (key: string | null) => void): void;
}

export function createLive(io: Server, { afterCommit }: Pick<Database, 'afterCommit'>): Live {
  const signals = new EventEmitter();

  const send: Live['send'] = (userIds, event, payload) => {
    // socket.io reads an empty list of channels as "everyone".
    if (userIds.length === 0) return;
    const wire = event.payload.parse(payload);
    afterCommit(() => io.to(userIds.map(memberChannel)).emit(event.name, wire));
  };

  return {
    send,
    refresh: (userIds, topics) => send(userIds, staleEvent, { topics }),
    disconnect(signInIds) {
      if (signInIds.length > 0) afterCommit(() => io.in(signInIds.map(signInChannel)).disconnectSockets(true));
    },
    signal: (name, key) => afterCommit(() => signals.emit(name, key)),
    onSignal: (name, listener) => void signals.on(name, listener),
  };
}
