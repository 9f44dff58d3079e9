import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { Config } from '../config';
import type { App } from '../routes/types';
import { AppError } from '../services/errors';

/** Security headers, and the list of other sites whose pages may call the API. */
export async function protectBrowsers(app: App, config: Config): Promise<void> {
  const secure = config.publicUrl.startsWith('https:');
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        frameAncestors: ["'none'"],
        // Over plain HTTP this would send the page's own scripts to a port that nothing serves.
        upgradeInsecureRequests: secure ? [] : null,
      },
    },
    xFrameOptions: { action: 'deny' },
  });
  await app.register(cors, {
    origin: config.corsOrigins,
    methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition'],
    maxAge: 7200,
  });
}

/**
 * A ceiling against floods, far above what a whole congregation behind one address sends. It is
 * a hook of its own so that it comes before the token check, which costs a query.
 */
export async function limitRate(app: App, config: Config): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: config.requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: () =>
      new AppError(429, 'rate_limited', 'Too many requests. Try again in a minute.'),
  });
  app.addHook('onRequest', app.rateLimit());
}
