import * as SecureStore from 'expo-secure-store';

const KEY = 'token';
/** iOS may start the app while the phone is locked. The token also stays out of a backup's restore to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function loadToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function saveToken(token: string | null): Promise<void> {
  return token ? SecureStore.setItemAsync(KEY, token, OPTIONS) : SecureStore.deleteItemAsync(KEY);
}

/** A phone runs one copy of the app, so nothing else changes the token. */
export function onTokenChangedElsewhere(_listener: (token: string | null) => void): void {}
