import type { OutlineContent, Section, Sermon, SermonDoc } from '../schemas';
import { liveSections } from '../sermon';
import { fingerprint } from '../text';
import { outlineFromText } from './fromText';
import { getKindOrdinal } from './getKindOrdinal';

export interface OutlineEntry {
  section: Section;
  /** Never empty. */
  heading: string;
  /** Each key point with its speaker note, which may be empty. */
  points: { text: string; note: string }[];
  /** Speaker notes that do not pair off with the points, and so go below the list. */
  looseNotes: string;
  /** The preacher's own notes from before the last regeneration. */
  keptNotes: string;
  /** The section has been edited since it was outlined. */
  stale: boolean;
  /** No points are stored for this section, so they were drawn from its text. */
  derived: boolean;
  content: OutlineContent;
}

/** Gives each key point its line of the notes, if there are as many lines as points. */
export function pairNotes({ keyPoints, speakerNotes }: OutlineContent) {
  const lines = speakerNotes.split('\n');
  const written = lines.filter((line) => line.trim() !== '');
  const notes = [lines, written].find(({ length }) => length === keyPoints.length);
  return {
    points: keyPoints.map((text, index) => ({ text, note: notes?.[index] ?? '' })),
    looseNotes: notes ? '' : speakerNotes.trim(),
  };
}

/** The speaker notes, with the one for this point replaced. */
export function withNote(points: OutlineEntry['points'], index: number, text: string) {
  return points.map(({ note }, other) => (other === index ? text : note)).join('\n');
}

function derive(section: Section, { passages, sourceText }: Sermon): OutlineContent {
  return section.kind === 'title'
    ? { heading: '', keyPoints: [passages ?? sourceText], speakerNotes: '' }
    : outlineFromText(section.body);
}

function getStoredHeading({ kind, heading }: Section, content: OutlineContent, sermon: Sermon) {
  return kind === 'title' ? sermon.title : heading.trim() || content.heading.trim();
}

/** "Introduction", or "Point 2" where the sermon has several sections of the kind. */
function getDefaultHeading(section: Section, sections: Section[]) {
  const name = section.kind.charAt(0).toUpperCase() + section.kind.slice(1);
  const ordinal = getKindOrdinal(section, sections);
  return ordinal === null ? name : `${name} ${ordinal}`;
}

/** One entry for every live section, in the sections' order. */
export function outlineOf(doc: SermonDoc): OutlineEntry[] {
  const sections = liveSections(doc);
  return sections.map((section) => {
    const item = doc.outline.find(({ sectionId }) => sectionId === section.id);
    // Notes written before the section had any text are stored without points.
    const derived = !item || item.keyPoints.length === 0;
    const { heading, keyPoints, speakerNotes } = derived ? derive(section, doc.sermon) : item;
    const content = { heading, keyPoints, speakerNotes: item?.speakerNotes ?? speakerNotes };
    return {
      section,
      heading:
        getStoredHeading(section, content, doc.sermon) || getDefaultHeading(section, sections),
      ...pairNotes(content),
      keptNotes: item?.keptNotes ?? '',
      stale: !derived && item.base !== fingerprint(section.body),
      derived,
      content,
    };
  });
}
