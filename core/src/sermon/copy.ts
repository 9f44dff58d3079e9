import type { NewChange, SermonDoc } from '../schemas';
import { liveSections } from './live';

/** The change that makes a new sermon with this one's brief, text and outline. */
export function copyOf(doc: SermonDoc, newId: () => string) {
  const { sourceType, sourceText, occasion, targetLengthMin, audienceNote, notes, passages } =
    doc.sermon;
  return {
    type: 'sermon.create',
    sermonId: newId(),
    sourceType,
    sourceText,
    occasion,
    targetLengthMin,
    audienceNote,
    notes,
    passages,
    sections: liveSections(doc).map(({ id, kind, heading, body, editedByUser }) => ({
      id: newId(),
      kind,
      heading,
      body,
      editedByUser,
      outline: doc.outline.find((item) => item.sectionId === id),
    })),
  } satisfies NewChange;
}
