import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsSignedIn } from '@/services/session';
import { useDestination } from './destination';

export function AuthLayout(): ReactElement {
  const { href } = useDestination();
  if (useIsSignedIn()) return <Redirect href={href ?? '/'} withAnchor />;
  return <Stack screenOptions={{ headerShown: false }} />;
}
