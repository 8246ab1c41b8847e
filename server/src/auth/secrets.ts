import { hash, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';

/** Omits 0, O, 1 and I, which users confuse when they type a code. */
const ACTIVATION_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const ACTIVATION_CODE_TEMPLATE = 'XXXX-XXXX-XXXX';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Its duration reveals neither a matching prefix nor a matching length. */
export function isSameToken(token: string, expectedToken: string): boolean {
  const bytes = Buffer.from(token);
  const expectedBytes = Buffer.from(expectedToken);
  const isSameLength = bytes.length === expectedBytes.length;
  // timingSafeEqual requires equal lengths.
  return (
    timingSafeEqual(bytes, isSameLength ? expectedBytes : bytes) && isSameLength
  );
}

/** Returns 60 random bits in the form `7KQ4-MZ2P-W9HD`. */
export function generateActivationCode(): string {
  return ACTIVATION_CODE_TEMPLATE.replaceAll('X', () =>
    ACTIVATION_CODE_ALPHABET.charAt(randomInt(ACTIVATION_CODE_ALPHABET.length)),
  );
}

/** Ignores case and separators in `activationCode`. */
export function hashActivationCode(activationCode: string): string {
  return hashToken(activationCode.toUpperCase().replaceAll(/[^A-Z0-9]/g, ''));
}
