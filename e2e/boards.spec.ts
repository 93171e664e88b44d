import { safetyRoutes } from '@hanin/contract/safety';
import { postListing } from '../server/src/testing/community';
import { uploadPhoto } from '../server/src/testing/photos';
import { button, choice, expect, field, snap, test, text } from './support/fixtures';
import { restartOffline, WITH_SERVICE_WORKER } from './support/offline';

const SECONDHAND = '/community?pane=boards&board=secondhand';

test('check 10: three reports take a listing off the board and into the queue', async ({ server, open }) => {
  const seller = await server.member();
  const { id, title } = await postListing(seller, { title: '새 아이폰 반값, 선입금만' });
  await postListing(seller, { title: '원목 책상' });
  for (const reporter of [await server.member(), await server.member()])
    await reporter.call(safetyRoutes.report, { body: { targetType: 'listing', targetId: id, reason: 'scam' } });

  const page = await open(await server.member(), SECONDHAND);
  await text(page, title).click();
  await button(page, '메뉴').click();
  await text(page.getByRole('dialog'), '신고').click();
  await page.getByRole('radio', { name: '사기' }).click();
  await button(page, '신고 보내기').click();
  await expect(text(page, '신고를 접수했어요')).toBeVisible();
  await button(page, '확인').click();
  await button(page, '뒤로').first().click();
  await expect(text(page, '원목 책상')).toBeVisible();
  await expect(text(page, title)).toBeHidden();

  const queue = await open(await server.member({ role: 'moderator' }), '/moderation');
  await expect(queue.getByRole('link', { name: new RegExp(title) })).toContainText('사기');
  await expect(text(await open(seller, `/listings/${id}`), '지금은 나에게만 보여요')).toBeVisible();
});

test('check 12: offline, Boards shows its cached listings and the banner, and Post is disabled', async ({
  server,
  open,
}) => {
  const seller = await server.member({ nickname: '서아' });
  await postListing(seller, { title: '이케아 책장 가져가세요', price: 0 });
  const { title, body } = await postListing(seller, { photoUrls: [await uploadPhoto(server, seller)] });
  const page = await open(await server.member(), SECONDHAND, WITH_SERVICE_WORKER);
  await expect(button(page, '글 올리기')).toBeEnabled();

  await restartOffline(page, title);
  await expect(text(page, title)).toBeVisible();
  await expect(text(page, '오프라인이에요')).toBeVisible();
  await expect(button(page, '글 올리기')).toBeDisabled();
  await snap(page, 'boards-offline');
  await text(page, title).click();
  await expect(text(page, body)).toBeVisible();

  await button(page, '뒤로').click();
  await page.context().setOffline(false);
  await expect(button(page, '글 올리기')).toBeEnabled();
});

test('a flat is posted, edited, found, asked about, marked taken and deleted', async ({ server, open }) => {
  const owner = await open(await server.member({ nickname: '준호' }), '/community?pane=boards');
  await choice(owner, '부동산').click();
  await button(owner, '글 올리기').click();
  await field(owner, '제목').fill('미테 원룸, 3월 입주');
  await field(owner, '내용').fill('안멜둥 가능하고 가구가 있어요.');
  await field(owner, '가격').fill('협의');
  await button(owner, '올리기').click();
  await expect(owner.getByRole('alert')).toContainText('가격에는 금액만 표시돼요');
  await field(owner, '가격').fill('1.200');
  await expect(text(owner, '이렇게 올라가요: 임대 €1,200.00')).toBeVisible();
  await snap(owner, 'listing-form');
  await button(owner, '올리기').click();
  await expect(text(owner, '임대 €1,200.00')).toBeVisible();

  await button(owner, '메뉴').click();
  await text(owner.getByRole('dialog'), '수정').click();
  await choice(owner, 'KRW').click();
  await field(owner, '가격').fill('150만');
  await button(owner, '저장').click();
  await expect(text(owner, '임대 ₩1,500,000')).toBeVisible();

  const seeker = await open(await server.member(), '/community?pane=boards&board=realEstate');
  await button(seeker, '검색').click();
  await field(seeker, '검색').fill('투룸');
  await expect(text(seeker, '찾는 글이 없어요')).toBeVisible();
  await field(seeker, '검색').fill('원룸');
  await expect(text(seeker, '미테 원룸')).toBeVisible();
  await snap(seeker, 'boards-search');
  await text(seeker, '미테 원룸').click();
  await expect(text(seeker, '가구가 있어요')).toBeVisible();
  await expect(text(seeker, '집을 직접 보기 전에는')).toBeVisible();
  await snap(seeker, 'listing');
  await button(seeker, '글쓴이에게 메시지').click();
  await field(seeker, '메시지 보내기').fill('집 보러 가도 될까요?');
  await button(seeker, '전송').click();
  await expect(seeker.getByRole('link', { name: /미테 원룸/ })).toBeVisible();

  await button(owner, '거래 완료로 표시').click();
  await expect(text(owner, /^거래 완료$/)).toBeVisible();
  await button(owner, '메뉴').click();
  await text(owner.getByRole('dialog'), '삭제').click();
  await button(owner.getByRole('dialog'), '삭제').click();
  await expect(text(owner, '아직 올라온 글이 없어요')).toBeVisible();
});
