import { articleRoutes } from '@hanin/contract/magazine';
import { postRoutes } from '@hanin/contract/posts';
import { searchRoutes } from '@hanin/contract/search';
import { expect, test } from 'vitest';
import { postListing, quickPost, writeArticle } from '../../testing/community';
import { hostMeetup } from '../../testing/meetups';
import { askQuestion } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';
import { magazineModule } from '../magazine/module';
import { articles } from '../magazine/tables';
import { postsModule } from '../posts/module';
import { quickPosts } from '../posts/tables';

const server = await serverForFile();
const [editor, reader] = [await server.member({ role: 'editor' }), await server.member()];
const search = (q, query = {}) => reader.call(searchRoutes.search, { query: { regionId: 'de-berlin', q, ...query } });
const typesFound = async (...input) => (await search(...input)).items.map(({ type }) => type);

test('one search pages through five kinds of a region, and follows edits', async () => {
  await hostMeetup(editor, { title: '김장 같이 해요' });
  await askQuestion(editor, { title: '김장 배추는 어디서 사나요?' });
  await postListing(editor, { title: '김장 매트 팔아요' });
  const post = await quickPost(editor, { text: '김장 배추 들어왔어요' });
  const article = await writeArticle(editor, { bodyMarkdown: '[**김장**](https://example.com/hidden)의 계절' });
  await writeArticle(editor, { title: '김장 초안', state: 'draft' });
  await hostMeetup(editor, { title: '우리끼리 김장해요', unlisted: true });
  await quickPost(editor, { regionId: 'fr-paris', text: '파리의 김장' });

  const first = await search('김장을', { limit: 3 });
  expect(first.items[0]).toEqual({
    type: 'article',
    id: article.id,
    title: article.title,
    link: `/articles/${article.id}`,
  });
  expect(first.items.map(({ type }) => type)).toEqual(['article', 'post', 'listing']);
  expect(await typesFound('김장을', { cursor: first.nextCursor })).toEqual(['question', 'meetup']);
  expect([await typesFound('김장', { type: 'listing' }), await typesFound('hidden')]).toEqual([['listing'], []]);

  await editor.call(postRoutes.update, { params: post, body: { text: '깍두기 무 들어왔어요' } });
  await editor.call(articleRoutes.update, { params: article, body: { title: '깍두기 담그기' } });
  expect([await typesFound('깍두기'), await typesFound('깍두기 김장')]).toEqual([['article', 'post'], ['article']]);
});

test('quick posts and articles from before they could be searched are found after a start', async () => {
  await quickPost(editor, { text: 'Café Москва' });
  await writeArticle(editor, { bodyMarkdown: 'Café Москва' });
  for (const table of [quickPosts, articles])
    await server.ctx.db.update(table).set({ searchText: '', searchPairs: [] });
  for (const module of [postsModule, magazineModule]) await module.start(server.ctx);
  expect(await typesFound('cafe москва')).toEqual(['article', 'post']);
});
