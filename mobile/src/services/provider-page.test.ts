import { beforeEach, expect, jest, test } from '@jest/globals';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { openProviderPage } from './provider-page';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { Bare: 'bare', Standalone: 'standalone', StoreClient: 'storeClient' },
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'hanin' } },
}));

const PAGE = 'https://provider.example/authorize';
const browser = jest.mocked(openAuthSessionAsync);
beforeEach(() => void jest.clearAllMocks());

test('the return screen is opened once: by the caller on iOS, and by the link itself on Android', async () => {
  browser.mockResolvedValue({ type: 'success', url: 'hanin://social?code=a-b_c' });
  const link = await openProviderPage(PAGE);
  expect(browser).toHaveBeenCalledWith(PAGE, 'hanin://social');
  expect(link).toBe(Platform.OS === 'ios' ? 'hanin://social?code=a-b_c' : null);
});

test('closing the browser leaves the member where they were', async () => {
  browser.mockResolvedValue({ type: 'cancel' } as never);
  expect(await openProviderPage(PAGE)).toBeNull();
});
