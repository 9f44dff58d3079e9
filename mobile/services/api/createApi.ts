import { readJson } from '@/services/storage/readJson';
import { ApiError, refusalOf, unreachable } from './ApiError';
import type {
  Api,
  ApiCalls,
  Authority,
  CallOptions,
  HttpReply,
  HttpRequest,
  Method,
  Transport,
} from './types';

/** Poor Wi-Fi can hold a call open for ever, and with it everything queued behind. */
const TIMEOUT_MS = 60_000;

export function createApi(transport: Transport, authority: Authority): Api {
  return {
    ...createCalls(transport, authority, () => authority.userId()),
    baseUrl: transport.baseUrl,
    forUser: (userId) => createCalls(transport, authority, () => userId),
  };
}

function createCalls(
  transport: Transport,
  authority: Authority,
  caller: () => string | null,
): ApiCalls {
  async function readToken() {
    const userId = caller();
    return userId === null ? null : authority.tokenFor(userId);
  }

  /** Every failure passes through here, so this is the one place where a 401 ends a session. */
  function report(failure: unknown, token: string | null): ApiError {
    const error = failure instanceof ApiError ? failure : unreachable();
    if (token && error.status === 401) authority.onRefused(token, error);
    return error;
  }

  async function call<Body>(
    method: Method,
    path: string,
    options: CallOptions,
    read: (reply: HttpReply) => Promise<Body>,
  ) {
    const token = await readToken();
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, options.timeoutMs ?? TIMEOUT_MS);
    options.signal?.addEventListener('abort', abort);
    if (options.signal?.aborted) abort();
    try {
      const reply = await transport.send(
        path,
        requestOf(method, token, options),
        controller.signal,
      );
      if (reply.status >= 300) throw refusalOf(reply.status, await reply.text());
      return await read(reply);
    } catch (failure) {
      throw report(failure, token);
    } finally {
      clearTimeout(timer);
      options.signal?.removeEventListener('abort', abort);
    }
  }

  return {
    async json(method, path, options) {
      const answer = readJson(
        options.schema,
        await call(method, path, options, (reply) => reply.text()),
      );
      if (answer === undefined) throw unreachable();
      return answer;
    },

    async bytes(method, path, options = {}) {
      return new Uint8Array(await call(method, path, options, (reply) => reply.arrayBuffer()));
    },

    stream(path, body, handlers) {
      let closed = false;
      let close: (() => void) | undefined;
      readToken().then(
        (token) => {
          if (closed) return;
          close = transport.stream(path, requestOf('POST', token, { body }), {
            onEvent: (name, data) => handlers.onEvent(name, data),
            onError: (error) => handlers.onError(report(error, token)),
          });
        },
        (failure: unknown) => {
          if (!closed) handlers.onError(report(failure, null));
        },
      );
      return () => {
        closed = true;
        close?.();
      };
    },
  };
}

function requestOf(
  method: Method,
  token: string | null,
  { body, contentType }: CallOptions,
): HttpRequest {
  const headers: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
  if (body === undefined) return { method, headers };
  const raw = body instanceof Uint8Array;
  headers['content-type'] = contentType ?? (raw ? 'application/octet-stream' : 'application/json');
  return { method, headers, body: raw ? new Uint8Array(body) : JSON.stringify(body) };
}
