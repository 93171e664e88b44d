import { chatRoutes } from '@hanin/contract/chat';
import { moderationRoutes } from '@hanin/contract/moderation';
import { setNotice } from '../server/src/modules/chat/groups';
import { chatter, texts } from '../server/src/testing/chat';
import { hostMeetup, joinMeetup } from '../server/src/testing/meetups';
import { uploadPhoto } from '../server/src/testing/photos';
import { composer, list, write } from './support/chat';
import { button, choice, expect, snap, tab, test, text } from './support/fixtures';
import { fromMenu, inSheet } from './support/meetups';
import { restartOffline, WITH_SERVICE_WORKER } from './support/offline';
import { choosePhotos } from './support/photos';

test('check 6: Message on a profile reaches the other member in a new direct room', async ({ server, open }) => {
  const [a, b] = [await server.member({ nickname: '지훈' }), await server.member({ nickname: '서아' })];
  const [pageA, pageB] = [await open(a, `/users/${b.id}`), await open(b, '/chats')];
  await expect(text(pageB, '아직 대화가 없어요')).toBeVisible();
  await button(pageA, /^메시지/).click();
  await expect(text(pageA, '먼저 인사를 건네 보세요')).toBeVisible();
  expect((await composer(pageA).boundingBox())?.height).toBe(44);
  await snap(pageA, 'direct-empty');
  await composer(pageA).fill('hi');
  await composer(pageA).press('Enter');

  await expect(tab(pageB, '채팅')).toHaveAccessibleName(/1개/);
  await pageB.getByRole('link', { name: /지훈.*hi/ }).click();
  await expect(text(list(pageB), 'hi')).toBeVisible();
  await expect(composer(pageA)).toBeFocused();
  await expect(pageA.getByLabel('1명 안 읽음')).toBeVisible();

  await write(pageB, '반가워요');
  await expect(text(pageA, '반가워요')).toBeVisible();
  await expect(pageA.getByLabel('1명 안 읽음')).toHaveCount(0);
  await composer(pageB).fill('저는');
  await expect(text(pageA, '서아 님이 입력 중…')).toBeVisible();

  await button(pageB, '뒤로').click();
  await expect(tab(pageB, '채팅')).toHaveAccessibleName('채팅');
  await pageB.reload();
  await pageB.getByRole('link', { name: /지훈/ }).click();
  await expect(composer(pageB)).toHaveValue('저는');
});

test('check 7: after a block nothing is delivered and the room is hidden', async ({ server, open }) => {
  const [a, b] = [await server.member(), await chatter(server, { nickname: '지훈' })];
  const { roomId } = await b.say({ toUserId: a.id }, '안녕하세요');
  const [pageA, pageB] = [await open(a, `/rooms/${roomId}`), await open(b, `/rooms/${roomId}`)];
  await button(pageA, '메뉴').click();
  await snap(pageA, 'direct-menu');
  await inSheet(pageA, '지훈 님 차단').click();
  await button(pageA, '차단하기').click();
  await expect(text(pageA, '아직 대화가 없어요')).toBeVisible();

  await write(pageB, '왜 답이 없어요');
  await expect(text(pageB, '보내는 중')).toHaveCount(0);
  await expect(text(pageB, '왜 답이 없어요')).toBeVisible();
  await expect(text(pageB, '전송 실패')).toHaveCount(0);
  await expect(text(pageA, '아직 대화가 없어요')).toBeVisible();
  await expect.poll(() => pageA.evaluate(() => JSON.stringify(localStorage))).not.toContain('안녕하세요');

  await pageA.goto('/settings/blocked');
  await expect(text(pageA, '지훈')).toBeVisible();
  await snap(pageA, 'blocked');
  await button(pageA, '차단 풀기').click();
  await expect(text(pageA, '차단한 회원이 없어요')).toBeVisible();
  await pageA.goto(`/rooms/${roomId}`);
  await expect(text(pageA, '안녕하세요')).toBeVisible();
  await expect(text(pageA, '왜 답이 없어요')).toHaveCount(0);
});

test('messages written offline outlive a reload, and arrive once and in order', async ({ server, open }) => {
  const [a, b] = [await server.member(), await chatter(server)];
  const { roomId } = await b.say({ toUserId: a.id }, '어디예요?');
  const page = await open(a, `/rooms/${roomId}`, WITH_SERVICE_WORKER);
  await expect(text(page, '어디예요?')).toBeVisible();
  await restartOffline(page, '어디예요?');
  await write(page, '하나');
  await choosePhotos(page, '사진 보내기');
  await expect(text(page, '보내는 중')).toHaveCount(2);
  await write(page, '둘');
  await b.say({ roomId }, '기다릴게요');
  await page.reload();
  await expect(text(page, '보내는 중')).toHaveCount(3);
  await expect(text(page, '어디예요?')).toBeVisible();
  await snap(page, 'offline');

  await page.context().setOffline(false);
  await expect(text(page, '보내는 중')).toHaveCount(0, { timeout: 15_000 });
  const stored = (await b.history(roomId)).items.map((message) => message.text ?? 'photo');
  expect(stored).toEqual(['어디예요?', '기다릴게요', '하나', 'photo', '둘']);
  await expect(button(list(page), /^(?!사진 메뉴)/)).toHaveText(['어디예요?', '기다릴게요', '하나', '', '둘']);
});

test("a stranger's links and photos are held back, and a scam cue is pointed out", async ({ server, open }) => {
  const me = await server.member();
  const stranger = await chatter(server, {
    nickname: '지훈',
    status: 'traveller',
    homeRegionId: 'kr-seoul',
    currentRegionId: 'de-berlin',
  });
  const meetup = await hostMeetup(me);
  const { roomId } = await stranger.say(
    { toUserId: me.id, about: { type: 'meetup', id: meetup.id } },
    '혹시 유로 환전도 가능하세요?',
  );
  await stranger.say({ roomId }, 'https://example.com/pay에서 봐 주세요');
  await stranger.send({ roomId, photoUrl: await uploadPhoto(server, stranger) });
  const page = await open(me, `/rooms/${roomId}`);
  const link = page.getByRole('link', { name: 'https://example.com/pay', exact: true });

  await expect(text(page, '오늘 가입 · 함께한 모임 없음')).toBeVisible();
  await expect(text(page, '개인 간 환전은 사기가 잦아요')).toBeVisible();
  await expect(text(page, meetup.title)).toBeVisible();
  await expect(text(page, '눌러서 보기')).toBeVisible();
  await expect(link.or(list(page).locator('img'))).toHaveCount(0);
  await snap(page, 'stranger');

  await write(page, '환전은 은행을 이용해 주세요');
  await expect(link).toBeVisible();
  await expect(text(page, '처음 대화하는 회원이에요')).toHaveCount(0);
  await button(page, '사진').click();
  await expect(page.getByRole('dialog').locator('img')).toBeVisible();
});

test('a refused message says why, and can be sent again', async ({ server, open }) => {
  const [a, b] = [await server.member(), await server.member()];
  const [pageA, pageB] = [await open(a, `/rooms/with/${b.id}`), await open(b, '/settings/messages')];
  const choose = async (name: string, acceptFrom: string) => {
    await pageB.getByRole('radio', { name }).click();
    await expect.poll(() => b.call(chatRoutes.settings)).toEqual({ acceptFrom });
  };
  await composer(pageA).fill('안녕하세요');
  await choose('받지 않음', 'nobody');
  await snap(pageB, 'message-settings');
  await button(pageA, '전송').click();
  await expect(text(pageA, '이 회원은 새 대화를 받지 않아요.')).toBeVisible();
  await snap(pageA, 'refused');
  await choose('모든 회원', 'everyone');
  await button(pageA, '다시 보내기').click();
  await expect(pageA.getByLabel('1명 안 읽음')).toBeVisible();
  await expect(text(pageA, '안녕하세요')).toHaveCount(1);
});

test('a message can be reported from its menu', async ({ server, open }) => {
  const [me, other] = [await server.member(), await chatter(server)];
  const { roomId, id } = await other.say({ toUserId: me.id }, '수고비 드릴게요');
  const page = await open(me, `/rooms/${roomId}`);
  await button(page, '수고비 드릴게요').click();
  await button(page.getByRole('dialog'), '신고').click();
  await expect(page).toHaveURL(new RegExp(`/report.*${id}`));
  await button(page, '닫기').click();
  await button(page, '신고').click();
  await expect(page).toHaveURL(new RegExp(`/report.*${other.id}.*${roomId}`));
});

test('a first message written offline has a row in Chats until its room takes over', async ({ server, open }) => {
  const [me, other] = [await server.member(), await server.member({ nickname: '서아' })];
  const page = await open(me, `/rooms/with/${other.id}`, WITH_SERVICE_WORKER);
  await restartOffline(page, '서아');
  await write(page, '질문이 있어요');
  await button(page, '뒤로').click();
  await tab(page, '채팅').click();
  const row = page.getByRole('link', { name: /서아.*질문이 있어요/ });
  await expect(row).toContainText('보내는 중');
  await expect(text(page, '아직 대화가 없어요')).toHaveCount(0);
  await snap(page, 'chats-unsent');

  await page.context().setOffline(false);
  await expect(row).toContainText(/오[전후] \d/);
  await row.click();
  await expect(page.getByLabel('1명 안 읽음')).toBeVisible();
});

test('a message is copied, and a hidden room comes back with the next one', async ({ server, open }) => {
  const [me, other] = [await server.member(), await chatter(server, { nickname: '지훈' })];
  const { roomId } = await other.say({ toUserId: me.id }, '칸트 거리 12번지');
  const page = await open(me, `/rooms/${roomId}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, '칸트 거리 12번지').click();
  await snap(page, 'message-menu');
  await inSheet(page, '복사').click();
  await expect(text(page, '복사했어요.')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('칸트 거리 12번지');

  await fromMenu(page, '채팅방 숨기기');
  await expect(text(page, '아직 대화가 없어요')).toBeVisible();
  await other.say({ roomId }, '2층이에요');
  await page.getByRole('link', { name: /지훈.*2층이에요/ }).click();
  await expect(button(page, '칸트 거리 12번지')).toBeVisible();
});

test("a group's menu leads to reporting and blocking one of its members", async ({ server, open }) => {
  const [me, pest] = [await server.member(), await chatter(server, { nickname: '현우' })];
  const meetup = await hostMeetup(await server.member());
  for (const member of [me, pest]) await joinMeetup(member, meetup);
  await pest.say({ roomId: meetup.chatId }, '번호 알려 줘요');
  const page = await open(me, `/rooms/${meetup.chatId}`);
  await expect(text(page, '번호 알려 줘요')).toBeVisible();
  await button(page, '메뉴').click();
  await snap(page, 'group-menu');
  await inSheet(page, '회원 신고·차단').click();
  await button(page, '현우 님 신고·차단').click();
  await inSheet(page, '신고').click();
  await page.getByRole('radio', { name: '괴롭힘' }).click();
  await choice(page, '신고하면서 차단하기').click();
  await button(page, '신고 보내기').click();
  await expect(text(page, '신고를 접수했어요')).toBeVisible();
  await button(page, '확인').click();
  await button(page, '뒤로').click();
  await expect(composer(page)).toBeVisible();
  await expect(text(page, '번호 알려 줘요')).toHaveCount(0);

  const moderator = await server.member({ role: 'moderator' });
  const [{ reports }] = (await moderator.call(moderationRoutes.queue, { query: {} })).items;
  expect(reports[0].conversation).toMatchObject([{ text: '번호 알려 줘요' }]);
});

test('in a group: notice, reply, delete, members, mute and leave', async ({ server, open }) => {
  const [host, guest] = [await chatter(server, { nickname: '도윤' }), await server.member({ nickname: '민지' })];
  const meetup = await hostMeetup(host);
  const roomId = meetup.chatId ?? '';
  await setNotice(server.ctx, roomId, '북문 앞에서 만나요. 물은 각자 챙겨 오세요!');
  await joinMeetup(guest, meetup);
  await joinMeetup(await server.member({ nickname: '태오' }), meetup);
  await host.say({ roomId }, '환영해요!');
  await host.say({ roomId }, '토요일 7시 괜찮으세요?');
  const page = await open(guest, '/chats');
  await page.getByRole('link', { name: /티어가르텐/ }).click();
  await expect(text(page, '북문 앞에서 만나요')).toBeVisible();
  await expect(text(page, '여기부터 새 메시지')).toBeVisible();

  await button(page, '토요일 7시 괜찮으세요?').click();
  await button(page, '답장').click();
  await write(page, '네, 좋아요');
  await expect(page.getByRole('link', { name: /도윤 님에게 답장.*토요일 7시/ })).toBeVisible();
  await write(page, '잘못 보냄');
  await expect(page.getByLabel('2명 안 읽음')).toHaveCount(2);
  await button(page, '잘못 보냄').click();
  await button(page, '모두에게서 삭제').click();
  await button(page, '삭제').click();
  await expect(text(list(page), '삭제된 메시지예요')).toBeVisible();
  expect(texts((await host.history(roomId)).items)).not.toContain('잘못 보냄');
  await snap(page, 'group');

  await fromMenu(page, '대화 상대');
  await expect(button(page, '태오 님에게 메시지')).toBeVisible();
  await snap(page, 'members');
  await button(page, '뒤로').click();
  await fromMenu(page, '알림 끄기');
  await host.say({ toUserId: guest.id }, '길 찾기 어려우면 연락 주세요');
  await button(page, '뒤로').click();
  await expect(page.getByLabel('알림 꺼짐')).toBeVisible();
  await snap(page, 'chats');
  await page.getByRole('link', { name: /티어가르텐/ }).click();
  await fromMenu(page, '나가기');
  await button(page, '나가기').click();
  await expect(tab(page, '채팅')).toBeVisible();
  await expect(text(page, /티어가르텐/)).toHaveCount(0);
});

test('a new message raises a notification unless its room is muted', async ({ server, open }) => {
  const [me, quiet, loud] = [await server.member(), await chatter(server), await chatter(server)];
  const { roomId } = await quiet.say({ toUserId: me.id }, '처음');
  await me.call(chatRoutes.mute, { params: { id: roomId }, body: { muted: true } });
  const page = await open(me, '/chats');
  await expect(page.getByLabel('알림 꺼짐')).toBeVisible();
  await page.evaluate(`
    window.alerts = [];
    Object.defineProperty(document, 'hidden', { value: true });
    window.Notification = class { static permission = 'granted'; constructor(_title, { body }) { alerts.push(body); } close() {} };
  `);
  await quiet.say({ roomId }, '조용히');
  await expect(text(page, '조용히')).toBeVisible();
  await loud.say({ toUserId: me.id }, '크게');
  await expect.poll(() => page.evaluate('alerts')).toEqual(['크게']);
});

test("a stranger's tag names the city that they live in", async ({ server, open }) => {
  const reader = await server.member();
  const stranger = await chatter(server, { homeRegionId: 'kr-seoul', currentRegionId: 'kr-seoul' });
  const { roomId } = await stranger.say({ toUserId: reader.id }, '안녕하세요');
  await expect(text(await open(reader, `/rooms/${roomId}`), '서울 · 거주민')).toBeVisible();
});
