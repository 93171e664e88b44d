import { meetupRoutes } from '@hanin/contract/meetups';
import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { currentAddress, launchApp, sampleMember } from './app';

test('a link opened while signed out leads to its meetup after sign-in, with Home behind it', async () => {
  const { user, call } = await sampleMember('resident');
  const [meetup] = (await call(meetupRoutes.list, { query: { regionId: user.currentRegionId } })).items;
  await launchApp(null, `/meetups/${meetup.id}`);

  fireEvent.press(await screen.findByLabelText('이미 회원이면 로그인'));
  fireEvent.changeText(await screen.findByLabelText('이메일'), 'resident@sample.example');
  fireEvent.changeText(screen.getByLabelText('비밀번호'), process.env.DEMO_PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: '로그인' }));

  await screen.findByRole('heading', { name: meetup.title });
  expect(currentAddress()).toBe(`/meetups/${meetup.id}`);
  fireEvent.press(screen.getByLabelText('뒤로'));
  await waitFor(() => expect(currentAddress()).toBe('/'));
});
