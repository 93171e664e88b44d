import { createNativeStackNavigator } from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

/** Only the web app moves its tabs to the side. */
export function useHasSideRail(): boolean {
  return false;
}
