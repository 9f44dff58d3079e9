import { countWords } from '@tertius/core/text';
import { z } from 'zod';
import { usualWords } from './drafting/budgets';
import { keyedSections } from './drafting/plan';
import type { Job } from './job';
import { draftBlock, requestBlocks, sermonBriefing } from './prompting/material';
import { template } from './prompting/templates';
import {
  bodyOf,
  bodySoFar,
  filledTitle,
  OUTLINE_WORDS,
  sectionReply,
  titleOutline,
  toOutline,
} from './replies';
import { mainPassages, referencesIn, versesBlock } from './scripture/grounding';
import type { ReviseInput } from './types';

/** Proposes new text for one section. Since the preacher asked, it may be a hand-edited one. */
export async function reviseSection(
  { ask, quoter, transcript }: Job,
  { doc, sectionId, instruction, voice }: ReviseInput,
) {
  const sections = keyedSections(doc);
  const section = sections.find(({ id }) => id === sectionId);
  if (!section) throw new Error('The section to revise is not in the sermon.');
  const { key, kind, heading, outline } = section;

  const part = transcript.addPart();
  const briefing = await sermonBriefing(doc.sermon, voice, mainPassages(doc.sermon));
  const material = [
    draftBlock(sections, (other) => other !== section),
    await versesBlock('verses', referencesIn(section.body)),
    { tag: 'heading', content: heading },
    { tag: 'current', content: await quoter.collapse(section.body), whole: true },
    ...(await requestBlocks(instruction)),
  ];

  if (kind === 'title') {
    const { title } = await ask({
      prompt: () => ({
        briefing,
        material,
        task: 'retitle',
        instructions: template('retitle'),
        replyWords: 20,
      }),
      reply: z.object({ title: filledTitle }),
    });
    part.finish(title);
    return {
      body: title,
      outline: titleOutline(title, outline?.keyPoints[0] ?? '', doc.sermon.passages),
    };
  }

  const words = countWords(section.body) || usualWords(kind, doc.sermon.targetLengthMin);
  const instructions = template('revise', { key, kind, words });
  const reply = await ask({
    prompt: () => ({
      briefing,
      material,
      task: 'revise',
      instructions,
      replyWords: words + OUTLINE_WORDS,
    }),
    reply: sectionReply(),
    preview: async (soFar) => part.show(await quoter.preview(bodySoFar(soFar))),
  });
  const body = await quoter.expand(bodyOf(reply.paragraphs));
  part.finish(body);
  return { body, outline: toOutline(heading || (outline?.heading ?? ''), reply.outline) };
}
