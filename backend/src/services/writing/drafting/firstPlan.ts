import { LIMITS } from '@tertius/core/schemas';
import { formatReferences } from '@tertius/core/scripture';
import { countWords } from '@tertius/core/text';
import { nanoid } from 'nanoid';
import { z } from 'zod';
import type { ReplySoFar } from '../calls/replyReader';
import type { Job } from '../job';
import { conversationBlock, requestBlocks, sermonBriefing } from '../prompting/material';
import { template } from '../prompting/templates';
import { coerceToList, filledLine, filledTitle, line, titleOutline } from '../replies';
import { resolve, startingPassages, suggestionsBlock } from '../scripture/grounding';
import type { SermonInput } from '../types';
import { divideWords, fewestSections, usualSections, WEIGHTS, wordsFor } from './budgets';
import type { Checkpoint } from './checkpoint';
import {
  keyedSections,
  MAX_REFERENCES,
  SKETCH_WORDS,
  sketchReply,
  type Plan,
  type PlannedSection,
} from './plan';

type Sketch = z.infer<typeof sketchReply>;

const areDistinct = (sketches: Sketch[]) =>
  new Set(sketches.map(({ heading, claim }) => `${heading} ${claim}`.toLowerCase())).size ===
  sketches.length;

/** A sermon greets once and closes once, whatever the plan calls its middle sections. */
function withOneOpening(sketches: Sketch[]): Sketch[] {
  return sketches.map((sketch, index) => {
    const misplaced =
      (sketch.kind === 'introduction' && index > 0) ||
      (sketch.kind === 'conclusion' && index < sketches.length - 1);
    return misplaced ? { ...sketch, kind: 'point' } : sketch;
  });
}

/** A server that enforces schemas is held to the usual count; any workable count is accepted. */
function planReply(minutes: number, fewest: number, most: number) {
  return z.object({
    bigIdea: filledLine(),
    title: filledTitle,
    texts: coerceToList(z.array(line()).meta({ maxItems: MAX_REFERENCES })).catch([]),
    sections: z
      .array(sketchReply.refine(({ heading }) => heading, 'Give each section a heading.'))
      .min(fewestSections(wordsFor(minutes)))
      .max(LIMITS.sections - 1)
      .refine(areDistinct, 'Give each section a heading and a claim of its own.')
      .overwrite(withOneOpening)
      .meta({ minItems: fewest, maxItems: most }),
  });
}
type PlanReply = z.infer<ReturnType<typeof planReply>>;

/** The plan as the preacher reads it, which grows only at its end while the reply arrives. */
function overview(bigIdea: string, headings: string[]): string {
  const list = headings.map((heading, index) => `${index + 1}. ${heading}`).join('\n');
  return bigIdea && `The big idea: ${bigIdea}\n\n${list}`.trim();
}

function overviewSoFar(soFar: ReplySoFar): string {
  // The last string may still be growing, and a heading is tidied only once it is whole.
  const whole = [...soFar].slice(0, -1).filter(([path]) => path.endsWith('.heading'));
  const headings = whole.map(([, heading]) => sketchReply.shape.heading.parse(heading));
  return overview(line().parse(soFar.get('bigIdea') ?? ''), headings);
}

function toPlan({ doc }: SermonInput, reply: PlanReply): Plan {
  const { targetLengthMin } = doc.sermon;
  const chosen = [reply.texts, reply.sections.flatMap(({ verses }) => verses)].map((typed) =>
    resolve(typed).slice(0, MAX_REFERENCES),
  );
  const texts = [startingPassages(doc.sermon), ...chosen].find(({ length }) => length > 0);
  const passages = texts ? formatReferences(texts) : null;

  const ownTitle = keyedSections(doc).find(({ kind }) => kind === 'title');
  const body = ownTitle?.fixed && ownTitle.body.trim() ? ownTitle.body : reply.title;
  const title: PlannedSection = {
    id: ownTitle?.id ?? nanoid(),
    key: 's0',
    kind: 'title',
    heading: '',
    body,
    outline: titleOutline(body, reply.bigIdea, passages),
    fixed: false,
  };

  const budgets = divideWords(
    wordsFor(targetLengthMin) - countWords(body),
    reply.sections.map(({ kind }) => WEIGHTS[kind]),
  );
  const images = reply.sections.map(({ image }) => image.toLowerCase());
  const sections = reply.sections.map(({ kind, heading, ...sketch }, index) => ({
    id: nanoid(),
    key: `s${index + 1}`,
    kind,
    heading,
    body: '',
    outline: null,
    fixed: false,
    work: {
      ...sketch,
      image: images.indexOf(sketch.image.toLowerCase()) === index ? sketch.image : '',
      direction: '',
      takesNotes: index === 0 && Boolean(doc.sermon.notes),
      words: budgets[index] ?? 0,
    },
  }));
  return { targetLengthMin, passages, sections: [title, ...sections] };
}

/** Plans a sermon that has no text yet. */
export async function planFirstDraft(job: Job, input: SermonInput, checkpoint: Checkpoint) {
  const { sermon } = input.doc;
  const minutes = sermon.targetLengthMin;
  const [fewest, most] = [usualSections(minutes) - 1, usualSections(minutes) + 1];
  const schema = planReply(minutes, fewest, most);
  const part = job.transcript.addPart();

  const reply = await checkpoint.plan(schema, async () => {
    const passages = startingPassages(sermon);
    const texts = template(passages.length > 0 ? 'planFromPassage' : 'planFromTheme');
    const prompt = {
      briefing: await sermonBriefing(sermon, input.voice, passages),
      material: [
        ...(passages.length > 0 ? [] : [await suggestionsBlock(sermon.sourceText)]),
        conversationBlock(
          input.history.filter(({ role }) => role === 'user'),
          1500,
        ),
        ...(await requestBlocks(input.message ?? '')),
      ],
      task: 'plan',
      instructions: template('plan', { minutes, texts, fewest, most }),
      replyWords: (most + 1) * SKETCH_WORDS,
    };
    return job.ask({
      prompt: () => prompt,
      reply: schema,
      preview: (soFar) => part.show(overviewSoFar(soFar)),
    });
  });

  const note = overview(
    reply.bigIdea,
    reply.sections.map(({ heading }) => heading),
  );
  part.finish(note);
  return { note, plan: toPlan(input, reply) };
}
