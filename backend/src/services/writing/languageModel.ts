export interface ModelMessage {
  role: 'system' | 'user';
  content: string;
}

export interface ModelRequest {
  messages: ModelMessage[];
  /** The JSON Schema of the reply, for servers that can enforce one. */
  reply: { name: string; schema: Record<string, unknown> };
  maxTokens: number;
  signal: AbortSignal;
}

export type FinishReason = 'stop' | 'length' | 'filtered' | 'refused';

export type ModelEvent =
  | { type: 'text'; text: string }
  | { type: 'thinking' }
  | { type: 'finish'; reason: FinishReason }
  | { type: 'usage'; inputTokens: number; outputTokens: number };

export interface LanguageModel {
  /** Streams one reply. The first finish event counts; a stream that has none was cut off. */
  stream(request: ModelRequest): AsyncIterable<ModelEvent>;
}

/**
 * - `busy`: the provider or its gateway is overloaded (such as 429, 502 or 503).
 * - `rejected`: it will not take this call (a wrong key or model name, a server fault).
 * - `unreachable`: nothing answered.
 * - `broken`: the reply failed part of the way through.
 */
export type ModelFault = 'busy' | 'rejected' | 'unreachable' | 'broken';

/** Its message is for the server's log, so it never holds a prompt or a reply. */
export class ModelError extends Error {
  override name = 'ModelError';

  constructor(
    readonly fault: ModelFault,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
  }
}
