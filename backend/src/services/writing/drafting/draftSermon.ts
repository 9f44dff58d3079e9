import type { Draft } from '@tertius/core/schemas';
import { draftOf } from '@tertius/core/sync';
import type { Job } from '../job';
import { requestBlocks, sermonBriefing } from '../prompting/material';
import { mainPassages } from '../scripture/grounding';
import type { SermonInput, SermonResult } from '../types';
import { describeChanges, describeFirstDraft, describeNoChange } from './changes';
import { openCheckpoint } from './checkpoint';
import { planFirstDraft } from './firstPlan';
import type { Plan } from './plan';
import { planTurn } from './turnPlan';
import { writeSections } from './writeSections';

function toDraft({ targetLengthMin, passages, sections }: Plan): Draft {
  return {
    targetLengthMin,
    passages,
    sections: sections.map(({ id, kind, heading, body, outline }) => ({
      id,
      kind,
      heading,
      body,
      outline,
    })),
  };
}

/** One turn of a sermon's conversation: ground, plan, write, fit. */
export async function draftSermon(job: Job, input: SermonInput): Promise<SermonResult> {
  const { transcript } = job;
  const before = draftOf(input.doc);
  const isFirst = before.sections.every(({ kind, body }) => kind === 'title' || !body.trim());
  const checkpoint = openCheckpoint(job.run, input);

  const { note, plan } = await (isFirst ? planFirstDraft : planTurn)(job, input, checkpoint);
  if (!plan) return { content: note, summary: note, draft: null };

  if (isFirst) transcript.addPart().finish(`# ${plan.sections[0]?.body}`);
  const sermon = { ...input.doc.sermon, passages: plan.passages };
  const briefing = await sermonBriefing(sermon, input.voice, mainPassages(sermon));
  const request = await requestBlocks(input.message ?? '');
  const after = {
    ...plan,
    sections: await writeSections({ job, plan, briefing, request, checkpoint }),
  };

  const changes = isFirst ? describeFirstDraft(after) : describeChanges(before, after);
  const closing = `*${changes ?? describeNoChange(after)}*`;
  transcript.addPart().finish(closing);
  return {
    content: transcript.content(),
    summary: `${note}\n\n${closing}`,
    draft: changes ? toDraft(after) : null,
  };
}
