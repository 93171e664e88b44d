import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { authRoutes } from '@hanin/contract/auth';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { memberRoutes } from '@hanin/contract/members';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { callerFor } from '../api-client';
import { createApp } from '../app';
import { MIGRATIONS_DIR } from '../platform/paths';
import { hostMeetup, joinMeetup } from '../testing/meetups';
import { uploadPhoto } from '../testing/photos';
import { createPostgresDatabase, POSTGRES_URL } from '../testing/test-database';
import { signUpFields } from '../testing/test-server';
import { connectSocket } from '../testing/test-socket';
import { answerAdmin, runAdminTask } from './admin';
import { backUp } from './backup';
import { restore } from './restore';

const AWKWARD = '줄\n바꿈 \u2028 "따옴표" \\ \'; drop table users; -- 👨‍👩‍👧';
const root = mkdtempSync(join(tmpdir(), 'hanin-backup-'));
const newFolder = () => join(root, randomUUID());
const clock = { now: () => new Date('2027-01-06T09:00Z') };

/** On PostgreSQL when the suite has one, so that the round trip also moves between the two databases. */
async function newInstallation() {
  return { DATA_DIR: newFolder(), DATABASE_URL: POSTGRES_URL && (await createPostgresDatabase()), PORT: '0' };
}

function tablesIn(backup) {
  const folder = join(backup, 'tables');
  const rowsOf = (name) =>
    gunzipSync(readFileSync(join(folder, name)))
      .toString()
      .split('\n')
      .filter(Boolean);
  return Object.fromEntries(readdirSync(folder).map((name) => [name, rowsOf(name).sort()]));
}

const source = { DATA_DIR: newFolder(), PORT: '0' };
const app = await createApp({ environment: source, clock });
app.answerCalls((caller) => answerAdmin(app.ctx, caller));
const url = await app.listen();
afterAll(async () => {
  await app.close();
  rmSync(root, { recursive: true });
});

async function signUp() {
  const body = signUpFields();
  const { token, user } = await callerFor(url)(authRoutes.signUp, { body });
  return { ...body, id: user.id, token, call: callerFor(url, token) };
}
const [host, guest] = [await signUp(), await signUp()];
const photoUrl = await uploadPhoto({ url }, host);
await host.call(memberRoutes.update, { body: { photoUrl } });
const meetup = await hostMeetup(host);
await joinMeetup(guest, meetup);
const socket = await connectSocket(url, guest.token);
const { message } = await socket.emit(chatEvents.send, {
  roomId: meetup.chatId,
  clientId: randomUUID(),
  text: AWKWARD,
});
await app.ctx.db.execute(
  sql`insert into secrets select n, 'line' || chr(8232) || 'break' from generate_series(1, 2500) n`,
);
const backup = newFolder();
await runAdminTask(source, 'backUp', backup);

test('a running server on the embedded database performs admin tasks, and passes on their refusals', async () => {
  await runAdminTask(source, 'grantRole', host.email, 'moderator');
  expect((await host.call(memberRoutes.me)).role).toBe('moderator');
  expect(await runAdminTask(source, 'printResetLink', host.email)).toContain(url);
  await expect(runAdminTask(source, 'grantRole', 'nobody@example.com', 'editor')).rejects.toThrow('No member');
  await expect(runAdminTask(source, 'backUp', backup)).rejects.toThrow('already holds something');
  await expect(runAdminTask({ DATA_DIR: newFolder() }, 'backUp', newFolder())).rejects.toThrow('no installation');
});

test('a round trip keeps every row, photo and sign-in, and the copy carries on', async () => {
  const target = await newInstallation();
  await restore(target, backup);
  const again = newFolder();
  await runAdminTask(target, 'backUp', again);
  expect(tablesIn(again)).toEqual(tablesIn(backup));
  await expect(restore(target, backup)).rejects.toThrow('has members');

  const copy = await createApp({ environment: target, clock });
  onTestFinished(() => copy.close());
  const copyUrl = await copy.listen();
  await expect(restore(target, backup)).rejects.toThrow('Stop it first');
  await callerFor(copyUrl)(authRoutes.signIn, { body: guest });
  const history = await callerFor(copyUrl, host.token)(chatRoutes.messages, { params: { id: meetup.chatId } });
  expect(history.items.at(-1)).toEqual(message);
  const bytesAt = async (origin) => Buffer.from(await (await fetch(origin + photoUrl)).arrayBuffer());
  expect((await bytesAt(copyUrl)).equals(await bytesAt(url))).toBe(true);
  const writer = await connectSocket(copyUrl, host.token);
  const reply = await writer.emit(chatEvents.send, { roomId: meetup.chatId, clientId: randomUUID(), text: '이사 끝' });
  expect(reply.message.seq).toBe(message.seq + 1);
});

test('a damaged backup restores nothing, and leaves the installation fit for a whole one', async () => {
  const target = await newInstallation();
  const damages = [
    ['not a complete backup', (copy) => rmSync(join(copy, 'manifest.json'))],
    ['Nothing was restored', (copy) => truncateSync(join(copy, 'tables/users.jsonl.gz'), 100)],
    ['Nothing was restored', (copy) => rmSync(join(copy, 'tables/messages.jsonl.gz'))],
    ['photo files are missing', (copy) => rmSync(join(copy, 'photos'), { recursive: true })],
  ];
  for (const [complaint, damage] of damages) {
    const copy = newFolder();
    cpSync(backup, copy, { recursive: true });
    damage(copy);
    await expect(restore(target, copy)).rejects.toThrow(complaint);
  }
  expect(await restore(target, backup)).toContain('2 photo files');
});

test('a backup that cannot find the photos is refused, and one that lacks some says so', async () => {
  const target = await newInstallation();
  await restore(target, backup);
  const copy = await createApp({ environment: target, clock });
  onTestFinished(() => copy.close());
  rmSync(join(target.DATA_DIR, 'photos', basename(photoUrl)));
  await expect(backUp(copy.ctx, newFolder())).rejects.toThrow('DATA_DIR or S3_URL');

  const copyUrl = await copy.listen();
  const body = { photoUrl: await uploadPhoto({ url: copyUrl }, guest) };
  await callerFor(copyUrl, guest.token)(memberRoutes.update, { body });
  expect(await backUp(copy.ctx, newFolder())).toContain('1 of 2 photos in use are missing');
});

test('a later version runs its migrations on the rows of an older backup', async () => {
  const later = newFolder();
  cpSync(MIGRATIONS_DIR, later, { recursive: true });
  const journal = JSON.parse(readFileSync(join(later, 'meta/_journal.json'), 'utf8'));
  journal.entries.push({ ...journal.entries.at(-1), tag: 'later' });
  writeFileSync(join(later, 'meta/_journal.json'), JSON.stringify(journal));
  writeFileSync(join(later, 'later.sql'), `update messages set text = 'migrated' where text is not null`);

  const target = await newInstallation();
  await restore(target, backup, later);
  const again = newFolder();
  await runAdminTask(target, 'backUp', again);
  expect(tablesIn(again)['messages.jsonl.gz'].join()).toContain('migrated');
});
