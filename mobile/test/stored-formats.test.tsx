import { Message, Outgoing } from '@hanin/contract/chat';
import { NewMeetup } from '@hanin/contract/meetups';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Composer } from '@/features/chat/Composer';
import { Outbox } from '@/features/chat/outbox';
import { Timelines } from '@/features/chat/timelines';
import { useEditForm } from '@/lib/useEditForm';
import { useSchemaForm } from '@/lib/forms';
import { memberStorage, openMemberStorage } from '@/services/member-storage';
import secondRelease from '../../server/stored-formats/1.1.0/device.json';
import captured from './stored-formats.captured.json';
import handWritten from './stored-formats.json';

// The samples are what each release keeps on a device. If a format changes, go on reading these too.
describe.each([
  ['of 1.0.0, captured from the app while offline', captured, { replyToSeq: 3 }, []],
  ['of 1.0.0, written by hand, with a refusal', handWritten, { replyToSeq: 3 }, [{ text: '보내지 못한 예시예요' }]],
  ['of 1.1.0, captured from the app while offline', secondRelease, {}, []],
])('a sample %s', (_name, sample, quote, refused) => {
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
    expect(sent).toMatchObject([{ text: '예시 메시지예요', ...quote }, { photoUrls: ['/media/uploaded.jpg'] }]);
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

test('an edit that 1.1.0 stored sends only what the member changed, over a later edit from elsewhere', async () => {
  const [key, { startedFrom }] = Object.entries(secondRelease).find(([each]) => each.includes('/draft/meetup/'));
  await AsyncStorage.setItem(key, JSON.stringify(secondRelease[key]));
  await openMemberStorage(key.split('/')[1]);
  const item = { version: 2, values: { ...startedFrom, capacity: 9 } };
  const write = jest.fn(async () => item);
  const options = { schema: NewMeetup, item, valuesOf: ({ values }) => values, read: async () => item, write };
  const { result } = renderHook(() => useEditForm({ ...options, draftKey: key.split('/draft/')[1] }));
  await act(() => result.current.save(result.current.getValues()));
  expect(write.mock.calls).toEqual([[{ title: '고치던 예시 제목', version: 2 }]]);
});
