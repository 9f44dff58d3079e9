import { createTestDatabase } from '../../../dev/database';
import { createSampleModel } from '../../../dev/model/sampleModel';
import { STAND_IN_SETTINGS } from '../../../dev/settings';
import { systemClock } from '../../src/adapters/systemClock';
import { buildApp, type AppOptions } from '../../src/app';
import { readConfig, type Config } from '../../src/config';
import { closeDatabase, connectDatabase, migrateDatabase } from '../../src/models/database';
import type { Mail } from '../../src/services/accounts/mailer';
import type { Deps } from '../../src/services/deps';
import { caller, signUp } from './client';

interface ServerOptions extends AppOptions, Partial<Omit<Deps, 'db' | 'config'>> {
  config?: Partial<Omit<Config, 'ai'>> & { ai?: Partial<Config['ai']> };
  /** Joins another server's database. Without it the server makes one, and drops it on closing. */
  databaseUrl?: string;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server on a free port, with stand-ins for the model and the mail server. */
export async function startServer(options: ServerOptions = {}) {
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: () => Promise.resolve() }
    : await createTestDatabase();
  const defaults = readConfig({
    ...STAND_IN_SETTINGS.model,
    ...STAND_IN_SETTINGS.mail,
    DATABASE_URL: database.url,
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    SHUTDOWN_GRACE_SECONDS: '0',
  });
  const config = { ...defaults, ...options.config, ai: { ...defaults.ai, ...options.config?.ai } };
  const mail: Mail[] = [];
  const deps: Deps = {
    config,
    db: connectDatabase(database.url),
    model: options.model ?? createSampleModel(),
    mailer: options.mailer ?? { send: (message) => Promise.resolve(void mail.push(message)) },
    identity: options.identity ?? {},
    clock: options.clock ?? systemClock,
  };

  await migrateDatabase(deps.db);
  const app = await buildApp(deps, options);
  const url = await app.listen({ host: config.host, port: config.port });
  config.publicUrl = options.config?.publicUrl ?? url;

  return {
    url,
    app,
    deps,
    mail,
    databaseUrl: database.url,
    call: caller(url),
    signUp: (details?: Parameters<typeof signUp>[1]) => signUp(url, details),
    async close() {
      await app.close();
      await closeDatabase(deps.db);
      await database.drop();
    },
  };
}
