import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesAt(path) {
  if (!existsSync(path) || /\.test\.tsx?$/.test(path)) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesAt(join(path, name)))
    : [path];
}

/**
 * Runs `make` unless `folder` was last made from the same inputs.
 *
 * @param {string} folder
 * @param {string[]} inputs Files and folders.
 * @param {() => Promise<void> | void} make
 * @param {string} [settings] Anything else that the result depends on.
 * @returns {Promise<void>}
 */
export async function keepFresh(folder, inputs, make, settings = '') {
  const hash = createHash('sha256').update(settings);
  for (const file of inputs.flatMap(filesAt)) hash.update(file).update(readFileSync(file));
  const digest = hash.digest('hex');
  const stamp = join(folder, '.made-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await make();
  writeFileSync(stamp, digest);
}
