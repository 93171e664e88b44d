import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { confirm, openMenu, toast } from '@/components/overlays/store';
import { stringsNow } from '@/i18n/strings';
import type { PhotoSource } from './photo-source';
import { photoStrings } from './strings';

type Origin = 'library' | 'camera';

function askForOrigin(): Promise<Origin | undefined> {
  const t = stringsNow(photoStrings);
  return new Promise((resolve) =>
    openMenu(
      [
        { label: t('library'), icon: 'images-outline', onPress: () => resolve('library') },
        { label: t('camera'), icon: 'camera-outline', onPress: () => resolve('camera') },
      ],
      t('add'),
      () => resolve(undefined),
    ),
  );
}

/** The system's picker runs outside the app, so it needs no permission for the library. */
function openLibrary(max: number): Promise<ImagePicker.ImagePickerResult> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: max > 1,
    selectionLimit: max,
    orderedSelection: true,
    // iOS then converts HEIC, including its 10-bit kind, to JPEG.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
}

/** Rejects if the member does not allow the camera. */
async function openCamera(): Promise<ImagePicker.ImagePickerResult> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) throw new Error('The camera is not allowed');
  return ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
}

async function explainFailure(origin: Origin): Promise<void> {
  const t = stringsNow(photoStrings);
  const { status } = await (origin === 'camera'
    ? ImagePicker.getCameraPermissionsAsync()
    : ImagePicker.getMediaLibraryPermissionsAsync());
  if (status !== 'denied') return toast(t('notPicked'));
  if (await confirm({ title: t(`${origin}Denied`), message: t('deniedMessage'), confirmLabel: t('openSettings') }))
    await Linking.openSettings();
}

/** Lets the member choose pictures or take one. `onExpected` is called once pictures may be on their way. */
export async function chooseSources(max: number, onExpected?: () => void): Promise<PhotoSource[]> {
  const origin = await askForOrigin();
  if (!origin) return [];
  // The picker closes before it has copied the files, which can take seconds.
  onExpected?.();
  try {
    return (await (origin === 'camera' ? openCamera() : openLibrary(max))).assets ?? [];
  } catch {
    await explainFailure(origin);
    return [];
  }
}
