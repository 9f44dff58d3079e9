import murmur from '@emotion/hash';

/** A short name for a text, to tell later whether it has changed. It guards no secret. */
export function fingerprint(text: string): string {
  return `${text.length.toString(36)}-${murmur(text)}`;
}
