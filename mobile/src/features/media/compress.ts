import { PHOTO_LIMITS } from '@hanin/contract/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { byteSize } from './held-photos';

/** A JPEG of at most 1600 px and under 1 MB. Quality drops first, then size. */
export async function compressPhoto(uri: string): Promise<string> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const { width, height } = original;
  for (let side: number = PHOTO_LIMITS.side; ; side *= 0.75) {
    const scale = side / Math.max(width, height);
    const size = { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
    const image = scale < 1 ? await ImageManipulator.manipulate(uri).resize(size).renderAsync() : original;
    for (const compress of [0.8, 0.6]) {
      const saved = await image.saveAsync({ compress, format: SaveFormat.JPEG });
      if ((await byteSize(saved.uri)) < PHOTO_LIMITS.compressedBytes) return saved.uri;
    }
  }
}
