import { countWords } from '@tertius/core/text';
import type { Job } from '../job';
import type { Block } from '../prompting/blocks';
import type { Briefing } from '../prompting/compose';
import { draftBlock } from '../prompting/material';
import { template } from '../prompting/templates';
import { bodyOf, bodySoFar, OUTLINE_WORDS, sectionReply, toOutline } from '../replies';
import { referencesIn, resolve, versesBlock } from '../scripture/grounding';
import type { Checkpoint } from './checkpoint';
import { wordsToAskFor } from './fit';
import { planBlock, type Plan, type PlannedSection, type Work } from './plan';
import { stripHeadings } from './stripHeadings';

const PARAGRAPH_WORDS = 70;
/** A reply with less of its budget than this is a stub, not a short section. */
const STUB_SHARE = 0.1;

/** What the calls for one plan share. */
export interface Desk {
  job: Job;
  plan: Plan;
  briefing: Briefing;
  request: Block[];
  checkpoint: Checkpoint;
}

/** The plan's sections, with the new text of those that are finished. */
export function sectionsSoFar({ plan, checkpoint }: Desk): PlannedSection[] {
  return plan.sections.map((section) => {
    const { body, outline } = checkpoint.written(section.key) ?? section;
    return { ...section, body, outline };
  });
}

function guidance(current: string, work: Work, isRefit: boolean): string {
  const count = countWords(current);
  if (count === 0) return work.takesNotes ? template('leftoverNotes') : '';
  if (!isRefit && work.direction) return template('rewrite');
  return template(count < work.words ? 'lengthen' : 'shorten', { count });
}

/** Writes a section into the checkpoint, or refits the one there and keeps the nearer of the two. */
export async function writeSection(
  desk: Desk,
  section: PlannedSection,
  work: Work,
  preview?: (written?: string) => Promise<void>,
): Promise<void> {
  const { job, plan, briefing, checkpoint } = desk;
  const { key, kind, heading } = section;
  const earlier = checkpoint.written(key);
  const current = (earlier ?? section).body;
  const words = wordsToAskFor(work.words, earlier?.yield);
  const own = [
    await versesBlock('verses', [...resolve(work.verses), ...referencesIn(current)]),
    { tag: 'current', content: await job.quoter.collapse(current), whole: true },
    planBlock('yours', [section]),
  ];
  const paragraphs = Math.max(1, Math.round(words / PARAGRAPH_WORDS));
  const instructions = template('section', {
    key,
    kind,
    craft: template(`kinds/${kind}`),
    work: guidance(current, work, earlier !== undefined),
    words,
    paragraphs,
    paragraphWords: Math.round(words / paragraphs),
  });
  const isFinished = (other: PlannedSection) =>
    other.kind !== 'title' &&
    other.key !== key &&
    (!other.work || checkpoint.written(other.key) !== undefined);
  const missOf = (body: string) => Math.abs(countWords(body) - work.words);

  await job.ask({
    prompt: () => ({
      briefing,
      material: [
        planBlock('plan', plan.sections),
        ...desk.request,
        draftBlock(sectionsSoFar(desk), isFinished),
        ...own,
      ],
      task: 'section',
      instructions,
      replyWords: words + OUTLINE_WORDS,
    }),
    // A reference token may be a paragraph of its own.
    reply: sectionReply(work.words * STUB_SHARE, {
      minItems: paragraphs,
      maxItems: paragraphs * 2,
    }),
    preview: (soFar) => preview?.(stripHeadings(bodySoFar(soFar), heading, current)),
    async accept(reply) {
      const body = await job.quoter.expand(
        stripHeadings(bodyOf(reply.paragraphs), heading, current),
      );
      const nearer =
        earlier && missOf(earlier.body) < missOf(body)
          ? earlier
          : { body, outline: toOutline(heading, reply.outline) };
      await checkpoint.keep(key, { ...nearer, yield: countWords(body) / words });
    },
  });
}
