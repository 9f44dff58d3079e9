import { cleanText } from '../text';
import { checkLength } from './refusal';

/** Markdown that a body has no use for, each with its nearest equal. No word is dropped. */
const REWRITES: [RegExp, string][] = [
  [/^---\n((?:.+\n){0,30}?)title: *["']?(.{1,300}?)["']?\n((?:.+\n){0,30}?)---$/m, '# $2\n\n$1$3'],
  [/(^|\n\n)(\S.{0,200})\n={3,}(?=\n|$)/g, '$1# $2'],
  [/(^|\n\n)([^\s#>-].{0,200})\n-{3,}(?=\n|$)/g, '$1## $2'],
  [/^(?:-{3,}|\*{3,}|(?:[*-] ){2,}[*-]|`{3}\w*)$/gm, ''],
  [/^(#{1,6} .{1,300}?) #+$/gm, '$1'],
  [/^([ \t]*)\+ /gm, '$1- '],
  [/^\[[\w-]{1,40}\]: <data:.*$/gm, ''],
  [/!\[([^[\]\n]{0,300})\](?:\([^()\s]*\)|\[[\w-]{1,40}\])/g, '$1'],
  [/\[([^[\]\n]{1,300})\]\(((?:https?|mailto):[^()\s]*)\)/g, '$1 ($2)'],
  [/`([^`\n]{1,300})`/g, '$1'],
  // Google Docs puts a backslash before most punctuation.
  [/\\([.!()[\]+=&~<])/g, '$1'],
];

const OPENS_BLOCK = /^\s*(?:[-*•>]|#{1,6}|\d{1,3}[.)])\s/;
const SHORTEST_WRAPPED_LINE = 50;
const LONGEST_WRAPPED_LINE = 120;

const indentOf = (line: string) => line.length - line.trimStart().length;

/** What a line end means: a new paragraph, a break that was meant, or only the margin. */
function jointBetween(line: string, next: string, hardWrapped: boolean): string {
  if (!line || !next || line.startsWith('#') || OPENS_BLOCK.test(next)) return '\n';
  if (Math.max(line.length, next.length) > LONGEST_WRAPPED_LINE) return '\n\n';
  if (!hardWrapped) return '\n';
  if (indentOf(next) > indentOf(line) && !OPENS_BLOCK.test(line)) return '\n\n';
  return line.trim().length >= SHORTEST_WRAPPED_LINE ? ' ' : '\n';
}

/** True if long lines mostly stop in mid-sentence, as in an old e-mail or e-book. */
function isHardWrapped(lines: string[]): boolean {
  const long = lines.flatMap((line, index) =>
    line.length >= SHORTEST_WRAPPED_LINE ? [/^\s*[a-z]/.test(lines[index + 1] ?? '')] : [],
  );
  return long.filter(Boolean).length * 3 > long.length;
}

/** Turns typed text or a Markdown file into a manuscript: a body's light Markdown. */
export function readText(text: string): string {
  const trimmed = cleanText(text)
    // Text copied from a web page has no-break spaces, which would stop its lines from wrapping.
    .replaceAll('\u00A0', ' ')
    .split('\n')
    .map((line) => line.trimEnd())
    .join('\n');
  const light = REWRITES.reduce((done, [pattern, equal]) => done.replace(pattern, equal), trimmed);
  checkLength(light);

  const lines = light.split('\n');
  const hardWrapped = isHardWrapped(lines);
  return lines
    .map((line, index) => {
      const joint = jointBetween(lines[index - 1] ?? '', line, hardWrapped);
      return joint + (joint === '\n' ? line : line.trimStart());
    })
    .join('')
    .trim();
}
