import { parseDetails } from '../export';
import { LIMITS } from '../schemas';
import { findReferences, formatReferences, parseReference } from '../scripture';
import { countWords } from '../text';
import type { Part } from './parts';
import { namedKind } from './sections';

const LONGEST_TITLE_IN_WORDS = 14;
const OPENING_PARTS = 3;

const isShort = (line: string) =>
  line.length <= LIMITS.title && countWords(line) <= LONGEST_TITLE_IN_WORDS;

/** A title, a text and a date are often typed on neighbouring lines. Each becomes a paragraph. */
export function spaceOutOpening(manuscript: string): string {
  return manuscript.replace(/^(?:.+\n){1,4}.+(?=\n\n|$)/, (opening) => {
    const lines = opening.split('\n');
    const isLabel = (line: string) => isShort(line) && !/^(?:[a-z>-]|\d+\.)|[,;]$/.test(line);
    return lines.every(isLabel) ? lines.join('\n\n') : opening;
  });
}

function opensWithTitle([first, ...rest]: Part[]): boolean {
  const [second] = rest;
  if (!first || !second) return false;
  if (first.level > 0) {
    const hasPeers = rest.some(({ level }) => level > 0 && level <= first.level);
    return (
      !hasPeers || (!namedKind(first.text) && (second.level === first.level || second.standsOut))
    );
  }
  const asks = first.text.endsWith('?') && isShort(first.text);
  return (first.standsOut || asks) && !namedKind(first.text);
}

/** The sermon's text, if a line at the top names it or quotes it. A passing mention is no proof. */
function evidentPassages(lines: string[]): string | null {
  for (const line of lines.filter((each) => isShort(each) || /^[“"]/.test(each))) {
    // A line that is only a reference may be spelled in ways that would be doubtful in a sentence.
    const alone = /\d/.test(line) ? parseReference(line) : null;
    const references = alone?.ok
      ? alone.references
      : findReferences(line).flatMap((found) => found.references);
    const passages = references.length > 0 ? formatReferences(references) : '';
    if (passages && passages.length <= LIMITS.sourceText) return passages;
  }
  return null;
}

/** Takes the title off a manuscript, and the rest of the title block if Tertius wrote it. */
export function readOpening(parts: Part[], fileTitle: string) {
  const titled = opensWithTitle(parts);
  const title = titled ? (parts[0]?.text ?? '') : fileTitle;
  const rest = parts.slice(titled ? 1 : 0);
  const lines = rest.slice(0, OPENING_PARTS).map(({ text }) => text);
  const passages = evidentPassages([...lines.filter(isShort), title, ...lines.slice(0, 2)]);

  const detailsAt = lines[0] === passages ? 1 : 0;
  const details = rest.length > detailsAt + 1 ? parseDetails(lines[detailsAt] ?? '') : null;
  return { title, passages, details, body: details ? rest.slice(detailsAt + 1) : rest };
}
