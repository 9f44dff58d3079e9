import { deleteExpired } from '../../models/expired';
import type { Deps } from '../deps';

/** Removes the sessions, codes, nonces and attempt counts whose time has passed. */
export function cleanUpSignIns({ db, clock }: Deps): Promise<void> {
  return deleteExpired(db, clock.now());
}
