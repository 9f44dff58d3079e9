import type { PassageRef } from '@tertius/core/schemas';

/** A page that opens over the study sheet's tabs. */
export type StudyPage =
  | { kind: 'word'; id: string; title: string }
  /** Without a subtopic, the topic's contents. */
  | { kind: 'topic'; title: string; subtopic?: number };

export interface StudyLinks {
  onPage: (page: StudyPage) => void;
  /** Leaves the sheet for a passage in the reader. */
  onRead: (passage: PassageRef) => void;
}

export interface StudyTabProps extends StudyLinks {
  passage: PassageRef;
  /** Closes the sheet. */
  onLeave: () => void;
}
