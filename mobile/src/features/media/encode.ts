import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import type { Encoding, PhotoSource } from './photo-source';

/** Writes a scaled copy of the picture, and gives its URI. */
export async function encodePhoto(source: PhotoSource, { band, size, quality }: Encoding): Promise<string> {
  // The manipulator cannot paint a background on a phone, and Android's JPEGs turn transparency black.
  // WebP keeps the transparency, and the server then puts the picture on white.
  const format = /jpeg|hei[cf]/.test(source.mimeType ?? '') ? SaveFormat.JPEG : SaveFormat.WEBP;
  const context = ImageManipulator.manipulate(source.uri);
  let image: ImageRef | undefined;
  try {
    if (band.height < source.height)
      context.crop({ originX: 0, originY: band.top, width: source.width, height: band.height });
    image = await context.resize(size).renderAsync();
    return (await image.saveAsync({ compress: quality, format })).uri;
  } finally {
    // The pixels are native memory, which the garbage collector would free too late.
    image?.release();
    context.release();
  }
}
