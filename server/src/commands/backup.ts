import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { keptPhotoFiles } from '../modules/media/files';
import { describeBackup, writeManifest, type Manifest } from '../platform/backup/manifest';
import { tableNames, writeTable } from '../platform/backup/table-files';
import type { Context } from '../platform/context';
import { rootCause } from '../platform/database/failures';
import { copyFiles } from '../platform/files/copy';
import { diskStore } from '../platform/files/disk';
import { filesOf } from '../platform/files/store';
import { OperatorError } from '../platform/settings';

/** Writes every table from one snapshot of the database. */
function writeTables(ctx: Context, folder: string): Promise<Pick<Manifest, 'migrations' | 'tables'>> {
  return ctx.snapshot(async () => {
    const applied = await ctx.db.execute<{ hash: string }>(
      sql`select hash from drizzle.__drizzle_migrations order by id`,
    );
    const tables: Manifest['tables'] = {};
    for (const table of await tableNames(ctx.db)) tables[table] = await writeTable(ctx.db, table, folder);
    return { migrations: applied.rows.map(({ hash }) => hash), tables };
  });
}

/** Checks that the store has the photos in use. With a wrong DATA_DIR or S3_URL, a backup would silently lack them. */
async function checkPhotos(ctx: Context): Promise<string> {
  const kept = await keptPhotoFiles(ctx);
  const stored = new Set(await filesOf(ctx).keys());
  const missing = kept.filter((key) => !stored.has(key)).length;
  if (missing === 0) return '';
  if (missing === kept.length)
    throw new Error("the members' photos are not in this store. Give DATA_DIR or S3_URL as the server has it.");
  return `\nWarning: ${missing} of ${kept.length} photos in use are missing from the store, and so from the backup.`;
}

export async function backUp(ctx: Context, folder: string): Promise<string> {
  const isTaken = existsSync(folder) && (await readdir(folder).catch(() => [folder])).length > 0;
  if (isTaken) throw new OperatorError(`${folder} already holds something. Name a new folder.`);
  const madeAt = ctx.clock.now().toISOString();
  try {
    const warning = await checkPhotos(ctx);
    await mkdir(join(folder, 'tables'), { recursive: true, mode: 0o700 });
    const database = await writeTables(ctx, join(folder, 'tables'));
    // Photos are copied after the tables, so that the backup has every photo that its rows refer to.
    const photoFiles = await copyFiles(filesOf(ctx), diskStore(folder));
    const manifest: Manifest = { format: 1, madeAt, ...database, photoFiles };
    await writeManifest(folder, manifest);
    return `Saved ${describeBackup(manifest)} to ${folder}.${warning}`;
  } catch (error) {
    for (const part of ['tables', 'photos', 'manifest.json'])
      await rm(join(folder, part), { recursive: true, force: true }).catch(() => undefined);
    throw new OperatorError(`No backup was made: ${(rootCause(error) as Error).message}`);
  }
}
