import type { Ending } from '@tertius/core/schemas';
import { findRunProgress, type RunKey } from '../../models/runs';
import { listenForStops, nameOfRun } from '../../models/stops';
import type { Deps } from '../deps';
import { notFound } from '../errors';
import { writeLibrary } from '../library/writeLibrary';
import { admit } from './admit';
import { carryOut } from './carryOut';
import { readEnding } from './ending';
import { describeFailure } from './failures';
import { createFollowerLimit } from './followerLimit';
import { followStored } from './followStored';
import { LiveRun, type Feed } from './liveRun';
import { recoverLostRuns } from './recovery';
import { repeat, type ReportError } from './repeat';
import { stopRequest } from './stop';
import type { Task } from './task';
import { undoRevision } from './undo';

const RECOVER_MS = 3_000;
const RECONNECT_MS = 1_000;

/** The runs of one server process. What processes must agree on is in the database. */
export function createAssistant(deps: Deps, report: ReportError) {
  const running = new Map<string, { run: LiveRun; work: Promise<void> }>();
  const closed = new AbortController();
  const { signal } = closed;
  const limited = createFollowerLimit();
  let chores: Promise<void>[] = [];

  const feedOf =
    (key: RunKey): Feed =>
    async (send, gone) => {
      const local = running.get(nameOfRun(key));
      let ending: Ending;
      try {
        local?.run.listen(send, gone);
        await (local?.work ??
          followStored(deps, key, send, AbortSignal.any([gone, signal]), report));
        if (gone.aborted) return;
        ending = await readEnding(deps.db, key);
      } catch (error) {
        ending = { event: 'error', data: describeFailure(error) };
      }
      send(ending);
    };

  return {
    open(): void {
      const hearStops = () =>
        listenForStops(deps.db, signal, (name) => running.get(name)?.run.abort());
      chores = [
        repeat({ everyMs: RECONNECT_MS, signal, report }, hearStops),
        repeat({ everyMs: RECOVER_MS, signal, report }, () => recoverLostRuns(deps)),
      ];
    },

    async start(key: RunKey, task: Task): Promise<Feed> {
      const admission = await writeLibrary(deps, key.userId, (write) =>
        admit(write, key.requestId, task),
      );
      if (admission) {
        const name = nameOfRun(key);
        const run = new LiveRun(admission.checkpoint);
        if (signal.aborted) run.abort();
        const work = carryOut(deps, admission, run, report).finally(() => running.delete(name));
        work.catch(report);
        running.set(name, { run, work });
      }
      return admission ? feedOf(key) : limited(key.userId, feedOf(key));
    },

    async follow(key: RunKey): Promise<Feed> {
      if (!(await findRunProgress(deps.db, key))) throw notFound();
      return limited(key.userId, feedOf(key));
    },

    stop: ({ userId, requestId }: RunKey) =>
      writeLibrary(deps, userId, (write) => stopRequest(write, requestId)),

    undo: ({ userId, requestId }: RunKey) =>
      writeLibrary(deps, userId, (write) => undoRevision(write, requestId)),

    /** Gives runs a while to finish, then fails the rest so that Retry can take them up. */
    async close(): Promise<void> {
      const deadline = setTimeout(() => {
        closed.abort();
        for (const { run } of running.values()) run.abort();
      }, deps.config.shutdownGraceSeconds * 1000);
      while (running.size > 0)
        await Promise.allSettled([...running.values()].map(({ work }) => work));
      clearTimeout(deadline);
      closed.abort();
      await Promise.all(chores);
    },
  };
}
