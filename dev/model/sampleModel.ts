import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  ModelError,
  type FinishReason,
  type ModelEvent,
  type ModelRequest,
} from '../../backend/src/services/writing/languageModel';
import { readPrompt } from './readPrompt';
import { sampleReply } from './sampleReply';
import { createSlots } from './slots';

export const MODES = [
  'sample',
  'malformed',
  'slow',
  'silent',
  'busy',
  'cutOff',
  'filtered',
  'refused',
  'unreachable',
] as const;
type Mode = (typeof MODES)[number];

interface Pace {
  firstTokenMs: number;
  tokensPerSecond: number;
  tokensPerChunk?: number;
}

export interface SampleOptions {
  /** One mode for every call, or a choice for each. */
  mode?: Mode | ((call: Call) => Mode);
  /** Without it, replies come as fast as they are read. */
  pace?: Pace;
  /** How many calls are served at once. The others wait in silence. */
  slots?: number;
  /** 0.6 writes sections 40% short. */
  lengthFactor?: number;
}

interface Call {
  task: string;
  prompt: string;
  maxTokens: number;
  signal: AbortSignal;
  reply: string;
}

const CHARACTERS_A_TOKEN = 4;
const UNPACED_CHUNK_TOKENS = 40;
const TRICKLE: Pace = { firstTokenMs: 0, tokensPerSecond: 4, tokensPerChunk: 8 };
const EARLY_ENDS: Partial<Record<Mode, FinishReason>> = {
  cutOff: 'length',
  filtered: 'filtered',
  refused: 'refused',
};
const PLANNING_TASKS = ['plan', 'turn'];
const KEPT_CALLS = 1000;

export const countTokens = (text: string) => Math.ceil(text.length / CHARACTERS_A_TOKEN);

async function aborted(signal: AbortSignal): Promise<never> {
  if (!signal.aborted) await once(signal, 'abort');
  throw signal.reason;
}

/** Each chunk comes when its last token is due, counted from the start so that delays never add up. */
async function* inChunks(text: string, pace: Pace | undefined, signal: AbortSignal) {
  const size = (pace ? (pace.tokensPerChunk ?? 5) : UNPACED_CHUNK_TOKENS) * CHARACTERS_A_TOKEN;
  const start = performance.now();
  for (let at = 0; at < text.length; at += size) {
    const chunk = text.slice(at, at + size);
    if (pace) {
      const tokens = (at + chunk.length) / CHARACTERS_A_TOKEN;
      const due = start + pace.firstTokenMs + ((tokens - 1) * 1000) / pace.tokensPerSecond;
      await sleep(Math.max(0, due - performance.now()), undefined, { signal });
    }
    signal.throwIfAborted();
    yield chunk;
  }
}

function spoiled(reply: string, mode: Mode): string {
  const half = reply.slice(0, reply.length / 2);
  if (mode === 'malformed') return `${half}"oops`;
  if (mode === 'slow') return reply.padEnd(100_000);
  return EARLY_ENDS[mode] ? half : reply;
}

export type SampleModel = ReturnType<typeof createSampleModel>;

/** A language model for development and tests. It reads the real prompts and writes sample text. */
export function createSampleModel(initial: SampleOptions = {}) {
  const options = { ...initial };
  const calls: Call[] = [];
  const scripted: string[] = [];
  const slots = createSlots(() => options.slots ?? Infinity);
  let held: Promise<void> | undefined;

  async function* stream({
    messages,
    maxTokens,
    signal,
  }: Omit<ModelRequest, 'reply'>): AsyncGenerator<ModelEvent> {
    const prompt = messages.map(({ content }) => content).join('\n');
    const reading = readPrompt(prompt);
    const call = { task: reading.task, prompt, maxTokens, signal, reply: '' };
    calls.push(call);
    if (calls.length > KEPT_CALLS) calls.shift();

    const mode =
      typeof options.mode === 'function' ? options.mode(call) : (options.mode ?? 'sample');
    if (mode === 'busy') throw new ModelError('busy', 'The stand-in is busy.', 0);
    if (mode === 'unreachable') throw new ModelError('unreachable', 'The stand-in is away.');
    if (mode === 'silent') await aborted(signal);
    call.reply =
      scripted.shift() ??
      spoiled(JSON.stringify(sampleReply(reading, options.lengthFactor ?? 1)), mode);

    const slot = slots.join();
    try {
      if (slot.waiting) await Promise.race([slot.waiting, aborted(signal)]);
      for await (const text of inChunks(
        call.reply,
        mode === 'slow' ? TRICKLE : options.pace,
        signal,
      )) {
        yield { type: 'text', text };
        if (held && !PLANNING_TASKS.includes(call.task))
          await Promise.race([held, aborted(signal)]);
      }
    } finally {
      slot.leave();
    }
    yield { type: 'finish', reason: EARLY_ENDS[mode] ?? 'stop' };
    yield {
      type: 'usage',
      inputTokens: countTokens(prompt),
      outputTokens: countTokens(call.reply),
    };
  }

  return {
    stream,
    /** The most recent calls, oldest first. */
    calls,

    set(changes: SampleOptions) {
      Object.assign(options, changes);
    },

    /** Queues exact replies for the next calls. An object is sent as JSON. */
    script(...replies: (string | object)[]) {
      scripted.push(
        ...replies.map((reply) => (typeof reply === 'string' ? reply : JSON.stringify(reply))),
      );
    },

    /** Pauses every call but a plan after its first words, until the returned function is called. */
    hold(): () => void {
      let resume: () => void;
      held = new Promise((resolve) => (resume = resolve));
      return () => {
        held = undefined;
        resume();
      };
    },
  };
}
