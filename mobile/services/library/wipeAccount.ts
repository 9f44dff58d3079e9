import { openStorage } from '@/services/storage/openStorage';

const closers = new Map<string, () => void>();

/** Names what must stop first, so that no late write puts an account's data back. */
export function beforeWipe(userId: string, close: () => void): void {
  closers.set(userId, close);
}

/** Removes everything that this device holds for an account, unsynced work included. */
export async function wipeAccount(userId: string): Promise<void> {
  closers.get(userId)?.();
  closers.delete(userId);
  const { values, rows } = openStorage(userId);
  values.clearAll();
  await rows.clear();
}
