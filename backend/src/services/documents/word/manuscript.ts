import type { Run } from '@tertius/core/export';
import { toMarkdown } from './markdown';
import { RUN_STYLE_NAMES, STYLE_NAMES } from './styleNames';

/** The parts of mammoth's document tree that carry words. */
interface WordElement {
  type: string;
  children?: WordElement[];
  value?: string;
  styleName?: string | null;
  styleId?: string | null;
  isBold?: boolean;
  isItalic?: boolean;
  numbering?: { isOrdered: boolean; level: string } | null;
}

export interface WordDocument {
  children: WordElement[];
  notes: { resolve(reference: WordElement): { body: WordElement[] } | null };
}

const CHARACTERS: Record<string, string> = { tab: '\t', break: '\n' };

function descendants(elements: WordElement[], type: string): WordElement[] {
  return elements.flatMap((each) =>
    each.type === type ? [each] : descendants(each.children ?? [], type),
  );
}

function runsOf(paragraph: WordElement, notes: Map<WordElement, string>): Run[] {
  return descendants([paragraph], 'run').flatMap((run, index, runs) => {
    const text = (run.children ?? [])
      .map((child) => child.value ?? CHARACTERS[child.type] ?? notes.get(child) ?? '')
      .join('');
    // Markers are worked out afresh from the words, so an exported one goes, with its space.
    if (run.styleName === RUN_STYLE_NAMES.verify || !text) return [];
    const beforeMarker = runs[index + 1]?.styleName === RUN_STYLE_NAMES.verify;
    return [{ text: beforeMarker ? text.trimEnd() : text, bold: run.isBold, italic: run.isItalic }];
  });
}

/** Word stores no list numbers, so they are counted as it would. */
function createMarkers() {
  const counts = new Map<NonNullable<WordElement['numbering']>, number>();
  return ({ numbering }: WordElement) => {
    if (!numbering) return '';
    const indent = '    '.repeat(Math.min(2, Math.abs(Number(numbering.level)) || 0));
    if (!numbering.isOrdered) return `${indent}- `;
    const count = (counts.get(numbering) ?? 0) + 1;
    for (const other of counts.keys()) if (other.level > numbering.level) counts.delete(other);
    counts.set(numbering, count);
    return `${indent}${count}. `;
  };
}

function headingMark(style: string): string {
  if (style === STYLE_NAMES.title) return '# ';
  const level = style === STYLE_NAMES.outlineTitle ? 1 : /^heading ?(\d)$/i.exec(style)?.[1];
  return level ? `${'#'.repeat(Math.min(6, Number(level) + 1))} ` : '';
}

/** Every paragraph in reading order, table cells included, and then the footnotes. */
export function toManuscript(document: WordDocument): string {
  const references = descendants(document.children, 'noteReference');
  const notes = new Map(references.map((reference, index) => [reference, `[${index + 1}]`]));
  const markerOf = createMarkers();
  const read = (paragraph: WordElement) => toMarkdown(runsOf(paragraph, notes)).trim();

  let inList = false;
  const blocks = descendants(document.children, 'paragraph').map((paragraph) => {
    const style = paragraph.styleName ?? paragraph.styleId ?? '';
    const text = read(paragraph);
    if (!text || style === STYLE_NAMES.legend) return '';
    if (style === STYLE_NAMES.citation) return ` (${text})`;

    const marker = markerOf(paragraph);
    const gap = inList && marker ? '\n' : '\n\n';
    inList = marker !== '';
    const heading = headingMark(style);
    if (heading) return `\n\n${heading}${(marker + text).replace(/\s+/g, ' ').trim()}`;
    return gap + (/quot/i.test(style) && !marker ? text.replace(/^/gm, '> ') : marker + text);
  });

  const footnotes = Array.from(notes, ([reference, label]) => {
    const paragraphs = descendants(document.notes.resolve(reference)?.body ?? [], 'paragraph');
    return `\n\n${label} ${paragraphs.map(read).join('\n')}`;
  });
  return [...blocks, ...footnotes].join('').trim();
}
