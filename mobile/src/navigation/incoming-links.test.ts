import { expect, jest, test } from '@jest/globals';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { followIncomingLinks } from './incoming-links';

test('a link opens once, even if Android rebuilds the app in the same process', () => {
  jest.mocked(getLinkingURL).mockReturnValue('hanin://chats');
  jest.mocked(clearInitialURL).mockImplementation(() => void jest.mocked(getLinkingURL).mockReturnValue(null));
  const open = jest.fn();
  followIncomingLinks(open)();
  followIncomingLinks(open)();
  expect(open.mock.calls).toEqual([['hanin://chats']]);
});
