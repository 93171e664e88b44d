import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hanin/contract/account';
import { billRoutes } from '@hanin/contract/bills';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents } from '@hanin/contract/chat';
import { HOUR, MINUTE } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import { expect, test } from 'vitest';
import { deleteAccount } from '../../testing/accounts';
import { groupOfThree } from '../../testing/chat';
import { joinMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';
import { placesWith } from '../../testing/traces';
import { messageModeration } from '../chat/evidence';

const server = await serverForFile();
const split = (member, fields) =>
  member.call(billRoutes.create, { body: { amount: '10만원', currency: 'KRW', ...fields } });
const mark = (member, { id }, { id: userId }, state) =>
  member.call(billRoutes.mark, { params: { id, userId }, body: { state } });
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

test('₩100,000 is settled among three', async () => {
  const { host, ann, ben, roomId } = await groupOfThree(server);
  await server.advance(HOUR);
  const id = randomUUID();
  const [message, repeat] = [await split(ann, { id, roomId }), await split(ann, { id, roomId })];
  expect(repeat).toEqual(message);
  expect(message.bill.shares).toMatchObject([
    { userId: ann.id, amount: 33_334, state: 'confirmed' },
    { userId: host.id, amount: 33_333, state: 'owed' },
    { userId: ben.id, amount: 33_333, state: 'owed' },
  ]);
  expect((await ben.socket.received(chatEvents.arrived)).at(-1)).toEqual(message);
  expect((await ben.rooms()).items).toMatchObject([{ unreadMentions: 1 }]);

  await refused(mark(ben, message, ben, 'confirmed'), 'forbidden');
  await refused(mark(host, message, ben, 'sent'), 'forbidden');
  for (const payer of [host, ben]) {
    await mark(payer, message, payer, 'sent');
    await mark(ann, message, payer, 'confirmed');
  }
  await refused(mark(ben, message, ben, 'owed'), 'share_confirmed');
  const { shares } = (await host.socket.received(chatEvents.changed)).at(-1).bill;
  expect(shares.map(({ state }) => state)).toEqual(Array(3).fill('confirmed'));
});

test("only those on a started session's record can bill or be billed", async () => {
  const { host, ann, ben, meetup, roomId } = await groupOfThree(server);
  await refused(split(host, { roomId }), 'no_started_session');
  await server.advance(HOUR + 45 * MINUTE);
  const late = await server.member();
  await joinMeetup(late, meetup);
  await refused(split(late, { roomId }), 'no_started_session');
  await refused(split(host, { roomId, userIds: [ann.id, late.id] }), 'not_on_record');
  await refused(split(host, { roomId, userIds: [host.id] }), 'nobody_to_bill');
  expect(await late.call(billRoutes.sessions, { params: { id: roomId } })).toEqual({ items: [] });

  await server.advance(HOUR);
  await host.call(trustRoutes.markNoShow, {
    params: { id: meetup.sessions[0].id, userId: ben.id },
    body: { noShow: true },
  });
  const { bill } = await split(host, { roomId, amount: '10,01 €', currency: 'eur' });
  expect(bill.shares).toMatchObject([
    { userId: host.id, amount: 5.01 },
    { userId: ann.id, amount: 5 },
  ]);
  await refused(split(host, { roomId, amount: 1 }), 'amount_too_small');
  await refused(split(host, { roomId, amount: 10.5 }), 'price_unreadable');
  await refused(split(host, { roomId, currency: 'EUR' }), 'currency_mismatch');
  await refused(split(host, { roomId, currency: 'ABC' }), 'unknown_currency');
});

test('a bill follows blocks, reports, the download and account deletion', async () => {
  const { host, ann, ben, roomId } = await groupOfThree(server);
  await server.advance(HOUR);
  await host.call(blockRoutes.block, { body: { userId: ben.id } });
  const message = await split(ann, { roomId, note: '국민 123-45-6789' });
  const { shares } = (await host.socket.received(chatEvents.arrived)).at(-1).bill;
  expect(shares.map(({ member }) => member?.id)).toEqual([ann.id, host.id, undefined]);
  expect((await messageModeration.snapshot(server.ctx, ben, message.id)).text).toBe('KRW 100000\n국민 123-45-6789');
  expect((await ben.call(accountRoutes.download)).areas.chat.billShares).toMatchObject([
    { amount: 33_333, currency: 'KRW' },
  ]);
  await deleteAccount(ann);
  expect(await placesWith(server, '123-45-6789', '국민123')).toEqual([]);
});
