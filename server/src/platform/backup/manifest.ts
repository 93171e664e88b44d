import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { OperatorError } from '../settings';

const Manifest = z.object({
  format: z.literal(1),
  madeAt: z.string(),
  /** The hashes of the migrations that had run, in order. */
  migrations: z.array(z.string()),
  /** Rows in each table. */
  tables: z.record(z.string().regex(/^\w+$/), z.int()),
  photoFiles: z.int(),
});
export type Manifest = z.output<typeof Manifest>;

const fileOf = (folder: string): string => join(folder, 'manifest.json');

/** Call this last. A backup that was interrupted then has no manifest, and cannot be mistaken for a complete one. */
export function writeManifest(folder: string, manifest: Manifest): Promise<void> {
  return writeFile(fileOf(folder), JSON.stringify(manifest, null, 2), { flush: true });
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return Manifest.parse(JSON.parse(await readFile(fileOf(folder), 'utf8')));
  } catch {
    throw new OperatorError(`${folder} is not a complete backup that this version can read.`);
  }
}

export function describeBackup({ tables, photoFiles }: Manifest): string {
  const rows = Object.values(tables).reduce((sum, count) => sum + count, 0);
  return `${rows} rows in ${Object.keys(tables).length} tables, and ${photoFiles} photo files`;
}
