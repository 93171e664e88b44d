import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { afterAll, expect, test, vi } from 'vitest';
import { secrets } from '../tables';
import { openEmbedded } from './embedded';

const log = pino({ level: 'silent' });
const dataDir = fs.mkdtempSync(join(tmpdir(), 'hanin-embedded-'));
let database = await openEmbedded(dataDir, log);
afterAll(async () => {
  await database.close();
  fs.rmSync(dataDir, { recursive: true });
});

const store = (name) => database.db.insert(secrets).values({ name, value: '' });
const stored = async () => (await database.db.select().from(secrets)).map(({ name }) => name);

test('a commit is synced to disk, and is there after a restart', async () => {
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await store('kept');
  expect(fsync).toHaveBeenCalled();
  await database.close();
  database = await openEmbedded(dataDir, log);
  expect(await stored()).toContain('kept');
});

test('the one handle joins an open transaction, whose effects wait for the commit', async () => {
  const effect = vi.fn();
  const failing = database.transaction(async () => {
    await store('undone');
    database.afterCommit(effect);
    expect(await stored()).toContain('undone');
    throw new Error('roll back');
  });
  await expect(failing).rejects.toThrow('roll back');
  expect(await stored()).not.toContain('undone');
  expect(effect).not.toHaveBeenCalled();
});

test('a folder in use is refused', async () => {
  await expect(openEmbedded(dataDir, log)).rejects.toThrow('Another process');
});
