import { findReferences } from '../references/findReferences';
import type { FoundReference } from '../types';
import { REFERENCES_RECALLED } from './citations';

/** Paragraphs that have to be checked together, such as a lead-in, its block quote and the citation. */
export interface Run {
  start: number;
  text: string;
  /** The last references before this run, to hand to `checkQuotations`. */
  earlier: FoundReference[];
}

interface Runs {
  /** Those that more text cannot change. The array and its runs keep their identity while they hold. */
  finished: readonly Run[];
  last: Run;
}

// A paragraph that opens with a word or a heading takes nothing from the one before it.
const CUT = /\n[ \t\r]*\n(?=[*_]{0,3}[a-zA-Z#])/g;

/** For text that grows as it streams: each call reads only what follows the last finished run. */
export function createRunSplitter(): (text: string) => Runs {
  const nothing: Runs = { finished: [], last: { start: 0, text: '', earlier: [] } };
  let runs = nothing;
  let settled = '';

  return (text) => {
    const kept = text.slice(0, settled.length) === settled ? runs : nothing;
    let { start, earlier } = kept.last;
    const added: Run[] = [];
    for (const cut of text.slice(start).matchAll(CUT)) {
      const end = kept.last.start + cut.index + cut[0].length;
      const run = { start, text: text.slice(start, end), earlier };
      added.push(run);
      earlier = [...earlier, ...findReferences(run.text)].slice(-REFERENCES_RECALLED);
      start = end;
    }
    // The first characters of the last run decided the cut before it.
    settled = start > 0 ? text.slice(0, start + 4) : '';
    runs = {
      finished: added.length > 0 ? [...kept.finished, ...added] : kept.finished,
      last: { start, text: text.slice(start), earlier },
    };
    return runs;
  };
}
