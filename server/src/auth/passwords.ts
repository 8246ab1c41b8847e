import { hash, verify } from '@node-rs/argon2';

/** NFKC makes a password match regardless of how a keyboard composes accents. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function verifyPassword(
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> {
  if (!passwordHash) {
    // Takes as long as a verification, so timing does not reveal whether a login exists.
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
