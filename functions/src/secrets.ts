import { createHash, randomBytes } from 'node:crypto';

const SECRET_BYTE_COUNT = 24;

/** Creates a pairing code, device token or API key. */
export function createSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('base64url');
}

/** A secret has 192 random bits, so it needs neither a salt nor a slow hash function. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
