import { beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { loadToken, saveToken } from './token-store';

beforeEach(() => AsyncStorage.clear());

test('a reinstall starts signed out, although the keychain outlived the app', async () => {
  await saveToken('earlier');
  expect(await loadToken()).toBe('earlier');
  await AsyncStorage.clear();
  expect([await loadToken(), await SecureStore.getItemAsync('token')]).toEqual([null, null]);
});

test('an upgrade from 1.0.0 stays signed in', async () => {
  await SecureStore.setItemAsync('token', 'from 1.0.0');
  await AsyncStorage.setItem('queries', '{}');
  expect(await loadToken()).toBe('from 1.0.0');
});
