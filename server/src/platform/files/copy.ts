import type { FileStore } from './store';

const AT_ONCE = 8;

/** Returns how many files it copied. One that is deleted meanwhile is left out. */
export async function copyFiles(from: FileStore, to: FileStore): Promise<number> {
  const keys = await from.keys();
  let copied = 0;
  for (let start = 0; start < keys.length; start += AT_ONCE) {
    await Promise.all(
      keys.slice(start, start + AT_ONCE).map(async (key) => {
        const bytes = await from.get(key);
        if (!bytes) return;
        await to.put(key, bytes);
        copied += 1;
      }),
    );
  }
  return copied;
}
