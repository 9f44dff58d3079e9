import type { Config } from '../config';
import type { App } from '../routes/types';

const LAST_ANSWERS_MS = 3000;

/**
 * Node closes only the connections that are idle when shutdown begins. One whose draft ends
 * later, or that a browser opened and never used, would keep the process alive.
 */
export function releaseConnectionsOnClose(app: App, config: Config): void {
  app.addHook('preClose', (done) => {
    const { server } = app;
    const sweep = setInterval(() => server.closeIdleConnections(), 100).unref();
    const patience = config.shutdownGraceSeconds * 1000 + LAST_ANSWERS_MS;
    setTimeout(() => server.closeAllConnections(), patience).unref();
    server.once('close', () => clearInterval(sweep));
    done();
  });
}
