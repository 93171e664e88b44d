import { expect, jest, test } from '@jest/globals';
import { Share } from 'react-native';
import { SERVER_URL } from './server-url';
import { shareLink } from './share';
import { sharedUrl } from './shared-url';

test('the share sheet gets the link inside the message, which is all that Android passes on', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await shareLink('순두부 번개', sharedUrl('meetups', 'a'));
  expect(share).toHaveBeenCalledWith({ message: `순두부 번개\n${SERVER_URL}/meetups/a` });
});
