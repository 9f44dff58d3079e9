import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { AppError } from '../errors';
import type * as tasks from './tasks';

type Tasks = typeof tasks;
export type DocumentWorkers = ReturnType<typeof createDocumentWorkers>;

const MOST_WAITING = 100;
const TASK_TIME_LIMIT_MS = 60_000;

/** Threads that read and write documents, so that no one's stream waits on a typesetter. */
export function createDocumentWorkers() {
  const pool = new Piscina({
    filename: new URL('./worker.js', import.meta.url).href,
    minThreads: 0,
    // Each thread holds its own fonts and Bible, and one core is left to the requests.
    maxThreads: availableParallelism() > 2 ? 2 : 1,
    // A thread takes seconds to start, so once it is needed it stays.
    idleTimeout: Infinity,
    resourceLimits: { maxOldGenerationSizeMb: 512 },
  });

  return {
    run<Name extends keyof Tasks>(name: Name, input: Parameters<Tasks[Name]>[0]) {
      if (pool.queueSize >= MOST_WAITING) {
        throw new AppError(
          503,
          'busy',
          'The server is busy with other documents. Try again in a moment.',
        );
      }
      const signal = AbortSignal.timeout(TASK_TIME_LIMIT_MS);
      return pool.run(input, { name, signal }).catch((error: unknown) => {
        if (!signal.aborted) throw error;
        throw new AppError(503, 'timeout', 'The document took more than a minute. Try again.');
      }) as ReturnType<Tasks[Name]>;
    },
    close: () => pool.destroy(),
  };
}
