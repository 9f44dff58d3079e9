import type { Section, SermonDoc } from '../schemas';

/** The sections that are not deleted, in reading order. */
export function liveSections(doc: Pick<SermonDoc, 'sections'>): Section[] {
  return doc.sections
    .filter((section) => section.deletedAt === null)
    .sort((a, b) => a.position - b.position);
}

/** A sermon without its deleted sections, as the API shows it. */
export function liveDoc(doc: SermonDoc): SermonDoc {
  const sections = liveSections(doc);
  const outline = sections.flatMap(({ id }) => doc.outline.filter((item) => item.sectionId === id));
  return { sermon: doc.sermon, sections, outline };
}
