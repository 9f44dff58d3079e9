import type { OutlineContent } from '@tertius/core/schemas';
import { create } from 'zustand';
import { resetOnSignOut } from './session';

export interface Proposal {
  body: string;
  outline: OutlineContent | undefined;
  /** The body that it was written from. */
  baseBody: string;
}

/** Revisions that await Accept or Discard, by section id. They outlast their sheet and screen. */
export const useProposals = create<Record<string, Proposal | null>>(() => ({}));
resetOnSignOut(useProposals);
