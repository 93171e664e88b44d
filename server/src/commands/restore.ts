import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { users } from '../modules/members/tables';
import { describeBackup, readManifest, type Manifest } from '../platform/backup/manifest';
import { loadTable, tableNames } from '../platform/backup/table-files';
import { PRESENT_LINKS } from '../platform/cluster/link';
import type { Db } from '../platform/database/database';
import { rootCause } from '../platform/database/failures';
import { openDatabase } from '../platform/database/open';
import { copyFiles } from '../platform/files/copy';
import { diskStore } from '../platform/files/disk';
import { openFileStore } from '../platform/files/store';
import { createLog } from '../platform/log';
import { MIGRATIONS_DIR } from '../platform/paths';
import { OperatorError, readEnvironment, Settings, type Environment } from '../platform/settings';

async function requireUnused(db: Db): Promise<void> {
  if ((await db.execute(sql.raw(PRESENT_LINKS))).rows.length > 0)
    throw new OperatorError('A server is running on this database. Stop it first.');
  if ((await db.select({ id: users.id }).from(users).limit(1)).length > 0)
    throw new OperatorError('This installation has members. Restore into a new DATA_DIR or an empty database.');
}

async function runMigrations(db: Db, migrations: MigrationMeta[]): Promise<void> {
  for (const statement of migrations.flatMap((migration) => migration.sql)) await db.execute(sql.raw(statement));
}

/** Foreign keys are dropped for the load and added back afterwards, so the order of the tables does not matter. */
async function loadTables(db: Db, { tables }: Manifest, folder: string): Promise<void> {
  const { rows: keys } = await db.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  for (const key of keys) await db.execute(sql.raw(key.drop));
  for (const [table, count] of Object.entries(tables)) {
    // A migration may have put rows there, which the backup has too.
    await db.execute(sql`truncate ${sql.identifier(table)}`);
    if ((await loadTable(db, table, folder)) !== count) throw new Error(`rows of ${table} are missing`);
  }
  for (const key of keys) await db.execute(sql.raw(key.add));
}

/**
 * Fills an unused installation, of either kind, from a backup, in one transaction. The tables are rebuilt
 * as they were when the backup was made, and later migrations then run on its rows.
 */
export async function restore(
  environment: Environment,
  folder: string,
  migrationsFolder = MIGRATIONS_DIR,
): Promise<string> {
  const settings = readEnvironment(Settings, environment);
  const manifest = await readManifest(folder);
  const migrations = readMigrationFiles({ migrationsFolder });
  if (manifest.migrations.some((hash, index) => hash !== migrations[index]?.hash))
    throw new OperatorError('A later version made this backup. Restore it with that version.');

  const database = await openDatabase(settings, createLog(settings));
  try {
    await database.transaction(async () => {
      const { db } = database;
      await requireUnused(db);
      const ours = migrations.flatMap((migration) => migration.sql).join();
      for (const table of await tableNames(db)) {
        if (!ours.includes(`"${table}"`))
          throw new OperatorError(`The table ${table} is not ours. Use an empty database.`);
        await db.execute(sql`drop table ${sql.identifier(table)} cascade`);
      }
      await runMigrations(db, migrations.slice(0, manifest.migrations.length));
      await loadTables(db, manifest, join(folder, 'tables'));
      await runMigrations(db, migrations.slice(manifest.migrations.length));
      if ((await copyFiles(diskStore(folder), openFileStore({ settings, environment }))) < manifest.photoFiles)
        throw new Error('photo files are missing');
      await db.execute(sql`analyze`);
    });
  } catch (error) {
    if (error instanceof OperatorError) throw error;
    throw new OperatorError(`Nothing was restored: ${(rootCause(error) as Error).message}`);
  } finally {
    await database.close();
  }
  return `Restored ${describeBackup(manifest)}, as of ${manifest.madeAt}.`;
}
