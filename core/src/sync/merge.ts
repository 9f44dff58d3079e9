import type { Outcome, Section, SermonDoc } from '../schemas';

/** What a change did to a sermon. `doc` is null when there is no such sermon. */
export interface Merge {
  doc: SermonDoc | null;
  outcome: Outcome;
  message?: string;
  /** The side of a conflict that did not become the body. History must keep it. */
  loser?: Section;
}

export const applied = (doc: SermonDoc): Merge => ({ doc, outcome: 'applied' });

export const rejected = (doc: SermonDoc | null, message: string): Merge => ({
  doc,
  outcome: 'rejected',
  message,
});
