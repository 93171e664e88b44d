import * as z from 'zod';
import { defineErrors } from './errors';
import { route } from './route';

export const PHOTO_LIMITS = {
  /** The longest side in pixels. Both the app and the server scale larger photos down to it. */
  side: 1600,
  compressedBytes: 1_000_000,
  /** The largest upload. The app sends far less, but other clients may not compress. */
  uploadBytes: 15 * 1024 * 1024,
  pixels: 60_000_000,
  thumbnailSide: 480,
} as const;

export const PHOTO_PATH = /^\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(\.small)?\.jpg(?:\?.*)?$/;

/** A path that `POST /media` returned. If it has a signature, that is removed. */
export const PhotoUrl = z
  .string()
  .max(300)
  .overwrite((url) => url.replace(/\?.*/, ''));

export function thumbnailOf(url: string): string {
  return url.replace(/(\.small)?\.jpg/, '.small.jpg');
}

export const mediaErrors = defineErrors({
  not_a_photo: {
    status: 422,
    ko: '사진으로 읽을 수 없는 파일이에요. JPEG, PNG, WebP, HEIC 사진을 골라 주세요.',
    en: 'That file is not a photo we can read. Choose a JPEG, PNG, WebP or HEIC.',
  },
  photo_too_large: {
    status: 413,
    ko: '사진이 너무 커요. 15MB, 6천만 화소까지 올릴 수 있어요.',
    en: 'That photo is too large. The limit is 15 MB and 60 megapixels.',
  },
  unknown_photo: {
    status: 422,
    ko: '직접 올린 사진만 쓸 수 있어요. 사진을 다시 올려 주세요.',
    en: 'You can use only your own uploads. Please add the photo again.',
  },
});

export const mediaRoutes = {
  upload: route({
    method: 'POST',
    path: '/media',
    access: 'write',
    summary: 'Upload a photo as the multipart field `file`',
    response: z.object({ url: z.string() }),
    status: 201,
  }),
};
