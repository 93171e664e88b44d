import { requestFor } from '@hanin/contract/client';
import { mediaErrors, mediaRoutes } from '@hanin/contract/media';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { v4 as uuid } from 'uuid';
import { confirm, toast } from '@/components/overlays/store';
import { currentLanguage } from '@/i18n/language';
import { stringsNow } from '@/i18n/strings';
import { failureOf, NetworkError, REQUEST_TIMEOUT_MS } from '@/services/api';
import { memberStorage } from '@/services/member-storage';
import { SERVER_URL } from '@/services/server-url';
import { currentSession } from '@/services/session';
import { compressPhoto } from './compress';
import { dropHeld, heldPart, holdFile } from './held-photos';
import { photoStrings } from './strings';

/** The scheme of a photo that is still on the device. `Photo` shows these too. */
export const HELD = 'held:';

/** Drops the photos that no draft or outbox entry of the signed-in member names. */
export function dropForgottenPhotos(): Promise<void> {
  const saved = JSON.stringify(memberStorage.list(''));
  return dropHeld((key) => !saved.includes(key));
}

async function hasAccess(): Promise<boolean> {
  if ((await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return true;
  const t = stringsNow(photoStrings);
  if (await confirm({ title: t('deniedTitle'), message: t('deniedMessage'), confirmLabel: t('openSettings') }))
    await Linking.openSettings();
  return false;
}

function sayUnreadable(): undefined {
  toast(mediaErrors.not_a_photo[currentLanguage()]);
}

async function hold(uri: string): Promise<string> {
  const key = uuid();
  // Most browsers cannot read HEIC. The server can, so it gets the original and decides.
  await holdFile(key, await compressPhoto(uri).catch(() => uri));
  return HELD + key;
}

/** Lets the member choose photos, and gives them compressed, as URIs that survive a restart. */
export async function pickPhotos(max: number): Promise<string[]> {
  if (!(await hasAccess())) return [];
  const options = { mediaTypes: 'images', allowsMultipleSelection: max > 1, selectionLimit: max } as const;
  const assets = (await ImagePicker.launchImageLibraryAsync(options).catch(sayUnreadable))?.assets ?? [];
  if (assets.length > max) toast(stringsNow(photoStrings)('tooMany', { count: max }));
  const held: string[] = [];
  // One at a time, to spare a phone's memory.
  for (const { uri } of assets.slice(0, max)) await hold(uri).then((key) => held.push(key), sayUnreadable);
  return held;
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
