import { postRoutes } from '@hanin/contract/posts';
import { changeProfile, planTrip } from '../server/src/testing/plans';
import { button, choice, expect, field, snap, test, text } from './support/fixtures';
import { choosePhotos } from './support/photos';

test('a profile lists posts, and leads to a message, a report and a block', async ({ server, open }) => {
  const other = await server.member({
    nickname: '태오',
    status: 'traveller',
    homeRegionId: 'kr-seoul',
    currentRegionId: 'de-berlin',
  });
  await planTrip(other, 'de-berlin', '2027-01-03', '2027-01-10');
  await changeProfile(other, { showsTrip: true });
  for (const count of [1, 2, 3, 4])
    await other.call(postRoutes.create, { body: { regionId: 'de-berlin', text: `베를린 ${count}일째예요` } });
  const page = await open(await server.member(), `/users/${other.id}`);
  await expect(text(page, '베를린 여행')).toBeVisible();
  await choice(page, '쓴 글').click();
  await expect(text(page, /일째예요/)).toHaveCount(3);
  await snap(page, 'traveller-profile');
  await button(page, '지난 활동 더 보기').click();
  await expect(text(page, /일째예요/)).toHaveCount(4);
  await snap(page, 'activity');
  await button(page, '뒤로').click();

  await button(page, '메시지').click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await button(page, '뒤로').click();
  await button(page, '신고').click();
  await expect(page).toHaveURL(/report/);
  await button(page, '닫기').click();

  await button(page, '메뉴').click();
  await button(page, /차단/).click();
  await button(page, /^차단(하기)?$/).click();
  await expect(page.getByRole('heading', { name: '태오' })).toBeHidden();
});

test('your own profile leads to its forms, to settings, and to the tools of your role alone', async ({
  server,
  open,
}) => {
  const page = await open(await server.member({ role: 'moderator', nickname: '하늘' }), '/profile');
  await expect(page.getByRole('heading', { name: '하늘' })).toBeVisible();
  await expect(button(page, '매거진 편집')).toBeHidden();
  await snap(page, 'staff-profile');
  for (const [name, url] of [
    ['신고 검토', /moderation$/],
    ['내 모임', /meetups\/mine/],
    ['설정', /settings$/],
    ['계정 삭제', /delete-account$/],
  ] as const) {
    await button(page, name).click();
    await expect(page).toHaveURL(url);
    await button(page, /^(뒤로|닫기)$/).click();
  }
  await button(page, '내 계획').click();
  await expect(button(page, '여행 추가')).toBeVisible();

  const editorPage = await open(await server.member({ role: 'editor' }), '/profile');
  await button(editorPage, '매거진 편집').click();
  await expect(text(editorPage, '임시저장한 기사가 없어요')).toBeVisible();
});

test('a chosen profile photo shows to others until it is taken out', async ({ server, open }) => {
  const member = await server.member();
  const page = await open(member, '/profile');
  const photoOn = (screen) => screen.locator('img[src*="/media/"]').filter({ visible: true });
  await button(page, '프로필 수정').click();
  await choosePhotos(page, '사진 추가');
  await field(page, '소개').fill('베를린 5년 차예요');
  await expect(photoOn(page)).toBeVisible();
  await button(page, '저장').click();
  await expect(page).toHaveURL(/profile$/);
  await expect(photoOn(page)).toBeVisible();

  const visitor = await open(await server.member(), `/users/${member.id}`);
  await expect(text(visitor, '베를린 5년 차예요')).toBeVisible();
  await expect(photoOn(visitor)).toHaveJSProperty('naturalWidth', 480);

  await button(page, '프로필 수정').click();
  await button(page, '사진 빼기').click();
  await button(page, '저장').click();
  await expect(page).toHaveURL(/profile$/);
  await visitor.reload();
  await expect(text(visitor, '베를린 5년 차예요')).toBeVisible();
  await expect(photoOn(visitor)).toHaveCount(0);
});
