import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import { cleanUpSignIns } from '../services/accounts/cleanUp';
import type { Deps } from '../services/deps';
import { purgeDeleted } from '../services/library/purge';

const HOURLY = '17 * * * *';

const JOBS = {
  'purge-deleted': purgeDeleted,
  'clean-up-sign-ins': cleanUpSignIns,
};

/** Runs each job at start and then hourly, in one of the processes that share the database. */
export async function startScheduler(deps: Deps, log: FastifyBaseLogger) {
  const boss = new PgBoss({ connectionString: deps.config.databaseUrl, max: 2 });
  boss.on('error', (error) => log.error({ err: error }, 'the scheduler failed'));
  await boss.start();

  for (const [name, run] of Object.entries(JOBS)) {
    await boss.createQueue(name);
    await boss.schedule(name, HOURLY);
    await boss.send(name, {});
    await boss.work(name, { pollingIntervalSeconds: 30 }, () =>
      run(deps).catch((error: unknown) => log.error({ err: error, job: name }, 'a job failed')),
    );
  }
  return { stop: () => boss.stop() };
}
