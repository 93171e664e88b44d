import { passwordRoutes } from '@hanin/contract/passwords';
import { afterEach, expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { signInWithToken, currentSignIn } from '@/services/sign-in';
import { socket, stayConnected } from '@/services/socket';
import { newMember } from './app';

let stop: () => void;
afterEach(() => stop());

/** Leaves the app with a token that a change of password has ended, and gives the new one. */
async function changePasswordElsewhere(): Promise<string> {
  const member = await newMember();
  await signInWithToken(member.token);
  const body = { password: process.env.DEMO_PASSWORD, newPassword: 'a different long phrase' };
  return (await member.call(passwordRoutes.change, { body })).token;
}

test('the refusal of a token signs out', async () => {
  await changePasswordElsewhere();
  stop = stayConnected();
  await waitFor(() => expect(currentSignIn()).toBeNull());
});

test('the refusal of a token that has since been replaced does not', async () => {
  const token = await changePasswordElsewhere();
  stop = stayConnected();
  // The old token has just been sent when another tab hands over the new one.
  socket.io.once('open', () => void signInWithToken(token));
  await waitFor(() => expect(socket.connected).toBe(true));
  expect(currentSignIn()?.token).toBe(token);
});
