import { memberRoutes } from '@hanin/contract/members';
import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadToken } from '@/services/token-store';
import { launchApp, sampleMember } from './app';

test('signing out from Settings empties the keychain and ends the token', async () => {
  const member = await sampleMember('resident');
  await launchApp(member.token, '/settings');
  fireEvent.press(await screen.findByText('로그아웃'));
  fireEvent.press(await screen.findByText('이 기기에서 로그아웃'));

  await screen.findByLabelText('이메일로 시작하기');
  expect(await loadToken()).toBeNull();
  await waitFor(() => expect(member.call(memberRoutes.me)).rejects.toThrow('unauthenticated'));
});
