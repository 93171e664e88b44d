import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsSignedIn } from '@/services/session';

export function AuthLayout(): ReactElement {
  if (useIsSignedIn()) return <Redirect href="/" />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
