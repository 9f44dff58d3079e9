import { getRandomBytes } from 'expo-crypto';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789_-';

/** An id in nanoid's format. The nanoid package needs a global `crypto`, which Hermes lacks. */
export function newId(): string {
  return Array.from(getRandomBytes(21), (byte) => ALPHABET.charAt(byte % 64)).join('');
}
