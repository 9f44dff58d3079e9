import { afterAll, afterEach, vi } from 'vitest';
import { createSampleModel } from '../../../dev/model/sampleModel';
import { startServer } from '../support/server';

export const QUESTION = { passageRef: 'Romans 8:28', question: 'Who are the called?' };
export const HOPEFUL = 'make it more hopeful';

/** Waits for what another process, or a run with no listener, does in its own time. */
export const eventually = (check) => vi.waitFor(check, { timeout: 40_000, interval: 100 });

/** A model that each test finds well behaved, whatever the last one did to it. */
export function resettingModel() {
  const model = createSampleModel();
  const releases = [];
  afterEach(() => {
    for (const release of releases.splice(0)) release();
    model.set({ mode: 'sample', pace: undefined, slots: undefined });
    model.calls.length = 0;
  });

  function hold() {
    releases.push(model.hold());
    return releases.at(-1);
  }
  return { model, hold };
}

export async function startAssistant(options = {}) {
  const { model, hold } = resettingModel();
  const server = await startServer({ model, ...options });
  afterAll(() => server.close());
  return { model, server, hold };
}
