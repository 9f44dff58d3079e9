import type { PassageRef } from '../../schemas';
import { findBook } from '../books';
import { scanReferences } from '../references/findReferences';
import { readEntries } from '../references/numbers';
import { resolveEntries, type Resolved } from '../references/resolve';
import { firstIndex } from '../sorted';
import type { FoundReference, TextRange } from '../types';

/** What a quotation can be credited to: "John 3:16", "John 3:16; Romans 5:8" or "v. 29". */
export interface Citation extends TextRange {
  /** The references written in it. None when it names no book. */
  parts: FoundReference[];
  /** What it may mean, likeliest first. Only a citation without a book has more than one. */
  readings: Resolved[];
}

/** What a citation without a book can lean on, besides the references in its own text. */
interface Context {
  passages: readonly PassageRef[];
  earlier: readonly FoundReference[];
}

const BOOKLESS =
  /\b(?:vv?|vss?|ver|verses?|ch(?:ap(?:ter)?)?)\.? {0,2}\d|\bch(?:ap(?:ter)?)?\.? [ivxlc]{1,8}\. ?\d|\((?=\d{1,3}:\d[\d\s,:;ab-]{0,20}\))/gi;
const LISTED = /^\.? ?(?:[;,&]|[;,]? ?and|; (?:cf\.|see(?: also)?)) ?$/;
const OF_A_SONG = /^ of (?:the|that|this|our) (?:\w+ )?(?:hymn|song|carol|poem|anthem)/;
export const REFERENCES_RECALLED = 6;
const LONGEST_LIST = 12;

function groupLists(text: string, found: readonly FoundReference[]): Citation[] {
  const groups: (TextRange & { parts: FoundReference[] })[] = [];
  for (const part of found) {
    const group = groups.at(-1);
    if (
      group &&
      group.parts.length < LONGEST_LIST &&
      LISTED.test(text.slice(group.end, part.start))
    ) {
      group.parts.push(part);
      group.end = part.end;
    } else groups.push({ start: part.start, end: part.end, parts: [part] });
  }
  return groups.map((group) => {
    const problem = group.parts.find((part) => part.problem)?.problem ?? null;
    const references = problem ? [] : group.parts.flatMap((part) => part.references);
    return { ...group, readings: [{ references, problem }] };
  });
}

/** The chapters that "v. 29" may point into: those cited lately, latest first, then the main passages. */
function chaptersInView(
  { passages, earlier }: Context,
  found: readonly FoundReference[],
): PassageRef[] {
  const recent = [...earlier, ...found]
    .slice(-REFERENCES_RECALLED)
    .flatMap(({ references }) => references.slice(-2))
    .reverse();
  const chapters = [...recent, ...passages.slice(0, REFERENCES_RECALLED)];
  return [...new Map(chapters.map((ref) => [`${ref.book} ${ref.chapter}`, ref])).values()];
}

function findBookless(
  text: string,
  found: readonly FoundReference[],
  context: Context,
): Citation[] {
  const citations: Citation[] = [];
  for (const { 0: opening, index } of text.matchAll(BOOKLESS)) {
    const start = opening === '(' ? index + 1 : index;
    const next = firstIndex(found, ({ end }) => end > start);
    const following = found[next];
    if (start < (citations.at(-1)?.end ?? 0)) continue;
    const tail = text.slice(start, Math.min(start + 60, following?.start ?? Infinity));
    const entries = readEntries(tail, { typed: false, chapterKnown: true }).filter(
      ({ end }) => tail[end - 1] !== 'I',
    );
    const length = entries.at(-1)?.end;
    if (!length || entries[0]?.from.verse === undefined || OF_A_SONG.test(tail.slice(length)))
      continue;
    // "Verse 16 of John 3" names its own chapter.
    const owner = /^ (?:of|in) $/.test(tail.slice(length)) ? following : undefined;
    const chapters =
      owner?.references ??
      chaptersInView(context, found.slice(Math.max(0, next - REFERENCES_RECALLED), next));
    const readings = chapters.flatMap(({ book: name, chapter }) => {
      const book = findBook(name);
      return book ? [resolveEntries(book, entries, chapter)] : [];
    });
    citations.push({ start, end: owner?.end ?? start + length, parts: [], readings });
  }
  return citations;
}

/** The references in `plainText`, and the citations that they and bare verse numbers make. */
export function findCitations(text: string, context: Context) {
  const found = scanReferences(text);
  const citations = [...findBookless(text, found, context), ...groupLists(text, found)]
    .sort((a, b) => a.start - b.start)
    .filter(({ start }, i, all) => start >= (all[i - 1]?.end ?? 0));
  return { found, citations };
}
