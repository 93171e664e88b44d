import { accountRoutes } from '@hanin/contract/account';
import { authRoutes } from '@hanin/contract/auth';
import { MINUTE } from '@hanin/contract/time';
import { sql } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { expect, onTestFinished, test, vi } from 'vitest';
import { chatter } from '../../testing/chat';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD } from '../../testing/test-server';
import { socialModule } from '../social/module';

const server = await serverForFile();
const linkFor = async (member, format) =>
  server.url + (await member.call(accountRoutes.downloadLink, { body: { format } })).path;
const bytesAt = async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer());

test('the JSON download keeps the keys of 1.0.0', async () => {
  const member = await server.member();
  const data = await member.call(accountRoutes.download);
  expect(Object.keys(data)).toEqual(['exportedAt', 'profile', 'areas']);
  expect(data.profile).toEqual(member.user);
  expect(data.areas).toMatchObject({
    blocks: { blocks: [] },
    chat: { chatSettings: {}, rooms: [], messages: [] },
    listings: { listings: [] },
    magazine: { articles: [] },
    media: { photos: [] },
    meetups: { hostedMeetups: [], attendances: [] },
    moderation: { reports: [], decisions: [] },
    notifications: { notifications: [], notificationSettings: {} },
    posts: { quickPosts: [] },
    questions: { questions: [], answers: [], openToQuestionsOn: [] },
    social: { identities: [] },
    trust: { sessionsHosted: [], sessionsJoined: [], ratingsGiven: [] },
  });
});

test('a list of several batches comes whole and in order, even where rows share a moment', async () => {
  const [writer, reader] = [await chatter(server), await server.member()];
  const { id, roomId, createdAt } = await writer.say({ toUserId: reader.id }, '1');
  await server.ctx.db.execute(sql`
    insert into messages (room_id, seq, sender_id, client_id, text, created_at)
    select ${roomId}::uuid, n, ${writer.id}::uuid, gen_random_uuid(), n, ${createdAt}::timestamptz + n / 7 * interval '1 ms'
    from generate_series(600, 2, -1) n`);
  const { messages } = (await writer.call(accountRoutes.download)).areas.chat;
  expect(messages.map(({ text }) => text)).toEqual(Array.from({ length: 600 }, (_, index) => String(index + 1)));
  expect(messages[0]).toEqual({
    id,
    roomId,
    text: '1',
    photoUrl: null,
    photoUrls: [],
    poll: null,
    bill: null,
    createdAt,
  });
});

test("the archive holds the data and the member's own photos, private ones included", async () => {
  const [member, friend] = [await chatter(server), await chatter(server)];
  const photoUrl = await uploadPhoto(server, member);
  await member.say({ toUserId: friend.id, photoUrl }, '내 사진');
  await friend.say({ toUserId: member.id, photoUrl: await uploadPhoto(server, friend) }, '친구 사진');

  const files = unzipSync(await bytesAt(await linkFor(member, 'zip')));
  const photoName = photoUrl.replace('/media', 'photos');
  expect(Object.keys(files)).toEqual(['my-data.json', photoName]);
  const { areas } = JSON.parse(strFromU8(files['my-data.json']));
  expect(areas).toEqual((await member.call(accountRoutes.download)).areas);
  expect(files[photoName]).toEqual(await bytesAt(areas.media.photos[0]));
});

test('a link ends after two minutes or with its sign-in, and a sign-in token is no ticket', async () => {
  const member = await server.member();
  const statusOf = async (url) => (await fetch(url)).status;
  const early = await linkFor(member, 'json');
  expect(await (await fetch(early)).json()).toHaveProperty('profile.id', member.id);
  expect(await statusOf(early.replace(/=.*/, `=${member.token}`))).toBe(403);
  await server.advance(2 * MINUTE);
  expect(await statusOf(early)).toBe(403);

  const fresh = await linkFor(member, 'json');
  await member.call(authRoutes.signOut);
  expect(await statusOf(fresh)).toBe(401);
});

test.each(['json', 'zip'])('a %s download breaks off if a part fails or the account is deleted', async (format) => {
  const member = await server.member();
  const exportData = vi.spyOn(socialModule, 'exportData');
  onTestFinished(() => exportData.mockRestore());
  exportData.mockRejectedValueOnce(new Error('failing on purpose'));
  await expect(bytesAt(await linkFor(member, format))).rejects.toThrow();
  exportData.mockRejectedValueOnce(new Error('failing on purpose'));
  await expect(member.call(accountRoutes.download)).rejects.toThrow();

  exportData.mockImplementationOnce(() => member.call(accountRoutes.close, { body: { password: TEST_PASSWORD } }));
  await expect(bytesAt(await linkFor(member, format))).rejects.toThrow();
});
