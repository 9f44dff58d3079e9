import type { AssistantRequest, PassageRef } from '@tertius/core/schemas';
import { formatReference, parseReference } from '@tertius/core/scripture';
import { AppError } from '../../errors';
import type { Task } from '../task';

function readPassage(typed: string): PassageRef {
  const parsed = parseReference(typed);
  if (!parsed.ok) throw new AppError(400, 'invalid_reference', parsed.message);
  const [reference, ...others] = parsed.references;
  if (reference && others.length === 0) return reference;
  throw new AppError(
    400,
    'invalid_reference',
    'Ask about one passage at a time, within one chapter.',
  );
}

/** Answers a question in the passage's thread, which is the same however the reference is spelled. */
export const passageTask =
  ({ passageRef: typed, question }: AssistantRequest<'passage'>): Task =>
  () => {
    const reference = readPassage(typed);
    const passageRef = formatReference(reference);
    return {
      subject: `passage:${passageRef}`,
      sermonId: null,
      conversation: { about: { passageRef }, message: question },
      async perform(writer, context, run) {
        const result = await writer.passage({ ...context, reference, question }, run);
        return () => ({ result, reply: { content: result.answer } });
      },
    };
  };
