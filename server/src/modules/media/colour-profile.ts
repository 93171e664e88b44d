import { crc32, deflateSync } from 'node:zlib';
import sharp from 'sharp';

/** The start of a HEIC colour box that names the primaries numbered 12 in ITU-T H.273, which are Display P3's. */
const DISPLAY_P3_BOX = Buffer.from('colrnclx\x00\x0c', 'latin1');

/** A PNG starts with its signature and its header chunk, and a profile goes right after them. */
const PNG_HEADER_BYTES = 33;

/** A HEIC may name Display P3 in place of carrying its profile. This gives the profile for such a file. */
export async function profileNamedIn(heic: Buffer): Promise<Buffer | undefined> {
  if (!heic.includes(DISPLAY_P3_BOX)) return undefined;
  // sharp has the profile built in, but hands it out only inside an image.
  const dot = sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } });
  return (await sharp(await dot.withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

/**
 * Says which colour profile a PNG's pixels are in, so that sharp converts them to sRGB when it reads the file.
 * sharp's own `withIccProfile` cannot do this: it takes raw pixels for sRGB, and converts them to the profile.
 */
export function labelWithProfile(png: Buffer, profile: Buffer): Buffer {
  const typeAndData = Buffer.concat([Buffer.from('iCCPicc\0\0', 'latin1'), deflateSync(profile, { level: 0 })]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(typeAndData.length - 'iCCP'.length);
  checksum.writeUInt32BE(crc32(typeAndData));
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_BYTES),
    length,
    typeAndData,
    checksum,
    png.subarray(PNG_HEADER_BYTES),
  ]);
}
