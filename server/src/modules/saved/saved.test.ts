import { accountRoutes } from '@hanin/contract/account';
import { blockRoutes } from '@hanin/contract/blocks';
import { typesWith } from '@hanin/contract/content';
import { listingRoutes } from '@hanin/contract/listings';
import { savedRoutes } from '@hanin/contract/saved';
import { expect, test } from 'vitest';
import { deleteAccount } from '../../testing/accounts';
import { writeArticle } from '../../testing/community';
import { itemOf, writeOneOfEach } from '../../testing/scene';
import { serverForFile } from '../../testing/suite';
import { placesWith } from '../../testing/traces';

const server = await serverForFile();

test('every kind can be saved once, pages latest first, and shows only while it may be seen', async () => {
  const [author, member] = [await server.member({ role: 'editor' }), await server.member()];
  const scene = await writeOneOfEach(server, author, '저장할 글');
  const targets = typesWith('save').map((type) => ({ type, id: itemOf(scene, type) }));
  for (const params of [...targets, targets[0]]) await member.call(savedRoutes.save, { params });
  const draft = await writeArticle(author, { state: 'draft' });
  await expect(member.call(savedRoutes.save, { params: { type: 'article', id: draft.id } })).rejects.toMatchObject({
    status: 404,
  });

  const first = await member.call(savedRoutes.list, { query: { limit: 4 } });
  const second = await member.call(savedRoutes.list, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items]).toMatchObject(targets.toReversed());
  expect((await member.call(savedRoutes.list, { query: { type: 'answer' } })).items).toMatchObject([
    { title: '답을 받은 질문', excerpt: '저장할 글', link: `/questions/${scene.answered}` },
  ]);

  await member.call(savedRoutes.remove, { params: targets[0] });
  await author.call(listingRoutes.remove, { params: { id: scene.listings } });
  expect((await member.call(savedRoutes.ids)).ids).toHaveLength(targets.length - 2);
  await author.call(blockRoutes.block, { body: { userId: member.id } });
  expect((await member.call(savedRoutes.list, { query: {} })).items).toEqual([]);

  expect(JSON.stringify((await member.call(accountRoutes.download)).areas.saved)).toContain(scene.answers);
  await deleteAccount(member);
  expect(await placesWith(server, member.id)).not.toContain('saved_items');
});
