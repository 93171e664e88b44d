import type { Page } from '@playwright/test';
import { button, field } from './fixtures';

export const composer = (page: Page) => field(page, '메시지 보내기');
export const list = (page: Page) => page.getByTestId('messages');
export const highlighted = (page: Page) => page.getByTestId('highlighted');

export const scrollBy = (page: Page, pixels: number) =>
  list(page).evaluate((element, by) => void (element.scrollTop += by), pixels);

export async function write(page: Page, words: string) {
  await composer(page).fill(words);
  await button(page, '전송').click();
}
