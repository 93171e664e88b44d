import { expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { onNetworkChange } from './network';

test('leaving Wi-Fi for mobile data is a break and a return, and a change of signal is not', () => {
  const heard: boolean[] = [];
  onNetworkChange((connected) => heard.push(connected));
  const [report] = jest.mocked(NetInfo.addEventListener).mock.calls[0];
  for (const type of ['wifi', 'wifi', 'cellular', 'none', 'wifi']) report({ type, isConnected: type !== 'none' });
  expect(heard).toEqual([true, true, false, true, false, true]);
});
