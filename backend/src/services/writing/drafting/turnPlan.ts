import { LIMITS, type SermonDoc } from '@tertius/core/schemas';
import { estimateMinutes, liveSections, sermonWords } from '@tertius/core/sermon';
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
import { applyEdits, editsReply, repeatedKey, type Edits } from './edits';
import { keyedSections, SKETCH_WORDS } from './plan';
import { sectionsLacking } from './resize';

/** Enough for a section's key, heading and first words. With less, the model would be guessing. */
const GLIMPSE_TOKENS = 60;

/** Why the edits cannot be made in this sermon, in words for the model; nothing if they can. */
function faultIn(doc: SermonDoc, edits: Edits): string | undefined {
  if (edits.intent === 'answer') return undefined;
  const repeated = repeatedKey(doc, edits);
  if (repeated) return `The key ${repeated} is given twice.`;
  const plan = applyEdits(doc, edits);
  // An entry with a mistyped key would otherwise become a new, untitled section.
  const storedIds = new Set(doc.sections.map(({ id }) => id));
  if (plan.sections.some(({ id, heading }) => !storedIds.has(id) && !heading))
    return 'Each entry of "write" needs a key from the draft, or a heading if it is new.';
  if (plan.sections.every(({ kind }) => kind === 'title')) return 'No section is left.';
  if (plan.sections.length > LIMITS.sections)
    return `A sermon may have at most ${LIMITS.sections} sections.`;
  const lacking = edits.minutes === null ? 0 : sectionsLacking(plan);
  return lacking > 0 ? `That length needs at least ${lacking} more new sections.` : undefined;
}

/** Plans the answer to a message about a sermon that has text. A mere answer has no plan. */
export async function planTurn(job: Job, input: SermonInput, checkpoint: Checkpoint) {
  const { doc, voice, history, message } = input;
  const schema = editsReply.superRefine((edits, context) => {
    const fault = faultIn(doc, edits);
    if (fault) context.addIssue(fault);
  });
  const part = job.transcript.addPart();

  const edits = await checkpoint.plan(schema, async () => {
    const sections = keyedSections(doc);
    const prompt = {
      briefing: await sermonBriefing(doc.sermon, voice, mainPassages(doc.sermon)),
      material: [
        { ...draftBlock(sections), minTokens: sections.length * GLIMPSE_TOKENS },
        conversationBlock(history, 1500),
        ...(await requestBlocks(message || template('review'))),
      ],
      task: 'turn',
      instructions: template('turn', {
        minutes: doc.sermon.targetLengthMin,
        estimate: estimateMinutes(sermonWords(liveSections(doc))),
      }),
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
