import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Shrinks its content above the keyboard, also on edge-to-edge Android, where the window no longer does. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

/** The height of a submit bar, with room for a field's hint. */
const CLEARANCE = 110;

/** Scrolls the focused field into what the keyboard and the submit bar leave visible. */
export function FieldScroller(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} {...props} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
