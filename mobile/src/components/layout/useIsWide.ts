import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether the window has room for a side rail, a list beside its detail, and dialogs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}
