import { sql } from 'drizzle-orm';
import { filesOf } from '../platform/files/store';
import type { TestServer } from './test-server';

/** The tables, and `files` for the photo store, in which any of the texts appears. */
export async function placesWith(server: TestServer, ...texts: string[]): Promise<string[]> {
  const { db } = server.ctx;
  const tables = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const contents = new Map<string, string>();
  for (const { name } of tables.rows)
    contents.set(name, JSON.stringify((await db.execute(sql`select t::text from ${sql.identifier(name)} t`)).rows));
  const files = filesOf(server.ctx);
  const stored = await Promise.all((await files.keys()).map(async (key) => `${key} ${await files.get(key)}`));
  contents.set('files', stored.join()).set('log', server.logs.join());
  return [...contents.keys()].filter((name) => texts.some((text) => contents.get(name)?.includes(text))).sort();
}
