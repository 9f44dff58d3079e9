import type { ThreadSubject } from '@tertius/core/schemas';

/** No key names its owner, because each account has a query client of its own. */
export const queryKeys = {
  library: ['library'],
  sermons: ['library', 'sermons'],
  sermon: (id: string) => ['library', 'sermon', id] as const,
  threads: ['library', 'threads'],
  thread: (subject: ThreadSubject) => ['library', 'threads', subject] as const,
  passageThreads: ['library', 'threads', 'passages'],
  account: ['library', 'account'],
  syncStatus: ['library', 'status'],
  feature: (name: string, ...parts: unknown[]) => [name, ...parts] as const,
} as const;
