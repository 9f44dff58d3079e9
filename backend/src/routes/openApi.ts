import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from './types';

/** Describes every route registered after it, from the schemas that validate them. */
export async function openApiRoutes(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tertius', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      const security = input.route.config?.public ? [] : [{ token: [] }];
      return { url, schema: { ...schema, security } };
    },
  });

  app.get('/openapi.json', { config: { public: true } }, () => app.swagger());
}
