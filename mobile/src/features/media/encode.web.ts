import type { Encoding, PhotoSource } from './photo-source';

/** Uses the browser's own scaling. The manipulator's web version scales in JavaScript, which freezes the page. */
export async function encodePhoto(source: PhotoSource, { band, size, quality }: Encoding): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  // JPEG has no transparency, and would show black in its place.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  const bitmap = await createImageBitmap(await (await fetch(source.uri)).blob());
  context.drawImage(bitmap, 0, band.top, source.width, band.height, 0, 0, size.width, size.height);
  bitmap.close();
  const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
  if (!blob) throw new Error('The browser could not encode the photo');
  return URL.createObjectURL(blob);
}
