import type { PassageRef } from '../schemas';

export interface BibleVerse {
  book: string;
  chapter: number;
  verse: number;
  text: string;
}

/** Offsets for `text.slice(start, end)`. */
export interface TextRange {
  start: number;
  end: number;
}

export interface FoundReference extends TextRange {
  /** One entry a chapter, in written order. Empty when there is a problem. */
  references: PassageRef[];
  /** Why the KJV has no such place, such as "Romans 8 has 39 verses". */
  problem: string | null;
}

/** A quotation with its citation, or a reference alone. A marker belongs at `end`. */
export interface ScriptureCheck extends FoundReference {
  citation: TextRange;
  /** The quoted words, without their quotation marks. */
  quotation: TextRange | null;
  verify: boolean;
}
