import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { api } from './api';
import { reportCrash, startCrashReports } from './crash-reports';

jest.mock('./api', () => ({ api: jest.fn() }));
jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
  close: jest.fn(),
}));

test('a crash before the first answer goes to the remembered DSN, until the server withdraws it', async () => {
  const dsn = 'https://key@sentry.example/1';
  await AsyncStorage.setItem('sentry-dsn', dsn);
  let answer;
  jest.mocked(api).mockReturnValue(new Promise((resolve) => (answer = resolve)));
  startCrashReports();
  const error = new Error('At start');
  reportCrash(error);
  await waitFor(() => expect(Sentry.captureException).toHaveBeenCalledWith(error));
  expect(jest.mocked(Sentry.init).mock.calls).toMatchObject([[{ dsn }]]);

  answer({ sentryDsn: null });
  await waitFor(() => expect(Sentry.close).toHaveBeenCalled());
  expect(await AsyncStorage.getItem('sentry-dsn')).toBeNull();
});
