// Writes a sample of what this version stores, for later versions to open: `npm run sample`.
// Run it once for each release that changes a format, and leave the older samples as they are.
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { constants } from 'node:zlib';
import { create } from 'tar';
import { createApp } from '../src/app';
import { backUp } from '../src/commands/backup';
import { grantRole } from '../src/commands/grant';
import { hostMeetup, joinMeetup, PLACE } from '../src/testing/meetups';
import { changeProfile } from '../src/testing/plans';
import { OWN_PATHS, photoHashes, readWithItems, type Readings } from '../src/testing/readings';
import { TEST_PASSWORD } from '../src/testing/test-server';
import { addCase, addGroup, addPlans, signUp } from './content';
import { captureDevice } from './device';

const version = process.argv[2] ?? (JSON.parse(readFileSync('package.json', 'utf8')) as { version: string }).version;
const out = join(import.meta.dirname, version);
const work = mkdtempSync(join(tmpdir(), 'hanin-sample-'));
const writeJson = (file: string, value: object): void => writeFileSync(file, `${JSON.stringify(value, null, 2)}\n`);

let now = '2027-01-06T09:00:00Z';
const publicUrl = 'http://sample.example';
const app = await createApp({
  environment: { DATA_DIR: join(work, 'data'), PORT: '0', PUBLIC_URL: publicUrl },
  clock: { now: () => new Date(now) },
});
const url = await app.listen();

const cast = {
  host: await signUp(url, 'host'),
  member: await signUp(url, 'member'),
  guest: await signUp(url, 'guest', 'kr-seoul'),
  moderator: await signUp(url, 'moderator'),
};
const { host, member, moderator } = cast;
await grantRole(app.ctx, moderator.email, 'moderator');
const photoUrl = await host.upload();
await changeProfile(host, { photoUrl });
const meetup = await hostMeetup(host, { startLocal: '2027-01-14T19:00' });
const hosted = { meetupId: meetup.id, roomId: meetup.chatId ?? '' };
await joinMeetup(member, meetup);
const text = '예시 메시지예요';
await member.send({ roomId: hosted.roomId, text });
await addGroup(cast, () => {
  now = '2027-01-10T09:00:00Z';
  return app.sweep();
});
await addPlans(cast);
await addCase(cast);
const device = await captureDevice({ url, now }, host.token, hosted);

await app.sweep();
const answers: Record<string, Readings> = {};
for (const { email, token, reads } of Object.values(cast))
  answers[email] = await readWithItems(url, token, [...OWN_PATHS, ...reads]);
writeJson(join(work, 'readings.json'), { answers, photos: await photoHashes(url, answers) });
await backUp(app.ctx, join(work, 'backup'));
await app.close();

mkdirSync(out, { recursive: true });
const brotli: object = { params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 } };
const file = join(out, 'installation.tar.br');
await create({ cwd: work, file, brotli, portable: true }, ['data', 'backup', 'readings.json']);
writeJson(join(out, 'device.json'), device);
writeJson(join(out, 'facts.json'), {
  now,
  publicUrl,
  email: host.email,
  password: TEST_PASSWORD,
  photoUrl,
  meetupId: meetup.id,
  placeName: PLACE.placeName,
  text,
  readings: 'readings.json',
});
rmSync(work, { recursive: true });
