import { buildApp, type AppOptions } from './app';
import { closeDatabase, migrateDatabase, pingDatabase } from './models/database';
import type { Deps } from './services/deps';
import { reasonOf, StartupError } from './startupError';

/** Migrates the database and serves until the process is asked to stop. Gives its address. */
export async function serve(deps: Deps, options?: AppOptions): Promise<string> {
  const { db, config } = deps;
  await pingDatabase(db).catch((error: unknown) => {
    throw new StartupError(
      `The database doesn't answer (${reasonOf(error)}). Start PostgreSQL, or correct DATABASE_URL.`,
    );
  });
  await migrateDatabase(db);

  const app = await buildApp(deps, options);
  await app.ready();
  const url = await app.listen({ host: config.host, port: config.port }).catch((error: unknown) => {
    throw new StartupError(`It can't listen (${reasonOf(error)}). Choose another HOST or PORT.`);
  });

  const stopRequested = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  void stopRequested.then(async () => {
    await app.close();
    await closeDatabase(db);
    process.exit();
  });
  return url;
}
