import { mediaErrors, PHOTO_LIMITS } from '@hanin/contract/media';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../../platform/refusal';
import { labelWithProfile, profileNamedIn } from './colour-profile';
import { decodeHeic } from './heic';

const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

function fitOnWhite(image: Sharp, side: number): Sharp {
  return image.resize(side, side, { fit: 'inside', withoutEnlargement: true }).flatten({ background: '#ffffff' });
}

async function open(bytes: Buffer): Promise<Sharp> {
  // Only the header is read here, so a pixel bomb is refused before it is unpacked.
  const { format, width, height, compression, icc } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (!FORMATS.includes(format)) throw new Refusal(mediaErrors.not_a_photo);
  if (width * height > PHOTO_LIMITS.pixels) throw new Refusal(mediaErrors.photo_too_large);
  if (compression !== 'hevc')
    return sharp(bytes, { limitInputPixels: PHOTO_LIMITS.pixels, failOn: 'error' }).autoOrient();

  // sharp reads a HEIC's header but cannot decode it.
  const { data, ...size } = await decodeHeic(bytes);
  const pixels = sharp(data, { raw: { ...size, channels: 4 } });
  const profile = icc ?? (await profileNamedIn(bytes));
  if (!profile) return pixels;
  const scaled = await fitOnWhite(pixels, PHOTO_LIMITS.side).png({ compressionLevel: 0 }).toBuffer();
  return sharp(labelWithProfile(scaled, profile));
}

function toJpeg(image: Sharp, side: number): Promise<Buffer> {
  return fitOnWhite(image, side).jpeg({ quality: 82 }).toBuffer();
}

/** An upright sRGB JPEG with no metadata, and its thumbnail. The type is read from the bytes. */
export async function encodePhoto(bytes: Buffer): Promise<{ full: Buffer; small: Buffer }> {
  try {
    const full = await toJpeg(await open(bytes), PHOTO_LIMITS.side);
    return { full, small: await toJpeg(sharp(full), PHOTO_LIMITS.thumbnailSide) };
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(mediaErrors.not_a_photo);
  }
}
