import { meetupRoutes } from '@hanin/contract/meetups';
import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { endSignIn } from '@/services/sign-in';
import { launchApp, newMeetup, newMember } from './app';

async function openNotice() {
  fireEvent.press(await screen.findByLabelText('메뉴'));
  fireEvent.press(await screen.findByText('채팅방 공지'));
}

async function hostAMeetup() {
  const host = await newMember();
  const { id } = await newMeetup(host);
  await launchApp(host.token, `/meetups/${id}`);
  await screen.findByText('역 앞');
  return (text: string) => host.call(meetupRoutes.pinNotice, { params: { id }, body: { text } });
}

afterEach(() => endSignIn({ forget: true }));

test("the notice's form starts from the notice as it is now", async () => {
  const pin = await hostAMeetup();
  await pin('2번 출구에서 만나요');
  await openNotice();
  await screen.findByDisplayValue('2번 출구에서 만나요');
  fireEvent.press(screen.getByLabelText('닫기'));

  await pin('5번 출구로 바뀌었어요');
  await openNotice();
  await screen.findByDisplayValue('5번 출구로 바뀌었어요');
});

test('a host is told when the notice cannot be loaded', async () => {
  await hostAMeetup();
  const realFetch = fetch;
  const failing = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation((url, init) => (url.includes('/rooms/') ? Promise.reject(new Error()) : realFetch(url, init)));
  await openNotice();
  expect(await screen.findByText(/^서버에 연결할 수 없어요/)).toBeTruthy();
  failing.mockRestore();
});
