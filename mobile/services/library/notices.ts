import {
  idSchema,
  LIMITS,
  sermonDocSchema,
  type Change,
  type ChangeOf,
  type Outcome,
  type SermonChange,
  type SermonDoc,
} from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import { shorten } from '@tertius/core/text';
import { z } from 'zod';
import { tryChange } from './overlay';

/** Something that sync must tell the preacher. It stays until they have answered it. */
export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('conflict'),
    id: idSchema,
    sermonId: idSchema,
    sectionId: idSchema,
    title: z.string(),
  }),
  // The words found no place on the server, so the notice itself holds them.
  z.object({
    kind: z.enum(['deleted', 'rejected']),
    id: idSchema,
    sermonId: idSchema,
    title: z.string(),
    words: sermonDocSchema,
  }),
]);
export type Notice = z.infer<typeof noticeSchema>;

function carriesWords(change: SermonChange): boolean {
  if (change.type === 'section.update') return Boolean(change.heading);
  return ['section.write', 'outline.write', 'sermon.create'].includes(change.type);
}

/** A sermon of one section, for text whose own sermon or section is gone from this device. */
function sermonAround(
  { id, at, sermonId, sectionId, body }: ChangeOf<'section.write'>,
  userId: string,
) {
  const create: SermonChange = {
    type: 'sermon.create',
    id,
    at,
    sermonId,
    sourceType: 'topic',
    sourceText: shorten(body, LIMITS.title),
    occasion: 'sunday',
    targetLengthMin: LIMITS.defaultMinutes,
    sections: [{ id: sectionId, kind: 'point', heading: '', body, editedByUser: true }],
  };
  return tryChange(null, create, userId).doc;
}

interface Answered {
  /** The sermon as this device showed it, queued changes included. */
  shown: SermonDoc | null;
  changes: SermonChange[];
  outcomeOf: (change: Change) => Outcome | undefined;
  userId: string;
}

/** What to tell the preacher about the server's answers for one sermon. */
export function noticesFor({ shown, changes, outcomeOf, userId }: Answered): Notice[] {
  // A later notice about the same thing takes the place of an earlier one.
  const notices = new Map<string, Notice>();
  const live = shown ? liveSections(shown).map(({ id }) => id) : [];
  for (const change of changes) {
    const { id, sermonId } = change;
    const kind = outcomeOf(change);
    if (kind === 'conflict' && 'sectionId' in change) {
      const { sectionId } = change;
      notices.set(`conflict ${sectionId}`, {
        kind,
        id,
        sermonId,
        sectionId,
        title: shown?.sermon.title ?? '',
      });
    }
    if ((kind !== 'deleted' && kind !== 'rejected') || !carriesWords(change)) continue;
    const isStray = change.type === 'section.write' && !live.includes(change.sectionId);
    const words = isStray ? sermonAround(change, userId) : shown;
    if (words?.sermon.title) {
      notices.set(isStray ? change.sectionId : sermonId, {
        kind,
        id,
        sermonId,
        title: words.sermon.title,
        words,
      });
    }
  }
  return [...notices.values()];
}
