import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';
import { remindersFor } from '@/features/notifications/reminders';

const mockApp = { inExpoGo: false, libraryLoads: 0, library: null };

jest.mock('expo', () => ({ isRunningInExpoGo: () => mockApp.inExpoGo }));
jest.mock('expo-notifications', () => {
  mockApp.libraryLoads += 1;
  return mockApp.library;
});

let pushService;
let device;
beforeEach(() => {
  jest.resetModules();
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  const library = jest.requireActual('../../__mocks__/expo-notifications');
  Object.assign(mockApp, { inExpoGo: false, libraryLoads: 0, library });
  device = Object.assign(library.device, { status: 'granted' });
  ({ pushService } = jest.requireActual('./push'));
});

const NOW = Date.parse('2027-02-04T00:00Z');
const dinner = {
  meetupId: 'a',
  title: '순두부 번개',
  startAt: '2027-02-06T02:00:00.000Z',
  timeZone: 'America/Los_Angeles',
};
const alert = { title: '모임 소식', body: '승인됐어요', link: '/meetups/a', inboxId: 'n1' };

test('the library loads on first use, and never in Expo Go on Android', async () => {
  expect(mockApp.libraryLoads).toBe(0);
  mockApp.inExpoGo = true;
  await pushService.present(alert);
  const works = Platform.OS === 'ios';
  expect([mockApp.libraryLoads, await pushService.register()]).toEqual(works ? [1, 'granted'] : [0, 'unsupported']);
});

test('permission is asked once, and nothing is raised without it', async () => {
  Object.assign(device, { status: 'undetermined', answer: 'denied' });
  expect([await pushService.register(), await pushService.register(), device.timesAsked]).toEqual([
    'denied',
    'denied',
    1,
  ]);
  await pushService.present(alert);
  await pushService.schedule(remindersFor([dinner], 'ko', NOW));
  expect([...device.shown, ...device.scheduled]).toEqual([]);
});

test('a tap gives its link, also the tap that started the app, and only once', async () => {
  await pushService.present(alert);
  device.tap(device.shown[0]);
  const opened = jest.fn();
  pushService.onReceive(opened)();
  pushService.onReceive(opened);
  expect(opened.mock.calls).toEqual([[{ link: '/meetups/a', inboxId: 'n1' }]]);
  device.tap({ content: { data: { link: '/rooms/b' } } });
  expect(opened).toHaveBeenLastCalledWith({ link: '/rooms/b' });
});

test('reminders fall a day and two hours before, in the words of the region’s clock', async () => {
  await pushService.schedule(remindersFor([dinner], 'ko', NOW));
  expect(device.scheduled.map(({ trigger, content }) => [new Date(trigger.date).toISOString(), content.body])).toEqual([
    ['2027-02-05T02:00:00.000Z', '2월 5일 (금) 오후 6:00에 만나요.'],
    ['2027-02-06T00:00:00.000Z', '2월 5일 (금) 오후 6:00에 시작해요.'],
  ]);
});

test('an overdue reminder that the phone still holds is kept, and one that it raised is not repeated', async () => {
  async function scheduleAt(instant) {
    jest.mocked(Date.now).mockReturnValue(Date.parse(instant));
    await pushService.schedule(remindersFor([dinner], 'ko', Date.now()));
    return device.scheduled.length;
  }
  expect([await scheduleAt('2027-02-04T00:00Z'), await scheduleAt('2027-02-05T02:10Z')]).toEqual([2, 2]);
  device.scheduled.shift();
  expect([await scheduleAt('2027-02-05T23:00Z'), await scheduleAt('2027-02-06T02:01Z')]).toEqual([1, 0]);
});

test('a new schedule replaces the old, and a sign-out wins over one that is under way', async () => {
  await pushService.schedule(remindersFor([dinner, { ...dinner, meetupId: 'b' }], 'ko', NOW));
  await pushService.schedule(remindersFor([dinner], 'ko', NOW));
  expect(device.scheduled.map(({ content }) => content.data.link)).toEqual(['/meetups/a', '/meetups/a']);
  await Promise.all([pushService.schedule(remindersFor([dinner], 'ko', NOW)), pushService.clear()]);
  expect([...device.shown, ...device.scheduled]).toEqual([]);
});
