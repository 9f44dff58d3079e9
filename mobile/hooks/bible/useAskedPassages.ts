import type { PassageRef } from '@tertius/core/schemas';
import { citedName, overlaps, passagesOf } from '@tertius/core/scripture';
import { useMemo } from 'react';
import { usePassageThreads } from '@/hooks/library';
import { wholeChapter, type ChapterPlace } from '@/lib/bible/places';

export interface AskedPassage {
  /** The thread's passage, in its canonical spelling. */
  reference: string;
  /** Its verses in this chapter. */
  ranges: PassageRef[];
}

/** The passages of a chapter that have a Q&A thread. */
export function useAskedPassages({ book, chapter }: ChapterPlace): AskedPassage[] {
  const { data: threads } = usePassageThreads();
  return useMemo(() => {
    const here = wholeChapter({ book, chapter });
    return (threads ?? []).flatMap(({ passageRef: reference }) => {
      if (!reference?.includes(citedName(book))) return [];
      const ranges = passagesOf(reference).filter((range) => overlaps(range, here));
      return ranges.length > 0 ? [{ reference, ranges }] : [];
    });
  }, [threads, book, chapter]);
}
