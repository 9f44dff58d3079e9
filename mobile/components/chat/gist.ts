import type { Turn } from '@/hooks/assistant';

const WORTH_FOLDING = 600;

/** What a long reply shows while folded: what the assistant said, without the sections it wrote. */
export function gistOf({ content, summary }: Turn): string | null {
  // An unfinished reply has no summary, but it opens with the same note.
  const gist = summary ?? content.split('\n\n', 1).join('');
  return content.length - gist.length >= WORTH_FOLDING ? gist : null;
}
