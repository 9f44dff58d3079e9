import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../backend/test/support/server';
import { simulate } from './support/simulation';

const server = await startServer();
afterAll(() => server.close());

test('three devices converge and lose no saved text', { timeout: 240_000 }, async () => {
  await expect(simulate(server, { seed: 1622, numRuns: 30 })).resolves.toBeUndefined();
});
