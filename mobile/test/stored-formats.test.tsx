import { Message, Outgoing } from '@hanin/contract/chat';
import { NewMeetup } from '@hanin/contract/meetups';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Composer } from '@/features/chat/Composer';
import { Outbox } from '@/features/chat/outbox';
import { Timelines } from '@/features/chat/timelines';
import { useSchemaForm } from '@/lib/forms';
import { memberStorage, openMemberStorage } from '@/services/member-storage';
import captured from './stored-formats.captured.json';
import handWritten from './stored-formats.json';

// The samples are what version 1.0.0 keeps on a device. If a format changes, go on reading these too.
describe.each([
  ['captured from the app while offline', captured, []],
  ['written by hand, with a refusal', handWritten, [{ text: '보내지 못한 예시예요' }]],
])('a sample %s', (_name, sample, refused) => {
  const [, userId, , roomId] = Object.keys(sample)
    .find((key) => key.includes('/chat-draft/'))
    .split('/');
  beforeAll(async () => {
    await AsyncStorage.multiSet(Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]));
    await openMemberStorage(userId);
  });

  test('a stored outbox sends its waiting messages in order, and keeps what was refused', async () => {
    const sent = [];
    const transport = {
      isConnected: () => true,
      upload: async () => '/media/uploaded.jpg',
      emit: async (_event, payload) => ({ message: Outgoing.parse(payload) }),
    };
    const outbox = new Outbox({ transport, storage: memberStorage, retryMs: 60_000 }, (message) => sent.push(message));
    outbox.resume();
    await waitFor(() => expect(outbox.store.getState()).toMatchObject(refused));
    expect(sent).toMatchObject([{ text: '예시 메시지예요', replyToSeq: 3 }, { photoUrls: ['/media/uploaded.jpg'] }]);
  });

  test('a stored history has every field that a message has now', () => {
    const held = Object.values(new Timelines({ storage: memberStorage }).store.getState());
    expect(held).toMatchObject(memberStorage.list('timeline/'));
    for (const { createdAt, ...message } of held.flatMap(({ messages }) => messages))
      expect(Message.omit({ createdAt: true }).safeParse(message).error).toBeUndefined();
  });

  test('a stored form draft fills its form, and is still valid', () => {
    const { result } = renderHook(() => useSchemaForm(NewMeetup, {}, 'meetup'));
    expect(NewMeetup.parse(result.current.getValues()).title).toBe('예시 모임 초안');
  });

  test('a stored chat draft is in the composer', async () => {
    const metrics = {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 0, left: 0, right: 0, bottom: 0 },
    };
    render(
      <SafeAreaProvider initialMetrics={metrics}>
        <Composer draftId={roomId} onSend={jest.fn()} onType={jest.fn()} />
      </SafeAreaProvider>,
    );
    expect(await screen.findByDisplayValue('쓰다 만 예시')).toBeTruthy();
  });
});
