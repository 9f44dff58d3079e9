import type { OutlineContent, SermonDoc } from '@tertius/core/schemas';
import { z } from 'zod';
import type { Ask } from './calls/ask';
import { keyedSections } from './drafting/plan';
import type { Job } from './job';
import type { Block } from './prompting/blocks';
import type { Prompt } from './prompting/compose';
import { draftBlock, type KeyedSection } from './prompting/material';
import { template } from './prompting/templates';
import {
  filledLine,
  headingLine,
  OUTLINE_WORDS,
  outlineEntries,
  titleOutline,
  toOutline,
} from './replies';

const promptFor = (task: string, text: Block): Prompt => ({
  briefing: { system: template('outlining'), blocks: [] },
  material: [text],
  task,
  instructions: template(task),
  replyWords: OUTLINE_WORDS,
});

async function outlineSection(ask: Ask, { heading, body }: KeyedSection): Promise<OutlineContent> {
  const reply = await ask({
    prompt: () => promptFor('outline', { tag: 'current', content: body }),
    reply: z.object({ heading: headingLine, outline: outlineEntries }),
  });
  return toOutline(heading || reply.heading, reply.outline);
}

async function outlineTitle(
  ask: Ask,
  { body }: KeyedSection,
  doc: SermonDoc,
): Promise<OutlineContent> {
  const { bigIdea } = await ask({
    prompt: () => promptFor('summarise', draftBlock(keyedSections(doc))),
    reply: z.object({ bigIdea: filledLine() }),
  });
  return titleOutline(body, bigIdea, doc.sermon.passages);
}

/** A fresh outline item for every section that has text. */
export async function outlineSermon({ ask, transcript }: Job, { doc }: { doc: SermonDoc }) {
  const sections = keyedSections(doc).filter(({ body }) => body.trim());
  const total = sections.length;
  let written = 0;
  transcript.setProgress({ written, total });

  const items = sections.map(async (section) => {
    const part = transcript.addPart();
    const item = await (section.kind === 'title' ? outlineTitle : outlineSection)(
      ask,
      section,
      doc,
    );
    part.finish(`**${item.heading}**\n\n${item.keyPoints.map((point) => `- ${point}`).join('\n')}`);
    transcript.setProgress({ written: ++written, total });
    return { ...item, sectionId: section.id };
  });
  return { outline: await Promise.all(items) };
}
