import { randomUUID } from 'node:crypto';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { authRoutes } from '@hanin/contract/auth';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, scheduler } from 'expo-background-task';
import { device } from 'expo-notifications';
import { Platform } from 'react-native';
import { io } from 'socket.io-client';
import { pushService } from '@/services/push';
import { SERVER_URL } from '@/services/server-url';
import { endSignIn } from '@/services/sign-in';
import { saveToken } from '@/services/token-store';
import { currentAddress, launchApp, newMeetup, newMember } from './app';

const shown = () => device.shown.map(({ content }) => content.body);
const join = (member, meetup) => member.call(attendanceRoutes.join, { body: { meetupId: meetup.id } });
const naming = (member) => expect.stringContaining(member.user.nickname);

/** A phone that has a member's token in its keychain, and no screen or session in memory. */
async function memberWithClosedApp() {
  const member = await newMember();
  await endSignIn({ forget: true });
  await saveToken(member.token);
  await pushService.setBackgroundChecks(true);
  device.status = 'granted';
  return member;
}

async function say(from, to, text) {
  const socket = io(SERVER_URL, { forceNew: true, transports: ['websocket'], auth: { token: from.token } });
  const { message } = await socket.emitWithAck(chatEvents.send.name, {
    clientId: randomUUID(),
    toUserId: to.user.id,
    text,
  });
  socket.close();
  return message;
}

test('a closed app raises each piece of news once, sets the badge, and honours mutes and blocks', async () => {
  const host = await memberWithClosedApp();
  const [guest, muted, blocked] = await Promise.all([newMember(), newMember(), newMember()]);
  await join(guest, await newMeetup(host));
  await say(guest, host, '몇 번 출구인가요?');
  const { roomId } = await say(muted, host, '알림을 끈 방');
  await host.call(chatRoutes.mute, { params: { id: roomId }, body: { muted: true } });
  await say(blocked, host, '차단한 사람');
  await host.call(blockRoutes.block, { body: { userId: blocked.user.id } });

  const requests = jest.spyOn(globalThis, 'fetch');
  expect(await scheduler.runTasks()).toEqual([BackgroundTaskResult.Success]);
  expect(requests).toHaveBeenCalledTimes(1);
  requests.mockRestore();
  expect(shown()).toEqual(['몇 번 출구인가요?', naming(guest)]);
  expect(device.badge).toBe(Platform.OS === 'ios' ? 2 : 0);

  await say(guest, host, '찾았어요');
  await Promise.all([scheduler.runTasks(), scheduler.runTasks()]);
  expect(shown().slice(2)).toEqual(['찾았어요']);
});

test('reminders follow a cancellation, and a check that fails loses nothing', async () => {
  const [guest, host] = [await memberWithClosedApp(), await newMember()];
  const meetup = await newMeetup(host);
  await join(guest, meetup);
  await scheduler.runTasks();
  await host.call(meetupRoutes.cancel, { params: { id: meetup.id } });

  jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new TypeError('Network request failed'));
  expect(await scheduler.runTasks()).toEqual([BackgroundTaskResult.Failed]);
  expect(device.scheduled).toHaveLength(2);

  await scheduler.runTasks();
  expect([device.scheduled, shown()]).toEqual([[], [expect.stringContaining('취소')]]);
});

test('many notifications share one alert, and a sign-out from another device withdraws everything', async () => {
  const [host, guest] = [await memberWithClosedApp(), await newMember()];
  const others = await Promise.all([newMember(), newMember()]);
  for (const meetup of [await newMeetup(host), await newMeetup(host)])
    for (const member of [guest, ...others]) await join(member, meetup);
  await scheduler.runTasks();
  expect([shown().length, shown()[0]]).toEqual([6, '알림 1개가 더 있어요.']);

  await host.call(authRoutes.signOutEverywhere);
  await scheduler.runTasks();
  expect([device.shown, device.scheduled, device.badge, scheduler.registered.size]).toEqual([[], [], 0, 0]);
});

test('a tap on an alert starts the app at its screen, and live news is not repeated by the next check', async () => {
  const [host, first, second] = [await memberWithClosedApp(), await newMember(), await newMember()];
  const meetup = await newMeetup(host);
  await join(first, meetup);
  await scheduler.runTasks();
  const [alert] = device.shown;
  device.tap(alert);
  scheduler.registered.clear();

  await launchApp(host.token);
  await screen.findAllByText(first.user.nickname);
  expect(currentAddress()).toBe(alert.content.data.link);
  await waitFor(() => expect([device.badge, scheduler.registered.size]).toEqual([0, 1]));

  await join(second, meetup);
  await waitFor(() => expect(shown()).toEqual([naming(first), naming(second)]));
  await scheduler.runTasks();
  expect(shown()).toHaveLength(2);
});
