import type { SignedIn } from '@hanin/contract/auth';
import { socialRoutes, type Provider, type SocialProof } from '@hanin/contract/social';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { readDestination, saveDestination } from '@/navigation/destination';
import { openLink } from '@/navigation/navigate';
import { api } from '@/services/api';
import { RETURN_TO, visitProviderPage } from '@/services/provider-page';
import { enter } from './sign-in';

const STORAGE_KEY = 'social-sign-in';

/** Kept on disk, since the web app is unloaded during the visit and Android may close the phone app. */
interface Departure {
  verifier: string;
  destination: string | null;
}

export async function startSocialSignIn(provider: Provider): Promise<void> {
  const departure: Departure = { verifier: randomUUID() + randomUUID(), destination: readDestination() };
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, departure.verifier);
  const { url } = await api(socialRoutes.start, { body: { provider, returnTo: RETURN_TO, challenge } });
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(departure));
  const returnLink = await visitProviderPage(url);
  if (returnLink) openLink(returnLink);
}

/** Picks up where this device left off. Null if it started no sign-in, or the provider gave no code. */
export async function resumeSocialSignIn(code: string | undefined): Promise<SocialProof | null> {
  const departure: Departure | null = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
  if (!departure) return null;
  saveDestination(departure.destination);
  return code ? { code, verifier: departure.verifier } : null;
}

export async function enterSocially(signedIn: SignedIn): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
  await enter(signedIn);
}
