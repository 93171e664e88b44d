import { readFile } from 'node:fs/promises';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatRoutes } from '@hanin/contract/chat';
import { listingRoutes } from '@hanin/contract/listings';
import { moderationRoutes } from '@hanin/contract/moderation';
import type { Page } from '@playwright/test';
import { chatter } from '../server/src/testing/chat';
import { postListing, quickPost } from '../server/src/testing/community';
import { hostMeetup, joinMeetup } from '../server/src/testing/meetups';
import { deskOf, report } from '../server/src/testing/moderation';
import { uploadPhoto } from '../server/src/testing/photos';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { choosePhotos } from './support/photos';

const inSheet = (page: Page, name: string) => button(page.getByRole('dialog'), name);

test('one moderator hides a scam listing, gets two reports, raises it to a ban, and the victims are warned by name', async ({
  server,
  open,
}) => {
  test.slow();
  const [TITLE, DEMAND] = ['미테 원룸 월 400유로, 바로 입주', '보증금은 <b>DE89 3704</b> 계좌로 먼저 보내 주세요'];
  const scammer = await chatter(server, { nickname: '베를린집주인' });
  const victims = [await chatter(server, { nickname: '민지' }), await chatter(server, { nickname: '태오' })];
  const listing = await postListing(scammer, {
    title: TITLE,
    body: '지금 한국이라 집은 못 보여 드려요. 보증금을 보내면 열쇠를 부칠게요.',
  });
  for (const victim of victims) {
    await victim.say({ toUserId: scammer.id, about: { type: 'listing', id: listing.id } }, '아직 있나요?');
    await scammer.say({ toUserId: victim.id, photoUrl: await uploadPhoto(server, scammer) }, DEMAND);
  }

  // Both victims are writing their reports when the moderator comes across the listing.
  const pages: Page[] = [];
  for (const victim of victims) {
    const page = await open(victim, `/listings/${listing.id}`);
    await button(page, '메뉴').click();
    await inSheet(page, '신고').click();
    await page.getByRole('radio', { name: '사기' }).click();
    await field(page, '자세한 내용 (선택)').fill('카카오톡으로 옮긴 뒤 보증금을 보내라고 했어요.');
    await choosePhotos(page, '사진 추가');
    pages.push(page);
  }
  const [first] = pages;
  await snap(first, 'report-screenshots');

  const desk = await open(
    await server.member({ nickname: '도윤', role: 'moderator' }),
    '/community?pane=boards&board=secondhand',
  );
  await text(desk, TITLE).click();
  await button(desk, '메뉴').click();
  await inSheet(desk, '운영팀으로 검토').click();
  await button(desk, '내용 숨기기').click();
  await choice(desk, '사기').click();
  await field(desk, '회원에게 전할 말 (선택)').fill('집을 보여 주기 전에 보증금을 요구할 수 없어요.');
  await button(desk, '확정').click();
  await expect(text(desk, '남은 신고가 없어요')).toBeVisible();
  await desk.goto('/profile');

  for (const page of pages) {
    await button(page, '신고 보내기').click();
    await expect(text(page, '+82-2-3210-0404')).toBeVisible();
  }
  await snap(first, 'report-sent');
  await button(first, /^베를린집주인 님 차단/).click();
  await button(first, '차단하기').click();
  await expect(button(first, /^베를린집주인 님 차단/)).toBeHidden();

  await expect(tab(desk, '프로필, 검토할 신고 1건')).toBeVisible();
  await button(desk, /^신고 검토/).click();
  await desk.getByRole('link', { name: /조치 뒤 새 신고.*신고 2건/ }).click();
  await expect(text(desk, '신고자가 올린 스크린샷')).toHaveCount(2);
  await snap(desk, 'case-gathered');
  await button(desk, '조치 바꾸기').click();
  await inSheet(desk, '영구 정지').click();
  await expect(text(desk, '닉네임과 함께 사기 경고를 보내요')).toBeVisible();
  await snap(desk, 'decision-ban');
  await button(desk, '확정').click();
  await expect(text(desk, '해당하는 신고가 없어요')).toBeVisible();

  for (const page of pages) {
    await page.goto('/notifications');
    await expect(text(page, '‘베를린집주인’ 님이 사기로 이용 정지됐어요')).toBeVisible();
  }
  await snap(first, 'scam-warning');
  await text(first, '‘베를린집주인’ 님이 사기로').click();
  await expect(text(first, DEMAND)).toBeVisible();
  await snap(first, 'saved-conversation');
  const download = first.waitForEvent('download');
  await button(first, '파일로 저장').click();
  const file = await first.context().newPage();
  await file.setContent(await readFile(await (await download).path(), 'utf8'));
  await expect(text(file, DEMAND)).toBeVisible();
  await expect(file.getByRole('img')).not.toHaveJSProperty('naturalWidth', 0);

  const second = pages[1];
  await second.goto('/chats');
  await text(second, '이용 정지된 회원').click();
  await expect(text(second, '대화가 닫혔어요')).toBeVisible();
  await expect(text(second, '아직 있나요?')).toBeVisible();
  await expect(text(second, /DE89|미테 원룸/)).toHaveCount(0);
  await snap(second, 'closed-room');
  await button(second, '대화 저장하기').click();
  await expect(text(second, DEMAND)).toBeVisible();
  await second.goto('/settings/reports');
  await expect(text(second, '조치 완료 · 영구 정지')).toBeVisible();
  await snap(second, 'my-reports');
});

test("spam takes three taps, the next case opens with its author's edit, and a member is found by nickname", async ({
  server,
  open,
}) => {
  const [spammer, reporter] = [await server.member({ nickname: '코인왕' }), await server.member()];
  await report(reporter, 'post', await quickPost(spammer, { text: '하루 30% 수익 보장' }));
  const listing = await postListing(spammer);
  await report(reporter, 'listing', listing);
  await spammer.call(listingRoutes.update, { params: listing, body: { body: '수익방 들어오세요' } });

  const desk = await open(await server.member({ role: 'moderator' }), '/moderation');
  await text(desk, '하루 30% 수익 보장').click();
  await button(desk, '내용 숨기기').click();
  await button(desk, '확정').click();
  await expect(text(desk, '신고 뒤에 고쳐졌어요')).toBeVisible();
  await expect(text(desk, '수익방 들어오세요')).toBeVisible();
  await snap(desk, 'case-edited');

  await button(desk, '뒤로').click();
  await button(desk, '회원 찾기').click();
  await field(desk, '검색').fill('코인');
  await desk.getByRole('link', { name: /코인왕.*가입 1일째/ }).click();
  await expect(text(desk, '받은 조치 1건')).toBeVisible();
  await expect(button(desk, `${listing.title} 검토`)).toBeVisible();
  await snap(desk, 'member-file');
});

test('a message that is deleted while its report is being written is reported, and its sender blocked', async ({
  server,
  open,
}) => {
  const [sender, victim] = [await chatter(server), await server.member()];
  const message = await sender.say({ toUserId: victim.id }, '가만 안 둘 거야');
  const page = await open(victim, `/report?targetType=message&targetId=${message.id}`);
  await page.getByRole('radio', { name: '괴롭힘' }).click();
  await choice(page, '신고하면서 차단하기').click();
  await sender.call(chatRoutes.deleteMessage, { params: message });
  await button(page, '신고 보내기').click();
  await expect(text(page, '현지 긴급 전화부터')).toBeVisible();

  const moderator = await server.member({ role: 'moderator' });
  expect((await moderator.call(moderationRoutes.queue, { query: {} })).items).toMatchObject([
    { reports: [{ snapshot: '가만 안 둘 거야' }] },
  ]);
  expect((await victim.call(blockRoutes.list, { query: {} })).items).toMatchObject([{ id: sender.id }]);
});

test("a device that was closed at a ban drops its copies of the member's words when it next connects", async ({
  server,
  open,
}) => {
  const [host, scammer] = [await server.member(), await chatter(server)];
  const meetup = await hostMeetup(host);
  await joinMeetup(scammer, meetup);
  await scammer.say({ roomId: meetup.chatId! }, '회비는 제 계좌로');
  const page = await open(host, `/rooms/${meetup.chatId}`);
  const stored = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await expect.poll(stored).toContain('회비는 제 계좌로');
  await page.goto('/policies/privacy');

  const { caseOn, decide } = deskOf(await server.member({ role: 'moderator' }));
  await decide(await caseOn('user', scammer), 'ban');
  await page.goto('/profile');
  await expect.poll(stored).not.toContain('회비는 제 계좌로');
});
