import { requestFor } from '@hanin/contract/client';
import { mediaRoutes } from '@hanin/contract/media';
import { currentLanguage } from '@/i18n/language';
import { failureOf, NetworkError, REQUEST_TIMEOUT_MS } from '@/services/api';
import { memberStorage } from '@/services/member-storage';
import { SERVER_URL } from '@/services/server-url';
import { currentSession } from '@/services/session';
import { dropHeld, heldPart } from './held-photos';

/** The scheme of a photo that is still on the device. `Photo` shows these too. */
export const HELD = 'held:';

/** Drops the photos that no draft or outbox entry of the signed-in member names. */
export function dropForgottenPhotos(): Promise<void> {
  const saved = JSON.stringify(memberStorage.list(''));
  return dropHeld((key) => !saved.includes(key));
}

/** Gives the photo's URL on the server. It gives up after 15 seconds without progress. */
export async function uploadPhoto(localUri: string, onProgress?: (fraction: number) => void): Promise<string> {
  const token = currentSession()?.token;
  const { path, method, headers } = requestFor(mediaRoutes.upload, {}, { token, language: currentLanguage() });
  const body = new FormData();
  body.append('file', await heldPart(localUri.slice(HELD.length)));

  // Unlike fetch, XMLHttpRequest reports the progress of an upload.
  const request = new XMLHttpRequest();
  let stall: ReturnType<typeof setTimeout> | undefined;
  const keepWaiting = (): void => {
    clearTimeout(stall);
    stall = setTimeout(() => request.abort(), REQUEST_TIMEOUT_MS);
  };
  return new Promise<string>((resolve, reject) => {
    request.open(method, SERVER_URL + path);
    request.responseType = 'json';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => {
      keepWaiting();
      onProgress?.(loaded / total);
    };
    request.onload = () =>
      request.status < 300 ? resolve(request.response.url) : reject(failureOf(request.status, request.response, token));
    request.onerror = () => reject(new NetworkError('unreachable'));
    request.onabort = () => reject(new NetworkError('timedOut'));
    keepWaiting();
    request.send(body);
  }).finally(() => clearTimeout(stall));
}
