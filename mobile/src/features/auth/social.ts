import type { SignedIn } from '@hanin/contract/auth';
import { socialRoutes, type Provider, type SocialProof } from '@hanin/contract/social';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { confirm } from '@/components/overlays/store';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { readDestination, saveDestination } from '@/navigation/destination';
import { openLink } from '@/navigation/navigate';
import { api } from '@/services/api';
import { isInsideKakaoTalk, openOutsideKakaoTalk } from '@/services/kakaotalk';
import { RETURN_TO, openProviderPage } from '@/services/provider-page';
import { finishSignIn } from './sign-in';

const strings = defineStrings({
  title: ['브라우저에서 계속할까요?', 'Continue in your browser?'],
  message: [
    '카카오톡 안에서는 Google로 로그인할 수 없어요. 브라우저가 열리면 같은 버튼을 한 번 더 눌러 주세요.',
    'Google does not allow signing in inside KakaoTalk. When your browser opens, tap the same button again.',
  ],
  open: ['브라우저로 열기', 'Open in browser'],
});

const STORAGE_KEY = 'social-sign-in';

/** Kept on disk, since the web app is unloaded while the provider's page is open, and Android may close the phone app. */
interface PendingSignIn {
  verifier: string;
  destination: string | null;
}

/** The browser shares no storage with KakaoTalk, so the sign-in starts afresh there, from the link that was shared. */
async function offerBrowser(): Promise<void> {
  const t = stringsNow(strings);
  if (await confirm({ title: t('title'), message: t('message'), confirmLabel: t('open') })) {
    openOutsideKakaoTalk(readDestination() ?? window.location.href);
  }
}

export async function startSocialSignIn(provider: Provider): Promise<void> {
  if (provider === 'google' && isInsideKakaoTalk()) return offerBrowser();
  const pending: PendingSignIn = { verifier: randomUUID() + randomUUID(), destination: readDestination() };
  const challenge = await digestStringAsync(CryptoDigestAlgorithm.SHA256, pending.verifier);
  const { url } = await api(socialRoutes.start, { body: { provider, returnTo: RETURN_TO, challenge } });
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(pending));
  const returnLink = await openProviderPage(url);
  if (returnLink) openLink(returnLink);
}

/** Picks up where this device left off. Null if it started no sign-in, or the provider gave no code. */
export async function resumeSocialSignIn(code: string | undefined): Promise<SocialProof | null> {
  const pending: PendingSignIn | null = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null');
  if (!pending) return null;
  saveDestination(pending.destination);
  return code ? { code, verifier: pending.verifier } : null;
}

export async function finishSocialSignIn(signedIn: SignedIn): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
  await finishSignIn(signedIn);
}
