import type { AssistantRequest, Draft } from '@tertius/core/schemas';
import { applyDraft, draftOf } from '@tertius/core/sync';
import { AppError } from '../../errors';
import type { LibraryWrite } from '../../library/writeLibrary';
import { checkSectionLimit, requireSermon, tryEdit } from '../sermons';
import type { Task } from '../task';

/** The merge reads the sermon again, so whatever was edited during the stream stays. */
function merge(write: LibraryWrite, sermonId: string, from: Draft, to: Draft): Promise<boolean> {
  return tryEdit(write, sermonId, (current) => {
    if (current.sermon.deletedAt !== null) {
      throw new AppError(404, 'deleted', 'This sermon was deleted before the draft was ready.');
    }
    return checkSectionLimit(applyDraft(current, from, to, write.now));
  });
}

/** Drafts a sermon, revises it, or answers a question about it. */
export const sermonTask =
  ({ sermonId, message }: AssistantRequest<'sermon'>): Task =>
  async ({ tx, userId }) => {
    const doc = await requireSermon(tx, userId, sermonId);
    const words = message || null;
    const from = draftOf(doc);
    const undo = doc.sermon.status === 'drafting' ? null : 'available';
    return {
      subject: `sermon:${sermonId}`,
      sermonId,
      conversation: { about: { sermonId }, message: words },
      async perform(writer, context, run) {
        const {
          draft: to,
          content,
          summary,
        } = await writer.sermon({ ...context, doc, message: words }, run);
        return async (write) =>
          to && (await merge(write, sermonId, from, to))
            ? { reply: { content, summary, undo }, applied: { from, to } }
            : { reply: { content, summary } };
      },
    };
  };
