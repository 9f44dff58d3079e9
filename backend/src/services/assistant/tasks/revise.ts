import type { AssistantRequest } from '@tertius/core/schemas';
import { liveSections } from '@tertius/core/sermon';
import { applyOutline, draftOf } from '@tertius/core/sync';
import { countWords } from '@tertius/core/text';
import { sermonIdOfSection } from '../../../models/sermons';
import { notFound } from '../../errors';
import { draftResultOf, requireSermon } from '../sermons';
import type { Task } from '../task';

/** Proposes new text and notes for one section. The sermon changes only when the app accepts it. */
export const reviseTask =
  ({ requestId, sectionId, instruction }: AssistantRequest<'revise'>): Task =>
  async ({ tx, userId }) => {
    const sermonId = await sermonIdOfSection(tx, userId, sectionId);
    if (!sermonId) throw notFound();
    const doc = await requireSermon(tx, userId, sermonId);
    const section = liveSections(doc).find(({ id }) => id === sectionId);
    if (!section) throw notFound();

    return {
      // Proposals save nothing, so they never have to wait for each other.
      subject: `proposal:${requestId}`,
      sermonId,
      async perform(writer, { voice }, run) {
        const { body, outline } = await writer.revise({ doc, sectionId, instruction, voice }, run);
        const alone = { ...doc, sections: [{ ...section, body, wordCount: countWords(body) }] };
        const proposal = applyOutline(alone, draftOf(alone), { [sectionId]: outline });
        return () => ({ result: { ...draftResultOf(proposal), baseBody: section.body } });
      },
    };
  };
