import { authRoutes } from '@hanin/contract/auth';
import { moderationRoutes } from '@hanin/contract/moderation';
import { safetyRoutes } from '@hanin/contract/safety';
import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { device } from 'expo-notifications';
import { finishSignIn, signOut } from '@/features/auth/sign-in';
import { socketTransport } from '@/features/chat/socket-transport';
import { endSignIn } from '@/services/sign-in';
import { launchApp, newMeetup, newMember, sampleMember } from './app';

let mockHeld: string[] = [];
jest.mock('@/features/media/held-photos', () => ({
  heldUri: async (key) => key,
  dropHeld: async (shouldDrop) => void (mockHeld = mockHeld.filter((key) => !shouldDrop(key))),
}));
let mockCache = new Set();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function (_parent, name) {
    return { exists: mockCache.has(name), delete: () => mockCache.delete(name) };
  },
}));
jest.mock('@/features/media/pick-photos', () => ({ pickPhotos: async () => ['held:photo'] }));

afterEach(() => endSignIn({ forget: true }));

test("a member's open menu closes when their sign-in ends", async () => {
  const [member, other] = [await newMember(), await newMember()];
  await launchApp(member.token, `/users/${other.user.id}`);
  fireEvent.press(await screen.findByLabelText('메뉴'));
  await screen.findByText(`${other.user.nickname} 님 차단`);

  await member.call(authRoutes.signOutEverywhere);
  await screen.findByLabelText('이메일로 시작하기');
  expect(screen.queryByText(`${other.user.nickname} 님 차단`)).toBeNull();
});

test('signing out removes the photos that the member picked or saw', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await launchApp((await newMember()).token, '/profile');
  await screen.findByLabelText('프로필 수정');
  mockHeld = ['photo'];
  mockCache = new Set(['exports', 'ImagePicker', 'fonts']);

  await act(signOut);
  expect(mockHeld).toEqual([]);
  expect([...mockCache]).toEqual(['fonts']);
  expect(clearDiskCache).toHaveBeenCalled();
});

test("an upload that outlasts its sender's sign-in stays out of the next member's outbox", async () => {
  const [sender, peer, next] = [await newMember(), await newMember(), await newMember()];
  let finishUpload;
  jest.spyOn(socketTransport, 'upload').mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  await launchApp(sender.token, `/rooms/with/${peer.user.id}`);
  fireEvent.press(await screen.findByLabelText('사진 보내기'));
  await waitFor(() => expect(socketTransport.upload).toHaveBeenCalled());

  await act(signOut);
  await act(() => finishSignIn(next));
  await act(async () => finishUpload('/media/late.jpg'));
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('/outbox/'))).toEqual([]);
});

test('a ban withdraws the reminders', async () => {
  const [member, reporter, moderator] = [await newMember(), await newMember(), await sampleMember('moderator')];
  await newMeetup(member);
  await launchApp(member.token, '/profile');
  await waitFor(() => expect(device.scheduled).toHaveLength(2));

  const targetId = member.user.id;
  await reporter.call(safetyRoutes.report, { body: { targetType: 'user', targetId, reason: 'scam' } });
  const { items } = await moderator.call(moderationRoutes.queue, { query: { targetType: 'user' } });
  const { id } = items.find((item) => item.targetId === targetId);
  await moderator.call(moderationRoutes.decide, { params: { id }, body: { action: 'ban', reason: 'scam' } });

  await screen.findByText('이용이 영구 정지됐어요');
  await waitFor(() => expect(device.scheduled).toEqual([]));
});
