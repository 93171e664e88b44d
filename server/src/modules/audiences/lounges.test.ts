import { audienceRoutes, loungeCountEvent } from '@hanin/contract/audiences';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents, chatRoutes, LOUNGE_CAPACITY } from '@hanin/contract/chat';
import { homeRoutes } from '@hanin/contract/home';
import { DAY, HOUR } from '@hanin/contract/time';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { chatter, texts } from '../../testing/chat';
import { inboxTexts } from '../../testing/notifications';
import { planMove, planTrip } from '../../testing/plans';
import { serverForFile } from '../../testing/suite';
import { lounges } from './tables';

const server = await serverForFile();
beforeEach(() => server.setTime('2027-01-06T09:00Z'));

const enter = (member, regionId) => member.call(audienceRoutes.enterLounge, { body: { regionId } });
const isInside = async (member) => (await member.call(chatRoutes.rooms, { query: {} })).items.length === 1;

test('the lounge opens 60 days before a trip, to a planner who comes to look too', async () => {
  const member = await server.member();
  await planMove(member, 'jp-tokyo');
  await planTrip(member, 'jp-tokyo', '2027-03-08');
  await expect(enter(member, 'jp-tokyo')).rejects.toMatchObject({ code: 'lounge_not_open' });
  expect((await member.call(homeRoutes.read, { query: { regionId: 'jp-tokyo' } })).lounge.opensOn).toBe('2027-01-07');
  server.setTime('2027-01-06T15:00Z');
  await enter(member, 'jp-tokyo');
  expect(await isInside(member)).toBe(true);
});

test('a newcomer reads the last three days, but nothing from 1.0.0, and those inside see the count change', async () => {
  const [first, second, third] = [await chatter(server), await chatter(server), await chatter(server)];
  const room = await enter(first, 'fr-paris');
  const { seq } = await first.say(room, '예전 약속 아래 쓴 글');
  await server.ctx.db.update(lounges).set({ privateThroughSeq: seq }).where(eq(lounges.roomId, room.roomId));
  await first.say(room, '첫날');
  await enter(second, 'fr-paris');
  expect(texts((await second.history(room.roomId)).items)).toEqual(['첫날']);

  await server.advance(2 * HOUR);
  await first.say(room, '두 시간 뒤');
  await server.advance(3 * DAY - HOUR);
  await enter(third, 'fr-paris');
  expect(texts((await third.history(room.roomId)).items)).toEqual(['두 시간 뒤']);
  expect((await third.rooms()).items).toMatchObject([{ unread: 0 }]);
  await second.call(chatRoutes.leave, { params: { id: room.roomId } });
  expect((await first.socket.received(loungeCountEvent)).map(({ memberCount }) => memberCount)).toEqual([1, 2, 3, 2]);
});

test('a blocked member who enters later gets nothing that the blocker wrote before the block', async () => {
  const [blocker, other, blocked] = [await chatter(server), await chatter(server), await chatter(server)];
  const react = (member, params) => member.call(chatRoutes.react, { params, body: { emoji: '👍' } });
  const room = await enter(blocker, 'it-rome');
  await enter(other, 'it-rome');
  const whereabouts = await blocker.say(room, '테르미니 근처에 묵어요');
  await react(blocker, await other.say(room, '반가워요'));
  await blocker.call(blockRoutes.block, { body: { userId: blocked.id } });
  await enter(blocked, 'it-rome');

  expect((await blocked.history(room.roomId)).items).toMatchObject([{ text: '반가워요', reactions: [] }]);
  expect((await blocked.call(chatRoutes.search, { query: { q: '테르미니' } })).items).toEqual([]);
  await react(other, whereabouts);
  expect(await blocked.socket.received(chatEvents.changed)).toEqual([]);
});

test('a stay without dates lapses after 14 days away, one with dates after the last trip, and both say why', async () => {
  const [away, regular, returning] = [await server.member(), await chatter(server), await server.member()];
  await planTrip(returning, 'gb-london', '2027-01-08');
  await planTrip(returning, 'gb-london', '2027-01-22');
  const [room] = await Promise.all([away, regular, returning].map((member) => enter(member, 'gb-london')));
  await server.advance(13 * DAY);
  await regular.socket.emit(chatEvents.enter, room);
  await server.advance(DAY + HOUR);
  expect(await Promise.all([away, regular, returning].map(isInside))).toEqual([false, true, true]);
  expect(await inboxTexts(away)).toEqual([expect.stringContaining('2주')]);
  await server.advance(3 * DAY);
  expect(await inboxTexts(returning)).toEqual(['런던 여행이 끝나서 여행자 라운지에서 나왔어요.']);
});

test('a full lounge drops whoever has been away longest', async () => {
  const [oldest, away, newcomer] = [await chatter(server), await server.member(), await chatter(server)];
  const room = await enter(oldest, 'us-new-york');
  await enter(away, 'us-new-york');
  await server.ctx.db.execute(sql`with crowd as (
    insert into users (language, home_region_id, current_region_id, created_at)
    select 'ko', 'kr-seoul', 'kr-seoul', '2027-01-01' from generate_series(3, ${LOUNGE_CAPACITY}) returning id)
    insert into room_members (room_id, user_id, joined_seq, read_seq, joined_at)
    select ${room.roomId}, id, 0, 0, '2027-01-06T10:00Z' from crowd`);
  await server.advance(2 * HOUR);
  await oldest.say(room, '아직 있어요');
  await enter(newcomer, 'us-new-york');
  expect(await Promise.all([oldest, away, newcomer].map(isInside))).toEqual([true, false, true]);
  expect((await newcomer.rooms()).items).toMatchObject([{ memberCount: LOUNGE_CAPACITY }]);
  expect(await inboxTexts(away)).toEqual([expect.stringContaining('가득')]);
});
