import { mediaErrors } from '@hanin/contract/media';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { v4 as uuid } from 'uuid';
import { confirm, toast } from '@/components/overlays/store';
import { currentLanguage } from '@/i18n/language';
import { stringsNow } from '@/i18n/strings';
import { compressPhoto } from './compress';
import { holdFile } from './held-photos';
import { HELD } from './photos';
import { photoStrings } from './strings';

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
