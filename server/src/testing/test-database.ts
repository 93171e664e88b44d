import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database } from '../platform/database/database';
import { databaseFromPglite } from '../platform/database/embedded';
import { MIGRATIONS_DIR } from '../platform/paths';

/** Set by `scripts/with-postgres.sh`. Without it, tests run on the embedded database. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** Makes an empty database on the test PostgreSQL, and returns its address. */
export async function createPostgresDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return Object.assign(new URL(POSTGRES_URL ?? ''), { pathname: `/${name}` }).href;
}

/** A test stores little, and most of a start's time goes into filling the default 128 MB cache and 16 MB log file. */
const SMALL = {
  startParams: [...PGlite.defaultStartParams, '-c', 'shared_buffers=16MB'],
  initDbStartParams: ['--wal-segsize=1'],
};

/** An in-memory database, started from a saved copy of a migrated one because that is much quicker. */
export async function openFromTemplate(log: Logger): Promise<Database> {
  const hash = createHash('sha256').update(JSON.stringify(SMALL));
  for (const name of readdirSync(MIGRATIONS_DIR).filter((file) => file.endsWith('.sql')))
    hash.update(readFileSync(join(MIGRATIONS_DIR, name)));
  hash.update(readFileSync(join(MIGRATIONS_DIR, 'meta/_journal.json')));
  const template = join(tmpdir(), `hanin-template-${hash.digest('hex').slice(0, 16)}.tar`);
  if (existsSync(template))
    return databaseFromPglite(await PGlite.create({ ...SMALL, loadDataDir: new Blob([readFileSync(template)]) }), log);

  const client = await PGlite.create(SMALL);
  const database = await databaseFromPglite(client, log);
  const draft = `${template}.${randomUUID()}`;
  writeFileSync(draft, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
  renameSync(draft, template);
  return database;
}
