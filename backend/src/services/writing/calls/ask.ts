import { z } from 'zod';
import { ModelError, type FinishReason, type LanguageModel } from '../languageModel';
import { composePrompt, type Prompt } from '../prompting/compose';
import type { WritingSettings } from '../settings';
import { WritingError, type WritingErrorCode } from '../writingError';
import { createDeadlines } from './deadlines';
import { createReplyReader, type ReplySoFar } from './replyReader';
import { replySchema } from './replySchema';
import { createThrottle } from './throttle';

/** A reply beyond this is from a server that ignores the token limit, and counts as cut off. */
const MAX_CHARACTERS_A_TOKEN = 8;

interface Question<Reply> {
  /** Built when the call is sent, so that it holds whatever was finished while it waited. */
  prompt(): Prompt;
  reply: z.ZodType<Reply>;
  preview?(soFar: ReplySoFar): void | Promise<void>;
  /** Runs before the next call in line is built. */
  accept?(reply: Reply): Promise<void>;
  invalid?: WritingErrorCode;
}

export type Ask = <Reply>(question: Question<Reply>) => Promise<Reply>;

/** A reply that deserves one more try. `problem` is for the model, and never logged. */
interface Unusable {
  failure: WritingError;
  problem: string;
}

/** The one way that a request calls the model: throttled, timed, checked and retried once. */
export function createAsk(
  model: LanguageModel,
  settings: WritingSettings,
  signal: AbortSignal,
): Ask {
  const timeoutMs = settings.timeoutSeconds * 1000;
  const throttled = createThrottle(settings.concurrency, timeoutMs, signal);
  const startDeadline = createDeadlines(timeoutMs);

  async function receive(question: Question<unknown>, underWay: () => void, problem?: string) {
    const prompt = question.prompt();
    const composed = composePrompt(prompt, settings.contextTokens, problem);
    const reply = { name: prompt.task, schema: replySchema(question.reply) };
    const reader = createReplyReader();
    const deadline = startDeadline();
    const callSignal = AbortSignal.any([signal, deadline.signal]);
    let finish: FinishReason | undefined;
    let characters = 0;
    try {
      for await (const event of model.stream({ ...composed, reply, signal: callSignal })) {
        callSignal.throwIfAborted();
        deadline.heard();
        underWay();
        if (event.type === 'finish') finish ??= event.reason;
        if (event.type !== 'text') continue;
        if ((characters += event.text.length) > composed.maxTokens * MAX_CHARACTERS_A_TOKEN) break;
        const soFar = reader.add(event.text);
        await question.preview?.(soFar);
      }
      callSignal.throwIfAborted();
      return { finish, json: reader.parse() };
    } catch (cause) {
      callSignal.throwIfAborted();
      if (!(cause instanceof ModelError) || cause.fault === 'busy') throw cause;
      if (cause.fault === 'broken') return { cause };
      throw new WritingError('provider_unavailable', { cause });
    } finally {
      deadline.end();
    }
  }

  async function call<Reply>(
    question: Question<Reply>,
    underWay: () => void,
    earlier?: Unusable,
  ): Promise<{ reply: Reply } | Unusable> {
    const { finish, json, cause } = await receive(question, underWay, earlier?.problem);
    if (finish === 'filtered' || finish === 'refused') throw new WritingError(finish);
    if (finish !== 'stop') {
      return { failure: new WritingError('cut_off', { cause }), problem: 'It was cut off.' };
    }
    const checked = question.reply.safeParse(json);
    if (checked.success) return { reply: checked.data };
    return {
      failure: new WritingError(question.invalid ?? 'invalid_draft'),
      problem: json === undefined ? 'It was not valid JSON.' : z.prettifyError(checked.error),
    };
  }

  return (question) => {
    // Kept outside the throttle, so that being turned away does not earn a second retry.
    let earlier: Unusable | undefined;
    return throttled(async (underWay) => {
      for (;;) {
        const outcome = await call(question, underWay, earlier);
        if ('reply' in outcome) {
          await question.accept?.(outcome.reply);
          return outcome.reply;
        }
        if (earlier) throw outcome.failure;
        earlier = outcome;
      }
    });
  };
}
