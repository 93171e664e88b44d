import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hanin/contract/account';
import { blockRoutes } from '@hanin/contract/blocks';
import { memberRoutes } from '@hanin/contract/members';
import { postRoutes } from '@hanin/contract/posts';
import { safetyRoutes } from '@hanin/contract/safety';
import { DAY, HOUR } from '@hanin/contract/time';
import { beforeEach, expect, test } from 'vitest';
import { deleteAccount } from '../../testing/accounts';
import { quickPost } from '../../testing/community';
import { inboxOf } from '../../testing/notifications';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { postsModule } from './module';
import { quickPosts } from './tables';

const server = await serverForFile();
const { ctx } = server;
const [content] = postsModule.content;

const feedOf = async (member, query = {}) => (await member.call(postRoutes.list, { query })).items.map(({ id }) => id);
const statusOf = async (url) => (await fetch(server.url + url)).status;
const urgent = (member, fields = {}) => quickPost(member, { urgent: true, ...fields });

beforeEach(() => ctx.db.delete(quickPosts));

test('a post leaves the feed at 48 hours even if the sweep is late, and the sweep takes its photo', async () => {
  const member = await server.member();
  const photoUrl = await uploadPhoto(server, member);
  const post = await quickPost(member, { photoUrl });
  server.setTime(Date.parse(post.createdAt) + 47 * HOUR);
  expect(await feedOf(member)).toEqual([post.id]);
  server.setTime(Date.parse(post.createdAt) + 48 * HOUR);
  expect(await feedOf(member)).toEqual([]);
  await expect(member.call(postRoutes.detail, { params: post })).rejects.toMatchObject({ status: 404 });
  await server.advance(0);
  expect([await ctx.db.$count(quickPosts), await statusOf(photoUrl)]).toEqual([0, 404]);
});

test('urgent posts stay pinned across pages, and a feed holds one region', async () => {
  const member = await server.member();
  const before = await quickPost(member);
  const pinned = await urgent(member);
  await server.advance(47 * HOUR);
  const newest = await quickPost(member);
  const elsewhere = await quickPost(member, { regionId: 'kr-seoul' });

  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await member.call(postRoutes.list, { query: { limit: 1, cursor } });
    seen.push(page.items[0].id);
    cursor = page.nextCursor;
  }
  expect(seen).toEqual([pinned.id, newest.id, before.id]);
  expect(await feedOf(member, { regionId: 'kr-seoul' })).toEqual([elsewhere.id]);
  expect(await feedOf(member, { authorId: member.id })).toHaveLength(4);
  expect([newest.author.standing, elsewhere.author.standing]).toEqual(['resident', 'traveller']);
});

test('two urgent posts in any 24 hours: deleting or moving gives none back', async () => {
  const member = await server.member();
  const first = await urgent(member);
  await server.advance(20 * HOUR);
  await urgent(member);
  await member.call(postRoutes.remove, { params: first });
  await member.call(memberRoutes.update, { body: { currentRegionId: 'kr-seoul' } });
  await expect(urgent(member, { regionId: 'kr-seoul' })).rejects.toMatchObject({ status: 422, code: 'urgent_limit' });
  expect(await feedOf(member)).toEqual([]);
  await quickPost(member);

  server.setTime(Date.parse(first.createdAt) + DAY + 5000);
  await urgent(member);
  await expect(urgent(member)).rejects.toMatchObject({ code: 'urgent_limit' });
});

test('of twenty urgent posts at once, exactly two get through', async () => {
  const member = await server.member();
  const outcomes = await Promise.allSettled(Array.from({ length: 20 }, () => urgent(member)));
  expect(outcomes.flatMap((outcome) => outcome.reason?.code ?? [])).toEqual(Array(18).fill('urgent_limit'));
  expect(await feedOf(member)).toHaveLength(2);
});

test('retries and refused posts spend no urgent use and alert nobody twice', async () => {
  const [member, neighbour] = [await server.member(), await server.member()];
  const id = randomUUID();
  const results = await Promise.all([1, 2, 3].map(() => urgent(member, { id })));
  expect(results.map((post) => post.id)).toEqual([id, id, id]);
  expect(await inboxOf(neighbour)).toHaveLength(1);
  await expect(quickPost(neighbour, { id })).rejects.toMatchObject({ code: 'id_taken' });
  const photoUrl = await uploadPhoto(server, neighbour);
  await expect(urgent(member, { photoUrl })).rejects.toMatchObject({ code: 'unknown_photo' });
  expect((await urgent(member)).urgent).toBe(true);
});

test('an urgent post alerts those who are in the region now, and deleting it takes the alert back', async () => {
  const author = await server.member();
  const visitor = await server.member({ homeRegionId: 'kr-seoul', currentRegionId: 'de-berlin', status: 'traveller' });
  const trip = { from: '2027-01-01', to: '2027-12-31' };
  const away = await server.member({ currentRegionId: 'kr-seoul', status: 'traveller', trip });
  const blocker = await server.member();
  await blocker.call(blockRoutes.block, { body: { userId: author.id } });
  await quickPost(author);
  const post = await urgent(author, { text: 'S반 파업 {name}' });

  expect(await inboxOf(visitor)).toMatchObject([
    { text: '긴급 소식: S반 파업 {name}', link: `/quick-posts/${post.id}` },
  ]);
  for (const member of [author, away, blocker]) expect(await inboxOf(member)).toEqual([]);
  expect(await feedOf(blocker)).toEqual([]);
  await expect(visitor.call(postRoutes.remove, { params: post })).rejects.toMatchObject({ status: 403 });
  await author.call(postRoutes.remove, { params: post });
  expect(await inboxOf(visitor)).toEqual([]);
});

test('an urgent post that expires takes its own alert back, and no other', async () => {
  const [author, reader] = [await server.member(), await server.member()];
  await urgent(author);
  await server.advance(DAY);
  const later = await urgent(author);
  expect(await inboxOf(reader)).toHaveLength(2);
  await server.advance(DAY);
  expect(await inboxOf(reader)).toMatchObject([{ link: `/quick-posts/${later.id}` }]);
});

test('a hidden post leaves feeds and inboxes, and only its author can open it', async () => {
  const [author, reader] = [await server.member(), await server.member()];
  const post = await urgent(author);
  expect(await content.moderation.snapshot(ctx, reader, post.id)).toEqual({
    authorId: author.id,
    text: post.text,
    photoUrls: [],
  });
  await ctx.transaction(() => content.moderation.setHidden(ctx, post.id, true));
  expect([await feedOf(reader), await inboxOf(reader)]).toEqual([[], []]);
  await expect(reader.call(postRoutes.detail, { params: post })).rejects.toMatchObject({ status: 404 });
  expect((await author.call(postRoutes.detail, { params: post })).hidden).toBe(true);
  await ctx.transaction(() => content.moderation.setHidden(ctx, post.id, false));
  expect(await feedOf(reader)).toEqual([post.id]);
});

test('the limit is 500 characters as a reader counts them', async () => {
  const member = await server.member();
  const text = `${'가'.repeat(499)}👨‍👩‍👧‍👦`;
  expect((await quickPost(member, { text })).text).toBe(text);
  for (const refused of [`${text}나`, ' \u3164 '])
    await expect(quickPost(member, { text: refused })).rejects.toMatchObject({ fields: { text: expect.any(String) } });
});

test("closing an account removes its posts and their words from others' inboxes", async () => {
  const [author, reader] = [await server.member(), await server.member()];
  const { id } = await urgent(author);
  expect((await author.call(accountRoutes.download)).areas.posts).toMatchObject({ quickPosts: [{ id }] });
  await deleteAccount(author);
  expect([await feedOf(reader), await inboxOf(reader)]).toEqual([[], []]);
});

test('the report form does not quote an expired post that the sweep has yet to delete', async () => {
  const [post, reader] = [await quickPost(await server.member()), await server.member()];
  const subject = () => reader.call(safetyRoutes.subject, { query: { targetType: 'post', targetId: post.id } });
  expect((await subject()).excerpt).toBe(post.text);
  server.setTime(post.expiresAt);
  await expect(subject()).rejects.toMatchObject({ status: 404 });
});

test('a correction rewords the alert and uses no urgent post, but making a post urgent does', async () => {
  const [author, reader] = [await server.member(), await server.member()];
  const correct = (post, body, member = author) => member.call(postRoutes.update, { params: post, body });
  const alerts = async () => (await inboxOf(reader)).map(({ text }) => text).sort();
  const [plain, post] = [await quickPost(author, { text: '도로 통제' }), await urgent(author, { text: '지하철 파엄' })];
  await correct(plain, { urgent: true });
  expect(await correct(post, { text: '지하철 파업' })).toMatchObject({ urgent: true, expiresAt: post.expiresAt });
  expect(await alerts()).toEqual(['긴급 소식: 도로 통제', '긴급 소식: 지하철 파업']);

  await correct(plain, { urgent: false });
  expect(await alerts()).toEqual(['긴급 소식: 지하철 파업']);
  await expect(correct(plain, { urgent: true })).rejects.toMatchObject({ code: 'urgent_limit' });
  await expect(correct(post, { text: '남의 글' }, reader)).rejects.toMatchObject({ status: 403 });
});
