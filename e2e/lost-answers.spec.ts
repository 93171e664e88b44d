import { meetupRoutes } from '@hanin/contract/meetups';
import { postRoutes } from '@hanin/contract/posts';
import { questionRoutes } from '@hanin/contract/questions';
import { button, expect, field, test, text } from './support/fixtures';
import { fillMeetup } from './support/meetups';

const FORMS = [
  { list: meetupRoutes.list, name: '제목', submit: '모임 열기' },
  { list: questionRoutes.list, name: '제목', submit: '질문 올리기' },
  { list: postRoutes.list, name: '내용', submit: '올리기' },
];

for (const { list, name, submit } of FORMS) {
  test(`a draft changed after a lost answer is stored once, as changed: ${list.path}`, async ({ server, open }) => {
    const member = await server.member();
    const page = await open(member, `${list.path}/new`, { serviceWorkers: 'block' });
    if (list === meetupRoutes.list) await fillMeetup(page, '');
    await field(page, name).fill('처음에 쓴 내용이에요');
    await page.route(`**/api${list.path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, submit).click();
    await expect.poll(async () => (await member.call(list, { query: {} })).items).toHaveLength(1);

    await page.reload();
    await field(page, name).fill('고쳐서 쓴 내용이에요');
    await button(page, submit).click();
    await expect(field(page, name)).toBeHidden();
    await expect(text(page, '고쳐서 쓴 내용이에요')).toBeVisible();
    const { items } = await member.call(list, { query: {} });
    expect(items.map((item) => item.title ?? item.text)).toEqual(['고쳐서 쓴 내용이에요']);
  });
}
