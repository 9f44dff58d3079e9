import type { AssistantResult, ThreadSubject } from '@tertius/core/schemas';
import type { ReplyFields } from '../../models/messages';
import type { RunRow } from '../../models/runs';
import type { LibraryWrite } from '../library/writeLibrary';
import type { Run, Turn, Voice, Writer } from '../writing/types';

/** Checks one kind of request under the account's lock, before it is counted. */
export type Task = (write: LibraryWrite) => Job | Promise<Job>;

export interface Job {
  /** Only one run at a time may work on a subject. */
  subject: string;
  sermonId: string | null;
  /** Present when the request and its reply belong in a thread. */
  conversation?: Conversation;
  /** Calls the model. No lock is held meanwhile. */
  perform(writer: Writer, context: { history: Turn[]; voice: Voice }, run: Run): Promise<Save>;
}

export interface Conversation {
  about: ThreadSubject;
  /** Null for a first draft, which starts from the sermon's brief. */
  message: string | null;
}

/** Applies what the model wrote. It runs under the account's lock, and never after a Stop. */
export type Save = (write: LibraryWrite) => Saved | Promise<Saved>;

interface Saved {
  reply?: ReplyFields;
  /** Left out when the result is the sermon as it now stands. */
  result?: AssistantResult;
  applied?: RunRow['applied'];
}
