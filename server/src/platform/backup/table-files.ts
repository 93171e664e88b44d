import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { Db } from '../database/database';

const BATCH_ROWS = 1000;

const fileOf = (folder: string, table: string): string => join(folder, `${table}.jsonl.gz`);

/** The names come from PostgreSQL itself, so that a backup cannot miss a module's table. */
export async function tableNames(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ name }) => name);
}

/** Writes one JSON object a line, and returns how many. It needs an open transaction. */
export async function writeTable(db: Db, table: string, folder: string): Promise<number> {
  const file = await open(fileOf(folder, table), 'wx', 0o600);
  try {
    await db.execute(
      sql`declare dump no scroll cursor for select to_jsonb(each_row)::text as line from ${sql.identifier(table)} each_row`,
    );
    let count = 0;
    for (let fetched = BATCH_ROWS; fetched === BATCH_ROWS; count += fetched) {
      const { rows } = await db.execute<{ line: string }>(sql.raw(`fetch ${BATCH_ROWS} from dump`));
      // Line readers, Node's among them, also break at these two characters.
      const text = rows.map(({ line }) => `${line.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029')}\n`);
      await file.appendFile(await promisify(gzip)(text.join('')));
      fetched = rows.length;
    }
    await db.execute(sql`close dump`);
    await file.sync();
    return count;
  } finally {
    await file.close();
  }
}

/** Inserts what `writeTable` wrote, and returns how many rows. */
export async function loadTable(db: Db, table: string, folder: string): Promise<number> {
  const name = sql.identifier(table);
  const { rows: columns } = await db.execute<{ column: string; sequence: string | null }>(sql`
    select attname as column, pg_get_serial_sequence(attrelid::regclass::text, attname) as sequence from pg_attribute
    where attrelid = quote_ident(${table})::regclass and attnum > 0 and not attisdropped and attgenerated = ''`);
  const list = sql.join(
    columns.map(({ column }) => sql.identifier(column)),
    sql`, `,
  );

  let count = 0;
  const batch: string[] = [];
  async function insertBatch(): Promise<void> {
    count += batch.length;
    await db.execute(sql`
      insert into ${name} (${list}) overriding system value
      select ${list} from jsonb_populate_recordset(null::${name}, ${`[${batch.splice(0).join(',')}]`}::text::jsonb)`);
  }
  const input = pipeline(createReadStream(fileOf(folder, table)), createGunzip(), () => undefined);
  for await (const line of createInterface({ input })) if (batch.push(line) === BATCH_ROWS) await insertBatch();
  await insertBatch();

  for (const { column, sequence } of columns) {
    if (sequence) await db.execute(sql`select setval(${sequence}::text, max(${sql.identifier(column)})) from ${name}`);
  }
  return count;
}
