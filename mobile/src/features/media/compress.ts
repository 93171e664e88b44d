import { PHOTO_LIMITS } from '@hanin/contract/media';
import { encodePhoto } from './encode';
import { byteSize } from './held-photos';
import type { Band, PhotoSource } from './photo-source';

/** Gives the URI of a copy of at most 1600 px and under 1 MB. Quality drops first, then size. */
export async function compressPhoto(source: PhotoSource, band: Band): Promise<string> {
  for (let side: number = PHOTO_LIMITS.side; ; side *= 0.75) {
    const scale = Math.min(1, side / Math.max(source.width, band.height));
    const scaled = (pixels: number): number => Math.max(1, Math.round(pixels * scale));
    const size = { width: scaled(source.width), height: scaled(band.height) };
    for (const quality of [0.8, 0.6]) {
      const uri = await encodePhoto(source, { band, size, quality });
      if ((await byteSize(uri)) < PHOTO_LIMITS.compressedBytes) return uri;
    }
  }
}
