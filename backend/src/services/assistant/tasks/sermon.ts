import type { AssistantRequest } from '@tertius/core/schemas';
import { applyDraft, draftOf } from '@tertius/core/sync';
import { AppError } from '../../errors';
import { editSermon } from '../../library/writeLibrary';
import { checkSectionLimit, requireSermon } from '../sermons';
import type { Task } from '../task';

/** Drafts a sermon, revises it, or answers a question about it. */
export const sermonTask =
  ({ sermonId, message }: AssistantRequest<'sermon'>): Task =>
  async ({ tx, userId }) => {
    const doc = await requireSermon(tx, userId, sermonId);
    const words = message || null;
    return {
      subject: `sermon:${sermonId}`,
      sermonId,
      conversation: { about: { sermonId }, message: words },
      async perform(writer, context, run) {
        const { draft: to, ...reply } = await writer.sermon(
          { ...context, doc, message: words },
          run,
        );
        return async (write) => {
          if (!to) return { reply };
          const from = draftOf(doc);
          let changed = false;
          // The merge reads the sermon again, so whatever was edited during the stream stays.
          await editSermon(write, sermonId, (current) => {
            if (current.sermon.deletedAt !== null) {
              throw new AppError(
                404,
                'deleted',
                'This sermon was deleted before the draft was ready.',
              );
            }
            const next = checkSectionLimit(applyDraft(current, from, to, write.now));
            changed = next !== current;
            return next;
          });
          if (!changed) return { reply };
          const isRevision = doc.sermon.status !== 'drafting';
          return {
            reply: { ...reply, undo: isRevision ? 'available' : null },
            applied: { from, to },
          };
        };
      },
    };
  };
