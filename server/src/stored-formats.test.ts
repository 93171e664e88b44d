import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { authRoutes } from '@hanin/contract/auth';
import { chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { extract } from 'tar';
import { describe, expect, onTestFinished, test } from 'vitest';
import { callerFor } from './api-client';
import { createApp } from './app';
import { restore } from './commands/restore';
import { photoHashes, readPath } from './testing/readings';
import { createPostgresDatabase, POSTGRES_URL } from './testing/test-database';

// A failure here means that members' data would not survive the upgrade. Add a migration; do not rewrite the sample.
const SAMPLES = join(import.meta.dirname, '../stored-formats');

describe.each(readdirSync(SAMPLES).filter((name) => /^\d/.test(name)))('what version %s stored', (version) => {
  const facts = JSON.parse(readFileSync(join(SAMPLES, version, 'facts.json'), 'utf8'));

  async function unpack() {
    const cwd = mkdtempSync(join(tmpdir(), 'hanin-formats-'));
    onTestFinished(() => rmSync(cwd, { recursive: true }));
    await extract({ cwd, file: join(SAMPLES, version, 'installation.tar.br') });
    return cwd;
  }

  /** Since 1.1.0 a sample also holds the answers that its members got, and the hash of each photo in them. */
  async function expectSameReadings(url, file) {
    const { answers, photos } = JSON.parse(readFileSync(file, 'utf8'));
    for (const [email, readings] of Object.entries(answers)) {
      const { token } = await callerFor(url)(authRoutes.signIn, { body: { email, password: facts.password } });
      for (const [path, answer] of Object.entries(readings))
        expect(await readPath(url, token, path), `${email} ${path}`).toMatchObject(answer);
    }
    expect(await photoHashes(url, answers)).toEqual(photos);
  }

  async function expectSampleContent(folder, environment) {
    const app = await createApp({
      environment: { ...environment, PORT: '0', PUBLIC_URL: facts.publicUrl },
      clock: { now: () => new Date(facts.now) },
    });
    onTestFinished(() => app.close());
    const url = await app.listen();
    const { token, user } = await callerFor(url)(authRoutes.signIn, { body: facts });
    expect(user.photoUrl).toBe(facts.photoUrl);
    expect((await fetch(url + facts.photoUrl)).headers.get('content-type')).toBe('image/jpeg');
    const meetup = await callerFor(url, token)(meetupRoutes.detail, { params: { id: facts.meetupId } });
    expect(meetup.place.name).toBe(facts.placeName);
    const { items } = await callerFor(url, token)(chatRoutes.messages, { params: { id: meetup.chatId } });
    expect(items.at(-1).text).toBe(facts.text);
    const found = await callerFor(url, token)(chatRoutes.search, { query: { q: facts.text } });
    expect(found.items).toMatchObject([{ text: facts.text, photoUrls: [], reactions: [] }]);
    if (facts.readings) await expectSameReadings(url, join(folder, facts.readings));
  }

  test('its data folder opens', async () => {
    const folder = await unpack();
    await expectSampleContent(folder, { DATA_DIR: join(folder, 'data') });
  });

  test('its backup restores', async () => {
    const folder = await unpack();
    const environment = {
      DATA_DIR: join(folder, 'new'),
      DATABASE_URL: POSTGRES_URL && (await createPostgresDatabase()),
    };
    await restore(environment, join(folder, 'backup'));
    await expectSampleContent(folder, environment);
  });
});
