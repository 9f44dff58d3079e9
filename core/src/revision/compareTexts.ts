import { diffArrays } from 'diff';

export interface Stretch {
  text: string;
  changed: boolean;
}

/** Paragraphs that answer to each other, to be set side by side. Either side may be empty. */
export interface ComparedRow {
  before: Stretch[];
  after: Stretch[];
}

/** The work grows with the square of this, and a passage changed so much is a new one anyway. */
const MOST_EDITS = 500;
const BREAK = '\n\n';

const paragraphsOf = (text: string) =>
  text
    .split(/\n[ \t]*\n/)
    .map((part) => part.trim())
    .filter(Boolean);
const wordsOf = (text: string): string[] => text.match(/\S+\s*/g) ?? [];

/** Cuts two lists into alternating runs that are the same in both and that differ. */
function align(before: string[], after: string[]) {
  const bare = (items: string[]) => items.map((item) => item.trim());
  const changes = diffArrays(bare(before), bare(after), { maxEditLength: MOST_EDITS });
  if (!changes) return [{ before, after, changed: true }];

  const left = [...before];
  const right = [...after];
  const runs: { before: string[]; after: string[]; changed: boolean }[] = [];
  for (const { added, removed, count } of changes) {
    const changed = added || removed;
    const open = runs.at(-1)?.changed === changed ? runs.pop() : undefined;
    runs.push({
      before: [...(open?.before ?? []), ...left.splice(0, added ? 0 : count)],
      after: [...(open?.after ?? []), ...right.splice(0, removed ? 0 : count)],
      changed,
    });
  }
  return runs;
}

function compareWords(before: string, after: string): ComparedRow {
  const runs = align(wordsOf(before), wordsOf(after));
  const side = (name: keyof ComparedRow) =>
    runs
      .map((run) => ({ text: run[name].join(''), changed: run.changed }))
      .filter(({ text }) => text);
  return { before: side('before'), after: side('after') };
}

/** Lines two texts up in runs of changed and unchanged paragraphs, with the differing words marked. */
export function compareTexts(first: string, second: string) {
  return align(paragraphsOf(first), paragraphsOf(second)).map(({ before, after, changed }) => ({
    changed,
    rows:
      before.length === after.length
        ? before.map((paragraph, index) => compareWords(paragraph, after[index] ?? ''))
        : [compareWords(before.join(BREAK), after.join(BREAK))],
  }));
}
