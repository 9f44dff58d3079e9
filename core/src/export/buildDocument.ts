import { outlineOf, type OutlineEntry } from '../outline';
import { BULLET } from '../prose';
import type { ExportContent, PassageRef, SermonDoc } from '../schemas';
import { passagesOf } from '../scripture';
import { liveSections } from '../sermon';
import { formatDetails } from './details';
import { asLines, toParagraphs, VERIFY_MARKER } from './paragraphs';
import type { Paragraph, ParagraphStyle, SermonDocument } from './types';
import { WORDING } from './wording';

/** Stored text, and the part that it plays in the document. */
type Piece = [style: ParagraphStyle, text: string];

const bodySections = (doc: SermonDoc) => liveSections(doc).filter(({ kind }) => kind !== 'title');

export function hasSomethingToExport(doc: SermonDoc): boolean {
  return bodySections(doc).some(({ heading, body }) => (heading + body).trim() !== '');
}

function titleBlock(doc: SermonDoc): Piece[] {
  // The sermon's own title is a shortened copy of this.
  const written = liveSections(doc).find(({ kind, body }) => kind === 'title' && body.trim());
  return [
    ['title', written?.body ?? doc.sermon.title],
    ['passage', doc.sermon.passages ?? ''],
    ['details', formatDetails(doc)],
  ];
}

function fullText(doc: SermonDoc): Piece[] {
  return bodySections(doc).flatMap(({ heading, body }): Piece[] => [
    ['heading', heading],
    ['body', body],
  ]);
}

function outlineEntry({ section, heading, points, looseNotes, keptNotes }: OutlineEntry): Piece[] {
  return [
    // The title already heads the page.
    ['outlineHeading', section.kind === 'title' ? '' : heading],
    ...points.flatMap(({ text, note }): Piece[] => [
      ['keyPoint', text],
      ['note', note],
    ]),
    ['note', looseNotes],
    ['note', keptNotes],
  ];
}

async function typeset([style, text]: Piece, passages: PassageRef[]): Promise<Paragraph[]> {
  const paragraphs = await toParagraphs(text, passages);
  if (style === 'body' || paragraphs.length === 0) return paragraphs;
  const list = style === 'keyPoint' ? { marker: BULLET, depth: 0 } : undefined;
  return [{ style, runs: asLines(paragraphs), list }];
}

export async function buildDocument(
  doc: SermonDoc,
  content: ExportContent,
): Promise<SermonDocument> {
  const pieces = titleBlock(doc);
  if (content !== 'outline') pieces.push(...fullText(doc));
  if (content === 'both') pieces.push(['outlineTitle', WORDING.outline]);
  if (content !== 'full') pieces.push(...outlineOf(doc).flatMap(outlineEntry));

  const passages = passagesOf(doc.sermon.passages);
  const paragraphs = (await Promise.all(pieces.map((piece) => typeset(piece, passages)))).flat();
  if (paragraphs.some(({ runs }) => runs.includes(VERIFY_MARKER))) {
    paragraphs.push({
      style: 'legend',
      runs: [VERIFY_MARKER, { text: ` ${WORDING.verifyLegend}` }],
    });
  }
  return { title: doc.sermon.title, paragraphs };
}
