import { setImmediate, setTimeout } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import { getTableName } from 'drizzle-orm';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { singleRow } from '../database/rows';
import { createSequencer } from '../realtime/sequencer';
import { relayedEvents } from '../tables';

const RELAY = 'relay';
const TIMEOUT_MS = 10_000;
const PROBE_EVERY_MS = 25;
const RECONNECT_AFTER_MS = 500;
const PRESENCE_LOCK = 0x68616e70;

/** The other processes' links to this database. Each holds a shared lock, which PostgreSQL drops with the connection. */
export const PRESENT_LINKS = `
  select pid from pg_locks
  where locktype = 'advisory' and classid = 0 and objid = ${PRESENCE_LOCK} and pid <> pg_backend_pid()
    and database = (select oid from pg_database where datname = current_database())`;

/**
 * This process's connection to the others. No event is lost while it lasts. Any failure ends it, and the other
 * processes can see that it has ended.
 */
export interface Link {
  /** The PostgreSQL process id of the connection that holds its lock. */
  id: number;
  /** The ids of the other links that exist now. */
  listPeers(): Promise<number[]>;
  /** Resolves once PostgreSQL has taken the value. */
  send(value: unknown): Promise<void>;
}

export interface LinkEvents {
  up(link: Link): void;
  down(): void;
  receive(from: number, value: unknown): void;
}

/** Relays values between processes through the socket.io adapter, and links again after a failure. Returns how to stop. */
export function keepLink(io: Server, url: string, log: Logger, events: LinkEvents): () => Promise<void> {
  const connection = { connectionString: url, connectionTimeoutMillis: TIMEOUT_MS, query_timeout: TIMEOUT_MS };
  // The adapter listens on one connection. It sends on the only other one, so that what it sends stays in order.
  const pool = new pg.Pool({
    ...connection,
    max: 2,
    idleTimeoutMillis: 0,
    // The listening connection never writes, so without this it would not find out that the network has dropped it.
    keepAlive: true,
    keepAliveInitialDelayMillis: TIMEOUT_MS,
    // A relayed event is of no use after a restart, so it need not wait for the disk.
    onConnect: (client) => client.query('set synchronous_commit = off'),
  });
  const inUse = new Set<pg.PoolClient>();
  let presence: pg.Client | undefined;
  let isListening = false;
  let isStopped = false;

  function endLink(error?: unknown): void {
    if (error && !isStopped) log.warn({ error }, 'link to other processes lost');
    void presence?.end();
  }

  pool.on('error', () => undefined);
  pool.on('acquire', (client) => {
    inUse.add(client);
    if (isStopped) void client.end();
  });
  pool.on('release', (_error, client) => inUse.delete(client));
  pool.on('connect', (client) => {
    client.on('notification', () => (isListening = true));
    client.on('error', endLink);
    // The pool also ends a connection whose query failed, which is our only sign that a large value was not sent.
    client.on('end', () => {
      // The adapter never gives a lost connection back, which would leave the pool with no room for another.
      if (inUse.has(client)) client.release(true);
      endLink();
    });
  });
  io.adapter(createAdapter(pool, { tableName: getTableName(relayedEvents), errorHandler: endLink }));

  // A large value travels through the table, where a later small one can overtake it. So each carries a number.
  const sequencer = createSequencer();
  io.on(RELAY, (from: number, seq: number, value: string) =>
    sequencer.add({ stream: String(from), seq }, () => events.receive(from, JSON.parse(value))),
  );

  /**
   * Resolves once the event has gone to PostgreSQL. The adapter does not report that, so this waits for an empty query
   * that is queued behind the adapter's own.
   */
  async function emit(name: string, ...values: unknown[]): Promise<void> {
    io.serverSideEmit(name, ...values);
    await pool.query('select');
  }

  /** Resolves when the link ends. */
  async function runLink(client: pg.Client): Promise<void> {
    const ended = new Promise((resolve) => client.on('error', endLink).once('end', resolve));
    await client.connect();
    // PostgreSQL also notifies the sender, so hearing our own probe shows that the adapter is listening.
    isListening = false;
    while (!isListening) await emit('probe').then(() => setTimeout(PROBE_EVERY_MS));

    const taken = await client.query<{ id: number }>('select pg_backend_pid() as id, pg_advisory_lock_shared($1)', [
      PRESENCE_LOCK,
    ]);
    const { id } = singleRow(taken.rows);
    let sent = 0;
    events.up({
      id,
      listPeers: () =>
        client.query<{ pid: number }>(PRESENT_LINKS).then(
          ({ rows }) => rows.map(({ pid }) => pid),
          (error: unknown) => {
            endLink(error);
            throw error;
          },
        ),
      send: (value) => emit(RELAY, id, (sent += 1), JSON.stringify(value)).catch(endLink),
    });
    await ended;
    events.down();
  }

  async function stayLinked(): Promise<void> {
    while (!isStopped) {
      presence = new pg.Client(connection);
      await runLink(presence).catch(endLink);
      if (!isStopped) await setTimeout(RECONNECT_AFTER_MS);
    }
  }

  const running = stayLinked();
  return async () => {
    isStopped = true;
    const { adapter } = io.of('/');
    await adapter.close();
    endLink();
    await Promise.all([pool.end(), running]);
    // If the adapter was reconnecting just then, it has set a timer to try again.
    await setImmediate();
    await adapter.close();
  };
}
