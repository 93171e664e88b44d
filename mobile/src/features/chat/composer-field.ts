import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** On a phone, Enter makes a new line and the button sends. */
export function useSendOnEnter(_input: RefObject<TextInput | null>, _send: (text: string) => void): void {}

/** A phone's multiline field grows by itself. */
export function useFitToText(_input: RefObject<TextInput | null>, _text: string): void {}
