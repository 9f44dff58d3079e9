import type { Config } from '../config';
import type { App } from '../routes/types';

export interface LogStream {
  write(line: string): void;
}

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/**
 * An error's kind, code and place, without its message: database, mail and model errors quote
 * the values that they failed on, which here are addresses and pastoral notes.
 */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const quoted = new Set(error.message.split('\n'));
  const frames = (error.stack ?? '')
    .split('\n')
    .filter((line) => line.startsWith('    at ') && !quoted.has(line));
  return {
    type: error.constructor.name,
    message: 'code' in error ? String(error.code) : '',
    stack: frames.join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

export function loggerOptions(config: Config, stream?: LogStream) {
  return { level: config.logLevel, stream, serializers: { err: describeError } };
}

/** One line a request: the route's pattern and ids, never its address, query or body. */
export function logRequests(app: App): void {
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        userId: request.userId || undefined,
      },
      'request',
    );
    done();
  });
}
