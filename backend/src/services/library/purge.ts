import { LIMITS } from '@tertius/core/schemas';
import { subDays } from 'date-fns/subDays';
import { accountsDueForPurge, purgeSermons } from '../../models/purge';
import type { Deps } from '../deps';
import { writeLibrary } from './writeLibrary';

/** Removes for good the sermons that were deleted 30 days ago, with everything under them. */
export async function purgeDeleted(deps: Deps): Promise<void> {
  const deletedBy = subDays(deps.clock.now(), LIMITS.deletedDays).toISOString();
  for (const userId of await accountsDueForPurge(deps.db, deletedBy)) {
    await writeLibrary(deps, userId, (write) => purgeSermons(write, deletedBy));
  }
}
