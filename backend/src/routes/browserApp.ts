import fastifyStatic from '@fastify/static';
import { notFound } from '../services/errors';
import type { App } from './types';

/** The bundler puts a hash of the content in these names, so they never change. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built browser app. A page load of any other address gets the app, which routes it. */
export async function browserAppRoutes(app: App, webRoot: string | undefined): Promise<void> {
  if (webRoot) {
    await app.register(fastifyStatic, {
      root: webRoot,
      acceptRanges: false,
      cacheControl: false,
      dotfiles: 'ignore',
      setHeaders: (reply, path) => {
        const forever = HASHED_FILE.test(path);
        reply.header('cache-control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isPageLoad = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!webRoot || !isPageLoad) throw notFound();
    return reply.sendFile('index.html');
  });
}
