// An outline item's `keptNotes` holds earlier speaker notes, oldest first, in one string.
import { fingerprint } from '../text';

const SEPARATOR = '\n\n';

export function joinNotes(...notes: string[]): string {
  return notes.filter(Boolean).join(SEPARATOR);
}

/** Removes the first occurrence of `notes` that consists of whole paragraphs of `keptNotes`. */
export function removeNotes(keptNotes: string, notes: string): string {
  return (SEPARATOR + keptNotes + SEPARATOR)
    .replace(SEPARATOR + notes + SEPARATOR, SEPARATOR)
    .slice(SEPARATOR.length, -SEPARATOR.length);
}

/** Appends `notes`, replacing the trailing paragraphs whose fingerprint is `base`, if any. */
export function appendNotes(keptNotes: string, notes: string, base: string): string {
  const paragraphs = keptNotes.split(SEPARATOR);
  const baseIndex = paragraphs.findIndex(
    (_, index) => fingerprint(paragraphs.slice(index).join(SEPARATOR)) === base,
  );
  const earlierNotes =
    baseIndex === -1 ? keptNotes : paragraphs.slice(0, baseIndex).join(SEPARATOR);
  return joinNotes(earlierNotes, notes);
}
