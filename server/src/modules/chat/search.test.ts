import { blockRoutes } from '@hanin/contract/blocks';
import { chatRoutes } from '@hanin/contract/chat';
import { and, eq, isNotNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { banMember, deleteAccount } from '../../testing/accounts';
import { groupOfThree, texts } from '../../testing/chat';
import { joinMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';
import { placesWith } from '../../testing/traces';
import { removeFromGroup } from './groups';
import { awaitsIndexing, messages } from './tables';

const server = await serverForFile();
const search = (member, query) => member.call(chatRoutes.search, { query });
const found = async (member, q, roomId?) => texts((await search(member, { q, roomId })).items);

test('words are found in one room or all, before and after they are indexed', async () => {
  const { host, ann, roomId } = await groupOfThree(server);
  await host.say({ roomId }, '비자 연장 서류는 Café에서');
  await host.say({ roomId }, '밥 먹어요');
  await host.say({ toUserId: ann.id }, '비자 나왔어요');
  async function expectResults() {
    expect(await found(ann, '비자를')).toEqual(['비자 나왔어요', '비자 연장 서류는 Café에서']);
    expect(await found(ann, '비자', roomId)).toEqual(['비자 연장 서류는 Café에서']);
    expect(await found(ann, 'cafe 연장')).toHaveLength(1);
    expect(await found(ann, '밥')).toEqual(['밥 먹어요']);
    for (const q of ['%', '_', '', '자비']) expect(await found(ann, q)).toEqual([]);
  }
  await expectResults();
  // Version 1.0.0 stored no search text.
  await server.ctx.db.update(messages).set({ searchText: null, searchKeys: null }).where(eq(messages.roomId, roomId));
  await server.advance(0);
  expect(await server.ctx.db.$count(messages, awaitsIndexing(messages))).toBe(0);
  await expectResults();
  expect((await search(ann, { q: '나왔어요' })).items).toMatchObject([
    { room: { kind: 'direct', peer: { id: host.id } } },
  ]);
});

test('pages run from the latest, with none missed or repeated', async () => {
  const { host, ann, roomId } = await groupOfThree(server);
  const sent = await Promise.all(Array.from({ length: 130 }, (_, n) => host.say({ roomId }, `등산 ${n}`)));
  await server.advance(0);
  const all = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await search(ann, { q: '등산', limit: 40, cursor });
    all.push(...texts(page.items));
    cursor = page.nextCursor;
  }
  expect(all).toEqual(texts(sent).reverse());
});

test('only what the member could read by scrolling is found', async () => {
  const { host, ann, ben, meetup, roomId } = await groupOfThree(server);
  const [late, outsider] = [await server.member(), await server.member()];
  await host.say({ roomId }, '주소 하나');
  await joinMeetup(late, meetup);
  await ben.say({ roomId }, '주소 둘');
  await host.call(chatRoutes.takeDown, { params: await ben.say({ roomId }, '주소 셋') });
  await server.advance(0);
  await ann.call(blockRoutes.block, { body: { userId: ben.id } });
  const results = await Promise.all([host, late, ann, outsider].map((member) => found(member, '주소')));
  expect(results).toEqual([['주소 둘', '주소 하나'], ['주소 둘'], ['주소 하나'], []]);
  await expect(found(outsider, '주소', roomId)).rejects.toMatchObject({ code: 'not_in_room' });
  await removeFromGroup(server.ctx, roomId, ann.id);
  await banMember(server, ben);
  expect([await found(ann, '주소'), await found(host, '주소')]).toEqual([[], ['주소 하나']]);
});

test('neither search text nor keys outlive a deletion', async () => {
  const { ann, ben, roomId } = await groupOfThree(server);
  const slip = await ann.say({ roomId }, '비밀번호는 사과');
  await ben.say({ roomId }, '비밀번호는 포도');
  await server.advance(0);
  await ann.call(chatRoutes.deleteMessage, { params: slip });
  await deleteAccount(ben, { eraseText: true });
  expect(await placesWith(server, '비밀번호는')).toEqual([]);
  expect(await server.ctx.db.$count(messages, and(eq(messages.roomId, roomId), isNotNull(messages.searchKeys)))).toBe(
    0,
  );
});
