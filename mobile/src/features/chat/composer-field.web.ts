import { useEffect, useEffectEvent, useLayoutEffect, type RefObject } from 'react';
import type { TextInputInstance } from 'react-native';

/** Enter sends and Shift+Enter makes a new line. One Enter in the middle of a Hangul syllable sends it whole. */
export function useSendOnEnter(input: RefObject<TextInputInstance | null>, send: (text: string) => void): void {
  const onSend = useEffectEvent(send);

  useEffect(() => {
    const field = input.current as unknown as HTMLTextAreaElement;
    const listening = new AbortController();
    const options = { signal: listening.signal };
    let sendAfterComposing = false;

    field.addEventListener(
      'keydown',
      (event) => {
        const isEnter = !event.shiftKey && (event.key === 'Enter' || event.code === 'Enter');
        // Clearing the field now would leave the syllable being composed behind in it.
        sendAfterComposing = isEnter && event.isComposing;
        if (!isEnter || event.isComposing) return;
        event.preventDefault();
        onSend(field.value);
      },
      options,
    );
    // Some browsers follow with a second, plain Enter. That one then sends, and this finds the flag down.
    field.addEventListener(
      'compositionend',
      () => setTimeout(() => sendAfterComposing && onSend(field.value)),
      options,
    );
    return () => listening.abort();
  }, [input]);
}

function fit(field: HTMLTextAreaElement): void {
  field.rows = 1;
  field.style.height = 'auto';
  if (field.value !== '') field.style.height = `${field.scrollHeight}px`;
}

/** A textarea is two rows high unless told otherwise, and does not grow. */
export function useFitToText(input: RefObject<TextInputInstance | null>, text: string): void {
  useLayoutEffect(() => fit(input.current as unknown as HTMLTextAreaElement), [input, text]);
}
