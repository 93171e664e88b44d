import type { ReactNode } from 'react';

/** The page's viewport setting already resizes it for the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export { ScrollView as FieldScroller } from 'react-native';
