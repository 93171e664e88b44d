import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { saveToken } from '@/services/token-store';
import { App } from '@/shell/App';
import { currentAddress, newMeetup, newMember } from './app';

test('a shared HTTPS link starts the app at its meetup, and keeps its query', async () => {
  const [host, guest] = await Promise.all([newMember(), newMember()]);
  const meetup = await newMeetup(host);
  const address = `/meetups/${meetup.id}?invite=sample-token`;
  await saveToken(guest.token);
  jest.mocked(getLinkingURL).mockReturnValue(`https://hanin.example${address}`);
  render(<App />);

  await screen.findByRole('heading', { name: meetup.title });
  expect(currentAddress()).toBe(address);
});
