import type { ZodType } from 'zod';
import type { ApiError } from './ApiError';

export type Method = 'GET' | 'POST' | 'PATCH' | 'DELETE';

export interface CallOptions {
  /** Bytes go as they are. Anything else goes as JSON. */
  body?: unknown;
  contentType?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface StreamHandlers {
  onEvent(name: 'delta' | 'done' | 'error', data: string): void;
  /** The server refused the call, or the connection dropped. A silent end reports nothing. */
  onError(error: ApiError): void;
}

export interface ApiCalls {
  json<Answer>(
    method: Method,
    path: string,
    options: CallOptions & { schema: ZodType<Answer> },
  ): Promise<Answer>;
  bytes(method: Method, path: string, options?: CallOptions): Promise<Uint8Array<ArrayBuffer>>;
  /** Posts once and reads server-sent events. Returns the function that closes the stream. */
  stream(path: string, body: unknown, handlers: StreamHandlers): () => void;
}

/** Calls the server as whoever is signed in. */
export interface Api extends ApiCalls {
  baseUrl: string;
  /** Calls that go with this account's token or don't go at all. Queued work must use these. */
  forUser(userId: string): ApiCalls;
}

export interface HttpRequest {
  method: Method;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export type HttpReply = Pick<Response, 'status' | 'text' | 'arrayBuffer'>;

/** The wire under the API. It knows nothing of accounts. */
export interface Transport {
  baseUrl: string;
  send(path: string, request: HttpRequest, signal: AbortSignal): Promise<HttpReply>;
  stream(path: string, request: HttpRequest, handlers: StreamHandlers): () => void;
}

/** What the API needs from the session. */
export interface Authority {
  userId(): string | null;
  /** Rejects unless that account is the one signed in. */
  tokenFor(userId: string): Promise<string>;
  onRefused(token: string, error: ApiError): void;
}
