import { randomUUID } from 'node:crypto';
import { blockRoutes } from '@hanin/contract/blocks';
import { memberRoutes } from '@hanin/contract/members';
import { answerRoutes, GUIDE_NOTICES, guideRoutes, questionRoutes } from '@hanin/contract/questions';
import { DAY } from '@hanin/contract/time';
import { expect, test } from 'vitest';
import { deleteAccount } from '../../testing/accounts';
import { inboxTexts } from '../../testing/notifications';
import { uploadPhoto } from '../../testing/photos';
import { answerQuestion, askQuestion, markHelpful } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';
import { answerContent, questionContent } from './content';

const server = await serverForFile();
const planner = (currentRegionId = 'de-berlin') =>
  server.member({ status: 'planning', homeRegionId: 'kr-seoul', currentRegionId });
const answersTo = async (question, member, query = {}) =>
  member.call(answerRoutes.list, { query: { questionId: question.id, ...query } });
const titles = async (member, query = {}) =>
  (await member.call(questionRoutes.list, { query })).items.map(({ title }) => title);
const scoreOf = async (member) => (await member.call(memberRoutes.me)).participationScore;
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

test('an answer keeps the badge that it was written with, and no client can set it', async () => {
  const [asker, local] = [await planner(), await server.member()];
  const question = await askQuestion(asker, { standing: 'resident' });
  await answerQuestion(local, question);
  await asker.call(answerRoutes.create, {
    body: { questionId: question.id, body: '감사합니다', isResident: true, standing: 'resident' },
  });
  await local.call(memberRoutes.update, { body: { homeRegionId: 'fr-paris' } });
  await answerQuestion(local, question);
  expect(question.author.standing).toBe('planning');
  expect(
    (await answersTo(question, asker)).items.map(({ isResident, author }) => [isResident, author.standing]),
  ).toEqual([
    [true, 'resident'],
    [false, 'planning'],
    [false, 'traveller'],
  ]);
});

test("the helpful answer leads, then residents' if they were asked, across pages", async () => {
  const [asker, local, visitor] = [
    await planner(),
    await server.member(),
    await server.member({ homeRegionId: 'us-new-york' }),
  ];
  for (const [audience, expected] of [
    ['residents', 'cbda'],
    ['travellers', 'cabd'],
  ]) {
    const question = await askQuestion(asker, { audience });
    await answerQuestion(visitor, question, 'a');
    await answerQuestion(local, question, 'b');
    await markHelpful(asker, await answerQuestion(visitor, question, 'c'));
    await answerQuestion(local, question, 'd');
    let [order, cursor] = ['', ''];
    while (cursor !== null) {
      const page = await answersTo(question, asker, { limit: 1, cursor });
      [order, cursor] = [order + page.items[0].body, page.nextCursor];
    }
    expect(order).toBe(expected);
  }
});

test("the mark is the asker's to move, never to themselves, and scores follow it", async () => {
  const [asker, one, other] = [await planner(), await server.member(), await server.member()];
  const question = await askQuestion(asker);
  const [first, second] = [await answerQuestion(one, question), await answerQuestion(other, question)];
  const scores = async () => [await scoreOf(one), await scoreOf(other)];
  expect(await inboxTexts(asker)).toEqual([
    expect.stringContaining(other.user.nickname),
    expect.stringContaining(one.user.nickname),
  ]);
  await refused(markHelpful(one, first), 'forbidden');
  await refused(markHelpful(asker, await answerQuestion(asker, question)), 'own_answer');
  await refused(
    markHelpful(asker, { id: first.id, questionId: (await askQuestion(asker, { audience: 'travellers' })).id }),
    'not_found',
  );

  expect((await markHelpful(asker, first)).helpful).toEqual({ excerpt: first.body, standing: 'resident' });
  expect(await scores()).toEqual([2, 0]);
  await markHelpful(asker, second);
  expect(await scores()).toEqual([0, 2]);
  await server.ctx.transaction(() => answerContent.moderation.setHidden(server.ctx, second.id, true));
  expect(await scores()).toEqual([0, 0]);
  await server.ctx.transaction(() => answerContent.moderation.setHidden(server.ctx, second.id, false));
  expect(await scores()).toEqual([0, 2]);
  await other.call(answerRoutes.remove, { params: { id: second.id } });
  expect(await scores()).toEqual([0, 0]);
  await markHelpful(asker, first);
  await asker.call(questionRoutes.remove, { params: { id: question.id } });
  expect([await scores(), await inboxTexts(asker), await inboxTexts(one)]).toEqual([[0, 0], [], []]);
});

test('marks given at the same moment leave exactly one answer scored', async () => {
  const asker = await planner();
  const question = await askQuestion(asker);
  const locals = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  const given = await Promise.all(locals.map((local) => answerQuestion(local, question)));
  await Promise.all(given.map((answer) => markHelpful(asker, answer)));
  const { helpfulAnswerId } = await asker.call(questionRoutes.detail, { params: { id: question.id } });
  expect(await Promise.all(locals.map(scoreOf))).toEqual(given.map(({ id }) => (id === helpfulAnswerId ? 2 : 0)));
});

test('only authors edit and delete, an edit keeps what it leaves out, and a retry makes nothing new', async () => {
  const [asker, other] = [await planner(), await server.member()];
  const fields = { id: randomUUID(), body: '본문', photoUrl: await uploadPhoto(server, asker) };
  const [question, again] = await Promise.all([askQuestion(asker, fields), askQuestion(asker, fields)]);
  const params = { id: question.id };
  expect(again).toEqual(question);
  await refused(askQuestion(other, { id: fields.id }), 'id_taken');
  await refused(askQuestion(other, { photoUrl: fields.photoUrl }), 'unknown_photo');
  await refused(other.call(questionRoutes.update, { params, body: { title: '남의 질문' } }), 'forbidden');
  await refused(other.call(questionRoutes.remove, { params }), 'forbidden');
  expect(await asker.call(questionRoutes.update, { params, body: { title: '블루카드 질문' } })).toMatchObject({
    ...fields,
    topic: 'visa',
    title: '블루카드 질문',
    editedAt: expect.any(String),
  });
  expect(await titles(other, { q: '블루카드' })).toEqual(['블루카드 질문']);

  const body = { id: randomUUID(), questionId: question.id, body: '답' };
  await Promise.all([other.call(answerRoutes.create, { body }), other.call(answerRoutes.create, { body })]);
  await refused(asker.call(answerRoutes.update, { params: { id: body.id }, body: { body: '바꿈' } }), 'forbidden');
  await refused(asker.call(answerRoutes.remove, { params: { id: body.id } }), 'forbidden');
  await other.call(answerRoutes.update, { params: { id: body.id }, body: { body: '고친 답' } });
  expect((await answersTo(question, asker)).items.map((answer) => answer.body)).toEqual(['고친 답']);
  expect(await inboxTexts(asker)).toHaveLength(1);
});

test('filters, search and similar titles', async () => {
  const regionId = 'fr-paris';
  const [asker, local] = [await planner(regionId), await server.member({ homeRegionId: regionId })];
  const [visa, food, rent] = [
    '체류증 갱신은 어떻게 하나요?',
    '한인 마트는 어디에 있나요?',
    '보증인 없이 집을 어떻게 구하나요?',
  ];
  await markHelpful(asker, await answerQuestion(local, await askQuestion(asker, { regionId, title: visa })));
  await askQuestion(local, { regionId, title: food, topic: 'food', audience: 'travellers' });
  await answerQuestion(asker, await askQuestion(asker, { regionId, title: rent, topic: 'housing' }), '덧붙여요');
  expect(await titles(local, { audience: 'travellers' })).toEqual([food]);
  expect(await titles(local, { topic: 'housing' })).toEqual([rent]);
  expect(await titles(local, { unanswered: true })).toEqual([rent, food]);
  expect(await titles(local, { helpful: true })).toEqual([visa]);
  expect(await titles(local, { askedAs: 'planning' })).toEqual([rent, visa]);
  expect([await titles(local, { q: '한인마트'.normalize('NFD') }), await titles(local, { q: '%' })]).toEqual([
    [food],
    [],
  ]);
  const similar = async (title) =>
    (await local.call(questionRoutes.similar, { query: { title } })).items.map((item) => item.title);
  expect([await similar('체류증 연장 어떻게 하나요?'), await similar('어떻게 하나요?')]).toEqual([[visa], []]);
});

test('a block or a hidden item removes it from lists, counts and previews', async () => {
  const regionId = 'jp-tokyo';
  const [asker, rude, reader] = await Promise.all([1, 2, 3].map(() => planner(regionId)));
  const question = await askQuestion(asker, { regionId });
  await markHelpful(asker, await answerQuestion(rude, question));
  const theirs = await askQuestion(rude, { regionId });
  await reader.call(blockRoutes.block, { body: { userId: rude.id } });
  expect((await reader.call(questionRoutes.list, { query: {} })).items).toMatchObject([
    { id: question.id, answerCount: 0, helpful: null },
  ]);
  expect((await answersTo(question, reader)).items).toEqual([]);
  await refused(answerQuestion(reader, theirs), 'not_found');

  await server.ctx.transaction(() => questionContent.moderation.setHidden(server.ctx, question.id, true));
  expect([await titles(reader), await inboxTexts(asker)]).toEqual([[], []]);
  await refused(answersTo(question, reader), 'not_found');
  expect((await asker.call(questionRoutes.detail, { params: { id: question.id } })).underReview).toBe(true);
});

test('guides are listed by helpful answers, hear of three questions a day, and stop on moving', async () => {
  const regionId = 'gb-london';
  const asker = await planner(regionId);
  const [quiet, helper] = [
    await server.member({ homeRegionId: regionId }),
    await server.member({ homeRegionId: regionId }),
  ];
  await markHelpful(
    asker,
    await answerQuestion(helper, await askQuestion(asker, { regionId, audience: 'travellers' })),
  );
  await quiet.call(guideRoutes.save, { body: { topics: ['visa'] } });
  await helper.call(guideRoutes.save, { body: { topics: ['food'] } });
  const listed = async (topic?) =>
    (await asker.call(guideRoutes.list, { query: { topic } })).items.map(({ id, helpfulCount }) => [id, helpfulCount]);
  expect([await listed(), await listed('visa')]).toEqual([
    [
      [helper.id, 1],
      [quiet.id, 0],
    ],
    [[quiet.id, 0]],
  ]);

  await askQuestion(asker, { regionId, audience: 'travellers' });
  await askQuestion(asker, { regionId, topic: 'work' });
  expect(await inboxTexts(quiet)).toEqual([]);
  await Promise.all([1, 2, 3, 4, 5].map(() => askQuestion(asker, { regionId })));
  expect(await inboxTexts(quiet)).toHaveLength(3);
  await server.advance(DAY);
  await askQuestion(asker, { regionId });
  expect(await inboxTexts(quiet)).toHaveLength(4);

  await quiet.call(memberRoutes.update, { body: { homeRegionId: 'fr-paris' } });
  expect(await listed()).toEqual([[helper.id, 1]]);
});

test('in a city of many guides, the list pages and each question goes to those asked longest ago', async () => {
  const regionId = 'jp-tokyo';
  const asker = await planner(regionId);
  const locals = await Promise.all(Array.from({ length: 32 }, () => server.member({ homeRegionId: regionId })));
  for (const local of locals) await local.call(guideRoutes.save, { body: { topics: ['visa'] } });
  const told = async () => (await Promise.all(locals.map(inboxTexts))).map((texts) => texts.length);
  const question = await askQuestion(asker, { regionId });
  expect((await told()).filter(Boolean)).toHaveLength(GUIDE_NOTICES.guidesEach);
  await askQuestion(asker, { regionId });
  expect(await told()).not.toContain(0);

  await markHelpful(asker, await answerQuestion(locals[3], question));
  await markHelpful(asker, await answerQuestion(locals[7], question));
  const first = await asker.call(guideRoutes.list, { query: {} });
  const second = await asker.call(guideRoutes.list, { query: { cursor: first.nextCursor } });
  const listed = [...first.items, ...second.items];
  expect(listed.map(({ id }) => id).sort()).toEqual(locals.map(({ id }) => id).sort());
  expect(listed.slice(0, 2)).toMatchObject([{ id: locals[7].id, helpfulCount: 1 }, { helpfulCount: 0 }]);
});

test("erasing a member's words keeps others' answers and scores", async () => {
  const regionId = 'us-new-york';
  const [leaver, local] = [await planner(regionId), await server.member({ homeRegionId: regionId })];
  const question = await askQuestion(leaver, { regionId });
  await markHelpful(leaver, await answerQuestion(local, question, '남는 답'));
  await answerQuestion(leaver, question, '지울 말');
  await deleteAccount(leaver, { eraseText: true });
  expect((await answersTo(question, local)).items.map(({ body }) => body)).toEqual(['남는 답', '']);
  expect([await titles(local), await inboxTexts(local), await scoreOf(local)]).toEqual([[], [], 2]);
});
