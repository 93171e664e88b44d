import { execFileSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { chatEvents } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import pg from 'pg';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { joinMeetup } from '../../src/testing/meetups';
import { uploadPhoto } from '../../src/testing/photos';
import { createPostgresDatabase } from '../../src/testing/test-database';
import { connectSocket } from '../../src/testing/test-socket';
import { history, written } from '../support/chatter';
import { hostSoon, scratchFolder, signUp, startProcess } from '../support/installation';
import { eventually } from '../support/room';

const STORAGE_FULL = { status: 507, code: 'storage_full' };

/** Makes writes past this size fail in the process, as they do on a full disk. It needs no privileges. */
function limitFiles(server, bytes) {
  execFileSync('prlimit', ['--pid', String(server.pid()), `--fsize=${bytes}:`]);
}

test('an upload to a full disk gets a clear error and leaves nothing', async ({ onTestFinished }) => {
  const DATA_DIR = scratchFolder(onTestFinished);
  const server = await startProcess(onTestFinished, { DATA_DIR, DATABASE_URL: await createPostgresDatabase() });
  const member = await signUp(server);
  const noise = await sharp(randomBytes(800 * 800 * 3), { raw: { width: 800, height: 800, channels: 3 } })
    .jpeg()
    .toBuffer();

  limitFiles(server, 20_000);
  await expect(uploadPhoto(server, member, noise)).rejects.toMatchObject(STORAGE_FULL);
  expect(readdirSync(join(DATA_DIR, 'photos'))).toEqual([]);

  limitFiles(server, 'unlimited');
  expect((await fetch(server.url + (await uploadPhoto(server, member, noise)))).status).toBe(200);
});

test('a write to the embedded database on a full disk gets a clear error, and it recovers with space', async ({
  onTestFinished,
}) => {
  const server = await startProcess(onTestFinished);
  const host = await signUp(server);
  const meetup = await hostSoon(host);
  const socket = await connectSocket(server.url, host.token);
  const say = (text) => socket.emit(chatEvents.send, { roomId: meetup.chatId, clientId: randomUUID(), text });
  const { message: before } = await say('가득 차기 전');

  limitFiles(server, 20_000);
  await expect(hostSoon(host)).rejects.toMatchObject(STORAGE_FULL);
  expect(await say('가득 찬 뒤')).toMatchObject({ error: { code: STORAGE_FULL.code } });

  limitFiles(server, 'unlimited');
  const list = () => host.call(meetupRoutes.list, { query: { regionId: 'de-berlin' } });
  await eventually(list);
  const { message: after } = await say('비운 뒤');
  await server.kill();
  await server.start();
  expect((await list()).items.map(({ id }) => id)).toEqual([meetup.id]);
  expect(written(await history(host, meetup.chatId))).toEqual(written([before, after]));
});

test('a join that PostgreSQL has no room for gets a clear error, and stores no part of itself', async ({
  onTestFinished,
}) => {
  const DATABASE_URL = await createPostgresDatabase();
  const server = await startProcess(onTestFinished, { DATABASE_URL });
  const [host, guest] = [await signUp(server), await signUp(server)];
  const meetup = await hostSoon(host);
  const sql = new pg.Client(DATABASE_URL);
  await sql.connect();
  onTestFinished(() => sql.end());

  // Filling its disk would need privileges, so a trigger raises its own error for that.
  await sql.query(`
    create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_room before insert on notifications for each row execute function no_room()`);
  await expect(joinMeetup(guest, meetup)).rejects.toMatchObject(STORAGE_FULL);
  expect(await guest.call(meetupRoutes.detail, { params: meetup })).toMatchObject({
    spotsLeft: meetup.spotsLeft,
    viewer: { attendance: null },
  });
  await expect(history(guest, meetup.chatId)).rejects.toMatchObject({ code: 'not_in_room' });

  await sql.query('drop trigger no_room on notifications');
  expect((await joinMeetup(guest, meetup)).state).toBe('approved');
});
