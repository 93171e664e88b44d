import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIR } from '../paths';
import { OperatorError } from '../settings';
import { createDatabase, type Database, type Driver } from './database';

const MIGRATION_LOCK = 0x68616e69;
const CERTIFICATE_FIX = `
Its certificate could not be verified. Download your provider's CA certificate, end DATABASE_URL with
?sslmode=verify-full&sslrootcert=/path/to/ca.pem, and use the host name that the certificate was issued for.`;

export function createPool(url: string, max: number, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    // Queries that a transaction starts together are sent without waiting for one another's answers.
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A connection that drops with no listener would crash the process.
  pool.on('connect', (client) => client.on('error', (error) => log.warn({ error }, 'database connection lost')));
  pool.on('error', () => undefined);
  return pool;
}

export async function openPostgres(url: string, poolSize: number, log: Logger): Promise<Database> {
  const pool = createPool(url, poolSize, log);
  const migrator = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    const fix = /certificate/i.test(error.message) ? CERTIFICATE_FIX : '';
    throw new OperatorError(`Could not connect to the database in DATABASE_URL: ${error.message || error.code}${fix}`);
  });
  try {
    await migrator.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(migrator), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Closing the connection also releases the lock.
    migrator.release(true);
  }

  // Each connection keeps one Drizzle handle, so that `prepared` builds a statement once for all its transactions.
  const handles = new WeakMap<pg.PoolClient, NodePgDatabase>();
  const driver: Driver = {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    async transaction(work, config) {
      const client = await pool.connect();
      const db = handles.get(client) ?? drizzle({ client, casing: 'snake_case' });
      handles.set(client, db);
      return db.transaction(() => work(db), config).finally(() => client.release());
    },
    close: () => pool.end(),
  };
  return createDatabase(driver, log);
}
