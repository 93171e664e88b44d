import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hanin/contract/account';
import { articleRoutes } from '@hanin/contract/magazine';
import { DAY, HOUR } from '@hanin/contract/time';
import { beforeEach, expect, test } from 'vitest';
import { banMember, deleteAccount } from '../../testing/accounts';
import { writeArticle } from '../../testing/community';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD } from '../../testing/test-server';
import { articles } from './tables';

const server = await serverForFile();
const { ctx } = server;
const [editor, colleague] = [await server.member({ role: 'editor' }), await server.member({ role: 'editor' })];
const [reader, moderator] = [await server.member(), await server.member({ role: 'moderator' })];

const idsOf = async (member, query = {}) =>
  (await member.call(articleRoutes.list, { query })).items.map(({ id }) => id);
const edit = (article, body, member = editor) => member.call(articleRoutes.update, { params: article, body });
const statusOf = async (url) => (await fetch(server.url + url)).status;

beforeEach(() => ctx.db.delete(articles));

test('only editors write, and a draft reaches editors only', async () => {
  const draft = await writeArticle(editor, { state: undefined });
  expect(draft).toMatchObject({ state: 'draft', publishedAt: null });
  for (const member of [reader, moderator]) {
    expect(await idsOf(member)).toEqual([]);
    await expect(member.call(articleRoutes.detail, { params: draft })).rejects.toMatchObject({ status: 404 });
    for (const attempt of [
      () => idsOf(member, { state: 'draft' }),
      () => writeArticle(member),
      () => edit(draft, { state: 'published' }, member),
      () => member.call(articleRoutes.remove, { params: draft }),
    ])
      await expect(attempt()).rejects.toMatchObject({ status: 403 });
  }
  expect([await idsOf(colleague), await idsOf(colleague, { state: 'draft' })]).toEqual([[], [draft.id]]);
});

test('articles are ordered by first publication, in their own region, and can be taken back', async () => {
  const late = await writeArticle(editor, { state: 'draft' });
  const early = await writeArticle(editor);
  await writeArticle(editor, { regionId: 'kr-seoul' });
  await server.advance(HOUR);
  await edit(late, { state: 'published' }, colleague);
  await server.advance(HOUR);
  expect(await edit(early, { title: '고친 제목' })).toMatchObject({
    state: 'published',
    publishedAt: early.publishedAt,
  });

  const { items, nextCursor } = await reader.call(articleRoutes.list, { query: { limit: 1 } });
  expect([items[0].id, await idsOf(reader, { cursor: nextCursor })]).toEqual([late.id, [early.id]]);
  await edit(late, { state: 'draft' });
  expect(await idsOf(reader)).toEqual([early.id]);
});

test('the cover and the images in the body last as long as the article names them', async () => {
  const [coverUrl, inline, referenced] = await Promise.all([1, 2, 3].map(() => uploadPhoto(server, editor)));
  const bodyMarkdown = `![광장](${inline})\n\n![][a]\n\n[a]: ${referenced}`;
  const article = await writeArticle(editor, { coverUrl, bodyMarkdown });
  const statuses = () => Promise.all([coverUrl, inline, referenced].map(statusOf));
  await server.advance(8 * DAY);
  expect(await statuses()).toEqual([200, 200, 200]);

  const foreign = await uploadPhoto(server, reader);
  await expect(edit(article, { bodyMarkdown: `![](${foreign})` })).rejects.toMatchObject({ code: 'unknown_photo' });
  await edit(article, { bodyMarkdown: `![](${inline})` }, colleague);
  expect(await statuses()).toEqual([200, 200, 404]);
  await editor.call(articleRoutes.remove, { params: article });
  expect(await statuses()).toEqual([404, 404, 404]);
});

test('a repeated id makes one article, which goes when its author asks for their writing to be erased', async () => {
  const editor = await server.member({ role: 'editor' });
  const id = randomUUID();
  await Promise.all([1, 2].map(() => writeArticle(editor, { id })));
  expect((await editor.call(accountRoutes.download)).areas.magazine).toMatchObject({ articles: [{ id }] });
  await deleteAccount(editor, { eraseText: true });
  expect(await idsOf(reader)).toEqual([]);
});

test("a departed editor's published articles stay with their photos but no name, and their drafts go", async () => {
  const leaver = await server.member({ role: 'editor' });
  const [published, draft] = await Promise.all(
    ['published', 'draft'].map(async (state) =>
      writeArticle(leaver, { state, coverUrl: await uploadPhoto(server, leaver) }),
    ),
  );
  await deleteAccount(leaver);
  await server.advance(HOUR);
  expect((await reader.call(articleRoutes.list, { query: {} })).items).toMatchObject([
    { id: published.id, author: { nickname: null } },
  ]);
  expect(await idsOf(editor, { state: 'draft' })).toEqual([]);
  expect([await statusOf(published.coverUrl), await statusOf(draft.coverUrl)]).toEqual([200, 404]);
  expect(await edit(published, { bodyMarkdown: '동료가 고쳤어요' })).toMatchObject({ coverUrl: published.coverUrl });
});

test("a banned editor's articles and their photos are not shown", async () => {
  const banned = await server.member({ role: 'editor' });
  const { coverUrl } = await writeArticle(banned, { coverUrl: await uploadPhoto(server, banned) });
  await banMember(server, banned);
  expect([await idsOf(reader), await statusOf(coverUrl)]).toEqual([[], 404]);
});

test('an article can be taken back after the editor who gave it a photo has left', async () => {
  const [article, leaver] = [await writeArticle(editor), await server.member({ role: 'editor' })];
  const { coverUrl, bodyMarkdown } = await edit(article, { coverUrl: await uploadPhoto(server, leaver) }, leaver);
  await leaver.call(accountRoutes.close, { body: { password: TEST_PASSWORD, eraseText: true } });
  expect(await edit(article, { coverUrl, bodyMarkdown, state: 'draft' })).toMatchObject({ state: 'draft' });
});
