import type { Draft, DraftSection, OutlineContent, Section, SermonDoc } from '../schemas';
import { liveSections } from '../sermon';
import { liveIds, reorder, weave } from './order';
import {
  blankSection,
  itemOf,
  rewritten,
  settle,
  withOutline,
  withSection,
  withSermon,
} from './rows';

export function draftOf(doc: SermonDoc): Draft {
  return {
    targetLengthMin: doc.sermon.targetLengthMin,
    passages: doc.sermon.passages,
    sections: liveSections(doc).map(({ id, kind, heading, body }) => {
      const item = itemOf(doc, id);
      const outline = item
        ? { heading: item.heading, keyPoints: item.keyPoints, speakerNotes: item.speakerNotes }
        : null;
      return { id, kind, heading, body, outline };
    }),
  };
}

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);
const idsOf = (draft: Draft) => draft.sections.map(({ id }) => id);
const textOf = ({ kind, heading, body }: DraftSection | Section) => [kind, heading, body];
const notesOf = ({ outline }: DraftSection) => [
  outline?.heading,
  outline?.keyPoints,
  outline?.speakerNotes,
];

/** The assistant may change a section only if it is unprotected and still as the assistant saw it. */
function isOpen(section: Section, seen: DraftSection): boolean {
  return !section.editedByUser && section.deletedAt === null && same(textOf(section), textOf(seen));
}

function mergeSection(
  doc: SermonDoc,
  seen: DraftSection | undefined,
  next: DraftSection,
  at: string,
): SermonDoc {
  const stored = doc.sections.find(({ id }) => id === next.id);
  if (stored && !(seen ? isOpen(stored, seen) : stored.deletedAt !== null)) return doc;

  let section = stored ?? blankSection(doc, next.id, next.kind, at);
  if (section.deletedAt !== null || !same(textOf(section), textOf(next))) {
    section = { ...section, kind: next.kind, heading: next.heading, deletedAt: null };
  }
  if (section.body !== next.body && !section.editedByUser) {
    section = rewritten(section, { body: next.body, writtenBy: 'assistant', updatedAt: at });
  }
  const merged = section === stored ? doc : withSection(doc, section);
  const sameNotes = seen && seen.body === next.body && same(notesOf(seen), notesOf(next));
  return next.outline && !sameNotes ? withOutline(merged, section, next.outline) : merged;
}

/** A drag made while the assistant was writing beats the assistant's order. */
function mergeOrder(current: string[], from: string[], to: string[]): string[] {
  const dragged = !same(
    current.filter((id) => from.includes(id)),
    from.filter((id) => current.includes(id)),
  );
  return dragged ? weave(current, to) : weave(to, current);
}

/**
 * Applies what the assistant changed between `from` and `to`, and nothing over what the preacher
 * has done meanwhile. Swapping the two undoes it. When nothing changes, it returns `doc` itself.
 */
export function applyDraft(doc: SermonDoc, from: Draft, to: Draft, now: Date): SermonDoc {
  const at = now.toISOString();
  const seen = new Map(from.sections.map((section) => [section.id, section]));
  let next = doc;
  for (const section of liveSections(doc)) {
    const before = seen.get(section.id);
    if (before && !idsOf(to).includes(section.id) && isOpen(section, before)) {
      next = withSection(next, { ...section, deletedAt: at });
    }
  }
  for (const section of to.sections) next = mergeSection(next, seen.get(section.id), section, at);

  const ordered = reorder(next, mergeOrder(liveIds(doc), idsOf(from), idsOf(to)));
  if (next !== doc || !same(liveIds(ordered), liveIds(doc))) next = ordered;
  if (to.passages !== from.passages) next = withSermon(next, { passages: to.passages });
  if (to.targetLengthMin !== from.targetLengthMin)
    next = withSermon(next, { targetLengthMin: to.targetLengthMin });
  return next === doc ? doc : settle(next, at);
}

/** Replaces outline items, by section id. Each is dated to the body in `from` that it describes. */
export function applyOutline(
  doc: SermonDoc,
  from: Draft,
  items: Record<string, OutlineContent>,
): SermonDoc {
  return from.sections.reduce((next, { id, body }) => {
    const section = doc.sections.find((other) => other.id === id);
    const content = items[id];
    return section && content ? withOutline(next, { ...section, body }, content) : next;
  }, doc);
}
