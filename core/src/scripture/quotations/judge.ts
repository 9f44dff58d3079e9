import type { PassageRef } from '../../schemas';
import { loadChapter, loadPassage } from '../bible';
import { formatReferences } from '../format';
import { countVerses } from '../ranges';
import type { Resolved } from '../references/resolve';
import type { BibleVerse } from '../types';
import type { Bond, Link } from './attribute';
import type { Citation } from './citations';
import { likeness } from './likeness';
import { isExact } from './match';

interface Verdict extends Resolved {
  citation: Citation;
  verify: boolean;
}

const MAX_VERSES = 500;
const TOO_WIDE: Resolved = {
  references: [],
  problem: `A quotation can be checked against ${MAX_VERSES} verses at most`,
};

/** How much inexact words must echo a passage before they count as a misquotation of it. */
const ECHO: Record<Bond, { pairs: number; share: number }> = {
  credited: { pairs: 0, share: 0 },
  sentence: { pairs: 2, share: 0.3 },
  paragraph: { pairs: 3, share: 0.6 },
};

/** A psalm's title is printed with its first verse, and is read out with it. */
async function loadWithTitle(references: readonly PassageRef[]): Promise<BibleVerse[]> {
  const verses = await loadPassage(references);
  const [first] = verses;
  if (first?.book !== 'Psalms' || first.verse !== 1) return verses;
  const { title } = await loadChapter(first.book, first.chapter);
  return title ? [{ ...first, text: title }, ...verses] : verses;
}

/** The judge gives null for words that are not Scripture. It prepares each cited passage once. */
export function createJudge() {
  const passages = new Map<string, BibleVerse[]>();

  return async function judge(words: string, links: readonly Link[]): Promise<Verdict | null> {
    let closest: Verdict | null = null;
    let closestRank = -Infinity;
    for (const { citation, bond } of links) {
      for (const written of citation.readings) {
        const reading = countVerses(written.references) > MAX_VERSES ? TOO_WIDE : written;
        const key = formatReferences(reading.references);
        const verses = passages.get(key) ?? (await loadWithTitle(reading.references));
        passages.set(key, verses);
        if (isExact(words, verses)) return { ...reading, citation, verify: false };

        const { pairs, share } = likeness(words, verses);
        const rank = reading.problem ? -1 : share;
        if (pairs < ECHO[bond].pairs || share < ECHO[bond].share || rank <= closestRank) continue;
        closest = { ...reading, citation, verify: true };
        closestRank = rank;
      }
    }
    return closest;
  };
}
