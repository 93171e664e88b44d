import { randomUUID } from 'node:crypto';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { authRoutes } from '@hanin/contract/auth';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { DAY } from '@hanin/contract/time';
import { callerFor } from '../server/src/api-client';
import { append } from '../server/src/modules/chat/append';
import { chatter } from '../server/src/testing/chat';
import { hostMeetup, joinMeetup } from '../server/src/testing/meetups';
import { plainImage } from '../server/src/testing/photos';
import { TEST_PASSWORD, type TestServer } from '../server/src/testing/test-server';
import { composer, highlighted, list, write } from './support/chat';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';
import { fromMenu, inSheet } from './support/meetups';
import { untilSaved, WITH_SERVICE_WORKER } from './support/offline';
import { choosePhotos } from './support/photos';

async function group(server: TestServer) {
  const [host, minji, doyun] = await Promise.all(
    ['서아', '민지', '도윤'].map((nickname) => chatter(server, { nickname })),
  );
  const meetup = await hostMeetup(host, { title: '토요 산악회 번개', capacity: 10 });
  const seat = await joinMeetup(minji, meetup);
  await joinMeetup(doyun, meetup);
  return { host, minji, doyun, meetup, seat, roomId: meetup.chatId ?? '', path: `/rooms/${meetup.chatId}` };
}

test('return to 1,000 unread, carry on from the 51st, follow an old quote, vote and settle', async ({
  server,
  open,
}) => {
  test.slow();
  const { host, minji, doyun, roomId, path } = await group(server);
  const post = (texts: string[], replyAt = -1) =>
    append(
      server.ctx,
      roomId,
      texts.map((text, index) => ({
        id: randomUUID(),
        clientId: randomUUID(),
        senderId: host.id,
        text,
        replyToSeq: index === replyAt ? old.seq : null,
      })),
    );
  const numbered = (word: string, length: number) => Array.from({ length }, (_, n) => `${word} ${n + 1}`);
  const old = await doyun.say({ roomId }, '한 달 전에 추천한 순두부집');
  const read = await post(numbered('옛말', 200));
  await minji.socket.emit(chatEvents.markRead, { roomId, seq: read[199].seq });
  await server.advance(31 * DAY);
  await post(numbered('말', 1000), 52);
  const [seoa, me, other] = await Promise.all(
    [host, minji, doyun].map(({ email }) =>
      server.call(authRoutes.signIn, { body: { email, password: TEST_PASSWORD } }),
    ),
  );
  const unread = async () =>
    (await callerFor(server.url, me.token)(chatRoutes.room, { params: { id: roomId } })).unread;

  const page = await open(me, '/chats');
  await page.getByRole('link', { name: /토요 산악회.*999\+/ }).click();
  await expect(text(page, '여기부터 새 메시지')).toBeInViewport();
  await expect(button(page, '말 1')).toBeInViewport();
  for (const number of [20, 30, 40, 50])
    await button(page, `말 ${number}`).evaluate((bubble) => bubble.scrollIntoView({ block: 'end' }));
  await expect(button(page, /새 메시지 950/)).toBeVisible();
  await expect.poll(unread).toBe(950);

  await page.reload();
  await expect(list(page).locator('> div > div', { hasText: '여기부터 새 메시지' })).toContainText('말 51');
  await expect(button(page, '말 51')).toBeInViewport();
  await snap(page, 'chat-51st');
  await page.getByRole('link', { name: /도윤 님에게 답장/ }).click();
  await expect(highlighted(page)).toContainText('한 달 전에 추천한 순두부집');
  await expect(button(page, '한 달 전에 추천한 순두부집')).toBeInViewport();
  await snap(page, 'chat-quote');
  await button(page, '읽던 곳으로').click();
  await expect(button(page, '말 53')).toBeInViewport();
  expect(await unread()).toBeGreaterThan(930);
  await button(page, /최신 메시지로/).click();
  await expect(button(page, '말 1000')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  const hostPage = await open(seoa, path);
  await button(hostPage, '사진·투표·정산').click();
  await inSheet(hostPage, '투표 만들기').click();
  await field(hostPage, '질문').fill('하산하고 뭐 먹을까요?');
  await field(hostPage, '항목 1').fill('순두부');
  await button(hostPage, '올리기').click();
  await expect(text(hostPage, '항목을 두 개 이상 적어 주세요.')).toBeVisible();
  await button(hostPage, '항목 추가').click();
  await field(hostPage, '항목 3').fill('칼국수');
  await choice(hostPage, '마감 시간 정하기').click();
  await snap(hostPage, 'poll-form');
  await button(hostPage, '올리기').click();
  await choice(page, '순두부 0').click();
  await expect(choice(page, '순두부 1')).toBeChecked();
  await button(hostPage, '1명 참여').click();
  await expect(hostPage.getByRole('dialog')).toContainText(/민지.*순두부/);
  await inSheet(hostPage, '닫기').click();

  await button(hostPage, '사진·투표·정산').click();
  await inSheet(hostPage, '정산하기').click();
  await field(hostPage, '전체 금액').fill('10만원');
  await field(hostPage, '보낼 곳과 메모').fill('국민 123-45-6789');
  await expect(text(hostPage, '한 사람에 ₩33,333 – ₩33,334')).toBeVisible();
  await snap(hostPage, 'bill-form');
  await button(hostPage, '정산 요청하기').click();
  await expect(text(page, '민지 · ₩33,333')).toBeVisible();
  await expect(text(page, '서아 · ₩33,334')).toBeVisible();
  await snap(page, 'bill');
  await button(page, '보냈어요').click();
  const otherPage = await open(other, path);
  await button(otherPage, '나를 언급한 메시지').click();
  await button(otherPage, '보냈어요').click();
  await expect(text(hostPage, '확인 기다리는 중')).toHaveCount(2);
  await snap(hostPage, 'bill-collector');
  for (const name of ['민지', '도윤']) await button(hostPage, `${name}: 받았어요`).click();
  await expect(text(page, '정산 · 모두 완료')).toBeVisible();
});

test('reactions, a mention in a muted room, and taking a message down', async ({ server, open }) => {
  const { host, minji, doyun, roomId, path } = await group(server);
  await minji.call(chatRoutes.mute, { params: { id: roomId }, body: { muted: true } });
  await doyun.say({ roomId }, '무례한 말');
  const [hostPage, page] = [await open(host, path), await open(minji, '/chats')];
  await expect(text(hostPage, '민지 님 외 1명이 들어왔어요')).toBeVisible();
  await expect(tab(page, '채팅')).toHaveAccessibleName('채팅');
  await composer(hostPage).fill('@ㅁ');
  await expect(button(hostPage, '모두 언급하기')).toBeVisible();
  await button(hostPage, '민지 언급하기').click();
  await composer(hostPage).pressSequentially('카풀해요');
  await composer(hostPage).press('Enter');
  await expect(tab(page, '채팅')).toHaveAccessibleName(/1개/);
  await page.getByRole('link', { name: /@민지 카풀해요.*@ 1/ }).click();

  await button(page, '@민지 카풀해요').click();
  await snap(page, 'reaction-menu');
  await choice(page, '👍').click();
  await choice(hostPage, '👍 1').click();
  await expect(choice(page, '👍 2')).toBeChecked();
  await page.route('**/reaction', (route) => route.abort());
  await choice(page, '👍 2').click();
  await expect(text(page, '반응을 남기지 못했어요')).toBeVisible();
  await expect(choice(page, '👍 2')).toBeChecked();

  await button(hostPage, '무례한 말').click();
  await inSheet(hostPage, '메시지 가리기').click();
  await expect(text(hostPage, '모두에게서 가릴까요?')).toBeVisible();
  await inSheet(hostPage, '메시지 가리기').click();
  await button(page, '운영진이 가린 메시지예요').click();
  await expect(inSheet(page, '신고')).toBeVisible();
});

test('an album is picked or pasted, swiped, zoomed, saved and listed', async ({ server, open }) => {
  const { host, minji, roomId, path } = await group(server);
  const picture = await plainImage(300, 200).png().toBuffer();
  const page = await open(minji, path);
  await button(page, '사진·투표·정산').click();
  await choosePhotos(page, '사진 보내기', [picture, picture, picture]);
  await write(page, '정상에서');
  await composer(page).evaluate(
    (input, bytes) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File([new Uint8Array(bytes)], 'image.png', { type: 'image/png' }));
      input.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
    },
    [...picture],
  );
  await expect(button(page, '사진 빼기')).toBeVisible();
  await snap(page, 'pasted');
  await button(page, '전송').click();
  const sent = async () =>
    (await host.history(roomId)).items.slice(-3).map(({ text, photoUrls }) => text ?? photoUrls.length);
  await expect.poll(sent).toEqual([3, '정상에서', 1]);

  await fromMenu(page, '사진·링크·공지 모아 보기');
  await expect(button(page, '대화에서 보기')).toHaveCount(2);
  await snap(page, 'shared');
  await button(page, '사진 1 / 3').click();
  const viewer = page.getByRole('dialog');
  await button(viewer, '사진 저장').hover();
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 4 });
  await page.mouse.up();
  await expect(text(viewer, '사진 2 / 3')).toBeVisible();
  await page.mouse.dblclick(200, 400);
  await expect.poll(async () => (await viewer.locator('img').last().boundingBox())?.width).toBeGreaterThan(900);
  const download = page.waitForEvent('download');
  await button(viewer, '사진 저장').click();
  expect((await download).suggestedFilename()).toMatch(/\.jpg$/);
});

test('Chats pins, filters, keeps strangers apart, and shows a draft that keeps its quote', async ({ server, open }) => {
  const { host, minji, doyun, roomId } = await group(server);
  await host.say({ roomId }, '몇 시에 볼까요?');
  await minji.say({ toUserId: doyun.id }, '안녕하세요');
  await (await chatter(server, { nickname: '낯선이' })).say({ toUserId: minji.id }, '저기요');
  const page = await open(minji, '/chats');
  const rows = page.getByRole('link');
  await expect(page.getByRole('heading', { name: '메시지 요청 1' })).toBeVisible();
  await expect(rows).toHaveText([/낯선이/, /도윤/, /토요 산악회/]);
  await rows.last().click();
  await button(page, '몇 시에 볼까요?').click();
  await inSheet(page, '답장').click();
  await composer(page).fill('일곱 시');
  await fromMenu(page, '맨 위에 고정');
  await button(page, '뒤로').click();
  await expect(rows).toHaveText([/낯선이/, /토요 산악회.*작성 중 일곱 시/, /도윤/]);
  await snap(page, 'chats-sections');
  await choice(page, '그룹').click();
  await expect(rows).toHaveText([/토요 산악회/]);
  await rows.click();
  await expect(text(page, '서아 님에게 답장')).toBeVisible();
});

test('"a new notice" in the bell opens the notice, which leads to its message', async ({ server, open }) => {
  const { host, minji, meetup } = await group(server);
  await host.call(meetupRoutes.pinNotice, { params: meetup, body: { text: '물을 챙겨 오세요' } });
  const page = await open(minji, '/notifications');
  await text(page, '새 공지가 올라왔어요').click();
  await expect(page.getByRole('dialog')).toContainText('물을 챙겨 오세요');
  await inSheet(page, '대화에서 보기').click();
  await expect(highlighted(page)).toContainText('물을 챙겨 오세요');
});

test('offline writing is queued for a new contact, and stays within reach after a removal', async ({
  server,
  open,
}) => {
  const { host, minji, doyun, seat, roomId } = await group(server);
  await doyun.say({ roomId }, '안녕하세요');
  const page = await open(minji, '/chats', WITH_SERVICE_WORKER);
  await page.getByRole('link', { name: /토요 산악회/ }).click();
  await expect(button(page, '안녕하세요')).toBeVisible();
  await untilSaved(page);
  await page.getByRole('link', { name: '도윤 님의 프로필' }).click();
  await expect(button(page, '메시지')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, '메시지').click();
  await write(page, '따로 여쭤봐요');
  await page.goto(`/rooms/${roomId}`);
  await write(page, '길게 쓴 글');
  await host.call(attendanceRoutes.remove, { params: seat });
  await page.goto('/chats');
  await page.context().setOffline(false);

  await expect.poll(doyun.heard).toContain('따로 여쭤봐요');
  await page.getByRole('link', { name: /토요 산악회.*전송 실패.*길게 쓴 글/ }).click();
  await expect(button(page, '복사')).toBeVisible();
  await snap(page, 'removed-unsent');
  await button(page, '삭제').click();
  await expect(text(page, '길게 쓴 글')).toHaveCount(0);
});

test("a blocked member still has the blocker's messages, and a profile to open", async ({ server, open }) => {
  const { minji, doyun, roomId, path } = await group(server);
  await minji.say({ roomId }, '전에 한 말');
  await minji.call(blockRoutes.block, { body: { userId: doyun.id } });
  const page = await open(doyun, path);
  await expect(button(page, '전에 한 말')).toBeVisible();
  await page.getByRole('link', { name: '민지 님의 프로필' }).click();
  await expect(page.getByRole('heading', { name: '민지' })).toBeVisible();
  await expect(text(page, '베를린')).toHaveCount(0);
});
