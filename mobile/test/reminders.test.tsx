import { attendanceRoutes } from '@hanin/contract/attendances';
import { meetupRoutes } from '@hanin/contract/meetups';
import { expect, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { device } from 'expo-notifications';
import { signOut } from '@/features/auth/sign-in';
import { currentAddress, launchApp, newMeetup, sampleMember } from './app';

const about = (requests, meetup) => requests.filter(({ content }) => content.data.link === `/meetups/${meetup.id}`);
const expectReminders = (meetup, count: number) =>
  waitFor(() => expect(about(device.scheduled, meetup)).toHaveLength(count));

test('reminders follow joining, leaving, a cancellation and signing out, and a tap opens the meetup', async () => {
  const [host, guest] = [await sampleMember('resident'), await sampleMember('traveller')];
  await launchApp(guest.token, '/profile');
  await screen.findByLabelText('프로필 수정');

  async function joinNewMeetup() {
    const meetup = await newMeetup(host);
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

  await waitFor(() => expect(about(device.shown, cancelled)).toHaveLength(1));
  await act(async () => device.tap(about(device.shown, cancelled)[0]));
  expect(currentAddress()).toBe(`/meetups/${cancelled.id}`);

  await act(signOut);
  await waitFor(() => expect([device.scheduled, device.shown]).toEqual([[], []]));
});
