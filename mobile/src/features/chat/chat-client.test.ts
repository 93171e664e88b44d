import { EmitterTransport, memoryStorage, ROOM_ID } from '../../../test/chat-stand-ins';
import { ChatClient } from './chat-client';
import { withPending } from './responses';
import { shownMessages } from './timeline';

jest.useFakeTimers();
/** Lets all work finish that waits for no timer. The clock stays stopped. */
const settle = () => jest.advanceTimersByTimeAsync(0);
let stop = () => {};
afterEach(() => stop());

function phone() {
  const transport = new EmitterTransport();
  const storage = memoryStorage();
  const app = {
    transport,
    client: undefined,
    async restart() {
      stop();
      app.client = new ChatClient('me', { transport, storage, retryMs: 60_000 });
      stop = app.client.start();
      app.client.timelines.open(ROOM_ID);
      await settle();
    },
    write: (text, fields = { text }) => app.client.outbox.add({ roomId: ROOM_ID, clientId: text, ...fields }),
    bubbles: () => [
      ...shownMessages(app.client.timelines.store.getState()[ROOM_ID], 'me').map(
        ({ text, photoUrls, state }) => text ?? photoUrls[0] ?? state,
      ),
      ...app.client.outbox.store.getState().map(({ clientId, state }) => `${clientId} (${state})`),
    ],
  };
  return app.restart().then(() => app);
}

test('gap: 11 and 12 are missed, and 13 arrives before the catch-up', async () => {
  const { transport, bubbles } = await phone();
  for (let n = 1; n <= 13; n += 1) {
    transport.connected = n < 11 || n === 13;
    transport.post({ text: String(n) });
  }
  expect(bubbles().at(-1)).toBe('10');
  await settle();
  expect(bubbles().slice(9)).toEqual(['10', '11', '12', '13']);
});

test('lost ack: after a restart and three reconnects there is one message and one bubble', async () => {
  const app = await phone();
  app.transport.losesAnswers = true;
  app.write('한 번');
  await app.restart();
  expect(app.bubbles()).toEqual(['한 번 (waiting)']);
  app.transport.losesAnswers = false;
  for (let round = 0; round < 3; round += 1) app.transport.reconnect();
  await settle();
  expect([app.bubbles(), app.transport.stored.length]).toEqual([['한 번'], 1]);
});

test('text and photos written offline outlive a restart beside the history, and go out in order', async () => {
  const app = await phone();
  app.transport.post({ text: '전' });
  app.transport.connected = false;
  app.write('하나');
  app.write('둘', { localPhotos: ['photo'] });
  app.write('셋');
  await app.restart();
  expect(app.bubbles()).toEqual(['전', '하나 (waiting)', '둘 (waiting)', '셋 (waiting)']);
  app.transport.reconnect();
  await settle();
  expect(app.bubbles()).toEqual(['전', '하나', '/media/photo', '셋']);
});

test('a refused message keeps its reason, holds up no other, and can be sent again', async () => {
  const { transport, client, write, bubbles } = await phone();
  transport.refusal = { code: 'suspended', message: '정지 중이에요' };
  write('하나');
  await settle();
  transport.refusal = undefined;
  write('둘');
  await settle();
  expect([bubbles(), client.outbox.find('하나').reason]).toEqual([['둘', '하나 (refused)'], '정지 중이에요']);
  client.outbox.retry('하나');
  await settle();
  expect(bubbles()).toEqual(['둘', '하나']);
});

test('a deletion missed offline is found, even when a new message beats the catch-up', async () => {
  const { transport, bubbles } = await phone();
  transport.post({ text: '실수' });
  transport.deleteUnannounced(1);
  transport.reconnect();
  transport.post({ text: '다음' });
  await settle();
  expect(bubbles()).toEqual(['deleted', '다음']);
});

test('slow clock: a reply stamped earlier stays below the question', async () => {
  const { transport, bubbles } = await phone();
  transport.post({ text: '질문', createdAt: '2027-01-06T09:03:00.000Z' });
  transport.post({ text: '대답', createdAt: '2027-01-06T09:00:00.000Z' });
  expect(bubbles()).toEqual(['질문', '대답']);
});

test("a block takes the member's messages off the device at once", async () => {
  const app = await phone();
  app.transport.post({ text: '싫은 말' });
  app.transport.post({ text: '좋은 말', senderId: 'third' });
  app.transport.connected = false;
  app.client.timelines.applyBlock({ userId: 'other', blocked: true });
  await app.restart();
  expect(app.bubbles()).toEqual(['좋은 말']);
});

test('a photo that cannot be uploaded holds up no other room, and soon gives way in its own', async () => {
  const { transport, write, bubbles } = await phone();
  transport.upload = () => Promise.reject(new Error('No answer'));
  write('사진', { localPhotos: ['photo'] });
  write('같은 방');
  write('다른 방', { roomId: 'other', text: '10분 늦어요' });
  await settle();
  expect(transport.stored).toMatchObject([{ text: '10분 늦어요' }]);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(bubbles().slice(1)).toEqual(['같은 방', '사진 (refused)']);
});

test('photos keep their place while they are picked, and cancelling them lets the text go', async () => {
  const { transport, client, write, bubbles } = await phone();
  transport.upload = () => new Promise(() => {});
  write('앨범', { isPicking: true });
  write('글');
  await settle();
  client.outbox.finishPicking('앨범', ['one', 'two']);
  await settle();
  expect(bubbles()).toEqual(['앨범 (waiting)', '글 (waiting)']);
  client.outbox.discard('앨범');
  await settle();
  expect(bubbles()).toEqual(['글']);
});

test('a reaction shows at once, and is taken back if it fails', async () => {
  const { transport, client } = await phone();
  const message = transport.post({ text: '안녕', reactions: [{ emoji: '👍', count: 2, mine: true }] });
  const shown = () => withPending(message, client.responses.store.getState()).reactions;
  const giving = client.responses.give(message.id, { emoji: '❤️' });
  expect(shown()).toEqual([
    { emoji: '👍', count: 1, mine: false },
    { emoji: '❤️', count: 1, mine: true },
  ]);
  await expect(giving).rejects.toThrow('No answer');
  expect(shown()).toEqual(message.reactions);
});
