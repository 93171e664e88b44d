import { sourceOfFile } from './file-source';
import type { PhotoSource } from './photo-source';

/**
 * Opens the browser's file dialog, which offers the camera by itself on a phone. Expo's picker is not used here,
 * because it rejects the whole selection if the system does not know one file's type, as with HEIC on Windows.
 */
export function chooseSources(max: number, onExpected?: () => void): Promise<PhotoSource[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', multiple: max > 1, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      // Older browsers never report a cancelled dialog, so nothing may wait for it before this point.
      onExpected?.();
      resolve(Promise.all(Array.from(input.files ?? [], sourceOfFile)));
      input.remove();
    };
    input.click();
  });
}
