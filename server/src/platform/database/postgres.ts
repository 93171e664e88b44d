import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIR } from '../paths';
import { OperatorError } from '../settings';
import { createDatabase, type Database } from './database';
import { TUNE_PLANNER } from './planner';

const MIGRATION_LOCK = 0x68616e69;

export function createPool(url: string, max: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    onConnect(client) {
      // A connection that drops with no listener would crash the process.
      client.on('error', (error) => log.warn({ error }, 'database connection lost'));
      return client.query(TUNE_PLANNER);
    },
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });

  pool.on('error', () => undefined);
  return pool;
}

/** Statements that are issued together leave in one packet, and none waits for the answer to another. */
function sendingTogether(client: pg.PoolClient): Pick<pg.PoolClient, 'query'> {
  const { stream } = client.connection;
  const query = (...args: Parameters<typeof client.query>): unknown => {
    stream.cork();
    process.nextTick(() => stream.uncork());
    return client.query(...args);
  };
  return { query: query as typeof client.query };
}

export async function openPostgres(url: string, poolSize: number, log: Logger): Promise<Database> {
  const pool = createPool(url, poolSize, log);
  const migrator = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Could not connect to the database in DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await migrator.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(migrator), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Closing the connection also releases the lock.
    migrator.release(true);
  }

  return createDatabase({
    connection: pool,
    drizzle: (connection) => drizzle({ client: connection as pg.Pool, casing: 'snake_case' }),
    async transaction(work) {
      const client = await pool.connect();
      const connection = sendingTogether(client);
      let broken = false;
      try {
        // It travels with the first statement. Should it fail, nothing more may run outside a transaction.
        connection.query('begin').catch(() => client.connection.stream.destroy());
        const result = await work(connection);
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    close: () => pool.end(),
  });
}
