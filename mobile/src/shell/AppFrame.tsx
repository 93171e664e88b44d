import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { LanguageSync } from '@/features/settings/LanguageSync';
import { startCrashReports } from '@/services/crash-reports';
import { keepQueriesSaved, queryClient } from '@/services/query-client';
import { useSignInState } from '@/services/sign-in';
import { PaletteContext, paletteFor } from '@/theme/styles';
import { Navigator } from './Navigator';
import { PlatformProviders } from './Providers';
import { SignedInApp } from './SignedInApp';

export function AppFrame(): ReactElement {
  const palette = paletteFor(useColorScheme());
  const memberId = useSignInState(({ signIn }) => signIn?.userId);
  useEffect(keepQueriesSaved, []);
  useEffect(startCrashReports, []);

  return (
    <PaletteContext value={palette}>
      <PlatformProviders>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          {memberId !== undefined && <LanguageSync />}
          {memberId ? <SignedInApp key={memberId} /> : <Navigator viewer="visitor" />}
        </QueryClientProvider>
      </PlatformProviders>
    </PaletteContext>
  );
}
