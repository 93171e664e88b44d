import { accountRoutes } from '@hanin/contract/account';
import { alertRoutes } from '@hanin/contract/alerts';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { hostingRoutes } from '@hanin/contract/hosting';
import { meetupRoutes } from '@hanin/contract/meetups';
import { describe, expect, test } from 'vitest';
import { banMember, deleteAccount } from '../../testing/accounts';
import { chatter, groupOfThree, texts } from '../../testing/chat';
import { joinMeetup } from '../../testing/meetups';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { placesWith } from '../../testing/traces';
import { messageModeration } from './evidence';

const server = await serverForFile();
const react = (member, params, emoji) => member.call(chatRoutes.react, { params, body: { emoji } });
const copyOf = async (member, { roomId, seq }) =>
  (await member.history(roomId, { before: seq + 1, limit: 1 })).items[0];
const shared = async (member, id, kind) =>
  (await member.call(chatRoutes.shared, { params: { id }, query: { kind } })).items;

describe('reactions', () => {
  test('each member has one, everyone sees it live, and it raises no unread count', async () => {
    const { host, ann, ben, roomId } = await groupOfThree(server);
    const message = await host.say({ roomId }, '도착했어요');
    const before = await host.rooms();
    await react(ann, message, '👍');
    await react(ann, message, '\u2764');
    await react(ben, message, '❤️');
    const live = async ({ socket }) => (await socket.received(chatEvents.changed)).at(-1).reactions;
    expect(await live(host)).toEqual([{ emoji: '❤️', count: 2, mine: false }]);
    expect(await live(ann)).toEqual([{ emoji: '❤️', count: 2, mine: true }]);
    const { items } = await host.call(chatRoutes.reactions, { params: message, query: {} });
    expect(items.map(({ id }) => id)).toEqual([ann.id, ben.id]);
    expect((await react(ann, message, null)).reactions).toEqual([{ emoji: '❤️', count: 1, mine: false }]);
    expect(await host.rooms()).toMatchObject({
      totalUnread: 0,
      items: [{ lastMessageAt: before.items[0].lastMessageAt }],
    });
  });

  test('a catch-up finds one that was missed, even after later messages', async () => {
    const { host, ann, roomId } = await groupOfThree(server);
    const message = await host.say({ roomId }, '하나');
    const { revision } = await host.history(roomId);
    await react(ann, message, '🇰🇷');
    const { seq } = await ann.say({ roomId }, '둘');
    const page = await host.history(roomId, { after: seq, changedAfter: revision });
    expect(page.changed).toMatchObject([{ id: message.id, reactions: [{ emoji: '🇰🇷' }] }]);
    expect((await host.history(roomId, { after: seq, changedAfter: page.revision })).changed).toEqual([]);
  });

  test('words, a message from before joining and a deleted message are refused', async () => {
    const { host, ann, meetup, roomId } = await groupOfThree(server);
    const message = await host.say({ roomId }, '먼저 한 말');
    const late = await server.member();
    await joinMeetup(late, meetup);
    for (const emoji of ['바보', 'a', '👍👍', ''])
      await expect(react(ann, message, emoji)).rejects.toMatchObject({ code: 'invalid' });
    await expect(react(late, message, '👍')).rejects.toMatchObject({ status: 404 });
    await host.call(chatRoutes.deleteMessage, { params: message });
    await expect(react(ann, message, '👍')).rejects.toMatchObject({ code: 'message_gone' });
  });

  test('none crosses a block, and a ban or a deletion takes them away', async () => {
    const { host, ann, ben, roomId } = await groupOfThree(server);
    const message = await host.say({ roomId }, '어때요?');
    const seenBy = async (member) => (await copyOf(member, message)).reactions.map(({ emoji }) => emoji);
    await ann.call(blockRoutes.block, { body: { userId: ben.id } });
    await react(ann, message, '🦔');
    await react(ben, message, '🦥');
    expect([await seenBy(host), await seenBy(ann), await seenBy(ben)]).toEqual([['🦔', '🦥'], ['🦔'], ['🦥']]);
    expect(await ben.socket.received(chatEvents.changed)).toHaveLength(1);
    expect((await ben.call(chatRoutes.reactions, { params: message, query: {} })).items).toMatchObject([
      { id: ben.id },
    ]);
    expect(JSON.stringify(await ann.call(accountRoutes.download))).toContain('🦔');
    await banMember(server, ben);
    await deleteAccount(ann);
    expect([await seenBy(host), await placesWith(server, '🦔')]).toEqual([[], []]);
  });
});

test('a muted room counts and alerts only for mentions, and only hosts mention everyone', async () => {
  const { host, ann, ben, roomId } = await groupOfThree(server);
  const outsider = await server.member();
  await ann.call(chatRoutes.mute, { params: { id: roomId }, body: { muted: true } });
  await ben.say({ roomId }, '그냥 하는 말');
  const mention = await ben.say({ roomId, mentions: [ann.id, outsider.id] }, '@앤 카풀해요');
  await ben.say({ roomId }, '또 그냥 하는 말');
  expect(mention.mentions).toEqual([ann.id]);
  expect(await ann.rooms()).toMatchObject({
    totalUnread: 1,
    items: [{ unread: 3, unreadMentions: 1, mentionSeq: mention.seq }],
  });
  const alerts = await ann.call(alertRoutes.check, { query: { since: '2027-01-01T00:00:00Z' } });
  expect(alerts.rooms).toMatchObject([{ message: { id: mention.id } }]);

  expect(await ben.send({ roomId, text: '@모두', mentionsEveryone: true })).toHaveProperty('error.code', 'hosts_only');
  await host.say({ roomId, mentionsEveryone: true }, '@모두 출발해요');
  await ben.call(chatRoutes.deleteMessage, { params: mention });
  expect(await ann.rooms()).toMatchObject({ totalUnread: 1, items: [{ unread: 3, unreadMentions: 1 }] });
  expect((await ben.say({ toUserId: ann.id, mentions: [ann.id] }, '@앤')).mentions).toEqual([]);
});

test('an album is one message, whose photos are listed, kept as evidence and erased with it', async () => {
  const { host, ann, roomId } = await groupOfThree(server);
  const photoUrls = await Promise.all([1, 2, 3].map(() => uploadPhoto(server, host)));
  expect(await host.send({ roomId, photoUrls: Array(11).fill(photoUrls[0]) })).toHaveProperty('error.code', 'invalid');
  expect(await ann.send({ roomId, photoUrls })).toHaveProperty('error.code', 'unknown_photo');
  const { message } = await host.send({ roomId, photoUrls });
  await host.say({ roomId }, '지도는 example.com/map 에 있어요');
  expect(message.photoUrls.map((url) => url.split('?')[0])).toEqual(photoUrls);
  expect(message.photoUrl).toBe(message.photoUrls[0]);
  expect((await fetch(server.url + message.photoUrls[2])).status).toBe(200);
  expect(await shared(ann, roomId, 'photos')).toEqual([message]);
  expect(texts(await shared(ann, roomId, 'links'))).toEqual(['지도는 example.com/map 에 있어요']);

  const evidence = await messageModeration.snapshot(server.ctx, ann, message.id);
  expect([evidence.photoUrls, evidence.conversation.flatMap((line) => line.photoUrl ?? [])]).toEqual([
    photoUrls,
    photoUrls,
  ]);
  await host.call(chatRoutes.deleteMessage, { params: message });
  await server.advance(0);
  expect(await placesWith(server, ...photoUrls)).toEqual([]);
  expect((await fetch(server.url + message.photoUrls[2])).status).toBe(404);
});

test('hosts take a message down, and a later report still has it', async () => {
  const { host, ann, ben, meetup, roomId } = await groupOfThree(server);
  const [hosts, rude] = [await host.say({ roomId }, '규칙이에요'), await ben.say({ roomId }, '무례한 말')];
  const takeDown = (member, params) => member.call(chatRoutes.takeDown, { params });
  await expect(takeDown(ann, rude)).rejects.toMatchObject({ code: 'hosts_only' });
  await host.call(hostingRoutes.addCohost, { params: { id: meetup.id, userId: ann.id } });
  expect((await ben.call(chatRoutes.room, { params: { id: roomId } })).organisers).toContainEqual({
    userId: ann.id,
    role: 'cohost',
  });
  await expect(takeDown(ann, hosts)).rejects.toMatchObject({ code: 'hosts_message' });
  await takeDown(ann, rude);
  await ben.call(chatRoutes.deleteMessage, { params: rude });
  await messageModeration.setHidden(server.ctx, rude.id, false, { byModerator: false });
  expect(await copyOf(host, rude)).toMatchObject({ state: 'hidden', takenDown: true, text: null });
  expect(await messageModeration.snapshot(server.ctx, host, rude.id)).toMatchObject({ text: '무례한 말' });
});

test('a notice is a message: it is listed, and deleting it unpins it', async () => {
  const { host, ann, meetup, roomId } = await groupOfThree(server);
  for (const text of ['첫 공지', '둘째 공지'])
    await host.call(meetupRoutes.pinNotice, { params: meetup, body: { text } });
  const notices = await shared(ann, roomId, 'notices');
  const late = await chatter(server);
  await joinMeetup(late, meetup);
  expect(texts(notices)).toEqual(['둘째 공지', '첫 공지']);
  expect((await ann.rooms()).items).toMatchObject([{ notice: '둘째 공지', noticeSeq: notices[0].seq }]);
  expect((await late.rooms()).items).toMatchObject([{ notice: '둘째 공지', noticeSeq: null }]);
  await host.call(chatRoutes.deleteMessage, { params: notices[0] });
  expect((await ann.rooms()).items).toMatchObject([{ notice: null }]);
});

test('a blocked member keeps the notice that they had received, and learns nothing of a later one', async () => {
  const { host, ann, meetup } = await groupOfThree(server);
  const pin = (text) => host.call(meetupRoutes.pinNotice, { params: meetup, body: { text } });
  await pin('첫 공지');
  await host.call(blockRoutes.block, { body: { userId: ann.id } });
  expect((await ann.rooms()).items).toMatchObject([{ notice: '첫 공지', noticeSeq: expect.any(Number) }]);
  await pin('둘째 공지');
  expect((await ann.rooms()).items).toMatchObject([{ notice: null, noticeSeq: null }]);
});
