import { randomUUID } from 'node:crypto';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { DAY } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { chatter, texts } from '../../testing/chat';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { users } from '../members/tables';

const server = await serverForFile();
const pair = () => Promise.all([chatter(server), chatter(server)]);
const refusal = (code) => ({ error: { code } });

describe('starting', () => {
  test('the first message makes the room, and looking does not', async () => {
    const [a, b] = await pair();
    expect(await a.call(chatRoutes.roomWith, { params: { userId: b.id } })).toMatchObject({
      roomId: null,
      obstacle: null,
    });
    expect((await b.rooms()).items).toEqual([]);
    const { roomId } = await a.say({ toUserId: b.id }, 'hi');
    expect(await b.heard()).toEqual(['hi']);
    expect(await b.rooms()).toMatchObject({
      totalUnread: 1,
      items: [{ id: roomId, kind: 'direct', unread: 1, peer: { id: a.id }, lastMessage: { text: 'hi' } }],
    });
  });

  test('both writing first at once share one room', async () => {
    for (let round = 0; round < 5; round += 1) {
      const [a, b] = await pair();
      const sent = await Promise.all([a.say({ toUserId: b.id }, '1'), b.say({ toUserId: a.id }, '2')]);
      expect(sent[0].roomId).toBe(sent[1].roomId);
      expect(sent.map(({ seq }) => seq).sort()).toEqual([1, 2]);
    }
  });

  test('a setting chooses who may start, and spares existing chats', async () => {
    const [[host, guest], [known, other]] = [await pair(), await pair()];
    await known.say({ toUserId: host.id }, '먼저');
    await joinMeetup(guest, await hostMeetup(host));
    await host.call(chatRoutes.saveSettings, { body: { acceptFrom: 'nobody' } });
    expect(await guest.send({ toUserId: host.id, text: '저기요' })).toMatchObject(refusal('chat_not_accepted'));
    await host.call(chatRoutes.saveSettings, { body: { acceptFrom: 'meetups' } });
    expect(await other.send({ toUserId: host.id, text: '저기요' })).toMatchObject(refusal('chat_not_accepted'));
    await guest.say({ toUserId: host.id }, '모임에서');
    await known.say({ toUserId: host.id }, '이어서');
    expect(await host.heard()).toEqual(['먼저', '모임에서', '이어서']);
  });

  test('20 new chats in 24 hours, even when sent at once', async () => {
    const sender = await chatter(server);
    const others = await Promise.all(Array.from({ length: 23 }, () => server.member()));
    const acks = await Promise.all(others.map(({ id }) => sender.send({ toUserId: id, text: '안녕' })));
    expect(acks.flatMap((ack) => ack.error?.code ?? [])).toEqual(Array(3).fill('too_many_new_chats'));
    await sender.say({ toUserId: others[acks.findIndex((ack) => ack.message)].id }, '이어서');
    await server.advance(DAY);
    await sender.say({ toUserId: others[acks.findIndex((ack) => ack.error)].id }, '다음 날');
  });

  test('a member hidden by reports can answer but not start', async () => {
    const [[hidden, known], other] = [await pair(), await server.member()];
    const { roomId } = await known.say({ toUserId: hidden.id }, '안녕');
    await server.ctx.db.update(users).set({ hidden: true }).where(eq(users.id, hidden.id));
    expect(await hidden.send({ toUserId: other.id, text: '안녕' })).toMatchObject(refusal('chat_under_review'));
    expect(await hidden.say({ roomId }, '네')).toMatchObject({ seq: 2 });
  });

  test.each([
    ['nothing', { text: ' \u3164' }, 'invalid'],
    ['2,001 characters', { text: '가'.repeat(2001) }, 'invalid'],
    ['two addresses', { text: '네', roomId: randomUUID() }, 'invalid'],
    ['no such member', { text: '네', toUserId: randomUUID() }, 'recipient_gone'],
    ['no such photo', { photoUrl: `/media/${randomUUID()}.jpg` }, 'unknown_photo'],
  ])('%s is refused and makes no room', async (_name, fields, code) => {
    const [a, b] = await pair();
    expect(await a.send({ toUserId: b.id, ...fields })).toMatchObject(refusal(code));
    expect((await a.call(chatRoutes.roomWith, { params: { userId: b.id } })).roomId).toBeNull();
  });
});

test('a stranger gets no read or typing signal until the reply', async () => {
  const [stranger, me] = await pair();
  const meetup = await hostMeetup(me);
  await joinMeetup(stranger, meetup);
  const { roomId, seq } = await stranger.say({ toUserId: me.id }, '안녕하세요');
  const params = { id: roomId };
  const signals = async () => [
    ...(await stranger.socket.received(chatEvents.wasRead)),
    ...(await stranger.socket.received(chatEvents.typing)),
  ];
  const myMark = async () =>
    (await stranger.call(chatRoutes.room, { params })).readers.find(({ userId }) => userId === me.id).readSeq;

  await me.socket.emit(chatEvents.markRead, { roomId, seq });
  await me.socket.emit(chatEvents.type, { roomId });
  expect([await signals(), await myMark()]).toEqual([[], 0]);
  expect((await me.call(chatRoutes.room, { params })).stranger).toMatchObject({ sharedMeetups: [meetup.title] });
  expect((await stranger.call(chatRoutes.room, { params })).stranger).toBeNull();

  await me.say({ roomId }, '네');
  await me.socket.emit(chatEvents.type, { roomId });
  expect([await signals(), await myMark()]).toEqual([[{ roomId }], seq]);
  expect((await me.call(chatRoutes.room, { params })).stranger).toBeNull();
});

test('no one outside a room can read it, write to it, mark it or fetch its photo', async () => {
  const [[a, b], outsider] = [await pair(), await chatter(server)];
  const photoUrl = await uploadPhoto(server, a);
  const { message } = await a.send({ toUserId: b.id, photoUrl });
  const { roomId } = message;
  const input = { params: { id: roomId }, query: {} };

  for (const route of [chatRoutes.room, chatRoutes.messages, chatRoutes.members, chatRoutes.hide, chatRoutes.leave])
    await expect(outsider.call(route, input)).rejects.toMatchObject({ code: 'not_in_room' });
  await expect(outsider.call(chatRoutes.mute, { ...input, body: { muted: true } })).rejects.toMatchObject({
    status: 404,
  });
  await expect(b.call(chatRoutes.deleteMessage, { params: { id: message.id } })).rejects.toMatchObject({ status: 404 });
  expect(await outsider.send({ roomId, text: '끼어들기' })).toMatchObject(refusal('not_in_room'));
  expect(await outsider.socket.emit(chatEvents.markRead, { roomId, seq: 1 })).toMatchObject(refusal('not_in_room'));
  expect(await outsider.send({ toUserId: b.id, photoUrl })).toMatchObject(refusal('unknown_photo'));
  await outsider.socket.emit(chatEvents.enter, { roomId });
  await a.say({ roomId }, '둘만의 이야기');
  expect(await outsider.heard()).toEqual([]);
  expect((await fetch(server.url + photoUrl)).status).toBe(404);
  expect((await fetch(server.url + (await b.history(roomId)).items[0].photoUrl)).status).toBe(200);
});

test('a hidden room returns with the next message', async () => {
  const [a, b] = await pair();
  const { roomId } = await a.say({ toUserId: b.id }, '하나');
  await b.call(chatRoutes.hide, { params: { id: roomId } });
  expect(await b.rooms()).toMatchObject({ items: [], totalUnread: 0 });
  await a.say({ roomId }, '둘');
  expect(await b.rooms()).toMatchObject({ items: [{ unread: 1 }], totalUnread: 1 });
});

test('a deletion reaches live and returning readers, within 24 hours only', async () => {
  const [a, b] = await pair();
  const first = await a.say({ toUserId: b.id }, '실수');
  const second = await a.say({ toUserId: b.id }, '남는 말');
  await a.call(chatRoutes.deleteMessage, { params: { id: first.id } });
  const gone = [{ id: first.id, state: 'deleted', text: null }];
  expect(await b.socket.received(chatEvents.changed)).toMatchObject(gone);
  expect(await b.history(first.roomId, { after: second.seq })).toMatchObject({ items: [], changed: gone });
  await server.advance(DAY);
  await expect(a.call(chatRoutes.deleteMessage, { params: { id: second.id } })).rejects.toMatchObject({
    code: 'too_late_to_delete',
  });
});

describe('a block', () => {
  const block = (by, whom) => by.call(blockRoutes.block, { body: { userId: whom.id } });
  const unblock = (by, whom) => by.call(blockRoutes.unblock, { params: { userId: whom.id } });

  test('stops direct messages both ways, shows nothing to the blocked, and delivers nothing late', async () => {
    const [a, b] = await pair();
    const { roomId } = await a.say({ toUserId: b.id }, '전');
    const ordinary = await b.say({ roomId }, '전에도');
    const view = async () => [
      await b.call(chatRoutes.room, { params: { id: roomId } }),
      await b.history(roomId),
      await b.rooms(),
    ];
    const [before, eventsBefore] = [await view(), (await b.heard(), b.socket.log.length)];
    await block(a, b);
    expect([await view(), (await b.heard(), b.socket.log.length)]).toEqual([before, eventsBefore]);

    expect(Object.keys(await b.say({ roomId }, '차단 중'))).toEqual(Object.keys(ordinary));
    await b.socket.emit(chatEvents.type, { roomId });
    expect(texts((await b.history(roomId)).items)).toEqual(['전', '전에도', '차단 중']);
    expect(await a.send({ roomId, text: '나도' })).toMatchObject(refusal('blocked_by_you'));
    expect(await a.send({ toUserId: b.id, text: '나도' })).toMatchObject(refusal('blocked_by_you'));
    expect(await a.rooms()).toMatchObject({ items: [], totalUnread: 0 });
    expect((await a.call(blockRoutes.list, { query: {} })).items).toMatchObject([{ id: b.id }]);

    await unblock(a, b);
    expect(texts((await a.history(roomId)).items)).toEqual(['전', '전에도']);
    expect(await a.rooms()).toMatchObject({ items: [{ unread: 1, lastMessage: { text: '전에도' } }] });
    expect([await a.heard(), await a.socket.received(chatEvents.typing)]).toEqual([['전', '전에도'], []]);
  });

  test("takes the blocker's deleted message off the other's screen, and tells the blocker of none", async () => {
    const [a, b] = await pair();
    const address = await a.say({ toUserId: b.id }, '우리 집 주소예요');
    const reply = await b.say({ toUserId: a.id }, '지금 갈게요');
    await block(a, b);
    await a.call(chatRoutes.deleteMessage, { params: address });
    await b.call(chatRoutes.deleteMessage, { params: reply });
    const changed = async ({ socket }) => (await socket.received(chatEvents.changed)).map(({ id }) => id);
    expect([await changed(a), await changed(b)]).toEqual([[address.id], [address.id, reply.id]]);
  });

  test('leaves no empty room from a chat that was started during it', async () => {
    const [a, b] = await pair();
    await block(a, b);
    await b.say({ toUserId: a.id }, '안녕');
    await unblock(a, b);
    expect([(await a.rooms()).items.length, (await b.rooms()).items.length]).toEqual([0, 1]);
  });

  test('keeps text and unread from the blocker in a shared group, and from no one else', async () => {
    const [[a, b], host] = [await pair(), await chatter(server)];
    const meetup = await hostMeetup(host);
    for (const guest of [a, b]) await joinMeetup(guest, meetup);
    await block(a, b);
    await b.say({ roomId: meetup.chatId }, '모두에게');
    expect([await a.heard(), await host.heard()]).toEqual([[], ['모두에게']]);
    await unblock(a, b);
    expect(texts((await a.history(meetup.chatId)).items)).toEqual([]);
    expect((await a.rooms()).totalUnread).toBe(0);
  });
});
