import {
  deltaSchema,
  errorSchema,
  HEARTBEAT_MS,
  type Delta,
  type ErrorBody,
} from '@tertius/core/schemas';
import type { ApiCalls } from '@/services/api/types';
import { readJson } from '@/services/storage/readJson';
import type { LiveText } from '@/stores/replies';

/** A stream that just ends raises nothing, so a missed heartbeat is the only sign. */
const SILENCE_MS = HEARTBEAT_MS + 10_000;

export type StreamEnd =
  | { type: 'done'; data: string }
  | { type: 'failed' | 'refused'; error: ErrorBody }
  | { type: 'dropped' };

export interface Listener {
  signal: AbortSignal;
  /** Takes the whole reply so far. */
  onText: (live: LiveText) => void;
}

/** Reads one connection to its end. Aborting counts as a drop. */
export function readStream(
  api: ApiCalls,
  path: string,
  body: unknown,
  { signal, onText }: Listener,
): Promise<StreamEnd> {
  return new Promise((resolve) => {
    let live: LiveText = { text: '' };
    let attempt = 1;
    let watchdog = setTimeout(drop, SILENCE_MS);

    function end(how: StreamEnd) {
      clearTimeout(watchdog);
      signal.removeEventListener('abort', drop);
      close();
      resolve(how);
    }

    function drop() {
      end({ type: 'dropped' });
    }

    function append(delta: Delta) {
      clearTimeout(watchdog);
      watchdog = setTimeout(drop, SILENCE_MS);
      const kept = (delta.attempt ?? attempt) > attempt ? '' : live.text;
      attempt = delta.attempt ?? attempt;
      live = { text: kept + delta.text, progress: delta.progress ?? live.progress };
      onText(live);
    }

    signal.addEventListener('abort', drop);
    const close = api.stream(path, body, {
      onEvent(name, data) {
        const error = name === 'error' && readJson(errorSchema, data);
        const delta = name === 'delta' && readJson(deltaSchema, data);
        if (delta) append(delta);
        else if (error) end({ type: 'failed', error });
        else end(name === 'done' ? { type: 'done', data } : { type: 'dropped' });
      },
      onError({ status, code, message }) {
        const refused = status >= 400 && status < 500;
        end(refused ? { type: 'refused', error: { code, message } } : { type: 'dropped' });
      },
    });
  });
}
