import { createAsk, type Ask } from './calls/ask';
import type { LanguageModel } from './languageModel';
import { createQuoter, type Quoter } from './scripture/quoter';
import type { WritingSettings } from './settings';
import { createTranscript, type Transcript } from './transcript';
import type { Run } from './types';

/** What the steps of one request share. */
export interface Job {
  ask: Ask;
  quoter: Quoter;
  transcript: Transcript;
  run: Run;
}

/** However the work ends, no model call outlives it and nothing more is emitted. */
export async function runJob<Result>(
  model: LanguageModel,
  settings: WritingSettings,
  run: Run,
  work: (job: Job) => Promise<Result>,
): Promise<Result> {
  const ended = new AbortController();
  const signal = AbortSignal.any([run.signal, ended.signal]);
  const transcript = createTranscript((delta) => {
    if (!signal.aborted) run.emit(delta);
  });
  try {
    return await work({
      ask: createAsk(model, settings, signal),
      quoter: createQuoter(),
      transcript,
      run,
    });
  } finally {
    ended.abort();
    run.signal.throwIfAborted();
  }
}
