import { createParser } from 'eventsource-parser';
import { Agent, fetch, type Response } from 'undici';
import { z } from 'zod';
import {
  ModelError,
  type FinishReason,
  type LanguageModel,
  type ModelEvent,
  type ModelRequest,
} from '../services/writing/languageModel';
import type { AiSettings } from '../services/writing/settings';

/** Overload and gateway timeouts, which a later call may not meet. */
const BUSY_STATUSES = [408, 429, 502, 503, 504, 529];

// The default gives up after 300 quiet seconds, which a call queued on a slow server can pass.
const dispatcher = new Agent({ headersTimeout: 0, bodyTimeout: 0 });

const text = z.string().nullish();
const chunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z
    .array(
      z.object({
        delta: z
          .object({ content: text, refusal: text, reasoning: text, reasoning_content: text })
          .nullish(),
        finish_reason: text,
      }),
    )
    .nullish(),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .nullish()
    .catch(null),
});

// A provider's own message may repeat the prompt, so only its codes are passed on to the log.
const label = z
  .string()
  .regex(/^[\w.-]{1,64}$/)
  .optional()
  .catch(undefined);
const refusalSchema = z.object({ error: z.object({ type: label, code: label, param: label }) });

/** Any server that speaks the Chat Completions streaming protocol. */
export function createChatCompletions(settings: AiSettings): LanguageModel {
  return {
    async *stream(request) {
      const response = await post(settings, request);
      if (!response.ok || !response.body) throw await refusalOf(response);
      try {
        yield* readEvents(response.body);
      } catch (error) {
        request.signal.throwIfAborted();
        throw error instanceof ModelError
          ? error
          : new ModelError('broken', 'The reply broke off.');
      }
    },
  };
}

async function post(settings: AiSettings, { messages, reply, maxTokens, signal }: ModelRequest) {
  const url = new URL(settings.baseUrl);
  url.pathname = url.pathname.replace(/(\/chat\/completions)?\/*$/, '/chat/completions');
  const formats = {
    json_schema: { type: 'json_schema', json_schema: { ...reply, strict: true } },
    json_object: { type: 'json_object' },
    none: undefined,
  };
  try {
    return await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        accept: 'text/event-stream',
        ...(settings.apiKey && { authorization: `Bearer ${settings.apiKey}` }),
      },
      body: JSON.stringify({
        model: settings.model,
        messages,
        stream: true,
        stream_options: { include_usage: true },
        [settings.tokenLimitField]: maxTokens,
        response_format: formats[settings.responseFormat],
      }),
      dispatcher,
      signal,
    });
  } catch {
    signal.throwIfAborted();
    throw new ModelError('unreachable', `Nothing answered at ${url.host}. Check AI_BASE_URL.`);
  }
}

async function refusalOf(response: Response): Promise<ModelError> {
  const details = refusalSchema.safeParse(await response.json().catch(() => null)).data?.error;
  const codes = [response.status, ...Object.values(details ?? {})].filter(Boolean).join(' ');
  const fault = BUSY_STATUSES.includes(response.status) ? 'busy' : 'rejected';
  return new ModelError(fault, `The model server answered ${codes}.`, retryAfterMs(response));
}

function retryAfterMs({ headers }: Response): number | undefined {
  const after = headers.get('retry-after') ?? '';
  const readings = [
    parseFloat(headers.get('retry-after-ms') ?? ''),
    parseFloat(after) * 1000,
    Date.parse(after) - Date.now(),
  ];
  return readings.find(Number.isFinite);
}

async function* readEvents(body: AsyncIterable<Uint8Array>): AsyncGenerator<ModelEvent> {
  const decoder = new TextDecoder();
  const pending: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => pending.push(data) });
  for await (const bytes of body) {
    parser.feed(decoder.decode(bytes, { stream: true }));
    for (const data of pending.splice(0)) {
      if (data !== '' && data !== '[DONE]') yield* eventsOf(data);
    }
  }
}

function* eventsOf(data: string): Generator<ModelEvent> {
  const { error, choices, usage } = chunkSchema.parse(JSON.parse(data));
  if (error) throw new ModelError('broken', 'The model server reported an error mid-reply.');
  const { delta, finish_reason: finish } = choices?.[0] ?? {};
  if (delta?.refusal) yield { type: 'finish', reason: 'refused' };
  if (delta?.content) yield { type: 'text', text: delta.content };
  else if (delta?.reasoning || delta?.reasoning_content) yield { type: 'thinking' };
  if (finish) yield { type: 'finish', reason: finishReason(finish) };
  if (usage) {
    yield {
      type: 'usage',
      inputTokens: usage.prompt_tokens,
      outputTokens: usage.completion_tokens,
    };
  }
}

function finishReason(reason: string): FinishReason {
  if (reason === 'stop') return 'stop';
  // Some servers add their grounds, as in "content_filter: RECITATION".
  return reason.startsWith('content_filter') ? 'filtered' : 'length';
}
