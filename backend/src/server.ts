import { buildApp, type AppOptions } from './app';
import { startScheduler } from './jobs/scheduler';
import { closeDatabase, migrateDatabase, pingDatabase, withSchemaLock } from './models/database';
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
  await migrateDatabase(db).catch((error: unknown) => {
    throw new StartupError(
      `The database can't be migrated (${reasonOf(error)}). Check that DATABASE_URL names Tertius's own database, and a role that owns it.`,
    );
  });

  const app = await buildApp(deps, options);
  await app.ready();
  const scheduler = await withSchemaLock(db, () => startScheduler(deps, app.log));
  const url = await app.listen({ host: config.host, port: config.port }).catch((error: unknown) => {
    throw new StartupError(`It can't listen (${reasonOf(error)}). Choose another HOST or PORT.`);
  });

  const stopRequested = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  void stopRequested.then(async () => {
    await Promise.allSettled([app.close(), scheduler.stop()]);
    await closeDatabase(db);
    process.exit();
  });
  return url;
}
