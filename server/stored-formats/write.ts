// Writes a sample of what this version stores, for later versions to open: `npm run sample -- 1.0.0`.
// Run it once for each release that changes a format, and leave the older samples as they are.
import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { constants } from 'node:zlib';
import { authRoutes } from '@hanin/contract/auth';
import { chatEvents } from '@hanin/contract/chat';
import { memberRoutes } from '@hanin/contract/members';
import { create } from 'tar';
import { callerFor } from '../src/api-client';
import { createApp } from '../src/app';
import { backUp } from '../src/commands/backup';
import { hostMeetup, joinMeetup, PLACE } from '../src/testing/meetups';
import { uploadPhoto } from '../src/testing/photos';
import { signUpFields, TEST_PASSWORD } from '../src/testing/test-server';
import { connectSocket } from '../src/testing/test-socket';

const version = process.argv[2] ?? (JSON.parse(readFileSync('package.json', 'utf8')) as { version: string }).version;
const out = join(import.meta.dirname, version);
const work = mkdtempSync(join(tmpdir(), 'hanin-sample-'));
const now = '2027-01-06T09:00:00Z';
const app = await createApp({
  environment: { DATA_DIR: join(work, 'data'), PORT: '0' },
  clock: { now: () => new Date(now) },
});
const url = await app.listen();

const email = 'sample-host@example.com';
const host = await callerFor(url)(authRoutes.signUp, { body: signUpFields({ email }) });
const guest = await callerFor(url)(authRoutes.signUp, { body: signUpFields() });
const call = callerFor(url, host.token);
const photoUrl = await uploadPhoto({ url }, host);
await call(memberRoutes.update, { body: { photoUrl } });
const meetup = await hostMeetup({ call });
await joinMeetup({ call: callerFor(url, guest.token) }, meetup);
const text = '예시 메시지예요';
const socket = await connectSocket(url, guest.token);
await socket.emit(chatEvents.send, { roomId: meetup.chatId ?? '', clientId: randomUUID(), text });
await backUp(app.ctx, join(work, 'backup'));
await app.close();

mkdirSync(out, { recursive: true });
const brotli: object = { params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 } };
await create({ cwd: work, file: join(out, 'installation.tar.br'), brotli, portable: true }, ['data', 'backup']);
const facts = { now, email, password: TEST_PASSWORD, photoUrl, meetupId: meetup.id, placeName: PLACE.placeName, text };
writeFileSync(join(out, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
rmSync(work, { recursive: true });
