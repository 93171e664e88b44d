import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
/** The background check reads the token while the phone is locked. A backup never carries it to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const SIGNED_IN_HERE = 'signed-in-here';
/** Version 1.0.0 wrote no marker, but it always stored its offline cache under this key. */
const OFFLINE_CACHE = 'queries';

/** iOS keeps the keychain when an app is deleted, but not the app's files. A token without them is a leftover. */
async function isLeftFromEarlierInstall(): Promise<boolean> {
  const keys = await AsyncStorage.getAllKeys();
  return !keys.includes(SIGNED_IN_HERE) && !keys.includes(OFFLINE_CACHE);
}

export async function loadToken(): Promise<string | null> {
  const token = await SecureStore.getItemAsync(KEY);
  if (!token || !(await isLeftFromEarlierInstall())) return token;
  await saveToken(null);
  return null;
}

export async function saveToken(token: string | null): Promise<void> {
  if (!token) return SecureStore.deleteItemAsync(KEY);
  await AsyncStorage.setItem(SIGNED_IN_HERE, 'yes');
  await SecureStore.setItemAsync(KEY, token, OPTIONS);
}

/** A phone runs one copy of the app, so nothing else changes the token. */
export function onTokenChangedElsewhere(_listener: (token: string | null) => void): void {}
