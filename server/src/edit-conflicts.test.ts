import { listingRoutes } from '@hanin/contract/listings';
import { articleRoutes } from '@hanin/contract/magazine';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { postRoutes } from '@hanin/contract/posts';
import { answerRoutes, questionRoutes } from '@hanin/contract/questions';
import { expect, test } from 'vitest';
import { hostMeetup, joinMeetup } from './testing/meetups';
import { serverForFile } from './testing/suite';

const server = await serverForFile();
const member = await server.member({ role: 'editor' });
const CONFLICT = { status: 409, code: 'edit_conflict' };

const WRITTEN = { regionId: 'de-berlin', title: '처음에 쓴 제목', body: '내용', bodyMarkdown: '내용', text: '내용' };
const create = (routes, fields = {}) => member.call(routes.create, { body: { ...WRITTEN, ...fields } });
const question = await create(questionRoutes, { audience: 'residents' });

test.each([
  ['meetup', meetupRoutes, 'title', () => hostMeetup(member)],
  ['listing', listingRoutes, 'title', () => create(listingRoutes, { board: 'jobs' })],
  ['question', questionRoutes, 'title', () => question],
  ['answer', answerRoutes, 'body', () => create(answerRoutes, { questionId: question.id })],
  ['article', articleRoutes, 'title', () => create(articleRoutes)],
  ['quick post', postRoutes, 'text', () => create(postRoutes)],
  ['profile', { ...memberRoutes, detail: memberRoutes.me }, 'bio', () => member.call(memberRoutes.me)],
])('of two edits made from one copy of a %s, only one is stored', async (_kind, routes, field, make) => {
  const { id, version } = await make();
  const edit = (body) => member.call(routes.update, { params: { id }, body });
  const outcomes = await Promise.allSettled(
    ['폰에서 고친 글', '노트북에서 고친 글'].map((text) => edit({ [field]: text, version })),
  );
  expect(outcomes.flatMap(({ reason }) => reason ?? [])).toMatchObject([CONFLICT]);
  const stored = outcomes.find(({ value }) => value).value;
  expect(await member.call(routes.detail, { params: { id } })).toMatchObject({
    [field]: stored[field],
    version: version + 1,
  });
  expect(await edit({ [field]: '버전 없이 고친 글' })).toMatchObject({ version: version + 2 });
});

test("a meetup's version counts its notice, but not who joins", async () => {
  const meetup = await hostMeetup(member);
  await joinMeetup(await server.member(), meetup);
  const pin = (text) =>
    member.call(meetupRoutes.pinNotice, { params: meetup, body: { text, version: meetup.version } });
  await pin('2번 출구에서 만나요');
  await expect(pin('3번 출구에서 만나요')).rejects.toMatchObject(CONFLICT);
});

test('looking at another city is no edit of the profile', async () => {
  const { version } = await member.call(memberRoutes.me);
  const body = { currentRegionId: 'us-honolulu', language: 'en' };
  expect(await member.call(memberRoutes.update, { body })).toMatchObject({ version });
});
