import { mkdirSync } from 'node:fs';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { FileStore } from './store';

const PARTIAL = '.partial';

export function diskStore(dataDir: string): FileStore {
  const folder = join(dataDir, 'photos');
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const pathOf = (key: string): string => join(folder, basename(key));

  return {
    async put(key, bytes) {
      const partial = pathOf(key) + PARTIAL;
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, pathOf(key));
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        return null;
      }),
    remove: (key) => rm(pathOf(key), { force: true }),
    keys: async () => (await readdir(folder)).filter((name) => !name.endsWith(PARTIAL)),
  };
}
