import { z } from 'zod';
import type { Deps } from '../services/deps';
import { checkHealth } from '../services/health';
import type { App } from './types';

export function healthRoutes(app: App, deps: Deps): void {
  app.get(
    '/health',
    {
      config: { public: true },
      // Every open app asks this to learn whether it is online.
      logLevel: 'silent',
      schema: {
        summary: 'Answers 200 while the database does',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    () => checkHealth(deps),
  );
}
