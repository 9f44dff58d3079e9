import type { Change, ChangeOf, SermonChange, SermonDoc } from '../schemas';
import { applied, rejected, type Merge } from './merge';
import { reorder } from './order';
import {
  blankSection,
  newItem,
  rewritten,
  settle,
  withItem,
  withSection,
  withSermon,
} from './rows';
import { changeSection } from './sectionChanges';

export function isSermonChange(change: Change): change is SermonChange {
  return 'sermonId' in change && change.type !== 'export.record';
}

function create(change: ChangeOf<'sermon.create'>, userId: string): Merge {
  const { at, sections = [] } = change;
  if (new Set(sections.map(({ id }) => id)).size < sections.length) {
    return rejected(null, 'Each section needs its own id.');
  }
  const filled = (text: string | null | undefined) => (text?.length ? text : null);
  let doc: SermonDoc = {
    sermon: {
      id: change.sermonId,
      userId,
      title: '',
      sourceType: change.sourceType,
      sourceText: change.sourceText,
      occasion: change.occasion,
      targetLengthMin: change.targetLengthMin,
      audienceNote: filled(change.audienceNote),
      notes: filled(change.notes),
      passages: filled(change.passages),
      status: 'drafting',
      orderedAt: null,
      updatedAt: at,
      createdAt: at,
      deletedAt: null,
    },
    sections: [],
    outline: [],
  };
  for (const { id, kind, heading, body, editedByUser, outline } of sections) {
    const blank = { ...blankSection(doc, id, kind, at), heading, editedByUser };
    const section = rewritten(blank, {
      body,
      writtenBy: editedByUser ? 'preacher' : 'assistant',
      updatedAt: at,
    });
    doc = withSection(doc, section);
    if (outline) doc = withItem(doc, newItem(section, outline));
  }
  return applied(settle(doc, at));
}

function changeSermon(doc: SermonDoc, change: SermonChange, now: string): Merge {
  const { sermon } = doc;
  switch (change.type) {
    case 'sermon.create':
      return applied(doc);
    case 'sermon.update': {
      const { targetLengthMin = sermon.targetLengthMin, occasion = sermon.occasion } = change;
      return applied(settle(withSermon(doc, { targetLengthMin, occasion }), change.at));
    }
    case 'sermon.archive':
      if (sermon.status === 'drafting')
        return rejected(doc, 'Only a ready sermon can be archived.');
      return applied(withSermon(doc, { status: change.archived ? 'archived' : 'ready' }));
    case 'sermon.delete':
      // The 30 days run from when the server hears of it, however long the device was away.
      return applied(withSermon(doc, { deletedAt: sermon.deletedAt ?? now }));
    case 'sermon.restore':
      return applied(withSermon(doc, { deletedAt: null }));
    case 'sermon.order':
      if (sermon.orderedAt !== null && change.at < sermon.orderedAt) return applied(doc);
      return applied(
        settle(withSermon(reorder(doc, change.sectionIds), { orderedAt: change.at }), change.at),
      );
    default: {
      // Words written into a deleted sermon are stored, but they do not bring it back.
      const merge = changeSection(doc, change);
      return sermon.deletedAt === null ? merge : { ...merge, outcome: 'deleted' };
    }
  }
}

/**
 * The one merge rule. The server runs it to decide, and the device runs it to show queued changes
 * over its stored rows. All times are UTC ISO strings, so they compare as text.
 */
export function applyChange(
  doc: SermonDoc | null,
  change: SermonChange,
  context: { userId: string; now: string },
): Merge {
  if (doc) return changeSermon(doc, change, context.now);
  return change.type === 'sermon.create'
    ? create(change, context.userId)
    : { doc, outcome: 'deleted' };
}
