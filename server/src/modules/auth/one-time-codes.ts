import { createHash, randomBytes } from 'node:crypto';

export function digestOf(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

/** The code goes to the member and only its digest is stored, so a copy of the database opens no account. */
export function newCode(): { code: string; digest: string } {
  const code = randomBytes(32).toString('base64url');
  return { code, digest: digestOf(code) };
}
