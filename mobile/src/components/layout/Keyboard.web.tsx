import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** The page's viewport setting already resizes it for the keyboard. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** It takes the focus, so that a page of text without controls can be scrolled with the arrow keys. */
export function FieldScroller(props: ScrollViewProps): ReactElement {
  return <ScrollView tabIndex={0} {...props} />;
}
