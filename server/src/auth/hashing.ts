import { createHash } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** The library's default algorithm is Argon2id. `memoryCost` is in KiB. */
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** For values that are looked up by their hash: tokens and rate limit keys. */
export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** Keyboards differ in how they encode an accented letter. */
function normalizeSecret(secret: string): string {
  return secret.normalize('NFKC');
}

/** For guessable values: passwords and sign-in codes. */
export function hashSecret(secret: string): Promise<string> {
  return hash(normalizeSecret(secret), ARGON2_OPTIONS);
}

/**
 * Does the same work when `secretHash` is missing, so that the response time
 * does not reveal whether an account, a password or a code exists.
 */
export async function verifySecret(
  secret: string,
  secretHash: string | null | undefined,
): Promise<boolean> {
  if (!secretHash) {
    await hashSecret(secret);
    return false;
  }
  return verify(secretHash, normalizeSecret(secret));
}
