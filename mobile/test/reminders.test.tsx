import { attendanceRoutes } from '@hanin/contract/attendances';
import { meetupRoutes } from '@hanin/contract/meetups';
import { addDays, localDay } from '@hanin/contract/time';
import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from '@/features/auth/session';
import { launchApp, sampleMember } from './app';

const mockDevice = { status: 'undetermined', scheduled: [], shown: [], onTap: null };

jest.mock('expo-notifications', () => {
  const status = () => ({ status: mockDevice.status, granted: mockDevice.status === 'granted' });
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: () => undefined,
    setNotificationChannelAsync: async () => undefined,
    getPermissionsAsync: async () => status(),
    requestPermissionsAsync: async () => {
      mockDevice.status = 'granted';
      return status();
    },
    scheduleNotificationAsync: async ({ content, trigger }) =>
      void mockDevice[trigger?.date ? 'scheduled' : 'shown'].push(content),
    cancelAllScheduledNotificationsAsync: async () => void (mockDevice.scheduled = []),
    dismissAllNotificationsAsync: async () => void (mockDevice.shown = []),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse: () => undefined,
    addNotificationResponseReceivedListener: (listener) => {
      mockDevice.onTap = listener;
      return { remove: () => undefined };
    },
  };
});

const about = (contents, meetup) => contents.filter(({ data }) => data.link === `/meetups/${meetup.id}`);
const expectReminders = (meetup, count: number) =>
  waitFor(() => expect(about(mockDevice.scheduled, meetup)).toHaveLength(count));

test('reminders follow joining, leaving, a cancellation and signing out, and a tap opens the meetup', async () => {
  const [host, guest] = [await sampleMember('resident'), await sampleMember('traveller')];
  const app = await launchApp(guest.token, '/profile');
  await screen.findByLabelText('프로필 수정');

  async function joinNewMeetup() {
    const meetup = await host.call(meetupRoutes.create, {
      body: {
        type: 'oneOff',
        category: 'food',
        title: '미리 알림을 받을 저녁',
        regionId: 'de-berlin',
        startLocal: `${addDays(localDay(Date.now(), 'UTC'), 3)}T19:00`,
        durationMin: 60,
        capacity: 4,
        autoAccept: true,
        placeName: '역 앞',
        lat: 52.5,
        lng: 13.4,
      },
    });
    const seat = await guest.call(attendanceRoutes.join, { body: { meetupId: meetup.id } });
    await expectReminders(meetup, 2);
    return { id: meetup.id, seat };
  }
  const [left, cancelled, kept] = [await joinNewMeetup(), await joinNewMeetup(), await joinNewMeetup()];

  await guest.call(attendanceRoutes.leave, { params: { id: left.seat.id } });
  await expectReminders(left, 0);
  await host.call(meetupRoutes.cancel, { params: { id: cancelled.id } });
  await expectReminders(cancelled, 0);
  await expectReminders(kept, 2);

  await waitFor(() => expect(about(mockDevice.shown, cancelled)).toHaveLength(1));
  const [content] = about(mockDevice.shown, cancelled);
  await act(async () => mockDevice.onTap({ notification: { request: { content } } }));
  expect(app.getPathname()).toBe(`/meetups/${cancelled.id}`);

  await act(signOut);
  await waitFor(() => expect([mockDevice.scheduled, mockDevice.shown]).toEqual([[], []]));
});
