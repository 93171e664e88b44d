import { alertRoutes } from '@hanin/contract/alerts';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { notificationRoutes } from '@hanin/contract/notifications';
import { MINUTE } from '@hanin/contract/time';
import { expect, test } from 'vitest';
import { chatter } from '../../testing/chat';
import { hostMeetup, joinMeetup, PLACE } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();
const check = (member, since?: string) => member.call(alertRoutes.check, { query: { since } });
const pair = () => Promise.all([chatter(server), chatter(server)]);
const NOTHING = { notifications: [], rooms: [], badge: 0 };

test('a host learns of a request and a message until they are read, and never gets the place', async () => {
  const [host, guest] = await pair();
  const meetup = await hostMeetup(host, { autoAccept: false });
  await joinMeetup(guest, meetup);
  const { roomId, seq } = await guest.say({ toUserId: host.id }, '초보도 괜찮나요?');

  const news = await check(host);
  expect(news).toMatchObject({
    notifications: [{ kind: 'meetup', text: expect.stringContaining(guest.user.nickname) }],
    rooms: [{ kind: 'direct', message: { text: '초보도 괜찮나요?' } }],
    sessions: [{ meetupId: meetup.id }],
    badge: 2,
  });
  expect(JSON.stringify(news)).not.toContain(PLACE.placeName);
  expect(await check(guest)).toMatchObject({ ...NOTHING, sessions: [] });

  await host.call(notificationRoutes.markRead, { body: {} });
  await host.socket.emit(chatEvents.markRead, { roomId, seq });
  expect(await check(host)).toMatchObject(NOTHING);
});

test('a later check gives only what came since, and still counts the rest', async () => {
  const [host, guest] = await pair();
  const meetup = await hostMeetup(host);
  await joinMeetup(guest, meetup);
  await guest.say({ roomId: meetup.chatId }, '예전 소식');
  await server.advance(15 * MINUTE);
  const { nextSince } = await check(host);
  expect(await check(host, nextSince)).toMatchObject({ ...NOTHING, badge: 2 });

  await guest.say({ roomId: meetup.chatId }, '새 소식');
  // The room now ends with a system line.
  await joinMeetup(await server.member(), meetup);
  expect((await check(host, nextSince)).rooms).toMatchObject([{ title: meetup.title, message: { text: '새 소식' } }]);
});

test('a muted room neither alerts nor counts', async () => {
  const [reader, writer] = await pair();
  const { roomId } = await writer.say({ toUserId: reader.id }, '안녕하세요');
  await reader.call(chatRoutes.mute, { params: { id: roomId }, body: { muted: true } });
  expect(await check(reader)).toMatchObject(NOTHING);
});

test('a block takes back what the other member caused', async () => {
  const [host, guest] = await pair();
  await joinMeetup(guest, await hostMeetup(host, { autoAccept: false }));
  await guest.say({ toUserId: host.id }, '안녕하세요');
  await host.call(blockRoutes.block, { body: { userId: guest.id } });
  expect(await check(host)).toMatchObject(NOTHING);
});

test('kinds that are switched off are left out', async () => {
  const [host, guest] = await pair();
  await hostMeetup(host);
  await guest.say({ toUserId: host.id }, '안녕하세요');
  await host.call(notificationRoutes.changeSettings, { body: { message: false, reminder: false } });
  expect(await check(host)).toMatchObject({ rooms: [], sessions: [] });
});

test('a cancelled meetup leaves the sessions', async () => {
  const [host, guest] = await pair();
  const meetup = await hostMeetup(host);
  await joinMeetup(guest, meetup);
  expect((await check(guest)).sessions).toHaveLength(1);
  await host.call(meetupRoutes.cancel, { params: { id: meetup.id } });
  expect((await check(guest)).sessions).toEqual([]);
});
