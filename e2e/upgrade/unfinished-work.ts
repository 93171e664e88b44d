import type { Page } from '@playwright/test';
import { composer, write } from '../support/chat';
import { button, expect, field, text } from '../support/fixtures';
import { fillMeetup } from '../support/meetups';
import { untilSaved } from '../support/offline';
import { choosePhotos } from '../support/photos';

export const UNFINISHED = {
  meetup: '예시 모임 초안',
  edit: '고치던 예시 제목',
  post: '올리지 않은 예시 소식',
  message: '예시 메시지예요',
  chatDraft: '쓰다 만 예시',
};

/** What the app keeps in local storage for the member who is signed in. */
export function keptForMember(page: Page): Promise<Record<string, unknown>> {
  return page.evaluate(() => {
    const entries = Object.entries(localStorage).filter(([key]) => key.startsWith('member/'));
    return Object.fromEntries(entries.sort().map(([key, json]) => [key, JSON.parse(json)]));
  });
}

/** Leaves three forms half filled in. Then it loses the server, and leaves a text and a photo unsent and a chat draft. */
export async function leaveWorkUnfinished(
  page: Page,
  { meetupId, roomId }: { meetupId: string; roomId: string },
  loseServer: () => Promise<void>,
): Promise<void> {
  const untilKept = (words: string): Promise<void> =>
    expect.poll(async () => JSON.stringify(await keptForMember(page))).toContain(words);

  await page.goto('/meetups/new');
  await fillMeetup(page, UNFINISHED.meetup);
  await untilKept(UNFINISHED.meetup);
  await page.goto(`/meetups/${meetupId}/edit`);
  await field(page, '제목').fill(UNFINISHED.edit);
  await untilKept(UNFINISHED.edit);
  await page.goto('/quick-posts/new');
  await field(page, '내용').fill(UNFINISHED.post);
  await choosePhotos(page, '사진 추가');
  await untilKept('"photoUrl":"/media/');

  await page.goto(`/rooms/${roomId}`);
  await untilSaved(page, '"/rooms/:id"');
  await untilKept('/timeline/');
  await loseServer();
  await write(page, UNFINISHED.message);
  // Since 1.1.0 a group's photo button is in a menu.
  for (const menu of await button(page, '사진·투표·정산').all()) await menu.click();
  await choosePhotos(page, '사진 보내기');
  await expect(text(page, '보내는 중')).toHaveCount(2);
  await untilKept('held:');
  await composer(page).fill(UNFINISHED.chatDraft);
  await untilKept(UNFINISHED.chatDraft);
}
