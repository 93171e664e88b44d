import { listingRoutes } from '@hanin/contract/listings';
import { articleRoutes } from '@hanin/contract/magazine';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { answerRoutes, questionRoutes } from '@hanin/contract/questions';
import type { Page } from '@playwright/test';
import { hostMeetup } from '../server/src/testing/meetups';
import { button, expect, field, snap, test, text } from './support/fixtures';

const WRITTEN = { regionId: 'de-berlin', title: '처음에 쓴 제목', body: '처음에 쓴 내용' };
const ask = (member) => member.call(questionRoutes.create, { body: { ...WRITTEN, audience: 'residents' } });

/** Each kind's two text fields, by their name in the API and their label on the form. */
const KINDS = [
  { read: meetupRoutes.detail, fields: { title: '제목', description: '소개 (선택)' }, create: hostMeetup },
  { read: questionRoutes.detail, fields: { title: '제목', body: '자세한 내용 (선택)' }, create: ask },
  {
    read: listingRoutes.detail,
    fields: { title: '제목', body: '내용' },
    create: (member) => member.call(listingRoutes.create, { body: { ...WRITTEN, board: 'secondhand', price: 12.5 } }),
  },
  {
    read: articleRoutes.detail,
    fields: { title: '제목', bodyMarkdown: '본문' },
    create: (member) =>
      member.call(articleRoutes.create, { body: { ...WRITTEN, bodyMarkdown: '글', state: 'published' } }),
  },
  { read: memberRoutes.me, fields: { nickname: '닉네임', bio: '소개' }, create: () => ({}) },
];

/** Keeps the server's signals from the page, so that it goes on with an old copy. */
async function cutSignals(page: Page) {
  await page.routeWebSocket(/socket\.io/, () => undefined);
  await page.reload();
}

for (const { read, fields, create } of KINDS) {
  test(`two devices edit one item, and neither undoes the other: ${read.path}`, async ({ server, open }) => {
    const member = await server.member({ role: 'editor' });
    const { id } = await create(member);
    const path = id ? `${read.path.replace(':id', id)}/edit` : '/profile/edit';
    const [[shared, sharedLabel], [other, otherLabel]] = Object.entries(fields);
    const phone = await open(member, path);
    await cutSignals(phone);
    await field(phone, sharedLabel).fill('폰에서고친이름');

    const laptop = await open(member, path);
    await field(laptop, sharedLabel).fill('노트북에서고친이름');
    await field(laptop, otherLabel).fill('노트북에서만 고쳤어요');
    await button(laptop, '저장').click();
    await expect(field(laptop, sharedLabel)).toBeHidden();

    await button(phone, '저장').click();
    await expect(phone.getByRole('dialog').getByRole('group')).toHaveText([/노트북에서고친이름.*폰에서고친이름/]);
    await snap(phone, 'edit-conflict');
    await button(phone, '내 내용 쓰기').click();
    await expect(field(phone, otherLabel)).toHaveValue('노트북에서만 고쳤어요');
    const sent = phone.waitForRequest((request) => request.method() === 'PATCH');
    await button(phone, '저장').click();
    expect((await sent).postDataJSON()).toEqual({ [shared]: '폰에서고친이름', version: 2 });
    await expect(field(phone, sharedLabel)).toBeHidden();
    expect(await member.call(read, { params: { id } })).toMatchObject({
      [shared]: '폰에서고친이름',
      [other]: '노트북에서만 고쳤어요',
    });
  });
}

test('a kept draft saves without a question when other fields have changed since', async ({ server, open }) => {
  const host = await server.member();
  const params = { id: (await hostMeetup(host)).id };
  const page = await open(host, `/meetups/${params.id}/edit`);
  await field(page, '제목').fill('어제 고치다 만 제목');
  await host.call(meetupRoutes.update, { params, body: { placeName: '새로 옮긴 식당' } });
  await cutSignals(page);
  await expect(field(page, '장소 이름')).toHaveValue('새로 옮긴 식당');

  await host.call(meetupRoutes.update, { params, body: { capacity: 9 } });
  await button(page, '저장').click();
  await expect(field(page, '제목')).toBeHidden();
  expect(await host.call(meetupRoutes.detail, { params })).toMatchObject({
    title: '어제 고치다 만 제목',
    place: { name: '새로 옮긴 식당' },
    capacity: 9,
  });
});

test('an answer that was changed elsewhere shows both texts, and can take the saved one', async ({ server, open }) => {
  const member = await server.member();
  const question = await ask(await server.member());
  const { id } = await member.call(answerRoutes.create, { body: { questionId: question.id, body: '처음 답변' } });
  const page = await open(member, `/questions/${question.id}`);
  await button(page, '답변 메뉴').click();
  await button(page, '수정').click();
  await field(page, '내 답변').fill('폰에서 고친 답변');
  await member.call(answerRoutes.update, { params: { id }, body: { body: '노트북에서 고친 답변' } });

  await button(page, '저장').click();
  await expect(text(page.getByRole('group'), '폰에서 고친 답변')).toBeVisible();
  await snap(page, 'answer-conflict');
  await button(page, '저장된 내용 쓰기').click();
  await expect(field(page, '내 답변')).toHaveValue('노트북에서 고친 답변');
});
