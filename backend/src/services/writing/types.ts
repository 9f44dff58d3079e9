import type { Draft, OutlineContent, PassageRef, SermonDoc } from '@tertius/core/schemas';

export interface Delta {
  /** Prose to add to the reply. It is empty when only the progress has changed. */
  text: string;
  /** Starts at 1. A higher number means: clear the reply, then add this text. */
  attempt: number;
  progress?: { written: number; total: number };
}

/** One request's link to its caller. */
export interface Run {
  /** Aborts every model call; the request then rejects with the signal's reason. */
  signal: AbortSignal;
  emit(delta: Delta): void;
  /** What an earlier, failed try of the same message saved. A stale one is ignored. */
  checkpoint?: unknown;
  saveCheckpoint?(checkpoint: unknown): void | Promise<void>;
}

export interface Turn {
  role: 'user' | 'assistant';
  content: string;
}

/** "My preaching". Samples are whole sermons; the writer takes what fits. */
export interface Voice {
  convictions: string;
  style: string;
  samples: string[];
}

export interface SermonInput {
  doc: SermonDoc;
  /** Absent for a first draft that starts from the sermon's own brief. */
  message?: string | null;
  /** Earlier turns, oldest first, without this message. The writer takes what fits. */
  history: Turn[];
  voice: Voice;
}

export interface SermonResult {
  /** Everything that was streamed: the assistant's note, then the sections that it wrote. */
  content: string;
  /** The note alone, which is all that later turns need of this one. */
  summary: string;
  /** The whole sermon as it should now stand, or null when the reply only answers. */
  draft: Draft | null;
}

export interface ReviseInput {
  doc: SermonDoc;
  sectionId: string;
  instruction: string;
  voice: Voice;
}

export interface PassageInput {
  reference: PassageRef;
  question: string;
  history: Turn[];
  voice: Voice;
}

export interface Writer {
  sermon(input: SermonInput, run: Run): Promise<SermonResult>;
  revise(input: ReviseInput, run: Run): Promise<{ body: string; outline: OutlineContent }>;
  outline(
    input: { doc: SermonDoc },
    run: Run,
  ): Promise<{ outline: (OutlineContent & { sectionId: string })[] }>;
  passage(input: PassageInput, run: Run): Promise<{ answer: string }>;
}
