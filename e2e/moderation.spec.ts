import { randomUUID } from 'node:crypto';
import { chatEvents } from '@hanin/contract/chat';
import { moderationRoutes } from '@hanin/contract/moderation';
import { safetyRoutes } from '@hanin/contract/safety';
import { chatter } from '../server/src/testing/chat';
import { hostMeetup, joinMeetup } from '../server/src/testing/meetups';
import { button, choice, expect, field, snap, tab, test, text } from './support/fixtures';

test('a message is reported with a block; its sender is suspended, appeals and is restored', async ({
  server,
  open,
}) => {
  const [victim, sender] = [await server.member({ nickname: '민지' }), await server.member({ nickname: '지훈' })];
  const meetup = await hostMeetup(await server.member());
  const socket = await sender.connect();
  await socket.emit(chatEvents.send, { clientId: randomUUID(), toUserId: victim.id, text: '안녕하세요' });
  const { message } = await socket.emit(chatEvents.send, {
    clientId: randomUUID(),
    toUserId: victim.id,
    text: '혹시 유로 환전도 가능하세요?',
  });

  const victimPage = await open(victim, `/rooms/${message.roomId}`);
  await text(victimPage, '혹시 유로 환전도 가능하세요?').click({ delay: 700 });
  await button(victimPage.getByRole('dialog'), /신고/).click();
  await victimPage.getByRole('radio', { name: '사기' }).click();
  await choice(victimPage, '신고하면서 차단하기').click();
  await snap(victimPage, 'report');
  await button(victimPage, '신고 보내기').click();
  await expect(text(victimPage, '신고를 접수했어요')).toBeVisible();
  await button(victimPage, '확인').click();
  await expect(text(victimPage, '아직 대화가 없어요')).toBeVisible();

  const senderPage = await open(sender, `/meetups/${meetup.id}`);
  const desk = await open(await server.member({ role: 'moderator' }), '/moderation');
  await expect(text(desk, '사기 · 메시지')).toBeVisible();
  await snap(desk, 'queue');
  await desk.getByRole('link', { name: /사기 · 메시지/ }).click();
  await expect(text(desk, '1명이 차단함')).toBeVisible();
  await snap(desk, 'case');
  await button(desk, '다른 조치').click();
  await button(desk, '7일 정지').click();
  await snap(desk, 'decision');
  await field(desk, '운영 메모 (선택)').fill('환전 권유');
  const error = { code: 'unavailable', message: '잠시 후 다시 시도해 주세요.' };
  await desk.route('**/actions', (route) => route.fulfill({ status: 503, json: { error } }), { times: 1 });
  await button(desk, '확정').click();
  await expect(text(desk, error.message)).toBeVisible();
  await expect(field(desk, '운영 메모 (선택)')).toHaveValue('환전 권유');
  await button(desk, '확정').click();

  await expect(text(senderPage, /까지 읽기만 할 수 있어요/)).toBeVisible();
  await expect(text(senderPage, meetup.title)).toBeVisible();
  await button(senderPage, '참가하기').click();
  await expect(text(senderPage, '이용이 정지된 동안에는 읽기만 할 수 있어요.')).toBeVisible();
  const senderRoom = await open(sender, `/rooms/${message.roomId}`);
  await expect(text(senderRoom, '이용이 정지된 동안에는 읽기만 할 수 있어요.')).toBeVisible();
  await expect(field(senderRoom, '메시지 보내기')).toHaveCount(0);
  await text(senderPage, /까지 읽기만 할 수 있어요/).click();
  await expect(text(senderPage, '위반한 가이드라인: 사기')).toBeVisible();
  await snap(senderPage, 'decisions');
  await button(senderPage, '이의 신청').click();
  await field(senderPage, '조치가 잘못됐다고 생각하는 이유').fill('은행 환전을 물어본 거예요.');
  await button(senderPage, '이의 신청 보내기').click();

  await tab(desk, '이의 신청').click();
  await desk.getByRole('link', { name: /이의 신청/ }).click();
  await button(desk, '되돌리기').click();
  await button(desk, '확정').click();
  await expect(text(senderPage, '조치 취소됨')).toBeVisible();
  await button(senderPage, '뒤로').click();
  await button(senderPage, '참가하기').click();
  await expect(field(senderPage, '메시지 보내기')).toBeVisible();

  await victimPage.goto('/settings/reports');
  await expect(text(victimPage, '메시지 · 사기')).toBeVisible();
});

test('three reports hide a meetup and it appears in the queue', async ({ server, open }) => {
  const meetup = await hostMeetup(await server.member());
  for (let reporter = 0; reporter < 3; reporter += 1) {
    const page = await open(await server.member(), `/meetups/${meetup.id}`);
    await button(page, '메뉴').click();
    await button(page, '신고').click();
    await page.getByRole('radio', { name: '스팸' }).click();
    await button(page, '신고 보내기').click();
    await expect(text(page, '신고를 접수했어요')).toBeVisible();
  }
  const desk = await open(await server.member({ role: 'moderator' }), '/meetups');
  await expect(text(desk, '아직 모임이 없어요')).toBeVisible();
  await desk.goto('/moderation');
  await expect(desk.getByRole('link', { name: new RegExp(`${meetup.title}.*자동 숨김.*신고 3건`) })).toBeVisible();

  await button(desk, '금칙어').click();
  await field(desk, '문장 시험해 보기').fill('카!지노 가실 분');
  await expect(text(desk, '이 문장은 올릴 수 있어요.')).toBeVisible();
  await button(desk, '막는 표현 추가').click();
  await field(desk, '표현').fill('다단계, 카지노');
  await button(desk, '추가').click();
  await expect(button(desk, '다단계')).toBeVisible();
  await expect(text(desk, '이 문장은 막혀요: 카!지노 (카지노)')).toBeVisible();
  await snap(desk, 'words');
});

test('a ban takes over an open app, leaving only the decision, the appeal and the way out', async ({
  server,
  open,
}) => {
  const [member, moderator] = [await server.member(), await server.member({ role: 'moderator' })];
  const page = await open(member, '/meetups');
  await expect(text(page, '아직 모임이 없어요')).toBeVisible();
  await (
    await server.member()
  ).call(safetyRoutes.report, { body: { targetType: 'user', targetId: member.id, reason: 'harassment' } });
  const [{ id }] = (await moderator.call(moderationRoutes.queue, { query: {} })).items;
  await moderator.call(moderationRoutes.decide, { params: { id }, body: { action: 'ban', reason: 'harassment' } });

  await expect(text(page, '이용이 영구 정지됐어요')).toBeVisible();
  await page.goto('/chats');
  await expect(button(page, '이의 신청')).toBeVisible();
  await expect(button(page, '계정 삭제')).toBeVisible();
  await snap(page, 'banned');
});

test("a ban takes the member's messages off a room that is open", async ({ server, open }) => {
  const [host, harasser, moderator] = [
    await server.member(),
    await chatter(server),
    await server.member({ role: 'moderator' }),
  ];
  const meetup = await hostMeetup(host);
  await joinMeetup(harasser, meetup);
  await harasser.say({ roomId: meetup.chatId! }, '불쾌한 말');
  const page = await open(host, `/rooms/${meetup.chatId}`);
  await expect(text(page, '불쾌한 말')).toBeVisible();

  await host.call(safetyRoutes.report, { body: { targetType: 'user', targetId: harasser.id, reason: 'harassment' } });
  const [params] = (await moderator.call(moderationRoutes.queue, { query: {} })).items;
  await moderator.call(moderationRoutes.decide, { params, body: { action: 'ban', reason: 'harassment' } });
  await expect(text(page, '불쾌한 말')).toBeHidden();
  await expect(text(page, '모임을 열었어요')).toBeVisible();
});
