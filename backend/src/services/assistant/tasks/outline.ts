import type { AssistantRequest } from '@tertius/core/schemas';
import { applyOutline, draftOf } from '@tertius/core/sync';
import { AppError } from '../../errors';
import { editSermon } from '../../library/writeLibrary';
import { requireSermon } from '../sermons';
import type { Task } from '../task';

/** Writes the outline again. The old one stays unless the whole of the new one arrives. */
export const outlineTask =
  ({ sermonId }: AssistantRequest<'outline'>): Task =>
  async ({ tx, userId }) => {
    const doc = await requireSermon(tx, userId, sermonId);
    const from = draftOf(doc);
    if (from.sections.every(({ body }) => body.trim() === '')) {
      throw new AppError(409, 'nothing_to_outline', 'Nothing to outline yet.');
    }
    return {
      subject: `outline:${sermonId}`,
      sermonId,
      async perform(writer, _context, run) {
        const { outline } = await writer.outline({ doc }, run);
        const items = Object.fromEntries(
          outline.map(({ sectionId, ...item }) => [sectionId, item]),
        );
        return async (write) => {
          await editSermon(write, sermonId, (current) => applyOutline(current, from, items));
          return {};
        };
      },
    };
  };
