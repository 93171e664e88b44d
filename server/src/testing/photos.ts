import sharp, { type Sharp } from 'sharp';
import { uploadFile } from '../api-client';

export function plainImage(width = 80, height = 60): Sharp {
  return sharp({ create: { width, height, channels: 3, background: '#3A6D4B' } });
}

/** Uploads the bytes, or a small JPEG, and returns the photo's URL. */
export async function uploadPhoto(
  server: { url: string },
  member: { token: string },
  bytes?: Buffer,
  name = 'photo.jpg',
): Promise<string> {
  const file = new Blob([new Uint8Array(bytes ?? (await plainImage().jpeg().toBuffer()))]);
  return uploadFile(server.url, member.token, file, name);
}
