import type { RefObject } from 'react';
import type { TextInputInstance } from 'react-native';
import type { PhotoSource } from '@/features/media/photo-source';

/** On a phone, Enter makes a new line and the button sends. */
export function useSendOnEnter(_input: RefObject<TextInputInstance | null>, _send: (text: string) => void): void {}

/** A phone's multiline field grows by itself. */
export function useFitToText(_input: RefObject<TextInputInstance | null>, _text: string): void {}

/** On a phone, photos come from the picker alone. */
export function usePastedPhotos(
  _input: RefObject<TextInputInstance | null>,
  _attach: (sources: PhotoSource[]) => void,
): void {}
