import { pingDatabase } from '../models/database';
import type { Deps } from './deps';

export async function checkHealth({ db }: Deps): Promise<{ status: 'ok' }> {
  await pingDatabase(db);
  return { status: 'ok' };
}
