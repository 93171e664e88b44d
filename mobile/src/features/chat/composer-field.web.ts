import { mediaErrors } from '@hanin/contract/media';
import { useEffect, useEffectEvent, useLayoutEffect, type RefObject } from 'react';
import type { TextInputInstance } from 'react-native';
import { sourceOfFile } from '@/features/media/file-source';
import type { PhotoSource } from '@/features/media/photo-source';
import { currentLanguage } from '@/i18n/language';
import { toast } from '@/services/toast';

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

const isPicture = ({ type, name }: File): boolean => type.startsWith('image/') || /\.hei[cf]$/i.test(name);

/** Takes the pictures that are pasted into the field, or dropped anywhere on the page while it shows. */
export function usePastedPhotos(
  input: RefObject<TextInputInstance | null>,
  attach: (sources: PhotoSource[]) => void,
): void {
  const onAttach = useEffectEvent(attach);

  useEffect(() => {
    const field = input.current as unknown as HTMLTextAreaElement;
    const listening = new AbortController();
    const options = { signal: listening.signal };
    const isOurs = (data: DataTransfer | null): data is DataTransfer =>
      !!data?.types.includes('Files') && field.offsetHeight > 0;

    function take(event: Event, data: DataTransfer | null): void {
      if (!isOurs(data)) return;
      event.preventDefault();
      const files = Array.from(data.files);
      if (!files.every(isPicture)) toast(mediaErrors.not_a_photo[currentLanguage()]);
      void Promise.all(files.filter(isPicture).map(sourceOfFile)).then((sources) => onAttach(sources));
    }

    // Office programs copy a picture of the text along with it, and the text is what was meant.
    field.addEventListener(
      'paste',
      (event) => event.clipboardData?.types.includes('text/rtf') || take(event, event.clipboardData),
      options,
    );
    document.addEventListener('dragover', (event) => isOurs(event.dataTransfer) && event.preventDefault(), options);
    document.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
    return () => listening.abort();
  }, [input]);
}
