import { afterAll, afterEach, vi } from 'vitest';
import { createSampleModel } from '../../../dev/model/sampleModel';
import { startServer } from '../support/server';

export const QUESTION = { passageRef: 'Romans 8:28', question: 'Who are the called?' };

/** Waits for what another process, or a run with no listener, does in its own time. */
export const eventually = (check) => vi.waitFor(check, { timeout: 25_000, interval: 100 });

/** One server and model for a test file. Each test starts with the model well behaved. */
export async function startAssistant(options = {}) {
  const model = createSampleModel();
  const server = await startServer({ model, ...options });
  const releases = [];
  afterEach(() => {
    for (const release of releases.splice(0)) release();
    model.set({ mode: 'sample' });
    model.calls.length = 0;
  });
  afterAll(() => server.close());

  function hold() {
    releases.push(model.hold());
    return releases.at(-1);
  }
  return { model, server, hold };
}
