import {
  LIMITS,
  type ChangeOf,
  type Section,
  type SectionChange,
  type SermonDoc,
} from '../schemas';
import { fingerprint } from '../text';
import { appendNotes } from './keptNotes';
import { applied, rejected, type Merge } from './merge';
import { liveIds, reorder } from './order';
import {
  blankSection,
  hasRoom,
  itemOf,
  newItem,
  ownNotes,
  rewritten,
  settle,
  withItem,
  withOutline,
  withSection,
} from './rows';

const FULL = `A sermon can have up to ${String(LIMITS.sections)} sections.`;

function insert(doc: SermonDoc, section: Section, index: number): SermonDoc {
  const order = liveIds(doc);
  order.splice(index, 0, section.id);
  return reorder(withSection(doc, { ...section, deletedAt: null }), order);
}

function add(doc: SermonDoc, change: ChangeOf<'section.add'>): Merge {
  if (!hasRoom(doc)) return rejected(doc, FULL);
  const before = doc.sections.find(({ id }) => id === change.afterId);
  const section = blankSection(doc, change.sectionId, change.kind, change.at);
  return applied(insert(doc, section, before ? before.position + 1 : 0));
}

function write(doc: SermonDoc, current: Section, change: ChangeOf<'section.write'>): Merge {
  const incoming = {
    ...rewritten(current, { body: change.body, writtenBy: 'preacher', updatedAt: change.at }),
    editedByUser: current.editedByUser || change.source === 'hand',
  };
  const isOlder = change.at < current.updatedAt;
  const bothChanged =
    change.base === undefined ? isOlder : change.base !== fingerprint(current.body);
  // Time decides only between people: the preacher beats the assistant whenever each wrote.
  const contested = bothChanged && current.writtenBy === 'preacher' && current.body !== change.body;
  if (contested && isOlder) return { doc, outcome: 'conflict', loser: incoming };

  const revives = current.deletedAt !== null && hasRoom(doc);
  let next = revives ? insert(doc, incoming, current.position) : withSection(doc, incoming);
  if (change.outline) next = withOutline(next, incoming, change.outline);
  const staysDeleted = current.deletedAt !== null && !revives;
  return contested || staysDeleted
    ? { doc: next, outcome: 'conflict', loser: current }
    : applied(next);
}

function update(doc: SermonDoc, section: Section, change: ChangeOf<'section.update'>): SermonDoc {
  const { kind = section.kind, heading = section.heading } = change;
  // A heading has no history, so one that the preacher wrote protects its section.
  const editedByUser = change.editedByUser ?? (section.editedByUser || heading !== section.heading);
  return withSection(doc, { ...section, kind, heading, editedByUser });
}

function writeNotes(
  doc: SermonDoc,
  section: Section,
  change: ChangeOf<'outline.write'>,
): SermonDoc {
  const { heading, keyPoints, speakerNotes } = change;
  const item = itemOf(doc, section.id) ?? newItem(section, { heading, keyPoints, speakerNotes });
  const unseen =
    change.base !== fingerprint(item.speakerNotes) && item.speakerNotes !== speakerNotes;
  // Notes pair with key points by line, so notes for replaced points must not go under the new ones.
  const hasNewKeyPoints =
    item.keyPoints.length > 0 && item.keyPoints.join('\n') !== keyPoints.join('\n');
  if (unseen && hasNewKeyPoints)
    return withItem(doc, {
      ...item,
      keptNotes: appendNotes(item.keptNotes, speakerNotes, change.base),
    });

  const keptNotes = unseen ? ownNotes(item) : item.keptNotes;
  return withItem(doc, { ...item, speakerNotes, keptNotes, editedByUser: true });
}

function merge(doc: SermonDoc, change: SectionChange): Merge {
  const section = doc.sections.find(({ id }) => id === change.sectionId);
  if (change.type === 'section.add') return section ? applied(doc) : add(doc, change);
  if (!section) return rejected(doc, 'That section does not exist.');

  switch (change.type) {
    case 'section.write':
      return write(doc, section, change);
    case 'section.update':
      return applied(update(doc, section, change));
    case 'section.delete':
      return applied(withSection(doc, { ...section, deletedAt: section.deletedAt ?? change.at }));
    case 'section.restore':
      if (section.deletedAt === null) return applied(doc);
      return hasRoom(doc) ? applied(insert(doc, section, section.position)) : rejected(doc, FULL);
    case 'outline.write':
      return applied(writeNotes(doc, section, change));
    case 'outline.dropKeptNotes': {
      const item = itemOf(doc, section.id);
      const seen = item && fingerprint(item.keptNotes) === change.base;
      return applied(seen ? withItem(doc, { ...item, keptNotes: '' }) : doc);
    }
  }
}

export function changeSection(doc: SermonDoc, change: SectionChange): Merge {
  const result = merge(doc, change);
  return result.doc && result.doc !== doc
    ? { ...result, doc: settle(result.doc, change.at) }
    : result;
}
