import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { cleanUpOnSignOut } from '@/features/auth/after-sign-out';
import { LanguageSync } from '@/features/settings/LanguageSync';
import { restoreLanguage } from '@/i18n/language';
import { watchConnectivity } from '@/services/connectivity';
import { startCrashReports } from '@/services/crash-reports';
import { prepareOfflineStart } from '@/services/offline-start';
import { persistOptions, queryClient } from '@/services/query-client';
import { followOtherTabs, restoreSignIn, useSignInState } from '@/services/sign-in';
import { useFontsReady } from '@/theme/fonts';
import { PaletteContext, paletteFor } from '@/theme/styles';
import { Navigator } from './Navigator';
import { PlatformProviders } from './Providers';
import { SignedInApp } from './SignedInApp';

void SplashScreen.preventAutoHideAsync();
watchConnectivity();
followOtherTabs();
cleanUpOnSignOut();

/** Holds the splash screen until the sign-in, language and font are ready. */
export function AppFrame(): ReactElement | null {
  const palette = paletteFor(useColorScheme());
  const memberId = useSignInState(({ signIn }) => signIn?.userId);
  const [isRestored, setRestored] = useState(false);
  const isReady = useFontsReady() && isRestored;

  useEffect(() => {
    void Promise.allSettled([restoreSignIn(), restoreLanguage()]).then(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    prepareOfflineStart();
  }, [isReady]);
  useEffect(startCrashReports, []);
  if (!isReady) return null;

  return (
    <PaletteContext value={palette}>
      <PlatformProviders>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <StatusBar style="auto" />
          {memberId !== undefined && <LanguageSync />}
          {memberId ? <SignedInApp key={memberId} /> : <Navigator viewer="visitor" />}
        </PersistQueryClientProvider>
      </PlatformProviders>
    </PaletteContext>
  );
}
