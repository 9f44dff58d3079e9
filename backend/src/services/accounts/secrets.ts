import { createHash, randomBytes } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Enough for a random secret, which can't be guessed however fast its hash is. */
export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Argon2id, for what a person types. Keyboards differ in how they compose accented letters. */
export function slowHash(typed: string): Promise<string> {
  return hash(typed.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** Takes as long without a stored hash as with one, so that timing doesn't reveal accounts. */
export async function matchesSlowHash(typed: string, stored?: string | null): Promise<boolean> {
  if (stored) return verify(stored, typed.normalize('NFKC'));
  await slowHash(typed);
  return false;
}
