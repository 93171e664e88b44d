import { Dimensions, useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether the window has room for a side rail, a list beside its detail, and dialogs. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** The same, outside a component. */
export function isWideNow(): boolean {
  return Dimensions.get('window').width >= WIDE_FROM;
}
