import { EventEmitter } from 'node:events';
import { staleEvent, type ServerEvent } from '@hanin/contract/events';
import type { Resource } from '@hanin/contract/resources';
import type { Server } from 'socket.io';
import type * as z from 'zod';
import type { Cluster } from '../cluster/cluster';
import { compiled } from '../compiled';
import type { Database } from '../database/database';
import { createEmitter } from './emitter';
import { createSequencer, type Position } from './sequencer';

/** After missed events, sockets are closed at this rate, so that the apps do not all reconnect at once. */
const CATCH_UPS_PER_SECOND = 1000;

export const signInChannel = (signInId: string): string => `sign-in:${signInId}`;

/** What the server tells connected apps, on any process. Inside a transaction, each call waits for the commit. */
export interface Live {
  /**
   * Sends an event to every device of these members. Events that have a `position` arrive in the order of its `seq`.
   */
  send<E extends ServerEvent>(
    userIds: readonly string[],
    event: E,
    payload: z.input<E['payload']>,
    position?: Position,
  ): void;
  /** Makes these members' apps refetch what they hold of these resources. */
  refresh(userIds: readonly string[], resources: Resource[]): void;
  disconnect(signInIds: readonly string[]): void;
  /** Tells every process, this one included, that something it may have cached has changed. */
  signal(name: string, key: string): void;
  /** A null key means that signals may have been missed, so the listener should drop its whole cache. */
  onSignal(name: string, listener: (key: string | null) => void): void;
}

interface Delivery {
  userIds: readonly string[];
  name: string;
  wire: unknown;
  position?: Position;
}

export function createLive(io: Server, { afterCommit }: Pick<Database, 'afterCommit'>, cluster: Cluster): Live {
  const signals = new EventEmitter();
  const sequencer = createSequencer();
  const { emit, flush } = createEmitter(io);

  /** Makes a function that runs `act` on every process after the commit. */
  function everywhere<Data>(channel: string, act: (data: Data) => void): (data: Data) => void {
    cluster.subscribe(channel, act);
    return (data) =>
      afterCommit(() => {
        cluster.publish(channel, data);
        act(data);
      });
  }

  const deliver = everywhere<Delivery>('deliver', ({ userIds, name, wire, position }) => {
    if (position && (cluster.peerCount() > 0 || sequencer.follows(position.stream)))
      sequencer.add(position, () => emit(userIds, name, wire));
    else emit(userIds, name, wire);
  });
  const disconnect = everywhere<readonly string[]>('disconnect', (signInIds) => {
    flush();
    io.local.in(signInIds.map(signInChannel)).disconnectSockets(true);
  });
  const signal = everywhere<[string, string]>('signal', ([name, key]) => signals.emit(name, key));

  // An app fetches what it missed each time it connects, and its sign-in is checked again then.
  cluster.onMissed(() => {
    for (const name of signals.eventNames()) signals.emit(name, null);
    [...io.of('/').sockets.values()].forEach(({ conn }, index) =>
      setTimeout(() => conn.close(), (index * 1000) / CATCH_UPS_PER_SECOND).unref(),
    );
  });

  const send: Live['send'] = (userIds, event, payload, position) => {
    if (userIds.length > 0 || position)
      deliver({ userIds, name: event.name, wire: compiled(event.payload).parse(payload), position });
  };

  return {
    send,
    refresh: (userIds, resources) => send(userIds, staleEvent, { topics: resources }),
    disconnect: (signInIds) => void (signInIds.length > 0 && disconnect(signInIds)),
    signal: (name, key) => signal([name, key]),
    onSignal: (name, listener) => void signals.on(name, listener),
  };
}
