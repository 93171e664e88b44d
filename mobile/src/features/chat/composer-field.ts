import type { RefObject } from 'react';
import type { TextInputInstance } from 'react-native';

/** On a phone, Enter makes a new line and the button sends. */
export function useSendOnEnter(_input: RefObject<TextInputInstance | null>, _send: (text: string) => void): void {}

/** A phone's multiline field grows by itself. */
export function useFitToText(_input: RefObject<TextInputInstance | null>, _text: string): void {}
