import { randomUUID } from 'node:crypto';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { expect, test } from 'vitest';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();

async function group() {
  const [host, guest] = [await server.member(), await server.member()];
  const meetup = await hostMeetup(host);
  const roomId = meetup.chatId;
  const [hostSocket, guestSocket] = [await host.connect(), await guest.connect()];
  const post = (text, socket = hostSocket, clientId = randomUUID()) =>
    socket.emit(chatEvents.send, { roomId, clientId, text });
  await post('들어오기 전');
  const seat = { params: { id: (await joinMeetup(guest, meetup)).id } };
  const history = async (query = {}) => guest.call(chatRoutes.messages, { params: { id: roomId }, query });
  return { host, guest, guestSocket, meetup, roomId, seat, post, history };
}

const texts = (messages) => messages.flatMap(({ text }) => text ?? []);

test('a new member gets live messages, and history from joining on', async () => {
  const { guestSocket, post, history } = await group();
  await post('안녕하세요 ㅋㅋ');
  expect(texts(await guestSocket.received(chatEvents.arrived))).toEqual(['안녕하세요 ㅋㅋ']);
  expect(texts((await history({ after: 0 })).items)).toEqual(['안녕하세요 ㅋㅋ']);
});

test('a member removed while connected gets nothing more and cannot send', async () => {
  const { host, guestSocket, roomId, seat, post, history } = await group();
  await host.call(attendanceRoutes.remove, seat);
  await guestSocket.emit(chatEvents.enter, { roomId });
  await post('주소는 여기예요');
  expect(texts(await guestSocket.received(chatEvents.arrived))).toEqual([]);
  expect(await post('저기요', guestSocket)).toMatchObject({ error: { code: 'not_in_room' } });
  await expect(history()).rejects.toMatchObject({ status: 404 });
});

test('a repeated client id is stored once', async () => {
  const { post, history } = await group();
  const clientId = randomUUID();
  const acks = await Promise.all([1, 2, 3].map(() => post('한 번만', undefined, clientId)));
  expect(new Set(acks.map(({ message }) => message.id)).size).toBe(1);
  expect(texts((await history()).items)).toEqual(['한 번만']);
});

test('history pages by seq in both directions', async () => {
  const { post, history } = await group();
  for (const text of ['1', '2', '3', '4', '5']) await post(text);
  const latest = await history({ limit: 2 });
  expect(texts(latest.items)).toEqual(['4', '5']);
  const earlier = await history({ limit: 2, before: Number(latest.nextCursor) });
  expect(texts(earlier.items)).toEqual(['2', '3']);
  expect(texts((await history({ after: earlier.throughSeq })).items)).toEqual(['4', '5']);
});

test('unread counts follow reading, and clear after a removal and a rejoin', async () => {
  const { host, guest, guestSocket, meetup, roomId, seat, post } = await group();
  const counts = async () => {
    const { items, totalUnread } = await guest.call(chatRoutes.rooms, { query: {} });
    return [items[0].unread, totalUnread];
  };
  const { message } = await post('하나');
  await post('둘');
  expect(await counts()).toEqual([2, 2]);
  await guestSocket.emit(chatEvents.markRead, { roomId, seq: message.seq });
  expect(await counts()).toEqual([1, 1]);
  await host.call(attendanceRoutes.remove, seat);
  await host.call(attendanceRoutes.readmit, seat);
  await joinMeetup(guest, meetup);
  expect(await counts()).toEqual([0, 0]);
});

test('a hidden group leaves the list and the badge, and comes back with the next message', async () => {
  const { guest, roomId, post, history } = await group();
  await post('잘 들어가세요');
  await guest.call(chatRoutes.hide, { params: { id: roomId } });
  expect(await guest.call(chatRoutes.rooms, { query: {} })).toMatchObject({ items: [], totalUnread: 0 });
  expect(texts((await history()).items)).toEqual(['잘 들어가세요']);
  await post('다음 주에 봐요');
  expect((await guest.call(chatRoutes.rooms, { query: {} })).items).toMatchObject([{ id: roomId }]);
});
