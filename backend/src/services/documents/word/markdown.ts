import type { Run } from '@tertius/core/export';
import { parseProse, textOf } from '@tertius/core/prose';

const markOf = ({ bold, italic }: Run) => (bold ? '**' : '') + (italic ? '*' : '');
const escape = (text: string) => text.replace(/[*_]/g, '\\$&');

/** Word cuts a phrase into runs wherever it was edited or spell-checked. */
function joinAlike(runs: Run[]): Run[] {
  const joined: Run[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    if (last && markOf(last) === markOf(run)) last.text += run.text;
    else joined.push({ ...run });
  }
  return joined;
}

function withMarks(runs: Run[], write: (text: string) => string): string {
  const marked = runs.map((run) =>
    write(run.text).replace(/\S(?:.*\S)?/g, (words) => markOf(run) + words + markOf(run)),
  );
  return marked.join('');
}

/** A paragraph in light Markdown. Emphasis that it cannot hold, as inside a word, is let go. */
export function toMarkdown(wordRuns: Run[]): string {
  const runs = joinAlike(wordRuns);
  const plain = escape(textOf(runs));
  const read = (source: string) => textOf(parseProse(source).flatMap(({ spans }) => spans));
  const words = read(plain);
  const choices = [withMarks(runs, String), withMarks(runs, escape)];
  return choices.find((choice) => read(choice) === words) ?? plain;
}
