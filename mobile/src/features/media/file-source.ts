import type { PhotoSource } from './photo-source';

/** For the web only: describes a file that was chosen, pasted or dropped. */
export function sourceOfFile(file: File): Promise<PhotoSource> {
  const uri = URL.createObjectURL(file);
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = image.onerror = () =>
      resolve({
        uri,
        width: image.naturalWidth,
        height: image.naturalHeight,
        fileName: file.name,
        mimeType: file.type,
      });
    image.src = uri;
  });
}
