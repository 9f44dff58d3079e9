import { LIMITS } from '@tertius/core/schemas';
import { z } from 'zod';
import type { Job } from '../job';
import {
  conversationBlock,
  draftBlock,
  requestBlocks,
  sermonBriefing,
} from '../prompting/material';
import { template } from '../prompting/templates';
import { ANSWER_WORDS } from '../replies';
import { mainPassages } from '../scripture/grounding';
import type { SermonInput } from '../types';
import { usualSections } from './budgets';
import type { Checkpoint } from './checkpoint';
import { applyEdits, editsReply, repeatedKey } from './edits';
import { keyedSections, SKETCH_WORDS } from './plan';
import { sectionsLacking } from './resize';

/** The reply's shape, and the rules that its edits must keep in this sermon. */
function turnReply({ doc }: SermonInput) {
  return editsReply.check(
    z.superRefine((edits, context) => {
      if (edits.intent === 'answer') return;
      const repeated = repeatedKey(doc, edits);
      if (repeated) return context.addIssue(`The key ${repeated} is given twice.`);
      const plan = applyEdits(doc, edits);
      const lacking = edits.minutes === null ? 0 : sectionsLacking(plan);
      if (lacking > 0) context.addIssue(`That length needs at least ${lacking} more new sections.`);
      if (plan.sections.every(({ kind }) => kind === 'title'))
        context.addIssue('No section is left.');
      if (plan.sections.length > LIMITS.sections) {
        context.addIssue(`A sermon may have at most ${LIMITS.sections} sections.`);
      }
    }),
  );
}

/** Plans the answer to a message about a sermon that has text. A mere answer has no plan. */
export async function planTurn(job: Job, input: SermonInput, checkpoint: Checkpoint) {
  const { doc, voice, history, message } = input;
  const schema = turnReply(input);
  const part = job.transcript.addPart();

  const edits = await checkpoint.plan(schema, async () => {
    const sections = keyedSections(doc);
    const prompt = {
      briefing: await sermonBriefing(doc.sermon, voice, mainPassages(doc.sermon)),
      material: [
        draftBlock(sections),
        conversationBlock(history, 1500),
        ...(await requestBlocks(message ?? '')),
      ],
      task: 'turn',
      instructions: template('turn', { minutes: doc.sermon.targetLengthMin }),
      replyWords:
        ANSWER_WORDS +
        Math.max(sections.length, usualSections(doc.sermon.targetLengthMin)) * SKETCH_WORDS,
    };
    return job.ask({
      prompt: () => prompt,
      reply: schema,
      preview: async (soFar) => part.show(await job.quoter.preview(soFar.get('reply'))),
    });
  });

  const note = await job.quoter.expand(edits.reply);
  part.finish(note);
  return { note, plan: edits.intent === 'change' ? applyEdits(doc, edits) : null };
}
