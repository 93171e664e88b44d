import { blockRoutes } from '@hanin/contract/blocks';
import { chatRoutes } from '@hanin/contract/chat';
import { followRoutes } from '@hanin/contract/follows';
import { listingRoutes } from '@hanin/contract/listings';
import { notificationRoutes } from '@hanin/contract/notifications';
import { answerRoutes, guideRoutes, questionRoutes } from '@hanin/contract/questions';
import { DAY } from '@hanin/contract/time';
import { expect, test } from 'vitest';
import { postListing } from '../../testing/community';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { inboxTexts } from '../../testing/notifications';
import { answerQuestion, askQuestion, markHelpful } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();
const residentsOf = (homeRegionId, count) =>
  Promise.all(Array.from({ length: count }, () => server.member({ homeRegionId })));
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const reply = (member, { id, questionId }, body) =>
  member.call(answerRoutes.create, { body: { questionId, parentId: id, body } });

test('replies go one level deep, tell the member replied to, and go with their answer', async () => {
  const [asker, local, third] = await residentsOf('kr-seoul', 3);
  const question = await askQuestion(asker, { audience: 'travellers' });
  const answer = await answerQuestion(local, question);
  const first = await reply(third, answer, '저도 궁금해요');
  expect((await reply(local, first, '사본도 돼요')).parentId).toBe(answer.id);
  expect((await asker.call(answerRoutes.list, { query: { questionId: question.id } })).items).toMatchObject([
    { id: answer.id, replies: [{ body: '저도 궁금해요' }, { body: '사본도 돼요' }] },
  ]);
  expect((await asker.call(questionRoutes.detail, { params: question })).answerCount).toBe(1);
  for (const member of [local, third]) expect(await inboxTexts(member)).toEqual([expect.stringContaining('답글')]);
  await refused(markHelpful(asker, first), 'reply_not_answer');
  const another = await askQuestion(asker, { audience: 'travellers' });
  await refused(reply(third, { id: answer.id, questionId: another.id }, '엉뚱한 곳'), 'not_found');

  await local.call(answerRoutes.remove, { params: answer });
  await refused(third.call(answerRoutes.detail, { params: first }), 'not_found');
  expect(await inboxTexts(third)).toEqual([]);
});

test('followers hear of each answer once, until they unfollow or block the asker', async () => {
  const [asker, local, follower, blocker] = await residentsOf('kr-seoul', 4);
  const question = await askQuestion(asker, { audience: 'travellers' });
  const params = { questionId: question.id };
  for (const member of [asker, follower, blocker]) await member.call(followRoutes.followQuestion, { params });
  expect((await follower.call(questionRoutes.detail, { params: question })).following).toBe(true);
  await blocker.call(blockRoutes.block, { body: { userId: asker.id } });
  await answerQuestion(local, question);
  await follower.call(followRoutes.unfollowQuestion, { params });
  await answerQuestion(local, question);
  expect((await Promise.all([asker, follower, blocker].map(inboxTexts))).map(({ length }) => length)).toEqual([
    2, 1, 0,
  ]);
});

test("a country's question is listed and told in its other cities, and the badge stays its own city's", async () => {
  const [[asker, local], [elsewhere]] = [await residentsOf('ca-vancouver', 2), await residentsOf('ca-toronto', 1)];
  await elsewhere.call(guideRoutes.save, { body: { topics: ['visa'] } });
  await askQuestion(asker, { regionId: 'ca-vancouver' });
  const own = await askQuestion(elsewhere, { regionId: 'ca-toronto' });
  const question = await askQuestion(asker, { regionId: 'ca-vancouver', countryWide: true, title: '영주권 점수' });
  const listed = async (query) => (await elsewhere.call(questionRoutes.list, { query })).items.map(({ id }) => id);
  expect(await listed({})).toEqual([question.id, own.id]);
  for (const query of [{ countryWide: true }, { q: '영주권' }]) expect(await listed(query)).toEqual([question.id]);
  expect(await listed({ regionId: 'us-new-york' })).toEqual([]);
  expect(await inboxTexts(elsewhere)).toEqual([expect.stringContaining('영주권 점수')]);
  expect(await answerQuestion(local, question)).toMatchObject({ isResident: true });
  expect(await answerQuestion(elsewhere, question)).toMatchObject({ isResident: false, homeRegionId: 'ca-toronto' });
});

test('without guides a question goes to active residents within their daily limit, and the asker learns how many', async () => {
  const regionId = 'gb-london';
  const [lapsed] = await residentsOf(regionId, 1);
  await server.advance(31 * DAY);
  const [[asker], [active, muted, optedOut]] = [await residentsOf('kr-seoul', 1), await residentsOf(regionId, 3)];
  await muted.call(notificationRoutes.changeSettings, { body: { question: false } });
  await optedOut.call(guideRoutes.save, { body: { topics: [] } });
  const question = await askQuestion(asker, { regionId, topic: undefined, title: '은행 계좌는 어떻게 여나요?' });
  expect(question).toMatchObject({ topic: 'money', askedCount: 1 });
  expect((await active.call(questionRoutes.detail, { params: question })).askedCount).toBeNull();
  const later = await Promise.all([1, 2, 3].map(() => askQuestion(asker, { regionId })));
  expect(later.map(({ askedCount }) => askedCount).sort()).toEqual([0, 1, 1]);
  const inboxes = await Promise.all([active, muted, optedOut].map(inboxTexts));
  expect(inboxes.map(({ length }) => length)).toEqual([3, 0, 0]);
  await expect(inboxTexts(lapsed)).rejects.toMatchObject({ status: 401 });

  await optedOut.call(guideRoutes.save, { body: { topics: ['food'] } });
  expect((await askQuestion(asker, { regionId, topic: 'other' })).askedCount).toBe(1);
  expect(await inboxTexts(optedOut)).toHaveLength(1);
});

test('guides and listings say whether their member takes a chat from you', async () => {
  const regionId = 'jp-tokyo';
  const [guide, attendee, stranger] = await residentsOf(regionId, 3);
  await guide.call(guideRoutes.save, { body: { topics: ['visa'] } });
  const listing = await postListing(guide, { regionId });
  await joinMeetup(attendee, await hostMeetup(guide, { regionId, startLocal: '2027-03-01T19:00' }));
  for (const [acceptFrom, ...expected] of [
    ['everyone', true, true],
    ['meetups', true, false],
    ['nobody', false, false],
  ]) {
    await guide.call(chatRoutes.saveSettings, { body: { acceptFrom } });
    for (const [index, member] of [attendee, stranger].entries()) {
      expect([
        (await member.call(guideRoutes.list, { query: {} })).items[0].acceptsChat,
        (await member.call(listingRoutes.detail, { params: listing })).acceptsChat,
        (await member.call(chatRoutes.roomWith, { params: { userId: guide.id } })).obstacle === null,
      ]).toEqual(Array(3).fill(expected[index]));
    }
  }
});
