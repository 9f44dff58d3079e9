import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { releaseConnectionsOnClose } from './middleware/closing';
import { answerError } from './middleware/errors';
import { parseJsonBodies } from './middleware/jsonBody';
import { loggerOptions, logRequests, type LogStream } from './middleware/logging';
import { limitRate, protectBrowsers } from './middleware/protection';
import { requireToken } from './middleware/token';
import { accountRoutes } from './routes/account';
import { assistantRoutes } from './routes/assistant';
import { authRoutes } from './routes/auth';
import { browserAppRoutes } from './routes/browserApp';
import { documentRoutes } from './routes/documents';
import { healthRoutes } from './routes/health';
import { openApiRoutes } from './routes/openApi';
import { platformAuthRoutes } from './routes/platformAuth';
import { sectionRoutes } from './routes/sections';
import { sermonRoutes } from './routes/sermons';
import { syncRoutes } from './routes/sync';
import type { App } from './routes/types';
import type { Deps } from './services/deps';

const ROUTES: ((app: App, deps: Deps) => void | Promise<void>)[] = [
  // Each gets a scope of its own, so its hooks and body parsers reach no other.
  healthRoutes,
  authRoutes,
  platformAuthRoutes,
  accountRoutes,
  documentRoutes,
  sermonRoutes,
  sectionRoutes,
  syncRoutes,
  assistantRoutes,
];

export interface AppOptions {
  /** The folder of the built browser app. Without it only the API is served. */
  webRoot?: string;
  /** Where the log goes. Standard output by default. */
  logStream?: LogStream;
}

export async function buildApp(deps: Deps, options: AppOptions = {}): Promise<App> {
  const { config } = deps;
  const app: App = Fastify({
    logger: loggerOptions(config, options.logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies,
    // Routes that take whole libraries or files raise this for themselves.
    bodyLimit: 1024 * 1024,
    // The time to receive a request. An answer may stream for longer.
    requestTimeout: 120_000,
    frameworkErrors: answerError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  parseJsonBodies(app);
  releaseConnectionsOnClose(app, config);
  await protectBrowsers(app, config);
  // The plugin leaves event streams alone, so that each event leaves at once.
  await app.register(compress, { globalDecompression: false });
  await browserAppRoutes(app, options.webRoot);

  await app.register(async (api: App) => {
    logRequests(api);
    await limitRate(api, config);
    requireToken(api, deps);
    await openApiRoutes(api);
    for (const routes of ROUTES) await api.register(async (scope: App) => routes(scope, deps));
  });
  return app;
}
