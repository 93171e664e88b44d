import { SOCIAL_RETURN_SCREEN } from '@hanin/contract/social';
import { createURL, parse } from 'expo-linking';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export const RETURN_TO = 'phone';

/** Opens a sign-in provider's page in the system browser, which comes back to the app's return screen. */
export async function visitProviderPage(url: string): Promise<void> {
  const result = await openAuthSessionAsync(url, createURL(SOCIAL_RETURN_SCREEN));
  // Android delivers the address as a link, which the router opens by itself. iOS hands it to this call alone.
  if (result.type === 'success' && Platform.OS === 'ios')
    router.push({ pathname: `/${SOCIAL_RETURN_SCREEN}`, params: parse(result.url).queryParams ?? {} });
}
