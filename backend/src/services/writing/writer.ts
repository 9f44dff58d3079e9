import { draftSermon } from './drafting/draftSermon';
import { runJob, type Job } from './job';
import type { LanguageModel } from './languageModel';
import { outlineSermon } from './outline';
import { answerQuestion } from './passage';
import { reviseSection } from './revise';
import type { WritingSettings } from './settings';
import type { Run, Writer } from './types';

/** Everything that the assistant writes. It keeps no state and touches no database. */
export function createWriter(model: LanguageModel, settings: WritingSettings): Writer {
  const asJob =
    <Input, Result>(work: (job: Job, input: Input) => Promise<Result>) =>
    (input: Input, run: Run) =>
      runJob(model, settings, run, (job) => work(job, input));

  return {
    sermon: asJob(draftSermon),
    revise: asJob(reviseSection),
    outline: asJob(outlineSermon),
    passage: asJob(answerQuestion),
  };
}
