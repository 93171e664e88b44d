import { randomUUID } from 'node:crypto';
import { chatEvents } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { expect, test } from 'vitest';
import { READ_RATE } from '../../src/platform/rate-limit';
import { connectSocket } from '../../src/testing/test-socket';
import { hostSoon, signUp, startProcess } from '../support/installation';
import { eventually } from '../support/room';

const CONNECTIONS = 16;
const EVENTS = 50_000;
const ROUNDS = 30;
/** With lower limits, the flooder reaches them within their period on a busy machine too. */
const LIMIT_SCALE = 0.25;

// Timings are noisy, so this counts how little of the server the flooder gets while another member is served.
// `npm run bench -- flood` times the others.
test('a flooding client is held back, and the others are served', async ({ onTestFinished }) => {
  const server = await startProcess(onTestFinished, { RATE_LIMIT_SCALE: String(LIMIT_SCALE) });
  const [flooder, member] = [await signUp(server), await signUp(server)];
  const [noisy, quiet] = await Promise.all([flooder, member].map(({ token }) => connectSocket(server.url, token)));
  const [own, other] = [await hostSoon(flooder), await hostSoon(member)];
  const list = ({ call }) => call(meetupRoutes.list, { query: { regionId: 'de-berlin' } });
  const message = (roomId) => ({ roomId, clientId: randomUUID(), text: '안녕하세요' });

  const start = performance.now();
  const answered = { reads: 0, refusedReads: 0, events: 0, refusedEvents: 0 };
  let isFlooding = true;
  onTestFinished(() => void ((isFlooding = false), noisy.raw.close()));
  const readers = Array.from({ length: CONNECTIONS }, async () => {
    while (isFlooding) {
      await list(flooder).then(
        () => (answered.reads += 1),
        ({ status }) => (answered.refusedReads += Number(status === 429)),
      );
    }
  });
  for (let sent = 0; sent < EVENTS; sent += 1) {
    noisy.raw.emit(chatEvents.send.name, message(own.chatId), ({ error }) => {
      answered[error?.code === 'rate_limited' ? 'refusedEvents' : 'events'] += 1;
    });
  }
  await eventually(() => expect(Math.min(answered.refusedReads, answered.refusedEvents)).toBeGreaterThan(0));

  for (let round = 0; round < ROUNDS; round += 1) {
    expect((await list(member)).items).toHaveLength(2);
    expect(await quiet.emit(chatEvents.send, message(other.chatId))).toHaveProperty('message');
  }
  const seconds = Math.ceil((performance.now() - start) / 1000);
  const windows = Math.ceil(seconds / READ_RATE.seconds);
  expect(answered.reads).toBeLessThanOrEqual(READ_RATE.points * LIMIT_SCALE * windows);
  expect(answered.refusedReads).toBeLessThanOrEqual(CONNECTIONS * 4 * seconds);
  expect(answered.events + answered.refusedEvents).toBeLessThan(1500 * (seconds + 1));
  isFlooding = false;
  await Promise.all(readers);
});
