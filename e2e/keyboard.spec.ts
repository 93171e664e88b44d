import { askQuestion } from '../server/src/testing/questions';
import { hostMeetup, PLACE } from '../server/src/testing/meetups';
import { button, choice, expect, tab, test, text } from './support/fixtures';

test('a meetup is found and joined with the keyboard alone', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  const page = await open(await server.member());
  async function tabTo(target, key: string) {
    await expect(target).toBeVisible();
    for (
      let presses = 0;
      presses < 60 && !(await target.evaluate((element) => element === document.activeElement));
      presses += 1
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }

  await tabTo(tab(page, '모임'), 'Enter');
  await tabTo(choice(page, '운동'), 'Space');
  await expect(choice(page, '운동')).toBeChecked();
  await tabTo(page.getByRole('link', { name: meetup.title }), 'Enter');
  await tabTo(button(page, '메뉴'), 'Enter');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await tabTo(button(page, '참가하기'), 'Enter');
  await expect(text(page, PLACE.placeName)).toBeVisible();
});

test('the Tab key goes down a long list in the order shown, page after page', async ({ server, open }) => {
  const titles = Array.from({ length: 45 }, (_, index) => `질문 ${index + 1}번이에요`);
  for (const title of titles.toReversed()) await askQuestion(await server.member(), { title });
  const page = await open(await server.member(), '/questions');
  const row = (title: string) => page.getByRole('link', { name: title });
  await row(titles[0]).focus();
  for (const title of titles.slice(1)) {
    await expect(row(title)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(title)).toBeFocused();
  }
});
