import { expect as playwrightExpect } from '@playwright/test';
import { afterAll, afterEach } from 'vitest';
import { startApp, type AppOptions } from './app';
import { PATIENCE_MS } from './device';

/** Playwright's `expect`, whose assertions on a page wait until they hold. */
export const expect = playwrightExpect.configure({ timeout: PATIENCE_MS });

/** Starts the app for one test file. A test fails if any of its pages logged an error. */
export async function startSuite(options?: AppOptions) {
  const app = await startApp(options);
  afterEach(async () => {
    expect(await app.closeDevices(), 'errors in the console').toEqual([]);
  });
  afterAll(() => app.close());
  return app;
}
