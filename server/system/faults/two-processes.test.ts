import { randomUUID } from 'node:crypto';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { chatEvents } from '@hanin/contract/chat';
import { addDays, localDay } from '@hanin/contract/time';
import { expect, test } from 'vitest';
import { answerSession, hostMeetup, joinMeetup, sessionsOf } from '../../src/testing/meetups';
import { createPostgresDatabase } from '../../src/testing/test-database';
import { connectSocket } from '../../src/testing/test-socket';
import { hostSoon, signUp, startProcess } from '../support/installation';
import { busyRoom, eventually } from '../support/room';

async function startTwo(onTestFinished) {
  const DATABASE_URL = await createPostgresDatabase();
  return Promise.all([0, 1].map(() => startProcess(onTestFinished, { DATABASE_URL })));
}

test('split members get messages once and in order, and killing one process loses nothing', async ({
  onTestFinished,
}) => {
  const [survivor, doomed] = await startTwo(onTestFinished);
  const room = await busyRoom(onTestFinished, [survivor.url, doomed.url]);
  await room.progress(5);
  const arrivals = room.chatters.map(({ socket }) => {
    const seqs = [];
    socket.on(chatEvents.arrived.name, ({ seq }) => seqs.push(seq));
    return seqs;
  });
  await eventually(() => expect(Math.min(...arrivals.map((seqs) => seqs.length))).toBeGreaterThan(200));
  for (const seqs of arrivals) expect(seqs).toEqual(seqs.map((_, index) => seqs[0] + index));

  await doomed.kill();
  await room.progress(20);
  await room.expectNothingLost();
});

test('a seat race fills exactly, and a member removed on one process gets nothing more on the other', async ({
  onTestFinished,
}) => {
  const servers = await startTwo(onTestFinished);
  const host = await signUp(servers[0]);
  const racers = await Promise.all(Array.from({ length: 30 }, (_, index) => signUp(servers[index % 2])));
  const meetup = await hostSoon(host, 5);
  const outcomes = await Promise.allSettled(racers.map((racer) => joinMeetup(racer, meetup)));
  const seats = outcomes.flatMap(({ value }) => value ?? []);
  expect(seats).toHaveLength(4);
  expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual(Array(26).fill(409));

  const connect = (id, server) => connectSocket(server.url, [host, ...racers].find((member) => member.id === id).token);
  const [removed, kept] = await Promise.all(seats.slice(0, 2).map(({ userId }) => connect(userId, servers[1])));
  const speaker = await connect(host.id, servers[0]);
  const say = (socket, text) => socket.emit(chatEvents.send, { roomId: meetup.chatId, clientId: randomUUID(), text });
  await host.call(attendanceRoutes.remove, { params: { id: seats[0].id } });
  await say(speaker, '주소는 3층이에요');
  await eventually(() => expect(JSON.stringify(kept.log)).toContain('3층'));
  expect(await say(removed, '저도요')).toMatchObject({ error: { code: 'not_in_room' } });
  expect(JSON.stringify(removed.log)).not.toContain('3층');
});

test("of guests and a member who race for a session's last seat, exactly one gets it", async ({ onTestFinished }) => {
  const servers = await startTwo(onTestFinished);
  const [host, member, ...guests] = await Promise.all(
    Array.from({ length: 18 }, (_, index) => signUp(servers[index % 2])),
  );
  const startLocal = `${addDays(localDay(Date.now(), 'UTC'), 2)}T19:00`;
  const group = await hostMeetup(host, { type: 'recurring', capacity: 2, startLocal });
  await joinMeetup(member, group);
  for (const [week, session] of (await sessionsOf(host, group)).slice(0, 5).entries()) {
    await answerSession(member, session, false);
    const outcomes = await Promise.allSettled([
      answerSession(member, session, true),
      ...guests.map((guest) => joinMeetup(guest, group, { sessionId: session.id })),
    ]);
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(guests.map(() => 'meetup_full'));
    const views = await Promise.all([member, ...guests].map(async (each) => (await sessionsOf(each, group))[week]));
    expect(views.filter(({ viewer }) => viewer.going)).toMatchObject([{ goingCount: 2, spotsLeft: 0 }]);
  }
});
