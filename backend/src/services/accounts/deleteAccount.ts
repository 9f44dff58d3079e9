import { deleteUser } from '../../models/users';
import type { Deps } from '../deps';
import { forgetAttempts } from './throttle';

/** A draft that is being written stops too, since its run goes with the account's other rows. */
export async function deleteAccount(deps: Deps, userId: string): Promise<void> {
  const deleted = await deleteUser(deps.db, userId);
  if (deleted) await forgetAttempts(deps, deleted.email);
}
