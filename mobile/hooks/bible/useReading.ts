import type { PassageRef } from '@tertius/core/schemas';
import { referenceTo, verseCount } from '@tertius/core/scripture';
import { useCallback, useMemo, useState } from 'react';
import type { ChapterPlace } from '@/lib/bible/places';
import { toggleVerse } from '@/lib/bible/selection';
import { useReader } from '@/stores/reader';

/** One arrival at a chapter. Going to the same verse again is a new visit, and scrolls back to it. */
interface Visit extends ChapterPlace {
  id: number;
  verse: number;
}

interface ReadingState {
  visit: Visit;
  selection: PassageRef | null;
  /** The passage under study when a cross-reference led here. */
  origin: PassageRef | null;
}

export type Reading = ReturnType<typeof useReading>;

/** Where one reader is open and what is selected there. It starts at the last place read. */
export function useReading() {
  const [state, setState] = useState<ReadingState>(() => ({
    visit: { ...useReader.getState().place, id: 0 },
    selection: null,
    origin: null,
  }));

  /** Part of a chapter arrives selected. */
  const open = useCallback((passage: PassageRef, origin: PassageRef | null = null) => {
    const { book, chapter, verseStart, verseEnd } = passage;
    const whole = verseStart === 1 && verseEnd === verseCount(book, chapter);
    setState(({ visit }) => ({
      visit: { book, chapter, verse: verseStart, id: visit.id + 1 },
      selection: whole ? null : passage,
      origin,
    }));
  }, []);

  const toggle = useCallback((verse: number) => {
    setState((now) => ({
      ...now,
      selection: now.selection
        ? toggleVerse(now.selection, verse)
        : referenceTo({ ...now.visit, verse }),
    }));
  }, []);

  const clear = useCallback(() => setState((now) => ({ ...now, selection: null })), []);

  const { origin } = state;
  const returnToOrigin = useMemo(() => origin && (() => open(origin)), [origin, open]);

  return { ...state, open, toggle, clear, returnToOrigin };
}
