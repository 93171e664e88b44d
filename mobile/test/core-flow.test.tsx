import { attendanceRoutes } from '@hanin/contract/attendances';
import { chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { currentAddress, launchApp, newMember, sampleMember } from './app';

const press = async (label: string) => fireEvent.press(await screen.findByLabelText(label));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);

test('a host creates a meetup, approves a request and chats, through the native twins', async () => {
  const [host, guest] = [await sampleMember('resident'), await sampleMember('planner')];
  await launchApp(host.token, '/meetups');

  await press('모임 만들기');
  await type('제목', `${Platform.OS}에서 여는 저녁 번개`);
  await type('장소 이름', '역 앞 국밥집');
  // Without the operator's key, Android shows the app's own map.
  if (Platform.OS === 'android') {
    const map = await screen.findByLabelText('만날 위치');
    fireEvent(map, 'layout', { nativeEvent: { layout: { width: 350 } } });
    await waitFor(() => screen.UNSAFE_getByProps({ content: '베를린 중심' }));
    const touch = { nativeEvent: { locationX: 140, locationY: 110, pageX: 160, pageY: 500, touches: [] } };
    fireEvent(map, 'responderGrant', touch);
    fireEvent(map, 'responderRelease', touch);
  } else
    fireEvent(screen.UNSAFE_getByType('MapView'), 'press', {
      nativeEvent: { coordinate: { latitude: 52.5, longitude: 13.4 } },
    });
  await press('모임 열기');
  await screen.findByText('역 앞 국밥집');
  const id = currentAddress().split('/').at(-1);

  await press('참가자 관리');
  await guest.call(attendanceRoutes.join, { body: { meetupId: id } });
  await press('승인');
  await screen.findByText(/님을 승인했어요/);
  await press('뒤로');
  await press('채팅 열기');
  await type('메시지 보내기', '어서 오세요');
  await press('전송');

  const { chatId } = await guest.call(meetupRoutes.detail, { params: { id } });
  await waitFor(async () =>
    expect((await guest.call(chatRoutes.messages, { params: { id: chatId } })).items.at(-1).text).toBe('어서 오세요'),
  );
});

test('a planner who looks at another city keeps their destination', async () => {
  const planner = await newMember({ status: 'planning', homeRegionId: 'kr-seoul' });
  await launchApp(planner.token);
  await screen.findByText('도착했어요');
  await press('도시 바꾸기: 베를린');
  await type('도시 검색', '파리');
  fireEvent.press((await screen.findAllByText('파리'))[0]);
  await screen.findByLabelText('도시 바꾸기: 파리');
  await waitFor(async () => expect(await planner.call(memberRoutes.me)).toMatchObject({ currentRegionId: 'fr-paris' }));
  const me = await planner.call(memberRoutes.update, { body: { currentRegionId: 'de-berlin' } });
  expect(me).toMatchObject({ standing: 'planning' });
});
