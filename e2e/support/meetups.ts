import type { Page } from '@playwright/test';
import { button, field } from './fixtures';

export const placeMap = (page: Page) => page.getByRole('application', { name: '만날 위치' });

/** The fields of a new meetup that have no default. */
export async function fillMeetup(page: Page, title: string) {
  await field(page, '제목').fill(title);
  await placeMap(page).click({ position: { x: 140, y: 110 } });
  await field(page, '장소 이름').fill('전승기념탑 앞');
}

/** A one-off's form keeps the fields that have a default folded away. */
export const unfoldDetails = (page: Page) => button(page, /^세부 설정/).click();

export async function fromMenu(page: Page, item: string) {
  await button(page, '메뉴').click();
  await inSheet(page, item).click();
}

export const inSheet = (page: Page, name: string) => button(page.getByRole('dialog'), name);
