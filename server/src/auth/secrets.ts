import { hash, randomBytes, randomInt } from 'node:crypto';

/** Returns 256 random bits as URL-safe text. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function generateSixDigitCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

/** Tokens are random rather than chosen by a person, so they need no salt or key stretching. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'hex');
}
