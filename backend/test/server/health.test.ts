import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(() => server.close());

// Installed apps treat any other body as a captive portal, and go offline.
test('GET /health returns the exact body that the connectivity probe expects', async () => {
  const response = await fetch(`${server.url}/health`);
  expect(await response.text()).toBe('{"status":"ok"}');
});
