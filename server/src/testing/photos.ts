import { ServerRefusal } from '@hanin/contract/client';
import type { ErrorDetail } from '@hanin/contract/errors';
import sharp, { type Sharp } from 'sharp';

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
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(bytes ?? (await plainImage().jpeg().toBuffer()))]), name);
  const response = await fetch(`${server.url}/api/media`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${member.token}` },
  });
  const result = (await response.json()) as { url: string; error: ErrorDetail };
  if (!response.ok) throw new ServerRefusal(response.status, result.error);
  return result.url;
}
