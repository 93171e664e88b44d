import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '../../server/src/testing/test-server';
import { button, choice, field } from './fixtures';

export async function fillAccountStep(page: Page, email: string, birthDate = '1994.3.1') {
  await button(page, /^(이메일로 시작하기|가입하고 참가하기)$/).click();
  await field(page, '이메일').fill(email);
  await field(page, '비밀번호').fill('correct horse');
  await field(page, '생년월일').fill(birthDate);
  await choice(page, '이용약관과 개인정보 처리방침에 동의해요').click();
  await button(page, '다음').click();
}

export async function pickRegion(page: Page, label: string, search: string) {
  await button(page, new RegExp(`^${label}`)).click();
  await field(page, '도시 검색').fill(search);
  await page.getByRole('dialog').getByRole('radio').first().click();
}

/** From the welcome screen to a signed-in Berlin resident. */
export async function signUpAsResident(page: Page, email: string, nickname: string) {
  await fillAccountStep(page, email);
  await pickRegion(page, '사는 도시', 'ㅂㄹㄹ');
  await field(page, '닉네임').fill(nickname);
  await button(page, '가입하기').click();
}

/** From the welcome screen to the question of where a visitor to Berlin lives. */
export async function startAsVisitor(page: Page, status: '여행자' | '이주 준비', email: string, nickname: string) {
  await fillAccountStep(page, email);
  await choice(page, status).click();
  await pickRegion(page, status === '여행자' ? '여행하는 도시' : '이주할 도시', '베를린');
  await field(page, '닉네임').fill(nickname);
}

/** From the welcome screen. */
export async function signIn(page: Page, email: string, password = TEST_PASSWORD) {
  await button(page, '로그인').click();
  await field(page, '이메일').fill(email);
  await field(page, '비밀번호').fill(password);
  await field(page, '비밀번호').press('Enter');
}
