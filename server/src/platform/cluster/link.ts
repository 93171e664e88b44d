import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { only } from '../database/rows';
import { pieceReader, toPieces, type Piece } from './pieces';

const RELAY = 'relay';
const QUERY_TIMEOUT_MS = 10_000;
const NEVER_MS = 2 ** 31 - 1;
const PRESENCE_LOCK = 0x68616e70;

/** The links to this database. Each holds a shared lock, which PostgreSQL drops with the connection. */
export const PRESENT_LINKS = `
  select pid from pg_locks
  where locktype = 'advisory' and classid = 0 and objid = ${PRESENCE_LOCK} and pid <> pg_backend_pid()
    and database = (select oid from pg_database where datname = current_database())`;

/** One connection's life. Any failure on it ends it, so nothing is ever lost without the others noticing. */
export interface Link {
  /** Its PostgreSQL process id. */
  id: number;
  /** The ids of the other links that exist now. */
  rollCall(): Promise<number[]>;
  /** Resolves once PostgreSQL has taken the value. */
  send(value: unknown): Promise<void>;
}

export interface LinkEvents {
  up(link: Link): void;
  down(): void;
  receive(from: number, value: unknown): void;
}

/** Runs the socket.io adapter on one connection of its own, which it reopens when lost. Returns how to stop. */
export function keepLink(io: Server, url: string, log: Logger, events: LinkEvents): () => Promise<void> {
  let current: pg.Client | undefined;
  let isStopped = false;
  let last: Promise<unknown> = Promise.resolve();

  /** One statement at a time on one connection: a pool would reorder events. */
  function run(text: string, values?: unknown[]): Promise<{ pid: number }[]> {
    const client = current;
    if (!client) return Promise.reject(new Error('The link is down'));
    const result = last.then(() => client.query<{ pid: number }>(text, values));
    last = result.catch(() => client.end());
    return result.then(({ rows }) => rows);
  }

  async function announce(listen: string): Promise<void> {
    // A notification is not kept, so it need not wait for the disk.
    await run('set synchronous_commit = off');
    await run(listen);
    const { pid } = only(await run('select pg_backend_pid() as pid, pg_advisory_lock_shared($1)', [PRESENCE_LOCK]));
    events.up({
      id: pid,
      rollCall: async () => (await run(PRESENT_LINKS)).map((row) => row.pid),
      async send(value) {
        for (const piece of toPieces(pid, value)) io.serverSideEmit(RELAY, piece);
        await last;
      },
    });
  }

  async function connect(): Promise<object> {
    const client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => log.warn({ error }, 'link to other processes lost'));
    const failure: unknown = await client.connect().then(
      () => undefined,
      (error: unknown) => error,
    );
    // The adapter would try again after any answer, even once it is closed.
    if (isStopped) return client.end().then(() => new Promise(() => undefined));
    if (failure) throw failure;
    current = client;
    client.once('end', () => {
      current = undefined;
      events.down();
    });
    return {
      on: (name: 'end', listener: (...args: unknown[]) => void) =>
        client.on(name, (...args: unknown[]) => isStopped || listener(...args)),
      // Its one query is LISTEN. A failure ends the connection, which is what makes the adapter retry.
      query: (listen: string) => announce(listen).catch(() => undefined),
      removeAllListeners: () => undefined,
      release: () => undefined,
    };
  }

  const read = pieceReader();
  // The adapter takes this for its pool. Its only statement without values tidies a table that `toPieces` makes needless.
  const pool = { connect, query: async (text: string, values?: unknown[]) => values && run(text, values) };
  io.adapter(createAdapter(pool as unknown as pg.Pool, { cleanupInterval: NEVER_MS }));
  io.on(RELAY, (piece: Piece) => {
    const value = read(piece);
    if (value !== undefined) events.receive(piece.from, value);
  });

  return async () => {
    isStopped = true;
    await io.of('/').adapter.close();
    await last;
    await current?.end();
  };
}
