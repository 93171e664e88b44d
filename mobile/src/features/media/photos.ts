import { requestFor, ServerRefusal } from '@hanin/contract/client';
import { mediaErrors, mediaRoutes } from '@hanin/contract/media';
import { currentLanguage } from '@/i18n/language';
import { stringsNow } from '@/i18n/strings';
import { failureOf, isRefusal, NetworkError, REQUEST_TIMEOUT_MS } from '@/services/api';
import { memberStorage } from '@/services/member-storage';
import { SERVER_URL } from '@/services/server-url';
import { currentSignIn } from '@/services/sign-in';
import { dropHeld, heldPart } from './held-photos';
import type { PhotoSource } from './photo-source';
import { photoStrings } from './strings';

/** The scheme of a photo that is still on the device. `Photo` shows these too. */
export const HELD = 'held:';

export const isHeld = (url: string): boolean => url.startsWith(HELD);

/** The photos picked since the app started, by their held URI. `prepared` resolves once one is compressed and stored. */
export const pickedPhotos = new Map<string, { source: PhotoSource; prepared: Promise<void> }>();

const UNUSABLE = [mediaErrors.not_a_photo, mediaErrors.photo_too_large, mediaErrors.unknown_photo];

/** Whether an upload failed because of the file itself, so that a retry is no use. */
export const isUnusable = (error: unknown): boolean => UNUSABLE.some((kind) => isRefusal(error, kind));

async function fileToUpload(localUri: string): Promise<Blob> {
  await pickedPhotos.get(localUri)?.prepared;
  const file = await heldPart(localUri.slice(HELD.length));
  if (file) return file;
  const { status, code } = mediaErrors.unknown_photo;
  throw new ServerRefusal(status, { code, message: stringsNow(photoStrings)('missing') });
}

/** Drops the photos that no draft or outbox entry of the signed-in member names. */
export function dropForgottenPhotos(): Promise<void> {
  const saved = JSON.stringify(memberStorage.list(''));
  return dropHeld((key) => !saved.includes(key));
}

/** Gives the photo's URL on the server. It gives up after 15 seconds without progress. */
export async function uploadPhoto(
  localUri: string,
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Promise<string> {
  const token = currentSignIn()?.token;
  const { path, method, headers } = requestFor(mediaRoutes.upload, {}, { token, language: currentLanguage() });
  const body = new FormData();
  body.append('file', await fileToUpload(localUri));
  if (signal?.aborted) throw new Error('The upload was cancelled');

  // Unlike fetch, XMLHttpRequest reports the progress of an upload.
  const request = new XMLHttpRequest();
  signal?.addEventListener('abort', () => request.abort());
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
