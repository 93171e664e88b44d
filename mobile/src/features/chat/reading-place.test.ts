import { EmitterTransport, memoryStorage, ROOM_ID } from '../../../test/chat-stand-ins';
import { ChatClient } from './chat-client';
import { ReadingPlace } from './reading-place';
import { unreadAfter } from './timeline';

jest.useFakeTimers();
const settle = () => jest.advanceTimersByTimeAsync(1000);
let stop = () => {};
afterEach(() => stop());

function phone() {
  const transport = new EmitterTransport();
  const client = new ChatClient('me', { transport, storage: memoryStorage(), retryMs: 60_000 });
  stop = client.start();
  const post = (count) => Array.from({ length: count }, () => transport.post({ text: '말' }));
  function open() {
    const place = new ReadingPlace(client, ROOM_ID, transport.readSeq, { onRead() {}, onJumpFailed() {} });
    place.open();
    place.setOnScreen(true);
    const see = (firstSeq, lastSeq) => {
      place.see({ firstSeq, lastSeq, isAtEnd: lastSeq === client.timelines.get(ROOM_ID).throughSeq });
      return settle();
    };
    return { place, see, state: place.store.getState };
  }
  return { transport, post, open, held: () => client.timelines.get(ROOM_ID) };
}

test('a thousand unread are read from the first, with a few hundred held at most', async () => {
  const { transport, post, open, held } = phone();
  post(1000);
  const { see, state } = open();
  await settle();
  expect([state().start.seq, transport.readSeq]).toEqual([1, 0]);
  for (let seq = 1; seq < 1000; seq += 10) {
    await see(seq, seq + 9);
    expect([transport.readSeq, unreadAfter(held(), seq + 9, 'me').count]).toEqual([seq + 9, 991 - seq]);
    expect(held().messages.length).toBeLessThan(320);
  }
});

test('a saved copy that lacks the first unread message marks nothing, however slow the server is', async () => {
  const { transport, post, open } = phone();
  post(80);
  await settle();
  transport.losesAnswers = true;
  const { see, state } = open();
  await settle();
  await see(71, 80);
  expect(transport.readSeq).toBe(0);
  transport.losesAnswers = false;
  transport.reconnect();
  await settle();
  expect(state()).toMatchObject({ start: { seq: 1 }, dividerSeq: 1, readSeq: 0 });
});

test.each([true, false])(
  'back from the background, still connected: %s, it is at the first of 40',
  async (connected) => {
    const { transport, post, open } = phone();
    post(5);
    const { place, see, state } = open();
    await settle();
    await see(1, 5);
    place.setOnScreen(false);
    transport.connected = connected;
    post(40);
    place.setOnScreen(true);
    transport.reconnect();
    await settle();
    expect([state().start.seq, state().dividerSeq, transport.readSeq]).toEqual([6, 6, 5]);
  },
);

test('a jump ahead reads nothing, the way back leads to the same place, and a jump to the end reads all', async () => {
  const { transport, post, open } = phone();
  post(500);
  const { place, see, state } = open();
  await settle();
  await see(1, 10);
  place.jumpTo(300, { canReturn: true });
  await settle();
  expect(state()).toMatchObject({ start: { seq: 300 }, highlightSeq: 300 });
  await see(299, 308);
  place.goBack();
  await settle();
  expect([state().start.seq, transport.readSeq]).toEqual([1, 10]);
  place.jumpToEnd();
  await settle();
  await see(491, 500);
  expect(transport.readSeq).toBe(500);
});
