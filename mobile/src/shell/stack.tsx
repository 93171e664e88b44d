import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const Stack = createNativeStackNavigator();

/** A phone's tab navigator hides the other tabs by itself. */
export const tabLayout: ((tab: { children: ReactElement }) => ReactElement) | undefined = undefined;

/** Only the web app moves its tabs to the side. */
export function useHasSideRail(): boolean {
  return false;
}
