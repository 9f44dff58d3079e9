// Edits to a sermon's rows. A row that does not change keeps its identity, which is how the
// server knows what to save and a screen knows what to draw again.
import {
  LIMITS,
  type NewSection,
  type OutlineContent,
  type OutlineItem,
  type Section,
  type SectionKind,
  type Sermon,
  type SermonDoc,
  type Version,
} from '../schemas';
import { liveSections } from '../sermon';
import { countWords, fingerprint, shorten } from '../text';
import { joinNotes, removeNotes } from './keptNotes';
import { reorder } from './order';

function put<Row extends { id: string }>(rows: Row[], row: Row): Row[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((other) => (other.id === row.id ? row : other))
    : [...rows, row];
}

export function withSermon(doc: SermonDoc, fields: Partial<Sermon>): SermonDoc {
  return { ...doc, sermon: { ...doc.sermon, ...fields } };
}

export function withSection(doc: SermonDoc, section: Section): SermonDoc {
  return { ...doc, sections: put(doc.sections, section) };
}

export function withItem(doc: SermonDoc, item: OutlineItem): SermonDoc {
  return { ...doc, outline: put(doc.outline, item) };
}

export function itemOf(doc: SermonDoc, sectionId: string): OutlineItem | undefined {
  return doc.outline.find((item) => item.sectionId === sectionId);
}

export function rewritten(section: Section, version: Version): Section {
  return { ...section, ...version, wordCount: countWords(version.body) };
}

/** An empty section at the end of the sermon. */
export function blankSection(doc: SermonDoc, id: string, kind: SectionKind, at: string): Section {
  return {
    id,
    sermonId: doc.sermon.id,
    kind,
    position: doc.sections.length,
    heading: '',
    body: '',
    wordCount: 0,
    editedByUser: false,
    writtenBy: 'preacher',
    updatedAt: at,
    deletedAt: null,
  };
}

export function newItem(
  section: Section,
  content: NonNullable<NewSection['outline']>,
): OutlineItem {
  return {
    id: section.id,
    sermonId: section.sermonId,
    sectionId: section.id,
    position: section.position,
    heading: content.heading,
    keyPoints: content.keyPoints,
    speakerNotes: content.speakerNotes,
    editedByUser: content.editedByUser ?? false,
    keptNotes: content.keptNotes ?? '',
    base: content.base ?? fingerprint(section.body),
  };
}

/** Everything that the preacher wrote in an item which is about to be replaced. */
export function ownNotes(item: OutlineItem | undefined): string {
  if (!item) return '';
  return joinNotes(item.keptNotes, item.editedByUser ? item.speakerNotes : '');
}

/**
 * Gives a section a new outline item, keeping the preacher's notes beside it. If `content` restores
 * some of those notes, as Undo does, they leave `keptNotes` and count as hand-edited again.
 */
export function withOutline(doc: SermonDoc, section: Section, content: OutlineContent): SermonDoc {
  const { heading, keyPoints, speakerNotes } = content;
  const handEditedNotes = ownNotes(itemOf(doc, section.id));
  const keptNotes = removeNotes(handEditedNotes, speakerNotes);
  const editedByUser = keptNotes !== handEditedNotes;
  return withItem(
    doc,
    newItem(section, { heading, keyPoints, speakerNotes, keptNotes, editedByUser }),
  );
}

export function hasRoom(doc: SermonDoc): boolean {
  return liveSections(doc).length < LIMITS.sections;
}

/** Brings what follows from the sections up to date: positions, title, status and date. */
export function settle(doc: SermonDoc, at: string): SermonDoc {
  const { sermon } = doc;
  const written = liveSections(doc).filter((section) => section.body.trim() !== '');
  const title = written.find((section) => section.kind === 'title')?.body ?? sermon.sourceText;
  const hasBody = written.some((section) => section.kind !== 'title');
  return withSermon(reorder(doc, []), {
    title: shorten(title, LIMITS.title),
    status: sermon.status === 'drafting' && hasBody ? 'ready' : sermon.status,
    updatedAt: at > sermon.updatedAt ? at : sermon.updatedAt,
  });
}
