import { SOCIAL_RETURN_SCREEN } from '@hanin/contract/social';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const RETURN_TO = 'phone';

/** Opens a sign-in provider's page in the system browser. Gives the link back to the app, if the caller must open it. */
export async function openProviderPage(url: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, createURL(SOCIAL_RETURN_SCREEN));
  // Android also delivers it as an incoming link, which the app opens by itself. iOS hands it to this call alone.
  return result.type === 'success' && Platform.OS === 'ios' ? result.url : null;
}
