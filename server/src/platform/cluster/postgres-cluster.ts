import { EventEmitter, once } from 'node:events';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { Cluster } from './cluster';
import { keepLink, type Link } from './link';

const CHECK_PEERS_EVERY_MS = 1000;
const WELCOME_WAIT_MS = 3000;
const FIRST_LINK_WAIT_MS = 30_000;

type Envelope = [channel: string, data: unknown];

/**
 * Joins the other processes on this database. A process that is alone publishes nothing. So a new process first sends
 * "hello", and starts serving once the others have answered "welcome", which means that they now publish.
 */
export async function joinCluster(io: Server, url: string, log: Logger): Promise<Cluster> {
  const channels = new EventEmitter();
  const changes = new EventEmitter();
  const peers = new Set<number>();
  const awaited = new Set<number>();
  let link: Link | undefined;
  let isLinked = false;
  let hasServed = false;
  let outbox: Envelope[] = [];
  let sending: Promise<void> | undefined;

  /** Events that are published while one batch is being sent go together in the next batch. */
  async function sendOutbox(): Promise<void> {
    await Promise.resolve();
    while (outbox.length > 0) {
      const batch = outbox;
      outbox = [];
      await link?.send(batch);
    }
    sending = undefined;
  }

  function publish(channel: string, data: unknown): void {
    if (peers.size === 0) return;
    outbox.push([channel, data]);
    sending ??= sendOutbox();
  }

  function stopAwaiting(peer: number): void {
    if (awaited.delete(peer) && awaited.size === 0) changes.emit('welcomed');
  }

  function forget(peer: number): void {
    peers.delete(peer);
    stopAwaiting(peer);
  }

  function hear(from: number, [channel, data]: Envelope): void {
    if (channel === 'hello') {
      peers.add(from);
      publish('welcome', from);
      // The sender kept serving while its link was down, so we have missed its events from that time.
      if (data) changes.emit('missed');
    } else if (channel === 'welcome') {
      if (data !== link?.id) return;
      if (isLinked && awaited.has(from)) changes.emit('missed');
      stopAwaiting(from);
    } else if (channel === 'goodbye') forget(from);
    else channels.emit(channel, data);
  }

  async function greet(fresh: Link): Promise<void> {
    link = fresh;
    for (const peer of await fresh.listPeers()) {
      peers.add(peer);
      awaited.add(peer);
    }
    publish('hello', hasServed);
    // If a process answers after this wait, we assume that we have missed some of its events.
    if (awaited.size > 0)
      await once(changes, 'welcomed', { signal: AbortSignal.timeout(WELCOME_WAIT_MS) }).catch(() => undefined);
    if (link !== fresh) return;
    isLinked = true;
    changes.emit(hasServed ? 'missed' : 'linked');
    hasServed = true;
  }

  /** Looks for processes that have died. They may have committed changes without publishing the events for them. */
  async function checkPeers(): Promise<void> {
    const known = [...peers];
    const present = await link?.listPeers();
    const dead = known.filter((peer) => peers.has(peer) && !present?.includes(peer));
    for (const peer of dead) forget(peer);
    if (dead.length > 0) changes.emit('missed');
  }

  // A failed statement ends the link, and the next link starts afresh.
  const ignore = (): void => undefined;
  const stopLink = keepLink(io, url, log, {
    up: (fresh) => void greet(fresh).catch(ignore),
    down() {
      link = undefined;
      isLinked = false;
      peers.clear();
      awaited.clear();
    },
    receive: (from, batch) => (batch as Envelope[]).forEach((envelope) => hear(from, envelope)),
  });
  const timer = setInterval(() => void checkPeers().catch(ignore), CHECK_PEERS_EVERY_MS);

  async function close(): Promise<void> {
    clearInterval(timer);
    publish('goodbye', null);
    await sending;
    await stopLink();
  }

  await once(changes, 'linked', { signal: AbortSignal.timeout(FIRST_LINK_WAIT_MS) }).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return {
    peerCount: () => peers.size,
    isLinked: () => isLinked,
    publish,
    subscribe: (channel, listener) => void channels.on(channel, listener),
    onMissed: (listener) => void changes.on('missed', listener),
    close,
  };
}
