import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

export function loadToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY);
}

export function saveToken(token: string | null): Promise<void> {
  return token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);
}

/** A phone runs one copy of the app, so nothing else changes the token. */
export function onTokenChangedElsewhere(_listener: (token: string | null) => void): void {}
